import { listBuildings } from './buildings';
import type { Projection } from './camera';
import { getAxes, toPlane, type Plane } from './faceFrame';
import { containsPoint } from './polygon';
import type { FaceModel } from './roofModel';
import { getZonePlane, type Selection } from './selection';
import type { Point2 } from './types';
import { add3, dot3, subtract3 } from './vector';
import { listWalls } from './walls';

/** A plane seen almost edge-on would turn one pixel into many metres. */
const MIN_INCIDENCE = 0.03;

export interface PlaneHit {
  point: Point2;
  /** Along the view direction, in metres. */
  depth: number;
}

/** Its coordinates are the world's x and y. */
export function createHorizontalPlane(z: number): Plane {
  return { origin: { x: 0, y: 0, z }, ...getAxes(0, 0) };
}

/** Returns the point of `plane` that lies under `pixel`, or null if none is in view. */
export function pickOnPlane(projection: Projection, pixel: Point2, plane: Plane): PlaneHit | null {
  const { eye, xAxis, yAxis, normal, focalLength, viewport } = projection;
  const forward = { x: -normal.x, y: -normal.y, z: -normal.z };
  const right = (pixel.x - viewport.width / 2) / focalLength;
  const up = (viewport.height / 2 - pixel.y) / focalLength;
  const direction = add3(add3(forward, xAxis, right), yAxis, up);
  const incidence = dot3(direction, plane.normal);
  if (Math.abs(incidence) < MIN_INCIDENCE) return null;
  const depth = dot3(subtract3(plane.origin, eye), plane.normal) / incidence;
  return depth > 0 ? { point: toPlane(plane, add3(eye, direction, depth)), depth } : null;
}

interface Target {
  plane: Plane;
  outline: readonly Point2[];
  selection: Selection;
}

/** Later zones come first, since they are drawn on top. */
function listFaceTargets({ face, frame }: FaceModel): Target[] {
  return [
    ...[...face.zones].reverse().map((zone): Target => ({
      plane: getZonePlane(frame),
      outline: zone.vertices,
      selection: { kind: 'zone', faceId: face.id, zoneId: zone.id },
    })),
    { plane: frame, outline: frame.outline, selection: { kind: 'face', faceId: face.id } },
  ];
}

function listWallTargets(building: readonly FaceModel[]): Target[] {
  const faceId = building[0]?.face.id ?? '';
  return listWalls(building).map((wall) => ({
    plane: wall,
    outline: wall.outline,
    selection: { kind: 'building', faceId },
  }));
}

/** Lists the objects under `pixel`, nearest first. A wall stands for its building. */
export function pickObjects(
  projection: Projection,
  pixel: Point2,
  models: readonly FaceModel[],
): Selection[] {
  return [...models.flatMap(listFaceTargets), ...listBuildings(models).flatMap(listWallTargets)]
    .flatMap(({ plane, outline, selection }) => {
      const hit = pickOnPlane(projection, pixel, plane);
      return hit && containsPoint(outline, hit.point) ? [{ selection, depth: hit.depth }] : [];
    })
    .sort((a, b) => a.depth - b.depth)
    .map(({ selection }) => selection);
}

/** Picks the nearest object or, if that is a selected zone, what lies beneath it on its face. */
export function chooseSelection(
  hits: readonly Selection[],
  current: Selection | null,
): Selection | null {
  const stack = hits.filter((hit) => hit.faceId === hits[0]?.faceId && hit.kind !== 'building');
  const currentIndex = stack.findIndex(
    (hit) => hit.kind === 'zone' && current?.kind === 'zone' && hit.zoneId === current.zoneId,
  );
  return (currentIndex >= 0 ? stack[currentIndex + 1] : undefined) ?? hits[0] ?? null;
}
