import type { OperationSummary } from '@/api/records';
import { getClientFullName, getProjectLocality } from '@/domain/projects';
import { useFullRecord, useRecord } from '@/sync';

/** The client of an operation. With `readsSnapshot`, it is the one frozen when its batch closed. */
export function useOperationClient(operation: OperationSummary, readsSnapshot = false) {
  const project = useRecord('project', operation.projectId);
  const { record } = useFullRecord('operation', readsSnapshot ? operation.id : null);
  const client = readsSnapshot ? record?.snapshot : project;
  if (!client) return undefined;
  return { name: getClientFullName(client), locality: getProjectLocality(client) };
}
