import AsyncStorage from '@react-native-async-storage/async-storage';

import { asyncKeyValueStorage as storage } from './asyncKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('returns values in the order of the keys, with null for a missing one', async () => {
  await storage.setItems([
    ['first', '1'],
    ['second', '2'],
  ]);

  expect(await storage.getItems(['second', 'missing', 'first'])).toEqual(['2', null, '1']);
});

test('a removed key is no longer listed', async () => {
  await storage.setItem('removed', '1');

  await storage.removeItems(['removed']);

  expect(await storage.listKeys()).not.toContain('removed');
});

test('an empty write does not reach AsyncStorage', async () => {
  jest.mocked(AsyncStorage.multiSet).mockClear();

  await storage.setItems([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test('a full disk rejects the write', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.setItems([['key', 'value']])).rejects.toThrow('disk is full');
});
