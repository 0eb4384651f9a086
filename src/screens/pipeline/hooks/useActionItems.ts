import { useMemo } from 'react';

import { getToday } from '@/domain/dates';
import {
  listBatchesWithBalanceDue,
  listExpiringQualifications,
  listOperationsNearDeadline,
  listPendingGrants,
} from '@/domain/pipeline/actionItems';
import { useRecordsById } from '@/screens/batches/hooks/useRecordsById';
import { useRecords } from '@/sync';

export type ActionKind = keyof ReturnType<typeof useActionItems>;

/** What needs action across the organisation, whatever the pipeline's filters are. */
export function useActionItems() {
  const operations = useRecords('operation');
  const contractors = useRecords('contractor');
  const batches = useRecords('batch');
  const grants = useRecords('grantApplication');
  const batchesById = useRecordsById('batch');
  const today = getToday();

  return {
    deadlines: useMemo(
      () => listOperationsNearDeadline(operations, batchesById, today),
      [operations, batchesById, today],
    ),
    qualifications: useMemo(
      () => listExpiringQualifications(contractors, today),
      [contractors, today],
    ),
    balances: useMemo(() => listBatchesWithBalanceDue(batches), [batches]),
    grants: useMemo(() => listPendingGrants(grants, operations), [grants, operations]),
  };
}
