import assert from 'node:assert/strict';

import type { AuditEntry, Mutation } from '@/api/generated/schema';
import type { SyncEngine } from '@/sync/engine/SyncEngine';
import { getOrCreate } from '@/sync/store/collections';
import type { AnyRecord } from '@/sync/store/types';
import type { Fields } from '@/sync/types';

import { flattenFields, UNAUDITED_FIELDS } from '../../dev/inMemory/auditEntries';
import { MARKER_FIELDS } from './randomEdits';
import type { ServerState } from './serverState';
import type { SimulatedDevice } from './SimulatedDevice';

type EditOutcome = 'applied' | 'superseded' | 'failed';

function indexById(records: (AnyRecord | undefined)[]): Record<string, unknown> {
  return Object.fromEntries(records.map((record) => [record?.id, record]));
}

async function readAuditLog({ auditLog }: SyncEngine): Promise<AuditEntry[]> {
  const entries: AuditEntry[] = [];
  for (let hasMore = true; hasMore;) {
    const page = await auditLog.readPage({}, entries.at(-1)?.sequence);
    entries.push(...page.entries);
    hasMore = page.hasMore;
  }
  return entries.reverse();
}

export async function assertCacheEqualsServer(engine: SyncEngine, server: ServerState) {
  for (const [entity, expected] of server.records) {
    const cached = await Promise.all(
      engine.records.list(entity).map(({ id }) => engine.readFullRecord(entity, id)),
    );
    assert.deepEqual(indexById(cached), indexById(expected));
  }
  assert.deepEqual(await readAuditLog(engine), server.auditEntries);
}

/** `entries` are those that carry the id of `mutation`, which the server accepted. */
function getAcceptedOutcome(mutation: Mutation, entries: AuditEntry[], server: ServerState) {
  const { entity, entityId, action, fields } = mutation;
  const description = JSON.stringify(mutation);
  const ownEntries = entries.filter((e) => e.entity === entity && e.entityId === entityId);
  if (action === 'delete') {
    const isPresent = server.records.get(entity)?.some(({ id }) => id === entityId);
    assert.ok(!isPresent, `the record outlived its delete: ${description}`);
    assert.ok(ownEntries.length <= 1, `applied more than once: ${description}`);
    return 'applied';
  }
  const markerField = MARKER_FIELDS[entity] ?? '';
  const markerValue = JSON.stringify(fields[markerField]);
  const evidence = ownEntries.filter(
    (entry) =>
      entry.action === 'create' || (entry.field === markerField && entry.newValue === markerValue),
  );
  assert.equal(
    evidence.length,
    1,
    `expected 1 audit entry, not ${evidence.length}: ${description}`,
  );
  return evidence[0]?.isSuperseded ? 'superseded' : 'applied';
}

/** Asserts that each saved edit was applied once, logged as superseded, or is shown as failed. */
export function listEditOutcomes(device: SimulatedDevice, server: ServerState): EditOutcome[] {
  const entriesByMutationId = new Map<string | null, AuditEntry[]>();
  for (const entry of server.auditEntries) {
    getOrCreate(entriesByMutationId, entry.mutationId, () => []).push(entry);
  }
  const failedIds = new Set(device.engine.getFailedMutations().map(({ mutation }) => mutation.id));
  return [...device.savedMutations.values()].map((mutation) => {
    const entries = entriesByMutationId.get(mutation.id) ?? [];
    if (!failedIds.has(mutation.id)) return getAcceptedOutcome(mutation, entries, server);
    assert.deepEqual(entries, [], `a failed edit was applied: ${JSON.stringify(mutation)}`);
    return 'failed';
  });
}

/** A null and a missing value are the same in the audit log. */
function listAuditedFields(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([field, value]) => value !== null && !UNAUDITED_FIELDS.includes(field),
    ),
  );
}

function replayAuditLog(entries: AuditEntry[]): Map<string, Fields> {
  const records = new Map<string, Fields>();
  for (const entry of entries.filter(({ isSuperseded }) => !isSuperseded)) {
    const key = `${entry.entity}/${entry.entityId}`;
    const record = records.get(key);
    const newValue: unknown = JSON.parse(entry.newValue ?? 'null');
    const description = JSON.stringify(entry);
    assert.equal(!record, entry.action === 'create', `entry out of order: ${description}`);

    if (!record) {
      records.set(key, flattenFields(entry.entity, newValue as Fields));
    } else if (entry.field === null) {
      records.delete(key);
    } else {
      const oldValue: unknown = JSON.parse(entry.oldValue ?? 'null');
      assert.deepEqual(record[entry.field] ?? null, oldValue, `wrong old value: ${description}`);
      record[entry.field] = newValue;
    }
  }
  return records;
}

export function assertAuditReplaysToFinalState({ records, auditEntries }: ServerState): void {
  const replayed = [...replayAuditLog(auditEntries)].map(([key, fields]) => [
    key,
    listAuditedFields(fields),
  ]);
  const expected = [...records].flatMap(([entity, entityRecords]) =>
    entityRecords.map((record) => [
      `${entity}/${record.id}`,
      listAuditedFields(flattenFields(entity, record)),
    ]),
  );
  assert.deepEqual(Object.fromEntries(replayed), Object.fromEntries(expected));
}

/** Covers the moment between a closure and its first snapshot. */
export function assertNoEditAfterClosure({ auditEntries }: ServerState): void {
  const closedIds = new Set<string | null>();
  for (const entry of auditEntries) {
    if (entry.entity === 'batch' && entry.field === 'closedAt') closedIds.add(entry.entityId);
    const isUserEdit = entry.entity === 'operation' && entry.mutationId && !entry.isSuperseded;
    const isViolation = isUserEdit && closedIds.has(entry.batchId);
    assert.ok(!isViolation, `a closed batch was edited: ${JSON.stringify(entry)}`);
  }
}
