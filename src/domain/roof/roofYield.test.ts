import {
  createRectangle,
  createSampleBuilding,
  createSampleFace,
  createSampleZone,
  RHONE_SETTINGS,
} from '../../../dev/testing/roofSamples';
import { evaluateRoof } from './roofModel';
import { computeTotals, countPanelsForPower, distributePanels } from './roofYield';
import type { Roof } from './types';

const OVERSEAS_SETTINGS = { ...RHONE_SETTINGS, site: null };

function distribute(roof: Roof, panelCount: number, settings = RHONE_SETTINGS): number[] {
  return distributePanels(evaluateRoof(roof, 400), panelCount, settings).map(
    (face) => face.panelCount,
  );
}

test.each([
  [6, 400, 15],
  [9, 400, 22],
  [8.075, 425, 19],
])('%d kWp of %d Wp panels is %d panels', (targetKWp, panelWp, expectedCount) => {
  expect(countPanelsForPower(targetKWp, panelWp)).toBe(expectedCount);
});

test('the south face fills before the north face', () => {
  expect(distribute(createSampleBuilding({ azimuth: 180 }), 22)).toEqual([4, 18]);
});

test('an unshaded east face fills before a heavily shaded south face', () => {
  const zones = [createSampleZone(createRectangle(0, 0, 8, 5), 50)];
  expect(distribute([createSampleFace({ zones }), createSampleFace({ azimuth: -90 })], 12)).toEqual(
    [0, 12],
  );
});

test('a target above the capacity fills every face and no more', () => {
  expect(distribute(createSampleBuilding(), 500)).toEqual([18, 18]);
});

test('faces are still ranked without a yield table', () => {
  expect(distribute(createSampleBuilding({ azimuth: 180 }), 10, OVERSEAS_SETTINGS)).toEqual([
    0, 10,
  ]);
});

test('totals have a power but no production without a yield table', () => {
  const models = evaluateRoof([createSampleFace({ panelCount: 10 })], 400);
  expect(computeTotals(models, OVERSEAS_SETTINGS)).toMatchObject({ kWp: 4, annualKWh: null });
});
