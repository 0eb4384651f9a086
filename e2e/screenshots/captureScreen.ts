import { test, type Page } from '@playwright/test';

const LONGEST_TRANSITION_MS = 400;

/** Writes screenshots/<size>/<name>.png, once transitions have ended. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(LONGEST_TRANSITION_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
