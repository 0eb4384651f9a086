import type { Page } from '@playwright/test';

import { closeBatch } from '../dev/stack/closeBatch';
import type { DevAccount } from '../dev/stack/DevAccount';
import { getButton, getField, getVisibleText, goBack } from './pages/controls';
import { getOperationPath, OperationsPage } from './pages/operations';
import { ProjectsPage } from './pages/projects';
import { RoofDesignerPage } from './pages/roofDesigner';
import { SolarTabPage } from './pages/solar';
import { SyncPage } from './pages/sync';
import { createOpenBatch } from './records/batches';
import { createHeatPumpOperation } from './records/operations';
import { createProject } from './records/projects';
import { expect, openApp, setOffline, test } from './support/fixtures';

/** Downloads everything, then cuts the network. */
async function openAppAndGoOffline(page: Page, account: DevAccount, path?: string) {
  const sync = new SyncPage(page);
  await openApp(page, account, path);
  await sync.waitUntilUpToDate();
  await setOffline(page, true);
  await sync.expectStatus('Offline');
  return sync;
}

test('an offline edit survives a reload, and is sent on reconnection', async ({
  page,
  account,
}) => {
  const { id } = await createProject(account);
  const sync = await openAppAndGoOffline(page, account, `/projects/${id}`);
  const projects = new ProjectsPage(page);
  await projects.editProject({ clientName: 'Durand' });

  await page.goto('/');

  await expect(projects.getCard('Durand')).toBeVisible();
  await expect(sync.pendingMarks).toHaveCount(1);
  await sync.expectStatus('Offline, 1 pending edit');

  await setOffline(page, false);

  await sync.waitUntilUpToDate();
  await expect(sync.pendingMarks).toHaveCount(0);
  expect(await account.getRecord('project', id)).toMatchObject({ clientName: 'Durand' });
});

test('a project is created, drawn and simulated after a start with no network', async ({
  page,
  account,
}) => {
  const sync = await openAppAndGoOffline(page, account);
  await page.reload();
  const solarTab = new SolarTabPage(page);
  const designer = new RoofDesignerPage(page);

  await new ProjectsPage(page).createProject();
  await solarTab.openRoofDesigner();
  await designer.addFace({ tilt: 30, azimuth: 0, panelCount: 10 });
  await designer.save();
  await solarTab.openSimulation();

  await expect(getVisibleText(page, /5,123/).first()).toBeVisible();
  await setOffline(page, false);
  await sync.waitUntilUpToDate();
  expect(await account.listRecords('roofFace')).toMatchObject([{ tilt: 30, panelCount: 10 }]);
});

test('an operation edited offline shows the volume that the server then stores', async ({
  page,
  account,
}) => {
  const project = await createProject(account, { incomeBracket: 'very_modest' });
  const operation = await createHeatPumpOperation(account, project.id);
  const sync = await openAppAndGoOffline(page, account, `/projects/${project.id}/operations`);
  await page.reload();
  const operations = new OperationsPage(page);

  await operations.openOperation('BAR-TH-171');
  await getField(page, 'Heated area').fill('80');
  await operations.save();

  await expect(operations.cards).toContainText('381,780');
  await setOffline(page, false);
  await sync.waitUntilUpToDate();
  expect(await account.getRecord('operation', operation.id)).toMatchObject({
    finalCumac: '381780',
  });
});

test('two browsers in conflict keep the later edit of each field', async ({
  page,
  account,
  openDevice,
}) => {
  const { id } = await createProject(account);
  const sync = await openAppAndGoOffline(page, account, `/projects/${id}`);
  const otherPage = await openDevice(await account.createColleague('editor'), `/projects/${id}`);
  await new ProjectsPage(page).editProject({ clientName: 'Older', city: 'Bron' });
  await new ProjectsPage(otherPage).editProject({ clientName: 'Newer' });
  await new SyncPage(otherPage).waitUntilUpToDate();

  await setOffline(page, false);

  await sync.waitUntilUpToDate();
  for (const device of [page, otherPage]) {
    await expect(device.getByRole('heading', { name: 'Newer' }).first()).toBeVisible();
    await expect(getVisibleText(device, /69003 Bron/).first()).toBeVisible();
  }
  await page.goto('/audit');
  await expect(page.getByTestId('audit-event').filter({ hasText: 'Older' })).toBeVisible();
});

test('a colleague’s change reaches an open form without replacing a typed field', async ({
  page,
  account,
}) => {
  const { id } = await createProject(account);
  await openApp(page, account, `/projects/${id}`);
  const projects = new ProjectsPage(page);
  await getButton(page, 'Edit project').click();
  await projects.fillForm({ clientName: 'Typed' });

  await account.updateRecord('project', id, { clientName: 'Remote', city: 'Bron' });

  await expect(getField(page, 'City')).toHaveValue('Bron');
  await expect(getField(page, 'Client name')).toHaveValue('Typed');
  await projects.saveForm();
  await expect
    .poll(() => account.getRecord('project', id))
    .toMatchObject({ clientName: 'Typed', city: 'Bron' });
});

test('a record deleted while open says so', async ({ page, account }) => {
  const { id } = await createProject(account);
  await openApp(page, account, `/projects/${id}`);
  await getButton(page, 'Edit project').click();

  await account.deleteRecord('project', id);

  await expect(getVisibleText(page, 'This item no longer exists')).toBeVisible();
});

test('an offline edit to a batch that closed meanwhile is undone and flagged', async ({
  page,
  account,
}) => {
  const { batch, operations } = await createOpenBatch(account, ['Dupont']);
  const sync = await openAppAndGoOffline(page, account, getOperationPath(operations[0]!));
  await getField(page, 'Heated area').fill('80');
  await new OperationsPage(page).save();
  await closeBatch(account, batch.id);

  await setOffline(page, false);

  await sync.expectStatus('Needs attention, 1 refused edit');
  await sync.open();
  await expect(sync.failedEdits).toContainText(/The batch was closed.*Heated area.*100.*80/);

  await sync.failedEdits.getByRole('button', { name: /^Open/ }).click();
  await expect(getField(page, 'Heated area')).toHaveValue('100');
  await expect(getVisibleText(page, 'One of your edits was not applied')).toBeVisible();

  await goBack(page);
  await sync.discardEdit(sync.failedEdits);
  await sync.waitUntilUpToDate();
});

test('the app opens once the projects have arrived, and resumes the rest', async ({
  page,
  account,
}) => {
  const project = await createProject(account, { incomeBracket: 'very_modest' });
  await createHeatPumpOperation(account, project.id);
  await page.route(/\/sync\?.*entities=operation/, (route) => route.abort());
  await openApp(page, account);
  const card = new ProjectsPage(page).getCard('Dupont');
  await expect(card).toBeVisible();
  await expect(getVisibleText(page, 'First download in progress')).toBeVisible();

  await page.unrouteAll();
  await page.reload();

  await expect(card).toContainText('545,400');
  await expect(getVisibleText(page, 'First download in progress')).toBeHidden();
});
