import { File } from 'expo-file-system';

import type { FilePicker, PickedFile } from '../types';

function toPickedFile({ uri, name, type, size }: File): PickedFile {
  // React Native's FormData takes this descriptor where the standard takes a Blob.
  const formPart = { uri, name, type: type || 'application/octet-stream' } as unknown as Blob;
  return { name, byteCount: size, formPart };
}

export const systemFilePicker: FilePicker = {
  async pickFiles({ mimeTypes, allowsMultiple }) {
    if (allowsMultiple) {
      const { result } = await File.pickFileAsync({ mimeTypes, multipleFiles: true });
      return result?.map(toPickedFile) ?? [];
    }
    const { result } = await File.pickFileAsync({ mimeTypes });
    return result ? [toPickedFile(result)] : [];
  },
};
