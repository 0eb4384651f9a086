import { InstancedMesh, Mesh, Vector3, type Object3D } from 'three';

import { createProjection, getDefaultAngles, projectPoint } from '@/domain/roof/camera';
import { patchFace } from '@/domain/roof/faceEdits';
import { evaluateRoof } from '@/domain/roof/roofModel';

import { createSampleBuilding } from '../../../../dev/testing/roofSamples';
import { RoofScene } from './RoofScene';

const house = createSampleBuilding().map((face) => ({ ...face, panelCount: 18 }));
const garage = createSampleBuilding({ shape: 'flat', center: { x: 20, y: 0 } });
const models = evaluateRoof([...house, ...garage], 400);

function createScene(): RoofScene {
  const roofScene = new RoofScene();
  roofScene.setModels(models, null);
  return roofScene;
}

function listMeshes(root: Object3D): Mesh[] {
  return root.getObjectsByProperty('isMesh', true) as Mesh[];
}

const listGroups = ({ scene }: RoofScene) => scene.children.filter(({ type }) => type === 'Group');

test.each(['plan', 'perspective'] as const)(
  'GL and touch picking agree on positions in %s view',
  (mode) => {
    const roofScene = createScene();
    const viewport = { width: 900, height: 600 };
    const camera = { ...getDefaultAngles(mode, models), target: { x: 2, y: 1, z: 3 }, spanM: 20 };
    const point = { x: 6, y: -4.5, z: 5 };

    roofScene.setCamera(camera, viewport);
    roofScene.camera.updateMatrixWorld();

    const clip = new Vector3().copy(point).project(roofScene.camera);
    expect(projectPoint(createProjection(camera, viewport), point)).toEqual({
      x: expect.closeTo((clip.x + 1) * 450),
      y: expect.closeTo((1 - clip.y) * 300),
    });
  },
);

test('the panels of a building are instances of one mesh', () => {
  const instancedMeshes = listMeshes(createScene().scene).filter(
    (mesh) => mesh instanceof InstancedMesh,
  );
  expect(instancedMeshes.filter(({ count }) => count === 36)).toHaveLength(1);
});

test('an edit rebuilds only its own building', () => {
  const roofScene = createScene();
  const [houseGroup, garageGroup] = listGroups(roofScene);

  roofScene.setModels(
    evaluateRoof(patchFace([...house, ...garage], garage[0]!.id, { tilt: 10 }), 400),
    null,
  );

  expect(
    listGroups(roofScene).map((group) => [group === houseGroup, group === garageGroup]),
  ).toEqual([
    [true, false],
    [false, false],
  ]);
});

test('disposal frees every geometry, material and instance buffer', () => {
  const roofScene = createScene();
  const resources = new Set<{ dispose(): void }>(
    listMeshes(roofScene.scene).flatMap((mesh) =>
      [mesh.geometry, mesh.material, mesh instanceof InstancedMesh ? mesh : []].flat(),
    ),
  );
  const spies = [...resources].map((resource) => jest.spyOn(resource, 'dispose'));

  roofScene.dispose();

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual(spies.map(() => 1));
});
