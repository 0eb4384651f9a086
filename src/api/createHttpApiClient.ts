import type { ApiClient } from './ApiClient';
import { createHttpClient, type HttpClientOptions } from './http/createHttpClient';
import { createAccountsService } from './services/accountsService';
import { createBatchesService } from './services/batchesService';
import { createSolarService } from './services/solarService';
import { createSyncService } from './services/syncService';

export function createHttpApiClient(options: HttpClientOptions): ApiClient {
  const http = createHttpClient(options);
  return {
    accounts: createAccountsService(http),
    batches: createBatchesService(http),
    solar: createSolarService(http),
    sync: createSyncService(http),
    refreshTokens: http.refreshTokens,
    onSessionEnded: http.onSessionEnded,
  };
}
