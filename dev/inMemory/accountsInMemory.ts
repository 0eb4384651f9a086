import { randomUUID } from 'node:crypto';

import type { AuthTokens, Membership, Role } from '@/api/generated/schema';
import { readRequiredTokens } from '@/api/http/createTokenRefresher';
import type { AccountsService } from '@/api/services/accountsService';
import { isInvitationExpired, isLastAdmin } from '@/domain/accounts';
import type { TokenStorage } from '@/platform/types';
import type { AreaRules } from '@/sync/rules/types';

import type { Authenticate } from './InMemoryApiClient';
import type { InMemoryServer } from './InMemoryServer';
import { createInMemoryTokens, readClaims } from './inMemoryTokens';
import { createRefusal, getInMemoryUsers, type InMemoryUser } from './InMemoryUsers';

export const accountsServerRules: AreaRules = {
  afterWrite: {
    // The mail is sent at once.
    invitation({ id, after }, { records, now }) {
      if (after)
        records.patch('invitation', id, { sentAt: records.get('invitation', id)?.sentAt ?? now });
    },
  },
};

/** The server has one organisation, so creating one renames it and makes the user an admin. */
export function createAccountsInMemoryService(
  server: InMemoryServer,
  authenticate: Authenticate,
  tokenStorage: TokenStorage,
): AccountsService {
  const users = getInMemoryUsers(server);
  const findMember = (userId: string) => server.listRecords('member', { userId })[0];
  const createChallenge = async () => ({ challengeId: randomUUID(), publicKey: {} });

  async function readUser(): Promise<InMemoryUser> {
    const { userId, email } = readClaims(await readRequiredTokens(tokenStorage));
    return { userId, email };
  }

  function createTokens(user: InMemoryUser): AuthTokens {
    const member = findMember(user.userId);
    return createInMemoryTokens({ ...user, orgId: member?.orgId, role: member?.role });
  }

  function addMember(user: InMemoryUser, role: Role): Membership {
    if (findMember(user.userId)) throw createRefusal(409, 'already_member');
    server.insertRecord('member', { ...user, role });
    return { orgId: server.orgId, role };
  }

  function listInvitations(email: string) {
    return server
      .listRecords('invitation', { email })
      .filter((invitation) => !isInvitationExpired(invitation, server.getNow()));
  }

  async function setLogo(logo: string | null): Promise<void> {
    const account = await authenticate();
    if (account.role !== 'admin') throw createRefusal(403, 'forbidden');
    server.writeRecords(
      ({ records }) => records.patch('organisation', server.orgId, { logo }),
      account,
    );
  }

  return {
    requestCode: async ({ email }) => users.createCode(email),
    verifyCode: async ({ email, code }) => createTokens(users.consumeCode(email, code)),
    revokeRefreshToken: async () => undefined,

    // A credential is recognised by its id alone.
    beginPasskeyAssertion: createChallenge,
    beginPasskeyRegistration: createChallenge,
    async assertPasskey({ credential }) {
      const stored = users.passkeys.find(({ credentialId }) => credentialId === credential.id);
      if (!stored) throw createRefusal(401, 'passkey_invalid');
      stored.passkey = { ...stored.passkey, lastUsedAt: server.getNow().toISOString() };
      return createTokens(stored.user);
    },
    async registerPasskey({ credential }) {
      const passkey = {
        id: randomUUID(),
        createdAt: server.getNow().toISOString(),
        lastUsedAt: null,
        isSynced: false,
      };
      users.passkeys.push({ user: await readUser(), credentialId: credential.id, passkey });
      return passkey;
    },
    async deletePasskey(id) {
      users.passkeys = users.passkeys.filter(({ passkey }) => passkey.id !== id);
    },

    async getAccount() {
      const { userId, email } = await readUser();
      return {
        userId,
        email,
        passkeys: users.passkeys
          .filter(({ user }) => user.userId === userId)
          .map(({ passkey }) => passkey),
        invitations: listInvitations(email).map(({ id, role, expiresAt, invitedBy }) => ({
          id,
          role,
          expiresAt,
          organisationName: server.getRecord('organisation', server.orgId)?.name ?? '',
          invitedByEmail: findMember(invitedBy)?.email ?? '',
        })),
      };
    },
    async deleteAccount() {
      const user = await readUser();
      const members = server.listRecords('member');
      if (members.length > 1 && isLastAdmin(members, user.userId))
        throw createRefusal(409, 'last_admin');
      const member = findMember(user.userId);
      if (member) server.writeRecords(({ records }) => records.remove('member', member.id));
      users.deleteUser(user);
    },

    async createOrganisation(fields) {
      const membership = addMember(await readUser(), 'admin');
      server.updateRecord('organisation', server.orgId, fields);
      return membership;
    },
    async acceptInvitation(id) {
      const user = await readUser();
      const invitation = listInvitations(user.email).find((candidate) => candidate.id === id);
      if (!invitation) throw createRefusal(404, 'invitation_expired');
      const membership = addMember(user, invitation.role);
      server.deleteRecord('invitation', id);
      return membership;
    },
    async uploadLogo({ formPart }) {
      const content = Buffer.from(await formPart.arrayBuffer()).toString('base64');
      await setLogo(`data:${formPart.type};base64,${content}`);
    },
    deleteLogo: () => setLogo(null),
    getBackupStatus: async () => ({
      state: 'not_configured',
      lastArchivedAt: null,
      lastBackupAt: null,
    }),
  };
}
