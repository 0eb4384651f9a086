import Big from 'big.js';

import type {
  Batch,
  BatchStatus,
  Operation,
  OperationStatus,
  Settlement,
} from '@/api/generated/schema';

export const BATCH_STATUSES = ['open', 'closed', 'exported', 'validated', 'paid'] as const;

/** `batchStatus` is null for an operation that is in no batch. */
export function getOperationStatus(
  operation: Pick<Operation, 'isEligible' | 'isRejected'>,
  batchStatus: BatchStatus | null,
): OperationStatus {
  if (operation.isRejected) return 'rejected';
  if (batchStatus === 'validated' || batchStatus === 'paid') return batchStatus;
  if (!operation.isEligible) return 'draft';
  return batchStatus === null ? 'eligible' : 'batched';
}

/** `hasSettlements` counts only the settlements that are not voided. */
export function getBatchStatus(
  batch: Pick<
    Batch,
    'closedAt' | 'exportedAt' | 'validatedAt' | 'expectedAmount' | 'settledAmount'
  >,
  hasSettlements: boolean,
): BatchStatus {
  if (batch.closedAt === null) return 'open';
  if (hasSettlements && Big(batch.settledAmount).gte(batch.expectedAmount)) return 'paid';
  if (batch.validatedAt !== null) return 'validated';
  return batch.exportedAt === null ? 'closed' : 'exported';
}

/**
 * Returns the date or instant at which the batch reached each status, or null. A batch can be paid
 * before it is exported or validated.
 */
export function getStatusDates(
  batch: Pick<Batch, 'status' | 'createdAt' | 'closedAt' | 'exportedAt' | 'validatedAt'>,
  settlements: readonly Pick<Settlement, 'paidAt' | 'voidReason'>[],
): Record<BatchStatus, string | null> {
  const paymentDates = settlements
    .filter(({ voidReason }) => voidReason === null)
    .map(({ paidAt }) => paidAt);
  return {
    open: batch.createdAt,
    closed: batch.closedAt,
    exported: batch.exportedAt,
    validated: batch.validatedAt,
    paid: batch.status === 'paid' ? (paymentDates.sort().pop() ?? null) : null,
  };
}
