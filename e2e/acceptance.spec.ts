// The twelve acceptance checks of the specification, in its order.
import type { Page } from '@playwright/test';
import { XMLParser } from 'fast-xml-parser';

import { addDays } from '@/domain/dates';

import { withDatabaseClient } from '../dev/stack/database';
import type { DevAccount } from '../dev/stack/DevAccount';
import { AuditLogPage } from './pages/audit';
import { BatchesPage } from './pages/batches';
import { goBack, openSection } from './pages/controls';
import { getOperationPath, OperationsPage } from './pages/operations';
import { ProjectsPage } from './pages/projects';
import { RoofDesignerPage } from './pages/roofDesigner';
import { SheetEditorPage } from './pages/sheetLibrary';
import { ProposalPage, SimulationPage, SolarTabPage } from './pages/solar';
import { createClosedBatch, createOpenBatch } from './records/batches';
import { createAtticOperation, createHeatPumpOperation } from './records/operations';
import { createProject } from './records/projects';
import { createRoof } from './records/roofs';
import { createSimulation } from './records/simulations';
import { expect, openApp, setOffline, test } from './support/fixtures';
import { getStackAddresses } from './support/stackAddresses';

const BATCH_CLOSED_SQLSTATE = 'AD001';

/** Opens a project in 69003 whose roof has 10 panels facing south at 30°. */
async function openProjectWithRoof(page: Page, account: DevAccount, subpath = '') {
  const project = await createProject(account);
  await createRoof(account, project.id, { panelCount: 10, tilt: 30, azimuth: 0 });
  await createSimulation(account, project.id);
  await openApp(page, account, `/projects/${project.id}${subpath}`);
}

function updateParamsAsRuntimeRole({ orgId, userId }: DevAccount, operationId: string) {
  return withDatabaseClient(getStackAddresses().databaseUrl, async (client) => {
    await client.query('BEGIN');
    await client.query('SELECT * FROM enter_tenant($1, $2, true)', [orgId, userId]);
    expect((await client.query('SELECT current_user')).rows).toEqual([
      { current_user: 'adret_runtime' },
    ]);
    await client.query("UPDATE operations SET params = '{}' WHERE id = $1", [operationId]);
  });
}

test('1. a new organisation shows the empty state and "+"', async ({ page, account }) => {
  const projects = new ProjectsPage(page);

  await openApp(page, account);

  await expect(projects.emptyState).toBeVisible();
  await expect(projects.newProjectButton).toBeVisible();
});

test('2. a project in 69003 is in zone H1 and appears in the list', async ({ page, account }) => {
  const projects = new ProjectsPage(page);
  await openApp(page, account);

  await projects.newProjectButton.click();
  await projects.fillForm({
    clientName: 'Durand',
    address: '18 rue des Dahlias',
    postcode: '69003',
    householdSize: '3',
    incomeBracket: 'Modest',
  });
  await expect(projects.climateZone).toContainText('H1');
  await projects.saveForm();
  await goBack(page);

  await expect(projects.getCard('Durand')).toContainText('69003');
});

test('3. ten 400 Wp panels facing south give 4.0 kWp and 5,123 kWh', async ({ page, account }) => {
  const [solarTab, designer] = [new SolarTabPage(page), new RoofDesignerPage(page)];
  const simulation = new SimulationPage(page);
  const project = await createProject(account, { postcode: '69003' });
  await openApp(page, account, `/projects/${project.id}`);

  await solarTab.openRoofDesigner();
  await designer.addFace({ tilt: 30, azimuth: 0, panelCount: 10 });
  await designer.save();
  await solarTab.openSimulation();

  await expect(simulation.getFigure('power')).toContainText('4.0 kWp');
  await expect(simulation.getFigure('production')).toContainText('5,123 kWh');
});

test('4. a 50 % shade zone over the whole face halves production', async ({ page, account }) => {
  const [solarTab, designer] = [new SolarTabPage(page), new RoofDesignerPage(page)];
  await openProjectWithRoof(page, account);

  await solarTab.openRoofDesigner();
  await designer.coverFaceWithShade(50);
  await designer.save();
  await solarTab.openSimulation();

  await expect(new SimulationPage(page).getFigure('production')).toContainText('2,562 kWh');
});

test('5. payback shows "—" when savings are 0', async ({ page, account }) => {
  const simulation = new SimulationPage(page);
  await openProjectWithRoof(page, account, '/simulation');
  await expect(simulation.getFigure('payback')).toContainText('years');

  await simulation.fillInputs({ consumption: '0', sellPrice: '0' });

  await expect(simulation.getFigure('payback')).toContainText('—');
});

test('6. Generate PDF makes version 1, then version 2', async ({ page, account }) => {
  const proposal = new ProposalPage(page);
  await openProjectWithRoof(page, account, '/simulation');

  await new SimulationPage(page).generatePdf();
  await expect(proposal.getPreview(1)).toBeVisible();
  await proposal.generatePdf();

  await expect(proposal.getPreview(2)).toBeVisible();
  await expect(proposal.getVersions()).toHaveCount(2);
});

test('7. a very modest household gets the configured factor', async ({ page, account }) => {
  const operations = new OperationsPage(page);
  const project = await createProject(account, { incomeBracket: 'intermediate' });
  await createAtticOperation(account, project.id);
  await openApp(page, account, `/projects/${project.id}/operations`);
  await operations.openOperation('BAR-EN-101');
  await operations.openFactors();
  await new SheetEditorPage(page).saveFactors({ 'Very modest': '1,5' });
  await operations.expectVolume('170,000', '1', '170,000');
  await goBack(page);

  await new ProjectsPage(page).editProject({ incomeBracket: 'Very modest' });
  await operations.openOperation('BAR-EN-101');

  await operations.expectVolume('170,000', '1.5', '255,000');
});

test('8. completion before signature fails a criterion and gives a draft', async ({
  page,
  account,
}) => {
  const operations = new OperationsPage(page);
  const operation = await createHeatPumpOperation(account, (await createProject(account)).id);
  await openApp(page, account, getOperationPath(operation));
  await expect(operations.status).toContainText('Eligible');

  await operations.fillDates({ completedAt: addDays(String(operation.signedAt), -1) });

  await expect(operations.failures.filter({ hasText: /before the signature date/ })).toBeVisible();
  await expect(operations.status).toContainText('Draft');
  await operations.save();
  await expect
    .poll(async () => (await account.getRecord('operation', operation.id)).status)
    .toBe('draft');
});

test("9. a closed batch's operation is locked in the app, the API and SQL", async ({
  page,
  account,
}) => {
  const operation = (await createClosedBatch(account)).operations[0]!;

  await openApp(page, account, getOperationPath(operation));
  const response = await account.sendRequest('PATCH', `/operations/${operation.id}`, {
    params: { heatedAreaM2: 50 },
  });

  await new OperationsPage(page).expectEveryFieldDisabled();
  expect(response.status).toBe(403);
  expect(await response.json()).toMatchObject({ code: 'batch_closed' });
  await expect(updateParamsAsRuntimeRole(account, operation.id)).rejects.toMatchObject({
    code: BATCH_CLOSED_SQLSTATE,
  });
});

test("10. the exported XML has 2 operations and the party's account ID", async ({
  page,
  account,
}) => {
  const { batch, party } = await createClosedBatch(account, ['Dupont', 'Martin']);
  await openApp(page, account, `/batches/${batch.id}`);

  const xml = await new BatchesPage(page).exportXml();

  const { lot } = new XMLParser({ parseTagValue: false }).parse(xml, true);
  expect(lot.operations.operation).toHaveLength(2);
  expect(lot.demandeur.compteRegistre).toBe(party.registryAccountId);
});

test('11. closing offline shows the connection message and leaves the batch open', async ({
  page,
  account,
}) => {
  const batches = new BatchesPage(page);
  const { batch } = await createOpenBatch(account);
  await openApp(page, account, `/batches/${batch.id}`);
  await batches.expectStatus('Open');

  await setOffline(page, true);
  await batches.closeButton.click();

  await expect(batches.offlineMessage.first()).toBeVisible();
  await batches.expectStatus('Open');
  expect((await account.getRecord('batch', batch.id)).status).toBe('open');
});

test('12. renaming the client logs the old and new names', async ({ page, account }) => {
  const auditLog = new AuditLogPage(page);
  const project = await createProject(account, { clientName: 'Dupont' });
  await openApp(page, account, `/projects/${project.id}`);

  await new ProjectsPage(page).editProject({ clientName: 'Lefèvre' });
  await openSection(page, 'Audit Log');

  await expect(auditLog.getChange('Client name').first()).toContainText(/Dupont.*Lefèvre/);
});
