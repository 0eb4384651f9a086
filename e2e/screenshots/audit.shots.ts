import { createClosedBatch } from '../records/batches';
import { createHeatPumpOperation } from '../records/operations';
import { createProject } from '../records/projects';
import { createRoof } from '../records/roofs';
import { expect, openApp, setOffline, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('audit log', async ({ page, account }) => {
  const project = await createProject(account, { clientFirstName: 'Marie' });
  await createRoof(account, project.id);
  const operation = await createHeatPumpOperation(account, project.id);
  const colleague = await account.createColleague('editor');
  await colleague.updateRecord('operation', operation.id, {
    params: { etasPct: 145 },
    costAmount: '14000',
  });
  await account.updateRecord('project', project.id, {
    clientName: 'Dupont-Martin',
    status: 'signed',
  });

  await openApp(page, account, '/audit');
  await expect(page.getByTestId('audit-event').first()).toBeVisible();
  await captureScreen(page, 'audit-list');

  await page.getByRole('combobox', { name: 'Chantier' }).click();
  await captureScreen(page, 'audit-filter');
  await page.getByRole('option', { name: 'Dupont' }).click();
  await page
    .getByRole('button', { name: /Afficher les/ })
    .first()
    .click();
  await page.mouse.wheel(0, 500);
  await captureScreen(page, 'audit-expanded');
});

test('history of an unknown project, offline', async ({ page, account }) => {
  await openApp(page, account, `/history?projectId=${account.orgId}`);
  await expect(page.getByText('Aucune modification pour le moment')).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'audit-empty-offline');
});

test('history of a closed batch', async ({ page, account }) => {
  const { batch } = await createClosedBatch(account);
  await openApp(page, account, `/history?batchId=${batch.id}`);
  await expect(page.getByTestId('audit-event').first()).toBeVisible();
  await captureScreen(page, 'audit-batch');
});
