import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@/api/ApiClient';
import type { EntityName, Mutation, MutationAction, MutationResult } from '@/api/generated/schema';
import type { CreateFields, FullRecord } from '@/api/records';

export function createMutation(
  action: MutationAction,
  entity: EntityName,
  entityId: string,
  fields: object = {},
  overrides: Partial<Mutation> = {},
): Mutation {
  const editedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    action,
    entity,
    entityId,
    fields: { ...fields },
    editedAt,
    ...overrides,
  };
}

/** One member's device, which knows its server only through `ApiClient`. */
export class ContractClient {
  readonly deviceId = randomUUID();

  constructor(
    readonly apiClient: ApiClient,
    readonly orgId: string,
    readonly userId: string,
  ) {}

  async pushAll(mutations: Mutation[], sentAt = new Date()): Promise<MutationResult[]> {
    const { orgId, deviceId } = this;
    const request = { orgId, deviceId, sentAt: sentAt.toISOString(), mutations };
    return (await this.apiClient.sync.pushMutations(request)).results;
  }

  async pushOne(mutation: Mutation, sentAt?: Date): Promise<MutationResult | undefined> {
    return (await this.pushAll([mutation], sentAt))[0];
  }

  /** Throws if the server refuses the record. */
  async createRecord<E extends EntityName>(entity: E, fields: CreateFields<E>): Promise<string> {
    const id = randomUUID();
    const result = await this.pushOne(createMutation('create', entity, id, fields));
    if (result?.status !== 200) throw new Error(`create was refused: ${JSON.stringify(result)}`);
    return id;
  }

  async listRecords<E extends EntityName>(entity: E): Promise<FullRecord<E>[]> {
    const { records } = await this.apiClient.sync.pullChanges({ entities: [entity] });
    return (records[entity] ?? []) as FullRecord<E>[];
  }

  async getRecord<E extends EntityName>(entity: E, id: string): Promise<FullRecord<E> | undefined> {
    return (await this.listRecords(entity)).find((record) => record.id === id);
  }

  async getVersion(): Promise<number> {
    return (await this.apiClient.sync.pullChanges({})).version;
  }
}
