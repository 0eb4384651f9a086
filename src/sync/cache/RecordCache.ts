import { Emitter } from '@/api/Emitter';
import type { EntityName, PullPage, Tombstone } from '@/api/generated/schema';
import { ENTITY_NAMES, hasDetailFields } from '@/api/records';
import { isDeepEqual } from '@/domain/isDeepEqual';

import type { AccountStorage } from '../storage/AccountStorage';
import { addToSetMap } from '../store/collections';
import { RecordStore } from '../store/RecordStore';
import type { AnyRecord, RecordIdsByEntity } from '../store/types';
import { advanceCursor, INITIAL_CURSOR, type Cursor } from './cursor';
import { DetailCache, splitRecord, type DetailUpdate } from './DetailCache';
import { SummaryCache } from './SummaryCache';

/** Raise it when the layout or a record schema changes: the app then downloads everything again. */
const CACHE_FORMAT_VERSION = 1;
const STATE_KEY = 'cache/state';
/** Replaces the version of a record from before a restore, until the new epoch confirms it. */
const UNCONFIRMED_VERSION = -1;

interface StoredState {
  formatVersion: number;
  cursor: Cursor;
  lastSyncedAt: string | null;
}

interface PulledRecord {
  entity: EntityName;
  record: AnyRecord;
}

/** Entities that this version of the app does not know are left out. */
function listPulledRecords({ records }: PullPage): PulledRecord[] {
  return ENTITY_NAMES.flatMap((entity) =>
    (records[entity] ?? []).map((record: AnyRecord) => ({ entity, record })),
  );
}

/** The server's records as of the cursor. Its methods must not run concurrently. */
export class RecordCache {
  readonly records = new RecordStore();
  readonly details: DetailCache;
  readonly changes = new Emitter<RecordIdsByEntity>();
  cursor = INITIAL_CURSOR;
  /** When a pull last found the cache complete, to the minute. */
  lastSyncedAt: string | null = null;
  private readonly summaries: SummaryCache;
  private storedState: StoredState | null = null;

  constructor(private readonly storage: AccountStorage) {
    this.details = new DetailCache(storage);
    this.summaries = new SummaryCache(storage, this.records);
  }

  /** Discards everything under `cache/` if it is corrupt or has another format version. */
  async load(): Promise<void> {
    try {
      const state = await this.storage.readValue<StoredState>(STATE_KEY);
      if (state?.formatVersion === CACHE_FORMAT_VERSION) {
        await this.summaries.load();
        this.cursor = state.cursor;
        this.lastSyncedAt = state.lastSyncedAt;
        this.storedState = state;
        return;
      }
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
    }
    this.records.clear();
    await this.storage.removeByPrefix('cache/');
  }

  /** Applies a page in memory. `writeCheckpoint` makes it durable. */
  async applyPage(page: PullPage): Promise<void> {
    const pulledRecords = listPulledRecords(page);
    const cursor = advanceCursor(this.cursor, page, pulledRecords.length);
    const tombstones = page.tombstones.filter(({ entity }) => ENTITY_NAMES.includes(entity));
    await this.applyChanges(pulledRecords, tombstones);
    if (this.cursor.stage === 'remaining' && cursor.stage === 'incremental') {
      await this.applyChanges([], this.listUnconfirmedRecords());
    }
    this.cursor = cursor;
  }

  /** Restarts the download. The current records stay visible until it ends. */
  startEpoch(epoch: string): void {
    for (const entity of ENTITY_NAMES) {
      const table = this.records.getTable(entity);
      for (const record of table.list()) {
        table.put({ ...record, syncVersion: UNCONFIRMED_VERSION });
        this.summaries.markDirty(entity, record.id);
      }
    }
    this.cursor = { ...INITIAL_CURSOR, epoch, hasEssentials: this.cursor.hasEssentials };
  }

  /** Stores the records before the cursor, so that a crash can only cause a repeated page. */
  async writeCheckpoint(): Promise<void> {
    await this.summaries.writeDirtyBuckets();
    const { cursor, lastSyncedAt } = this;
    const state: StoredState = { formatVersion: CACHE_FORMAT_VERSION, cursor, lastSyncedAt };
    if (isDeepEqual(state, this.storedState)) return;
    await this.storage.writeValue(STATE_KEY, state);
    this.storedState = state;
  }

  private listUnconfirmedRecords(): Tombstone[] {
    return ENTITY_NAMES.flatMap((entity) =>
      this.records
        .list(entity, { syncVersion: UNCONFIRMED_VERSION })
        .map(({ id }) => ({ entity, id })),
    );
  }

  /** Tombstones go first: a page that has both for one id means that it was created again. */
  private async applyChanges(records: PulledRecord[], tombstones: Tombstone[]): Promise<void> {
    const detailUpdates: DetailUpdate[] = [];
    for (const { entity, id } of tombstones) {
      if (hasDetailFields(entity)) detailUpdates.push({ entity, id, details: null });
    }
    const summaries = records.map(({ entity, record }) => {
      if (!hasDetailFields(entity)) return { entity, record };
      const { summary, details } = splitRecord(entity, record);
      detailUpdates.push({ entity, id: record.id, details });
      return { entity, record: summary };
    });
    await this.details.writeDetails(detailUpdates);

    const changedIds: RecordIdsByEntity = new Map();
    for (const { entity, id } of tombstones) {
      this.records.getTable(entity).remove(id);
      addToSetMap(changedIds, entity, id);
    }
    for (const { entity, record } of summaries) {
      this.records.getTable(entity).put(record);
      addToSetMap(changedIds, entity, record.id);
    }
    for (const [entity, ids] of changedIds) {
      ids.forEach((id) => this.summaries.markDirty(entity, id));
    }
    if (changedIds.size > 0) this.changes.emit(changedIds);
  }
}
