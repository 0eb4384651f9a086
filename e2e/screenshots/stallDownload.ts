import type { Page } from '@playwright/test';

import type { PullPage } from '@/api/generated/schema';

/** Makes the download of `entity` look like the first third of a long one, which then stalls. */
export async function stallDownload(page: Page, entity: string) {
  await page.route(new RegExp(`/sync\\?.*entities=${entity}`), async (route) => {
    if (route.request().url().includes('since=')) return;
    const response = await route.fetch();
    const json = (await response.json()) as PullPage;
    await route.fulfill({ response, json: { ...json, hasMore: true, remainingCount: 9 } });
  });
}
