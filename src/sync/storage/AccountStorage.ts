import { ApiError } from '@/api/ApiError';
import type { KeyValueStorage } from '@/platform/types';

import type { Account } from '../types';
import { TaskQueue } from './TaskQueue';

/** A UTF-16 unit takes at most 3 bytes in UTF-8, so a part stays under 500 kB. */
const MAX_PART_LENGTH = 160_000;
/** The key of a split value holds this marker, then its part keys. JSON never starts with it. */
const SPLIT_MARKER = '#';

export type StorageEntry = [key: string, value: unknown];
type Item = [key: string, text: string];

export function getAccountKeyPrefix({ userId, orgId }: Pick<Account, 'userId' | 'orgId'>): string {
  return `sync/${userId}/${orgId}/`;
}

export async function removeKeysByPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(prefix));
  if (keys.length > 0) await storage.removeItems(keys);
}

function listKeys(items: Item[]): string[] {
  return items.map(([key]) => key);
}

function isHighSurrogate(charCode: number): boolean {
  return charCode >= 0xd800 && charCode <= 0xdbff;
}

/** Parts get new keys at each write, so an interrupted write leaves the previous value whole. */
function splitIntoParts(key: string, text: string): Item[] {
  if (text.length <= MAX_PART_LENGTH) return [];
  const revision = Math.random().toString(36).slice(2);
  const parts: Item[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_PART_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    parts.push([`${key}#${revision}-${parts.length}`, text.slice(start, end)]);
    start = end;
  }
  return parts;
}

/**
 * JSON values under the keys of one user and organisation. It splits a large value over several
 * keys, runs its operations in call order, and rejects with the code `storage_failed`.
 */
export class AccountStorage {
  private readonly keyPrefix: string;
  private readonly tasks = new TaskQueue();
  /** For each split value that was read or written, the parts to remove when it is replaced. */
  private readonly partKeys = new Map<string, string[]>();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    account: Account,
  ) {
    this.keyPrefix = getAccountKeyPrefix(account);
  }

  async readValue<Value>(key: string): Promise<Value | null> {
    const [value] = await this.readValues<Value>([key]);
    return value ?? null;
  }

  /** Rejects with a `SyntaxError` if a value is corrupt. */
  async readValues<Value>(keys: readonly string[]): Promise<(Value | null)[]> {
    const texts = await this.runTask(async () => {
      const fullKeys = keys.map((key) => this.keyPrefix + key);
      const storedTexts = await this.storage.getItems(fullKeys);
      return Promise.all(fullKeys.map((key, i) => this.joinParts(key, storedTexts[i] ?? null)));
    });
    return texts.map((text) => (text === null ? null : (JSON.parse(text) as Value)));
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeValues([[key, value]]);
  }

  /** Each value is written atomically. The entries as a whole are not. */
  writeValues(entries: readonly StorageEntry[]): Promise<void> {
    const values = entries.map(([key, value]) => {
      const text = JSON.stringify(value);
      return { key: this.keyPrefix + key, text, parts: splitIntoParts(this.keyPrefix + key, text) };
    });
    return this.runTask(async () => {
      const wholeValues = values.filter(({ parts }) => parts.length === 0);
      if (wholeValues.length > 0) {
        await this.storage.setItems(wholeValues.map(({ key, text }) => [key, text]));
      }
      for (const { key, parts } of values) {
        if (parts.length > 0) await this.writeParts(key, parts);
        await this.replaceParts(key, listKeys(parts));
      }
    });
  }

  removeValues(keys: readonly string[]): Promise<void> {
    return this.runTask(async () => {
      const fullKeys = keys.map((key) => this.keyPrefix + key);
      await this.storage.removeItems(fullKeys);
      for (const key of fullKeys) await this.replaceParts(key, []);
    });
  }

  removeByPrefix(prefix: string): Promise<void> {
    return this.runTask(() => removeKeysByPrefix(this.storage, this.keyPrefix + prefix));
  }

  /** Waits for the operations under way. Later ones reject. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.tasks.waitUntilIdle();
  }

  private async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.isClosed) throw new ApiError({ code: 'storage_failed', message: 'Storage is closed' });
    try {
      return await this.tasks.run(task);
    } catch (cause) {
      const message = `Key-value storage failed: ${String(cause)}`;
      throw new ApiError({ code: 'storage_failed', message, cause });
    }
  }

  private async joinParts(key: string, text: string | null): Promise<string | null> {
    if (!text?.startsWith(SPLIT_MARKER)) return text;
    const partKeys = JSON.parse(text.slice(SPLIT_MARKER.length)) as string[];
    this.partKeys.set(key, partKeys);
    return (await this.storage.getItems(partKeys)).join('');
  }

  private async writeParts(key: string, parts: Item[]): Promise<void> {
    const partKeys = listKeys(parts);
    const markerText = SPLIT_MARKER + JSON.stringify(partKeys);
    try {
      await this.storage.setItems(parts);
      await this.storage.setItems([[key, markerText]]);
    } catch (error) {
      // On iOS, a rejected write can stay in memory and reach the disk with a later one.
      const isReferenced = (await this.storage.getItem(key)) === markerText;
      if (isReferenced) this.partKeys.set(key, [...(this.partKeys.get(key) ?? []), ...partKeys]);
      else await this.storage.removeItems(partKeys);
      throw error;
    }
  }

  private async replaceParts(key: string, partKeys: string[]): Promise<void> {
    const obsoleteKeys = this.partKeys.get(key);
    if (partKeys.length > 0) this.partKeys.set(key, partKeys);
    else this.partKeys.delete(key);
    // The new value is already stored, so a failure here only wastes space.
    if (obsoleteKeys) await this.storage.removeItems(obsoleteKeys).catch(() => undefined);
  }
}
