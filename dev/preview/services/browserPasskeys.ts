import type { Passkeys, WebAuthnJson } from '@/platform/types';

async function awaitCredential(ceremony: Promise<Credential | null>): Promise<WebAuthnJson | null> {
  try {
    const credential = (await ceremony) as PublicKeyCredential | null;
    return credential && { ...credential.toJSON() };
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'NotAllowedError';
    if (isCancelled) return null;
    throw error;
  }
}

export const browserPasskeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return awaitCredential(navigator.credentials.create({ publicKey }));
  },
  getAssertion(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return awaitCredential(navigator.credentials.get({ publicKey }));
  },
};
