// The loading and failed states that the other files do not reach.
import type { Route } from '@playwright/test';

import { getButton } from '../pages/controls';
import { createProject } from '../records/projects';
import { createRoof } from '../records/roofs';
import { createSimulation } from '../records/simulations';
import { expect, openApp, test } from '../support/fixtures';
import { getStackAddresses } from '../support/stackAddresses';
import { captureScreen } from './captureScreen';
import { stallDownload } from './stallDownload';

test('screens during the first download', async ({ page, account }) => {
  const projectPath = `/projects/${(await createProject(account)).id}`;
  const pathsByName = {
    solar: projectPath,
    operations: `${projectPath}/operations`,
    payments: `${projectPath}/payments`,
    pipeline: '/pipeline',
    batches: '/batches',
    audit: '/audit',
  };
  await stallDownload(page, 'operation');
  await page.route('**/audit-entries*', () => undefined);
  await openApp(page, account);
  await expect(page.getByTestId('project-card')).toBeVisible();

  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureScreen(page, `loading-${name}`);
  }
});

test('an audit log that cannot be read', async ({ page, account }) => {
  await page.route('**/audit-entries*', (route) => route.abort());
  await openApp(page, account, '/audit');
  await expect(getButton(page, 'Réessayer')).toBeVisible();
  await captureScreen(page, 'failed-audit');
});

test('a proposal that cannot be printed', async ({ page, account }) => {
  const project = await createProject(account);
  await createRoof(account, project.id);
  await createSimulation(account, project.id);
  const printRoute = new Promise<Route>((resolve) => {
    void page.route(`${getStackAddresses().printerUrl}/`, resolve);
  });
  await openApp(page, account, `/projects/${project.id}/simulation`);

  await getButton(page, 'Générer le PDF').click();
  await expect(page.getByText('Création du PDF')).toBeVisible();
  await captureScreen(page, 'loading-proposal');

  await (await printRoute).abort();
  await expect(getButton(page, 'Réessayer')).toBeVisible();
  await captureScreen(page, 'failed-proposal');
});
