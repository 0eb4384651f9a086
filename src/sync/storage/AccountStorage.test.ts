import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import type { Account } from '../types';
import { AccountStorage } from './AccountStorage';

const ACCOUNT: Account = { userId: 'user', orgId: 'org', email: 'a@adret.test', role: 'admin' };
const LARGE_TEXT = '€'.repeat(400_000);

function createStorage() {
  const values = new Map<string, string>();
  const keyValueStorage = createMemoryStorage(values);
  const reopen = () => new AccountStorage(keyValueStorage, ACCOUNT);
  return { values, keyValueStorage, storage: reopen(), reopen };
}

describe('AccountStorage', () => {
  it('stores no value over 500 kB', async () => {
    const { values, storage, reopen } = createStorage();

    await storage.writeValue('key', LARGE_TEXT);

    const byteCounts = [...values.values()].map((text) => Buffer.byteLength(text));
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(500_000);
    expect(await reopen().readValue('key')).toBe(LARGE_TEXT);
  });

  it('does not split a surrogate pair, which UTF-8 storage would corrupt', async () => {
    const { values, storage } = createStorage();

    await storage.writeValue('key', '🏠'.repeat(200_000));

    const parts = [...values.values()];
    expect(parts.every((text) => Buffer.from(text).toString() === text)).toBe(true);
  });

  it('keeps the previous value when a split write stops halfway', async () => {
    const { keyValueStorage, storage, reopen } = createStorage();
    await storage.writeValue('key', LARGE_TEXT);
    const { setItems } = keyValueStorage;
    jest.spyOn(keyValueStorage, 'setItems').mockImplementationOnce(async (entries) => {
      await setItems(entries.slice(0, 1));
      throw new Error('disk full');
    });

    await expect(storage.writeValue('key', 'é'.repeat(400_000))).rejects.toBeDefined();

    expect(await reopen().readValue('key')).toBe(LARGE_TEXT);
  });

  it('leaves no part behind after a failed write', async () => {
    const { values, keyValueStorage, storage } = createStorage();
    const { setItems } = keyValueStorage;
    jest
      .spyOn(keyValueStorage, 'setItems')
      .mockImplementationOnce(setItems)
      .mockRejectedValueOnce(new Error('disk full'));

    await expect(storage.writeValue('key', LARGE_TEXT)).rejects.toBeDefined();

    expect(values.size).toBe(0);
  });

  it('stays readable when a rejected write takes effect anyway, as on iOS', async () => {
    const { keyValueStorage, storage, reopen } = createStorage();
    const { setItems } = keyValueStorage;
    jest
      .spyOn(keyValueStorage, 'setItems')
      .mockImplementationOnce(setItems)
      .mockImplementationOnce(async (entries) => {
        await setItems(entries);
        throw new Error('Failed to write manifest file.');
      });

    await expect(storage.writeValue('key', LARGE_TEXT)).rejects.toBeDefined();

    expect(await reopen().readValue('key')).toBe(LARGE_TEXT);
  });

  it('removes the parts of a replaced value', async () => {
    const { values, storage } = createStorage();
    await storage.writeValue('key', LARGE_TEXT);

    await storage.writeValue('key', 'short');

    expect([...values.values()]).toEqual(['"short"']);
  });
});
