import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

import type { SyncEngine } from '../engine/SyncEngine';
import { hasSameItems } from '../store/collections';
import type { RecordIdsByEntity } from '../store/types';
import { queryKeys, type RecordQueryKey } from './queryKeys';

/** Reading again from the engine is cheap, and an unused query still costs its updates. */
const UNUSED_QUERY_LIFETIME_MS = 5000;

/** Invalidation alone lets a query's first read finish, and that read may predate the change. */
async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Sets new data only on a query whose result changed, so that no other component renders. */
function updateQuery(
  queryClient: QueryClient,
  engine: SyncEngine,
  query: Query,
  changedIds: RecordIdsByEntity,
): void {
  const queryKey = query.queryKey as RecordQueryKey;
  const ids = changedIds.get(queryKey[1]);
  if (!ids) return;

  if (queryKey[0] === 'records') {
    const records = engine.records.list(queryKey[1], queryKey[2]);
    if (!hasSameItems(records, query.state.data as unknown[])) query.setData(records);
  } else if (queryKey[0] === 'record' && ids.has(queryKey[2])) {
    query.setData(engine.records.get(queryKey[1], queryKey[2]) ?? null);
  } else if (queryKey[0] === 'fullRecord' && ids.has(queryKey[2])) {
    void restartQueries(queryClient, queryKey);
  }
}

/** Returns a client whose record and audit queries follow `engine`. */
export function createSyncQueryClient(engine: SyncEngine): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: UNUSED_QUERY_LIFETIME_MS },
      mutations: { networkMode: 'always', gcTime: UNUSED_QUERY_LIFETIME_MS },
    },
  });
  engine.records.changes.subscribe((changedIds) => {
    for (const query of queryClient.getQueryCache().getAll()) {
      updateQuery(queryClient, engine, query, changedIds);
    }
  });
  engine.auditLog.changes.subscribe(() => {
    void restartQueries(queryClient, queryKeys.auditEntries({}));
  });
  return queryClient;
}
