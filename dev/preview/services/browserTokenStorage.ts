import type { StoredTokens, TokenStorage } from '@/platform/types';

export const TOKENS_KEY = 'adret.tokens';

export const browserTokenStorage: TokenStorage = {
  readTokens: async () =>
    JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as StoredTokens | null,
  writeTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
