import { shareAsync } from 'expo-sharing';

import type { FileCache, ShareSheet } from '../types';

export function createSystemShareSheet(fileCache: FileCache): ShareSheet {
  return {
    async shareFile(file) {
      const uri = await fileCache.writeFile(file);
      await shareAsync(uri, { mimeType: file.mimeType, dialogTitle: file.name });
    },
  };
}
