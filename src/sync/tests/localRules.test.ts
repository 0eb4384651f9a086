import {
  createRoofFaceFields,
  createHeatPumpFields,
  PROJECT_FIELDS,
} from '../../../dev/testing/sampleFields';
import {
  createSyncTestContext,
  insertProjects,
  startEditorDevice,
} from '../../../dev/testing/syncTestContext';
import { listChangedFields } from '../listChangedFields';
import { ceeRules } from '../rules/ceeRules';
import type { WriteHooks } from '../rules/types';

function spyOnProjectRule() {
  return jest.spyOn(ceeRules.afterWrite as Required<WriteHooks>, 'project').mockClear();
}

describe('a pending edit', () => {
  it('has the derived fields that the server will give it', async () => {
    const { server, device } = await createSyncTestContext();
    await device.setOnline(false);
    const projectId = await device.createRecord('project', PROJECT_FIELDS);
    const id = await device.createRecord('operation', createHeatPumpFields(projectId));
    const { status, finalCumac, eligibility } = (await device.engine.readFullRecord(
      'operation',
      id,
    ))!;

    await device.setOnline(true);

    expect(status).toBe('eligible');
    expect(server.getRecord('operation', id)).toMatchObject({ status, finalCumac, eligibility });
  });

  it('sends no derived field', async () => {
    const { device } = await createSyncTestContext();
    const pushSpy = jest.spyOn(device.apiClient.sync, 'pushMutations');

    await device.createRecord('project', PROJECT_FIELDS);

    expect(pushSpy.mock.calls[0]?.[0].mutations[0]?.fields).toEqual(PROJECT_FIELDS);
  });

  it('merges params by key, and removes a null one', async () => {
    const { device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    const params = { heatedAreaM2: 100, etasPct: 130, usage: 'heating' };
    const id = await device.createRecord('operation', {
      ...createHeatPumpFields(projectId),
      params,
    });

    await device.updateRecord('operation', id, { params: { etasPct: 140, usage: null } });

    const expected = { heatedAreaM2: 100, etasPct: 140 };
    expect(device.engine.records.get('operation', id)?.params).toEqual(expected);
  });

  it('removes the descendants of a deleted record', async () => {
    const { device, projectId } = await createSyncTestContext();
    const roofFaceId = await device.createRecord('roofFace', createRoofFaceFields(projectId));
    const vertices = [0, 1, 2].map((x) => ({ x, y: x % 2 }));
    await device.createRecord('shadeZone', { roofFaceId, vertices, lossPct: 50 });
    await device.setOnline(false);
    expect(device.engine.records.list('shadeZone', { projectId })).toHaveLength(1);

    await device.deleteRecord('project', projectId);

    expect(device.engine.records.list('shadeZone')).toEqual([]);
  });

  it('keeps its object while a colleague changes another record', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    const { pullChanges } = device.apiClient.sync;
    let expected: unknown;
    jest.spyOn(device.apiClient.sync, 'pullChanges').mockImplementationOnce(async (query) => {
      await device.engine.submitMutations([
        { action: 'update', entity: 'project', id: projectId, fields: { city: 'Lyon' } },
      ]);
      expected = device.engine.records.get('project', projectId);
      device.connectivity.setOnline(false);
      return pullChanges(query);
    });
    server.createRecord('project', PROJECT_FIELDS);

    await device.engine.synchronise();

    expect(device.engine.records.list('project')).toHaveLength(2);
    expect(device.engine.records.get('project', projectId)).toBe(expected);
  });

  it('runs the rules once when it is saved', async () => {
    const { device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    const ruleSpy = spyOnProjectRule();

    await device.updateRecord('project', projectId, { city: 'Lyon' });

    expect(ruleSpy).toHaveBeenCalledTimes(1);
  });

  it('is not replayed for each page of a long pull', async () => {
    const { server, device, projectId } = await createSyncTestContext();
    await device.setOnline(false);
    await device.updateRecord('project', projectId, { city: 'Lyon' });
    insertProjects(server, 2500);
    const ruleSpy = spyOnProjectRule();

    await device.setOnline(true);

    // The in-memory server runs the same rule, once.
    expect(ruleSpy).toHaveBeenCalledTimes(1);
  });

  it('is refused at once after a demotion, whatever the token says', async () => {
    const { server } = await createSyncTestContext();
    const { device, setRole } = await startEditorDevice(server);
    setRole('viewer');
    await device.engine.synchronise();

    const save = device.createRecord('project', PROJECT_FIELDS);

    await expect(save).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('listChangedFields', () => {
  it('leaves out unchanged, derived and immutable fields', () => {
    const before = { projectId: 'a', costAmount: '1', incentiveAmount: '2', finalCumac: '3' };
    const after = { projectId: 'b', costAmount: '1', incentiveAmount: null, finalCumac: '4' };

    expect(listChangedFields('operation', before, after)).toEqual({ incentiveAmount: null });
  });

  it('lists the changed keys of params, with null for a removed one', () => {
    const before = { params: { kept: 1, changed: 1, removed: 1 } };
    const after = { params: { kept: 1, changed: 0 } };

    const expected = { params: { changed: 0, removed: null } };
    expect(listChangedFields('operation', before, after)).toEqual(expected);
  });

  it('sends the département with a changed postcode', () => {
    const after = { postcode: '69007', departement: '69' };

    expect(listChangedFields('project', { ...after, postcode: '69003' }, after)).toEqual(after);
  });
});
