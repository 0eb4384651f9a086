import type { EntityName } from '@/api/generated/schema';
import { ENTITY_NAMES } from '@/api/records';

import type { AccountStorage, StorageEntry } from '../storage/AccountStorage';
import { addToSetMap, splitIntoChunks } from '../store/collections';
import type { RecordStore } from '../store/RecordStore';
import type { AnyRecord } from '../store/types';

/** Hexadecimal digits of the id that name the bucket. Other entities have a single bucket. */
const ID_PREFIX_LENGTHS: Partial<Record<EntityName, number>> = {
  project: 2,
  operation: 2,
  roofFace: 2,
  shadeZone: 2,
  simulation: 2,
  proposal: 2,
  grantApplication: 2,
  batch: 1,
  settlement: 1,
};
/** Bounds the JSON text that is in memory at one time. */
const BUCKETS_PER_CALL = 32;

function getBucketKey(entity: EntityName, idPrefix: string): string {
  return `cache/records/${entity}/${idPrefix}`;
}

function listIdPrefixes(entity: EntityName): string[] {
  const length = ID_PREFIX_LENGTHS[entity] ?? 0;
  if (length === 0) return [''];
  return Array.from({ length: 16 ** length }, (_, i) => i.toString(16).padStart(length, '0'));
}

/** Persists the summaries of a `RecordStore` in buckets, and rewrites only the changed ones. */
export class SummaryCache {
  private readonly dirtyPrefixes = new Map<EntityName, Set<string>>();

  constructor(
    private readonly storage: AccountStorage,
    private readonly records: RecordStore,
  ) {}

  async load(): Promise<void> {
    for (const entity of ENTITY_NAMES) {
      const table = this.records.getTable(entity);
      for (const prefixes of splitIntoChunks(listIdPrefixes(entity), BUCKETS_PER_CALL)) {
        const keys = prefixes.map((prefix) => getBucketKey(entity, prefix));
        const buckets = await this.storage.readValues<AnyRecord[]>(keys);
        for (const bucket of buckets) bucket?.forEach((record) => table.put(record));
      }
    }
  }

  markDirty(entity: EntityName, id: string): void {
    addToSetMap(this.dirtyPrefixes, entity, id.slice(0, ID_PREFIX_LENGTHS[entity] ?? 0));
  }

  /** The store must not change until this resolves. */
  async writeDirtyBuckets(): Promise<void> {
    for (const [entity, prefixes] of this.dirtyPrefixes) {
      for (const entries of splitIntoChunks(this.listBuckets(entity, prefixes), BUCKETS_PER_CALL)) {
        await this.storage.writeValues(entries);
      }
      this.dirtyPrefixes.delete(entity);
    }
  }

  private listBuckets(entity: EntityName, prefixes: Set<string>): StorageEntry[] {
    const prefixLength = ID_PREFIX_LENGTHS[entity] ?? 0;
    const buckets = new Map<string, AnyRecord[]>([...prefixes].map((prefix) => [prefix, []]));
    this.records.getTable(entity).recordsById.forEach((record, id) => {
      buckets.get(id.slice(0, prefixLength))?.push(record);
    });
    return [...buckets].map(([prefix, records]) => [getBucketKey(entity, prefix), records]);
  }
}
