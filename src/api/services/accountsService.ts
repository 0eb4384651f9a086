import type { PickedFile } from '@/platform/types';

import type {
  Account,
  AuthTokens,
  BackupStatus,
  CodeRequest,
  CodeVerification,
  Membership,
  OrganisationCreation,
  Passkey,
  PasskeyChallenge,
  PasskeyResponse,
} from '../generated/schema';
import type { HttpClient } from '../http/createHttpClient';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface AccountsService {
  requestCode(request: CodeRequest): Promise<void>;
  verifyCode(request: CodeVerification): Promise<AuthTokens>;
  beginPasskeyAssertion(): Promise<PasskeyChallenge>;
  assertPasskey(response: PasskeyResponse): Promise<AuthTokens>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
  getAccount(): Promise<Account>;
  deleteAccount(): Promise<void>;
  beginPasskeyRegistration(): Promise<PasskeyChallenge>;
  registerPasskey(response: PasskeyResponse): Promise<Passkey>;
  deletePasskey(id: string): Promise<void>;
  createOrganisation(request: OrganisationCreation): Promise<Membership>;
  acceptInvitation(id: string): Promise<Membership>;
  uploadLogo(file: PickedFile): Promise<void>;
  deleteLogo(): Promise<void>;
  getBackupStatus(): Promise<BackupStatus>;
}

async function readBody<Body>(request: Promise<{ data: Body }>): Promise<Body> {
  return (await request).data;
}

export function createAccountsService({ anonymous, authenticated }: HttpClient): AccountsService {
  return {
    requestCode: (request) => readBody(anonymous.post('/auth/code/request', request)),
    verifyCode: (request) => readBody(anonymous.post('/auth/code/verify', request)),
    beginPasskeyAssertion: () => readBody(anonymous.post('/auth/passkey/assert/options')),
    assertPasskey: (response) => readBody(anonymous.post('/auth/passkey/assert', response)),
    revokeRefreshToken: (refreshToken) =>
      readBody(anonymous.post('/auth/sign-out', { refreshToken })),
    getAccount: () => readBody(authenticated.get('/account')),
    deleteAccount: () => readBody(authenticated.delete('/account')),
    beginPasskeyRegistration: () => readBody(authenticated.post('/auth/passkey/register/options')),
    registerPasskey: (response) => readBody(authenticated.post('/auth/passkey/register', response)),
    deletePasskey: (id) => readBody(authenticated.delete(`/account/passkeys/${id}`)),
    createOrganisation: (request) => readBody(authenticated.post('/organisations', request)),
    acceptInvitation: (id) => readBody(authenticated.post(`/account/invitations/${id}/accept`)),
    uploadLogo(file) {
      const form = new FormData();
      form.append('file', file.formPart);
      return readBody(
        authenticated.putForm('/organisation-logo', form, { timeout: UPLOAD_TIMEOUT_MS }),
      );
    },
    getBackupStatus: () => readBody(authenticated.get('/backup-status')),
    deleteLogo: () => readBody(authenticated.delete('/organisation-logo')),
  };
}
