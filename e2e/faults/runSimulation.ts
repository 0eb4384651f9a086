import assert from 'node:assert/strict';

import { DevAccount } from '../../dev/stack/DevAccount';
import { waitUntil } from '../../dev/stack/processes';
import { OBLIGATED_PARTY_FIELDS } from '../../dev/testing/sampleFields';
import { SeededRandom } from '../../dev/testing/SeededRandom';
import type { Cluster } from './Cluster';
import { FaultProxy, FAULTS } from './FaultProxy';
import {
  assertAuditReplaysToFinalState,
  assertCacheEqualsServer,
  assertNoEditAfterClosure,
  listEditOutcomes,
} from './invariants';
import { readClosedBatches, readServerState } from './serverState';
import { SimulatedDevice } from './SimulatedDevice';
import { EDIT_COUNT, Workload } from './Workload';

const DEVICE_COUNT = 3;
const MAX_CLOCK_OFFSET_MS = 24 * 60 * 60 * 1000;

/** Two rounds let every device pull what the others pushed in the first. */
async function synchroniseAll(devices: SimulatedDevice[]): Promise<void> {
  for (const { connectivity } of devices) connectivity.setOnline(true);
  for (const { engine } of [...devices, ...devices]) {
    await waitUntil('complete synchronisation', () =>
      engine
        .synchronise()
        .then(() => engine.synchroniseAuditLog())
        .then(
          () => true,
          () => false,
        ),
    );
  }
}

async function assertInvariants(admin: DevAccount, devices: SimulatedDevice[]) {
  const server = await readServerState(admin);
  for (const device of devices) {
    assert.deepEqual(device.incidents, []);
    await assertCacheEqualsServer(device.engine, server);
    device.connectivity.setOnline(false);
    await device.restart();
    await assertCacheEqualsServer(device.engine, server);
  }
  assertAuditReplaysToFinalState(server);
  assertNoEditAfterClosure(server);
  const outcomes = devices.flatMap((device) => listEditOutcomes(device, server));
  assert.equal(outcomes.length, EDIT_COUNT);
  return outcomes;
}

/** Throws if an invariant is broken. Otherwise returns how often each event occurred. */
export async function runSimulation(cluster: Cluster, seed: number) {
  const random = new SeededRandom(seed);
  const ports = cluster.servers.map(({ port }) => port);
  const proxy = new FaultProxy(ports, new SeededRandom(random.nextInteger(0, 2 ** 31)));
  const proxyUrl = await proxy.start();
  const devices: SimulatedDevice[] = [];
  try {
    const admin = await DevAccount.create(random.pickItem(cluster.servers).url);
    await admin.createRecord('obligatedParty', OBLIGATED_PARTY_FIELDS);
    for (let i = 0; i < DEVICE_COUNT; i++) {
      const clockOffsetMs = random.nextInteger(-MAX_CLOCK_OFFSET_MS, MAX_CLOCK_OFFSET_MS);
      devices.push(
        new SimulatedDevice(await admin.createColleague('editor'), proxyUrl, clockOffsetMs),
      );
    }
    await Promise.all(devices.map((device) => device.start()));
    await synchroniseAll(devices);

    const workload = new Workload(cluster, devices, random);
    await workload.run();
    proxy.isInjectingFaults = false;
    await synchroniseAll(devices);

    const outcomes = await assertInvariants(admin, devices);
    const finalBatches = await readClosedBatches(cluster.database.url);
    for (const [id, expected] of workload.closedBatches) {
      assert.deepEqual(finalBatches.get(id), expected);
    }

    const countOutcome = (outcome: string) => outcomes.filter((item) => item === outcome).length;
    const eventCounts = {
      applied: countOutcome('applied'),
      superseded: countOutcome('superseded'),
      failed: countOutcome('failed'),
      closedBatches: workload.closedBatches.size,
      restarts: workload.restartCount,
      serverKills: workload.serverKillCount,
      tokenRefreshes: proxy.tokenRefreshCount,
      ...Object.fromEntries(FAULTS.map((fault) => [fault, proxy.faultCounts.get(fault) ?? 0])),
    };
    for (const [event, count] of Object.entries(eventCounts)) {
      assert.ok(count > 0, `the run proves nothing about ${event}, which never occurred`);
    }
    return eventCounts;
  } finally {
    await Promise.all(devices.map((device) => device.kill()));
    proxy.stop();
  }
}
