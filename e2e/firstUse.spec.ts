// The two main jobs, from the sign-in screen, with no record made through the API.
import type { Page } from '@playwright/test';

import { addDays, getToday } from '@/domain/dates';

import { BatchesPage, ObligatedPartiesPage } from './pages/batches';
import { openSection } from './pages/controls';
import { OperationsPage } from './pages/operations';
import { readPdfPages } from './pages/pdfText';
import { ProjectsPage } from './pages/projects';
import { RoofDesignerPage } from './pages/roofDesigner';
import { SettingsPage } from './pages/settings';
import { generateEmail, SignInPage } from './pages/signIn';
import { ProposalPage, SimulationPage, SolarTabPage } from './pages/solar';
import { expect, test } from './support/fixtures';

async function signUpAndCreateProject(page: Page) {
  const signIn = new SignInPage(page);
  await signIn.signInWithCode(generateEmail());
  await signIn.createOrganisation('Soleil du Rhône', '123 456 782');
  await new ProjectsPage(page).createProject({
    clientName: 'Durand',
    postcode: '69003',
    incomeBracket: 'Very modest',
  });
}

test('a new user takes a client to a proposal PDF', async ({ page }) => {
  const [solarTab, designer] = [new SolarTabPage(page), new RoofDesignerPage(page)];
  const [simulation, proposal] = [new SimulationPage(page), new ProposalPage(page)];
  await signUpAndCreateProject(page);

  await solarTab.openRoofDesigner();
  await designer.addFace({ tilt: 30, azimuth: 0, panelCount: 10 });
  await designer.save();
  await solarTab.openSimulation();
  await simulation.fillInputs({ consumption: '4500', cost: '9000' });
  await simulation.generatePdf();
  await expect(proposal.getPreview(1)).toBeVisible();

  const text = readPdfPages((await proposal.savePdf()).bytes).join(' ');
  expect(text).toContain('Durand');
  expect(text).toContain('5 123');
});

test('a new user takes a heat pump to an exported batch', async ({ page }) => {
  const [operations, batches] = [new OperationsPage(page), new BatchesPage(page)];
  await signUpAndCreateProject(page);

  await new ProjectsPage(page).openTab('Operations');
  await operations.startOperation('BAR-TH-171');
  await operations.fillDates({ signedAt: '2026-12-01', completedAt: addDays(getToday(), -1) });
  await operations.fillHeatPump();
  await operations.expectVolume('109,080', '5', '545,400');
  await operations.save();

  await new SettingsPage(page).openEntry('Obligated parties');
  await new ObligatedPartiesPage(page).createParty();
  await openSection(page, 'Batches');
  await batches.createBatch();
  await batches.closeBatch();

  expect(await batches.exportXml()).toContain('>545400<');
  await batches.expectStatus('Exported');
});
