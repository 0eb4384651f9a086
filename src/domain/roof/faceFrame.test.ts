import {
  createRectangle,
  createSampleFace,
  createSampleZone,
  toPoints,
} from '../../../dev/testing/roofSamples';
import { patchFace, reshapeFace } from './faceEdits';
import { getFaceFrame, toWorld } from './faceFrame';
import { evaluateFace, evaluateRoof } from './roofModel';

const closeTo = (x: number, y: number, z: number) => ({
  x: expect.closeTo(x),
  y: expect.closeTo(y),
  z: expect.closeTo(z),
});

test.each([
  ['south', 0, closeTo(0, -1, 0)],
  ['east', -90, closeTo(1, 0, 0)],
  ['west', 90, closeTo(-1, 0, 0)],
  ['north', 180, closeTo(0, 1, 0)],
])('a vertical face looks %s at azimuth %d', (_, azimuth, expectedNormal) => {
  expect(getFaceFrame(createSampleFace({ tilt: 90, azimuth })).normal).toEqual(expectedNormal);
});

test('tilt hinges a face on its eave', () => {
  expect(evaluateFace(createSampleFace({ tilt: 90 }), 400).worldOutline).toEqual([
    closeTo(-4, 0, 3),
    closeTo(4, 0, 3),
    closeTo(4, 0, 8),
    closeTo(-4, 0, 8),
  ]);
});

test('tilt 90, then 30 again, gives the same polygon, panels and zones', () => {
  const zones = [createSampleZone(createRectangle(1, 1, 1, 1), 100)];
  const face = createSampleFace({ panelCount: 8, zones });

  const restored = patchFace(patchFace([face], face.id, { tilt: 90 }), face.id, { tilt: 30 });

  expect(evaluateRoof(restored, 400)).toEqual(evaluateRoof([face], 400));
});

test('vertices from one device and a pose from another merge into a face with both edits', () => {
  const face = createSampleFace();
  const outline = toPoints([0, 0], [10, 0], [8, 5], [0, 5]);
  const { vertices } = reshapeFace(face, outline);

  const frame = getFaceFrame({ vertices, tilt: 90, azimuth: -90 });

  expect(frame).toMatchObject({ outline, normal: closeTo(1, 0, 0) });
});

test('vertices that an API client sent already tilted and turned stay where they are', () => {
  const face = createSampleFace({ tilt: 40, azimuth: 65 });
  const { worldOutline } = evaluateFace(face, 400);

  const posedModel = evaluateFace({ ...face, vertices: worldOutline }, 400);

  expect(posedModel.worldOutline).toEqual(worldOutline.map(({ x, y, z }) => closeTo(x, y, z)));
});

test('moving the lower left vertex leaves the other vertices and the zones in position', () => {
  const zone = createSampleZone(createRectangle(2, 2, 1, 1), 50);
  const face = createSampleFace({ azimuth: 35, zones: [zone] });
  const before = evaluateFace(face, 400);

  const after = evaluateFace(reshapeFace(face, toPoints([-2, -1], [8, 0], [8, 5], [0, 5])), 400);

  const listFixedPoints = ({ frame, worldOutline, face: { zones } }: typeof before) => [
    ...worldOutline.slice(1),
    ...zones.flatMap(({ vertices }) => vertices.map((vertex) => toWorld(frame, vertex))),
  ];
  expect(listFixedPoints(after)).toEqual(
    listFixedPoints(before).map(({ x, y, z }) => closeTo(x, y, z)),
  );
});

test('a zone over the whole face still covers it after a reshape', () => {
  const face = createSampleFace({ zones: [createSampleZone(createRectangle(0, 0, 8, 5), 50)] });
  const reshaped = reshapeFace(face, toPoints([-2, 0], [12, 0], [8, 5], [0, 5]));
  expect(evaluateFace(reshaped, 400).shadeLossPct).toBe(50);
});
