import type { BatchesService } from '@/api/services/batchesService';
import type { AreaRules } from '@/sync/rules/types';

import type { Authenticate } from './InMemoryApiClient';
import type { InMemoryServer } from './InMemoryServer';

export const batchesServerRules: AreaRules = {};

export function createBatchesInMemoryService(
  _server: InMemoryServer,
  _authenticate: Authenticate,
): BatchesService {
  return {} as BatchesService;
}
