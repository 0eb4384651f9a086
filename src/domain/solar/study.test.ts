import fc from 'fast-check';

import { bundledReferenceData } from '../../../dev/testing/bundledReferenceData';
import {
  COMPLETE_INPUTS,
  computeReadyStudy,
  createFullZone,
  createLoadCurve,
  createSouthFace,
  STUDY_PROJECT,
} from '../../../dev/testing/solarFixtures';
import type { FaceFields } from '../roof/types';
import { getItem, sumValues } from './series';
import { computeStudy, type SimulationInputs } from './study';

const studyFace = (face: Partial<FaceFields>, inputs: Partial<SimulationInputs> = {}) =>
  computeReadyStudy(inputs, { faces: [createSouthFace(face)] });

function findPeakHour(azimuth: number): number {
  const productionKW = studyFace({ azimuth }).selfConsumption!.summerDay.productionKW;
  return productionKW.indexOf(Math.max(...productionKW));
}

describe('production', () => {
  test('azimuths 180 and −180 give the same result', () => {
    const { production, selfConsumption } = studyFace({ azimuth: 180 });
    const mirrored = studyFace({ azimuth: -180 });

    expect(mirrored.production.monthlyKWh).toEqual(production.monthlyKWh);
    expect(mirrored.selfConsumption?.selfConsumedKWh).toBeCloseTo(selfConsumption!.selfConsumedKWh);
  });

  test('a zone at 50 % over the whole face halves it', () => {
    const shaded = computeReadyStudy({}, { shadeZones: [createFullZone(50)] });

    expect(shaded.production.annualKWh).toBeCloseTo(computeReadyStudy().production.annualKWh / 2);
  });

  test('a steep face produces more in December than a shallow one', () => {
    const getDecemberKWh = (tilt: number) => getItem(studyFace({ tilt }).production.monthlyKWh, 11);

    expect(getDecemberKWh(60)).toBeGreaterThan(getDecemberKWh(10));
  });

  test('it is known before any financial input', () => {
    const study = computeReadyStudy({ consumptionKWh: null, systemCost: null });

    expect(study).toMatchObject({ production: { kWp: 4 }, savings: null, investmentReturn: null });
  });
});

describe('the hourly model', () => {
  test('production peaks in the morning facing east and in the afternoon facing west', () => {
    expect(findPeakHour(-90)).toBeLessThan(findPeakHour(0));
    expect(findPeakHour(90)).toBeGreaterThan(findPeakHour(0));
  });

  test.each([
    { panelCount: 6, expectedPct: 46.4 },
    { panelCount: 12, expectedPct: 27.7 },
  ])(
    'a home of 5,541 kWh self-consumes $expectedPct % of $panelCount panels of 500 Wp',
    ({ panelCount, expectedPct }) => {
      const study = studyFace({ panelCount }, { panelWp: 500, consumptionKWh: 5541 });

      expect(study.selfConsumption?.selfConsPct).toBeCloseTo(expectedPct, 0);
    },
  );

  test('a home that draws power only at night self-consumes nothing', () => {
    const loadCurve = createLoadCurve((hour) => (hour < 4 ? 3000 : 0));

    expect(computeReadyStudy({ loadCurve }).selfConsumption?.selfConsumedKWh).toBe(0);
  });

  test('a load curve is scaled to the annual consumption', () => {
    const getSelfConsumedKWh = (watts: number) =>
      computeReadyStudy({ loadCurve: createLoadCurve(() => watts) }).selfConsumption!
        .selfConsumedKWh;

    expect(getSelfConsumedKWh(200)).toBeCloseTo(getSelfConsumedKWh(900));
  });

  test('the share is 0 without consumption', () => {
    expect(computeReadyStudy({ consumptionKWh: 0 }).selfConsumption?.daytimeSharePct).toBe(0);
  });

  test('a typed share replaces the modelled one', () => {
    expect(computeReadyStudy({ manualSharePct: 40 }).selfConsumption?.selfConsumedKWh).toBe(1800);
  });
});

describe('for any face and inputs', () => {
  const studies = fc
    .record({
      tilt: fc.double({ min: 0, max: 90, noNaN: true }),
      azimuth: fc.double({ min: -180, max: 180, noNaN: true }),
      lossPct: fc.integer({ min: 0, max: 100 }),
      systemLossPct: fc.integer({ min: 0, max: 100 }),
      consumptionKWh: fc.nat(1_000_000),
      manualSharePct: fc.option(fc.nat(100)),
    })
    .map(({ tilt, azimuth, lossPct, ...inputs }) =>
      computeReadyStudy(inputs, {
        faces: [createSouthFace({ tilt, azimuth })],
        shadeZones: [createFullZone(lossPct)],
      }),
    );
  const checkStudies = (check: (study: ReturnType<typeof computeReadyStudy>) => void) =>
    fc.assert(fc.property(studies, check), { seed: 6, numRuns: 100 });

  test('the months add up to the year', () =>
    checkStudies(({ production, selfConsumption }) => {
      expect(sumValues(production.monthlyKWh)).toBeCloseTo(production.annualKWh);
      expect(sumValues(selfConsumption!.monthlySelfConsumedKWh)).toBeCloseTo(
        selfConsumption!.selfConsumedKWh,
      );
    }));

  test('no month self-consumes more than it produces', () =>
    checkStudies(({ production, selfConsumption }) => {
      selfConsumption!.monthlySelfConsumedKWh.forEach((kWh, monthIndex) => {
        expect(kWh).toBeLessThanOrEqual(getItem(production.monthlyKWh, monthIndex) + 1e-9);
      });
    }));

  test('the losses of a face explain its production', () =>
    checkStudies(({ production }) => {
      const face = getItem(production.faces, 0);
      const lostKWh = face.orientationLossKWh + face.shadeLossKWh + face.systemLossKWh;
      expect(face.referenceKWh - lostKWh).toBeCloseTo(face.annualKWh);
    }));
});

test.each([
  { reason: 'no_panels', departement: '69', face: { panelCount: 0 } },
  { reason: 'invalid_tilt', departement: '69', face: { tilt: 91 } },
  { reason: 'no_yield_table', departement: '974', face: {} },
])('a study is blocked with $reason', ({ reason, departement, face }) => {
  const records = {
    project: { ...STUDY_PROJECT, departement },
    faces: [createSouthFace(face)],
    shadeZones: [],
  };

  const study = computeStudy(bundledReferenceData.solar, records, COMPLETE_INPUTS);

  expect(study).toEqual({ status: 'blocked', reason });
});
