import { addToSetMap, getOrCreate } from './collections';
import type { AnyRecord } from './types';

const INDEXED_FIELDS = ['operationId', 'roofFaceId', 'projectId', 'batchId'];

/** The records of one entity. An index by parent id is built when a filter first needs it. */
export class RecordTable {
  readonly recordsById = new Map<string, AnyRecord>();
  private readonly indexes = new Map<string, Map<unknown, Set<AnyRecord>>>();

  put(record: AnyRecord): void {
    if (this.indexes.size > 0) {
      this.removeFromIndexes(record.id);
      for (const [field, index] of this.indexes) addToSetMap(index, record[field], record);
    }
    this.recordsById.set(record.id, record);
  }

  remove(id: string): void {
    this.removeFromIndexes(id);
    this.recordsById.delete(id);
  }

  list(filter: Record<string, unknown> = {}): AnyRecord[] {
    const indexedField = INDEXED_FIELDS.find((field) => filter[field] !== undefined);
    let records = Array.from(
      indexedField
        ? (this.getIndex(indexedField).get(filter[indexedField]) ?? [])
        : this.recordsById.values(),
    );
    for (const [field, value] of Object.entries(filter)) {
      if (value === undefined || field === indexedField) continue;
      records = records.filter((record) => record[field] === value);
    }
    return records;
  }

  private getIndex(field: string): Map<unknown, Set<AnyRecord>> {
    return getOrCreate(this.indexes, field, () => {
      const index = new Map<unknown, Set<AnyRecord>>();
      this.recordsById.forEach((record) => addToSetMap(index, record[field], record));
      return index;
    });
  }

  private removeFromIndexes(id: string): void {
    const record = this.recordsById.get(id);
    if (!record) return;
    for (const [field, index] of this.indexes) index.get(record[field])?.delete(record);
  }
}
