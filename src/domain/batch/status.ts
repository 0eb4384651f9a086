import Big from 'big.js';

import type { Batch, BatchStatus, Operation, OperationStatus } from '@/api/generated/schema';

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
