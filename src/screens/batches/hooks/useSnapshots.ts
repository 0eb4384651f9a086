import { useQuery } from '@tanstack/react-query';

import type { OperationSummary } from '@/api/records';
import { useSyncEngine } from '@/sync';

/** The snapshots of a closed batch's operations, by id. They are read from disk once `isEnabled`. */
export function useSnapshots(
  batchId: string,
  operations: readonly OperationSummary[],
  isEnabled: boolean,
) {
  const engine = useSyncEngine();
  const { data } = useQuery({
    queryKey: ['snapshots', batchId, operations.length],
    async queryFn() {
      const records = await Promise.all(
        operations.map(({ id }) => engine.readFullRecord('operation', id)),
      );
      return new Map(
        records.flatMap((record) => (record?.snapshot ? [[record.id, record.snapshot]] : [])),
      );
    },
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
  return data;
}
