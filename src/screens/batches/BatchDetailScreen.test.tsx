import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Role } from '@/api/generated/schema';
import { addDays, getToday } from '@/domain/dates';

import { freezeBatch } from '../../../dev/inMemory/freezeBatch';
import { addClientOperation, createServerWithBatch } from '../../../dev/testing/batchFixtures';
import { fillField, pressButton, pressControl } from '../../../dev/testing/pressControls';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';

type BatchRecords = ReturnType<typeof createServerWithBatch>;

async function renderBatch(
  records: BatchRecords,
  options: { role?: Role; isOnline?: boolean } = {},
) {
  const app = await renderApp({
    server: records.server,
    path: `/batches/${records.batchId}`,
    ...options,
  });
  await screen.findByTestId('batch-status');
  return app;
}

function expectText(testId: string, text: RegExp) {
  return waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text));
}

async function recordSettlement(amount: string) {
  await pressButton('Record settlement');
  await fillField('Amount', amount);
  await fillField('Reference', 'VIR 42');
  await pressButton('Save');
}

describe('an open batch', () => {
  it('cannot be exported', async () => {
    await renderBatch(createServerWithBatch('open'));

    expect(screen.getByRole('button', { name: 'Export XML' })).toBeDisabled();
  });

  it('lists warnings and empty columns before it closes', async () => {
    await renderBatch(createServerWithBatch('open'));

    await pressButton('Close batch');

    expect(screen.getByText('By closing, you confirm these points')).toBeOnTheScreen();
    expect(screen.getByText('Phone (2 operations)')).toBeOnTheScreen();
  });

  it('closes once confirmed', async () => {
    await renderBatch(createServerWithBatch('open'));

    await pressButton('Close batch');
    await pressButton('Close batch');

    await expectText('batch-status', /Closed/);
  });

  it('asks for a connection, and stays open', async () => {
    await renderBatch(createServerWithBatch('open'), { isOnline: false });

    await pressButton('Close batch');

    expect(await screen.findByText('Connect to close or export')).toBeOnTheScreen();
    await expectText('batch-status', /Open/);
  });

  it('asks again when a colleague has changed it', async () => {
    const records = createServerWithBatch('open');
    const { server, batchId } = records;
    const { operationId } = addClientOperation(server, 'Roux');
    const { services } = await renderBatch(records);
    const { closeBatch } = services.apiClient.batches;
    jest.spyOn(services.apiClient.batches, 'closeBatch').mockImplementationOnce((id, request) => {
      server.updateRecord('batch', batchId, { addOperationIds: [operationId] });
      return closeBatch(id, request);
    });

    await pressButton('Close batch');
    await pressButton('Close batch');

    expect(await screen.findByText(/The batch changed in the meantime/)).toBeOnTheScreen();
    expect(server.getRecord('batch', batchId)?.status).toBe('open');
  });

  it('names the operation that blocks closing, and can remove it', async () => {
    const records = createServerWithBatch('open');
    records.server.updateRecord('operation', records.martin.operationId, {
      completedAt: addDays(getToday(), 3),
    });
    await renderBatch(records);

    await pressButton('Close batch');
    const blocker = await screen.findByRole('button', { name: 'Martin · OP-000002' });
    expect(blocker).toHaveTextContent(/Completion date is in the future/);
    await pressButton('Remove from batch (1)');

    await expectText('batch-total', /545,400/);
  });

  it('says so when a colleague deletes it', async () => {
    const records = createServerWithBatch('open');
    const { engine } = await renderBatch(records);

    records.server.deleteRecord('batch', records.batchId);
    await settle(() => engine.synchronise());

    expect(await screen.findByText('This item no longer exists')).toBeOnTheScreen();
  });
});

describe('a closed batch', () => {
  it('shows the client name that it had at closure', async () => {
    const records = createServerWithBatch('closed');
    records.server.updateRecord('project', records.dupont.projectId, { clientName: 'Durand' });

    await renderBatch(records);

    expect(await screen.findByText('Dupont')).toBeOnTheScreen();
    expect(screen.queryByText('Durand')).toBeNull();
  });

  it('finds a client by the name that it had at closure', async () => {
    const records = createServerWithBatch('open');
    const { server, batchId, dupont } = records;
    const addOperationIds = ['Roux', 'Perrin', 'Blanc', 'Faure'].map(
      (name) => addClientOperation(server, name).operationId,
    );
    server.updateRecord('batch', batchId, { addOperationIds });
    server.writeRecords((context) => freezeBatch(context, batchId));
    server.updateRecord('project', dupont.projectId, { clientName: 'Durand', address: '2 quai' });
    await renderBatch(records);

    await fireEvent.changeText(screen.getByPlaceholderText(/^Client, town/), 'dupont');

    expect(await screen.findByText('Dupont')).toBeOnTheScreen();
    expect(screen.queryByText('Martin')).toBeNull();
  });

  it('shows the parameters that an operation was filed with', async () => {
    await renderBatch(createServerWithBatch('closed'));

    await fireEvent.press(await screen.findByText('Dupont'));

    expect(await screen.findByText('Heated area')).toBeOnTheScreen();
    expect(screen.getByText(/^100\sm²$/)).toBeOnTheScreen();
  });

  it('saves its XML under its reference', async () => {
    const { services } = await renderBatch(createServerWithBatch('closed'));

    await pressButton('Export XML');

    await expectText('batch-status', /Exported/);
    expect(services.fileSaver.saveFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'LOT-0001.xml', mimeType: 'application/xml' }),
    );
  });

  it('offers the share sheet when no location is chosen', async () => {
    const { services } = await renderBatch(createServerWithBatch('closed'));
    services.fileSaver.saveFile.mockResolvedValue('refused');

    await pressButton('Export annex 6 (XLSX)');
    await pressButton('Share');

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'LOT-0001.xlsx' }),
    );
  });

  it('asks for a connection to export', async () => {
    await renderBatch(createServerWithBatch('closed'), { isOnline: false });

    await pressButton('Export XML');

    expect(await screen.findByText('Connect to close or export')).toBeOnTheScreen();
  });

  it('records a settlement offline', async () => {
    await renderBatch(createServerWithBatch('closed'), { isOnline: false });

    await recordSettlement('10 000,00');

    await expectText('batch-balance', /Overpaid.*728\.20/);
  });

  it('asks before recording the same settlement twice', async () => {
    await renderBatch(createServerWithBatch('closed'));
    await recordSettlement('600');

    await recordSettlement('600,00');

    expect(await screen.findByText('Record this settlement twice?')).toBeOnTheScreen();
  });

  it('rejects nothing while a pasted reference is unknown', async () => {
    await renderBatch(createServerWithBatch('closed'));
    await pressButton('More actions');
    await pressControl('menuitem', 'Reject by reference');
    await fillField('Operation references', 'OP-000001\nOP-000009');
    await fillField('Reason for rejection', 'Duplicate');

    await pressButton('Reject');

    expect(await screen.findByText('Not in this batch: OP-000009')).toBeOnTheScreen();
    await expectText('batch-expected', /9,271\.80/);
  });

  it('lets a viewer download the export, and nothing else', async () => {
    const { services } = await renderBatch(createServerWithBatch('exported'), { role: 'viewer' });

    await pressButton('Export XML');

    await waitFor(() => expect(services.fileSaver.saveFile).toHaveBeenCalled());
    expect(
      screen.queryByRole('button', { name: /Record settlement|Mark validated|actions/i }),
    ).toBeNull();
  });
});

describe('the copy that "Correct and resubmit" creates', () => {
  async function resubmitDupont(records: BatchRecords) {
    const { server, dupont } = records;
    server.updateRecord('operation', dupont.operationId, {
      isRejected: true,
      rejectionReason: 'Wrong invoice',
    });
    const { engine } = await renderBatch(records);
    await pressButton(/^Actions for.*Dupont/);
    await pressControl('menuitem', 'Correct and resubmit');
    await settle(() => engine.synchronise());
    return server.listRecords('operation', { resubmittedFromId: dupont.operationId })[0];
  }

  it("has the batch's obligated party", async () => {
    const records = createServerWithBatch('closed');

    const copy = await resubmitDupont(records);

    expect(copy?.obligatedPartyId).toBe(records.partyId);
  });

  it('has the grant of the rejected operation', async () => {
    const records = createServerWithBatch('closed');
    const { operationId } = records.dupont;
    records.server.createRecord('grantApplication', {
      operationId,
      status: 'granted',
      amount: '5000',
    });

    const copy = await resubmitDupont(records);

    expect(copy?.grantAmount).toBe('5000');
  });
});
