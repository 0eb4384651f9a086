import { create, get } from 'react-native-passkeys';

import { nativePasskeys } from './nativePasskeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

function createCodedError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

test('returns the credential of a completed ceremony', async () => {
  (create as jest.Mock).mockResolvedValue({ id: 'credential' });

  expect(await nativePasskeys.createCredential({ challenge: 'abc' })).toEqual({ id: 'credential' });
});

test.each([
  ['iOS', createCodedError('ERR_USER_CANCELLED', 'The operation couldn’t be completed.')],
  ['Android', createCodedError('Passkey Get', 'UserCancelled')],
])('returns null when the user cancels on %s', async (_platform, error) => {
  jest.mocked(get).mockRejectedValue(error);

  expect(await nativePasskeys.getAssertion({ challenge: 'abc' })).toBeNull();
});

test('rejects on any other failure', async () => {
  jest.mocked(get).mockRejectedValue(createCodedError('Passkey Get', 'NotConfigured'));

  await expect(nativePasskeys.getAssertion({ challenge: 'abc' })).rejects.toThrow('NotConfigured');
});
