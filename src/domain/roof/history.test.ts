import {
  createRectangle,
  createSampleFace,
  createSampleZone,
  toPoints,
} from '../../../dev/testing/roofSamples';
import { rebaseDraft } from './draft';
import { appendFaces, patchFace, reshapeFace, translateFace } from './faceEdits';
import { applyEdit, createHistory, redoEdit, undoEdit, type RoofEdit } from './history';
import type { Roof } from './types';
import { addZone } from './zoneEdits';

const face = createSampleFace();
const stored: Roof = [face];
const initial = createHistory({ base: stored, roof: stored });

const addPanels =
  (count: number): RoofEdit =>
  (roof) =>
    roof.map((item) => ({ ...item, panelCount: item.panelCount + count }));

describe('undo history', () => {
  test('undo restores the roof and redo applies the edit again', () => {
    const edited = applyEdit(initial, stored, addPanels(4));

    expect(undoEdit(edited).present.roof).toBe(stored);
    expect(redoEdit(undoEdit(edited)).present).toBe(edited.present);
  });

  test('a new edit drops what could be redone', () => {
    const undone = undoEdit(applyEdit(initial, stored, addPanels(4)));
    expect(applyEdit(undone, stored, addPanels(1)).future).toEqual([]);
  });

  test('edits of one group replace each other in a single undo step', () => {
    const first = applyEdit(initial, stored, addPanels(4), 'drag');
    const second = applyEdit(first, stored, addPanels(5), 'drag');

    expect(second.present.roof[0]?.panelCount).toBe(5);
    expect(second.past).toHaveLength(1);
  });

  test('a group that ends without a change leaves no undo step', () => {
    const first = applyEdit(initial, stored, addPanels(4), 'drag');
    expect(applyEdit(first, stored, addPanels(0), 'drag')).toEqual(initial);
  });
});

describe('refused edits', () => {
  const reshape =
    (...pairs: [number, number][]) =>
    () => [reshapeFace(face, toPoints(...pairs))];
  const addZones =
    (count: number, vertices = createRectangle(0, 0, 1, 1)) =>
    () => [{ ...face, zones: Array.from({ length: count }, () => createSampleZone(vertices, 50)) }];
  const circle = Array.from({ length: 65 }, (_, index): [number, number] => [
    Math.cos(index / 11),
    Math.sin(index / 11),
  ]);

  test.each<[string, string, RoofEdit]>([
    ['a bow tie', 'selfIntersecting', reshape([0, 0], [8, 5], [8, 0], [0, 5])],
    [
      'a vertex on another edge',
      'selfIntersecting',
      reshape([0, 0], [8, 0], [8, 5], [4, 0], [0, 5]),
    ],
    ['collinear vertices', 'zeroArea', reshape([0, 0], [4, 0], [8, 0])],
    ['65 vertices', 'tooManyVertices', reshape(...circle)],
    ['an eave of 201 m', 'tooLarge', reshape([0, 0], [201, 0], [0, 5])],
    ['an eave under the ground', 'belowGround', reshape([0, -7], [8, 0], [0, 5])],
    ['a face 1 km away', 'tooFar', () => [translateFace(face, { x: 1000, y: 0, z: 0 })]],
    ['a flat zone', 'zeroArea', addZones(1, toPoints([0, 0], [1, 1], [2, 2]))],
    ['201 zones', 'tooManyZones', addZones(201)],
    [
      '51 faces',
      'tooManyFaces',
      (roof) =>
        appendFaces(
          roof,
          Array.from({ length: 50 }, () => createSampleFace()),
        ),
    ],
  ])('%s is refused as %s', (_, error, edit) => {
    expect(applyEdit(initial, stored, edit)).toEqual({ ...initial, error });
  });
});

describe('a draft over changes from a colleague', () => {
  const draft = { base: stored, roof: patchFace(stored, face.id, { tilt: 45 }) };

  test('keeps both edits of different fields', () => {
    const newer = patchFace(stored, face.id, { panelCount: 6 });
    expect(rebaseDraft(draft, newer)).toMatchObject([{ tilt: 45, panelCount: 6 }]);
  });

  test('keeps its own edit of the same field', () => {
    expect(rebaseDraft(draft, patchFace(stored, face.id, { tilt: 10 }))).toMatchObject([
      { tilt: 45 },
    ]);
  });

  test('shows a zone that the colleague added', () => {
    const zone = createSampleZone(createRectangle(0, 0, 1, 1), 50);
    expect(rebaseDraft(draft, addZone(stored, face.id, zone))).toMatchObject([{ zones: [zone] }]);
  });

  test('drops a face that the colleague deleted', () => {
    expect(rebaseDraft(draft, [])).toEqual([]);
  });

  test('does not duplicate a new face that was saved just before the app closed', () => {
    expect(rebaseDraft({ base: [], roof: stored }, [{ ...face }])).toEqual(stored);
  });
});
