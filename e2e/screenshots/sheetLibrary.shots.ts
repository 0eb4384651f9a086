import {
  chooseMenuAction,
  chooseRowAction,
  confirmDialog,
  fillFields,
  getButton,
  getVisibleText,
} from '../pages/controls';
import { expect, openApp, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('library', async ({ page, account }) => {
  await openApp(page, account, '/sheets');
  await expect(getVisibleText(page, 'BAR-EN-101')).toBeVisible();
  await captureScreen(page, 'sheets-list');
});

test('editor without the admin role', async ({ page, account }) => {
  await openApp(page, await account.createColleague('editor'), '/sheets');
  await expect(getVisibleText(page, 'Réservé aux administrateurs')).toBeVisible();
  await captureScreen(page, 'sheets-forbidden');
});

test('factors', async ({ page, account }) => {
  await openApp(page, account, '/sheets/BAR-EN-101/A64-6/factors');
  await fillFields(page.getByTestId('factor-rule'), { 'Très modeste': '2' });
  await captureScreen(page, 'sheets-factors');
  await getButton(page, 'Enregistrer').click();
  await captureScreen(page, 'sheets-save');
});

test('version', async ({ page, account }) => {
  await openApp(page, account, '/sheets/BAR-TH-171/A82-5');
  await expect(page.getByTestId('amount-table').first()).toBeVisible();
  await captureScreen(page, 'sheets-version');

  await getButton(page, 'Ouvrir le calendrier').first().click();
  await captureScreen(page, 'shell-calendar');
  await confirmDialog(page, 'Annuler');

  await chooseRowAction(page, /^Actions pour Maison/, 'Modifier la tranche');
  await fillFields(page, { 'Borne supérieure': '130' });
  await captureScreen(page, 'sheets-band');
  await getButton(page, 'Appliquer').click();
  await page.getByTestId('amount-table').first().getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sheets-band-gap');

  await page.getByTestId('factor-rule').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'sheets-version-factors');

  await chooseRowAction(page, /^Actions pour .*basse température/, 'Modifier le critère');
  await captureScreen(page, 'sheets-criterion');
  await page.getByRole('combobox', { name: 'Comparaison' }).first().click();
  await captureScreen(page, 'shell-dropdown');
  await page.getByRole('option').first().click();
  await confirmDialog(page, 'Annuler');
  await captureScreen(page, 'sheets-version-criteria');

  await chooseMenuAction(page, 'Nouvelle version par copie');
  await captureScreen(page, 'sheets-copy');
});

for (const tableName of ['yield', 'orientation', 'monthly', 'income', 'grant']) {
  test(`${tableName} table`, async ({ page, account }) => {
    await openApp(page, account, `/tables/${tableName}`);
    const firstRow = page.getByTestId('table-row').first();
    await expect(firstRow).toBeVisible();
    await captureScreen(page, `tables-${tableName}`);

    await firstRow.getByRole('button').last().click();
    if (['income', 'grant'].includes(tableName))
      await page.getByRole('menuitem', { name: 'Modifier' }).click();
    await captureScreen(page, `tables-${tableName}-edit`);
  });
}
