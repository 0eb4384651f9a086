import type { Point2, Point3 } from './types';

const STEPS_PER_METRE = 10_000;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the equivalent angle in (−180, 180]. */
export function normalizeAngle(degrees: number): number {
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}

/** Rounds to 0.1 mm. Adding 0 turns −0 into 0, which keeps values equal after JSON. */
export function roundLength(metres: number): number {
  return Math.round(metres * STEPS_PER_METRE) / STEPS_PER_METRE + 0;
}

export function roundPoint(point: Point2): Point2 {
  return { x: roundLength(point.x), y: roundLength(point.y) };
}

export function add2(a: Point2, b: Point2, scale = 1): Point2 {
  return { x: a.x + b.x * scale, y: a.y + b.y * scale };
}

export const subtract2 = (a: Point2, b: Point2): Point2 => ({ x: a.x - b.x, y: a.y - b.y });
export const dot2 = (a: Point2, b: Point2) => a.x * b.x + a.y * b.y;
export const cross2 = (a: Point2, b: Point2) => a.x * b.y - a.y * b.x;
export const getDistance2 = (a: Point2, b: Point2) => Math.hypot(a.x - b.x, a.y - b.y);

export function getDirection2(from: Point2, to: Point2): Point2 {
  const length = getDistance2(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export function interpolate2(a: Point2, b: Point2, ratio: number): Point2 {
  return add2(a, subtract2(b, a), ratio);
}

export function add3(a: Point3, b: Point3, scale = 1): Point3 {
  return { x: a.x + b.x * scale, y: a.y + b.y * scale, z: a.z + b.z * scale };
}

export const subtract3 = (a: Point3, b: Point3) => add3(a, b, -1);
export const dot3 = (a: Point3, b: Point3) => a.x * b.x + a.y * b.y + a.z * b.z;
export const getDistance3 = (a: Point3, b: Point3) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);

export function interpolate3(a: Point3, b: Point3, ratio: number): Point3 {
  return add3(a, subtract3(b, a), ratio);
}

/** Returns the centre of the bounding box of `points`, which must not be empty. */
export function getCenter3(points: readonly Point3[]): Point3 {
  const getMiddle = (axis: keyof Point3) => {
    const values = points.map((point) => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  return { x: getMiddle('x'), y: getMiddle('y'), z: getMiddle('z') };
}
