import { Directory, File, Paths } from 'expo-file-system';

import type { FileCache } from '../types';
import { toSafeFileName } from './toSafeFileName';

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'documents');
}

function getCachedFile(name: string): File {
  return new File(getCacheDirectory(), toSafeFileName(name));
}

export const diskFileCache: FileCache = {
  async writeFile({ name, bytes }) {
    const file = getCachedFile(name);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(bytes);
    } catch (error) {
      // A truncated file would be read back as if it were whole.
      file.delete();
      throw error;
    }
    return file.uri;
  },
  async readFile(name) {
    const file = getCachedFile(name);
    return file.exists ? file.bytes() : null;
  },
  async clearFiles() {
    const directory = getCacheDirectory();
    if (directory.exists) directory.delete();
  },
};
