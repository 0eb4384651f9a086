import type { Operation } from '@/api/generated/schema';

export const MAX_BATCH_OPERATION_COUNT = 5000;

/** A batch takes eligible, unbatched operations whose obligated party is empty or its own. */
export function canJoinBatch(
  operation: Pick<Operation, 'isEligible' | 'isRejected' | 'batchId' | 'obligatedPartyId'>,
  obligatedPartyId: string,
): boolean {
  return (
    operation.isEligible &&
    !operation.isRejected &&
    operation.batchId === null &&
    (operation.obligatedPartyId ?? obligatedPartyId) === obligatedPartyId
  );
}
