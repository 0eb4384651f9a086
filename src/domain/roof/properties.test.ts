import fc from 'fast-check';

import {
  createRectangle,
  createSampleFace,
  createSampleZone,
} from '../../../dev/testing/roofSamples';
import { toWorld } from './faceFrame';
import {
  containsPoint,
  findPolygonError,
  getArea,
  getDistanceToEdge,
  listCorners,
  listEdges,
} from './polygon';
import { evaluateFace } from './roofModel';
import { projectRoof } from './roofView';
import { clipZone, computeShadeLossPct } from './shade';
import type { Point2, Rectangle } from './types';
import { getDistance2, getDistance3, roundPoint } from './vector';

const PARAMETERS = { seed: 5, numRuns: 100 };
const TOLERANCE = 1e-4;

const createDecimal = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

/** Star-shaped polygons, which are often concave. */
function createPolygon(minRadius: number, maxRadius: number) {
  const radii = fc.array(createDecimal(minRadius, maxRadius), { minLength: 3, maxLength: 10 });
  return fc
    .tuple(radii, createDecimal(0, 12), createDecimal(0, 12))
    .map(([values, x, y]) =>
      values.map((radius, index) => {
        const angle = (2 * Math.PI * index) / values.length;
        return roundPoint({ x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) });
      }),
    )
    .filter((polygon) => findPolygonError(polygon) === null);
}

const zone = fc
  .tuple(createPolygon(0.5, 4), fc.oneof(fc.constant(100), createDecimal(0, 100)))
  .map(([vertices, lossPct]) => createSampleZone(vertices, lossPct));

const pose = fc.record({ tilt: createDecimal(0, 90), azimuth: createDecimal(-180, 180) });

const face = fc
  .record({
    outline: createPolygon(3, 9),
    zones: fc.array(zone, { maxLength: 4 }),
    setbackM: createDecimal(0, 1),
    panelCount: fc.integer({ min: 1, max: 80 }),
    panelOrientation: fc.constantFrom('portrait' as const, 'landscape' as const),
  })
  .map(createSampleFace);

/** Returns the share of `panel` that `polygon` covers, in percent. */
function getCoverPct({ x, y, width, height }: Rectangle, polygon: Point2[]): number {
  return computeShadeLossPct(createRectangle(x, y, width, height), [
    { vertices: polygon, lossPct: 100 },
  ]);
}

function getClearance(a: Point2[], b: Point2[]): number {
  const listDistances = (points: Point2[], polygon: Point2[]) =>
    points.flatMap((point) => listEdges(polygon).map((edge) => getDistanceToEdge(point, edge)));
  return Math.min(...listDistances(a, b), ...listDistances(b, a));
}

function overlap(a: Rectangle, b: Rectangle): boolean {
  return Math.abs(a.x - b.x) < a.width && Math.abs(a.y - b.y) < a.height;
}

test('panels stay inside the face and its setback', () => {
  const property = fc.property(face, (sample) => {
    const { panels, frame } = evaluateFace(sample, 400);
    for (const panel of panels) {
      expect(getCoverPct(panel, frame.outline)).toBeCloseTo(100, 2);
      expect(getClearance(listCorners(panel), frame.outline)).toBeGreaterThan(
        sample.setbackM - TOLERANCE,
      );
    }
  });
  fc.assert(property, PARAMETERS);
});

test('panels never overlap each other', () => {
  const property = fc.property(face, (sample) => {
    const { panels } = evaluateFace(sample, 400);
    return panels.every((panel) =>
      panels.every((other) => other === panel || !overlap(panel, other)),
    );
  });
  fc.assert(property, PARAMETERS);
});

test('panels stay clear of zones at 100 %', () => {
  const property = fc.property(face, (sample) => {
    const obstacles = sample.zones.filter(({ lossPct }) => lossPct === 100);
    return evaluateFace(sample, 400).panels.every((panel) =>
      obstacles.every(({ vertices }) => getCoverPct(panel, vertices) < 0.01),
    );
  });
  fc.assert(property, PARAMETERS);
});

test('area, shade loss and layout do not change with tilt or azimuth', () => {
  const property = fc.property(face, pose, (sample, angles) => {
    const { areaM2, shadeLossPct, panels } = evaluateFace(sample, 400);
    expect(evaluateFace({ ...sample, ...angles }, 400)).toMatchObject({
      areaM2,
      shadeLossPct,
      panels,
    });
  });
  fc.assert(property, PARAMETERS);
});

test('a face keeps its true edge lengths in any pose', () => {
  const property = fc.property(face, pose, (sample, angles) => {
    const { frame } = evaluateFace({ ...sample, ...angles }, 400);
    for (const [start, end] of listEdges(frame.outline)) {
      const worldLength = getDistance3(toWorld(frame, start), toWorld(frame, end));
      expect(worldLength).toBeCloseTo(getDistance2(start, end), 9);
    }
  });
  fc.assert(property, PARAMETERS);
});

test('the loss stays between 0 and the highest loss of a zone', () => {
  const property = fc.property(face, (sample) => {
    const { shadeLossPct } = evaluateFace(sample, 400);
    const highestLossPct = Math.max(0, ...sample.zones.map(({ lossPct }) => lossPct));
    return shadeLossPct >= 0 && shadeLossPct <= Math.min(100, highestLossPct + TOLERANCE);
  });
  fc.assert(property, PARAMETERS);
});

test('the loss agrees with a point sampling of the face', () => {
  const step = 0.1;
  const property = fc.property(face, (sample) => {
    const { frame, shadeLossPct } = evaluateFace(sample, 400);
    let lossSum = 0;
    for (let x = step / 2; x < 18; x += step) {
      for (let y = step / 2; y < 18; y += step) {
        if (!containsPoint(frame.outline, { x, y })) continue;
        const coveringZones = sample.zones.filter(({ vertices }) =>
          containsPoint(vertices, { x, y }),
        );
        lossSum += coveringZones.reduce((loss, { lossPct }) => Math.max(loss, lossPct), 0);
      }
    }
    return Math.abs((lossSum * step * step) / getArea(frame.outline) - shadeLossPct) < 1;
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 15 });
});

test('any vertices that the API accepts can be measured and drawn', () => {
  const coordinate = fc.integer({ min: -3, max: 3 });
  const points = fc.array(fc.record({ x: coordinate, y: coordinate, z: coordinate }), {
    minLength: 3,
    maxLength: 6,
  });
  const property = fc.property(points, points, pose, (vertices, zoneVertices, angles) => {
    const zones = [createSampleZone(zoneVertices, 100)];
    const model = evaluateFace(
      createSampleFace({ vertices, zones, panelCount: 2, ...angles }),
      400,
    );
    const { polygons } = projectRoof([model], 'perspective', { width: 72, height: 72 });
    const coordinates = polygons.flatMap((polygon) => polygon.points.flatMap(({ x, y }) => [x, y]));
    return [model.areaM2, model.shadeLossPct, ...coordinates].every(Number.isFinite);
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 300 });
});

test('the drawn part of a zone has the area that its loss counts, also on a shared grid', () => {
  const coordinate = fc.integer({ min: 0, max: 6 }).map((step) => step * 0.7);
  const gridPolygon = fc
    .array(fc.record({ x: coordinate, y: coordinate }), { minLength: 3, maxLength: 5 })
    .filter((polygon) => findPolygonError(polygon) === null);
  const property = fc.property(gridPolygon, gridPolygon, (outline, vertices) => {
    const obstacle = { vertices, lossPct: 100 };
    const drawnArea = clipZone(outline, obstacle).reduce((sum, part) => sum + getArea(part), 0);
    expect(computeShadeLossPct(outline, [obstacle])).toBeCloseTo(
      (100 * drawnArea) / getArea(outline),
      1,
    );
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 500 });
});
