import type { PlatformServices } from '@/platform/types';
import { fonts } from '@/theme';
import { fontAssets } from '@/theme/fontAssets';

const FONT_FACES = [
  { weight: 400, asset: fontAssets[fonts.regular] },
  { weight: 700, asset: fontAssets[fonts.bold] },
];

/** Prints a version's HTML, adding the fonts that it names but, to stay small, does not hold. */
export async function printProposal(
  { assetReader, pdfPrinter }: Pick<PlatformServices, 'assetReader' | 'pdfPrinter'>,
  html: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const fontRules = await Promise.all(
    FONT_FACES.map(async ({ weight, asset }) => {
      const source = `url(data:font/ttf;base64,${await assetReader.readBase64(asset)})`;
      return `@font-face { font-family: Lato; font-weight: ${weight}; font-display: swap; src: ${source}; }`;
    }),
  );
  return pdfPrinter.printHtml(
    html.replace('</head>', `<style>${fontRules.join('')}</style></head>`),
  );
}
