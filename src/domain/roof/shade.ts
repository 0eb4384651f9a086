import polygonClipping, { type Polygon } from 'polygon-clipping';

import { integrateLoss } from './lossIntegral';
import { getArea } from './polygon';
import type { Point2, Zone } from './types';
import { add2, clamp } from './vector';

const PERTURBATION_M = 1e-7;
const MAX_ATTEMPT_COUNT = 8;
/** Rounding to a thousandth of a percent hides floating-point error. */
const LOSS_PRECISION = 1000;

type ZoneShape = Pick<Zone, 'vertices' | 'lossPct'>;

function toClippingPolygon(points: readonly Point2[]): Polygon {
  return [points.map(({ x, y }) => [x, y])];
}

/**
 * Returns the parts of `zone` that lie inside `outline`.
 *
 * Snapping puts vertices exactly on other edges, where polygon-clipping can throw "Unable to
 * complete output ring". The zone is therefore shifted by a tiny distance, and in another
 * direction if the library still throws.
 */
export function clipZone(outline: readonly Point2[], zone: ZoneShape, attempt = 1): Point2[][] {
  const direction = { x: Math.cos(attempt), y: Math.sin(attempt) };
  const vertices = zone.vertices.map((vertex) => add2(vertex, direction, PERTURBATION_M));
  try {
    return polygonClipping
      .intersection(toClippingPolygon(outline), toClippingPolygon(vertices))
      .map(([outerRing = []]) => outerRing.slice(1).map(([x, y]) => ({ x, y })));
  } catch (error) {
    if (attempt === MAX_ATTEMPT_COUNT) throw error;
    return clipZone(outline, zone, attempt + 1);
  }
}

/** Returns the area-weighted loss of a face, from 0 to 100. The highest of overlapping zones counts. */
export function computeShadeLossPct(
  outline: readonly Point2[],
  zones: readonly ZoneShape[],
): number {
  const faceArea = getArea(outline);
  if (faceArea === 0 || zones.length === 0) return 0;
  const lossPct = integrateLoss(outline, zones) / faceArea;
  return clamp(Math.round(lossPct * LOSS_PRECISION) / LOSS_PRECISION, 0, 100);
}
