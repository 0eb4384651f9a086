import type { Page } from '@playwright/test';

import { choosePill, confirmDialog, getButton, getField, openSection } from './controls';

export class SettingsPage {
  constructor(private readonly page: Page) {}

  /** Opens Settings from the rail, then the entry whose title is `title`. */
  async openEntry(title: string): Promise<void> {
    await openSection(this.page, 'Settings');
    await this.page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  }

  async invite(email: string, role: string): Promise<void> {
    await getButton(this.page, 'Invite').click();
    await getField(this.page, 'Email').fill(email);
    await choosePill(this.page, 'Role', role);
    await confirmDialog(this.page, 'Send invitation');
  }

  /** Chooses an action in the menu of a member or an invitation. */
  async chooseAction(email: string, action: string): Promise<void> {
    await getButton(this.page, `Actions for ${email}`).click();
    await this.page.getByRole('menuitem', { name: action }).click();
  }

  async changeRole(email: string, role: string): Promise<void> {
    await this.chooseAction(email, 'Change role');
    await choosePill(this.page, 'Role', role);
    await confirmDialog(this.page, 'Save');
  }

  async chooseLogo(buttonName = 'Choose an image'): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await getButton(this.page, buttonName).click();
    await (await chooser).setFiles('assets/icon.png');
  }

  async signOut(): Promise<void> {
    await this.openEntry('Sign out');
    await confirmDialog(this.page, 'Sign out');
  }
}
