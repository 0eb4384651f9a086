import dayjs from 'dayjs';

import { toApiError } from '@/api/ApiError';
import type { PullPage } from '@/api/generated/schema';
import type { SyncService } from '@/api/services/syncService';

import { createPullQuery } from '../cache/cursor';
import type { RecordCache } from '../cache/RecordCache';
import type { MutationQueue } from '../queue/MutationQueue';
import { confirmPull } from '../queue/transitions';
import { splitIntoChunks } from '../store/collections';

const MAX_PAGE_SIZE = 1000;
const MIN_PAGE_SIZE = 5;
/** A page of a download touches nearly every bucket, so the buckets are not written after each. */
const CHECKPOINT_INTERVAL_MS = 5000;
const MAX_RECEIPT_COUNT = 2000;

/** Brings the server's changes into the cache, one page at a time. */
export class ChangePuller {
  private pageSize = MAX_PAGE_SIZE;
  private checkpointTime = 0;

  constructor(
    private readonly cache: RecordCache,
    private readonly queue: MutationQueue,
    private readonly service: SyncService,
    private readonly getNow: () => Date,
  ) {}

  /** Resolves to true once the cache has every change. No push may run at the same time. */
  async pullPage(): Promise<boolean> {
    const { epoch, stage } = this.cache.cursor;
    const page = await this.fetchPage();
    if (epoch !== null && page.epoch !== epoch) {
      this.cache.startEpoch(page.epoch);
      return false;
    }
    await this.cache.applyPage(page);
    const isComplete = !page.hasMore && stage === 'incremental';
    if (isComplete) this.cache.lastSyncedAt = dayjs(this.getNow()).startOf('minute').toISOString();

    const elapsedMs = Math.abs(this.getNow().getTime() - this.checkpointTime);
    if (!page.hasMore || elapsedMs >= CHECKPOINT_INTERVAL_MS) {
      await this.cache.writeCheckpoint();
      this.checkpointTime = this.getNow().getTime();
    }
    if (!isComplete) return false;

    const survivorIds = await this.findRestoreSurvivors(page.epoch);
    const now = this.getNow();
    await this.queue.update((state) => confirmPull(state, { epoch: page.epoch, survivorIds, now }));
    return true;
  }

  /** Shrinks the page after a timeout, so that a download also advances on a slow network. */
  private async fetchPage(): Promise<PullPage> {
    try {
      const page = await this.service.pullChanges(
        createPullQuery(this.cache.cursor, this.pageSize),
      );
      this.pageSize = Math.min(MAX_PAGE_SIZE, Math.ceil(this.pageSize * 1.1));
      return page;
    } catch (error) {
      if (toApiError(error).code === 'timeout') {
        this.pageSize = Math.max(MIN_PAGE_SIZE, Math.floor(this.pageSize / 4));
      }
      await this.cache.writeCheckpoint();
      throw error;
    }
  }

  /** Of the mutations acknowledged in an earlier epoch, returns those that the server still has. */
  private async findRestoreSurvivors(epoch: string): Promise<Set<string>> {
    const earlierIds = this.queue.state.acknowledged
      .filter((entry) => entry.epoch !== epoch)
      .map(({ mutation }) => mutation.id);
    const survivorIds: string[] = [];
    for (const mutationIds of splitIntoChunks(earlierIds, MAX_RECEIPT_COUNT)) {
      survivorIds.push(...(await this.service.listKnownMutationIds(mutationIds)));
    }
    return new Set(survivorIds);
  }
}
