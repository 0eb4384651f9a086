import { randomUUID } from 'node:crypto';

import { ApiError } from '@/api/ApiError';

import {
  createHeatPumpFields,
  createRoofFaceFields,
  OBLIGATED_PARTY_FIELDS,
  PROJECT_FIELDS,
} from '../../../dev/testing/sampleFields';
import {
  createSyncTestContext,
  markBatchClosed,
  startEditorDevice,
  TIMEOUT_ERROR,
} from '../../../dev/testing/syncTestContext';

const INVALID_PROJECT_FIELDS = { ...PROJECT_FIELDS, householdSize: 99 };

describe('a transient failure', () => {
  it.each([
    ['a timeout', TIMEOUT_ERROR],
    ['a 500', new ApiError({ code: 'internal_error', status: 500, message: '' })],
    ['a 429', new ApiError({ code: 'rate_limited', status: 429, message: '' })],
  ])('keeps the edit queued after %s, and sends it later', async (_name, error) => {
    const { server, device, projectId } = await createSyncTestContext();
    server.requestError = error;
    await device.updateRecord('project', projectId, { clientName: 'Durand' });
    expect(device.engine.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });

    server.requestError = null;
    await jest.advanceTimersByTimeAsync(1000);

    expect(server.getRecord('project', projectId)?.clientName).toBe('Durand');
  });

  it('doubles the delay between attempts, with jitter', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const attemptTimes: number[] = [];
    jest.spyOn(device.apiClient.sync, 'pushMutations').mockImplementation(() => {
      attemptTimes.push(Date.now());
      return Promise.reject(TIMEOUT_ERROR);
    });
    const startTime = server.getNow().getTime();

    await device.updateRecord('project', projectId, { clientName: 'Durand' });
    await jest.advanceTimersByTimeAsync(6000);
    jest.spyOn(Math, 'random').mockRestore();

    expect(attemptTimes.map((time) => time - startTime)).toEqual([0, 750, 2250, 5250]);
  });

  it('starts from the shortest delay after saves made offline', async () => {
    const { device } = await createSyncTestContext();
    await device.setOnline(false);
    for (let i = 0; i < 10; i++) await device.createRecord('project', PROJECT_FIELDS);
    jest.spyOn(device.apiClient.sync, 'pushMutations').mockRejectedValueOnce(TIMEOUT_ERROR);

    await device.setOnline(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(device.engine.getStatus().pendingCount).toBe(0);
  });

  it('waits for Retry-After even if the user saves again', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    const options = { code: 'rate_limited', status: 429, message: '' } as const;
    server.requestError = new ApiError({ ...options, retryAfterSeconds: 30 });
    await device.updateRecord('project', projectId, { clientName: 'Durand' });
    server.requestError = null;

    await device.updateRecord('project', projectId, { city: 'Lyon' });
    await jest.advanceTimersByTimeAsync(29_000);
    expect(device.engine.getStatus().pendingCount).toBe(2);

    await jest.advanceTimersByTimeAsync(1000);
    expect(device.engine.getStatus().pendingCount).toBe(0);
  });

  it('sends fewer mutations per push until one fits in the timeout', async () => {
    const { device } = await createSyncTestContext();
    const { pushMutations } = device.apiClient.sync;
    jest.spyOn(device.apiClient.sync, 'pushMutations').mockImplementation(async (request) => {
      if (request.mutations.length > 2) throw TIMEOUT_ERROR;
      return pushMutations(request);
    });
    await device.setOnline(false);
    for (let i = 0; i < 20; i++) await device.createRecord('project', PROJECT_FIELDS);

    await device.setOnline(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.engine.getStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  it('keeps a mutation whose own result is a 5xx', async () => {
    const { device, projectId } = await createSyncTestContext();
    jest
      .spyOn(device.apiClient.sync, 'pushMutations')
      .mockImplementation(async ({ mutations }) => ({
        epoch: randomUUID(),
        version: 1,
        results: mutations.map(({ id }) => ({ id, status: 500 })),
      }));

    await device.updateRecord('project', projectId, { clientName: 'Durand' });

    expect(device.engine.getStatus()).toMatchObject({ pendingCount: 1, failedCount: 0 });
  });

  it('repeats the mutation id after a lost response, so a create applies once', async () => {
    const { server, device } = await createSyncTestContext();
    const { pushMutations } = device.apiClient.sync;
    jest.spyOn(device.apiClient.sync, 'pushMutations').mockImplementationOnce(async (request) => {
      await pushMutations(request);
      throw TIMEOUT_ERROR;
    });

    await device.createRecord('project', PROJECT_FIELDS);
    await device.restart();

    expect(server.listRecords('project')).toHaveLength(2);
    expect(device.engine.getStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });
});

describe('a refused edit', () => {
  it('does not block the edits behind it', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    await device.createRecord('project', INVALID_PROJECT_FIELDS);
    await device.updateRecord('project', projectId, { clientName: 'Durand' });

    await device.setOnline(true);

    expect(server.getRecord('project', projectId)?.clientName).toBe('Durand');
    expect(device.listFailureCodes()).toEqual(['validation_failed']);
  });

  it('is isolated when the server refuses the whole request', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    const { pushMutations } = device.apiClient.sync;
    jest.spyOn(device.apiClient.sync, 'pushMutations').mockImplementation(async (request) => {
      if (!request.mutations.some(({ fields }) => 'city' in fields)) return pushMutations(request);
      throw new ApiError({ code: 'limit_exceeded', status: 413, message: '' });
    });
    await device.setOnline(false);
    await device.updateRecord('project', projectId, { householdSize: 5 });
    await device.updateRecord('project', projectId, { city: 'Lyon' });
    await device.updateRecord('project', projectId, { clientName: 'Durand' });

    await device.setOnline(true);

    const expected = { householdSize: 5, city: null, clientName: 'Durand' };
    expect(server.getRecord('project', projectId)).toMatchObject(expected);
    expect(device.listFailureCodes()).toEqual(['limit_exceeded']);
  });

  it('takes the edits that depend on it along', async () => {
    const { device } = await createSyncTestContext();
    await device.setOnline(false);
    const projectId = await device.createRecord('project', INVALID_PROJECT_FIELDS);
    const faceId = await device.createRecord('roofFace', createRoofFaceFields(projectId));
    await device.updateRecord('roofFace', faceId, { panelCount: 4 });

    await device.setOnline(true);

    const expected = ['validation_failed', 'dependency_failed', 'dependency_failed'];
    expect(device.listFailureCodes()).toEqual(expected);
  });

  it('leaves the record but keeps its values when the batch was closed meanwhile', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    const operationId = server.createRecord('operation', createHeatPumpFields(projectId));
    const obligatedPartyId = server.createRecord('obligatedParty', OBLIGATED_PARTY_FIELDS);
    const addOperationIds = [operationId];
    const batchId = server.createRecord('batch', { obligatedPartyId, addOperationIds });
    await device.engine.synchronise();
    await device.setOnline(false);
    await device.updateRecord('operation', operationId, { costAmount: '14000' });
    markBatchClosed(server, batchId);

    await device.setOnline(true);
    await device.restart();

    expect(device.engine.records.get('operation', operationId)?.costAmount).toBeNull();
    expect(device.engine.getFailedMutations()).toMatchObject([
      { mutation: { fields: { costAmount: '14000' } }, failure: { code: 'batch_closed' } },
    ]);
  });

  it('is sent again with a new id on retry, followed by its dependents', async () => {
    const { server } = await createSyncTestContext();
    const { device, setRole } = await startEditorDevice(server);
    await device.setOnline(false);
    const projectId = await device.createRecord('project', PROJECT_FIELDS);
    await device.createRecord('roofFace', createRoofFaceFields(projectId));
    setRole('viewer');
    await device.setOnline(true);
    setRole('editor');

    await device.engine.retryFailedMutations([device.engine.getFailedMutations()[0]!.mutation.id]);
    await device.settle();

    expect(server.listRecords('roofFace', { projectId })).toHaveLength(1);
    expect(device.listFailureCodes()).toEqual([]);
  });

  it('stays discarded after a restart', async () => {
    const { device } = await createSyncTestContext();
    await device.createRecord('project', INVALID_PROJECT_FIELDS);

    await device.engine.discardFailedMutations([
      device.engine.getFailedMutations()[0]!.mutation.id,
    ]);
    await device.restart();

    expect(device.engine.getStatus()).toMatchObject({ state: 'up_to_date', failedCount: 0 });
  });
});

describe('the size of a push', () => {
  async function listPushSizes(fields: object, count: number): Promise<number[]> {
    const { device, projectId } = await createSyncTestContext();
    const pushSpy = jest.spyOn(device.apiClient.sync, 'pushMutations');
    const input = { action: 'update', entity: 'project', id: projectId, fields } as const;
    await device.engine.submitMutations(Array.from({ length: count }, () => input));
    await device.settle();
    return pushSpy.mock.calls.map(([request]) => request.mutations.length);
  }

  it('is at most 200 mutations', async () => {
    expect(await listPushSizes({ city: 'Lyon' }, 250)).toEqual([200, 50]);
  });

  it('stays under the body limit', async () => {
    expect(await listPushSizes({ city: '€'.repeat(140_000) }, 3)).toEqual([2, 1]);
  });
});

describe('an online action', () => {
  it('runs after the pending edits have reached the server', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    server.requestError = TIMEOUT_ERROR;
    await device.updateRecord('project', projectId, { clientName: 'Durand' });
    server.requestError = null;

    const project = await device.engine.runOnlineAction(async () =>
      server.getRecord('project', projectId),
    );

    expect(project?.clientName).toBe('Durand');
  });

  it('resolves with its effects in the cache', async () => {
    const { server, device, projectId } = await createSyncTestContext();

    await device.engine.runOnlineAction(async () => server.deleteRecord('project', projectId));

    expect(device.engine.records.get('project', projectId)).toBeUndefined();
  });

  it('does not run offline', async () => {
    const { device } = await createSyncTestContext();
    await device.setOnline(false);
    const action = jest.fn();

    await expect(device.engine.runOnlineAction(action)).rejects.toMatchObject({ code: 'offline' });
    expect(action).not.toHaveBeenCalled();
  });
});
