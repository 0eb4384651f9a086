import type { BatchStatus, Operation } from '@/api/generated/schema';
import { addDays, addMonths } from '@/domain/dates';

const FILING_PERIOD_MONTHS = 12;
const DEADLINE_NOTICE_DAYS = 60;

/** Returns the last day on which an operation can be filed: less than 12 months after completion. */
export function getFilingDeadline(completedAt: string): string {
  return addDays(addMonths(completedAt, FILING_PERIOD_MONTHS), -1);
}

/** Returns the last date that is within the notice period. */
export function getNoticeLimit(today: string): string {
  return addDays(today, DEADLINE_NOTICE_DAYS);
}

/**
 * Returns the filing deadline from 60 days before it onwards, and null otherwise. The deadline
 * stops applying once the operation is rejected or its batch is closed.
 */
export function getNearFilingDeadline(
  { completedAt, isRejected }: Pick<Operation, 'completedAt' | 'isRejected'>,
  batchStatus: BatchStatus | null,
  today: string,
): string | null {
  if (completedAt === null || isRejected || (batchStatus ?? 'open') !== 'open') return null;
  const deadline = getFilingDeadline(completedAt);
  return deadline <= getNoticeLimit(today) ? deadline : null;
}

/**
 * Bounds the completion dates whose deadline can fall between `today` and the notice limit, so
 * that a large list is narrowed by string comparison before any date arithmetic.
 */
export function getNoticeCompletionRange(today: string): { from: string; to: string } {
  return {
    from: addMonths(today, -FILING_PERIOD_MONTHS),
    // Two days: one for the deadline's own offset, one for February 29.
    to: addDays(addMonths(getNoticeLimit(today), -FILING_PERIOD_MONTHS), 2),
  };
}
