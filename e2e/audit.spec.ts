import { AuditLogPage } from './pages/audit';
import { chooseMenuAction, getButton } from './pages/controls';
import { ProjectsPage } from './pages/projects';
import { createClosedBatch } from './records/batches';
import { createHeatPumpOperation } from './records/operations';
import { createProject } from './records/projects';
import { createRoof } from './records/roofs';
import { expect, openApp, setOffline, test } from './support/fixtures';

// Tall enough for the list to mount every event of these tests.
test.use({ viewport: { width: 1280, height: 4000 } });

test('a project’s history has its roof and operations, and no other project', async ({
  page,
  account,
}) => {
  const { id } = await createProject(account, { clientName: 'Dupont' });
  await createRoof(account, id);
  await createHeatPumpOperation(account, id);
  await createProject(account, { clientName: 'Martin' });
  const audit = new AuditLogPage(page);
  await openApp(page, account, `/projects/${id}`);

  await chooseMenuAction(page, 'History');

  await expect(audit.getEvent('Roof face created').first()).toContainText('Dupont');
  await expect(audit.getEvent('Operation created')).toContainText('BAR-TH-171');
  await expect(audit.getEvent('Martin')).toHaveCount(0);
});

test('the log filters by project, then by batch', async ({ page, account }) => {
  const { batch } = await createClosedBatch(account, ['Dupont']);
  await createProject(account, { clientName: 'Roux' });
  const audit = new AuditLogPage(page);
  await openApp(page, account, '/audit');

  await audit.filterByProject('Roux');
  await expect(audit.events).toHaveText([/Project created.*Roux/]);

  await audit.filterByBatch(batch.reference ?? '');
  await expect(audit.getChange('Status').filter({ hasText: 'Closed' })).toContainText('Open');
  await expect(audit.getEvent('Roux')).toHaveCount(0);
});

test('no event shows JSON, an id or an unnamed field', async ({ page, account }) => {
  const { operations } = await createClosedBatch(account, ['Dupont']);
  await createRoof(account, operations[0]?.projectId ?? '');
  const audit = new AuditLogPage(page);
  await page.setViewportSize({ width: 1280, height: 12_000 });
  await openApp(page, account, '/audit');
  await expect(audit.getEvent('Organisation created')).toBeVisible();

  const toggles = page.getByRole('button', { name: /^Show (the )?\d/ });
  while ((await toggles.count()) > 0) await toggles.first().click();

  const text = (await audit.events.allInnerTexts()).join('\n');
  expect(text).toContain('Final volume');
  expect(text).not.toMatch(
    /[{}]|\[object|undefined|Other information|[a-z]_[a-z]|[\da-f]{8}-[\da-f]{4}/,
  );
});

test('a deleted project keeps its name in earlier events', async ({ page, account }) => {
  const { id } = await createProject(account, { clientName: 'Roux' });
  await account.updateRecord('project', id, { householdSize: 4 });
  await account.deleteRecord('project', id);
  const audit = new AuditLogPage(page);
  await openApp(page, account, '/audit');

  await expect(audit.getEvent('Project deleted')).toContainText('Roux');
  await expect(audit.getEvent('Project changed')).toContainText('Roux');
});

test('an offline edit that loses to a later one is marked as superseded', async ({
  page,
  account,
}) => {
  const { id } = await createProject(account);
  const audit = new AuditLogPage(page);
  await openApp(page, account, `/projects/${id}`);
  await expect(getButton(page, 'Edit project')).toBeVisible();
  await setOffline(page, true);
  await new ProjectsPage(page).editProject({ clientName: 'Offline name' });
  await audit.open();
  await expect(page.getByText('1 of your changes will appear here')).toBeVisible();

  await account.updateRecord('project', id, { clientName: 'Later name' });
  await setOffline(page, false);

  await expect(audit.getEvent('Superseded')).toContainText('Offline name');
});

test('a batch’s history is saved as a workbook', async ({ page, account }) => {
  const { batch } = await createClosedBatch(account, ['Dupont']);
  await openApp(page, account, `/history?batchId=${batch.id}`);

  const download = page.waitForEvent('download');
  await getButton(page, 'Export the history (XLSX)').click();

  expect((await download).suggestedFilename()).toBe(`${batch.reference}-historique.xlsx`);
});
