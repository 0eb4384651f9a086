import type { StoredTokens, TokenStorage } from '@/platform/types';

export function createMemoryTokenStorage(initialTokens: StoredTokens | null = null): TokenStorage {
  let tokens = initialTokens;
  return {
    readTokens: async () => tokens,
    async writeTokens(newTokens) {
      tokens = newTokens;
    },
    async clearTokens() {
      tokens = null;
    },
  };
}
