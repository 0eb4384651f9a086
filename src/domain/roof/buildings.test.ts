import { createSampleBuilding } from '../../../dev/testing/roofSamples';
import { getFootprint, setBuildingAzimuth, setBuildingTilt, setEaveHeight } from './buildingEdits';
import { listBuildings } from './buildings';
import { PRESET_SHAPES } from './presets';
import { evaluateRoof } from './roofModel';
import type { Roof } from './types';
import { listWalls } from './walls';

const evaluate = (roof: Roof) => evaluateRoof(roof, 400);
const editAll = (roof: Roof, edit: typeof setBuildingTilt, value: number) =>
  edit(
    roof,
    roof.map(({ id }) => id),
    value,
  );
const FOOTPRINT = { width: expect.closeTo(12), height: expect.closeTo(9) };

describe.each(PRESET_SHAPES)('the %s preset', (shape) => {
  test('covers its length and width', () => {
    expect(getFootprint(evaluate(createSampleBuilding({ shape })))).toMatchObject(FOOTPRINT);
  });

  test('is one building at any orientation', () => {
    expect(listBuildings(evaluate(createSampleBuilding({ shape, azimuth: -143 })))).toHaveLength(1);
  });
});

test.each([
  ['a square', 9, [3, 3, 3, 3]],
  ['longer than wide', 12, [4, 4, 3, 3]],
  ['wider than long', 6, [3, 3, 4, 4]],
])('a hip roof that is %s has the right faces', (_, lengthM, expectedVertexCounts) => {
  const faces = createSampleBuilding({ shape: 'hip', lengthM });
  expect(faces.map(({ vertices }) => vertices.length)).toEqual(expectedVertexCounts);
});

test('the second side of a gable looks the other way, within the range of a record', () => {
  expect(createSampleBuilding({ azimuth: 30 }).map(({ azimuth }) => azimuth)).toEqual([30, -150]);
});

test('separate houses are separate buildings', () => {
  const roof = [...createSampleBuilding(), ...createSampleBuilding({ center: { x: 20, y: 0 } })];
  expect(listBuildings(evaluate(roof)).map((building) => building.length)).toEqual([2, 2]);
});

test('walls stand under the eaves and not under the ridge or the hips', () => {
  expect(listWalls(evaluate(createSampleBuilding({ shape: 'hip' })))).toHaveLength(4);
});

test('a vertical face has only the wall under it, seen from both sides', () => {
  const roof = createSampleBuilding({ shape: 'flat' }).map((face) => ({ ...face, tilt: 90 }));
  expect(listWalls(evaluate(roof))).toHaveLength(2);
});

test('rotating a building gives the building that the preset makes at that azimuth', () => {
  const rotated = editAll(createSampleBuilding(), setBuildingAzimuth, 90);
  const listGeometry = (roof: Roof) => roof.map(({ vertices, azimuth }) => ({ vertices, azimuth }));
  expect(listGeometry(rotated)).toEqual(listGeometry(createSampleBuilding({ azimuth: 90 })));
});

test('a new pitch keeps the footprint and the joints of a building', () => {
  const roof = createSampleBuilding({ shape: 'hip' });

  const models = evaluate(editAll(roof, setBuildingTilt, 45));

  expect(models.map(({ face }) => face.tilt)).toEqual([45, 45, 45, 45]);
  expect(getFootprint(models)).toMatchObject(FOOTPRINT);
  expect(listBuildings(models)).toHaveLength(1);
});

test('a new eave height raises every face of a building', () => {
  const models = evaluate(editAll(createSampleBuilding(), setEaveHeight, 5.5));
  expect(models.map(({ frame }) => frame.pivot.z)).toEqual([5.5, 5.5]);
});
