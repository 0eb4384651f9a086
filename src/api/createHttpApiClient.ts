import type { TokenStorage } from '@/platform/types';

import type { ApiClient } from './ApiClient';

export function createHttpApiClient(options: {
  baseUrl: string;
  tokenStorage: TokenStorage;
}): ApiClient {
  return { options };
}
