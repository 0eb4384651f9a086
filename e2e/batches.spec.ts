import { BatchesPage, ObligatedPartiesPage } from './pages/batches';
import { openSection } from './pages/controls';
import { createClientOperations } from './records/batches';
import { expect, openApp, test } from './support/fixtures';

test('a batch goes from creation to paid', async ({ page, account }) => {
  await createClientOperations(account, ['Dupont', 'Martin']);
  await openApp(page, account, '/settings/obligated-parties');
  await new ObligatedPartiesPage(page).createParty();
  await openSection(page, 'Batches');
  const batches = new BatchesPage(page);

  await batches.createBatch();
  await batches.closeBatch();
  expect(await batches.exportXml()).toContain('<compteRegistre>0042OB</compteRegistre>');
  await batches.expectStatus('Exported');
  await batches.recordSettlement('8 726,40', 'VIR 1');

  await batches.expectStatus('Paid');
});
