import * as SecureStore from 'expo-secure-store';

import type { StoredTokens, TokenStorage } from '../types';

// One value holds both tokens, so that a crash cannot leave a mismatched pair.
const TOKENS_KEY = 'adret.tokens';

// A refresh can end after the screen locks, and tokens must not move to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async readTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as StoredTokens);
  },
  writeTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
