import { getRandomValues } from 'expo-crypto';

/** Hermes has no `crypto` global, from which `uuid` takes the random bytes of every record id. */
export function installRandomSource(): void {
  globalThis.crypto ??= { getRandomValues } as Crypto;
}
