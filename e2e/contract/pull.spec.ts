import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { bundledReferenceData } from '../../dev/testing/bundledReferenceData';
import { createRoofFaceFields, PROJECT_FIELDS } from '../../dev/testing/sampleFields';
import { createMutation } from './ContractClient';
import { describeContract, test } from './contractTest';

describeContract(() => {
  test('pages follow the order of the changes', async ({ client }) => {
    const ids: string[] = [];
    for (let i = 0; i < 3; i++) ids.push(await client.createRecord('project', PROJECT_FIELDS));
    const { pullChanges } = client.apiClient.sync;

    const first = await pullChanges({ entities: ['project'], limit: 2 });
    const { version: since, epoch } = first;
    const second = await pullChanges({ entities: ['project'], limit: 2, since, epoch });

    expect(first).toMatchObject({ hasMore: true, remainingCount: 1 });
    expect(first.records.project?.map(({ id }) => id)).toEqual(ids.slice(0, 2));
    expect(second).toMatchObject({ hasMore: false, records: { project: [{ id: ids[2] }] } });
  });

  test('the last page of a filtered pull has the current version', async ({ client }) => {
    await client.createRecord('project', PROJECT_FIELDS);

    const page = await client.apiClient.sync.pullChanges({ entities: ['member', 'batch'] });

    expect(page.version).toBe(await client.getVersion());
  });

  test('a delete leaves a tombstone for the record and for each child', async ({ client }) => {
    const projectId = await client.createRecord('project', PROJECT_FIELDS);
    const faceId = await client.createRecord('roofFace', createRoofFaceFields(projectId));
    const { version: since, epoch } = await client.apiClient.sync.pullChanges({});
    await client.pushOne(
      createMutation('delete', 'project', projectId, {}, { baseVersion: since }),
    );

    const { tombstones } = await client.apiClient.sync.pullChanges({ since, epoch });

    expect(tombstones.map(({ id }) => id).sort()).toEqual([projectId, faceId].sort());
  });

  test('a cursor of another epoch restarts the pull', async ({ client }) => {
    await client.createRecord('project', PROJECT_FIELDS);
    const since = await client.getVersion();

    const page = await client.apiClient.sync.pullChanges({ since, epoch: randomUUID() });

    expect(page.records.project).toHaveLength(1);
  });

  test('audit entries page in both directions, within a project', async ({ client }) => {
    const projectId = await client.createRecord('project', PROJECT_FIELDS);
    await client.createRecord('project', PROJECT_FIELDS);
    await client.pushOne(createMutation('update', 'project', projectId, { city: 'Lyon' }));
    const { listAuditEntries } = client.apiClient.sync;

    const newest = await listAuditEntries({ projectId, limit: 1 });
    const older = await listAuditEntries({ projectId, before: newest.entries[0]?.sequence });
    const newer = await listAuditEntries({ projectId, after: older.entries[0]?.sequence });

    expect(newest).toMatchObject({
      entries: [{ action: 'update', field: 'city', oldValue: 'null', newValue: '"Lyon"' }],
      hasMore: true,
    });
    expect(older).toMatchObject({ entries: [{ action: 'create', field: null }], hasMore: false });
    expect(newer.entries).toEqual(newest.entries);
  });

  test('reference data is sent once per ETag', async ({ client }) => {
    const { getReferenceData } = client.apiClient.sync;

    const first = await getReferenceData(null);

    expect(first?.data.sheets).toHaveLength(bundledReferenceData.sheets.length);
    expect(await getReferenceData(first?.etag ?? null)).toBeNull();
  });

  test('a colleague’s change is notified', async ({ client, colleague }) => {
    let notificationCount = 0;
    const closeSocket = client.apiClient.sync.watchChanges({
      onSyncRequired: () => notificationCount++,
      onDisconnect: () => undefined,
    });
    await expect.poll(() => notificationCount).toBeGreaterThan(0);
    notificationCount = 0;

    await colleague.createRecord('project', PROJECT_FIELDS);

    await expect.poll(() => notificationCount).toBeGreaterThan(0);
    closeSocket();
  });
});
