import dayjs from 'dayjs';

import type { Operation } from './types';

const FILING_PERIOD_MONTHS = 12;
export const DEADLINE_NOTICE_DAYS = 60;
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

/** The deadline stops applying once the operation is rejected or its batch is closed. */
export function hasFilingDeadline(
  operation: Pick<Operation, 'completedAt' | 'isRejected' | 'snapshot'>,
): operation is typeof operation & { completedAt: string } {
  return operation.completedAt !== null && !operation.isRejected && operation.snapshot === null;
}

/** True from 60 days before the deadline, and after it. */
export function isFilingDeadlineNear(
  operation: Pick<Operation, 'completedAt' | 'isRejected' | 'snapshot'>,
  today: string,
): boolean {
  return (
    hasFilingDeadline(operation) &&
    getFilingDeadline(operation.completedAt) <= getNoticeLimit(today)
  );
}
