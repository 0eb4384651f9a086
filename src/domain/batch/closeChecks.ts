import { getFilingDeadline } from './filingDeadline';
import type { Operation } from './types';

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
