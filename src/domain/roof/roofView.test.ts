import {
  createRectangle,
  createSampleBuilding,
  createSampleFace,
  createSampleZone,
} from '../../../dev/testing/roofSamples';
import type { ViewMode } from './camera';
import { getBounds } from './polygon';
import { evaluateRoof } from './roofModel';
import { projectRoof, type RoofPolygonKind } from './roofView';
import type { Roof } from './types';

function listPolygons(roof: Roof, mode: ViewMode, kind?: RoofPolygonKind) {
  const { polygons } = projectRoof(evaluateRoof(roof, 400), mode, { width: 400, height: 300 });
  return polygons.filter((polygon) => (kind ? polygon.kind === kind : polygon.kind !== 'shadow'));
}

const house = createSampleBuilding().map((face, index) => ({
  ...face,
  panelCount: 10 - 10 * index,
}));

test.each(['plan', 'perspective'] as const)('a %s view fits its size', (mode) => {
  const { x, y, width, height } = getBounds(
    listPolygons(house, mode).flatMap(({ points }) => points),
  );
  expect(Math.min(x, y, 400 - x - width, 300 - y - height)).toBeGreaterThan(0);
});

test('a plan has north at the top', () => {
  const points = listPolygons(house, 'plan', 'panel').flatMap((panel) => panel.points);
  expect(getBounds(points).y).toBeGreaterThan(150);
});

test('a perspective looks at the face with the panels, wherever it points', () => {
  const roof = [createSampleFace({ azimuth: 170, tilt: 60, panelCount: 7 })];
  expect(listPolygons(roof, 'perspective', 'panel')).toHaveLength(7);
});

test('a face is painted after its walls and before its panels and zones', () => {
  const zones = [createSampleZone(createRectangle(1, 1, 2, 2), 40)];
  const kinds = listPolygons([createSampleFace({ panelCount: 1, zones })], 'perspective').map(
    ({ kind }) => kind,
  );
  expect([kinds[0], ...kinds.slice(-3)]).toEqual(['wall', 'face', 'panel', 'zone']);
});

test('an empty roof has no polygons', () => {
  expect(listPolygons([], 'plan')).toEqual([]);
});
