import {
  BoxGeometry,
  Color,
  DirectionalLight,
  HemisphereLight,
  Mesh,
  PerspectiveCamera,
  PlaneGeometry,
  Scene,
  type Group,
} from 'three';

import { listBuildings } from '@/domain/roof/buildings';
import { createProjection, listExtentPoints, type Camera } from '@/domain/roof/camera';
import { SUN_DIRECTION } from '@/domain/roof/lighting';
import type { FaceModel } from '@/domain/roof/roofModel';
import type { Size } from '@/domain/roof/types';
import { add3, getCenter3, getDistance3 } from '@/domain/roof/vector';
import { roofColors } from '@/theme/roofColors';

import { createBuildingGroup, disposeBuildingGroup, type FaceColorizer } from './buildingGroup';
import { createGroundUniforms, createMaterials } from './materials';

const GROUND_SIZE_M = 2400;
const MIN_SITE_RADIUS_M = 8;
const SHADOW_MAP_SIZE = 1024;
/** The depth kept around the target. Android's depth buffer has 16 bits, so it must stay short. */
const DEPTH_MARGIN_M = 110;

interface BuiltBuilding {
  models: readonly FaceModel[];
  group: Group;
}

function createGroundGeometry(): PlaneGeometry {
  const geometry = new PlaneGeometry(GROUND_SIZE_M, GROUND_SIZE_M, 24, 24);
  // Like every other surface, the ground has its uv coordinates in metres.
  return geometry.setAttribute('uv', geometry.getAttribute('position').clone());
}

const hasSameModels = (a: readonly FaceModel[], b: readonly FaceModel[]) =>
  a.length === b.length && a.every((model, index) => model === b[index]);

/** The three.js objects that show a roof. It makes no GL call: `RoofRenderer` does. */
export class RoofScene {
  readonly scene = new Scene();
  readonly camera = new PerspectiveCamera();

  private readonly groundUniforms = createGroundUniforms();
  private readonly materials = createMaterials(this.groundUniforms);
  private readonly cube = new BoxGeometry();
  private readonly ground = new Mesh(createGroundGeometry(), this.materials.ground);
  private readonly sun = new DirectionalLight(roofColors.sunlight, 2.3);
  private buildings: BuiltBuilding[] = [];
  private getFaceColor: FaceColorizer | null = null;

  constructor() {
    const ambient = new HemisphereLight(roofColors.skylight, roofColors.groundLight, 1.9);
    ambient.position.set(0, 0, 1);
    this.sun.castShadow = true;
    this.sun.shadow.mapSize.set(SHADOW_MAP_SIZE, SHADOW_MAP_SIZE);
    this.sun.shadow.radius = 2.5;
    this.sun.shadow.camera.up.set(0, 0, 1);
    this.ground.receiveShadow = true;
    this.ground.renderOrder = -1;
    this.scene.background = new Color(roofColors.sky);
    this.scene.add(ambient, this.sun, this.sun.target, this.ground);
  }

  /** Rebuilds only the buildings of which a face has changed. */
  setModels(models: readonly FaceModel[], getFaceColor: FaceColorizer | null): void {
    const reusable = getFaceColor === this.getFaceColor ? this.buildings : [];
    const resources = { materials: this.materials, cube: this.cube };
    const buildings = listBuildings(models).map(
      (building) =>
        reusable.find((built) => hasSameModels(built.models, building)) ?? {
          models: building,
          group: createBuildingGroup(building, resources, getFaceColor),
        },
    );
    for (const built of this.buildings) {
      if (!buildings.includes(built)) disposeBuildingGroup(built.group);
    }
    for (const { group } of buildings) this.scene.add(group);
    this.buildings = buildings;
    this.getFaceColor = getFaceColor;
    this.fitSite(models);
  }

  setCamera(camera: Camera, viewport: Size): void {
    const { eye, yAxis, distance } = createProjection(camera, viewport);
    const { target, spanM } = camera;
    this.camera.fov = camera.fieldOfView;
    this.camera.aspect = viewport.width / viewport.height;
    this.camera.near = Math.max(distance / 5, distance - DEPTH_MARGIN_M - spanM);
    this.camera.far = distance + DEPTH_MARGIN_M + 3 * spanM;
    this.camera.position.copy(eye);
    this.camera.up.copy(yAxis);
    this.camera.lookAt(target.x, target.y, target.z);
    this.camera.updateProjectionMatrix();
  }

  dispose(): void {
    for (const { group } of this.buildings) disposeBuildingGroup(group);
    for (const material of Object.values(this.materials)) material.dispose();
    this.cube.dispose();
    this.ground.geometry.dispose();
    this.sun.dispose();
  }

  /** Centres the lawn and the shadow map on the buildings. */
  private fitSite(models: readonly FaceModel[]): void {
    const points = listExtentPoints(models);
    const center = points.length > 0 ? getCenter3(points) : { x: 0, y: 0, z: 0 };
    const radius = Math.max(MIN_SITE_RADIUS_M, ...points.map((p) => getDistance3(p, center) + 1));
    this.groundUniforms.site.value.set(center.x, center.y, radius);
    this.groundUniforms.lawnOpacity.value = points.length > 0 ? 1 : 0;

    const { shadow, position, target } = this.sun;
    position.copy(add3(center, SUN_DIRECTION, radius));
    target.position.copy(center);
    Object.assign(shadow.camera, { left: -radius, right: radius, bottom: -radius, top: radius });
    Object.assign(shadow.camera, { near: 0, far: 4 * radius });
    shadow.camera.updateProjectionMatrix();
    // A surface must clear its own shadow by the width of the blur, in texels of the map.
    shadow.normalBias = (2 * radius * (shadow.radius + 1)) / SHADOW_MAP_SIZE;
  }
}
