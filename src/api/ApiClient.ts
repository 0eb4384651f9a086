import type { StoredTokens } from '@/platform/types';

import type { AccountsService } from './services/accountsService';
import type { BatchesService } from './services/batchesService';
import type { SolarService } from './services/solarService';
import type { SyncService } from './services/syncService';

export type SessionEndReason = 'expired' | 'membership_revoked';

/** The server as the app sees it. Every method rejects with an `ApiError`. */
export interface ApiClient {
  accounts: AccountsService;
  batches: BatchesService;
  solar: SolarService;
  sync: SyncService;
  /** Replaces the stored tokens with new ones, whose claims are up to date. */
  refreshTokens(): Promise<StoredTokens>;
  /** Calls `listener` when the server refuses the session for good. Returns the unsubscriber. */
  onSessionEnded(listener: (reason: SessionEndReason) => void): () => void;
}
