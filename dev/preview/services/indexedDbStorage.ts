import type { KeyValueStorage } from '@/platform/types';

// AsyncStorage uses localStorage in a browser, whose 5 MB do not hold an organisation's cache.
const STORE_NAME = 'values';

const databasePromise = new Promise<IDBDatabase>((resolve, reject) => {
  const request = indexedDB.open('adret');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  request.onsuccess = () => resolve(request.result);
  request.onerror = () => reject(request.error);
});

async function runTransaction<Result>(
  mode: IDBTransactionMode,
  createRequests: (store: IDBObjectStore) => IDBRequest<Result>[],
): Promise<Result[]> {
  const transaction = (await databasePromise).transaction(STORE_NAME, mode);
  const requests = createRequests(transaction.objectStore(STORE_NAME));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(requests.map((request) => request.result));
    transaction.onabort = () => reject(transaction.error);
  });
}

export const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) => (await indexedDbStorage.getItems([key]))[0] ?? null,
  async getItems(keys) {
    const values = await runTransaction<string | undefined>('readonly', (store) =>
      keys.map((key) => store.get(key)),
    );
    return values.map((value) => value ?? null);
  },
  setItem: (key, value) => indexedDbStorage.setItems([[key, value]]),
  async setItems(entries) {
    await runTransaction('readwrite', (store) =>
      entries.map(([key, value]) => store.put(value, key)),
    );
  },
  async removeItems(keys) {
    await runTransaction('readwrite', (store) => keys.map((key) => store.delete(key)));
  },
  async listKeys() {
    const [keys = []] = await runTransaction('readonly', (store) => [store.getAllKeys()]);
    return keys.map(String);
  },
};
