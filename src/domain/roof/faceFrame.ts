import { getBounds, listEdges } from './polygon';
import type { FaceGeometry, Point2, Point3 } from './types';
import { add3, dot3, roundLength, roundPoint, subtract3, toDegrees, toRadians } from './vector';

const HORIZONTAL_TOLERANCE = 1e-4;

export interface Axes {
  /** Along the eave, to the right for someone who stands in front of the face. */
  xAxis: Point3;
  /** Up the slope. */
  yAxis: Point3;
  normal: Point3;
}

export interface Plane extends Axes {
  origin: Point3;
}

/**
 * The plane of a face in the world. Face coordinates are metres from `origin`, the lower left
 * corner of the bounding box of the outline, so the eave is the line y = 0.
 */
export interface FaceFrame extends Plane {
  outline: Point2[];
  /** The middle of the eave. It stays fixed when the tilt or the azimuth changes. */
  pivot: Point3;
}

export function getAxes(tilt: number, azimuth: number): Axes {
  const sinTilt = Math.sin(toRadians(tilt));
  const cosTilt = Math.cos(toRadians(tilt));
  const sinAzimuth = Math.sin(toRadians(azimuth));
  const cosAzimuth = Math.cos(toRadians(azimuth));
  return {
    xAxis: { x: cosAzimuth, y: -sinAzimuth, z: 0 },
    yAxis: { x: sinAzimuth * cosTilt, y: cosAzimuth * cosTilt, z: sinTilt },
    normal: { x: -sinAzimuth * sinTilt, y: -cosAzimuth * sinTilt, z: cosTilt },
  };
}

/** `elevation` is the distance above the plane, along its normal. */
export function toWorld(plane: Plane, { x, y }: Point2, elevation = 0): Point3 {
  const { origin, xAxis, yAxis, normal } = plane;
  return {
    x: origin.x + xAxis.x * x + yAxis.x * y + normal.x * elevation,
    y: origin.y + xAxis.y * x + yAxis.y * y + normal.y * elevation,
    z: origin.z + xAxis.z * x + yAxis.z * y + normal.z * elevation,
  };
}

export function toPlane(plane: Plane, point: Point3): Point2 {
  const offset = subtract3(point, plane.origin);
  return { x: dot3(offset, plane.xAxis), y: dot3(offset, plane.yAxis) };
}

/** Fits axes to `vertices` with Newell's method. A horizontal polygon faces south. */
function fitAxes(vertices: readonly Point3[]): Axes {
  const normal = { x: 0, y: 0, z: 0 };
  for (const [start, end] of listEdges(vertices)) {
    normal.x += (start.y - end.y) * (start.z + end.z);
    normal.y += (start.z - end.z) * (start.x + end.x);
    normal.z += (start.x - end.x) * (start.y + end.y);
  }
  const horizontalLength = Math.hypot(normal.x, normal.y);
  if (horizontalLength <= HORIZONTAL_TOLERANCE * Math.abs(normal.z)) return getAxes(0, 0);
  const sign = normal.z < 0 ? -1 : 1;
  return getAxes(
    toDegrees(Math.atan2(horizontalLength, Math.abs(normal.z))),
    toDegrees(Math.atan2(-sign * normal.x, -sign * normal.y)),
  );
}

/**
 * `vertices` give only the outline and the pivot; `tilt` and `azimuth` alone orient the face. The
 * three fields are therefore independent, and any merge of concurrent edits is a valid face.
 */
export function getFaceFrame({ vertices, tilt, azimuth }: FaceGeometry): FaceFrame {
  const storedPlane = { origin: vertices[0] ?? { x: 0, y: 0, z: 0 }, ...fitAxes(vertices) };
  const points = vertices.map((vertex) => toPlane(storedPlane, vertex));
  const bounds = getBounds(points);
  const pivot = toWorld(storedPlane, { x: bounds.x + bounds.width / 2, y: bounds.y });
  const axes = getAxes(tilt, azimuth);
  return {
    ...axes,
    origin: add3(pivot, axes.xAxis, -bounds.width / 2),
    outline: points.map(({ x, y }) => roundPoint({ x: x - bounds.x, y: y - bounds.y })),
    pivot,
  };
}

/** Returns the `vertices` field: `outline` laid flat and facing south, with its eave at `pivot`. */
export function createVertices(outline: readonly Point2[], pivot: Point3): Point3[] {
  const points = outline.map(roundPoint);
  const bounds = getBounds(points);
  const offset = roundPoint({ x: pivot.x - bounds.x - bounds.width / 2, y: pivot.y - bounds.y });
  const z = roundLength(pivot.z);
  return points.map(({ x, y }) => ({ ...roundPoint({ x: x + offset.x, y: y + offset.y }), z }));
}

/** Returns the world position of the pivot that `outline` has when it is drawn in `plane`. */
export function getPivot(plane: Plane, outline: readonly Point2[]): Point3 {
  const bounds = getBounds(outline);
  return toWorld(plane, { x: bounds.x + bounds.width / 2, y: bounds.y });
}
