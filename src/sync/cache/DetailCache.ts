import type { EntityName } from '@/api/generated/schema';
import { DETAIL_FIELDS, hasDetailFields, type EntityWithDetails } from '@/api/records';

import type { AccountStorage, StorageEntry } from '../storage/AccountStorage';
import { getOrCreate, splitIntoChunks } from '../store/collections';
import type { AnyRecord } from '../store/types';
import type { Fields } from '../types';

/** Null stands for a deleted record. */
export type DetailUpdate = { entity: EntityWithDetails; id: string; details: Fields | null };

type Bucket = Record<string, Fields>;

/** A proposal's HTML is large enough for a key of its own, so its prefix is the whole id. */
const ID_PREFIX_LENGTHS: Record<EntityWithDetails, number> = {
  operation: 3,
  simulation: 3,
  proposal: 36,
};
const BUCKETS_PER_WRITE = 200;

function getBucketKey(entity: EntityWithDetails, id: string): string {
  return `cache/details/${entity}/${id.slice(0, ID_PREFIX_LENGTHS[entity])}`;
}

/** Separates the detail fields of `record` from the summary that stays in memory. */
export function splitRecord(
  entity: EntityWithDetails,
  record: AnyRecord,
): { summary: AnyRecord; details: Fields } {
  const detailFields: readonly string[] = DETAIL_FIELDS[entity];
  // `Object.fromEntries` gives a compact object. Deleting keys would make it a hash table.
  const summaryEntries = Object.entries(record).filter(([field]) => !detailFields.includes(field));
  return {
    summary: Object.fromEntries(summaryEntries) as AnyRecord,
    details: Object.fromEntries(detailFields.map((field) => [field, record[field]])),
  };
}

/** The detail fields of the server's records. They live on disk only. */
export class DetailCache {
  constructor(private readonly storage: AccountStorage) {}

  async readDetails(entity: EntityName, id: string): Promise<Fields | undefined> {
    if (!hasDetailFields(entity)) return undefined;
    const bucket = await this.storage.readValue<Bucket>(getBucketKey(entity, id));
    return bucket?.[id];
  }

  async writeDetails(updates: readonly DetailUpdate[]): Promise<void> {
    const updatesByKey = new Map<string, DetailUpdate[]>();
    for (const update of updates) {
      getOrCreate(updatesByKey, getBucketKey(update.entity, update.id), () => []).push(update);
    }
    for (const bucketUpdates of splitIntoChunks([...updatesByKey], BUCKETS_PER_WRITE)) {
      await this.updateBuckets(bucketUpdates);
    }
  }

  private async updateBuckets(bucketUpdates: [string, DetailUpdate[]][]): Promise<void> {
    const buckets = await this.storage.readValues<Bucket>(bucketUpdates.map(([key]) => key));
    const entries: StorageEntry[] = [];
    const emptyKeys: string[] = [];
    bucketUpdates.forEach(([key, updates], i) => {
      const bucket = buckets[i] ?? {};
      for (const { id, details } of updates) {
        if (details) bucket[id] = details;
        else delete bucket[id];
      }
      if (Object.keys(bucket).length > 0) entries.push([key, bucket]);
      else emptyKeys.push(key);
    });
    if (entries.length > 0) await this.storage.writeValues(entries);
    if (emptyKeys.length > 0) await this.storage.removeValues(emptyKeys);
  }
}
