import type { Batch, CloseBatchRequest, FieldError, Operation } from '@/api/generated/schema';

import { countWarnings } from './filing';
import { getFilingDeadline } from './filingDeadline';

/** The smallest application that the PNCEE accepts, apart from one a year. */
export const MIN_APPLICATION_CUMAC = 50_000_000;

type CloseObstacle = 'ineligible' | 'completion_in_future' | 'filing_deadline_passed';

/** Returns why `operation` prevents its batch from closing, or null. */
export function getCloseObstacle(
  { isEligible, completedAt }: Pick<Operation, 'isEligible' | 'completedAt'>,
  today: string,
): CloseObstacle | null {
  if (!isEligible || completedAt === null) return 'ineligible';
  if (completedAt > today) return 'completion_in_future';
  return getFilingDeadline(completedAt) < today ? 'filing_deadline_passed' : null;
}

export interface Blocker<Member> {
  operation: Member;
  obstacle: CloseObstacle;
}

export function listBlockers<Member extends Pick<Operation, 'isEligible' | 'completedAt'>>(
  operations: readonly Member[],
  today: string,
): Blocker<Member>[] {
  return operations.flatMap((operation) => {
    const obstacle = getCloseObstacle(operation, today);
    return obstacle ? { operation, obstacle } : [];
  });
}

/** Reads the blockers among `operations` from the server's refusal to close. */
export function parseBlockers<Member extends Pick<Operation, 'id'>>(
  fieldErrors: readonly FieldError[],
  operations: readonly Member[],
): Blocker<Member>[] {
  if (fieldErrors.length === 0) return [];
  const codesByField = new Map(fieldErrors.map(({ field, code }) => [field, code]));
  return operations.flatMap((operation) => {
    const code = codesByField.get(`operations.${operation.id}`);
    return code ? { operation, obstacle: code as CloseObstacle } : [];
  });
}

/** What the user confirms. The server refuses to close a batch that differs from it. */
export function createCloseRequest(
  { obligatedPartyId, totalCumac }: Pick<Batch, 'obligatedPartyId' | 'totalCumac'>,
  operations: readonly Pick<Operation, 'id' | 'warnings'>[],
): CloseBatchRequest {
  return {
    obligatedPartyId,
    totalCumac,
    operationIds: operations.map(({ id }) => id),
    acknowledgedWarnings: countWarnings(operations).map(({ code }) => code),
  };
}
