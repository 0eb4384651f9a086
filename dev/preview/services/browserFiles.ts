import type { FileContent, FilePicker } from '@/platform/types';

export const browserFilePicker: FilePicker = {
  pickFiles({ mimeTypes, allowsMultiple }) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.multiple = allowsMultiple;
    return new Promise((resolve) => {
      input.oncancel = () => resolve([]);
      input.onchange = () => {
        const files = Array.from(input.files ?? []);
        resolve(files.map((file) => ({ name: file.name, byteCount: file.size, formPart: file })));
      };
      input.click();
    });
  },
};

export async function downloadFile({ name, mimeType, bytes }: FileContent): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
}
