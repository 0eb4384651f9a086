import { isJoint } from './buildings';
import { toWorld, type Plane } from './faceFrame';
import { MIN_BUILDING_TILT } from './limits';
import { getBounds, getCyclic, getSignedArea, listEdges } from './polygon';
import type { FaceModel } from './roofModel';
import type { Point2, Point3, Rectangle } from './types';
import { add2, cross2, dot2, getDirection2, getDistance2, toRadians } from './vector';

const OVERHANG_M = 0.35;
const MIN_WALL_SIZE_M = 0.05;
const MIN_CORNER_SINE = 0.2;

const STOREY_HEIGHT_M = 2.7;
const MAX_STOREY_COUNT = 8;
const BAY_WIDTH_M = 2.9;
const MAX_BAY_COUNT = 12;
const WINDOW = { width: 1.05, height: 1.25, sillHeight: 0.95 };
const DOOR = { width: 1, height: 2.2, sillHeight: 0 };

export interface Opening extends Rectangle {
  kind: 'window' | 'door';
}

/** A vertical plane whose origin is on the ground and whose normal points outside. */
export interface Wall extends Plane {
  outline: Point2[];
  /** Decorative: they give the drawing its scale and affect no figure. */
  openings: Opening[];
}

/** A terrace is drawn with a parapet, and without tiles or an overhang. */
export function isTerrace({ tilt }: { tilt: number }): boolean {
  return tilt < MIN_BUILDING_TILT;
}

/** Moves each edge of a counter-clockwise polygon inwards by its entry in `distances`. */
function insetPolygon(polygon: readonly Point2[], distances: readonly number[]): Point2[] {
  const normals = listEdges(polygon).map(([start, end]) => {
    const direction = getDirection2(start, end);
    return { x: -direction.y, y: direction.x };
  });
  return polygon.map((vertex, index) => {
    const [before, after] = [getCyclic(normals, index - 1), getCyclic(normals, index)];
    const distanceBefore = getCyclic(distances, index - 1);
    const distanceAfter = getCyclic(distances, index);
    const sine = cross2(before, after);
    if (Math.abs(sine) < MIN_CORNER_SINE) return add2(vertex, after, distanceAfter);
    const slide = (distanceAfter - distanceBefore * dot2(before, after)) / sine;
    return add2(add2(vertex, before, distanceBefore), { x: -before.y, y: before.x }, slide);
  });
}

function listOpenings(width: number, height: number, hasDoor: boolean): Opening[] {
  const bayCount = Math.min(MAX_BAY_COUNT, Math.floor(width / BAY_WIDTH_M));
  const storeyCount = Math.min(MAX_STOREY_COUNT, Math.floor((height + 0.2) / STOREY_HEIGHT_M));
  return Array.from({ length: bayCount * storeyCount }, (_, index) => {
    const kind = hasDoor && index === Math.floor(bayCount / 2) ? 'door' : 'window';
    const size = kind === 'door' ? DOOR : WINDOW;
    return {
      kind,
      x: (((index % bayCount) + 0.5) * width) / bayCount - size.width / 2,
      y: Math.floor(index / bayCount) * STOREY_HEIGHT_M + size.sillHeight,
      width: size.width,
      height: size.height,
    };
  });
}

function createWall(start: Point3, end: Point3, hasDoor: boolean): Wall | null {
  const width = getDistance2(start, end);
  if (width < MIN_WALL_SIZE_M || Math.max(start.z, end.z) < MIN_WALL_SIZE_M) return null;
  const direction = getDirection2(start, end);
  return {
    origin: { x: start.x, y: start.y, z: 0 },
    xAxis: { ...direction, z: 0 },
    yAxis: { x: 0, y: 0, z: 1 },
    normal: { x: direction.y, y: -direction.x, z: 0 },
    outline: [
      { x: 0, y: 0 },
      { x: width, y: 0 },
      { x: width, y: Math.max(0, end.z) },
      { x: 0, y: Math.max(0, start.z) },
    ],
    openings: listOpenings(width, Math.min(start.z, end.z), hasDoor),
  };
}

function listFaceWalls(model: FaceModel, building: readonly FaceModel[]): Wall[] {
  const { frame, face } = model;
  const outline = getSignedArea(frame.outline) > 0 ? frame.outline : [...frame.outline].reverse();
  const joints = listEdges(outline.map((point) => toWorld(frame, point))).map((edge) =>
    isJoint(edge, model, building),
  );

  // The overhang is horizontal, so the outline is inset as seen from above.
  const planScale = Math.max(Math.cos(toRadians(face.tilt)), Number.EPSILON);
  const plan = outline.map(({ x, y }) => ({ x, y: y * planScale }));
  const { width, height } = getBounds(plan);
  const overhang = isTerrace(face) ? 0 : Math.min(OVERHANG_M, width / 8, height / 8);
  const distances = joints.map((isShared) => (isShared ? 0 : overhang));
  const tops = insetPolygon(plan, distances).map(({ x, y }) =>
    toWorld(frame, { x, y: y / planScale }),
  );

  const doorIndex = model === building[0] ? joints.indexOf(false) : -1;
  return listEdges(tops)
    .map(([start, end], index) =>
      joints[index] ? null : createWall(start, end, index === doorIndex),
    )
    .filter((wall) => wall !== null);
}

/** Returns a wall under each edge of `building` that no other of its faces shares. */
export function listWalls(building: readonly FaceModel[]): Wall[] {
  return building.flatMap((model) => listFaceWalls(model, building));
}
