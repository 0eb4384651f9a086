import { Group, InstancedMesh, Mesh, type BoxGeometry, type Material } from 'three';

import type { FaceModel } from '@/domain/roof/roofModel';
import { isTerrace, listWalls } from '@/domain/roof/walls';
import { roofColors } from '@/theme/roofColors';

import { listEdgeBoxes, listPanelBoxes, listZoneSurfaces } from './faceParts';
import type { SceneMaterials } from './materials';
import { createBoxMesh, createSurfaceMesh, type Box, type Surface } from './meshes';
import { createWallSurface, listWallBoxes } from './wallParts';

/** Returns a flat colour that replaces the covering of a face. */
export type FaceColorizer = (model: FaceModel) => string;

export interface SceneResources {
  materials: SceneMaterials;
  cube: BoxGeometry;
}

function createFaceSurface({ frame }: FaceModel, color: string): Surface {
  return { plane: frame, outline: frame.outline, color };
}

/** Builds at most six meshes for `building`, whatever its number of faces and panels. */
export function createBuildingGroup(
  building: readonly FaceModel[],
  { materials, cube }: SceneResources,
  getFaceColor: FaceColorizer | null,
): Group {
  const group = new Group();
  const addMesh = (mesh: Mesh) => {
    mesh.castShadow = mesh.material !== materials.zone;
    mesh.receiveShadow = true;
    // Culling would compute a bounding sphere at each step of a drag, and rarely skip anything.
    mesh.frustumCulled = false;
    group.add(mesh);
  };
  const addSurfaces = (surfaces: Surface[], material: Material) => {
    if (surfaces.length > 0) addMesh(createSurfaceMesh(surfaces, material));
  };
  const addBoxes = (boxes: Box[], material: Material) => {
    if (boxes.length > 0) addMesh(createBoxMesh(boxes, cube, material));
  };

  const walls = listWalls(building);
  const tiledModels = getFaceColor ? [] : building.filter(({ face }) => !isTerrace(face));
  const plainSurfaces = building
    .filter((model) => !tiledModels.includes(model))
    .map((model) => createFaceSurface(model, getFaceColor?.(model) ?? roofColors.terrace));
  const edgeBoxes = building.flatMap((model) => listEdgeBoxes(model, building));

  addSurfaces(
    tiledModels.map((model) => createFaceSurface(model, roofColors.tiles)),
    materials.tiles,
  );
  addSurfaces(plainSurfaces, materials.plain);
  addSurfaces(walls.map(createWallSurface), materials.wall);
  addSurfaces(building.flatMap(listZoneSurfaces), materials.zone);
  addBoxes([...edgeBoxes, ...walls.flatMap(listWallBoxes)], materials.trim);
  addBoxes(building.flatMap(listPanelBoxes), materials.panel);
  return group;
}

/** Frees the buffers that `group` owns. The cube and the materials are shared. */
export function disposeBuildingGroup(group: Group): void {
  group.removeFromParent();
  for (const child of group.children) {
    if (child instanceof InstancedMesh) child.dispose();
    else if (child instanceof Mesh) child.geometry.dispose();
  }
}
