import { createOfflineError, toApiError } from '@/api/ApiError';
import { Emitter } from '@/api/Emitter';
import type { AuditEntry } from '@/api/generated/schema';
import type { AuditPage, SyncService } from '@/api/services/syncService';

import type { AccountStorage } from '../storage/AccountStorage';
import { splitIntoChunks } from '../store/collections';
import { AuditChunkStore, type AuditChunk } from './AuditChunkStore';

const MAX_CACHED_ENTRY_COUNT = 50_000;
const ENTRIES_PER_CHUNK = 250;
const DOWNLOAD_PAGE_SIZE = 500;
const READ_PAGE_SIZE = 100;

export interface AuditFilter {
  projectId?: string;
  batchId?: string;
}

function matchesFilter(entry: AuditEntry, { projectId, batchId }: AuditFilter): boolean {
  return (!projectId || entry.projectId === projectId) && (!batchId || entry.batchId === batchId);
}

function countEntries(chunks: readonly AuditChunk[]): number {
  return chunks.reduce((count, chunk) => count + chunk.entryCount, 0);
}

/** The audit log: the newest entries from disk, and older ones from the server. */
export class AuditLog {
  readonly changes = new Emitter();
  private readonly store: AuditChunkStore;

  constructor(
    storage: AccountStorage,
    private readonly service: SyncService,
    private readonly checkIsOnline: () => boolean,
    private readonly maxCachedCount = MAX_CACHED_ENTRY_COUNT,
  ) {
    this.store = new AuditChunkStore(storage);
  }

  /** Fetches the new entries of `epoch`, then older ones until the cache is full. */
  async download(epoch: string): Promise<void> {
    if ((await this.store.readManifest()).epoch !== epoch) await this.store.reset(epoch);
    let hasMore = true;
    while (hasMore) hasMore = (await this.downloadNewerPage()) || (await this.downloadOlderPage());
  }

  /** Reads the entries with a sequence under `before`, newest first. */
  async readPage(filter: AuditFilter, before?: number): Promise<AuditPage> {
    const { chunks, hasOlder } = await this.store.readManifest();
    const entries = await this.readCachedEntries(chunks, filter, before ?? Infinity);
    if (entries.length > READ_PAGE_SIZE) {
      return { entries: entries.slice(0, READ_PAGE_SIZE), hasMore: true };
    }
    if (!hasOlder) return { entries, hasMore: false };

    try {
      if (!this.checkIsOnline()) throw createOfflineError();
      const older = await this.service.listAuditEntries({
        ...filter,
        before: entries[entries.length - 1]?.sequence ?? before,
        limit: READ_PAGE_SIZE,
      });
      return { entries: [...entries, ...older.entries], hasMore: older.hasMore };
    } catch (error) {
      if (entries.length > 0 && toApiError(error).isTransient) return { entries, hasMore: true };
      throw error;
    }
  }

  /** Stops after the chunk that exceeds a page. */
  private async readCachedEntries(chunks: AuditChunk[], filter: AuditFilter, before: number) {
    const parentId = filter.projectId ?? filter.batchId;
    const olderChunks = chunks.filter(({ oldestSequence }) => oldestSequence < before);
    const candidates = parentId
      ? await this.store.selectChunksWithParent(olderChunks, parentId)
      : olderChunks;
    const matches: AuditEntry[] = [];
    for (const chunk of candidates) {
      const entries = await this.store.readEntries(chunk);
      matches.push(...entries.filter((e) => e.sequence < before && matchesFilter(e, filter)));
      if (matches.length > READ_PAGE_SIZE) break;
    }
    return matches;
  }

  /** Resolves to true if the server has more new entries. */
  private async downloadNewerPage(): Promise<boolean> {
    const { chunks, hasOlder } = await this.store.readManifest();
    const [newestChunk] = chunks;
    if (!newestChunk && hasOlder) return false;

    const after = newestChunk?.newestSequence ?? 0;
    const page = await this.service.listAuditEntries({ after, limit: DOWNLOAD_PAGE_SIZE });
    if (page.entries.length === 0) return false;

    const hasRoom = newestChunk && newestChunk.entryCount < ENTRIES_PER_CHUNK;
    const storedEntries = hasRoom ? await this.store.readEntries(newestChunk) : [];
    const oldestFirst = [...storedEntries.reverse(), ...page.entries];
    const entryLists = splitIntoChunks(oldestFirst, ENTRIES_PER_CHUNK);
    await this.store.writeChunks(
      entryLists.map((entries) => entries.reverse()),
      hasOlder,
    );
    await this.store.keepNewest(this.maxCachedCount);
    this.changes.emit();
    return page.hasMore;
  }

  /** Resolves to true if the server has more old entries. */
  private async downloadOlderPage(): Promise<boolean> {
    const { chunks, hasOlder } = await this.store.readManifest();
    if (!hasOlder || countEntries(chunks) >= this.maxCachedCount) return false;

    const before = chunks[chunks.length - 1]?.oldestSequence;
    const page = await this.service.listAuditEntries({ before, limit: DOWNLOAD_PAGE_SIZE });
    await this.store.writeChunks(splitIntoChunks(page.entries, ENTRIES_PER_CHUNK), page.hasMore);
    if (chunks.length === 0 || !page.hasMore) this.changes.emit();
    return page.hasMore;
  }
}
