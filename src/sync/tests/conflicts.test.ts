import {
  createHeatPumpFields,
  createRoofFaceFields,
  PROJECT_FIELDS,
} from '../../../dev/testing/sampleFields';
import { createSyncTestContext, TIMEOUT_ERROR } from '../../../dev/testing/syncTestContext';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('concurrent edits', () => {
  it('keep a newer edit over an old offline one, even from a clock that is a day ahead', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    device.clockOffsetMs = DAY_MS;
    await device.setOnline(false);
    await device.updateRecord('project', projectId, { clientName: 'Older' });
    jest.advanceTimersByTime(60_000);
    server.updateRecord('project', projectId, { clientName: 'Newer' });
    jest.advanceTimersByTime(60_000);

    await device.setOnline(true);

    expect(device.engine.records.get('project', projectId)?.clientName).toBe('Newer');
  });

  it('apply the later edit from a clock that is a day behind', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    device.clockOffsetMs = -DAY_MS;
    server.updateRecord('project', projectId, { clientName: 'Older' });
    jest.advanceTimersByTime(60_000);

    await device.updateRecord('project', projectId, { clientName: 'Newer' });

    expect(server.getRecord('project', projectId)?.clientName).toBe('Newer');
  });

  it('show a pending edit over a colleague’s change to another field', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    const { pullChanges } = device.apiClient.sync;
    jest.spyOn(device.apiClient.sync, 'pushMutations').mockRejectedValue(TIMEOUT_ERROR);
    jest.spyOn(device.apiClient.sync, 'pullChanges').mockImplementationOnce(async (query) => {
      const fields = { clientName: 'Durand' };
      await device.engine.submitMutations([
        { action: 'update', entity: 'project', id: projectId, fields },
      ]);
      return pullChanges(query);
    });
    server.updateRecord('project', projectId, { city: 'Lyon' });

    await device.engine.synchronise();

    const expected = { clientName: 'Durand', city: 'Lyon' };
    expect(device.engine.records.get('project', projectId)).toMatchObject(expected);
  });

  it('keep the device id across a restart', async () => {
    const { device, projectId } = await createSyncTestContext();
    const pushSpy = jest.spyOn(device.apiClient.sync, 'pushMutations');
    await device.updateRecord('project', projectId, { city: 'Lyon' });

    await device.restart();
    await device.updateRecord('project', projectId, { city: 'Bron' });

    const [firstId, secondId] = pushSpy.mock.calls.map(([request]) => request.deviceId);
    expect(secondId).toBe(firstId);
  });
});

describe('deletion', () => {
  it('removes the record and its details from a device, also after a restart', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    const operationId = server.createRecord('operation', createHeatPumpFields(projectId));
    await device.engine.synchronise();
    server.deleteRecord('project', projectId);
    await device.engine.synchronise();

    await device.setOnline(false);
    await device.restart();

    expect(device.engine.records.list('project')).toEqual([]);
    const cachedRecords = [...device.storedValues].filter(([key]) => !key.includes('/audit/'));
    expect(JSON.stringify(cachedRecords)).not.toContain(operationId);
  });

  it('is not undone by an offline update', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    await device.updateRecord('project', projectId, { clientName: 'Durand' });
    server.deleteRecord('project', projectId);

    await device.setOnline(true);

    expect(device.engine.records.get('project', projectId)).toBeUndefined();
    expect(device.listFailureCodes()).toEqual(['not_found']);
  });

  it('is refused if a colleague added a child since the last pull', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    await device.deleteRecord('project', projectId);
    server.createRecord('roofFace', createRoofFaceFields(projectId));

    await device.setOnline(true);

    expect(device.engine.records.list('roofFace', { projectId })).toHaveLength(1);
    expect(device.listFailureCodes()).toEqual(['children_changed']);
  });

  it('succeeds when the user retries it after pulling that child', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    server.createRecord('roofFace', createRoofFaceFields(projectId));
    await device.deleteRecord('project', projectId);

    await device.engine.retryFailedMutations([device.engine.getFailedMutations()[0]!.mutation.id]);
    await device.settle();

    expect(server.getRecord('project', projectId)).toBeUndefined();
  });
});

describe('after a restore of the server', () => {
  it('replaces the cache with the restored records', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    const backup = server.database.createBackup();
    server.updateRecord('project', projectId, { clientName: 'Lost' });
    server.createRecord('project', PROJECT_FIELDS);
    await device.engine.synchronise();

    server.database.restoreBackup(backup);
    await device.engine.synchronise();

    expect(device.engine.records.list('project')).toEqual(server.listRecords('project'));
  });

  it('shows the old records during the new download, which survives a restart', async () => {
    const { server, device } = await createSyncTestContext();
    const backup = server.database.createBackup();
    server.createRecord('project', PROJECT_FIELDS);
    await device.engine.synchronise();
    server.database.restoreBackup(backup);
    const { pullChanges } = device.apiClient.sync;
    jest
      .spyOn(device.apiClient.sync, 'pullChanges')
      .mockImplementationOnce(pullChanges)
      .mockRejectedValueOnce(TIMEOUT_ERROR);

    await expect(device.engine.synchronise()).rejects.toBe(TIMEOUT_ERROR);
    expect(device.engine.getStatus().isReady).toBe(true);
    expect(device.engine.records.list('project')).toHaveLength(2);

    await device.restart();
    expect(device.engine.records.list('project')).toHaveLength(1);
  });

  it('keeps the queue', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    await device.updateRecord('project', projectId, { clientName: 'Durand' });

    server.database.restoreBackup(server.database.createBackup());
    await device.setOnline(true);

    expect(server.getRecord('project', projectId)?.clientName).toBe('Durand');
  });

  it('offers only the acknowledged edits that the restore lost', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    await device.updateRecord('project', projectId, { city: 'Lyon' });
    const backup = server.database.createBackup();
    await device.updateRecord('project', projectId, { clientName: 'Durand' });

    server.database.restoreBackup(backup);
    await device.restart();

    expect(device.engine.getFailedMutations()).toMatchObject([
      { mutation: { fields: { clientName: 'Durand' } }, failure: { code: 'lost_in_restore' } },
    ]);
  });

  it('no longer has an edit that was acknowledged over a day ago', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    const backup = server.database.createBackup();
    await device.updateRecord('project', projectId, { clientName: 'Durand' });
    jest.advanceTimersByTime(DAY_MS + 1);
    await device.engine.synchronise();

    server.database.restoreBackup(backup);
    await device.engine.synchronise();

    expect(device.listFailureCodes()).toEqual([]);
  });
});
