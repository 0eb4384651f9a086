import { expect, type Locator, type Page } from '@playwright/test';

import { createFormatter } from '@/domain/format';

import { choosePill, fillFields, getButton, getField, selectOption } from './controls';

/** YYYY-MM-DD dates. An empty string clears the field. */
export interface OperationDates {
  visitedAt?: string;
  incentiveOfferedAt?: string;
  signedAt?: string;
  worksStartedAt?: string;
  completedAt?: string;
}

function toTypedDate(date: string | undefined): string | undefined {
  return date && createFormatter('en').numericDate(date);
}

export function getOperationPath(operation: { id: string; projectId: string }): string {
  return `/projects/${operation.projectId}/operation/${operation.id}`;
}

/** The Operations tab of a project and the Operation Editor, in English on a tablet. */
export class OperationsPage {
  readonly baseCumac: Locator;
  readonly precarityFactor: Locator;
  readonly finalCumac: Locator;
  readonly status: Locator;
  readonly failures: Locator;
  readonly warnings: Locator;
  readonly passes: Locator;
  readonly cards: Locator;
  readonly saveButton: Locator;

  constructor(private readonly page: Page) {
    this.baseCumac = this.getByTestId('base-cumac');
    this.precarityFactor = this.getByTestId('precarity-factor');
    this.finalCumac = this.getByTestId('final-cumac');
    this.status = this.getByTestId('operation-status');
    this.failures = this.getByTestId('check-fail');
    this.warnings = this.getByTestId('check-warning');
    this.passes = this.getByTestId('check-pass');
    this.cards = this.getByTestId('operation-card');
    this.saveButton = getButton(page, 'Save');
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async startOperation(sheetCode: string) {
    await getButton(this.page, 'Add an operation').click();
    await selectOption(this.page, 'Sheet', sheetCode);
  }

  async openOperation(sheetCode: string) {
    await this.cards.filter({ hasText: sheetCode }).click();
    await expect(this.status).toBeVisible();
  }

  async fillDates(dates: OperationDates) {
    await fillFields(this.page, {
      'Technical visit date': toTypedDate(dates.visitedAt),
      'Premium offer date': toTypedDate(dates.incentiveOfferedAt),
      'Signature date': toTypedDate(dates.signedAt),
      'Works start date': toTypedDate(dates.worksStartedAt),
      'Completion date': toTypedDate(dates.completedAt),
    });
  }

  /** An approved air/water heat pump of Etas 130 % that heats 100 m² and replaces an oil boiler. */
  async fillHeatPump() {
    const { page } = this;
    await fillFields(page, { 'Heated area': '100', 'Seasonal efficiency (Etas)': '130' });
    await choosePill(page, 'Use', 'Heating only');
    await choosePill(page, 'Emitters', 'At least one radiator');
    await selectOption(page, 'Controller class', 'VI');
    await choosePill(page, 'Sizing note given to the client', 'Yes');
    await choosePill(page, 'Product information sheet on file', 'Yes');
    await choosePill(page, 'Combined with another heating system', 'No');
    await choosePill(page, 'Replaced heating', 'Oil');
    await choosePill(page, 'Approved model', 'Yes');
  }

  async fillAttic(insulatedArea = '100') {
    await fillFields(this.page, { 'Insulated area': insulatedArea, 'Thermal resistance R': '7' });
    await choosePill(this.page, 'Insulated part', 'Attic floor');
  }

  /** Opens the factors of the operation's sheet version in the Sheet Library. */
  async openFactors() {
    await getButton(this.page, 'Set the factors by bracket').click();
  }

  async save() {
    await this.saveButton.click();
    await expect(this.status).toBeHidden();
  }

  async expectVolume(baseCumac: string, precarityFactor: string, finalCumac: string) {
    await expect(this.baseCumac).toHaveText(`Base kWh cumac${baseCumac}`);
    await expect(this.precarityFactor).toHaveText(`Precarity factor× ${precarityFactor}`);
    await expect(this.finalCumac).toHaveText(`Final kWh cumac= ${finalCumac}`);
  }

  async expectEveryFieldDisabled() {
    await expect(getField(this.page, 'Signature date')).toBeVisible();
    for (const textbox of await this.page.getByRole('textbox').all()) {
      await expect(textbox).not.toBeEditable();
    }
    const choices = this.page.getByRole('radio').or(this.page.getByRole('combobox'));
    for (const choice of await choices.all()) await expect(choice).toBeDisabled();
    await expect(this.saveButton).toBeHidden();
  }
}
