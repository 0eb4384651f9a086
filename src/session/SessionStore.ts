import { jwtDecode } from 'jwt-decode';

import type { SessionEndReason } from '@/api/ApiClient';
import { Emitter } from '@/api/Emitter';
import type { AccessTokenClaims } from '@/api/generated/schema';
import type { Services } from '@/platform/services';
import type { StoredTokens } from '@/platform/types';
import { clearAccountData } from '@/sync/storage/clearAccountData';

/** Set while the last session on the device is one that expired. */
const EXPIRED_EMAIL_KEY = 'session.expiredEmail';
/** By email, the users whose session expired. Their cache and queue are still on the device. */
const EXPIRED_USER_KEY_PREFIX = 'session.expiredUser.';
const KNOWN_USER_KEY_PREFIX = 'session.knownUser.';

type SessionUser = Omit<AccessTokenClaims, 'exp'>;

type SignOutReason = SessionEndReason | 'account_deleted' | 'requested';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason?: SignOutReason; email?: string }
  | { status: 'signedIn'; user: SessionUser; hasPasskeyOffer: boolean };

type SessionServices = Pick<
  Services,
  'apiClient' | 'crashReporter' | 'fileCache' | 'keyValueStorage' | 'passkeys' | 'tokenStorage'
>;

function decodeUser({ accessToken }: StoredTokens): SessionUser {
  const { userId, email, orgId, role } = jwtDecode<AccessTokenClaims>(accessToken);
  return { userId, email, orgId, role };
}

/** Who is signed in on this device. Restoring a session needs no network. */
export class SessionStore {
  readonly changes = new Emitter<void>();
  private state: SessionState = { status: 'loading' };

  constructor(private readonly services: SessionServices) {}

  readonly getState = (): SessionState => this.state;

  /** Reads the stored tokens. An expired access token still counts: the next request renews it. */
  async restore(): Promise<void> {
    const state = await this.runOrReport(() => this.readStoredState());
    this.setState(state ?? { status: 'signedOut' });
  }

  async signIn(tokens: StoredTokens, method: 'code' | 'passkey'): Promise<void> {
    const user = decodeUser(tokens);
    await this.services.tokenStorage.writeTokens(tokens);
    await this.runOrReport(() => this.clearObsoleteData(user));
    const isFirstSignIn = await this.runOrReport(() => this.recordSignIn(user));
    const hasPasskeyOffer =
      !!isFirstSignIn && method === 'code' && this.services.passkeys.isSupported();
    this.setState({ status: 'signedIn', user, hasPasskeyOffer });
  }

  dismissPasskeyOffer(): void {
    if (this.state.status === 'signedIn') this.setState({ ...this.state, hasPasskeyOffer: false });
  }

  /** Renews the tokens, so that the user has the organisation that they just created or joined. */
  async reloadUser(): Promise<void> {
    const user = decodeUser(await this.services.apiClient.refreshTokens());
    this.setState({ status: 'signedIn', user, hasPasskeyOffer: false });
  }

  /** Clears the tokens and files. The cache and queue belong to the sync engine. */
  async signOut(reason: SignOutReason): Promise<void> {
    const { apiClient, fileCache, tokenStorage } = this.services;
    const user = this.state.status === 'signedIn' ? this.state.user : undefined;
    const tokens = await tokenStorage.readTokens();
    await tokenStorage.clearTokens();
    // Offline, the revocation fails, and the token expires with no copy of it left.
    if (tokens) apiClient.accounts.revokeRefreshToken(tokens.refreshToken).catch(() => undefined);
    await this.runOrReport(() => fileCache.clearFiles());
    if (user && reason === 'expired') await this.runOrReport(() => this.recordExpiry(user));
    this.setState({
      status: 'signedOut',
      reason,
      email: reason === 'expired' ? user?.email : undefined,
    });
  }

  /** Signs out when the server refuses the session. Returns the unsubscriber. */
  watchServerRefusals(): () => void {
    let isSigningOut = false;
    return this.services.apiClient.onSessionEnded(async (reason) => {
      if (isSigningOut || this.state.status !== 'signedIn') return;
      isSigningOut = true;
      await this.runOrReport(() => this.signOut(reason));
      isSigningOut = false;
    });
  }

  private async readStoredState(): Promise<SessionState> {
    const tokens = await this.services.tokenStorage.readTokens();
    if (tokens) return { status: 'signedIn', user: decodeUser(tokens), hasPasskeyOffer: false };
    const email = await this.services.keyValueStorage.getItem(EXPIRED_EMAIL_KEY);
    return email === null
      ? { status: 'signedOut' }
      : { status: 'signedOut', reason: 'expired', email };
  }

  private recordExpiry(user: SessionUser): Promise<void> {
    return this.services.keyValueStorage.setItems([
      [EXPIRED_USER_KEY_PREFIX + user.email, JSON.stringify(user)],
      [EXPIRED_EMAIL_KEY, user.email],
    ]);
  }

  /** Erases what an expired session left, if its user has since left that organisation. */
  private async clearObsoleteData(user: SessionUser): Promise<void> {
    const { keyValueStorage } = this.services;
    const key = EXPIRED_USER_KEY_PREFIX + user.email;
    const json = await keyValueStorage.getItem(key);
    const { userId, orgId } = json === null ? user : (JSON.parse(json) as SessionUser);
    if (orgId && (userId !== user.userId || orgId !== user.orgId)) {
      await clearAccountData(keyValueStorage, { userId, orgId });
    }
    await keyValueStorage.removeItems([key, EXPIRED_EMAIL_KEY]);
  }

  /** Returns whether this is the user's first sign-in on the device. */
  private async recordSignIn({ userId }: SessionUser): Promise<boolean> {
    const { keyValueStorage } = this.services;
    const key = KNOWN_USER_KEY_PREFIX + userId;
    const isFirst = (await keyValueStorage.getItem(key)) === null;
    await keyValueStorage.setItem(key, 'true');
    return isFirst;
  }

  /** For a step whose failure, such as a full disk, must not block signing in or out. */
  private runOrReport<Result>(step: () => Promise<Result>): Promise<Result | void> {
    return step().catch((error: unknown) => this.services.crashReporter.reportError(error));
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.changes.emit();
  }
}
