import { randomUUID } from 'node:crypto';

import { createHeatPumpFields, PROJECT_FIELDS } from '../../../dev/testing/sampleFields';
import {
  createSyncTestContext,
  startEditorDevice,
  TIMEOUT_ERROR,
} from '../../../dev/testing/syncTestContext';
import { TestDevice } from '../../../dev/testing/TestDevice';

function editStoredValue(device: TestDevice, keySuffix: string, edit: (text: string) => string) {
  const [key, text] = [...device.storedValues].find(([name]) => name.endsWith(keySuffix))!;
  device.storedValues.set(key, edit(text));
}

function raiseFormatVersion(text: string): string {
  return JSON.stringify({ ...(JSON.parse(text) as object), formatVersion: 999 });
}

describe('a save', () => {
  it('survives a restart without a network', async () => {
    const { device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    await device.updateRecord('project', projectId, { clientName: 'Durand' });

    await device.restart();

    expect(device.engine.records.get('project', projectId)?.clientName).toBe('Durand');
    expect(device.engine.getStatus()).toMatchObject({ isReady: true, pendingCount: 1 });
  });

  it('stays visible between its acknowledgement and the next pull', async () => {
    const { device, projectId } = await createSyncTestContext();
    jest.spyOn(device.apiClient.sync, 'pullChanges').mockRejectedValue(TIMEOUT_ERROR);
    await device.updateRecord('project', projectId, { clientName: 'Durand' });

    await device.restart();

    expect(device.engine.getStatus().pendingCount).toBe(0);
    expect(device.engine.records.get('project', projectId)?.clientName).toBe('Durand');
  });

  it('fails without any effect when the disk is full', async () => {
    const { device, projectId } = await createSyncTestContext();
    jest.spyOn(device.storage, 'setItems').mockRejectedValue(new Error('disk full'));

    const save = device.updateRecord('project', projectId, { clientName: 'Durand' });

    await expect(save).rejects.toMatchObject({ code: 'storage_failed' });
    expect(device.engine.records.get('project', projectId)?.clientName).toBe('Martin');
    expect(device.engine.getStatus().pendingCount).toBe(0);
  });

  it('queues none of its mutations if one is refused', async () => {
    const { device } = await createSyncTestContext();

    const save = device.engine.submitMutations([
      { action: 'create', entity: 'project', id: randomUUID(), fields: PROJECT_FIELDS },
      { action: 'update', entity: 'project', id: randomUUID(), fields: { city: 'Lyon' } },
    ]);

    await expect(save).rejects.toMatchObject({ code: 'not_found' });
    expect(device.engine.records.list('project')).toHaveLength(1);
  });

  it('keeps zero, false and null', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    server.updateRecord('project', projectId, { city: 'Lyon' });
    const fields = { referenceIncome: '0', isMainResidence: false, city: null };
    await device.setOnline(false);
    await device.updateRecord('project', projectId, fields);

    await device.restart();
    await device.setOnline(true);

    expect(server.getRecord('project', projectId)).toMatchObject(fields);
  });
});

describe('stored formats', () => {
  it.each([
    ['has another format version', raiseFormatVersion],
    ['is corrupt', (text: string) => text.slice(0, 10)],
  ])('download a cache that %s again, and keep the queue', async (_name, edit) => {
    const { device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    await device.updateRecord('project', projectId, { clientName: 'Durand' });
    editStoredValue(device, 'cache/state', edit);

    await device.restart();
    expect(device.engine.getStatus()).toMatchObject({ isReady: false, pendingCount: 1 });

    await device.setOnline(true);
    expect(device.engine.records.get('project', projectId)?.clientName).toBe('Durand');
  });

  it('never overwrite a queue of an unknown format', async () => {
    const { device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    await device.updateRecord('project', projectId, { clientName: 'Durand' });
    editStoredValue(device, '/queue', raiseFormatVersion);
    const expected = new Map(device.storedValues);

    await expect(device.restart()).rejects.toMatchObject({ code: 'storage_failed' });
    await expect(device.createRecord('project', PROJECT_FIELDS)).rejects.toBeDefined();

    expect(device.storedValues).toEqual(expected);
  });
});

describe('the time of the last synchronisation', () => {
  it('survives a restart without a network', async () => {
    const { device } = await createSyncTestContext();
    await device.setOnline(false);

    await device.restart();

    const ageMs = Date.now() - Date.parse(device.engine.getStatus().lastSyncedAt ?? '');
    expect(ageMs).toBeLessThan(60_000);
  });
});

describe('detail fields', () => {
  it('stay out of memory and are read on demand', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    const id = server.createRecord('operation', createHeatPumpFields(projectId));

    await device.engine.synchronise();

    expect(device.engine.records.get('operation', id)).not.toHaveProperty('eligibility');
    expect(await device.engine.readFullRecord('operation', id)).toEqual(
      server.getRecord('operation', id),
    );
  });
});

describe('accounts on one device', () => {
  it('do not see each other’s cache or queue', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    await device.updateRecord('project', projectId, { clientName: 'Durand' });

    const otherUser = new TestDevice(server, server.addMember('editor'), device.storedValues);
    otherUser.connectivity.setOnline(false);
    await otherUser.engine.start();

    expect(otherUser.engine.records.list('project')).toEqual([]);
    expect(otherUser.engine.getStatus().pendingCount).toBe(0);
  });

  it('leave nothing after sign-out, even with a pull in flight', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    await device.engine.drafts.writeDraft('roof', { tilt: 30 });
    server.updateRecord('project', projectId, { clientName: 'Durand' });
    const { pullChanges } = device.apiClient.sync;
    jest.spyOn(device.apiClient.sync, 'pullChanges').mockImplementationOnce(async (query) => {
      await device.engine.clearLocalData();
      return pullChanges(query);
    });

    await device.engine.synchronise().catch(() => undefined);

    expect([...device.storedValues.keys()]).toEqual([]);
  });

  it('leave nothing after the membership is revoked', async () => {
    const { server } = await createSyncTestContext();
    const { device, removeMember } = await startEditorDevice(server);
    removeMember();

    await device.createRecord('project', PROJECT_FIELDS);

    expect([...device.storedValues.keys()]).toEqual([]);
  });

  it('keep the queue when the session expires', async () => {
    const { device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    await device.updateRecord('project', projectId, { clientName: 'Durand' });

    device.apiClient.sessionEnds.emit('expired');
    await device.settle();
    await device.restart();

    expect(device.engine.getStatus().pendingCount).toBe(1);
  });
});
