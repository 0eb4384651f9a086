import { randomUUID } from 'node:crypto';

import { jwtDecode } from 'jwt-decode';

import type { AccessTokenClaims } from '@/api/generated/schema';
import type { StoredTokens } from '@/platform/types';

const ACCESS_TOKEN_LIFETIME_SECONDS = 900;

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** The access token is an unsigned JWT, which only the in-memory server accepts. */
export function createInMemoryTokens(user: Omit<AccessTokenClaims, 'exp'>): StoredTokens {
  const exp = Math.floor(Date.now() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS;
  return {
    accessToken: `${encodeSegment({ alg: 'none' })}.${encodeSegment({ ...user, exp })}.`,
    refreshToken: randomUUID(),
  };
}

export function readClaims({ accessToken }: StoredTokens): AccessTokenClaims {
  return jwtDecode<AccessTokenClaims>(accessToken);
}
