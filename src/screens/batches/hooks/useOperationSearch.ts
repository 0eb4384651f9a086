import { useDeferredValue, useMemo } from 'react';

import type { OperationSummary } from '@/api/records';
import { searchOperations } from '@/domain/batch/search';
import { useRecords } from '@/sync';

export function useOperationSearch(operations: readonly OperationSummary[], query: string) {
  const projects = useRecords('project');
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () => searchOperations(operations, projects, deferredQuery),
    [operations, projects, deferredQuery],
  );
}
