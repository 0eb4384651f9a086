import type { StoredTokens, TokenStorage } from '@/platform/types';

import { ApiError } from '../ApiError';

export async function readRequiredTokens(tokenStorage: TokenStorage): Promise<StoredTokens> {
  const tokens = await tokenStorage.readTokens();
  if (tokens) return tokens;
  throw new ApiError({ code: 'unauthenticated', status: 401, message: 'No tokens are stored' });
}

/** Returns a function that rotates the stored tokens. Concurrent calls share one request. */
export function createTokenRefresher(
  tokenStorage: TokenStorage,
  exchangeRefreshToken: (refreshToken: string) => Promise<StoredTokens>,
): () => Promise<StoredTokens> {
  let refreshInFlight: Promise<StoredTokens> | null = null;

  async function rotateTokens(): Promise<StoredTokens> {
    const { refreshToken } = await readRequiredTokens(tokenStorage);
    const newTokens = await exchangeRefreshToken(refreshToken);
    // A sign-out or another sign-in during the request must not be undone.
    const storedTokens = await readRequiredTokens(tokenStorage);
    if (storedTokens.refreshToken !== refreshToken) {
      throw new ApiError({
        code: 'unauthenticated',
        status: 401,
        message: 'The session changed during the token refresh',
      });
    }
    await tokenStorage.writeTokens(newTokens);
    return newTokens;
  }

  return () => {
    refreshInFlight ??= rotateTokens().finally(() => {
      refreshInFlight = null;
    });
    return refreshInFlight;
  };
}
