import { randomUUID } from 'node:crypto';

import type {
  EntityName,
  MutationAction,
  PushResponse,
  RecordsByEntity,
  Role,
} from '@/api/generated/schema';
import { recordSchemas } from '@/api/generated/recordSchemas';
import type { StoredTokens } from '@/platform/types';

type Fields = Record<string, unknown>;
type RecordOf<Entity extends EntityName> = NonNullable<RecordsByEntity[Entity]>[number];

export interface DevAccountOptions {
  email?: string;
  role?: Role;
  /** Joins this organisation instead of creating one. */
  orgId?: string;
  organisationName?: string;
}

export interface Change {
  entity: EntityName;
  entityId: string;
  action: MutationAction;
  fields: object;
}

interface AccountResponse extends StoredTokens {
  userId: string;
  orgId: string;
}

const MAX_MUTATIONS_PER_PUSH = 200;

async function readJson<Result>(response: Response): Promise<Result> {
  const body = await response.text();
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${body}`);
  return (body ? JSON.parse(body) : undefined) as Result;
}

/** A signed-in member on the dev server, who writes records through the public API. */
export class DevAccount {
  private readonly deviceId = randomUUID();

  private constructor(
    readonly apiUrl: string,
    readonly email: string,
    readonly userId: string,
    readonly orgId: string,
    readonly tokens: StoredTokens,
  ) {}

  static async create(apiUrl: string, options: DevAccountOptions = {}): Promise<DevAccount> {
    const email =
      options.email ?? `${options.role ?? 'admin'}-${randomUUID().slice(0, 8)}@adret.test`;
    const response = await fetch(`${apiUrl}/dev/accounts`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...options, email }),
    });
    const { userId, orgId, accessToken, refreshToken } = await readJson<AccountResponse>(response);
    return new DevAccount(apiUrl, email, userId, orgId, { accessToken, refreshToken });
  }

  createColleague(role: Role, email?: string): Promise<DevAccount> {
    return DevAccount.create(this.apiUrl, { orgId: this.orgId, role, email });
  }

  /** Returns the response whatever its status. */
  sendRequest(method: string, path: string, body?: unknown): Promise<Response> {
    return fetch(this.apiUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.tokens.accessToken}`,
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
  }

  /** Throws unless the status is 2xx. */
  async requestJson<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    return readJson<Result>(await this.sendRequest(method, path, body));
  }

  /** Pushes `changes` in order, and throws if the server refuses one. */
  async pushChanges(changes: readonly Change[]): Promise<void> {
    for (let start = 0; start < changes.length; start += MAX_MUTATIONS_PER_PUSH) {
      const now = new Date().toISOString();
      const mutations = changes
        .slice(start, start + MAX_MUTATIONS_PER_PUSH)
        .map((change) => ({ ...change, id: randomUUID(), editedAt: now }));
      const push = { orgId: this.orgId, deviceId: this.deviceId, sentAt: now, mutations };
      const { results } = await this.requestJson<PushResponse>('POST', '/sync', push);
      const refusal = results.find((result) => result.error);
      if (refusal) throw new Error(`a mutation was refused: ${JSON.stringify(refusal)}`);
    }
  }

  async createRecord<Entity extends EntityName>(
    entity: Entity,
    fields: Fields,
    id: string = randomUUID(),
  ): Promise<RecordOf<Entity>> {
    await this.pushChanges([{ entity, entityId: id, action: 'create', fields }]);
    return this.getRecord(entity, id);
  }

  updateRecord<Entity extends EntityName>(
    entity: Entity,
    id: string,
    fields: Fields,
  ): Promise<RecordOf<Entity>> {
    return this.requestJson('PATCH', `/${recordSchemas[entity].collection}/${id}`, fields);
  }

  deleteRecord(entity: EntityName, id: string): Promise<void> {
    return this.requestJson('DELETE', `/${recordSchemas[entity].collection}/${id}`);
  }

  getRecord<Entity extends EntityName>(entity: Entity, id: string): Promise<RecordOf<Entity>> {
    return this.requestJson('GET', `/${recordSchemas[entity].collection}/${id}`);
  }

  listRecords<Entity extends EntityName>(entity: Entity): Promise<RecordOf<Entity>[]> {
    return this.requestJson('GET', `/${recordSchemas[entity].collection}?limit=1000`);
  }
}
