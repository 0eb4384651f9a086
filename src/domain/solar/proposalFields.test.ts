import fc from 'fast-check';

import {
  computeReadyStudy,
  createFullZone,
  createLoadCurve,
  createSouthFace,
  STUDY_PROJECT,
} from '../../../dev/testing/solarFixtures';
import { computeInputsHash } from './inputsHash';
import { buildProposalFields } from './proposalFields';
import { buildSimulationFields } from './simulationFields';

describe('buildSimulationFields', () => {
  test.each([
    { source: 'standard_profile', inputs: {} },
    { source: 'load_curve', inputs: { loadCurve: createLoadCurve(() => 500) } },
    { source: 'manual', inputs: { loadCurve: createLoadCurve(() => 500), manualSharePct: 0 } },
  ])('records the source $source', ({ source, inputs }) => {
    expect(buildSimulationFields(computeReadyStudy(inputs)).daytimeShareSource).toBe(source);
  });
});

describe('buildProposalFields', () => {
  test('needs the cost', () => {
    expect(buildProposalFields(computeReadyStudy({ systemCost: null }))).toBeNull();
  });

  test('reports the loss of a full-face zone', () => {
    const fields = buildProposalFields(computeReadyStudy({}, { shadeZones: [createFullZone(20)] }));

    expect(fields?.content.faces[0]?.shadeLossPct).toBeCloseTo(20);
  });

  test('draws each panel', () => {
    const { shapes } = buildProposalFields(computeReadyStudy())!.content.planView;

    expect(shapes.find((shape) => shape.kind === 'panel')?.polygons).toHaveLength(10);
  });

  test('draws a flat roof as a terrace', () => {
    const study = computeReadyStudy({}, { faces: [createSouthFace({ tilt: 0 })] });

    const kinds = buildProposalFields(study)!.content.planView.shapes.map((shape) => shape.kind);

    expect(kinds.slice(-2)).toEqual(['terrace', 'panel']);
  });

  test('gives the plan its true scale', () => {
    const { shapes, unitsPerMetre } = buildProposalFields(computeReadyStudy())!.content.planView;

    const [eaveStartX = 0, , eaveEndX = 0] = shapes.find(({ kind }) => kind === 'face')!
      .polygons[0]!;
    expect((eaveEndX - eaveStartX) / unitsPerMetre!).toBeCloseTo(8, 1);
  });

  test('stays within the ranges of the API for any pose and shade', () => {
    const poses = fc.record({
      tilt: fc.oneof(fc.constantFrom(0, 90), fc.double({ min: 0, max: 90, noNaN: true })),
      azimuth: fc.integer({ min: -180, max: 180 }),
    });
    const isWithin = (max: number) => (value: number) => value >= 0 && value <= max;

    const property = fc.property(poses, fc.constantFrom(0, 35, 100), (pose, lossPct) => {
      const records = { faces: [createSouthFace(pose)], shadeZones: [createFullZone(lossPct)] };
      const { content } = buildProposalFields(computeReadyStudy({}, records))!;
      const shapes = [...content.planView.shapes, ...content.perspectiveView.shapes];
      const polygons = shapes.flatMap((shape) => shape.polygons);

      expect(polygons.filter((xy) => xy.length < 6 || !xy.every(isWithin(2000)))).toEqual([]);
      expect(shapes.map((shape) => shape.intensity).every(isWithin(1))).toBe(true);
      expect(content.faces.map((face) => face.shadeLossPct).every(isWithin(100))).toBe(true);
      expect(content.planView.unitsPerMetre).toBeGreaterThan(0.1);
    });

    fc.assert(property, { seed: 6, numRuns: 200 });
  });

  test('keeps a roof of 10,000 panels under 200 kB', () => {
    const faces = Array.from({ length: 10 }, (_, index) =>
      createSouthFace({
        id: `face-${index}`,
        panelCount: 1000,
        vertices: [
          { x: index * 70, y: 0, z: 6 },
          { x: index * 70 + 60, y: 0, z: 6 },
          { x: index * 70 + 60, y: 40, z: 6 },
          { x: index * 70, y: 40, z: 6 },
        ],
      }),
    );

    const fields = buildProposalFields(computeReadyStudy({}, { faces }));

    expect(JSON.stringify(fields).length).toBeLessThan(200_000);
  });
});

describe('computeInputsHash', () => {
  const originalHash = computeInputsHash(computeReadyStudy());

  test.each([
    { change: 'the cost', inputs: { systemCost: '9001' } },
    { change: 'a typed share of 0', inputs: { manualSharePct: 0 } },
    { change: 'a load curve', inputs: { loadCurve: createLoadCurve(() => 500) } },
    { change: 'a shade zone', records: { shadeZones: [createFullZone(0)] } },
    { change: 'the panel count', records: { faces: [createSouthFace({ panelCount: 9 })] } },
    { change: 'the client', records: { project: { ...STUDY_PROJECT, clientName: 'Martin' } } },
  ])('changes with $change', ({ inputs, records }) => {
    expect(computeInputsHash(computeReadyStudy(inputs, records))).not.toBe(originalHash);
  });

  test('ignores the trailing zeros that the server adds to amounts', () => {
    const study = computeReadyStudy({ sellPrice: '0.0110', systemCost: '9000.00' });

    expect(computeInputsHash(study)).toBe(originalHash);
  });
});
