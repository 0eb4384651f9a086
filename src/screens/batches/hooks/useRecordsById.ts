import { useMemo } from 'react';

import type { EntityName } from '@/api/generated/schema';
import type { RecordSummary } from '@/api/records';
import { useRecords } from '@/sync';

export function useRecordsById<E extends EntityName>(
  entity: E,
): ReadonlyMap<string, RecordSummary<E>> {
  const records = useRecords(entity);
  return useMemo(() => new Map(records.map((record) => [record.id, record])), [records]);
}
