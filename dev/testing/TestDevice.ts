import { randomUUID } from 'node:crypto';

import type { EntityName } from '@/api/generated/schema';
import type { CreateFields, UpdateFields } from '@/api/records';
import { SyncEngine } from '@/sync/engine/SyncEngine';
import type { Account, MutationInput } from '@/sync/types';

import { InMemoryApiClient } from '../inMemory/InMemoryApiClient';
import type { InMemoryServer } from '../inMemory/InMemoryServer';
import { createInMemoryTokens } from '../inMemory/inMemoryTokens';
import { createManualConnectivity } from '../standIns/createManualConnectivity';
import { createMemoryStorage } from '../standIns/createMemoryStorage';
import { createMemoryTokenStorage } from '../standIns/createMemoryTokenStorage';

/** A device that runs the real sync engine against an `InMemoryServer`. Use it with fake timers. */
export class TestDevice {
  readonly storage;
  readonly connectivity = createManualConnectivity();
  readonly apiClient: InMemoryApiClient;
  readonly reportError = jest.fn();
  engine: SyncEngine;
  clockOffsetMs = 0;

  constructor(
    readonly server: InMemoryServer,
    readonly account: Account = server.admin,
    readonly storedValues = new Map<string, string>(),
  ) {
    this.storage = createMemoryStorage(storedValues);
    const tokenStorage = createMemoryTokenStorage(createInMemoryTokens(account));
    this.apiClient = new InMemoryApiClient(server, tokenStorage);
    this.engine = this.createEngine();
  }

  /** Returns a device that has finished its first download. */
  static async start(...parameters: ConstructorParameters<typeof TestDevice>): Promise<TestDevice> {
    const device = new TestDevice(...parameters);
    await device.engine.start();
    await device.settle();
    return device;
  }

  /** Lets the engine finish the work that does not wait for a timer. */
  async settle(): Promise<void> {
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Kills the app, and starts it again from its storage. */
  async restart(): Promise<void> {
    await this.engine.stop();
    this.engine = this.createEngine();
    await this.engine.start();
    await this.settle();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.connectivity.setOnline(isOnline);
    await this.settle();
  }

  async createRecord<E extends EntityName>(entity: E, fields: CreateFields<E>): Promise<string> {
    const id = randomUUID();
    await this.submit({ action: 'create', entity, id, fields });
    return id;
  }

  updateRecord<E extends EntityName>(entity: E, id: string, fields: UpdateFields<E>) {
    return this.submit({ action: 'update', entity, id, fields });
  }

  deleteRecord(entity: EntityName, id: string): Promise<void> {
    return this.submit({ action: 'delete', entity, id });
  }

  listFailureCodes(): string[] {
    return this.engine.getFailedMutations().map(({ failure }) => failure.code);
  }

  private async submit(input: object): Promise<void> {
    await this.engine.submitMutations([input as MutationInput]);
    await this.settle();
  }

  private createEngine(): SyncEngine {
    const { account, apiClient, storage, connectivity, reportError } = this;
    const getNow = () => new Date(Date.now() + this.clockOffsetMs);
    return new SyncEngine({ account, apiClient, storage, connectivity, reportError, getNow });
  }
}
