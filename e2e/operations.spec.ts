import type { Page } from '@playwright/test';

import type { CreateFields } from '@/api/records';

import type { DevAccount } from '../dev/stack/DevAccount';
import {
  choosePill,
  fillFields,
  getButton,
  getField,
  getVisibleText,
  selectOption,
} from './pages/controls';
import { getOperationPath, OperationsPage } from './pages/operations';
import { createObligatedParty } from './records/batches';
import { createAtticOperation, createHeatPumpOperation } from './records/operations';
import { createProject } from './records/projects';
import { expect, openApp, setOffline, test } from './support/fixtures';

async function openOperationsTab(
  page: Page,
  account: DevAccount,
  fields: Partial<CreateFields<'project'>> = {},
) {
  const project = await createProject(account, fields);
  await openApp(page, account, `/projects/${project.id}/operations`);
  return new OperationsPage(page);
}

async function openAttic(page: Page, account: DevAccount) {
  const attic = await createAtticOperation(account, (await createProject(account)).id);
  await openApp(page, account, getOperationPath(attic));
  return new OperationsPage(page);
}

test('a heat pump gets the same volume in the editor and on the server', async ({
  page,
  account,
}) => {
  const operations = await openOperationsTab(page, account, { incomeBracket: 'very_modest' });
  await operations.startOperation('BAR-TH-171');
  await operations.fillHeatPump();
  await operations.fillDates({ signedAt: '2026-12-01', completedAt: '2026-12-18' });
  await operations.expectVolume('109,080', '5', '545,400');
  await operations.save();

  await expect(operations.cards).toContainText('Eligible');
  await expect
    .poll(() => account.listRecords('operation'))
    .toMatchObject([{ finalCumac: '545400', status: 'eligible', certificateClass: 'precarity' }]);
});

test('a missing area fails by name, shows no volume and saves as a draft', async ({
  page,
  account,
}) => {
  const operations = await openOperationsTab(page, account);
  await operations.startOperation('BAR-EN-101');
  await operations.fillAttic('');
  await operations.fillDates({ signedAt: '2026-12-01', completedAt: '2026-12-18' });

  await expect(operations.failures).toHaveText([/Insulated area/]);
  await expect(operations.getByTestId('volume-card')).not.toContainText('kWh cumac');
  await operations.save();
  await expect(operations.cards).toContainText('Draft');
});

test('attic works pass from the ninth day after a signature on the first', async ({
  page,
  account,
}) => {
  const operations = await openAttic(page, account);

  await operations.fillDates({ worksStartedAt: '2026-12-08' });
  await expect(operations.failures).toHaveText([/Works may start on 9 Dec 2026 at the earliest/]);
  await operations.fillDates({ worksStartedAt: '2026-12-09' });
  await expect(operations.status).toHaveText('Eligible');
});

test('the signature date selects the version and keeps the parameters', async ({
  page,
  account,
}) => {
  const operations = await openAttic(page, account);

  await operations.fillDates({ signedAt: '2027-05-01' });
  await expect(operations.failures).toHaveText([/No sheet version valid on this date/]);
  await operations.fillDates({ signedAt: '2024-06-03' });
  await expect(getVisibleText(page, 'Version A54-5')).toBeVisible();
  await operations.expectVolume('170,000', '1', '170,000');
});

test('a non-cumulable sheet drops the other operation to draft', async ({ page, account }) => {
  const project = await createProject(account);
  const heatPump = await createHeatPumpOperation(account, project.id);
  await openApp(page, account, `/projects/${project.id}/operations`);
  const operations = new OperationsPage(page);

  await operations.startOperation('BAR-TH-148');
  await expect(operations.failures.filter({ hasText: 'also has BAR-TH-171' })).toBeVisible();
  await operations.save();

  await expect(operations.cards.filter({ hasText: 'BAR-TH-171' })).toContainText('Draft');
  await expect
    .poll(() => account.getRecord('operation', heatPump.id))
    .toMatchObject({ status: 'draft' });
});

test('a contractor added from the editor is checked on the signature date', async ({
  page,
  account,
}) => {
  const operations = await openAttic(page, account);

  await getButton(page, 'New contractor').click();
  await fillFields(page, { 'Company name': 'Isolation du Rhône', SIREN: '123 456 782' });
  await getButton(page, 'Add a qualification').click();
  await fillFields(page, {
    'Certificate number': 'E-12345',
    'Valid from': '01/01/2026',
    'Valid until': '30/11/2026',
  });
  await page.getByRole('checkbox', { name: 'Attic floors (RGE 14)' }).click();
  await getButton(page, 'Done').click();
  await getButton(page.getByRole('dialog').last(), 'Save').click();

  await expect(operations.failures).toHaveText([
    /On 1 Dec 2026 the contractor holds no qualification/,
  ]);
});

test('the grant is capped, and its application reaches the operation', async ({
  page,
  account,
}) => {
  const project = await createProject(account, { incomeBracket: 'very_modest' });
  const heatPump = await createHeatPumpOperation(account, project.id, {
    costAmount: '14000',
    incentiveAmount: '6500',
  });
  await openApp(page, account, getOperationPath(heatPump));

  await getButton(page, 'Track an application').click();
  await choosePill(page, 'Status', 'Granted');
  await fillFields(page, { 'Submission date': '01/10/2026', 'Grant amount': '4 300' });
  await getButton(page.getByRole('dialog').last(), 'Save').click();

  await expect(page.getByTestId('grant-estimate')).toContainText('€4,300');
  await expect(page.getByTestId('grant-application')).toContainText('Granted');
  await expect
    .poll(() => account.getRecord('operation', heatPump.id))
    .toMatchObject({ grantAmount: '4300' });
});

test('an operation is evaluated offline and sent on reconnection', async ({ page, account }) => {
  const operations = await openOperationsTab(page, account);
  await expect(getButton(page, 'Add an operation')).toBeVisible();
  await setOffline(page, true);
  await operations.startOperation('BAR-EN-101');
  await operations.fillAttic('70,1');
  await operations.fillDates({ signedAt: '2026-12-01' });
  await operations.save();

  await expect(operations.cards).toContainText('119,170');
  await expect(operations.cards).toContainText('Awaiting works');
  await setOffline(page, false);
  await expect
    .poll(() => account.listRecords('operation'))
    .toMatchObject([{ finalCumac: '119170' }]);
});

test("choosing a party shows the value and proposes the household's premium", async ({
  page,
  account,
}) => {
  const heatPump = await createHeatPumpOperation(account, (await createProject(account)).id);
  const party = await createObligatedParty(account, {
    pricePerMWhc: '7.5',
    incentivePricePerMWhc: '6',
  });
  await openApp(page, account, getOperationPath(heatPump));

  await selectOption(page, 'Obligated party', party.name);
  await getButton(page, 'Use €3,272.40').click();

  await expect(page.getByTestId('operation-value')).toContainText('€4,090.50');
  await expect(getField(page, 'Household’s CEE premium')).toHaveValue('3272.40');
});
