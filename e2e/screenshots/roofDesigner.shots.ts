import type { Page } from '@playwright/test';

import type { DevAccount } from '../../dev/stack/DevAccount';
import { RoofDesignerPage } from '../pages/roofDesigner';
import { createProject } from '../records/projects';
import { createRoof } from '../records/roofs';
import { openApp, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const CLIENT = { clientName: 'Marchand', clientFirstName: 'Élodie' };

/** A two-storey house with a hip roof and a tree's shade on one corner. */
async function createHouse(account: DevAccount): Promise<string> {
  const { id } = await createProject(account, CLIENT);
  const house = { shape: 'hip', lengthM: 15, widthM: 10, tilt: 35, eaveHeightM: 5.6 } as const;
  const [mainFace] = await createRoof(account, id, { ...house, panelCount: 14 });
  await account.createRecord('shadeZone', {
    roofFaceId: mainFace?.id,
    name: 'Tilleul',
    lossPct: 40,
    vertices: [
      { x: 11.5, y: 0 },
      { x: 15, y: 0 },
      { x: 12.5, y: 3.05 },
      { x: 11.2, y: 1.8 },
    ],
  });
  return id;
}

async function showList(page: Page, designer: RoofDesignerPage) {
  await designer.getCenter(designer.canvas);
  const expandButton = page.getByRole('button', { name: 'Afficher les réglages' });
  if (await expandButton.isVisible()) await expandButton.tap();
}

test('a new roof', async ({ page, account }) => {
  const project = await createProject(account, CLIENT);
  const designer = new RoofDesignerPage(page);
  await openApp(page, account, `/projects/${project.id}/roof`);
  await designer.canvas.waitFor();
  await captureScreen(page, 'roof-designer-empty');

  await designer.tapButton('Deux pans');
  await captureScreen(page, 'roof-designer-preset');
  await designer.tapButton('Ajouter');
  await designer.getCenter(designer.canvas);
  await captureScreen(page, 'roof-designer-building');

  await designer.tapButton('Puissance');
  await page.getByRole('radio', { name: /^6\skWc/ }).tap();
  await captureScreen(page, 'roof-designer-power');
  await designer.tapButton('Appliquer');
  await captureScreen(page, 'roof-designer-gable');

  await designer.tapButton('Pan');
  await designer.tapCanvas([-90, 170], [90, 170], [90, 120]);
  await captureScreen(page, 'roof-designer-drawing');
});

test('an existing roof', async ({ page, account }) => {
  const designer = new RoofDesignerPage(page);
  await openApp(page, account, `/projects/${await createHouse(account)}/roof`);
  await designer.getCenter(designer.canvas);
  await captureScreen(page, 'roof-designer');

  await designer.tapButton('Colorer les pans selon le productible');
  await captureScreen(page, 'roof-designer-yield');
  await designer.tapButton('Colorer les pans selon le productible');

  await showList(page, designer);
  await designer.tapButton(/^Pan 1,/);
  await captureScreen(page, 'roof-designer-face');

  await page.getByRole('radio', { name: 'Plan' }).tap();
  await designer.getField('Nombre de panneaux').fill('30');
  await designer.getField('Azimut').fill('270');
  await designer.getCenter(designer.canvas);
  await captureScreen(page, 'roof-designer-plan-errors');

  await designer.tapButton(/^Tilleul,/);
  await captureScreen(page, 'roof-designer-zone');
  await designer.tapButton(/^Côté 1/);
  await captureScreen(page, 'roof-designer-edge');
});

test('several buildings', async ({ page, account }) => {
  const projectId = await createHouse(account);
  const garage = { shape: 'flat', lengthM: 7, widthM: 7, center: { x: 10.7, y: 0 } } as const;
  await createRoof(account, projectId, { ...garage, panelCount: 6 });
  const designer = new RoofDesignerPage(page);
  await openApp(page, account, `/projects/${projectId}/roof`);
  await showList(page, designer);
  await captureScreen(page, 'roof-designer-buildings');
});

test('a viewer', async ({ page, account }) => {
  const designer = new RoofDesignerPage(page);
  const projectId = await createHouse(account);
  await openApp(page, await account.createColleague('viewer'), `/projects/${projectId}/roof`);
  await showList(page, designer);
  await designer.tapButton(/^Pan 1,/);
  await captureScreen(page, 'roof-designer-viewer');
});
