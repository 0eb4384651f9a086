import { useState } from 'react';

import type { BatchStatus } from '@/api/generated/schema';
import { compareDates } from '@/domain/batch/ordering';
import { matchesSearch } from '@/domain/input';
import { useRecords } from '@/sync';

interface BatchFilter {
  query: string;
  obligatedPartyId: string | null;
  status: BatchStatus | null;
}

const EMPTY_FILTER: BatchFilter = { query: '', obligatedPartyId: null, status: null };

export function useBatchList() {
  const allBatches = useRecords('batch');
  const parties = useRecords('obligatedParty');
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const partyNames = new Map(parties.map(({ id, name }) => [id, name]));
  const matches = allBatches.filter(
    ({ obligatedPartyId, name, reference, registryReference }) =>
      (filter.obligatedPartyId ?? obligatedPartyId) === obligatedPartyId &&
      matchesSearch(
        filter.query,
        name,
        reference,
        registryReference,
        partyNames.get(obligatedPartyId),
      ),
  );

  return {
    totalCount: allBatches.length,
    batches: matches
      .filter(({ status }) => (filter.status ?? status) === status)
      .sort((left, right) => compareDates(right.createdAt, left.createdAt)),
    countWithStatus: (status: BatchStatus) =>
      matches.filter((batch) => batch.status === status).length,
    filter,
    updateFilter: (changes: Partial<BatchFilter>) => setFilter({ ...filter, ...changes }),
    clearFilter: () => setFilter(EMPTY_FILTER),
  };
}
