import type { OperationSummary } from '@/api/records';
import type { PartyPrices } from '@/domain/batch/types';
import { useRecord } from '@/sync';

/** The party of the operation or of its batch, and the prices that apply: frozen after closure. */
export function useOperationPrices({
  batchId,
  obligatedPartyId,
}: Pick<OperationSummary, 'batchId' | 'obligatedPartyId'>) {
  const batch = useRecord('batch', batchId);
  const party = useRecord('obligatedParty', batch?.obligatedPartyId ?? obligatedPartyId);
  const prices: PartyPrices | undefined = batch?.partySnapshot ?? party;
  return { party, prices };
}
