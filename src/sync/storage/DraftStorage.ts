import type { AccountStorage } from './AccountStorage';

const KEY_PREFIX = 'drafts/';

/** Unsaved work of an editor, as JSON. It stays on the device and is erased at sign-out. */
export class DraftStorage {
  constructor(private readonly storage: AccountStorage) {}

  readDraft<Draft>(key: string): Promise<Draft | null> {
    return this.storage.readValue<Draft>(KEY_PREFIX + key);
  }

  writeDraft(key: string, draft: unknown): Promise<void> {
    return this.storage.writeValue(KEY_PREFIX + key, draft);
  }

  removeDraft(key: string): Promise<void> {
    return this.storage.removeValues([KEY_PREFIX + key]);
  }
}
