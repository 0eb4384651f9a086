import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { createHttpApiClient } from '@/api/createHttpApiClient';
import type { Mutation } from '@/api/generated/schema';
import type { KeyValueStorage, TokenStorage } from '@/platform/types';
import { SyncEngine } from '@/sync/engine/SyncEngine';

import { createNodeSocket } from '../../dev/stack/createNodeSocket';
import type { DevAccount } from '../../dev/stack/DevAccount';
import { createManualConnectivity } from '../../dev/standIns/createManualConnectivity';
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { createMemoryTokenStorage } from '../../dev/standIns/createMemoryTokenStorage';

const SHORT_BACKOFF = { initialDelayMs: 20, maxDelayMs: 200 };

/** One launch of the app. Nothing that it writes after it is killed reaches the disk. */
interface Launch {
  isKilled: boolean;
}

/** Writes one key at a time, so that a kill can land in the middle of a write. */
function createKillableStorage(disk: KeyValueStorage, launch: Launch): KeyValueStorage {
  return {
    ...disk,
    async setItems(entries) {
      for (const [key, value] of entries) {
        await yieldToEventLoop();
        if (!launch.isKilled) await disk.setItem(key, value);
      }
    },
    async removeItems(keys) {
      if (!launch.isKilled) await disk.removeItems(keys);
    },
  };
}

function createKillableTokenStorage(keychain: TokenStorage, launch: Launch): TokenStorage {
  return {
    ...keychain,
    readTokens: async () => (launch.isKilled ? null : keychain.readTokens()),
  };
}

/** A tablet that runs the app's own HTTP client and sync engine. */
export class SimulatedDevice {
  readonly connectivity = createManualConnectivity();
  /** Every mutation whose save was confirmed, by id. */
  readonly savedMutations = new Map<string, Mutation>();
  /** Unexpected exceptions and ended sessions. */
  readonly incidents: unknown[] = [];
  engine: SyncEngine;
  private readonly disk = createMemoryStorage();
  private readonly keychain: TokenStorage;
  private launch: Launch = { isKilled: false };

  constructor(
    private readonly account: DevAccount,
    private readonly baseUrl: string,
    private readonly clockOffsetMs: number,
  ) {
    this.keychain = createMemoryTokenStorage(account.tokens);
    this.engine = this.createEngine();
  }

  async start(): Promise<void> {
    await this.engine.start();
    this.engine.setForeground(true);
  }

  async kill(): Promise<void> {
    this.launch.isKilled = true;
    await this.engine.stop();
  }

  async restart(): Promise<void> {
    await this.kill();
    this.launch = { isKilled: false };
    this.engine = this.createEngine();
    await this.start();
  }

  private createEngine(): SyncEngine {
    const { userId, orgId, email } = this.account;
    const apiClient = createHttpApiClient({
      baseUrl: this.baseUrl,
      tokenStorage: createKillableTokenStorage(this.keychain, this.launch),
      createSocket: createNodeSocket,
    });
    apiClient.onSessionEnded((reason) => this.incidents.push(`session ended: ${reason}`));
    const engine = new SyncEngine({
      account: { userId, orgId, email, role: 'editor' },
      apiClient,
      storage: createKillableStorage(this.disk, this.launch),
      connectivity: this.connectivity,
      getNow: () => new Date(Date.now() + this.clockOffsetMs),
      backoff: SHORT_BACKOFF,
      reportError: (error) => this.incidents.push(error),
    });
    engine.stateChanges.subscribe(() => {
      for (const { mutation } of engine.getPendingMutations()) {
        this.savedMutations.set(mutation.id, mutation);
      }
    });
    return engine;
  }
}
