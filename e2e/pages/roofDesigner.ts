import { expect, type Locator, type Page } from '@playwright/test';

import type { Point2 } from '@/domain/roof/types';

import { dragFingers } from './touch';

/** The open Roof Designer. Positions are in page pixels, and every touch is a real touch event. */
export class RoofDesignerPage {
  readonly canvas: Locator;
  readonly hint: Locator;
  readonly paneTitle: Locator;
  readonly paneSubtitle: Locator;
  readonly panelTotal: Locator;
  readonly powerTotal: Locator;
  readonly productionTotal: Locator;

  constructor(private readonly page: Page) {
    this.canvas = page.getByTestId('roof-canvas');
    this.hint = page.getByTestId('roof-hint');
    this.paneTitle = page.getByTestId('pane-title');
    this.paneSubtitle = page.getByTestId('pane-subtitle');
    this.panelTotal = page.getByTestId('total-panels');
    this.powerTotal = page.getByTestId('total-power');
    this.productionTotal = page.getByTestId('total-production');
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getHandle(kind: 'vertex' | 'midpoint' | 'move', index = 0): Locator {
    return this.page.getByTestId(`handle-${kind}-${index}`);
  }

  getEdgeLabel(edgeIndex: number): Locator {
    return this.page.getByTestId(`edge-label-${edgeIndex}`);
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).tap();
  }

  /** Adds a mono-pitch roof, which is a single face, and leaves it selected. */
  async addFace({ tilt, azimuth, panelCount }: Record<'tilt' | 'azimuth' | 'panelCount', number>) {
    await this.tapButton('Building');
    await this.page.getByRole('radio', { name: 'Mono-pitch' }).tap();
    await this.tapButton('Add');
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
    await this.getField('Tilt').fill(String(tilt));
    await this.getField('Azimuth').fill(String(azimuth));
    await this.getField('Panel count').fill(String(panelCount));
  }

  /** Covers the selected face, or else the first one. */
  async coverFaceWithShade(lossPct: number): Promise<void> {
    if (!(await this.paneTitle.innerText()).startsWith('Face')) await this.tapButton(/^Face 1,/);
    await this.tapButton('Cover whole face');
    await this.getField('Loss').fill(String(lossPct));
  }

  async save(): Promise<void> {
    await this.tapButton('Save');
    await expect(this.canvas).toHaveCount(0);
  }

  /** Returns the centre of `element`, once the camera and the sheet have stopped moving. */
  async getCenter(element: Locator): Promise<Point2> {
    let previous = '';
    let center = { x: NaN, y: NaN };
    await expect(async () => {
      const isBusy = (await this.canvas.getAttribute('aria-busy')) === 'true';
      const box = await element.boundingBox();
      const isStable = JSON.stringify(box) === previous;
      previous = JSON.stringify(box);
      if (!box || isBusy || !isStable) throw new Error('The element is still moving');
      center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    }).toPass({ intervals: [100] });
    return center;
  }

  /** Returns the share of the canvas that has the terracotta colour of the tiles. */
  async measureTileShare(): Promise<number> {
    const screenshot = await this.canvas.screenshot();
    return this.page.evaluate(async (base64) => {
      const response = await fetch(`data:image/png;base64,${base64}`);
      const image = await createImageBitmap(await response.blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context?.drawImage(image, 0, 0);
      const channels = context?.getImageData(0, 0, image.width, image.height).data ?? [];
      let tileCount = 0;
      for (let index = 0; index < channels.length; index += 4) {
        if ((channels[index] ?? 0) > 1.4 * (channels[index + 1] ?? 0)) tileCount += 1;
      }
      return tileCount / (image.width * image.height);
    }, screenshot.toString('base64'));
  }

  async tapAt({ x, y }: Point2): Promise<void> {
    await this.page.touchscreen.tap(x, y);
  }

  /** Taps each of `offsets` from the centre of the canvas. */
  async tapCanvas(...offsets: [x: number, y: number][]): Promise<void> {
    const center = await this.getCenter(this.canvas);
    for (const [x, y] of offsets) await this.tapAt({ x: center.x + x, y: center.y + y });
  }

  async dragBy(element: Locator, offset: Point2, beforeRelease?: () => Promise<void>) {
    const from = await this.getCenter(element);
    await dragFingers(
      this.page,
      [[from, { x: from.x + offset.x, y: from.y + offset.y }]],
      beforeRelease,
    );
  }
}
