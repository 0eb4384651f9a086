import { create, get, isSupported } from 'react-native-passkeys';

import type { Passkeys, WebAuthnJson } from '../types';

type CreationOptions = Parameters<typeof create>[0];
type RequestOptions = Parameters<typeof get>[0];

/** iOS names the cancellation in `code`, and Android in `message`. */
function isCancellation(error: unknown): boolean {
  const { code, message } = error as { code?: string; message?: string };
  return /user_?cancelled/i.test(`${code} ${message}`);
}

async function awaitCredential(ceremony: Promise<object | null>): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony;
    return credential && { ...credential };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const nativePasskeys: Passkeys = {
  isSupported,
  createCredential: (options) => awaitCredential(create(options as unknown as CreationOptions)),
  getAssertion: (options) => awaitCredential(get(options as unknown as RequestOptions)),
};
