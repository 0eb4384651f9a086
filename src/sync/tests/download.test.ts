import { ENTITY_NAMES } from '@/api/records';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { createHeatPumpFields, PROJECT_FIELDS } from '../../../dev/testing/sampleFields';
import {
  createSyncTestContext,
  insertProjects,
  TIMEOUT_ERROR,
} from '../../../dev/testing/syncTestContext';
import { TestDevice } from '../../../dev/testing/TestDevice';

/** Starts a first download whose pulls time out after `pageCount` pages. */
async function startInterruptedDownload(server: InMemoryServer, pageCount: number) {
  const device = new TestDevice(server);
  const { pullChanges } = device.apiClient.sync;
  const pullSpy = jest.spyOn(device.apiClient.sync, 'pullChanges').mockRejectedValue(TIMEOUT_ERROR);
  for (let i = 0; i < pageCount; i++) pullSpy.mockImplementationOnce(pullChanges);
  await device.engine.start();
  await device.settle();
  const restoreNetwork = () => pullSpy.mockClear().mockImplementation(pullChanges);
  return { device, pullSpy, restoreNetwork };
}

function createServer(projectCount: number): InMemoryServer {
  const server = new InMemoryServer();
  insertProjects(server, projectCount);
  return server;
}

beforeEach(() => jest.useFakeTimers());

describe('the first download', () => {
  it('reports its progress', async () => {
    const server = createServer(1500);
    const totalCount = ENTITY_NAMES.flatMap((entity) => server.listRecords(entity)).length;

    const { device } = await startInterruptedDownload(server, 1);

    expect(device.engine.getStatus()).toMatchObject({
      isReady: false,
      downloadProgress: { stage: 'essential', receivedCount: 1000, totalCount },
    });
  });

  it('resumes after a restart instead of starting over', async () => {
    const server = createServer(2500);
    const { device, pullSpy, restoreNetwork } = await startInterruptedDownload(server, 2);

    restoreNetwork();
    await device.restart();

    expect(pullSpy.mock.calls[0]?.[0].since).toBeGreaterThanOrEqual(2000);
    expect(device.engine.records.list('project')).toHaveLength(2500);
  });

  it('is ready once the projects have arrived, before the operations', async () => {
    const server = new InMemoryServer();
    server.createRecord(
      'operation',
      createHeatPumpFields(server.createRecord('project', PROJECT_FIELDS)),
    );

    const { device } = await startInterruptedDownload(server, 1);

    expect(device.engine.getStatus()).toMatchObject({ isReady: true, isDownloading: true });
    expect(device.engine.records.list('project')).toHaveLength(1);
    expect(device.engine.records.list('operation')).toHaveLength(0);
  });

  it('includes a project that was created between its two stages', async () => {
    const server = new InMemoryServer();
    const { device, restoreNetwork } = await startInterruptedDownload(server, 1);
    const projectId = server.createRecord('project', PROJECT_FIELDS);

    restoreNetwork();
    await device.engine.synchronise();

    expect(device.engine.records.get('project', projectId)).toBeDefined();
  });

  it('asks for smaller pages after a timeout', async () => {
    const { pullSpy } = await startInterruptedDownload(new InMemoryServer(), 0);

    await jest.advanceTimersByTimeAsync(1000);

    expect(pullSpy.mock.calls.slice(0, 2).map(([query]) => query.limit)).toEqual([1000, 250]);
  });
});

describe('a pull', () => {
  it('does not store the cursor when its records could not be stored', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    const { setItems } = device.storage;
    const writeSpy = jest.spyOn(device.storage, 'setItems').mockImplementation(async (entries) => {
      if (entries.some(([key]) => key.includes('/records/'))) throw new Error('disk full');
      await setItems(entries);
    });
    server.updateRecord('project', projectId, { clientName: 'Durand' });
    await expect(device.engine.synchronise()).rejects.toMatchObject({ code: 'storage_failed' });

    writeSpy.mockImplementation(setItems);
    await device.restart();

    expect(device.engine.records.get('project', projectId)?.clientName).toBe('Durand');
  });

  it('writes nothing when nothing changed', async () => {
    const { device } = await createSyncTestContext();
    const writeSpy = jest.spyOn(device.storage, 'setItems');

    await device.engine.synchronise();
    await device.settle();

    expect(writeSpy).not.toHaveBeenCalled();
  });

  it('follows a notification from the socket', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    device.engine.setForeground(true);
    await device.settle();

    server.updateRecord('project', projectId, { clientName: 'Durand' });
    await device.settle();

    expect(device.engine.records.get('project', projectId)?.clientName).toBe('Durand');
  });

  it('waits in the background, and runs on the return to the foreground', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    device.engine.setForeground(true);
    device.engine.setForeground(false);
    await device.settle();
    server.updateRecord('project', projectId, { clientName: 'Durand' });
    await device.settle();
    expect(device.engine.records.get('project', projectId)?.clientName).toBe('Martin');

    jest.spyOn(device.apiClient.sync, 'watchChanges').mockReturnValue(() => undefined);
    device.engine.setForeground(true);
    await device.settle();

    expect(device.engine.records.get('project', projectId)?.clientName).toBe('Durand');
  });

  it('reconnects a socket that closed', async () => {
    const { device } = await createSyncTestContext();
    const watchSpy = jest.spyOn(device.apiClient.sync, 'watchChanges');
    device.engine.setForeground(true);

    watchSpy.mock.calls[0]?.[0].onDisconnect();
    await jest.advanceTimersByTimeAsync(1000);

    expect(watchSpy).toHaveBeenCalledTimes(2);
  });
});

describe('the reference data', () => {
  it('is revalidated with its ETag instead of downloaded again', async () => {
    const { device } = await createSyncTestContext();
    const requestSpy = jest.spyOn(device.apiClient.sync, 'getReferenceData');

    await device.restart();

    await expect(requestSpy.mock.results[0]?.value).resolves.toBeNull();
  });

  it('follows a release of the server, which drops the socket', async () => {
    const { server, device } = await createSyncTestContext();
    const watchSpy = jest.spyOn(device.apiClient.sync, 'watchChanges');
    device.engine.setForeground(true);
    await device.settle();

    server.referenceData = { ...server.referenceData, sheets: [] };
    watchSpy.mock.calls[0]?.[0].onDisconnect();
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.engine.getReferenceData().sheets).toEqual([]);
  });
});
