import { Directory, File, Paths } from 'expo-file-system';

import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { createDirectoryFileSaver } from './createDirectoryFileSaver';

const file = { name: 'lot.xml', mimeType: 'application/xml', bytes: new Uint8Array([1, 2]) };
const directory = new Directory(Paths.document, 'Exports');
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

beforeEach(() => {
  if (directory.exists) directory.delete();
  pickDirectory.mockReset().mockImplementation(async () => {
    directory.create();
    return directory;
  });
});

test('writes the file in the picked directory', async () => {
  const outcome = await createDirectoryFileSaver(createMemoryStorage()).saveFile(file);

  expect(outcome).toBe('saved');
  expect(await new File(directory, 'lot.xml').bytes()).toEqual(file.bytes);
});

test('asks for a location the first time only', async () => {
  const saver = createDirectoryFileSaver(createMemoryStorage());

  await saver.saveFile(file);
  await saver.saveFile({ ...file, name: 'other.xml' });

  expect(pickDirectory).toHaveBeenCalledTimes(1);
});

test('asks again when the location is gone', async () => {
  const saver = createDirectoryFileSaver(createMemoryStorage());
  await saver.saveFile(file);

  directory.delete();
  await saver.saveFile(file);

  expect(pickDirectory).toHaveBeenCalledTimes(2);
});

test('reports a cancelled picker as a refusal', async () => {
  pickDirectory.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }));

  expect(await createDirectoryFileSaver(createMemoryStorage()).saveFile(file)).toBe('refused');
});

test('rejects on any other failure', async () => {
  pickDirectory.mockRejectedValue(new Error('no activity'));

  const saver = createDirectoryFileSaver(createMemoryStorage());

  await expect(saver.saveFile(file)).rejects.toThrow('no activity');
});
