import { recordSchemas } from '@/api/generated/recordSchemas';
import type { AuditEntry, EntityName } from '@/api/generated/schema';
import { createHttpClient } from '@/api/http/createHttpClient';
import { ENTITY_NAMES } from '@/api/records';
import { createSyncService } from '@/api/services/syncService';
import type { AnyRecord } from '@/sync/store/types';

import { withDatabaseClient } from '../../dev/stack/database';
import type { DevAccount } from '../../dev/stack/DevAccount';
import { createMemoryTokenStorage } from '../../dev/standIns/createMemoryTokenStorage';

const PAGE_SIZE = 1000;

export interface ServerState {
  records: Map<EntityName, AnyRecord[]>;
  /** Oldest first. */
  auditEntries: AuditEntry[];
}

/** Reads the records through the resource routes, so that a fault in the pull cannot hide. */
export async function readServerState(account: DevAccount): Promise<ServerState> {
  const tokenStorage = createMemoryTokenStorage(account.tokens);
  const http = createHttpClient({ baseUrl: account.apiUrl, tokenStorage });
  const state: ServerState = { records: new Map(), auditEntries: [] };

  for (const entity of ENTITY_NAMES) {
    const path = `/${recordSchemas[entity].collection}?limit=${PAGE_SIZE}`;
    const { data } = await http.authenticated.get<AnyRecord[]>(path);
    if (data.length === PAGE_SIZE) throw new Error(`${path} needs more than one page`);
    state.records.set(entity, data);
  }
  for (let hasMore = true; hasMore;) {
    const after = state.auditEntries.at(-1)?.sequence ?? 0;
    const page = await createSyncService(http).listAuditEntries({ after, limit: PAGE_SIZE });
    state.auditEntries.push(...page.entries);
    hasMore = page.hasMore;
  }
  return state;
}

/** Returns each closed batch with its operations, by batch id, straight from PostgreSQL. */
export async function readClosedBatches(databaseUrl: string): Promise<Map<string, unknown>> {
  const { rows } = await withDatabaseClient(databaseUrl, (client) =>
    client.query<{ id: string }>(`
      SELECT id, obligated_party_id, closed_at, total_cumac, expected_amount, party_snapshot,
        (SELECT jsonb_agg(operations ORDER BY id) FROM operations WHERE batch_id = batches.id)
      FROM batches WHERE status <> 'open'`),
  );
  return new Map(rows.map((row) => [row.id, row]));
}
