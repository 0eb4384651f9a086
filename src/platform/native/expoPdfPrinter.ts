import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../types';

// In points. expo-print defaults to US Letter.
const A4_PAGE = { width: 595, height: 842 };

export const expoPdfPrinter: PdfPrinter = {
  async printHtml(html) {
    // Without textZoom, Android applies the user's font scale and the fixed-size pages overflow.
    const { uri } = await printToFileAsync({ html, ...A4_PAGE, textZoom: 100 });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
