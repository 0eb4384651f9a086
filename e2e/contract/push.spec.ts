import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import {
  createHeatPumpFields,
  createRoofFaceFields,
  PROJECT_FIELDS,
} from '../../dev/testing/sampleFields';
import { createMutation } from './ContractClient';
import { describeContract, test } from './contractTest';

const HOUR_MS = 60 * 60 * 1000;

function getTimeInHours(hourCount: number): Date {
  return new Date(Date.now() + hourCount * HOUR_MS);
}

function createRename(id: string, clientName: string, editedAt = new Date()) {
  return createMutation(
    'update',
    'project',
    id,
    { clientName },
    { editedAt: editedAt.toISOString() },
  );
}

describeContract(() => {
  test('a create gets its defaults and derived fields', async ({ client }) => {
    const id = await client.createRecord('project', PROJECT_FIELDS);

    expect(await client.getRecord('project', id)).toMatchObject({
      ...PROJECT_FIELDS,
      city: null,
      status: 'lead',
      departement: '69',
      climateZone: 'H1',
    });
  });

  test('a replay returns the stored result and applies nothing', async ({ client }) => {
    const id = await client.createRecord('project', PROJECT_FIELDS);
    const first = createRename(id, 'First');
    const [expected] = await client.pushAll([first, createRename(id, 'Second')]);

    expect(await client.pushOne(first)).toEqual(expected);
    expect(await client.getRecord('project', id)).toMatchObject({ clientName: 'Second' });
  });

  test('an invalid mutation gets a 422 and the next one applies', async ({ client }) => {
    const id = await client.createRecord('project', PROJECT_FIELDS);
    const invalid = createMutation('update', 'project', id, { householdSize: 99 });

    expect(await client.pushAll([invalid, createRename(id, 'Durand')])).toMatchObject([
      {
        status: 422,
        error: { code: 'validation_failed', fieldErrors: [{ field: 'householdSize' }] },
      },
      { status: 200 },
    ]);
  });

  test('a derived field cannot be written', async ({ client }) => {
    const fields = { ...PROJECT_FIELDS, climateZone: 'H3' };

    const result = await client.pushOne(createMutation('create', 'project', randomUUID(), fields));

    expect(result).toMatchObject({ status: 422 });
  });

  test('a viewer cannot write', async ({ addMember }) => {
    const viewer = await addMember('viewer');
    const mutation = createMutation('create', 'project', randomUUID(), PROJECT_FIELDS);

    expect(await viewer.pushOne(mutation)).toMatchObject({
      status: 403,
      error: { code: 'forbidden' },
    });
  });

  test('a push for another organisation is refused whole', async ({ client }) => {
    const push = client.apiClient.sync.pushMutations({
      orgId: randomUUID(),
      deviceId: client.deviceId,
      sentAt: new Date().toISOString(),
      mutations: [],
    });

    await expect(push).rejects.toMatchObject({ status: 403, code: 'organisation_mismatch' });
  });

  test('a removed member is refused at once', async ({ client, colleague }) => {
    const members = await client.listRecords('member');
    const memberId = members.find(({ userId }) => userId === colleague.userId)?.id ?? '';

    await client.pushOne(createMutation('delete', 'member', memberId));

    await expect(colleague.getVersion()).rejects.toMatchObject({ code: 'membership_revoked' });
  });

  test('an older edit is superseded, and both values are logged', async ({ client, colleague }) => {
    const id = await client.createRecord('project', PROJECT_FIELDS);
    await colleague.pushOne(createRename(id, 'Newer'));

    const result = await client.pushOne(createRename(id, 'Older', getTimeInHours(-1)));

    expect(result).toMatchObject({ status: 200, supersededFields: ['clientName'] });
    expect((await client.apiClient.sync.listAuditEntries({ limit: 2 })).entries).toMatchObject([
      { field: 'clientName', oldValue: '"Newer"', newValue: '"Older"', isSuperseded: true },
      { field: 'clientName', oldValue: '"Martin"', newValue: '"Newer"', isSuperseded: false },
    ]);
  });

  test('the time of an edit is corrected for the device clock', async ({ client, colleague }) => {
    const id = await client.createRecord('project', PROJECT_FIELDS);
    await colleague.pushOne(createRename(id, 'Newer'));

    await client.pushOne(createRename(id, 'Older', getTimeInHours(23)), getTimeInHours(24));

    expect(await client.getRecord('project', id)).toMatchObject({ clientName: 'Newer' });
  });

  test('each key of params is a field of its own', async ({ client, colleague }) => {
    const projectId = await client.createRecord('project', PROJECT_FIELDS);
    const id = await client.createRecord('operation', createHeatPumpFields(projectId));
    await colleague.pushOne(
      createMutation('update', 'operation', id, { params: { etasPct: 150 } }),
    );
    const params = { etasPct: 120, heatedAreaM2: 80 };
    const editedAt = getTimeInHours(-1).toISOString();

    await client.pushOne(createMutation('update', 'operation', id, { params }, { editedAt }));

    expect(await client.getRecord('operation', id)).toMatchObject({
      params: { etasPct: 150, heatedAreaM2: 80, usage: 'heating' },
    });
  });

  test('an update never creates a record', async ({ client }) => {
    const result = await client.pushOne(createRename(randomUUID(), 'Durand'));

    expect(result).toMatchObject({ status: 404, error: { code: 'not_found', fieldErrors: [] } });
  });

  test('deleting a deleted record succeeds', async ({ client, colleague }) => {
    const id = await client.createRecord('project', PROJECT_FIELDS);
    await colleague.pushOne(createMutation('delete', 'project', id));

    expect(await client.pushOne(createMutation('delete', 'project', id))).toMatchObject({
      status: 200,
    });
  });

  test('a delete is refused after a colleague added a child', async ({ client, colleague }) => {
    const id = await client.createRecord('project', PROJECT_FIELDS);
    const baseVersion = await client.getVersion();
    await colleague.createRecord('roofFace', createRoofFaceFields(id));

    const result = await client.pushOne(
      createMutation('delete', 'project', id, {}, { baseVersion }),
    );

    expect(result).toMatchObject({ status: 409, error: { code: 'children_changed' } });
  });

  test('a delete is accepted after the same device added a child', async ({ client }) => {
    const id = await client.createRecord('project', PROJECT_FIELDS);
    const baseVersion = await client.getVersion();
    await client.createRecord('operation', createHeatPumpFields(id));

    const result = await client.pushOne(
      createMutation('delete', 'project', id, {}, { baseVersion }),
    );

    expect(result).toMatchObject({ status: 200 });
  });

  test('receipts name only the mutations that the server has seen', async ({ client }) => {
    const mutation = createMutation('create', 'project', randomUUID(), PROJECT_FIELDS);
    await client.pushOne(mutation);

    const knownIds = await client.apiClient.sync.listKnownMutationIds([mutation.id, randomUUID()]);

    expect(knownIds).toEqual([mutation.id]);
  });
});
