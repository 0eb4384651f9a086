import type { KeyValueStorage } from '@/platform/types';

/** Pass the same `values` again to simulate a restart of the app. */
export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    getItems: async (keys) => keys.map((key) => values.get(key) ?? null),
    setItem: async (key, value) => void values.set(key, value),
    setItems: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeItems: async (keys) => keys.forEach((key) => values.delete(key)),
    listKeys: async () => [...values.keys()],
  };
}
