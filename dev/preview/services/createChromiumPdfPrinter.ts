import type { PdfPrinter } from '@/platform/types';

/** Prints through the server of dev/stack/printer.ts. */
export function createChromiumPdfPrinter(printerUrl: string): PdfPrinter {
  return {
    async printHtml(html) {
      const response = await fetch(printerUrl, { method: 'POST', body: html });
      if (!response.ok) throw new Error(`the printer answered with status ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
