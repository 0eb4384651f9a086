import { expect } from '@playwright/test';

import { getToday } from '@/domain/dates';

import {
  createHeatPumpFields,
  OBLIGATED_PARTY_FIELDS,
  PROJECT_FIELDS,
} from '../../dev/testing/sampleFields';
import { createMutation, type ContractClient } from './ContractClient';
import { describeContract, test } from './contractTest';

async function createOpenBatch(client: ContractClient) {
  const projectId = await client.createRecord('project', PROJECT_FIELDS);
  const operationId = await client.createRecord('operation', createHeatPumpFields(projectId));
  const obligatedPartyId = await client.createRecord('obligatedParty', OBLIGATED_PARTY_FIELDS);
  const addOperationIds = [operationId];
  const batchId = await client.createRecord('batch', { obligatedPartyId, addOperationIds });
  return { projectId, operationId, obligatedPartyId, batchId };
}

async function createClosedBatch(client: ContractClient) {
  const ids = await createOpenBatch(client);
  const operation = await client.getRecord('operation', ids.operationId);
  await client.apiClient.batches.closeBatch(ids.batchId, {
    obligatedPartyId: ids.obligatedPartyId,
    operationIds: [ids.operationId],
    totalCumac: '545400',
    acknowledgedWarnings: operation?.warnings.map(({ code }) => code) ?? [],
  });
  return ids;
}

// The in-memory server runs the app's local rules, so these also check what the app shows offline.
describeContract(() => {
  test('an operation gets its volume and status', async ({ client }) => {
    const projectId = await client.createRecord('project', PROJECT_FIELDS);

    const id = await client.createRecord('operation', createHeatPumpFields(projectId));

    expect(await client.getRecord('operation', id)).toMatchObject({
      baseCumac: '109080',
      precarityFactor: '5',
      finalCumac: '545400',
      certificateClass: 'precarity',
      status: 'eligible',
    });
  });

  test('a batch totals its operations', async ({ client }) => {
    const { batchId, operationId } = await createOpenBatch(client);

    expect(await client.getRecord('operation', operationId)).toMatchObject({
      batchId,
      status: 'batched',
    });
    expect(await client.getRecord('batch', batchId)).toMatchObject({
      operationCount: 1,
      totalCumac: '545400',
      expectedAmount: '4635.9',
    });
  });

  test('a project edit reaches the total of an open batch', async ({ client }) => {
    const { projectId, batchId, operationId } = await createOpenBatch(client);

    await client.pushOne(createMutation('update', 'project', projectId, { postcode: '13001' }));

    const operation = await client.getRecord('operation', operationId);
    expect(operation?.finalCumac).not.toBe('545400');
    expect((await client.getRecord('batch', batchId))?.totalCumac).toBe(operation?.finalCumac);
  });

  test('a project edit leaves a closed batch alone', async ({ client }) => {
    const { projectId, operationId } = await createClosedBatch(client);
    const expected = await client.getRecord('operation', operationId);

    await client.pushOne(createMutation('update', 'project', projectId, { postcode: '13001' }));

    expect(await client.getRecord('operation', operationId)).toEqual(expected);
  });

  test('a closed batch locks its operations, members and projects', async ({ client }) => {
    const { projectId, operationId, batchId } = await createClosedBatch(client);

    const results = await client.pushAll([
      createMutation('update', 'operation', operationId, { costAmount: '1' }),
      createMutation('update', 'batch', batchId, { removeOperationIds: [operationId] }),
      createMutation('delete', 'project', projectId),
    ]);

    const expected = { status: 403, error: { code: 'batch_closed' } };
    expect(results).toMatchObject([expected, expected, expected]);
  });

  test('a settlement of the expected amount marks a batch paid', async ({ client }) => {
    const { batchId, operationId } = await createClosedBatch(client);

    const settlement = { batchId, amount: '4635.90', paidAt: getToday(), reference: 'VIR-1' };
    await client.createRecord('settlement', settlement);

    expect(await client.getRecord('batch', batchId)).toMatchObject({ status: 'paid' });
    expect(await client.getRecord('operation', operationId)).toMatchObject({ status: 'paid' });
  });
});
