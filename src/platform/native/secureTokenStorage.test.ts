import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from './secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => values.delete(key)),
  };
});

const tokens = { accessToken: 'access', refreshToken: 'refresh' };

test('reads back the tokens that it wrote', async () => {
  await secureTokenStorage.writeTokens(tokens);

  expect(await secureTokenStorage.readTokens()).toEqual(tokens);
});

test('has no tokens after they are cleared', async () => {
  await secureTokenStorage.writeTokens(tokens);

  await secureTokenStorage.clearTokens();

  expect(await secureTokenStorage.readTokens()).toBeNull();
});

test('a keychain failure is not reported as signed out', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(secureTokenStorage.readTokens()).rejects.toThrow('keychain is locked');
});
