import { patchFace } from '@/domain/roof/faceEdits';

import {
  createRectangle,
  createSampleFace,
  createSampleZone,
} from '../../../dev/testing/roofSamples';
import { listRoofMutations } from './roofMutations';

const zone = createSampleZone(createRectangle(0, 0, 1, 1), 50);
const face = createSampleFace({ zones: [zone] });

test('an unchanged roof has no mutation', () => {
  expect(listRoofMutations('project', [face], JSON.parse(JSON.stringify([face])))).toEqual([]);
});

test('a new tilt of 0 is sent alone, without the vertices', () => {
  expect(listRoofMutations('project', [face], patchFace([face], face.id, { tilt: 0 }))).toEqual([
    { action: 'update', entity: 'roofFace', id: face.id, fields: { tilt: 0 } },
  ]);
});

test('a new face is created before its zones', () => {
  expect(listRoofMutations('project', [], [face])).toMatchObject([
    { action: 'create', entity: 'roofFace', fields: { projectId: 'project' } },
    { action: 'create', entity: 'shadeZone', fields: { roofFaceId: face.id, lossPct: 50 } },
  ]);
});

test('deletions come before creations', () => {
  const after = [createSampleFace(), { ...face, zones: [] }];
  expect(listRoofMutations('project', [face], after).map(({ action }) => action)).toEqual([
    'delete',
    'create',
  ]);
});
