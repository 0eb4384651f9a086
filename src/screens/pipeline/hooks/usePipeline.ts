import { useMemo, useState } from 'react';

import {
  filterOperations,
  PIPELINE_COLUMNS,
  sortBySignature,
  summarizePipeline,
  type PipelineColumn,
  type PipelineFilter,
} from '@/domain/pipeline/columns';
import { useRecordsById } from '@/screens/batches/hooks/useRecordsById';
import { useRecords } from '@/sync';

const EMPTY_FILTER: PipelineFilter = { obligatedPartyId: null, contractorId: null, month: null };

export type PipelineState = ReturnType<typeof usePipeline>;

export function usePipeline() {
  const operations = useRecords('operation');
  const batchesById = useRecordsById('batch');
  const partiesById = useRecordsById('obligatedParty');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [chosenColumn, selectColumn] = useState<PipelineColumn | null>(null);

  const columns = useMemo(() => {
    const lookups = { batchesById, partiesById };
    return summarizePipeline(filterOperations(operations, filter, lookups), lookups);
  }, [operations, filter, batchesById, partiesById]);
  const selectedColumn =
    chosenColumn ??
    PIPELINE_COLUMNS.find((column) => columns[column].operations.length > 0) ??
    'draft';
  const listedOperations = useMemo(
    () => sortBySignature(columns[selectedColumn].operations),
    [columns, selectedColumn],
  );

  return {
    operations,
    columns,
    selectedColumn,
    selectColumn,
    listedOperations,
    filter,
    isFiltered: Object.values(filter).some((value) => value !== null),
    updateFilter: (changes: Partial<PipelineFilter>) => setFilter({ ...filter, ...changes }),
    clearFilter: () => setFilter(EMPTY_FILTER),
  };
}
