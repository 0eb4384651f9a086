import dayjs from 'dayjs';

import type { BatchStatus, Operation } from './types';

const FILING_PERIOD_MONTHS = 12;
const DEADLINE_NOTICE_DAYS = 60;
const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the last day on which an operation can be filed: less than 12 months after completion. */
export function getFilingDeadline(completedAt: string): string {
  return dayjs(completedAt)
    .add(FILING_PERIOD_MONTHS, 'month')
    .subtract(1, 'day')
    .format(DATE_FORMAT);
}

/** Returns the last date that is within the notice period. */
export function getNoticeLimit(today: string): string {
  return dayjs(today).add(DEADLINE_NOTICE_DAYS, 'day').format(DATE_FORMAT);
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
  const toCompletionDate = (date: string, marginDays: number) =>
    dayjs(date).subtract(FILING_PERIOD_MONTHS, 'month').add(marginDays, 'day').format(DATE_FORMAT);
  // Two days: one for the deadline's own offset, one for February 29.
  return { from: toCompletionDate(today, 0), to: toCompletionDate(getNoticeLimit(today), 2) };
}
