import {
  chooseMenuAction,
  choosePill,
  confirmDialog,
  getButton,
  getField,
  getVisibleText,
  goBack,
  openSection,
} from './pages/controls';
import { ProjectsPage } from './pages/projects';
import { createClosedBatch } from './records/batches';
import { createProject } from './records/projects';
import { expect, openApp, setOffline, test } from './support/fixtures';

test('search ignores case and accents, and combines with the status filter', async ({
  page,
  account,
}) => {
  await createProject(account, { clientName: 'Lefèvre', status: 'signed' });
  await createProject(account, { clientName: 'Lefebvre' });
  await createProject(account, { clientName: 'Martin', status: 'signed' });
  const projects = new ProjectsPage(page);
  await openApp(page, account, '/projects');

  await projects.searchBar.fill('LEFE');
  await expect(projects.cards).toHaveCount(2);
  await choosePill(page, 'Filter by status', 'Signed');
  await expect(projects.cards).toHaveText([/Lefèvre/]);
});

test('a shared postcode asks for the département, which sets the zone', async ({
  page,
  account,
}) => {
  const projects = new ProjectsPage(page);
  await openApp(page, account, '/project-form');
  await projects.fillForm({
    clientName: 'Arnaud',
    address: 'Le Village',
    postcode: '05 110',
    householdSize: '7',
    incomeBracket: 'Modest',
  });

  await getButton(page, 'Create project').click();
  await expect(getVisibleText(page, 'Choose the département of the commune')).toBeVisible();
  await choosePill(page, 'Département', 'Alpes-de-Haute-Provence (04)');
  await expect(projects.climateZone).toContainText('Zone H2');
  await projects.saveForm();

  await expect
    .poll(() => account.listRecords('project'))
    .toMatchObject([{ postcode: '05110', departement: '04', climateZone: 'H2' }]);
});

test('a new postcode moves the project to its zone on the server', async ({ page, account }) => {
  const { id } = await createProject(account);
  await openApp(page, account, `/projects/${id}`);

  await new ProjectsPage(page).editProject({ postcode: '20200' });

  await expect
    .poll(() => account.getRecord('project', id))
    .toMatchObject({ departement: '2B', climateZone: 'H3' });
});

test('a project created offline survives a restart and is sent on reconnection', async ({
  page,
  account,
}) => {
  const projects = new ProjectsPage(page);
  await openApp(page, account, '/projects');
  await expect(projects.emptyState).toBeVisible();
  await setOffline(page, true);

  await projects.createProject({ clientName: 'Roux' });
  await page.reload();
  await goBack(page);
  await expect(projects.getCard('Roux')).toBeVisible();

  await setOffline(page, false);
  await expect.poll(() => account.listRecords('project')).toMatchObject([{ clientName: 'Roux' }]);
});

test('leaving a changed form through the rail asks first', async ({ page, account }) => {
  await openApp(page, account, '/project-form');
  await new ProjectsPage(page).fillForm({ clientName: 'Roux' });

  await openSection(page, 'Audit Log');
  await confirmDialog(page, 'Keep editing');
  await expect(getField(page, 'Client name')).toHaveValue('Roux');

  await openSection(page, 'Audit Log');
  await confirmDialog(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Audit Log' })).toBeVisible();
});

test('the status chip changes the status', async ({ page, account }) => {
  const { id } = await createProject(account);
  await openApp(page, account, `/projects/${id}`);

  await getButton(page, 'Change status').click();
  await page.getByRole('option', { name: 'Works done' }).click();

  await expect.poll(() => account.getRecord('project', id)).toMatchObject({ status: 'works_done' });
});

test('deleting a project returns to the list without it', async ({ page, account }) => {
  const { id } = await createProject(account);
  const projects = new ProjectsPage(page);
  await openApp(page, account, `/projects/${id}`);

  await projects.deleteProject();

  await expect(projects.emptyState).toBeVisible();
  await expect.poll(() => account.listRecords('project')).toEqual([]);
});

test('a project with an operation in a closed batch cannot be deleted', async ({
  page,
  account,
}) => {
  const { batch, operations } = await createClosedBatch(account, ['Dupont']);
  await openApp(page, account, `/projects/${operations[0]?.projectId}`);

  await chooseMenuAction(page, 'Delete project');
  await expect(getVisibleText(page, 'This project cannot be deleted')).toBeVisible();
  await confirmDialog(page, 'Open the batch');

  await expect(page).toHaveURL(new RegExp(batch.id));
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('the drawer opens a section and returns to Projects', async ({ page, account }) => {
    await openApp(page, account, '/projects');

    await openSection(page, 'Audit Log');
    await expect(page.getByRole('heading', { name: 'Audit Log' })).toBeVisible();
    await openSection(page, 'Projects');

    await expect(new ProjectsPage(page).emptyState).toBeInViewport();
  });

  test('the expanded summary shows every income ceiling', async ({ page, account }) => {
    await openApp(page, account, '/project-form');
    await getField(page, 'Postcode').fill('69003');
    await getField(page, 'Household size').fill('3');

    await getButton(page, 'Climate zone and income ceilings').click();

    await expect(page.getByText(/^above €/)).toBeInViewport({ ratio: 1 });
  });
});
