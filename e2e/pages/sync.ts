import { expect, type Locator, type Page } from '@playwright/test';

import { confirmDialog } from './controls';

/** The sync indicator and the Sync screen, in English on a tablet. */
export class SyncPage {
  readonly indicator: Locator;
  readonly pendingMarks: Locator;
  readonly pendingEdits: Locator;
  readonly failedEdits: Locator;

  constructor(private readonly page: Page) {
    this.indicator = page.getByRole('navigation').getByRole('button', { name: /^Sync: / });
    this.pendingMarks = page.getByRole('img', { name: 'Not sent yet' });
    this.pendingEdits = page.getByTestId('pending-edit').filter({ visible: true });
    this.failedEdits = page.getByTestId('failed-edit').filter({ visible: true });
  }

  async expectStatus(status: string) {
    await expect(this.indicator).toHaveAccessibleName(`Sync: ${status}`);
  }

  async waitUntilUpToDate() {
    await this.expectStatus('Up to date');
  }

  async open() {
    await this.indicator.click();
    await expect(this.page.getByTestId('sync-status')).toBeVisible();
  }

  async discardEdit(edit: Locator) {
    await edit.getByRole('button', { name: /^Discard/ }).click();
    await confirmDialog(this.page, 'Discard');
  }
}
