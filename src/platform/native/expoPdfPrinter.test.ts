import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { expoPdfPrinter } from './expoPdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const pdfBytes = new Uint8Array([37, 80, 68, 70]);
const printedFile = new File(Paths.cache, 'printed.pdf');

beforeEach(() => {
  printedFile.create({ overwrite: true });
  printedFile.write(pdfBytes);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

test('returns the bytes of the printed file', async () => {
  expect(await expoPdfPrinter.printHtml('<p>Étude</p>')).toEqual(pdfBytes);
});

test('prints on A4', async () => {
  await expoPdfPrinter.printHtml('<p>Étude</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('leaves no copy outside the file cache', async () => {
  await expoPdfPrinter.printHtml('<p>Étude</p>');

  expect(printedFile.exists).toBe(false);
});

test('rejects when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('PDF was not rendered'));

  await expect(expoPdfPrinter.printHtml('<p>Étude</p>')).rejects.toThrow('not rendered');
});
