import type { Page } from '@playwright/test';

import type { DevAccount } from '../dev/stack/DevAccount';
import { RoofDesignerPage } from './pages/roofDesigner';
import { dragFingers } from './pages/touch';
import { createProject } from './records/projects';
import { createRoof } from './records/roofs';
import { expect, openApp, setOffline, test } from './support/fixtures';

/** expo-gl's native source throws for these, or implements only part of the last one. */
const NATIVELY_UNSUPPORTED_GL_FUNCTIONS = [
  'clientWaitSync',
  'compressedTexImage2D',
  'fenceSync',
  'getBufferSubData',
  'getFramebufferAttachmentParameter',
  'getRenderbufferParameter',
  'getTexParameter',
  'getUniform',
  'getVertexAttrib',
  'renderbufferStorageMultisample',
  'bufferSubData',
];

async function openEmptyRoof(page: Page, account: DevAccount) {
  const project = await createProject(account);
  await openApp(page, account, `/projects/${project.id}/roof`);
  return new RoofDesignerPage(page);
}

/** Opens a gable of 12 × 9 m with 10 panels on its south face. */
async function openGable(page: Page, account: DevAccount, user = account) {
  const project = await createProject(account);
  await createRoof(account, project.id);
  await openApp(page, user, `/projects/${project.id}/roof`);
  return new RoofDesignerPage(page);
}

/** Opens the gable in plan, with its south face selected by a tap on the canvas. */
async function openSouthFace(page: Page, account: DevAccount) {
  const designer = await openGable(page, account);
  await page.getByRole('radio', { name: 'Plan' }).tap();
  await designer.tapCanvas([0, 100]);
  await expect(designer.paneTitle).toHaveText('Face 1');
  return designer;
}

async function listPanelCounts(account: DevAccount): Promise<number[]> {
  const faces = await account.listRecords('roofFace');
  return faces.sort((a, b) => a.sortIndex - b.sortIndex).map((face) => face.panelCount);
}

for (const [device, viewport] of [
  ['tablet', { width: 1280, height: 800 }],
  ['phone', { width: 390, height: 844 }],
] as const) {
  test(`a gable roof gets a 6 kWp array in at most 12 taps on a ${device}`, async ({
    page,
    account,
  }) => {
    await page.setViewportSize(viewport);
    const designer = await openEmptyRoof(page, account);
    let tapCount = 0;
    await page.exposeFunction('countTap', () => (tapCount += 1));
    await page.evaluate("addEventListener('touchstart', () => countTap(), true)");

    await designer.tapButton('Gable');
    await designer.tapButton('Add');
    await designer.tapButton('Power');
    await page.getByRole('radio', { name: /^6\skWp/ }).tap();
    await designer.tapButton('Apply');
    await expect(designer.powerTotal).toHaveText('6.0 kWp');
    await designer.save();

    await expect(page.getByRole('tab', { name: 'Solar' })).toHaveAttribute('aria-selected', 'true');
    await expect.poll(() => listPanelCounts(account)).toEqual([15, 0]);
    expect(tapCount).toBe(6);
  });
}

test('shade at 50 % over a face of 10 panels halves its production', async ({ page, account }) => {
  const designer = await openEmptyRoof(page, account);
  await designer.addFace({ tilt: 30, azimuth: 0, panelCount: 10 });
  await expect(designer.productionTotal).toHaveText('5,123 kWh/year');

  await designer.coverFaceWithShade(50);

  await expect(designer.productionTotal).toHaveText('2,562 kWh/year');
  await designer.save();
  await expect.poll(() => account.listRecords('shadeZone')).toMatchObject([{ lossPct: 50 }]);
});

test('an L-shaped face is drawn corner by corner, then filled', async ({ page, account }) => {
  const designer = await openEmptyRoof(page, account);
  await designer.tapButton('Draw a face instead');

  // The taps are a few pixels off square, as a finger's are.
  await designer.tapCanvas(
    [-160, 130],
    [161, 133],
    [158, 0],
    [0, 3],
    [2, -130],
    [-157, -128],
    [-160, 130],
  );
  await designer.tapButton('Fill face');

  await expect(designer.paneSubtitle).toHaveText(/^South · 30°/);
  await expect(designer.getHandle('vertex', 5)).toBeVisible();
  await expect(page.getByTestId('face-capacity')).toHaveText(
    `Room for ${await designer.panelTotal.innerText()} panels`,
  );
  await expect(designer.panelTotal).not.toHaveText('0');
});

test('a drawing whose edges cross is refused, and can be corrected', async ({ page, account }) => {
  const designer = await openEmptyRoof(page, account);
  await designer.tapButton('Face');
  await designer.tapCanvas([-150, 100], [150, 100], [-150, -100], [150, -100]);

  await designer.tapButton('Finish');
  await expect(designer.hint).toHaveText('Refused: the edges of a shape must not cross.');

  await designer.tapButton('Undo');
  await designer.tapButton('Finish');
  await expect(designer.paneTitle).toHaveText('Face 1');
});

test('production follows a vertex while it is dragged', async ({ page, account }) => {
  const designer = await openSouthFace(page, account);
  await designer.tapButton('Cover whole face');
  await expect(designer.productionTotal).toHaveText('2,562 kWh/year');
  const [corner, oppositeCorner] = [
    designer.getHandle('vertex', 1),
    designer.getHandle('vertex', 0),
  ];
  const [from, left] = [await designer.getCenter(corner), await designer.getCenter(oppositeCorner)];

  // Halving the lower edge of the zone uncovers a quarter of the face.
  await designer.dragBy(corner, { x: (left.x - from.x) / 2, y: 0 }, async () => {
    await expect(designer.productionTotal).toHaveText('3,202 kWh/year');
  });
});

test('a dragged vertex reshapes the face in one undo step', async ({ page, account }) => {
  const designer = await openSouthFace(page, account);
  const eaveLength = designer.getEdgeLabel(0);

  await designer.dragBy(designer.getHandle('vertex', 1), { x: 90, y: 4 });
  await expect(eaveLength).toHaveText('14.00 m');

  await designer.tapButton('Undo');
  await expect(eaveLength).toHaveText('12.00 m');
  await designer.tapButton('Redo');
  await expect(eaveLength).toHaveText('14.00 m');
});

test('a drag that would cross two edges is refused', async ({ page, account }) => {
  const designer = await openSouthFace(page, account);

  await designer.dragBy(designer.getHandle('vertex', 1), { x: -200, y: -330 });

  await expect(designer.hint).toHaveText('Refused: the edges of a shape must not cross.');
  await expect(designer.getEdgeLabel(0)).toHaveText('12.00 m');
});

test('a vertex is inserted, then deleted', async ({ page, account }) => {
  const designer = await openSouthFace(page, account);

  await designer.tapAt(await designer.getCenter(designer.getHandle('midpoint', 0)));
  await expect(designer.getEdgeLabel(0)).toHaveText('6.00 m');

  await designer.tapButton('Delete corner');
  await expect(designer.getEdgeLabel(0)).toHaveText('12.00 m');
});

test('a typed length resizes the face, and extra panels are flagged', async ({ page, account }) => {
  const designer = await openSouthFace(page, account);

  await designer.tapAt(await designer.getCenter(designer.getEdgeLabel(0)));
  await designer.getField('Length').fill('4,5');
  await designer.tapButton('Apply');

  await expect(designer.getEdgeLabel(2)).toHaveText('4.50 m');
  await expect(page.getByTestId('over-capacity-flag')).toContainText('10 panels, room for 6');
});

test('panels keep clear of a drawn obstacle', async ({ page, account }) => {
  const designer = await openSouthFace(page, account);
  await designer.tapButton('Shade');
  await designer.tapCanvas([-60, 60], [60, 60], [60, 160], [-60, 160], [-60, 60]);

  await designer.dragBy(page.getByRole('slider', { name: 'Loss slider' }), { x: 170, y: 0 });
  await expect(designer.getField('Loss')).toHaveValue('100');
  await designer.tapButton('Back to the face');
  await designer.tapButton('Fill face');

  await expect(designer.panelTotal).toHaveText('12');
});

test('a face is moved by its centre handle', async ({ page, account }) => {
  const designer = await openSouthFace(page, account);
  const before = await designer.getCenter(designer.getHandle('vertex', 0));

  await designer.dragBy(designer.getHandle('move'), { x: 0, y: 70 });

  const after = await designer.getCenter(designer.getHandle('vertex', 0));
  expect(after.x).toBeCloseTo(before.x, -1);
  expect(after.y - before.y).toBeCloseTo(70, -1);
});

test('the dial turns a face to the west', async ({ page, account }) => {
  const designer = await openSouthFace(page, account);

  await designer.dragBy(page.getByRole('slider', { name: 'Compass dial' }), { x: -50, y: 0 });

  await expect(designer.getField('Azimuth')).toHaveValue('90');
  await expect(page.getByTestId('compass-direction')).toHaveText('West');
});

test('one finger orbits, and the compass turns north up again', async ({ page, account }) => {
  const designer = await openGable(page, account);
  const rose = page.getByTestId('compass-rose');
  await expect(rose).toHaveAttribute('style', /rotate\(32deg\)/);

  await designer.dragBy(designer.canvas, { x: 240, y: 0 });
  await expect(rose).toHaveAttribute('style', /rotate\(-[34]\d/);

  await designer.tapButton('Turn north up');
  await expect(rose).toHaveAttribute('style', /rotate\(0deg\)/);
});

test('two fingers zoom and pan, and fit to view returns', async ({ page, account }) => {
  const designer = await openSouthFace(page, account);
  async function measureEave() {
    const left = await designer.getCenter(designer.getHandle('vertex', 0));
    const right = await designer.getCenter(designer.getHandle('vertex', 1));
    return { length: Math.round(right.x - left.x), middle: Math.round((right.x + left.x) / 2) };
  }
  const fitted = await measureEave();
  const at = (offset: number) => ({ x: fitted.middle + offset, y: 250 });

  await dragFingers(page, [
    [at(-200), at(20)],
    [at(200), at(180)],
  ]);
  const moved = await measureEave();
  expect(moved.length).toBeLessThan(0.7 * fitted.length);
  expect(moved.middle).toBeGreaterThan(fitted.middle + 40);

  await designer.tapButton('Fit to view');
  expect(await measureEave()).toEqual(fitted);
});

test('the scene is drawn again after the device is rotated', async ({ page, account }) => {
  const designer = await openGable(page, account);
  await designer.getCenter(designer.canvas);

  await page.setViewportSize({ width: 800, height: 1280 });
  await page.getByRole('button', { name: 'Show the properties' }).waitFor();

  await expect.poll(() => designer.measureTileShare()).toBeGreaterThan(0.03);
});

test('unsaved work survives a restart', async ({ page, account }) => {
  const designer = await openSouthFace(page, account);
  await designer.tapButton('Fill face');
  await expect(designer.panelTotal).toHaveText('18');
  await designer.getCenter(designer.canvas);
  await page.waitForTimeout(500);

  await page.reload();

  await expect(designer.hint).toHaveText('Your unsaved changes were restored.');
  await expect(designer.panelTotal).toHaveText('18');
  expect(await listPanelCounts(account)).toEqual([10, 0]);
});

test('a reshape made offline merges with the tilt that a colleague set', async ({
  page,
  account,
}) => {
  const designer = await openSouthFace(page, account);
  const getSouthFace = async () =>
    (await account.listRecords('roofFace')).find((face) => face.azimuth === 0);
  await setOffline(page, true);
  await account.updateRecord('roofFace', (await getSouthFace())?.id ?? '', { tilt: 45 });

  await designer.dragBy(designer.getHandle('vertex', 1), { x: 90, y: 0 });
  await designer.save();
  await setOffline(page, false);

  await expect
    .poll(getSouthFace)
    .toMatchObject({ tilt: 45, vertices: [{ x: -6 }, { x: 8 }, {}, {}] });
});

test('a viewer selects a face and gets no handle', async ({ page, account }) => {
  const designer = await openGable(page, account, await account.createColleague('viewer'));

  await designer.tapCanvas([-40, -40]);

  await expect(designer.getEdgeLabel(0)).toHaveText('12.00 m');
  await expect(designer.getHandle('vertex', 0)).toHaveCount(0);
});

test('the scene calls no GL function that expo-gl lacks on a device', async ({ page, account }) => {
  const calledNames = new Set<string>();
  await page.exposeFunction('recordGlCall', (name: string) => calledNames.add(name));
  await page.addInitScript(
    (names) => {
      const prototype = WebGL2RenderingContext.prototype;
      for (const name of names) {
        const original = Reflect.get(prototype, name);
        Reflect.set(prototype, name, function (this: unknown, ...parameters: unknown[]) {
          Reflect.get(window, 'recordGlCall')(name);
          return original.apply(this, parameters);
        });
      }
    },
    [...NATIVELY_UNSUPPORTED_GL_FUNCTIONS, 'drawElementsInstanced'],
  );

  const designer = await openSouthFace(page, account);
  await designer.tapButton('Cover whole face');
  await designer.tapButton('Colour faces by yield');
  await designer.save();

  expect([...calledNames]).toEqual(['drawElementsInstanced']);
});
