import type { CeeService } from '@/api/services/ceeService';
import type { AreaRules } from '@/sync/rules/types';

import type { Authenticate } from './InMemoryApiClient';
import type { InMemoryServer } from './InMemoryServer';

export const ceeServerRules: AreaRules = {};

export function createCeeInMemoryService(
  _server: InMemoryServer,
  _authenticate: Authenticate,
): CeeService {
  return {} as CeeService;
}
