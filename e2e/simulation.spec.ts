import type { Page } from '@playwright/test';

import { dragFingers } from './pages/touch';
import { createProject } from './records/projects';
import { createRoof } from './records/roofs';
import { expect, openApp, test } from './support/fixtures';

test.use({ viewport: { width: 390, height: 844 } });

async function getMonthCenter(page: Page, monthName: string) {
  const column = page.getByRole('button', { name: `${monthName}:` });
  await column.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await column.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('a slide across the monthly chart selects the month under the finger', async ({
  page,
  account,
}) => {
  const project = await createProject(account);
  await createRoof(account, project.id);
  await openApp(page, account, `/projects/${project.id}/simulation`);

  await dragFingers(page, [
    [await getMonthCenter(page, 'February'), await getMonthCenter(page, 'September')],
  ]);

  await expect(page.getByTestId('monthly-values')).toContainText('September');
});
