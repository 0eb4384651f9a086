import type { Batch, CloseBatchRequest, Operation } from '@/api/generated/schema';

import { countWarnings } from './filing';
import { getFilingDeadline } from './filingDeadline';

/** The smallest application that the PNCEE accepts, apart from one a year. */
export const MIN_APPLICATION_CUMAC = 50_000_000;

export type CloseObstacle = 'ineligible' | 'completion_in_future' | 'filing_deadline_passed';

/** Returns why `operation` prevents its batch from closing, or null. */
export function getCloseObstacle(
  { isEligible, completedAt }: Pick<Operation, 'isEligible' | 'completedAt'>,
  today: string,
): CloseObstacle | null {
  if (!isEligible || completedAt === null) return 'ineligible';
  if (completedAt > today) return 'completion_in_future';
  return getFilingDeadline(completedAt) < today ? 'filing_deadline_passed' : null;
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
