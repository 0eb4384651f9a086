import { createOfflineError } from '@/api/ApiError';
import { Emitter } from '@/api/Emitter';
import type { ReferenceData } from '@/api/generated/schema';
import type { SyncService, TaggedReferenceData } from '@/api/services/syncService';

import type { AccountStorage } from '../storage/AccountStorage';

const STORAGE_KEY = 'cache/reference-data';

/** The server's bundled sheets and tables, revalidated with their ETag. */
export class ReferenceDataCache {
  readonly changes = new Emitter();
  private current: TaggedReferenceData | null = null;
  private isStale = true;

  constructor(
    private readonly storage: AccountStorage,
    private readonly service: SyncService,
  ) {}

  get hasData(): boolean {
    return this.current !== null;
  }

  getData(): ReferenceData {
    if (!this.current) throw createOfflineError();
    return this.current.data;
  }

  async load(): Promise<void> {
    try {
      this.current = await this.storage.readValue<TaggedReferenceData>(STORAGE_KEY);
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
    }
  }

  markStale(): void {
    this.isStale = true;
  }

  async refreshIfStale(): Promise<void> {
    if (!this.isStale) return;
    const newData = await this.service.getReferenceData(this.current?.etag ?? null);
    if (newData) {
      await this.storage.writeValue(STORAGE_KEY, newData);
      this.current = newData;
      this.changes.emit();
    }
    this.isStale = false;
  }
}
