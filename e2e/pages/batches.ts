import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { confirmDialog, fillFields, getButton, getVisibleText, selectOption } from './controls';

function getVisibleByTestId(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

/** Taps `button`, and returns the file that the app saves. */
export async function saveFileWith(button: Locator): Promise<{ name: string; content: Buffer }> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** The list and the form of obligated parties, in English. */
export class ObligatedPartiesPage {
  readonly cards: Locator;

  constructor(private readonly page: Page) {
    this.cards = getVisibleByTestId(page, 'party-card');
  }

  /** From the list, which it returns to. */
  async createParty({ name = 'Énergies du Sud', registryAccountId = '0042OB', price = '8' } = {}) {
    await getButton(this.page, 'New obligated party').click();
    await fillFields(this.page, {
      Name: name,
      SIREN: '552 081 317',
      'Registry account ID': registryAccountId,
      'Standard price': price,
    });
    await getButton(this.page, 'Save').click();
    await expect(this.cards.filter({ hasText: name })).toBeVisible();
  }
}

/** Batches, New batch and Batch Detail, in English. */
export class BatchesPage {
  readonly cards: Locator;
  readonly runningTotal: Locator;
  readonly status: Locator;
  readonly total: Locator;
  readonly expectedAmount: Locator;
  readonly balance: Locator;
  readonly operationRows: Locator;
  readonly closeButton: Locator;
  readonly exportXmlButton: Locator;
  readonly offlineMessage: Locator;

  constructor(private readonly page: Page) {
    this.cards = getVisibleByTestId(page, 'batch-card');
    this.runningTotal = getVisibleByTestId(page, 'running-total');
    this.status = getVisibleByTestId(page, 'batch-status');
    this.total = getVisibleByTestId(page, 'batch-total');
    this.expectedAmount = getVisibleByTestId(page, 'batch-expected');
    this.balance = getVisibleByTestId(page, 'batch-balance');
    this.operationRows = getVisibleByTestId(page, 'operation-row');
    this.closeButton = getButton(page, 'Close batch').first();
    this.exportXmlButton = getButton(page, 'Export XML');
    this.offlineMessage = getVisibleText(page, 'Connect to close or export');
  }

  /** From the list. Takes every available operation and ends on Batch Detail. */
  async createBatch(partyName = 'Énergies du Sud') {
    await getButton(this.page, 'New batch').click();
    await selectOption(this.page, 'Obligated party', partyName);
    await this.page.getByRole('checkbox', { name: /^Select all/ }).click();
    await getButton(this.page, 'Create batch').click();
    await this.expectStatus('Open');
  }

  async expectStatus(status: 'Open' | 'Closed' | 'Exported' | 'Validated' | 'Paid') {
    await expect(this.status).toContainText(status);
  }

  async closeBatch() {
    await this.closeButton.click();
    await confirmDialog(this.page, 'Close batch');
    await this.expectStatus('Closed');
  }

  /** Returns the text of the saved file. */
  async exportXml(): Promise<string> {
    return (await saveFileWith(this.exportXmlButton)).content.toString('utf8');
  }

  async recordSettlement(amount: string, reference: string) {
    await getButton(this.page, 'Record settlement').click();
    await fillFields(this.page, { Amount: amount, Reference: reference });
    await confirmDialog(this.page, 'Save');
  }

  async chooseOperationAction(clientName: string, action: string) {
    const row = this.operationRows.filter({ hasText: clientName });
    await row.getByRole('button', { name: /^Actions for/ }).click();
    await this.page.getByRole('menuitem', { name: action }).click();
  }
}
