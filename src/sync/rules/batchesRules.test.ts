import { addDays, getToday } from '@/domain/dates';

import { addClientOperation, createServerWithBatch } from '../../../dev/testing/batchFixtures';
import { OBLIGATED_PARTY_FIELDS } from '../../../dev/testing/sampleFields';

// The in-memory server applies exactly the rules that the app applies to pending edits.

function expectRefusal(write: () => unknown, code: string) {
  expect(write).toThrow(expect.objectContaining({ code }));
}

describe('an open batch', () => {
  it('refuses an operation that is in another batch', () => {
    const { server, partyId, dupont } = createServerWithBatch('open');
    const fields = { obligatedPartyId: partyId, addOperationIds: [dupont.operationId] };

    expectRefusal(() => server.createRecord('batch', fields), 'operation_not_batchable');
  });

  it('releases its operations when it is deleted', () => {
    const { server, batchId, dupont } = createServerWithBatch('open');

    server.deleteRecord('batch', batchId);

    expect(server.getRecord('operation', dupont.operationId)).toMatchObject({
      batchId: null,
      status: 'eligible',
    });
  });

  it('loses a rejected operation', () => {
    const { server, batchId, dupont } = createServerWithBatch('open');

    server.updateRecord('operation', dupont.operationId, { isRejected: true });

    expect(server.getRecord('batch', batchId)).toMatchObject({
      operationCount: 1,
      totalCumac: '545400',
    });
  });

  it("follows its party's price", () => {
    const { server, batchId, partyId } = createServerWithBatch('open');

    server.updateRecord('obligatedParty', partyId, { pricePerMWhc: '10' });

    expect(server.getRecord('batch', batchId)?.expectedAmount).toBe('10908');
  });

  it('keeps its operations from taking another party', () => {
    const { server, dupont } = createServerWithBatch('open');
    const obligatedPartyId = server.createRecord('obligatedParty', OBLIGATED_PARTY_FIELDS);

    expectRefusal(
      () => server.updateRecord('operation', dupont.operationId, { obligatedPartyId }),
      'party_mismatch',
    );
  });

  it('takes no settlement', () => {
    const { server, batchId } = createServerWithBatch('open');
    const fields = { batchId, amount: '1', paidAt: getToday(), reference: 'VIR' };

    expectRefusal(() => server.createRecord('settlement', fields), 'batch_not_closed');
  });
});

describe('a closed batch', () => {
  it('keeps a rejected operation, and expects less', () => {
    const { server, batchId, dupont } = createServerWithBatch('closed');

    server.updateRecord('operation', dupont.operationId, { isRejected: true });

    expect(server.getRecord('batch', batchId)).toMatchObject({
      totalCumac: '1090800',
      expectedAmount: '4635.9',
    });
  });

  it('cannot be validated before it is exported', () => {
    const { server, batchId } = createServerWithBatch('closed');

    expectRefusal(
      () => server.updateRecord('batch', batchId, { validatedAt: getToday() }),
      'batch_not_exported',
    );
  });

  it('takes its operations back from paid when a settlement is voided', () => {
    const { server, batchId, dupont } = createServerWithBatch('exported');
    const fields = { batchId, amount: '9271.80', paidAt: getToday(), reference: 'VIR' };
    const settlementId = server.createRecord('settlement', fields);
    expect(server.getRecord('operation', dupont.operationId)?.status).toBe('paid');

    server.updateRecord('settlement', settlementId, { voidReason: 'Wrong batch' });

    expect(server.getRecord('operation', dupont.operationId)?.status).toBe('batched');
  });
});

it('refuses a filing whose warnings are not acknowledged', () => {
  const { server, partyId } = createServerWithBatch('open');
  const { operationId } = addClientOperation(server, 'Roux', { obligatedPartyId: partyId });
  const filedAt = addDays(getToday(), -1);

  expectRefusal(
    () => server.updateRecord('operation', operationId, { filedAt }),
    'operation_not_fileable',
  );
});
