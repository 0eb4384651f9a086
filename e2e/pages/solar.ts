import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

type FigureName = 'power' | 'production' | 'selfConsumption' | 'savings' | 'payback' | 'roi';

const INPUT_LABELS = {
  consumption: 'Annual consumption',
  daytimeShare: 'Daytime share',
  cost: 'System cost',
  buyPrice: 'Purchase price',
  sellPrice: 'Feed-in price',
  panelPower: 'Panel power',
  systemLoss: 'System loss',
};

type InputName = keyof typeof INPUT_LABELS;

/** The Solar tab of Project Detail. */
export class SolarTabPage {
  constructor(private readonly page: Page) {}

  async openRoofDesigner() {
    await this.page.getByRole('button', { name: /^(Draw the roof|Edit roof)$/ }).click();
  }

  async openSimulation() {
    await this.page.getByRole('button', { name: 'Open simulation' }).click();
    await expect(this.page.getByLabel(INPUT_LABELS.consumption)).toBeVisible();
  }
}

export class SimulationPage {
  constructor(private readonly page: Page) {}

  /** The card of a figure, with its label, value and caption. */
  getFigure(name: FigureName): Locator {
    return this.page.getByTestId(`simulation-${name}`).filter({ visible: true });
  }

  getInput(name: InputName): Locator {
    return this.page.getByRole('textbox', { name: INPUT_LABELS[name] });
  }

  async fillInputs(values: Partial<Record<InputName, string>>) {
    for (const [name, text] of Object.entries(values)) {
      await this.getInput(name as InputName).fill(text);
    }
  }

  async importLinkyFiles(files: { name: string; mimeType: string; buffer: Buffer }[]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.page.getByRole('button', { name: 'Import Linky files' }).click();
    await (await chooser).setFiles(files);
  }

  async save() {
    await this.page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(this.page.getByText('Simulation saved')).toBeVisible();
  }

  /** Opens the Proposal screen. */
  async generatePdf() {
    await this.page.getByRole('button', { name: 'Generate PDF' }).click();
  }
}

export class ProposalPage {
  constructor(private readonly page: Page) {}

  /** The cards of the list, newest first. */
  getVersions(): Locator {
    return this.page.getByTestId('proposal-version').filter({ visible: true });
  }

  /** The viewer, once the PDF of `version` is ready. */
  getPreview(version: number): Locator {
    return this.page.getByTitle(`Preview of version ${version}`, { exact: true });
  }

  async generatePdf() {
    await this.page.getByRole('button', { name: 'Generate PDF' }).click();
  }

  async savePdf() {
    const downloading = this.page.waitForEvent('download');
    await this.page.getByRole('button', { name: 'Save to files' }).click();
    const download = await downloading;
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
}
