import { useDeferredValue, useMemo } from 'react';

import type { OperationSummary } from '@/api/records';
import { searchOperations, type SnapshotsById } from '@/domain/batch/search';
import { useRecords } from '@/sync';

export function useOperationSearch(
  operations: readonly OperationSummary[],
  query: string,
  snapshots?: SnapshotsById,
) {
  const projects = useRecords('project');
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () => searchOperations(operations, projects, deferredQuery, snapshots),
    [operations, projects, deferredQuery, snapshots],
  );
}
