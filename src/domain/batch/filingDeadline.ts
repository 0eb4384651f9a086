import type { BatchStatus, Operation } from '@/api/generated/schema';
import { addDays, addMonths } from '@/domain/dates';

const FILING_PERIOD_MONTHS = 12;
const DEADLINE_NOTICE_DAYS = 60;

// Date arithmetic is slow on Hermes, and thousands of operations share a few hundred dates.
const deadlinesByCompletionDate = new Map<string, string>();

/** Returns the last day on which an operation can be filed: less than 12 months after completion. */
export function getFilingDeadline(completedAt: string): string {
  let deadline = deadlinesByCompletionDate.get(completedAt);
  if (deadline === undefined) {
    deadline = addDays(addMonths(completedAt, FILING_PERIOD_MONTHS), -1);
    deadlinesByCompletionDate.set(completedAt, deadline);
  }
  return deadline;
}

/** Returns the last date that is within the notice period. */
export function getNoticeLimit(today: string): string {
  return addDays(today, DEADLINE_NOTICE_DAYS);
}

type DatedOperation = Pick<Operation, 'completedAt' | 'isRejected'>;

/** Returns null before completion, and once the operation is rejected or its batch is closed. */
export function getActiveFilingDeadline(
  { completedAt, isRejected }: DatedOperation,
  batchStatus: BatchStatus | null,
): string | null {
  if (completedAt === null || isRejected || (batchStatus ?? 'open') !== 'open') return null;
  return getFilingDeadline(completedAt);
}

/** Returns the active deadline from 60 days before it onwards, and null otherwise. */
export function getNearFilingDeadline(
  operation: DatedOperation,
  batchStatus: BatchStatus | null,
  today: string,
): string | null {
  const deadline = getActiveFilingDeadline(operation, batchStatus);
  return deadline !== null && deadline <= getNoticeLimit(today) ? deadline : null;
}
