import { shareAsync } from 'expo-sharing';

import { createMemoryFileCache } from '../../../dev/standIns/createMemoryFileCache';
import { createSystemShareSheet } from './createSystemShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareSheet = createSystemShareSheet(createMemoryFileCache(({ name }) => `file:///${name}`));
const file = { name: 'lot.xml', mimeType: 'application/xml', bytes: new Uint8Array([1]) };

// expo-sharing resolves in the same way whether the user shares or dismisses the sheet.
test('shares the cached file with its type', async () => {
  await shareSheet.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///lot.xml',
    expect.objectContaining({ mimeType: 'application/xml' }),
  );
});

test('rejects when the sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is in progress'));

  await expect(shareSheet.shareFile(file)).rejects.toThrow('in progress');
});
