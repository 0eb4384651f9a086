// The restore drill: lose the database host, restore to a point in time, and check what came back.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createHttpApiClient } from '@/api/createHttpApiClient';
import type { AuditEntry, BackupStatus } from '@/api/generated/schema';
import { SyncEngine } from '@/sync/engine/SyncEngine';

import { DevAccount } from '../../dev/stack/DevAccount';
import { buildServer, startServer, type RunningServer } from '../../dev/stack/goServer';
import { waitUntil } from '../../dev/stack/processes';
import { createManualConnectivity } from '../../dev/standIns/createManualConnectivity';
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { createMemoryTokenStorage } from '../../dev/standIns/createMemoryTokenStorage';
import { createClosedBatch } from '../records/batches';
import { createProject } from '../records/projects';
import { PrivateCluster } from './PrivateCluster';

let cluster: PrivateCluster;
let server: RunningServer;
let account: DevAccount;
let device: SyncEngine;
let batchId: string;
let stateAtTarget: Awaited<ReturnType<typeof readServerState>>;
let statusBeforeLoss: BackupStatus;
let oldRefreshToken: string;

const deviceStorage = createMemoryStorage();
const deviceConnectivity = createManualConnectivity();

async function readServerState() {
  const exportResponse = await account.sendRequest('GET', `/batches/${batchId}/export?format=xml`);
  assert.equal(exportResponse.status, 200);
  return {
    projects: await account.listRecords('project'),
    audit: await account.requestJson<{ entries: AuditEntry[] }>('GET', '/audit-entries?limit=2000'),
    exportedFile: await exportResponse.text(),
  };
}

/** Starts the app's sync engine on the device's stored data, with a new sign-in. */
async function startDevice(): Promise<SyncEngine> {
  const { userId, orgId, email, tokens } = await DevAccount.create(server.url, {
    email: account.email,
  });
  const tokenStorage = createMemoryTokenStorage(tokens);
  const engine = new SyncEngine({
    account: { userId, orgId, email, role: 'admin' },
    apiClient: createHttpApiClient({ baseUrl: server.url, tokenStorage }),
    storage: deviceStorage,
    connectivity: deviceConnectivity,
  });
  await engine.start();
  await engine.synchronise();
  return engine;
}

function createProjectOnDevice(clientName: string): Promise<void> {
  const fields = { clientName, address: '1 rue Neuve', postcode: '69003', householdSize: 2 };
  return device.submitMutations([
    {
      action: 'create',
      entity: 'project',
      id: randomUUID(),
      fields: { ...fields, incomeBracket: 'high' },
    },
  ]);
}

function listClientNames(projects: readonly { clientName: string }[]): string[] {
  return projects.map(({ clientName }) => clientName).sort();
}

async function writeUntilTarget(): Promise<string> {
  await createProject(account, { clientName: 'Before the backup' });
  cluster.takeBackup('full');
  await createProject(account, { clientName: 'After the full backup' });
  cluster.takeBackup('diff');
  // These exist only in the archived WAL.
  batchId = (await createClosedBatch(account)).batch.id;
  await account.sendRequest('POST', `/batches/${batchId}/export?format=xml`);
  stateAtTarget = await readServerState();
  // pgBackRest compares the target with backup times in whole seconds.
  await sleep(1500);
  return cluster.queryValue('SELECT now()');
}

async function writeAfterTarget(): Promise<void> {
  device = await startDevice();
  await createProjectOnDevice('Accepted after the target');
  await device.synchronise();
  deviceConnectivity.setOnline(false);
  await createProjectOnDevice('Queued offline');
  await device.stop();
  cluster.archiveCurrentSegment();
  statusBeforeLoss = await account.requestJson('GET', '/backup-status');
}

before(async () => {
  const binaryPath = buildServer();
  const productionBinaryPath = buildServer('./cmd/adret');
  cluster = await PrivateCluster.create();
  server = await startServer({ binaryPath, databaseUrl: cluster.databaseUrl });
  account = await DevAccount.create(server.url);
  oldRefreshToken = account.tokens.refreshToken;

  const targetTime = await writeUntilTarget();
  await writeAfterTarget();
  await server.stop();
  cluster.destroyData();

  cluster.restoreTo(targetTime);
  await waitUntil(
    'end of recovery',
    async () => cluster.queryValue('SELECT pg_is_in_recovery()') === 'f',
  );
  execFileSync(productionBinaryPath, ['finalize-restore'], {
    env: { ...process.env, DATABASE_URL: cluster.databaseUrl },
  });
  server = await startServer({ binaryPath, databaseUrl: cluster.databaseUrl, port: server.port });
});

after(async () => {
  await device?.stop();
  await server?.stop();
  cluster?.remove();
});

test('the server reported a healthy backup before the loss', () => {
  assert.equal(statusBeforeLoss.state, 'healthy');
});

test('projects are as they were at the target time', async () => {
  assert.deepEqual((await readServerState()).projects, stateAtTarget.projects);
});

test('audit entries are as they were at the target time', async () => {
  assert.deepEqual((await readServerState()).audit, stateAtTarget.audit);
});

test('the stored export has the same bytes', async () => {
  assert.equal((await readServerState()).exportedFile, stateAtTarget.exportedFile);
});

test('a refresh token from before the restore is refused', async () => {
  const response = await account.sendRequest('POST', '/auth/refresh', {
    refreshToken: oldRefreshToken,
  });

  assert.equal(response.status, 401);
});

test('a device that was ahead', async (context) => {
  deviceConnectivity.setOnline(true);
  device = await startDevice();
  const listServerNames = async () => listClientNames(await account.listRecords('project'));

  await context.test('sends its queued edit', async () => {
    assert((await listServerNames()).includes('Queued offline'));
  });

  await context.test('shows the same projects as the server', async () => {
    assert.deepEqual(listClientNames(device.records.list('project')), await listServerNames());
  });

  await context.test('offers the edit that the restore lost, and can apply it again', async () => {
    const lostEdits = device.getFailedMutations();
    assert.deepEqual(
      lostEdits.map(({ failure }) => failure.code),
      ['lost_in_restore'],
    );

    await device.retryFailedMutations(lostEdits.map(({ mutation }) => mutation.id));
    await device.synchronise();

    assert((await listServerNames()).includes('Accepted after the target'));
  });
});

test('the backup status reports an archive that cannot be written', async () => {
  cluster.removeRepository();
  cluster.queryValue('SELECT pg_switch_wal()');
  const readStatus = () => account.requestJson<BackupStatus>('GET', '/backup-status');

  await waitUntil('change of state', async () => (await readStatus()).state !== 'healthy');

  assert.equal((await readStatus()).state, 'archive_failing');
});
