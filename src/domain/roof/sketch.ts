import { getEaveHeight } from './buildingEdits';
import { projectPoint } from './camera';
import { createVertices, getAxes, getPivot, toWorld, type Plane } from './faceFrame';
import { HANDLE_RADIUS } from './handles';
import { MAX_BUILDING_TILT } from './limits';
import { createHorizontalPlane, pickObjects } from './picking';
import { getCyclic, getSignedArea, listEdges } from './polygon';
import { DEFAULT_EAVE_HEIGHT_M, DEFAULT_TILT } from './presets';
import { getZonePlane } from './selection';
import { listRightAngleGuides } from './snapping';
import { snapTouch, type TouchContext } from './touchSnapping';
import type { FaceGeometry, Point2 } from './types';
import { dot2, getDirection2, getDistance2, subtract2, toDegrees, toRadians } from './vector';

const LEVEL_TOLERANCE_M = 0.03;

/** `z` is the height of the vertex of another face that the point snapped to, if it did. */
export interface SketchPoint extends Point2 {
  z: number | null;
}

/** A polygon in progress: a face seen from above or, when `faceId` is set, a zone on that face. */
export interface Sketch {
  faceId: string | null;
  plane: Plane;
  points: SketchPoint[];
}

export function startFaceSketch({ models }: TouchContext): Sketch {
  const eaveHeight = models.length > 0 ? getEaveHeight(models) : DEFAULT_EAVE_HEIGHT_M;
  return { faceId: null, plane: createHorizontalPlane(eaveHeight), points: [] };
}

/** Starts on the face under `pixel`, or else on `fallbackFaceId`. Returns null without either. */
export function startZoneSketch(
  { projection, models }: TouchContext,
  pixel: Point2,
  fallbackFaceId: string | undefined,
): Sketch | null {
  const hit = pickObjects(projection, pixel, models).find(({ kind }) => kind === 'face');
  const model = models.find(({ face }) => face.id === (hit?.faceId ?? fallbackFaceId));
  return model ? { faceId: model.face.id, plane: getZonePlane(model.frame), points: [] } : null;
}

export function isClosingTap({ projection }: TouchContext, sketch: Sketch, pixel: Point2): boolean {
  const [first] = sketch.points;
  if (!first || sketch.points.length < 3) return false;
  const firstPixel = projectPoint(projection, toWorld(sketch.plane, first));
  return getDistance2(firstPixel, pixel) <= HANDLE_RADIUS;
}

export function extendSketch(context: TouchContext, sketch: Sketch, pixel: Point2): Sketch {
  const { points } = sketch;
  const [first, second] = points;
  const last = points.at(-1);
  const snap = snapTouch(context, pixel, sketch.plane, {
    vertices: context.models.flatMap((model) => model.worldOutline),
    guides: [
      ...(last ? listRightAngleGuides(last, points.at(-2)) : []),
      ...(first && second ? listRightAngleGuides(first, second) : []),
    ],
    isFine: sketch.faceId !== null,
  });
  if (!snap || (last && getDistance2(last, snap.point) < LEVEL_TOLERANCE_M)) return sketch;
  return { ...sketch, points: [...points, { ...snap.point, z: snap.feedback.vertex?.z ?? null }] };
}

/**
 * Returns the face whose footprint is the sketch. Its eave is the first of the lowest edges. It
 * rises to the highest vertex that the sketch snapped to, or else at the default tilt.
 */
export function createSketchedFace({ plane, points }: Sketch): FaceGeometry {
  const vertices = points.map((point) => ({ ...point, z: point.z ?? plane.origin.z }));
  const edges = listEdges(vertices);
  const edgeHeights = edges.map(([start, end]) => Math.max(start.z, end.z));
  const eaveHeight = Math.min(...edgeHeights);
  const eaveIndex = edgeHeights.findIndex((height) => height < eaveHeight + LEVEL_TOLERANCE_M);
  const [eaveStart, eaveEnd] = getCyclic(edges, eaveIndex);

  const along =
    getSignedArea(vertices) > 0
      ? getDirection2(eaveStart, eaveEnd)
      : getDirection2(eaveEnd, eaveStart);
  const azimuth = Math.round(toDegrees(Math.atan2(-along.y, along.x)) * 10) / 10 + 0;
  const { xAxis, yAxis } = getAxes(0, azimuth);
  const footprint = vertices.map((vertex) => {
    const offset = subtract2(vertex, eaveStart);
    return { x: dot2(offset, xAxis), y: dot2(offset, yAxis), rise: vertex.z - eaveHeight };
  });

  const top = footprint.reduce((highest, point) => (point.rise > highest.rise ? point : highest));
  const snappedTilt = Math.round(toDegrees(Math.atan2(top.rise, top.y)) * 10) / 10;
  const hasSnappedTilt = top.rise > LEVEL_TOLERANCE_M && snappedTilt <= MAX_BUILDING_TILT;
  const tilt = hasSnappedTilt ? snappedTilt : DEFAULT_TILT;

  const outline = footprint.map(({ x, y }) => ({ x, y: y / Math.cos(toRadians(tilt)) }));
  const facePlane = { origin: { ...eaveStart, z: eaveHeight }, ...getAxes(tilt, azimuth) };
  return { vertices: createVertices(outline, getPivot(facePlane, outline)), tilt, azimuth };
}
