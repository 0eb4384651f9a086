import type { EntityName } from '@/api/generated/schema';
import type { FullRecord, RecordSummary } from '@/api/records';
import { isDeepEqual } from '@/domain/isDeepEqual';

import { addToSetMap } from './collections';
import { RecordStore } from './RecordStore';
import type { AnyRecord, RecordFilter, RecordIdsByEntity, RecordReader } from './types';

interface RecordChange<E extends EntityName> {
  id: string;
  /** Undefined for a created record. */
  before: RecordSummary<E> | undefined;
  /** Undefined for a deleted record. */
  after: RecordSummary<E> | undefined;
}

/** Writes laid over a base that they leave untouched. Dropping the draft undoes them. */
export class RecordDraft implements RecordReader {
  /** The records that were written or removed. */
  readonly changedIds: RecordIdsByEntity = new Map();
  private readonly writtenRecords = new RecordStore();

  constructor(private readonly base: RecordReader) {}

  get<E extends EntityName>(entity: E, id: string): RecordSummary<E> | undefined {
    const isChanged = this.changedIds.get(entity)?.has(id);
    return (isChanged ? this.writtenRecords : this.base).get(entity, id);
  }

  list<E extends EntityName>(entity: E, filter?: RecordFilter<E>): RecordSummary<E>[] {
    const baseRecords = this.base.list(entity, filter);
    const changedIds = this.changedIds.get(entity);
    if (!changedIds) return baseRecords;
    return baseRecords
      .filter((record) => !changedIds.has(record.id))
      .concat(this.writtenRecords.list(entity, filter));
  }

  put<E extends EntityName>(entity: E, record: RecordSummary<E>): void {
    addToSetMap(this.changedIds, entity, record.id);
    this.writtenRecords.getTable(entity).put(record);
  }

  /** Does nothing if the record does not exist or already has these values. */
  patch<E extends EntityName>(entity: E, id: string, fields: Partial<FullRecord<E>>): void {
    const record: AnyRecord | undefined = this.get(entity, id);
    if (!record) return;
    const isChanged = Object.entries(fields).some(
      ([field, value]) => !isDeepEqual(record[field], value),
    );
    if (isChanged) this.put(entity, { ...record, ...fields } as AnyRecord as RecordSummary<E>);
  }

  remove(entity: EntityName, id: string): void {
    addToSetMap(this.changedIds, entity, id);
    this.writtenRecords.getTable(entity).remove(id);
  }

  listChanges<E extends EntityName>(entity: E): RecordChange<E>[] {
    return Array.from(this.changedIds.get(entity) ?? [], (id) => ({
      id,
      before: this.base.get(entity, id),
      after: this.get(entity, id),
    }));
  }

  /** Repeats the writes of `draft` on this one. */
  merge(draft: RecordDraft): void {
    for (const [entity, ids] of draft.changedIds) {
      for (const id of ids) {
        const record = draft.get(entity, id);
        if (record) this.put(entity, record);
        else this.remove(entity, id);
      }
    }
  }
}
