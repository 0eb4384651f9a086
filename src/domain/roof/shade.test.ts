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

test('zones whose edges and vertices lie exactly on other edges are measured', () => {
  const outline = toPoints([0.3, 0.44], [0, 0.66], [0.2, 0.11], [0.4, 0.11], [0.3, 0.22]);
  const zones = [
    toPoints([0.6, 0.11], [0.3, 0.66], [0.6, 0]),
    toPoints([0.4, 0.11], [0.4, 0], [0, 0], [0.6, 0.33]),
  ].map((vertices) => createSampleZone(vertices, 100));

  // The second zone covers a triangle of 0.00733 m², out of 0.0825 m².
  expect(computeShadeLossPct(outline, zones)).toBeCloseTo(8.89);
});

test('the losses of zones that only touch inside the face add up', () => {
  const outline = toPoints([5, 1.1], [6, 1.1], [1, 2.2]);
  const zones = [
    toPoints([0, 4.4], [6, 6.6], [4, 4.4]),
    toPoints([1, 6.6], [6, 5.5], [2, 5.5], [3, 2.2], [2, 2.2]),
    toPoints([0, 5.5], [6, 1.1], [5, 4.4]),
    toPoints([1, 1.1], [1, 0], [4, 3.3]),
    toPoints([2, 1.1], [4, 1.1], [6, 2.2]),
  ].map((vertices) => createSampleZone(vertices, 100));
  const sumOfLosses = zones.reduce((sum, zone) => sum + computeShadeLossPct(outline, [zone]), 0);

  expect(computeShadeLossPct(outline, zones)).toBeCloseTo(sumOfLosses);
});
