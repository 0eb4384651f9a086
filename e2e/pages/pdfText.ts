import { execFileSync } from 'node:child_process';

export interface PdfWord {
  text: string;
  xMin: number;
  yMin: number;
  xMax: number;
  yMax: number;
}

const WORD_PATTERN = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;

function runPdfToText(bytes: Buffer, option: string): string {
  return execFileSync('pdftotext', [option, '-', '-'], { input: bytes, encoding: 'utf8' });
}

/** Returns the text of each page, with every run of spaces and line breaks as one space. */
export function readPdfPages(bytes: Buffer): string[] {
  const pages = runPdfToText(bytes, '-raw').split('\f').slice(0, -1);
  return pages.map((text) => text.replace(/\s+/g, ' '));
}

/** Returns the words of each page with their boxes, in points from its top left corner. */
export function readPdfWords(bytes: Buffer): PdfWord[][] {
  const pages = runPdfToText(bytes, '-bbox').split('<page ').slice(1);
  return pages.map((page) =>
    [...page.matchAll(WORD_PATTERN)].map(([, xMin, yMin, xMax, yMax, text = '']) => ({
      text,
      xMin: Number(xMin),
      yMin: Number(yMin),
      xMax: Number(xMax),
      yMax: Number(yMax),
    })),
  );
}

export function listPdfFonts(bytes: Buffer): string[] {
  const table = execFileSync('pdffonts', ['-'], { input: bytes, encoding: 'utf8' });
  return [
    ...new Set([...table.matchAll(/^[A-Z]{6}\+(\S+)/gm)].map(([, name = '']) => name)),
  ].sort();
}
