import {
  createRectangle,
  createSampleFace,
  createSampleZone,
  RHONE_SETTINGS,
  toPoints,
} from '../../../dev/testing/roofSamples';
import { evaluateRoof } from './roofModel';
import { computeTotals } from './roofYield';
import { clipZone, computeShadeLossPct } from './shade';
import type { Zone } from './types';

const OUTLINE = createRectangle(0, 0, 8, 5);

function computeAnnualKWh(zones: Zone[]): number {
  const models = evaluateRoof([createSampleFace({ panelCount: 10, zones })], 400);
  return computeTotals(models, RHONE_SETTINGS).annualKWh ?? NaN;
}

test('an unshaded face of 10 panels in the Rhône produces 5,123 kWh', () => {
  expect(computeAnnualKWh([])).toBeCloseTo(5123.2, 1);
});

test('half of a face at 50 % leaves 0.75 of the production', () => {
  const zone = createSampleZone(createRectangle(0, 0, 4, 5), 50);
  expect(computeAnnualKWh([zone]) / computeAnnualKWh([])).toBeCloseTo(0.75, 9);
});

test('the whole face at 100 % produces nothing', () => {
  expect(computeAnnualKWh([createSampleZone(OUTLINE, 100)])).toBe(0);
});

test('two identical full-face zones at 60 % lose 60 %', () => {
  const zones = [createSampleZone(OUTLINE, 60), createSampleZone(OUTLINE, 60)];
  expect(computeShadeLossPct(OUTLINE, zones)).toBe(60);
});

test('the highest loss counts where zones overlap', () => {
  const zones = [createSampleZone(OUTLINE, 20), createSampleZone(createRectangle(0, 0, 4, 5), 80)];
  expect(computeShadeLossPct(OUTLINE, zones)).toBe(50);
});

test('only the part of a zone that is inside the face counts', () => {
  const zone = createSampleZone(createRectangle(6, -3, 10, 20), 100);
  expect(computeShadeLossPct(OUTLINE, [zone])).toBe(25);
});

test('a hole between zones is not shaded', () => {
  const ring = [
    createRectangle(0, 0, 8, 1),
    createRectangle(0, 4, 8, 1),
    createRectangle(0, 0, 2, 5),
    createRectangle(6, 0, 2, 5),
  ].map((vertices) => createSampleZone(vertices, 100));
  expect(computeShadeLossPct(OUTLINE, ring)).toBe(70);
});

test('a face without area, written by another client, has no loss', () => {
  const line = toPoints([0, 0], [1, 0], [2, 0]);
  expect(computeShadeLossPct(line, [createSampleZone(OUTLINE, 50)])).toBe(0);
});

test('a zone across the notch of a face is clipped to two parts', () => {
  const uShape = toPoints([0, 0], [6, 0], [6, 4], [4, 4], [4, 2], [2, 2], [2, 4], [0, 4]);
  expect(clipZone(uShape, createSampleZone(createRectangle(-1, 3, 8, 2), 50))).toHaveLength(2);
});
