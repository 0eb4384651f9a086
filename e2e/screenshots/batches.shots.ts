import type { Page } from '@playwright/test';

import { confirmDialog, fillFields, getButton, getVisibleText } from '../pages/controls';
import { createPortfolio } from '../records/portfolio';
import { expect, openApp, setOffline, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

async function captureDialog(page: Page, name: string, closeLabel = 'Annuler') {
  await expect(page.getByRole('dialog').last()).toBeVisible();
  await captureScreen(page, name);
  await confirmDialog(page, closeLabel);
}

async function chooseRowAction(page: Page, clientName: string, action: string) {
  await page.getByRole('button', { name: new RegExp(`^Actions pour.*${clientName}`) }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

async function captureWhenVisible(page: Page, testId: string, name: string) {
  await expect(page.getByTestId(testId).first()).toBeVisible();
  await captureScreen(page, name);
}

async function scrollTo(page: Page, text: string | RegExp) {
  await getVisibleText(page, text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

test('empty states', async ({ page, account }) => {
  await openApp(page, account, '/batches');
  await expect(getButton(page, 'Créer un lot')).toBeVisible();
  await captureScreen(page, 'batches-list-empty');
  await getButton(page, 'Créer un lot').click();
  await captureScreen(page, 'batches-new-no-party');
  await getButton(page, 'Ajouter un obligé').click();
  await getButton(page, 'Enregistrer').click();
  await captureScreen(page, 'parties-form-errors');
  await page.goto('/pipeline');
  await expect(getButton(page, 'Voir les chantiers')).toBeVisible();
  await captureScreen(page, 'pipeline-empty');
});

test('lists and open batch', async ({ page, account }) => {
  await createPortfolio(account);
  await openApp(page, account, '/batches');
  await captureWhenVisible(page, 'batch-card', 'batches-list');

  await getButton(page, 'Nouveau lot').click();
  await page.getByRole('combobox', { name: 'Obligé' }).last().click();
  await page.getByRole('option', { name: 'Énergies du Sud' }).click();
  await page.getByRole('checkbox', { name: /Fontaine/ }).click();
  await captureScreen(page, 'batches-new');
  await getButton(page, 'Annuler').click();
  await confirmDialog(page, 'Abandonner');

  await page.getByTestId('batch-card').filter({ hasText: 'PAC de janvier' }).click();
  await captureScreen(page, 'batches-detail-open');
  await getButton(page, 'Autres actions').click();
  await page.getByRole('menuitem', { name: 'Renommer' }).click();
  await captureDialog(page, 'batches-rename');
  await getButton(page, 'Ajouter des opérations').click();
  await captureScreen(page, 'batches-add-operations');
  await getButton(page, 'Annuler').click();
  await getButton(page, 'Clôturer le lot').click();
  await captureDialog(page, 'batches-close-blocked', 'Retirer du lot (1)');
  await expect(getVisibleText(page, /La clôture est définitive/)).toBeVisible();
  await captureDialog(page, 'batches-close');
  await setOffline(page, true);
  await getButton(page, 'Clôturer le lot').click();
  await captureScreen(page, 'batches-detail-offline');
});

test('closed batch', async ({ page, account }) => {
  const { exportedBatchId } = await createPortfolio(account);
  await openApp(page, account, `/batches/${exportedBatchId}`);
  await captureWhenVisible(page, 'batch-status', 'batches-detail-exported');
  await getButton(page, 'Saisir un règlement').click();
  await captureDialog(page, 'batches-settlement');
  await getButton(page, 'Marquer comme validé').click();
  await captureDialog(page, 'batches-validation');
  await page.getByRole('button', { name: /^Annuler le règlement/ }).click();
  await captureDialog(page, 'batches-void');

  await scrollTo(page, /Figées depuis/);
  await captureScreen(page, 'batches-detail-operations');
  await getVisibleText(page, 'Anne Lefèvre').click();
  await captureDialog(page, 'batches-snapshot', 'Terminé');
  await getButton(page, 'Autres actions').click();
  await page.getByRole('menuitem', { name: 'Rejeter par référence' }).click();
  await fillFields(page, {
    'Références des opérations': 'OP-000001\nOP-000099',
    'Motif du rejet': 'Doublon',
  });
  await captureScreen(page, 'batches-reject-references');
});

test('viewer', async ({ page, account }) => {
  const { exportedBatchId } = await createPortfolio(account);
  await openApp(page, await account.createColleague('viewer'), `/batches/${exportedBatchId}`);
  await captureWhenVisible(page, 'batch-status', 'batches-detail-viewer');
  await page.goto('/pipeline');
  await captureWhenVisible(page, 'pipeline-summary', 'pipeline-viewer');
  await page.goto('/settings/obligated-parties');
  await page.getByTestId('party-card').first().click();
  await captureScreen(page, 'parties-form-viewer');
});

test('pipeline, payments and parties', async ({ page, account }) => {
  const { paymentsProjectId } = await createPortfolio(account);
  await openApp(page, account, '/pipeline');
  await page.getByTestId('pipeline-column-eligible').click();
  await captureScreen(page, 'pipeline-dashboard');
  await chooseRowAction(page, 'Fontaine', 'Transmettre');
  await captureDialog(page, 'pipeline-filing');
  await chooseRowAction(page, 'Fontaine', 'rejetée');
  await captureDialog(page, 'pipeline-rejection');

  await getVisibleText(page, 'Yanis Chevalier').click();
  await scrollTo(page, 'Dossier CEE');
  await captureScreen(page, 'pipeline-operation-case');
  await getButton(page, 'Retour').click();

  for (const kind of ['deadlines', 'qualifications', 'balances', 'grants']) {
    await page.getByTestId(`pipeline-action-${kind}`).click();
    await captureScreen(page, `pipeline-${kind}`);
    await getButton(page, 'Retour').click();
  }

  await page.goto(`/projects/${paymentsProjectId}/payments`);
  await captureWhenVisible(page, 'payment-card', 'payments-tab');
  await scrollTo(page, 'Côté ménage');
  await captureScreen(page, 'payments-card');

  await page.goto('/settings/obligated-parties');
  await captureWhenVisible(page, 'party-card', 'parties-list');
  await page.getByTestId('party-card').first().click();
  await captureScreen(page, 'parties-form');
});
