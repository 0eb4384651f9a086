import type { Contractor, GrantApplication, Operation, Project } from '@/api/generated/schema';

import type { EvaluationInput, OperationInput, ProjectInput } from './types';

type AddressedProject = Pick<Project, 'address' | 'postcode'>;
type RelatedOperation = Pick<Operation, 'id' | 'projectId' | 'sheetCode' | 'isRejected'>;
export type LinkedOperation = OperationInput & RelatedOperation & Pick<Operation, 'contractorId'>;

/** Must hold every project that shares an address with an evaluated one, and their operations. */
interface CaseRecords {
  projects: readonly (ProjectInput & AddressedProject & Pick<Project, 'id'>)[];
  operations: readonly RelatedOperation[];
  contractors: readonly Pick<Contractor, 'id' | 'qualifications'>[];
  grantApplications: readonly Pick<GrantApplication, 'operationId' | 'submittedAt'>[];
}

/** Equal for two addresses that differ only in case, accents, spaces or punctuation. */
export function getAddressKey({ address, postcode }: AddressedProject): string {
  const characters = address.toLowerCase().normalize('NFD');
  return `${postcode} ${characters.replace(/[^a-z0-9]/g, '')}`;
}

/**
 * Indexes `records`, and returns a function that gathers the input of an operation, saved or not.
 * That function returns undefined when the operation's project is absent.
 */
export function createInputResolver(
  records: CaseRecords,
): (operation: LinkedOperation) => EvaluationInput | undefined {
  const projectsById = new Map(records.projects.map((project) => [project.id, project]));
  const addressKeys = new Map(records.projects.map((entry) => [entry.id, getAddressKey(entry)]));
  const qualifications = new Map(records.contractors.map((firm) => [firm.id, firm.qualifications]));
  const submissionDates = new Map(
    records.grantApplications.map((grant) => [grant.operationId, grant.submittedAt]),
  );
  const operationsByAddress = new Map<string | undefined, RelatedOperation[]>();
  for (const operation of records.operations) {
    if (operation.isRejected) continue;
    const addressKey = addressKeys.get(operation.projectId);
    const group = operationsByAddress.get(addressKey);
    if (group) group.push(operation);
    else operationsByAddress.set(addressKey, [operation]);
  }

  return (operation) => {
    const project = projectsById.get(operation.projectId);
    if (!project) return undefined;
    const atAddress = operationsByAddress.get(addressKeys.get(project.id)) ?? [];
    const others = operation.isRejected ? [] : atAddress.filter(({ id }) => id !== operation.id);
    const duplicates = others.filter(({ sheetCode }) => sheetCode === operation.sheetCode);
    return {
      operation,
      project,
      qualifications: qualifications.get(operation.contractorId ?? '') ?? [],
      siblingSheetCodes: others
        .filter(({ projectId }) => projectId === project.id)
        .map(({ sheetCode }) => sheetCode),
      duplicateOperationId: duplicates.map(({ id }) => id).sort()[0] ?? null,
      grantSubmittedAt: submissionDates.get(operation.id) ?? null,
    };
  };
}
