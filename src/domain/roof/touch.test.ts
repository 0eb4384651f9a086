import {
  createRectangle,
  createSampleBuilding,
  createSampleFace,
  createSampleZone,
  toPoints,
} from '../../../dev/testing/roofSamples';
import { listBuildings } from './buildings';
import { createProjection, getDefaultAngles, projectPoint, type ViewMode } from './camera';
import { zoomCamera } from './cameraMoves';
import { computeDragStep } from './dragging';
import { getFaceFrame, toWorld } from './faceFrame';
import { listHandles, pickHandle } from './handles';
import { resizeEdge } from './outlineEdits';
import { chooseSelection, pickObjects } from './picking';
import { createFace } from './presets';
import { evaluateRoof } from './roofModel';
import { resolveSelection } from './selection';
import { createSketchedFace, extendSketch, startFaceSketch } from './sketch';
import { listRightAngleGuides, snapPoint } from './snapping';
import type { Face, Point2, Point3, Roof } from './types';

const VIEWPORT = { width: 900, height: 600 };
const closeTo = ({ x, y }: Point2) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

function createContext(roof: Roof, mode: ViewMode) {
  const models = evaluateRoof(roof, 400);
  const camera = { ...getDefaultAngles(mode, models), target: { x: 0, y: 0, z: 3 }, spanM: 18 };
  const projection = createProjection(camera, VIEWPORT);
  const toPixel = (point: Point3) => projectPoint(projection, point);
  return { models, camera, projection, isSnapping: true, toPixel };
}

describe('snapping', () => {
  const targets = { vertices: [], guides: [], gridStepM: 0.5, toleranceM: 0.3 };

  test('a free point goes to the grid', () => {
    expect(snapPoint({ x: 1.2, y: 3.4 }, targets).point).toEqual({ x: 1, y: 3.5 });
  });

  test('a nearby vertex wins over the grid', () => {
    const vertices = toPoints([1.33, 3.33]);
    expect(snapPoint({ x: 1.2, y: 3.4 }, { ...targets, vertices }).point).toBe(vertices[0]);
  });

  test('a point near the normal of a slanted edge makes a right angle', () => {
    const guides = listRightAngleGuides({ x: 4, y: 3 }, { x: 0, y: 0 });
    expect(snapPoint({ x: 1.1, y: 7.1 }, { ...targets, guides }).point).toEqual(
      closeTo({ x: 1, y: 7 }),
    );
  });

  test('two guides give their crossing', () => {
    const guides = toPoints([0.13, 0], [5, 2.21]).flatMap((point) =>
      listRightAngleGuides(point, undefined),
    );
    expect(snapPoint({ x: 0, y: 2 }, { ...targets, guides }).point).toEqual(
      closeTo({ x: 0.13, y: 2.21 }),
    );
  });
});

describe('picking', () => {
  const zone = createSampleZone(createRectangle(2, 1, 3, 3), 50);
  const face = createSampleFace({ zones: [zone] });
  const { projection, models, toPixel } = createContext([face], 'perspective');
  const pickOnFace = (point: Point2) =>
    pickObjects(projection, toPixel(toWorld(getFaceFrame(face), point)), models);

  test('a tap on a zone selects it, and a second tap selects the face beneath', () => {
    const hits = pickOnFace({ x: 3, y: 2 });
    const first = chooseSelection(hits, null);
    expect([first?.kind, chooseSelection(hits, first)?.kind]).toEqual(['zone', 'face']);
  });

  test('a tap on a wall selects the building', () => {
    expect(pickObjects(projection, toPixel({ x: 0, y: 0.35, z: 1 }), models)[0]?.kind).toBe(
      'building',
    );
  });

  test('a tap on the ground selects nothing', () => {
    expect(chooseSelection(pickObjects(projection, { x: 5, y: 595 }, models), null)).toBeNull();
  });
});

describe('dragging', () => {
  function dragHandle(roof: Roof, face: Face, from: Point2, to: Point2, mode: ViewMode) {
    const context = createContext(roof, mode);
    const toPixel = (point: Point2) => context.toPixel(toWorld(getFaceFrame(face), point));
    const selected = resolveSelection({ kind: 'face', faceId: face.id }, context.models);
    const handle = selected && pickHandle(listHandles(selected, context.projection), toPixel(from));
    const step = handle && computeDragStep({ ...context, selected, handle }, toPixel(to));
    return evaluateRoof(step?.edit(roof) ?? [], 400);
  }

  test.each(['plan', 'perspective'] as const)('a vertex follows the finger in %s view', (mode) => {
    const face = createSampleFace();
    const [model] = dragHandle([face], face, { x: 8, y: 5 }, { x: 6.1, y: 6.4 }, mode);
    expect(model?.frame.outline).toEqual(toPoints([0, 0], [8, 0], [6, 6.5], [0, 5]));
  });

  test('the middle of an edge becomes a new vertex', () => {
    const face = createSampleFace();
    const [model] = dragHandle([face], face, { x: 4, y: 5 }, { x: 4, y: 6 }, 'plan');
    expect(model?.frame.outline).toEqual(toPoints([0, 0], [8, 0], [8, 5], [4, 6], [0, 5]));
  });

  test('a face that is moved next to another joins it', () => {
    const moved = createSampleFace();
    const fixed = {
      ...createSampleFace(),
      vertices: moved.vertices.map((v) => ({ ...v, x: v.x + 11.23 })),
    };
    const models = dragHandle([moved, fixed], moved, { x: 4, y: 2.5 }, { x: 7.05, y: 2.6 }, 'plan');
    expect(listBuildings(models)).toHaveLength(1);
  });
});

describe('sketching a face', () => {
  function sketchFace(roof: Roof, points: Point2[]) {
    const context = createContext(roof, 'plan');
    const sketch = points.reduce(
      (current, point) => extendSketch(context, current, context.toPixel({ ...point, z: 3 })),
      startFaceSketch(context),
    );
    return createFace('sketched', 1, createSketchedFace(sketch));
  }

  test.each([
    ['counter-clockwise', toPoints([-4, -2], [4, -2], [4, 2], [-4, 2]), 0],
    ['clockwise', toPoints([4, -2], [-4, -2], [-4, 2], [4, 2]), 0],
    ['from its east side', toPoints([4, -2], [4, 2], [-4, 2], [-4, -2]), -90],
  ])('drawn %s, it covers the sketch and slopes down to the first edge', (_, points, azimuth) => {
    const [model] = evaluateRoof([sketchFace([], points)], 400);
    expect(model).toMatchObject({ face: { tilt: 30, azimuth }, worldOutline: points.map(closeTo) });
  });

  test('drawn from the ridge of another face, it rises to that ridge and joins it', () => {
    const southSide = createSampleBuilding({ tilt: 40 }).slice(0, 1);
    const northSide = sketchFace(southSide, toPoints([-6, 0], [6, 0], [6, 4.5], [-6, 4.5]));

    expect(northSide.tilt).toBe(40);
    expect(listBuildings(evaluateRoof([...southSide, northSide], 400))).toHaveLength(1);
  });
});

test.each([0, 2])('a typed length on edge %d keeps a rectangle rectangular', (edgeIndex) => {
  expect(resizeEdge(createRectangle(0, 0, 8, 5), edgeIndex, 9.5)).toEqual(
    createRectangle(0, 0, 9.5, 5),
  );
});

test.each([1, 3])('a typed slope length on edge %d leaves the eave in position', (edgeIndex) => {
  expect(resizeEdge(createRectangle(0, 0, 8, 5), edgeIndex, 4)).toEqual(
    createRectangle(0, 0, 8, 4),
  );
});

test('zooming keeps the point under the fingers in position', () => {
  const { camera, toPixel } = createContext([], 'plan');
  const point = { x: 5, y: -2, z: 3 };

  const zoomed = zoomCamera(camera, 2, toPixel(point), VIEWPORT);

  expect(projectPoint(createProjection(zoomed, VIEWPORT), point)).toEqual(closeTo(toPixel(point)));
});
