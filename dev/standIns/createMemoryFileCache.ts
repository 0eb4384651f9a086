import type { FileCache, FileContent } from '@/platform/types';

export function createMemoryFileCache(createUri: (file: FileContent) => string): FileCache {
  const filesByName = new Map<string, FileContent>();
  return {
    async writeFile(file) {
      filesByName.set(file.name, file);
      return createUri(file);
    },
    readFile: async (name) => filesByName.get(name)?.bytes ?? null,
    clearFiles: async () => filesByName.clear(),
  };
}
