import { File } from 'expo-file-system';

import { diskFileCache } from './diskFileCache';

const file = { name: 'étude.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([1, 2, 3]) };

afterEach(() => diskFileCache.clearFiles());

test('reads back the bytes that it wrote', async () => {
  await diskFileCache.writeFile(file);

  expect(await diskFileCache.readFile(file.name)).toEqual(file.bytes);
});

test('has no file after it is cleared', async () => {
  await diskFileCache.writeFile(file);

  await diskFileCache.clearFiles();

  expect(await diskFileCache.readFile(file.name)).toBeNull();
});

test('a slash in a name stays in the cache directory', async () => {
  const uri = await diskFileCache.writeFile({ ...file, name: '../Durand/Martin.pdf' });

  expect(uri).toMatch(/\/documents\/\.\.-Durand-Martin\.pdf$/);
});

test('a failed write leaves no truncated file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('no space left on device');
  });

  await expect(diskFileCache.writeFile(file)).rejects.toThrow('no space left');
  expect(await diskFileCache.readFile(file.name)).toBeNull();
});
