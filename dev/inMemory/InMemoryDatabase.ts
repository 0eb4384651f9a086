import { randomUUID } from 'node:crypto';

import { Emitter } from '@/api/Emitter';
import type { AuditEntry, EntityName, MutationResult } from '@/api/generated/schema';
import { ENTITY_NAMES, type FullRecord } from '@/api/records';
import { isDeepEqual } from '@/domain/isDeepEqual';
import type { RecordDraft } from '@/sync/store/RecordDraft';
import { RecordStore } from '@/sync/store/RecordStore';
import type { AnyRecord } from '@/sync/store/types';

import { createAuditEntries, type AuditOrigin } from './auditEntries';

/** The latest change of a record. `record` is null after its deletion. */
interface RecordVersion {
  entity: EntityName;
  id: string;
  version: number;
  deviceId: string | null;
  record: AnyRecord | null;
}

export interface FieldEdit {
  time: number;
  deviceId: string;
}

interface DatabaseState {
  version: number;
  /** By `getRecordKey`, in version order. */
  recordVersions: Map<string, RecordVersion>;
  /** By record key and field name. */
  fieldEdits: Map<string, FieldEdit>;
  resultsByMutationId: Map<string, MutationResult>;
  auditEntries: AuditEntry[];
}

export function getRecordKey(entity: EntityName, id: string): string {
  return `${entity}/${id}`;
}

function copyState(state: DatabaseState): DatabaseState {
  return {
    version: state.version,
    recordVersions: new Map(state.recordVersions),
    fieldEdits: new Map(state.fieldEdits),
    resultsByMutationId: new Map(state.resultsByMutationId),
    auditEntries: [...state.auditEntries],
  };
}

/** What PostgreSQL and its triggers do for the real server: versions, tombstones and audit. */
export class InMemoryDatabase {
  readonly records = new RecordStore();
  readonly commits = new Emitter();
  epoch: string = randomUUID();
  state: DatabaseState = {
    version: 0,
    recordVersions: new Map(),
    fieldEdits: new Map(),
    resultsByMutationId: new Map(),
    auditEntries: [],
  };

  getRecord<E extends EntityName>(entity: E, id: string): FullRecord<E> | undefined {
    return this.records.get(entity, id) as FullRecord<E> | undefined;
  }

  commit(draft: RecordDraft, origin: AuditOrigin, deviceId: string | null): void {
    const changes = ENTITY_NAMES.flatMap((entity) =>
      draft.listChanges(entity).map((change) => ({ entity, ...change })),
    );
    for (const { entity, id, before, after } of changes) {
      if (isDeepEqual(before, after && { ...after, updatedAt: before?.updatedAt })) continue;
      const version = ++this.state.version;
      const record = after ? { ...after, syncVersion: version, updatedAt: origin.at } : null;
      this.storeVersion({ entity, id, version, deviceId, record });
      this.appendAuditEntries(createAuditEntries(entity, before, record ?? undefined, origin));
    }
    this.commits.emit();
  }

  appendAuditEntries(entries: Omit<AuditEntry, 'sequence'>[]): void {
    const { auditEntries } = this.state;
    for (const entry of entries) auditEntries.push({ ...entry, sequence: auditEntries.length + 1 });
  }

  createBackup(): DatabaseState {
    return copyState(this.state);
  }

  /** Returns to the state of `backup` and starts a new epoch. */
  restoreBackup(backup: DatabaseState): void {
    this.state = copyState(backup);
    this.epoch = randomUUID();
    this.records.clear();
    for (const recordVersion of backup.recordVersions.values()) this.storeVersion(recordVersion);
  }

  private storeVersion(recordVersion: RecordVersion): void {
    const { entity, id, record } = recordVersion;
    const key = getRecordKey(entity, id);
    this.state.recordVersions.delete(key);
    this.state.recordVersions.set(key, recordVersion);
    if (record) this.records.getTable(entity).put(record);
    else this.records.getTable(entity).remove(id);
  }
}
