import type { AccountsService } from '@/api/services/accountsService';
import type { TokenStorage } from '@/platform/types';
import type { AreaRules } from '@/sync/rules/types';

import type { Authenticate } from './InMemoryApiClient';
import type { InMemoryServer } from './InMemoryServer';

export const accountsServerRules: AreaRules = {};

export function createAccountsInMemoryService(
  _server: InMemoryServer,
  _authenticate: Authenticate,
  _tokenStorage: TokenStorage,
): AccountsService {
  return {} as AccountsService;
}
