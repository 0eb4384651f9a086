import { useQuery, type QueryKey } from '@tanstack/react-query';

import type { EntityName, Organisation } from '@/api/generated/schema';
import type { FullRecord, RecordSummary } from '@/api/records';

import type { RecordFilter } from '../store/types';
import { useSyncEngine } from '../SyncContext';
import { queryKeys } from './queryKeys';

type OptionalId = string | null | undefined;

/** A query that always has data: `read` is synchronous, and the engine pushes later values. */
function useMirroredQuery<Data extends object | null>(queryKey: QueryKey, read: () => Data): Data {
  const { data } = useQuery({
    queryKey,
    queryFn: read,
    initialData: read,
    staleTime: 'static',
    structuralSharing: false,
  });
  return data as Data;
}

/** Returns undefined if the record does not exist, or no longer does. */
export function useRecord<E extends EntityName>(
  entity: E,
  id: OptionalId,
): RecordSummary<E> | undefined {
  const { records } = useSyncEngine();
  const recordId = id ?? '';
  const queryKey = queryKeys.record(entity, recordId);
  return useMirroredQuery(queryKey, () => records.get(entity, recordId) ?? null) ?? undefined;
}

/** The order is unspecified. The list keeps its identity until one of its records changes. */
export function useRecords<E extends EntityName>(
  entity: E,
  filter: RecordFilter<E> = {},
): readonly RecordSummary<E>[] {
  const { records } = useSyncEngine();
  return useMirroredQuery(queryKeys.records(entity, filter), () => records.list(entity, filter));
}

interface FullRecordResult<E extends EntityName> {
  record: FullRecord<E> | undefined;
  isLoading: boolean;
  error: Error | null;
  refetch(): void;
}

/** `useRecord` with the detail fields, which it reads from disk. */
export function useFullRecord<E extends EntityName>(
  entity: E,
  id: OptionalId,
): FullRecordResult<E> {
  const engine = useSyncEngine();
  const recordId = id ?? '';
  const isPresent = useRecord(entity, id) !== undefined;
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.fullRecord(entity, recordId),
    queryFn: async () => (await engine.readFullRecord(entity, recordId)) ?? null,
    enabled: isPresent,
    staleTime: Infinity,
    gcTime: 0,
  });
  const record = isPresent ? (data ?? undefined) : undefined;
  return {
    record,
    isLoading: isPresent && !record && !error,
    error,
    refetch: () => void refetch(),
  };
}

export function useOrganisation(): Organisation {
  const { orgId } = useSyncEngine().account;
  const organisation = useRecord('organisation', orgId);
  if (!organisation) throw new Error('useOrganisation was called before the first download');
  return organisation;
}
