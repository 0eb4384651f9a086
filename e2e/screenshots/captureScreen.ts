import { test, type Page } from '@playwright/test';

import { scaleText } from './scaleText';

const LONGEST_TRANSITION_MS = 400;
const RELAYOUT_DELAY_MS = 300;

/** Writes screenshots/<project>/<name>.png, once transitions have ended. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { project } = test.info();
  const path = `screenshots/${project.name}/${name}.png`;
  const fontScale: number | undefined = project.metadata.fontScale;

  await page.waitForTimeout(LONGEST_TRANSITION_MS);
  if (fontScale === undefined) {
    await page.screenshot({ path });
    return;
  }
  const restoreText = await scaleText(page, fontScale);
  await page.waitForTimeout(RELAYOUT_DELAY_MS);
  await page.screenshot({ path });
  await restoreText();
}
