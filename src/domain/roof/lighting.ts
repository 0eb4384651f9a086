import { getAxes } from './faceFrame';
import type { Point3 } from './types';
import { add3, dot3 } from './vector';

/** Towards an early afternoon sun, 42° high in the south-west. It lights drawings only. */
export const SUN_DIRECTION = getAxes(48, 28).normal;

/** Returns how brightly a surface is lit, from 0 (facing away from the sun) to 1. */
export function getBrightness(normal: Point3): number {
  return (1 + dot3(normal, SUN_DIRECTION)) / 2;
}

export function castOnGround(point: Point3): Point3 {
  return add3(point, SUN_DIRECTION, -point.z / SUN_DIRECTION.z);
}
