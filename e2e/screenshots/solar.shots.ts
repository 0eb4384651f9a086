import type { Page } from '@playwright/test';

import type { DevAccount } from '../../dev/stack/DevAccount';
import { createProject } from '../records/projects';
import { createRoof } from '../records/roofs';
import { createLoadCurveFile, createSimulation } from '../records/simulations';
import { expect, openApp, setOffline, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

/** Chromium's PDF viewer gives no sign that it has drawn a page. */
const PDF_VIEWER_START_MS = 3000;

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

async function createStudiedProject(account: DevAccount) {
  const project = await createProject(account, { clientName: 'Lefèvre', clientFirstName: 'Anne' });
  const [face] = await createRoof(account, project.id, { azimuth: 20, panelCount: 10 });
  const vertices = [
    { x: 0, y: 0 },
    { x: 3, y: 0 },
    { x: 2, y: 3 },
    { x: 0, y: 3.5 },
  ];
  await account.createRecord('shadeZone', { roofFaceId: face!.id, vertices, lossPct: 40 });
  await createSimulation(account, project.id, { consumptionKWh: 9200, systemCost: '7900' });
  return project;
}

test('without a roof', async ({ page, account }) => {
  const project = await createProject(account);
  await openApp(page, account, `/projects/${project.id}`);
  await expect(getButton(page, 'Dessiner la toiture')).toBeVisible();
  await captureScreen(page, 'solar-tab-empty');

  await page.goto(`/projects/${project.id}/simulation`);
  await expect(page.getByText('Aucun panneau à simuler').last()).toBeVisible();
  await captureScreen(page, 'simulation-blocked');
});

test('before the financial inputs', async ({ page, account }) => {
  const project = await createProject(account);
  await createRoof(account, project.id, { shape: 'hip' });
  await openApp(page, account, `/projects/${project.id}`);
  await expect(getButton(page, 'Ouvrir la simulation')).toBeVisible();
  await captureScreen(page, 'solar-tab-roof');

  await getButton(page, 'Ouvrir la simulation').click();
  await getButton(page, 'Générer le PDF').click();
  await captureScreen(page, 'simulation-missing-inputs');
});

test('a complete simulation', async ({ page, account }) => {
  const project = await createStudiedProject(account);
  await openApp(page, account, `/projects/${project.id}/simulation`);
  await expect(page.getByRole('heading', { name: 'Pertes par pan' })).toBeVisible();
  await captureScreen(page, 'simulation');

  await getButton(page, /^Juillet/).click();
  await scrollToHeading(page, 'Production mensuelle');
  await captureScreen(page, 'simulation-charts');
  await scrollToHeading(page, 'Journées types');
  await captureScreen(page, 'simulation-losses');
});

test('a Linky import', async ({ page, account }) => {
  const project = await createStudiedProject(account);
  await openApp(page, account, `/projects/${project.id}/simulation`);
  const importFile = async (file: ReturnType<typeof createLoadCurveFile>) => {
    const chooser = page.waitForEvent('filechooser');
    await getButton(page, 'Importer depuis Linky').click();
    await (await chooser).setFiles(file);
  };

  const buffer = Buffer.from('Date;Valeur (en kWh)\n06/01/2025;12,4');
  await importFile({ name: 'Enedis_Conso_Jour.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText('Enedis_Conso_Jour.csv')).toBeVisible();
  await scrollToHeading(page, 'Foyer');
  await captureScreen(page, 'simulation-linky-refused');

  await importFile(createLoadCurveFile('Enedis_Conso_Heure.csv', 75, 900));
  await expect(page.getByTestId('load-curve')).toBeVisible();
  await scrollToHeading(page, 'Foyer');
  await captureScreen(page, 'simulation-linky');

  await setOffline(page, true);
  await expect(getButton(page, 'Remplacer les fichiers')).toBeDisabled();
  await captureScreen(page, 'simulation-offline');
});

test('proposals', async ({ page, account }) => {
  const project = await createStudiedProject(account);
  await openApp(page, account, `/projects/${project.id}`);
  await getButton(page, 'Générer le PDF').click();
  await expect(page.getByTitle('Aperçu de la version 1')).toBeVisible();
  await page.waitForTimeout(PDF_VIEWER_START_MS);
  await captureScreen(page, 'proposal');

  await account.updateRecord('simulation', project.id, { systemCost: '7400' });
  await expect(page.getByText(/ont changé depuis cette version/)).toBeVisible();
  await captureScreen(page, 'proposal-outdated');

  await setOffline(page, true);
  await getButton(page, 'Générer le PDF').click();
  await expect(page.getByText('En attente du serveur')).toBeVisible();
  await captureScreen(page, 'proposal-offline');

  await setOffline(page, false);
  await expect(page.getByTitle('Aperçu de la version 2')).toBeVisible();
  await getButton(page, /^Version 2/).click();
  await captureScreen(page, 'proposal-versions');

  await page.goto(`/projects/${project.id}`);
  await expect(page.getByTestId('proposal-version')).toHaveCount(2);
  await captureScreen(page, 'solar-tab');
  await scrollToHeading(page, 'Propositions');
  await captureScreen(page, 'solar-tab-proposals');
});

test('as a viewer', async ({ page, account }) => {
  const project = await createStudiedProject(account);
  const viewer = await account.createColleague('viewer');
  await openApp(page, viewer, `/projects/${project.id}/simulation`);
  await expect(page.getByRole('heading', { name: 'Pertes par pan' })).toBeVisible();
  await captureScreen(page, 'simulation-viewer');

  await page.goto(`/projects/${project.id}/proposal`);
  await expect(page.getByText('Aucune proposition').last()).toBeVisible();
  await captureScreen(page, 'proposal-empty');
});

test.describe('in English', () => {
  test.use({ locale: 'en-GB' });

  test('a simulation', async ({ page, account }) => {
    const project = await createStudiedProject(account);
    await openApp(page, account, `/projects/${project.id}/simulation`);
    await expect(page.getByRole('heading', { name: 'Monthly production' })).toBeVisible();
    await captureScreen(page, 'simulation-english');
  });
});
