import { projectPoint, type Projection } from './camera';
import { toPlane, toWorld, type Plane } from './faceFrame';
import { pickOnPlane } from './picking';
import type { Edge } from './polygon';
import type { FaceModel } from './roofModel';
import { snapPoint, type Guide } from './snapping';
import type { Point2, Point3 } from './types';
import { dot3, getDistance2, subtract3 } from './vector';

/** In dp. */
const SNAP_RADIUS = 14;

const COPLANAR_TOLERANCE_M = 0.2;
const FINE_GRID_STEP_M = 0.1;
const COARSE_GRID_STEP_M = 0.5;
/** The zoom, in dp per metre, from which a finger can aim at the fine grid. */
const FINE_GRID_SCALE = 70;

/** What the canvas shows when it is touched. */
export interface TouchContext {
  projection: Projection;
  models: readonly FaceModel[];
  isSnapping: boolean;
}

/** What to draw so that the user sees why a point snapped. */
export interface SnapFeedback {
  guides: Edge<Point3>[];
  vertex: Point3 | null;
}

export const NO_SNAP_FEEDBACK: SnapFeedback = { guides: [], vertex: null };

const getScale = ({ focalLength, distance }: Projection) => focalLength / distance;

export function getGridStep(projection: Projection): number {
  return getScale(projection) >= FINE_GRID_SCALE ? FINE_GRID_STEP_M : COARSE_GRID_STEP_M;
}

function isPlanView(projection: Projection): boolean {
  return projection.normal.z > 0.999;
}

/** In a plan every vertex can be aimed at. In perspective, only those of the same plane can. */
function listVertexTargets(plane: Plane, vertices: readonly Point3[], projection: Projection) {
  const isSeenFromAbove = isPlanView(projection) && plane.normal.z > 0.1;
  return vertices.flatMap((vertex) => {
    const elevation = dot3(subtract3(vertex, plane.origin), plane.normal);
    if (Math.abs(elevation) < COPLANAR_TOLERANCE_M) {
      return [{ vertex, point: toPlane(plane, vertex) }];
    }
    if (!isSeenFromAbove) return [];
    const point = toPlane(plane, { ...vertex, z: vertex.z - elevation / plane.normal.z });
    return [{ vertex, point }];
  });
}

export interface TouchTargets {
  vertices: readonly Point3[];
  guides: readonly Guide[];
  /** Shade zones are small, so they use the fine grid at any zoom. */
  isFine: boolean;
}

/** Returns the snapped point of `plane` under `pixel`, or null if the plane is not there. */
export function snapTouch(
  { projection, isSnapping }: TouchContext,
  pixel: Point2,
  plane: Plane,
  { vertices, guides, isFine }: TouchTargets,
): { point: Point2; feedback: SnapFeedback } | null {
  const hit = pickOnPlane(projection, pixel, plane);
  if (!hit) return null;
  if (!isSnapping) return { point: hit.point, feedback: NO_SNAP_FEEDBACK };

  const vertexTargets = listVertexTargets(plane, vertices, projection);
  const snap = snapPoint(hit.point, {
    vertices: vertexTargets.map(({ point }) => point),
    guides,
    gridStepM: isFine ? FINE_GRID_STEP_M : getGridStep(projection),
    toleranceM: SNAP_RADIUS / getScale(projection),
  });
  const end = toWorld(plane, snap.point);
  return {
    point: snap.point,
    feedback: {
      guides: snap.guides.map(({ origin }) => [toWorld(plane, origin), end]),
      vertex: vertexTargets.find(({ point }) => point === snap.point)?.vertex ?? null,
    },
  };
}

/** Returns the pair of a moving and a fixed vertex that nearly meet on screen, if there is one. */
export function findVertexPair(
  projection: Projection,
  movingVertices: readonly Point3[],
  fixedVertices: readonly Point3[],
): { moving: Point3; fixed: Point3 } | null {
  const targets = fixedVertices.map((fixed) => ({ fixed, pixel: projectPoint(projection, fixed) }));
  let pair = null;
  let bestDistance = SNAP_RADIUS;
  for (const moving of movingVertices) {
    const movingPixel = projectPoint(projection, moving);
    for (const { fixed, pixel } of targets) {
      const distance = getDistance2(movingPixel, pixel);
      const isLevel = Math.abs(moving.z - fixed.z) < COPLANAR_TOLERANCE_M;
      if (distance < bestDistance && (isLevel || isPlanView(projection))) {
        pair = { moving, fixed };
        bestDistance = distance;
      }
    }
  }
  return pair;
}
