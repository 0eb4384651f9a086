import { expect, type Page } from '@playwright/test';

import { confirmDialog, fillFields, getButton, getVisibleText } from './controls';

type BracketLabel = 'Very modest' | 'Modest' | 'Intermediate' | 'High';

/** A sheet version or its factors, in English. */
export class SheetEditorPage {
  constructor(private readonly page: Page) {}

  async fillFactors(factors: Partial<Record<BracketLabel, string>>) {
    await fillFields(
      this.page.getByTestId('factor-rule').filter({ visible: true }).last(),
      factors,
    );
  }

  /** Opens the confirmation, which counts the operations that will change. */
  async requestSave() {
    await getButton(this.page, 'Save').click();
  }

  async confirmSave() {
    await confirmDialog(this.page, 'Save');
    await expect(getVisibleText(this.page, 'Sheet saved')).toBeVisible();
  }

  /** Ends on the screen that opened the sheet. */
  async saveFactors(factors: Partial<Record<BracketLabel, string>>) {
    await this.fillFactors(factors);
    await this.requestSave();
    await this.confirmSave();
  }
}
