import type { Page } from '@playwright/test';

import { DEMO_EMAILS } from '../../dev/demo/demoAccounts';
import { DevAccount } from '../../dev/stack/DevAccount';
import { expect, openApp, test } from '../support/fixtures';
import { getStackAddresses } from '../support/stackAddresses';
import { captureScreen } from './captureScreen';

const RENDER_DELAY_MS = 1500;

/** Captures the main screens on the demo organisation's data. */
async function captureMainScreens(page: Page, email: string, prefix: string) {
  const account = await DevAccount.create(getStackAddresses().apiUrl, { email });
  const project = (await account.listRecords('project')).find(
    ({ postcode }) => postcode === '69003',
  );
  const isOfProject = ({ projectId }: { projectId: string }) => projectId === project?.id;
  const operation = (await account.listRecords('operation')).find(isOfProject);
  const batch = (await account.listRecords('batch')).find(({ status }) => status === 'validated');
  const projectPath = `/projects/${project?.id}`;
  const pathsByName = {
    projects: '/projects',
    solar: projectPath,
    operations: `${projectPath}/operations`,
    payments: `${projectPath}/payments`,
    roof: `${projectPath}/roof`,
    simulation: `${projectPath}/simulation`,
    operation: `${projectPath}/operation/${operation?.id}`,
    pipeline: '/pipeline',
    batches: '/batches',
    batch: `/batches/${batch?.id}`,
    audit: '/audit',
    settings: '/settings',
  };

  await openApp(page, account);
  await expect(page.getByTestId('project-card').first()).toBeVisible();
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await page.waitForTimeout(RENDER_DELAY_MS);
    await captureScreen(page, `${prefix}-${name}`);
  }
}

test('demo as an admin', ({ page }) => captureMainScreens(page, DEMO_EMAILS.admin, 'demo'));

test('demo as a viewer', ({ page }) => captureMainScreens(page, DEMO_EMAILS.viewer, 'demo-viewer'));

test.describe(() => {
  test.use({ locale: 'en-GB' });

  test('demo in English', ({ page }) =>
    captureMainScreens(page, DEMO_EMAILS.admin, 'demo-english'));
});
