import type { Page } from '@playwright/test';

import { confirmDialog, openSection } from './controls';

export class SettingsPage {
  constructor(private readonly page: Page) {}

  /** Opens Settings from the rail, then the entry whose title is `title`. */
  async openEntry(title: string): Promise<void> {
    await openSection(this.page, 'Settings');
    await this.page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  }

  async signOut(): Promise<void> {
    await this.openEntry('Sign out');
    await confirmDialog(this.page, 'Sign out');
  }
}
