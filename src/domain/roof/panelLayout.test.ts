import {
  createRectangle,
  createSampleFace,
  createSampleZone,
  toPoints,
} from '../../../dev/testing/roofSamples';
import { getBounds, getRectangleCenter } from './polygon';
import { evaluateFace } from './roofModel';

function layOut(fields: Parameters<typeof createSampleFace>[0], panelWp = 400) {
  return evaluateFace(createSampleFace(fields), panelWp);
}

test('a face of 8 × 5 m holds 2 rows of 6 in portrait and 3 rows of 4 in landscape', () => {
  const countRows = (panelOrientation: 'portrait' | 'landscape') => {
    const { panels } = layOut({ panelCount: 99, panelOrientation });
    return [new Set(panels.map(({ y }) => y)).size, panels.length];
  };
  expect([countRows('portrait'), countRows('landscape')]).toEqual([
    [2, 12],
    [3, 12],
  ]);
});

test('a panel fits a face of exactly its size when there is no setback', () => {
  expect(layOut({ outline: createRectangle(0, 0, 1.134, 1.722), setbackM: 0 }).capacity).toBe(1);
});

test('a setback wider than the face leaves no room', () => {
  expect(layOut({ setbackM: 5, panelCount: 4 })).toMatchObject({ capacity: 0, panels: [] });
});

test('more powerful panels are longer', () => {
  expect(layOut({ panelCount: 1 }, 550).panels[0]).toMatchObject({ width: 1.134, height: 2.278 });
});

test('an L-shaped face has panels in both arms and none in the notch', () => {
  const outline = toPoints([0, 0], [10, 0], [10, 4], [5, 4], [5, 9], [0, 9]);
  const { panels } = layOut({ outline, panelCount: 99 });

  expect(panels.some(({ x }) => x > 5)).toBe(true);
  expect(panels.some(({ y }) => y > 4)).toBe(true);
  expect(panels.filter(({ x, y, width, height }) => x + width > 5 && y + height > 4)).toEqual([]);
});

test('a zone at 100 % that is smaller than a panel still displaces it', () => {
  const zones = [createSampleZone(createRectangle(3.3, 1.2, 0.2, 0.2), 100)];
  expect(layOut({ zones }).capacity).toBe(11);
});

test('a zone under 100 % leaves the capacity alone', () => {
  expect(layOut({ zones: [createSampleZone(createRectangle(0, 0, 8, 5), 99)] }).capacity).toBe(12);
});

test('panels take the unshaded slots first', () => {
  const zones = [createSampleZone(createRectangle(0, 0, 4, 5), 40)];
  const { panels } = layOut({ zones, panelCount: 6 });
  expect(Math.min(...panels.map((panel) => getRectangleCenter(panel).x))).toBeGreaterThan(4);
});

test('a count under the capacity forms a full rectangle', () => {
  const { panels } = layOut({ outline: createRectangle(0, 0, 12, 7), panelCount: 10 });
  const { width, height } = getBounds(panels);
  expect([width, height]).toEqual([expect.closeTo(4 * 1.154), expect.closeTo(1.742)]);
});

test('the capacity of a very large face stops at the limit of a record', () => {
  expect(layOut({ outline: createRectangle(0, 0, 200, 200) }).capacity).toBe(1000);
});
