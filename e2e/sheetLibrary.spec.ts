import type { DevAccount } from '../dev/stack/DevAccount';
import {
  chooseMenuAction,
  chooseRowAction,
  confirmDialog,
  fillFields,
  getButton,
  getVisibleText,
  selectOption,
} from './pages/controls';
import { SheetEditorPage } from './pages/sheetLibrary';
import { createHeatPumpOperation } from './records/operations';
import { createProject } from './records/projects';
import { expect, openApp, test } from './support/fixtures';

const HEAT_PUMP_PATH = '/sheets/BAR-TH-171/A82-5';

/** An eligible operation under BAR-TH-171 A82-5, of 90,900 × 1.2 kWh cumac before its factor. */
async function createOperation(account: DevAccount) {
  const project = await createProject(account);
  const dates = {
    incentiveOfferedAt: null,
    worksStartedAt: null,
    signedAt: '2026-12-01',
    completedAt: '2026-12-20',
  };
  const { id } = await createHeatPumpOperation(account, project.id, dates);
  return () => account.getRecord('operation', id);
}

test('a changed amount is counted first, then applied, until the bundled version returns', async ({
  page,
  account,
}) => {
  const getOperation = await createOperation(account);
  const editor = new SheetEditorPage(page);
  await openApp(page, account, HEAT_PUMP_PATH);

  await page.getByTestId('amount-table').getByRole('textbox').first().fill('100 000');
  await editor.requestSave();
  await expect(getVisibleText(page, '1 operation will change')).toBeVisible();
  await editor.confirmSave();
  await expect.poll(getOperation).toMatchObject({ baseCumac: '120000' });

  await page.goto(HEAT_PUMP_PATH);
  await chooseMenuAction(page, 'Return to the bundled version');
  await confirmDialog(page, 'Restore');
  await expect.poll(getOperation).toMatchObject({ baseCumac: '109080' });
});

test('a gap between bands is refused with its range, until a band fills it', async ({
  page,
  account,
}) => {
  const editor = new SheetEditorPage(page);
  await openApp(page, account, HEAT_PUMP_PATH);

  await chooseRowAction(page, /^Actions for House/, 'Edit the band');
  await fillFields(page, { 'Upper bound': '130' });
  await confirmDialog(page, 'Apply');
  await editor.requestSave();
  await expect(getVisibleText(page, /130 and 140/).first()).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await chooseRowAction(page, /^Actions for House/, 'Add a band below');
  await fillFields(page, { 'Upper bound': '140' });
  await confirmDialog(page, 'Apply');
  await editor.requestSave();
  await editor.confirmSave();
  await expect.poll(() => account.listRecords('sheet')).toHaveLength(1);
});

test('a new criterion drops an operation that fails it to draft', async ({ page, account }) => {
  const getOperation = await createOperation(account);
  const editor = new SheetEditorPage(page);
  await openApp(page, account, HEAT_PUMP_PATH);

  await getButton(page, 'Add a criterion').click();
  await selectOption(page, 'Field', 'Heated area');
  await selectOption(page, 'Comparison', 'is at most');
  await fillFields(page, { Value: '80', Wording: 'At most {value} m²' });
  await confirmDialog(page, 'Apply');
  await expect(getVisibleText(page, 'At most 80 m²').first()).toBeVisible();
  await editor.requestSave();
  await editor.confirmSave();

  await expect.poll(getOperation).toMatchObject({ status: 'draft' });
});

test('a version made from a copy ends the previous one and takes its later operations', async ({
  page,
  account,
}) => {
  const getOperation = await createOperation(account);
  await openApp(page, account, '/sheets');
  await page.getByRole('searchbox').fill('171');

  await getButton(page, 'New version of BAR-TH-171').click();
  await fillFields(page, { 'Version name': 'A90-6', 'Valid from': '20112026' });
  await confirmDialog(page, 'Continue');
  await expect(getVisibleText(page, 'Version A82-5 will end on 19 Nov 2026.')).toBeVisible();
  await new SheetEditorPage(page).saveFactors({ Intermediate: '2' });

  await expect(page.getByRole('button', { name: /A82-5.*19 Nov 2026/ })).toBeVisible();
  await expect.poll(getOperation).toMatchObject({ sheetVersion: 'A90-6', finalCumac: '218160' });
});

test('a yield is overridden, then restored', async ({ page, account }) => {
  await openApp(page, account, '/tables/yield');
  await page.getByRole('searchbox').fill('69');

  await getButton(page, 'Edit 69 · Rhône').click();
  await fillFields(page, { 'Yield before system loss': '1 500,5' });
  await confirmDialog(page, 'Save');
  await expect
    .poll(() => account.listRecords('referenceOverride'))
    .toMatchObject([{ rowKey: '69', value: { values: [1500.5] } }]);

  await getButton(page, 'Return to the bundled values').click();
  await confirmDialog(page, 'Restore');
  await expect(page.getByTestId('table-row').filter({ visible: true })).toContainText(['1,489.3']);
});

test('a monthly distribution must add up to 100%', async ({ page, account }) => {
  await openApp(page, account, '/tables/monthly');

  await page.getByTestId('table-row').getByRole('button').first().click();
  await fillFields(page, { January: '20' });
  await confirmDialog(page, 'Save');

  await expect(getVisibleText(page, 'The twelve months must add up to 100%')).toBeVisible();
});

test('income ceilings are copied to a new year', async ({ page, account }) => {
  await openApp(page, account, '/tables/income');

  await chooseRowAction(page, 'Actions for 2026 · Other regions', 'Copy to another year');
  await fillFields(page, { Year: '2040', 'Very modest, 1 person': '18 000' });
  await confirmDialog(page, 'Save');

  await expect(getVisibleText(page, '2040 · Other regions')).toBeVisible();
  await expect
    .poll(() => account.listRecords('referenceOverride'))
    .toMatchObject([{ rowKey: '2040-other' }]);
});

test('a later grant period ends the current one', async ({ page, account }) => {
  await openApp(page, account, '/tables/grant');
  await page.getByTestId('table-row').first().hover();
  const menu = page.getByRole('button', { name: 'Actions for Air/water heat pump' });
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(menu).toBeVisible({ timeout: 200 });
  }).toPass();

  await chooseRowAction(page, 'Actions for Air/water heat pump', 'Add a later period');
  await fillFields(page, { 'Valid from': '01/01/2040', Modest: '3 500' });
  await confirmDialog(page, 'Save');

  const listRows = async () =>
    (await account.listRecords('referenceOverride')).map(({ value }) => value);
  await expect.poll(listRows).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ key: 'air_water_heat_pump', validTo: '2039-12-31' }),
      expect.objectContaining({
        validFrom: '2040-01-01',
        amounts: expect.objectContaining({ modest: '3500' }),
      }),
    ]),
  );
});
