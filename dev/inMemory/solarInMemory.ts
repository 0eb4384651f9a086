import type { SolarService } from '@/api/services/solarService';
import type { AreaRules } from '@/sync/rules/types';

import type { Authenticate } from './InMemoryApiClient';
import type { InMemoryServer } from './InMemoryServer';

export const solarServerRules: AreaRules = {};

export function createSolarInMemoryService(
  _server: InMemoryServer,
  _authenticate: Authenticate,
): SolarService {
  return {} as SolarService;
}
