import { File } from 'expo-file-system';

import { systemFilePicker } from './systemFilePicker';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));

const pickFileAsync = File.pickFileAsync as jest.Mock;
const file = { uri: 'content://documents/7', name: 'linky.csv', type: 'text/csv', size: 120 };

test('describes a picked file as a part that FormData can upload', async () => {
  pickFileAsync.mockResolvedValue({ canceled: false, result: file });

  const pickedFiles = await systemFilePicker.pickFiles({ mimeTypes: [], allowsMultiple: false });

  const formPart = { uri: file.uri, name: 'linky.csv', type: 'text/csv' };
  expect(pickedFiles).toEqual([{ name: 'linky.csv', byteCount: 120, formPart }]);
});

test('returns every file of a multiple selection', async () => {
  pickFileAsync.mockResolvedValue({ canceled: false, result: [file, file] });

  expect(await systemFilePicker.pickFiles({ mimeTypes: [], allowsMultiple: true })).toHaveLength(2);
});

// expo-file-system reports a failure of the picker as a cancellation.
test.each([true, false])(
  'returns no file on cancellation (multiple: %s)',
  async (allowsMultiple) => {
    pickFileAsync.mockResolvedValue({ canceled: true, result: null });

    expect(await systemFilePicker.pickFiles({ mimeTypes: [], allowsMultiple })).toEqual([]);
  },
);
