import type { ApiClient, SessionEndReason } from '@/api/ApiClient';
import { ApiError } from '@/api/ApiError';
import { Emitter } from '@/api/Emitter';
import { readRequiredTokens } from '@/api/http/createTokenRefresher';
import type { StoredTokens, TokenStorage } from '@/platform/types';
import type { Account } from '@/sync/types';

import { createAccountsInMemoryService } from './accountsInMemory';
import { createBatchesInMemoryService } from './batchesInMemory';
import type { InMemoryServer } from './InMemoryServer';
import { createInMemoryTokens, readClaims } from './inMemoryTokens';
import { createSolarInMemoryService } from './solarInMemory';
import { createSyncInMemoryService } from './syncInMemory';

/** Resolves to the member whose tokens are stored, or rejects as the server would. */
export type Authenticate = () => Promise<Account>;

/** The `ApiClient` of an `InMemoryServer`. The user is the one in `tokenStorage`. */
export class InMemoryApiClient implements ApiClient {
  readonly accounts: ApiClient['accounts'];
  readonly batches: ApiClient['batches'];
  readonly solar: ApiClient['solar'];
  readonly sync: ApiClient['sync'];
  /** A test emits `expired` to simulate a refused refresh token. */
  readonly sessionEnds = new Emitter<SessionEndReason>();
  readonly onSessionEnded = this.sessionEnds.subscribe;

  constructor(
    private readonly server: InMemoryServer,
    private readonly tokenStorage: TokenStorage,
  ) {
    const authenticate = () => this.authenticate();
    this.accounts = createAccountsInMemoryService(server, authenticate, tokenStorage);
    this.batches = createBatchesInMemoryService(server, authenticate);
    this.solar = createSolarInMemoryService(server, authenticate);
    this.sync = createSyncInMemoryService(server, authenticate);
  }

  async refreshTokens(): Promise<StoredTokens> {
    const { userId, email } = readClaims(await readRequiredTokens(this.tokenStorage));
    const [member] = this.server.listRecords('member', { userId });
    const tokens = createInMemoryTokens({
      userId,
      email,
      orgId: member?.orgId,
      role: member?.role,
    });
    await this.tokenStorage.writeTokens(tokens);
    return tokens;
  }

  private async authenticate(): Promise<Account> {
    const { userId, email } = readClaims(await readRequiredTokens(this.tokenStorage));
    const [member] = this.server.listRecords('member', { userId });
    if (member) return { userId, email, orgId: member.orgId, role: member.role };
    this.sessionEnds.emit('membership_revoked');
    const message = `The user ${userId} is not a member`;
    throw new ApiError({ code: 'membership_revoked', status: 401, message });
  }
}
