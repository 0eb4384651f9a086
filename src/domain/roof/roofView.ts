import { listBuildings } from './buildings';
import {
  createProjection,
  fitCamera,
  getDefaultAngles,
  getDepth,
  listExtentPoints,
  projectPoint,
  type Projection,
  type ViewMode,
} from './camera';
import { toWorld, type Plane } from './faceFrame';
import { castOnGround, getBrightness } from './lighting';
import { listCorners } from './polygon';
import type { FaceModel } from './roofModel';
import { clipZone } from './shade';
import type { Point2, Point3, Size } from './types';
import { dot3, getCenter3, subtract3 } from './vector';
import { isTerrace, listWalls, type Wall } from './walls';

const FILL_RATIO = 0.8;

export type RoofPolygonKind = 'shadow' | 'wall' | 'opening' | 'face' | 'panel' | 'zone';

export interface RoofPolygon {
  kind: RoofPolygonKind;
  /** From the top left corner of the view. A shadow can extend past its edges. */
  points: Point2[];
  /** From 0 to 1: the lighting of the surface or, for a zone, its loss. */
  intensity: number;
  /** Set on a face that is flat, and so has no tiles. */
  isTerrace?: boolean;
}

export interface RoofView extends Size {
  /** In painting order. */
  polygons: RoofPolygon[];
}

type WorldPolygon = Omit<RoofPolygon, 'points'> & { points: Point3[] };

const roundHundredth = (value: number) => Math.round(value * 100) / 100 + 0;

function placePolygon(kind: RoofPolygonKind, plane: Plane, outline: Point2[]): WorldPolygon {
  const points = outline.map((point) => toWorld(plane, point));
  return { kind, points, intensity: getBrightness(plane.normal) };
}

export function isFacingEye(plane: Plane, projection: Projection): boolean {
  return dot3(subtract3(projection.eye, plane.origin), plane.normal) > 0;
}

function sortFarToNear<Item>(
  items: readonly Item[],
  getPoints: (item: Item) => Point3[],
  projection: Projection,
): Item[] {
  return items
    .map((item) => ({ item, depth: getDepth(projection, getCenter3(getPoints(item))) }))
    .sort((a, b) => b.depth - a.depth)
    .map(({ item }) => item);
}

function listFacePolygons({ face, frame, panels }: FaceModel): WorldPolygon[] {
  return [
    { ...placePolygon('face', frame, frame.outline), isTerrace: isTerrace(face) },
    ...panels.map((panel) => placePolygon('panel', frame, listCorners(panel))),
    ...face.zones.flatMap((zone) =>
      clipZone(frame.outline, zone).map((part) => ({
        ...placePolygon('zone', frame, part),
        intensity: zone.lossPct / 100,
      })),
    ),
  ];
}

function listWallPolygons(wall: Wall): WorldPolygon[] {
  return [
    placePolygon('wall', wall, wall.outline),
    ...wall.openings.map((opening) => placePolygon('opening', wall, listCorners(opening))),
  ];
}

const listWallPoints = (wall: Wall) => wall.outline.map((point) => toWorld(wall, point));

/** Faces that look away go under the walls, and faces that look at the eye go over them. */
function listBuildingPolygons(building: FaceModel[], projection: Projection): WorldPolygon[] {
  const models = sortFarToNear(building, (model) => model.worldOutline, projection);
  const walls = listWalls(building).filter((wall) => isFacingEye(wall, projection));
  return [
    ...models
      .filter(({ frame }) => !isFacingEye(frame, projection))
      .map(({ frame }) => placePolygon('face', frame, frame.outline)),
    ...sortFarToNear(walls, listWallPoints, projection).flatMap(listWallPolygons),
    ...models.filter(({ frame }) => isFacingEye(frame, projection)).flatMap(listFacePolygons),
  ];
}

function listShadows(building: FaceModel[]): WorldPolygon[] {
  return [
    ...building.map((model) => model.worldOutline),
    ...listWalls(building).map(listWallPoints),
  ]
    .map((points) => points.map(castOnGround))
    .map((points) => ({ kind: 'shadow', points, intensity: 1 }));
}

export function projectModels(models: readonly FaceModel[], projection: Projection): RoofView {
  const buildings = sortFarToNear(listBuildings(models), listExtentPoints, projection);
  const polygons = [
    ...buildings.flatMap(listShadows),
    ...buildings.flatMap((building) => listBuildingPolygons(building, projection)),
  ].map(({ points, intensity, ...polygon }) => ({
    ...polygon,
    intensity: roundHundredth(intensity),
    points: points
      .map((point) => projectPoint(projection, point))
      .map(({ x, y }) => ({ x: roundHundredth(x), y: roundHundredth(y) })),
  }));
  return { ...projection.viewport, polygons };
}

/** Projects a roof to flat polygons that fill a view of the given size. North is up in a plan. */
export function projectRoof(models: readonly FaceModel[], mode: ViewMode, size: Size): RoofView {
  if (models.length === 0) return { ...size, polygons: [] };
  const angles = getDefaultAngles(mode, models);
  const camera = fitCamera(listExtentPoints(models), angles, size, FILL_RATIO);
  return projectModels(models, createProjection(camera, size));
}
