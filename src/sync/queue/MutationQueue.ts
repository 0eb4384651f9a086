import { ApiError } from '@/api/ApiError';
import { Emitter } from '@/api/Emitter';

import type { AccountStorage } from '../storage/AccountStorage';
import { TaskQueue } from '../storage/TaskQueue';
import { hasSameItems } from '../store/collections';
import type { QueueState } from './types';

/** Unsent edits cannot be downloaded again, so a new format needs a migration in `load`. */
const QUEUE_FORMAT_VERSION = 1;
const STORAGE_KEY = 'queue';
const LIST_NAMES = ['acknowledged', 'failed', 'pending'] as const;

interface StoredQueue {
  formatVersion: number;
  deviceId: string;
  state: QueueState;
}

/**
 * The edits of one device. They are stored as a single value, so every transition is atomic, and
 * a new state becomes visible only once it is on disk.
 */
export class MutationQueue {
  readonly changes = new Emitter();
  state: QueueState = { pending: [], failed: [], acknowledged: [] };
  private readonly updates = new TaskQueue();

  /** `load` replaces `deviceId` with the stored one, if any. */
  constructor(
    private readonly storage: AccountStorage,
    public deviceId: string,
  ) {}

  async load(): Promise<void> {
    const stored = await this.storage.readValue<StoredQueue>(STORAGE_KEY);
    if (!stored) return;
    if (stored.formatVersion !== QUEUE_FORMAT_VERSION) {
      const message = `The queue has format ${stored.formatVersion}, expected ${QUEUE_FORMAT_VERSION}`;
      throw new ApiError({ code: 'storage_failed', message });
    }
    this.state = stored.state;
    this.deviceId = stored.deviceId;
    this.changes.emit();
  }

  /** Applies `transition` after the earlier updates. */
  update(transition: (state: QueueState) => QueueState): Promise<void> {
    return this.updates.run(async () => {
      const state = transition(this.state);
      if (LIST_NAMES.every((name) => hasSameItems(state[name], this.state[name]))) return;
      const { deviceId } = this;
      const stored: StoredQueue = { formatVersion: QUEUE_FORMAT_VERSION, deviceId, state };
      await this.storage.writeValue(STORAGE_KEY, stored);
      this.state = state;
      this.changes.emit();
    });
  }
}
