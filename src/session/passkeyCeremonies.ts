import type {
  AuthTokens,
  Passkey,
  PasskeyChallenge,
  PasskeyResponse,
} from '@/api/generated/schema';
import type { Services } from '@/platform/services';
import type { WebAuthnJson } from '@/platform/types';

type PasskeyServices = Pick<Services, 'apiClient' | 'passkeys'>;

/** A failure of the device's passkey dialog. `code` has a translation. */
class PasskeyDeviceError extends Error {
  constructor(
    readonly code: 'passkey_not_created' | 'passkey_not_found',
    cause: unknown,
  ) {
    super(`The passkey ceremony failed on the device: ${code}`, { cause });
  }
}

async function answerChallenge(
  { challengeId, publicKey }: PasskeyChallenge,
  runCeremony: (options: WebAuthnJson) => Promise<WebAuthnJson | null>,
  failureCode: PasskeyDeviceError['code'],
): Promise<PasskeyResponse | null> {
  try {
    const credential = await runCeremony(publicKey);
    return credential && { challengeId, credential };
  } catch (error) {
    throw new PasskeyDeviceError(failureCode, error);
  }
}

/** Resolves to null when the user cancels. */
export async function registerPasskey({
  apiClient,
  passkeys,
}: PasskeyServices): Promise<Passkey | null> {
  const challenge = await apiClient.accounts.beginPasskeyRegistration();
  const response = await answerChallenge(
    challenge,
    (options) => passkeys.createCredential(options),
    'passkey_not_created',
  );
  return response && apiClient.accounts.registerPasskey(response);
}

/** Resolves to null when the user cancels. */
export async function assertPasskey({
  apiClient,
  passkeys,
}: PasskeyServices): Promise<AuthTokens | null> {
  const challenge = await apiClient.accounts.beginPasskeyAssertion();
  const response = await answerChallenge(
    challenge,
    (options) => passkeys.getAssertion(options),
    'passkey_not_found',
  );
  return response && apiClient.accounts.assertPasskey(response);
}
