import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError } from '@/api/ApiError';

import type { SeededRandom } from '../../dev/testing/SeededRandom';
import type { Cluster } from './Cluster';
import { createRandomEdit } from './randomEdits';
import { readClosedBatches } from './serverState';
import type { SimulatedDevice } from './SimulatedDevice';

export const EDIT_COUNT = 2000;
const MAX_PAUSE_MS = 16;
const RESTART_PROBABILITY = 0.015;
const DISCONNECT_PROBABILITY = 0.01;
const RECONNECT_PROBABILITY = 0.03;
const CLOSE_INTERVAL_MS = 400;
const KILL_INTERVAL_MS = 6000;

/** The app shows a refusal to its user, who moves on. Any other error is a defect. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}

/** Makes the edits while devices restart and go offline, batches close and servers are killed. */
export class Workload {
  /** Each closed batch as it was first seen, by id. */
  readonly closedBatches = new Map<string, unknown>();
  restartCount = 0;
  serverKillCount = 0;
  private isEditing = true;

  constructor(
    private readonly cluster: Cluster,
    private readonly devices: SimulatedDevice[],
    private readonly random: SeededRandom,
  ) {}

  async run(): Promise<void> {
    const outcomes = await Promise.allSettled([
      this.makeEdits().finally(() => (this.isEditing = false)),
      this.repeatWhileEditing(CLOSE_INTERVAL_MS, () => this.closeBatch()),
      this.repeatWhileEditing(KILL_INTERVAL_MS, () => this.killServer()),
    ]);
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  }

  private async repeatWhileEditing(intervalMs: number, action: () => Promise<void>) {
    await sleep(intervalMs);
    while (this.isEditing) {
      await action();
      await sleep(intervalMs);
    }
  }

  private countSavedEdits(): number {
    return this.devices.reduce((count, device) => count + device.savedMutations.size, 0);
  }

  private async makeEdits(): Promise<void> {
    const { random } = this;
    for (let editNumber = 1; this.countSavedEdits() < EDIT_COUNT; editNumber++) {
      const device = random.pickItem(this.devices);
      const edit = createRandomEdit(device.engine.records, random, editNumber);
      if (edit) await device.engine.submitMutations([edit]).catch(ignoreRefusal);
      await sleep(random.nextInteger(0, MAX_PAUSE_MS));

      if (random.nextBoolean(RECONNECT_PROBABILITY)) device.connectivity.setOnline(true);
      if (random.nextBoolean(DISCONNECT_PROBABILITY)) device.connectivity.setOnline(false);
      if (random.nextBoolean(RESTART_PROBABILITY)) {
        await device.restart();
        this.restartCount += 1;
      }
    }
  }

  private async closeBatch(): Promise<void> {
    const { engine } = this.random.pickItem(this.devices);
    await engine
      .runOnlineAction(async (apiClient) => {
        const batches = engine.records.list('batch', { status: 'open' });
        const batch = batches.find(({ operationCount }) => operationCount > 0);
        if (!batch) return;
        const operations = engine.records.list('operation', { batchId: batch.id });
        await apiClient.batches.closeBatch(batch.id, {
          obligatedPartyId: batch.obligatedPartyId,
          operationIds: operations.map(({ id }) => id),
          totalCumac: batch.totalCumac,
          acknowledgedWarnings: [
            ...new Set(operations.flatMap(({ warnings }) => warnings.map(({ code }) => code))),
          ],
        });
      })
      .catch(ignoreRefusal);

    for (const [id, batch] of await readClosedBatches(this.cluster.database.url)) {
      if (!this.closedBatches.has(id)) this.closedBatches.set(id, batch);
    }
  }

  private async killServer(): Promise<void> {
    await this.cluster.killAndReplace(this.random.pickItem(this.cluster.servers));
    this.serverKillCount += 1;
  }
}
