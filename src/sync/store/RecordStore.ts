import type { EntityName } from '@/api/generated/schema';
import type { RecordSummary } from '@/api/records';

import { getOrCreate } from './collections';
import { RecordTable } from './RecordTable';
import type { RecordFilter, RecordReader } from './types';

/** Records in memory. A record is never modified: a change replaces the object. */
export class RecordStore implements RecordReader {
  private readonly tables = new Map<EntityName, RecordTable>();

  getTable(entity: EntityName): RecordTable {
    return getOrCreate(this.tables, entity, () => new RecordTable());
  }

  clear(): void {
    this.tables.clear();
  }

  get<E extends EntityName>(entity: E, id: string): RecordSummary<E> | undefined {
    return this.tables.get(entity)?.recordsById.get(id) as RecordSummary<E> | undefined;
  }

  list<E extends EntityName>(entity: E, filter?: RecordFilter<E>): RecordSummary<E>[] {
    return this.getTable(entity).list(filter) as RecordSummary<E>[];
  }
}
