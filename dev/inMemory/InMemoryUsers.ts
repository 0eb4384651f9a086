import { randomInt, randomUUID } from 'node:crypto';

import { ApiError, type ApiErrorCode } from '@/api/ApiError';
import type { Passkey } from '@/api/generated/schema';

import type { InMemoryServer } from './InMemoryServer';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;

interface SignInCode {
  value: string;
  attemptCount: number;
  expiryTime: number;
}

export interface InMemoryUser {
  userId: string;
  email: string;
}

interface StoredPasskey {
  user: InMemoryUser;
  credentialId: unknown;
  passkey: Passkey;
}

export function createRefusal(status: number, code: ApiErrorCode): ApiError {
  return new ApiError({ code, status, message: `The request was refused with ${code}` });
}

/** What an in-memory server knows of people outside their organisation. */
export class InMemoryUsers {
  passkeys: StoredPasskey[] = [];
  private readonly codes = new Map<string, SignInCode>();
  private readonly userIds = new Map<string, string>();

  constructor(private readonly server: InMemoryServer) {}

  createCode(email: string): void {
    const value = String(randomInt(1_000_000)).padStart(6, '0');
    const expiryTime = this.server.getNow().getTime() + CODE_LIFETIME_MS;
    this.codes.set(email, { value, attemptCount: 0, expiryTime });
  }

  /** Stands in for reading the mail. */
  readCode(email: string): string {
    const code = this.codes.get(email);
    if (!code) throw new Error(`No code was requested for ${email}`);
    return code.value;
  }

  consumeCode(email: string, value: string): InMemoryUser {
    const code = this.codes.get(email);
    if (!code || code.expiryTime <= this.server.getNow().getTime())
      throw createRefusal(401, 'code_expired');
    code.attemptCount += 1;
    if (value !== code.value || code.attemptCount > MAX_ATTEMPT_COUNT) {
      throw createRefusal(
        401,
        code.attemptCount < MAX_ATTEMPT_COUNT ? 'code_incorrect' : 'code_attempts_exceeded',
      );
    }
    this.codes.delete(email);
    const [member] = this.server.listRecords('member', { email });
    const userId = member?.userId ?? this.userIds.get(email) ?? randomUUID();
    this.userIds.set(email, userId);
    return { userId, email };
  }

  deleteUser({ userId, email }: InMemoryUser): void {
    this.userIds.delete(email);
    this.passkeys = this.passkeys.filter(({ user }) => user.userId !== userId);
  }
}

const usersByServer = new WeakMap<InMemoryServer, InMemoryUsers>();

export function getInMemoryUsers(server: InMemoryServer): InMemoryUsers {
  const users = usersByServer.get(server) ?? new InMemoryUsers(server);
  usersByServer.set(server, users);
  return users;
}
