import { useTranslation } from 'react-i18next';

import type { Batch } from '@/api/generated/schema';
import { useRecord } from '@/sync';

/** The names of a batch. A closed one keeps the name that its party had at closure. */
export function useBatchLabels(batch: Batch) {
  const { t } = useTranslation('batches');
  const party = useRecord('obligatedParty', batch.obligatedPartyId);
  const partyDetails = batch.partySnapshot ?? party;
  const references = [batch.name === null ? null : batch.reference, partyDetails?.name];
  return {
    title: batch.name ?? batch.reference ?? t('unnumbered'),
    subtitle: references.filter(Boolean).join(' · '),
    partyDetails,
  };
}
