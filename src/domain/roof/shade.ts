import polygonClipping, { type MultiPolygon, type Polygon } from 'polygon-clipping';

import { getArea, getBounds } from './polygon';
import type { Point2, Rectangle, Zone } from './types';
import { add2, clamp } from './vector';

const PERTURBATION_M = 1e-7;
const MAX_ATTEMPT_COUNT = 8;
/** Rounding to a thousandth of a percent removes the effect of the perturbation. */
const LOSS_PRECISION = 1000;

type ZoneShape = Pick<Zone, 'vertices' | 'lossPct'>;

function toClippingPolygon(points: readonly Point2[]): Polygon {
  return [points.map(({ x, y }) => [x, y])];
}

function perturbZone({ vertices }: ZoneShape, angle: number): Point2[] {
  const direction = { x: Math.cos(angle), y: Math.sin(angle) };
  return vertices.map((vertex) => add2(vertex, direction, PERTURBATION_M));
}

/**
 * Returns the part of `outline` that `zones` cover, as polygons of an outer ring then holes.
 *
 * Snapping puts vertices exactly on other edges, where polygon-clipping can throw "Unable to
 * complete output ring". Each zone is therefore shifted by a tiny distance in its own direction,
 * and in another direction if the library still throws.
 */
function intersectZones(
  outline: readonly Point2[],
  zones: readonly ZoneShape[],
  attempt = 1,
): Point2[][][] {
  const zonePolygons: MultiPolygon = zones.map((zone, index) =>
    toClippingPolygon(perturbZone(zone, attempt * (index + 1))),
  );
  try {
    return polygonClipping
      .intersection(toClippingPolygon(outline), zonePolygons)
      .map((rings) => rings.map((ring) => ring.slice(1).map(([x, y]) => ({ x, y }))));
  } catch (error) {
    if (attempt === MAX_ATTEMPT_COUNT) throw error;
    return intersectZones(outline, zones, attempt + 1);
  }
}

function getCoveredArea(outline: readonly Point2[], zones: readonly ZoneShape[]): number {
  if (zones.length === 0) return 0;
  return intersectZones(outline, zones)
    .flatMap((rings) => rings.map((ring, index) => (index === 0 ? 1 : -1) * getArea(ring)))
    .reduce((sum, area) => sum + area, 0);
}

/** Returns the parts of `zone` that lie inside `outline`. */
export function clipZone(outline: readonly Point2[], zone: ZoneShape): Point2[][] {
  return intersectZones(outline, [zone]).flatMap((rings) => rings.slice(0, 1));
}

function intersectsRectangle(a: Rectangle, b: Rectangle): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/**
 * Returns the area-weighted loss of a face, from 0 to 100. Where zones overlap the highest loss
 * counts, so each zone counts only for the area that it adds to the darker zones around it.
 */
export function computeShadeLossPct(
  outline: readonly Point2[],
  zones: readonly ZoneShape[],
): number {
  const faceArea = getArea(outline);
  if (faceArea === 0) return 0;
  const darkestFirst = zones
    .map((zone) => ({ ...zone, bounds: getBounds(zone.vertices) }))
    .sort((a, b) => b.lossPct - a.lossPct);
  const weightedArea = darkestFirst.reduce((sum, zone, index) => {
    const darkerZones = darkestFirst
      .slice(0, index)
      .filter(({ bounds }) => intersectsRectangle(bounds, zone.bounds));
    const addedArea =
      getCoveredArea(outline, [...darkerZones, zone]) - getCoveredArea(outline, darkerZones);
    return sum + zone.lossPct * addedArea;
  }, 0);
  return clamp(Math.round((weightedArea / faceArea) * LOSS_PRECISION) / LOSS_PRECISION, 0, 100);
}
