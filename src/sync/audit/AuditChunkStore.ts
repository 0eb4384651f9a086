import type { AuditEntry } from '@/api/generated/schema';

import type { AccountStorage, StorageEntry } from '../storage/AccountStorage';

const KEY_PREFIX = 'cache/audit/';
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

export interface AuditChunk {
  /** Names the chunk: entries are only ever added at its newer end. */
  oldestSequence: number;
  newestSequence: number;
  entryCount: number;
}

interface AuditManifest {
  epoch: string | null;
  /** Newest first. Together they hold an unbroken range of the log. */
  chunks: AuditChunk[];
  /** The server may have entries older than the last chunk. */
  hasOlder: boolean;
}

const EMPTY_MANIFEST: AuditManifest = { epoch: null, chunks: [], hasOlder: true };

function getEntriesKey({ oldestSequence }: AuditChunk): string {
  return `${KEY_PREFIX}entries/${oldestSequence}`;
}

/** Holds the project and batch ids of a chunk, so that a filter can skip its entries. */
function getParentIdsKey({ oldestSequence }: AuditChunk): string {
  return `${KEY_PREFIX}parent-ids/${oldestSequence}`;
}

function describeChunk(entries: readonly AuditEntry[]): AuditChunk {
  return {
    oldestSequence: entries[entries.length - 1]?.sequence ?? 0,
    newestSequence: entries[0]?.sequence ?? 0,
    entryCount: entries.length,
  };
}

/** Audit entries on disk, newest first. Nothing but the manifest stays in memory. */
export class AuditChunkStore {
  private manifest: AuditManifest | null = null;

  constructor(private readonly storage: AccountStorage) {}

  async readManifest(): Promise<AuditManifest> {
    if (this.manifest) return this.manifest;
    const storedManifest = await this.storage.readValue<AuditManifest>(MANIFEST_KEY);
    return (this.manifest ??= storedManifest ?? EMPTY_MANIFEST);
  }

  async readEntries(chunk: AuditChunk): Promise<AuditEntry[]> {
    const entries = (await this.storage.readValue<AuditEntry[]>(getEntriesKey(chunk))) ?? [];
    // An interrupted write can leave entries that the manifest does not count.
    return entries.filter(({ sequence }) => sequence <= chunk.newestSequence);
  }

  async selectChunksWithParent(chunks: AuditChunk[], parentId: string): Promise<AuditChunk[]> {
    const parentIds = await this.storage.readValues<string[]>(chunks.map(getParentIdsKey));
    return chunks.filter((_, i) => parentIds[i]?.includes(parentId));
  }

  /** Adds chunks, or replaces those with the same oldest entry, then updates the manifest. */
  async writeChunks(entryLists: AuditEntry[][], hasOlder: boolean): Promise<void> {
    const manifest = await this.readManifest();
    const chunks = new Map(manifest.chunks.map((chunk) => [chunk.oldestSequence, chunk]));
    const storageEntries = entryLists.flatMap((entries): StorageEntry[] => {
      const chunk = describeChunk(entries);
      chunks.set(chunk.oldestSequence, chunk);
      const parentIds = new Set(entries.flatMap(({ projectId, batchId }) => [projectId, batchId]));
      return [
        [getEntriesKey(chunk), entries],
        [getParentIdsKey(chunk), [...parentIds]],
      ];
    });
    const sortedChunks = [...chunks.values()].sort((a, b) => b.oldestSequence - a.oldestSequence);
    await this.storage.writeValues(storageEntries);
    await this.writeManifest({ ...manifest, chunks: sortedChunks, hasOlder });
  }

  /** Removes the chunks that hold none of the newest `entryCount` entries. */
  async keepNewest(entryCount: number): Promise<void> {
    const manifest = await this.readManifest();
    let newerCount = 0;
    const firstExpiredIndex = manifest.chunks.findIndex((chunk) => {
      newerCount += chunk.entryCount;
      return newerCount - chunk.entryCount >= entryCount;
    });
    if (firstExpiredIndex === -1) return;
    const chunks = manifest.chunks.slice(0, firstExpiredIndex);
    await this.writeManifest({ ...manifest, chunks, hasOlder: true });
    const expired = manifest.chunks.slice(firstExpiredIndex);
    await this.storage.removeValues([
      ...expired.map(getEntriesKey),
      ...expired.map(getParentIdsKey),
    ]);
  }

  async reset(epoch: string): Promise<void> {
    await this.writeManifest(EMPTY_MANIFEST);
    await this.storage.removeByPrefix(KEY_PREFIX);
    await this.writeManifest({ ...EMPTY_MANIFEST, epoch });
  }

  private async writeManifest(manifest: AuditManifest): Promise<void> {
    await this.storage.writeValue(MANIFEST_KEY, manifest);
    this.manifest = manifest;
  }
}
