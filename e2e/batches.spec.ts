import { XMLParser } from 'fast-xml-parser';

import { getToday } from '@/domain/dates';

import { AuditLogPage } from './pages/audit';
import { BatchesPage, ObligatedPartiesPage, saveFileWith } from './pages/batches';
import {
  chooseMenuAction,
  confirmDialog,
  fillFields,
  getButton,
  getVisibleText,
  openSection,
  selectOption,
} from './pages/controls';
import {
  createClientOperations,
  createClosedBatch,
  createObligatedParty,
  createOpenBatch,
} from './records/batches';
import { expect, openApp, setOffline, test } from './support/fixtures';

// Each operation is a heat pump of 545,400 kWh cumac, of the precarity class.

test('a batch goes from creation to paid', async ({ page, account }) => {
  await createClientOperations(account, ['Dupont', 'Martin']);
  await openApp(page, account, '/settings/obligated-parties');
  await new ObligatedPartiesPage(page).createParty({ price: '8' });
  await openSection(page, 'Batches');
  const batches = new BatchesPage(page);

  await batches.createBatch();
  await expect(batches.expectedAmount).toContainText('8,726.40');
  await batches.closeBatch();
  await batches.exportXml();
  await batches.expectStatus('Exported');
  await getButton(page, 'Mark validated').click();
  await fillFields(page, { 'Registry reference': 'EMMY-2027-18' });
  await confirmDialog(page, 'Save');
  await batches.recordSettlement('8 000', 'VIR 1');
  await expect(batches.balance).toContainText('726.40');
  await batches.expectStatus('Validated');
  await batches.recordSettlement('726,40', 'VIR 2');

  await batches.expectStatus('Paid');
  await expect
    .poll(async () => (await account.listRecords('operation')).map(({ status }) => status))
    .toEqual(['paid', 'paid']);
});

test('membership edited offline is sent before closing', async ({ page, account }) => {
  const { batch } = await createOpenBatch(account);
  await createClientOperations(account, ['Roux']);
  await openApp(page, account, `/batches/${batch.id}`);
  const batches = new BatchesPage(page);
  await expect(batches.operationRows).toHaveCount(2);
  await setOffline(page, true);

  await getButton(page, 'Add operations').click();
  await page.getByRole('checkbox', { name: /Roux/ }).click();
  await getButton(page, 'Add to batch').click();
  await batches.chooseOperationAction('Dupont', 'Remove from batch');
  await batches.closeButton.click();
  await expect(batches.offlineMessage).toBeVisible();
  await setOffline(page, false);
  await batches.closeBatch();

  const { lot } = new XMLParser().parse(await batches.exportXml());
  expect(lot.operations.operation).toMatchObject([
    { nomBeneficiaire: 'Martin' },
    { nomBeneficiaire: 'Roux' },
  ]);
});

test('voiding a settlement takes a batch back from paid', async ({ page, account }) => {
  const { batch } = await createClosedBatch(account);
  const payment = { amount: batch.expectedAmount, paidAt: getToday(), reference: 'VIR 1' };
  await account.requestJson('POST', `/batches/${batch.id}/settlements`, payment);
  await openApp(page, account, `/batches/${batch.id}`);
  const batches = new BatchesPage(page);
  await batches.expectStatus('Paid');

  await getButton(page, 'Void settlement VIR 1').click();
  await fillFields(page, { Reason: 'Wrong batch' });
  await confirmDialog(page, 'Void settlement');

  await batches.expectStatus('Closed');
  await expect(getVisibleText(page, 'Voided: Wrong batch')).toBeVisible();
});

test('a rejection by pasted reference lowers the expected amount until it is undone', async ({
  page,
  account,
}) => {
  const { batch, operations } = await createClosedBatch(account);
  await openApp(page, account, `/batches/${batch.id}`);
  const batches = new BatchesPage(page);

  await chooseMenuAction(page, 'Reject by reference');
  await fillFields(page, {
    'Operation references': `${operations[0]!.reference!.toLowerCase()};\n`,
    'Reason for rejection': 'Quote and invoice differ',
  });
  await confirmDialog(page, 'Reject');
  await expect(batches.expectedAmount).toContainText('7,635.60');
  await expect(batches.total).toContainText('1,090,800');

  await batches.chooseOperationAction('Dupont', 'Undo rejection');
  await expect(batches.expectedAmount).toContainText('15,271.20');
});

test('a rejected operation is resubmitted as a linked draft', async ({ page, account }) => {
  const { batch, operations } = await createClosedBatch(account);
  const rejectedId = operations[0]!.id;
  await account.updateRecord('operation', rejectedId, {
    isRejected: true,
    rejectionReason: 'Wrong invoice',
  });
  await openApp(page, account, `/batches/${batch.id}`);

  await new BatchesPage(page).chooseOperationAction('Dupont', 'Correct and resubmit');

  await expect(getVisibleText(page, 'Rejected operation that it replaces')).toBeVisible();
  await expect
    .poll(() => account.listRecords('operation'))
    .toContainEqual(
      expect.objectContaining({ resubmittedFromId: rejectedId, status: 'draft', batchId: null }),
    );
});

test('a resubmitted operation keeps its grant', async ({ page, account }) => {
  const { batch, operations } = await createClosedBatch(account);
  const operationId = operations[0]!.id;
  await account.createRecord('grantApplication', {
    operationId,
    status: 'granted',
    amount: '5000',
  });
  await account.updateRecord('operation', operationId, {
    isRejected: true,
    rejectionReason: 'Wrong invoice',
  });
  await openApp(page, account, `/batches/${batch.id}`);

  await new BatchesPage(page).chooseOperationAction('Dupont', 'Correct and resubmit');

  await expect
    .poll(() => account.listRecords('operation'))
    .toContainEqual(
      expect.objectContaining({ resubmittedFromId: operationId, grantAmount: '5000' }),
    );
});

test('the pipeline files an operation, and filters by party', async ({ page, account }) => {
  await createOpenBatch(account);
  await createObligatedParty(account, { name: 'Alpine', precarityPricePerMWhc: '10' });
  await createClientOperations(account, ['Roux', 'Perrin']);
  await openApp(page, account, '/pipeline');
  const batches = new BatchesPage(page);

  await batches.chooseOperationAction('Roux', 'File with the obligated party');
  await page.getByRole('dialog').getByRole('combobox', { name: 'Obligated party' }).click();
  await page.getByRole('option', { name: 'Alpine' }).click();
  await page.getByRole('checkbox', { name: 'I have checked these points' }).click();
  await confirmDialog(page, 'File');
  await expect(page.getByRole('tab', { name: /^Filed/ })).toHaveText(/^Filed1545\sMWhc.*5,454$/);

  await page.getByRole('tab', { name: /^Batched/ }).click();
  await expect(batches.operationRows).toHaveText([/Martin/, /Dupont/]);
  await selectOption(page, 'Obligated party', 'Alpine');
  await expect(page.getByRole('tab', { name: /^Batched/ })).toHaveText(/^Batched0/);
  await page.getByRole('tab', { name: /^Filed/ }).click();
  await expect(batches.operationRows).toHaveText([/Roux/]);
});

test('the audit log filters by batch and by project', async ({ page, account }) => {
  const { batch } = await createClosedBatch(account, ['Dupont']);
  await createClientOperations(account, ['Roux']);
  await openApp(page, account, '/audit');
  const audit = new AuditLogPage(page);
  const rouxEvents = audit.events.filter({ hasText: 'Roux' });
  const closure = audit.getChange('Status').filter({ hasText: 'Closed' });
  await expect(rouxEvents.first()).toBeVisible();

  await audit.filterByBatch(batch.reference!);
  await expect(rouxEvents).toHaveCount(0);
  await expect(closure).toBeVisible();

  await audit.filterByProject('Roux');
  await expect(rouxEvents.first()).toBeVisible();
  await expect(closure).toHaveCount(0);
});

test('a batch saves its annex 6 table and its history as workbooks', async ({ page, account }) => {
  const { batch } = await createClosedBatch(account);
  await openApp(page, account, `/batches/${batch.id}`);

  const table = await saveFileWith(getButton(page, 'Export annex 6 (XLSX)'));
  await getButton(page, 'History').click();
  const history = await saveFileWith(page.getByRole('button', { name: /XLSX|^Export/ }));

  expect([table.name, history.name]).toEqual(['LOT-0001.xlsx', 'LOT-0001-historique.xlsx']);
  expect(table.content.includes('xl/worksheets/sheet1.xml')).toBe(true);
  expect(history.content.includes('xl/worksheets/sheet1.xml')).toBe(true);
});
