import type { Page } from '@playwright/test';

import { closeBatch } from '../../dev/stack/closeBatch';
import { confirmDialog, getButton, getField, getVisibleText } from '../pages/controls';
import { getOperationPath } from '../pages/operations';
import { createOpenBatch } from '../records/batches';
import { createHeatPumpOperation } from '../records/operations';
import { createProject } from '../records/projects';
import { expect, openApp, setOffline, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { stallDownload } from './stallDownload';

async function saveFields(page: Page, path: string, valuesByLabel: Record<string, string>) {
  await page.goto(path);
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
  await getButton(page, 'Enregistrer').click();
  await expect(getField(page, Object.keys(valuesByLabel)[0] ?? '')).toBeHidden();
}

test('first download', async ({ page, account }) => {
  await createProject(account);
  await stallDownload(page, 'project');
  await openApp(page, account);
  await expect(getVisibleText(page, /\d sur \d/)).toBeVisible();
  await captureScreen(page, 'sync-first-download');

  await setOffline(page, true);
  await page.reload();
  await expect(getVisibleText(page, 'Téléchargement en pause')).toBeVisible();
  await captureScreen(page, 'sync-first-download-paused');
});

test('background download', async ({ page, account }) => {
  for (const clientName of ['Lefèvre', 'Guérin', 'Benali', 'Rousseau']) {
    await createHeatPumpOperation(account, (await createProject(account, { clientName })).id);
  }
  await stallDownload(page, 'operation');
  await openApp(page, account);
  await expect(getVisibleText(page, /\d sur \d/)).toBeVisible();
  await captureScreen(page, 'sync-background-download');
});

test('pending and refused edits', async ({ page, account }) => {
  const { batch, operations } = await createOpenBatch(account, ['Lefèvre']);
  const otherProject = await createProject(account, { clientName: 'Guérin' });
  await openApp(page, account, '/sync');
  await expect(page.getByTestId('sync-status')).toContainText('À jour');
  await captureScreen(page, 'sync-up-to-date');

  await setOffline(page, true);
  await saveFields(page, getOperationPath(operations[0]!), { 'Surface chauffée': '85' });
  await saveFields(page, `/project-form/${otherProject.id}`, { Adresse: '4 place Bellecour' });
  await page.goto('/');
  await expect(page.getByRole('img', { name: 'Pas encore envoyé' })).toHaveCount(2);
  await captureScreen(page, 'sync-pending-marks');
  await page.goto('/sync');
  await expect(page.getByTestId('pending-edit')).toHaveCount(2);
  await captureScreen(page, 'sync-offline');

  await closeBatch(account, batch.id);
  await account.deleteRecord('project', otherProject.id);
  await setOffline(page, false);
  await expect(page.getByTestId('failed-edit')).toHaveCount(2);
  await captureScreen(page, 'sync-refused');

  await page.getByRole('button', { name: /^Abandonner la modification de Guérin/ }).click();
  await captureScreen(page, 'sync-discard-dialog');
  await confirmDialog(page, 'Abandonner');
  await page.getByRole('button', { name: /^Ouvrir OP/ }).click();
  await expect(getVisibleText(page, 'Voir votre saisie')).toBeVisible();
  await captureScreen(page, 'sync-refused-banner');
});
