import { useMemo, useState } from 'react';

import type { ObligatedParty } from '@/api/generated/schema';
import { canJoinBatch, MAX_BATCH_OPERATION_COUNT } from '@/domain/batch/membership';
import { sortByReference } from '@/domain/batch/ordering';
import { computeBatchTotals } from '@/domain/batch/totals';
import { useRecords } from '@/sync';

import { useOperationSearch } from './useOperationSearch';

interface PickerFilter {
  query: string;
  sheetCode: string | null;
  month: string | null;
  contractorId: string | null;
  isFiledOnly: boolean;
}

const EMPTY_FILTER: PickerFilter = {
  query: '',
  sheetCode: null,
  month: null,
  contractorId: null,
  isFiledOnly: false,
};

export type OperationPickerState = ReturnType<typeof useOperationPicker>;

/** The operations that a batch of `party` can take, and the user's selection among them. */
export function useOperationPicker(party: ObligatedParty | undefined, memberCount = 0) {
  const eligibleOperations = useRecords('operation', { status: 'eligible' });
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const partyId = party?.id;
  const { sheetCode, month, contractorId, isFiledOnly } = filter;

  const candidates = useMemo(() => {
    if (!partyId) return [];
    return sortByReference(eligibleOperations.filter((item) => canJoinBatch(item, partyId)));
  }, [eligibleOperations, partyId]);
  const filteredOperations = useMemo(
    () =>
      candidates.filter(
        (operation) =>
          (sheetCode === null || operation.sheetCode === sheetCode) &&
          (month === null || operation.signedAt?.startsWith(month)) &&
          (contractorId === null || operation.contractorId === contractorId) &&
          (!isFiledOnly || operation.filedAt !== null),
      ),
    [candidates, sheetCode, month, contractorId, isFiledOnly],
  );
  const visibleOperations = useOperationSearch(filteredOperations, filter.query);

  // An operation that a colleague takes meanwhile drops out of the selection.
  const selection = candidates.filter(({ id }) => selectedIds.has(id));

  function setSelected(operations: readonly { id: string }[], isSelected: boolean) {
    const nextIds = new Set(selectedIds);
    for (const { id } of operations) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    setSelectedIds(nextIds);
  }

  return {
    party,
    candidates,
    visibleOperations,
    filter,
    updateFilter: (changes: Partial<PickerFilter>) => setFilter({ ...filter, ...changes }),
    clearFilter: () => setFilter(EMPTY_FILTER),
    selectedIds,
    setSelected,
    operationIds: selection.map(({ id }) => id),
    totals: party && computeBatchTotals(selection, party),
    excessCount: Math.max(0, memberCount + selection.length - MAX_BATCH_OPERATION_COUNT),
  };
}
