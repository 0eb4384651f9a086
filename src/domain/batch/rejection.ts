import type { Batch, GrantApplication, Operation } from '@/api/generated/schema';
import type { CreateFields, OperationSummary } from '@/api/records';

interface ReferenceMatches<Match> {
  operations: Match[];
  unknownReferences: string[];
}

/** Ignores case, separators and leading zeros, which spreadsheets and emails do not preserve. */
function normalizeReference(reference: string): string {
  return reference
    .toUpperCase()
    .replace(/(^|\D)0+(?=\d)/g, '$1')
    .replace(/[^A-Z\d]/g, '');
}

/** Finds the operations named in `pastedText`: a spreadsheet column, or a list from an email. */
export function matchPastedReferences<Match extends Pick<Operation, 'reference'>>(
  pastedText: string,
  operations: readonly Match[],
): ReferenceMatches<Match> {
  const operationsByReference = new Map(
    operations.map((operation) => [normalizeReference(operation.reference ?? ''), operation]),
  );
  const matches = new Set<Match>();
  const unknownReferences = new Set<string>();
  for (const token of pastedText.split(/[\s,;|]+/)) {
    const reference = normalizeReference(token);
    if (reference === '') continue;
    const operation = operationsByReference.get(reference);
    if (operation) matches.add(operation);
    else unknownReferences.add(token);
  }
  return { operations: [...matches], unknownReferences: [...unknownReferences] };
}

/** Returns the fields of the linked copy that "Correct and resubmit" creates. It is not filed. */
export function createResubmissionFields(
  operation: OperationSummary,
  batch: Pick<Batch, 'obligatedPartyId'> | undefined,
): CreateFields<'operation'> {
  return {
    resubmittedFromId: operation.id,
    projectId: operation.projectId,
    sheetCode: operation.sheetCode,
    params: operation.params,
    contractorId: operation.contractorId,
    obligatedPartyId: batch?.obligatedPartyId ?? operation.obligatedPartyId,
    visitedAt: operation.visitedAt,
    incentiveOfferedAt: operation.incentiveOfferedAt,
    signedAt: operation.signedAt,
    worksStartedAt: operation.worksStartedAt,
    costAmount: operation.costAmount,
    incentiveAmount: operation.incentiveAmount,
    // The copy stays a draft until the user has reviewed it and entered the invoice date again.
    completedAt: null,
  };
}

/** A CEE rejection does not affect ANAH's file, so the copy `operationId` has the same application. */
export function createGrantCopyFields(
  { applicationNumber, status, submittedAt, amount, paidAt }: GrantApplication,
  operationId: string,
): CreateFields<'grantApplication'> {
  return { operationId, applicationNumber, status, submittedAt, amount, paidAt };
}
