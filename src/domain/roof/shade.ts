import polygonClipping, { type MultiPolygon, type Polygon } from 'polygon-clipping';

import { getArea } from './polygon';
import type { Point2, Zone } from './types';
import { clamp } from './vector';

const LOSS_PRECISION = 1e9;

type ZoneShape = Pick<Zone, 'vertices' | 'lossPct'>;

function toClippingPolygon(points: readonly Point2[]): Polygon {
  return [points.map(({ x, y }) => [x, y])];
}

/** Returns the part of `outline` that `zones` cover, as polygons of an outer ring then holes. */
function intersectZones(outline: readonly Point2[], zones: readonly ZoneShape[]): Point2[][][] {
  const zonePolygons: MultiPolygon = zones.map((zone) => toClippingPolygon(zone.vertices));
  return polygonClipping
    .intersection(toClippingPolygon(outline), zonePolygons)
    .map((rings) => rings.map((ring) => ring.slice(1).map(([x, y]) => ({ x, y }))));
}

function getCoveredArea(outline: readonly Point2[], zones: readonly ZoneShape[]): number {
  return intersectZones(outline, zones)
    .flatMap((rings) => rings.map((ring, index) => (index === 0 ? 1 : -1) * getArea(ring)))
    .reduce((sum, area) => sum + area, 0);
}

/** Returns the parts of `zone` that lie inside `outline`. */
export function clipZone(outline: readonly Point2[], zone: ZoneShape): Point2[][] {
  return intersectZones(outline, [zone]).flatMap((rings) => rings.slice(0, 1));
}

/**
 * Returns the area-weighted loss of a face, from 0 to 100. Where zones overlap the highest loss
 * counts, so each step between two loss levels applies to the union of the zones that reach it.
 */
export function computeShadeLossPct(
  outline: readonly Point2[],
  zones: readonly ZoneShape[],
): number {
  const faceArea = getArea(outline);
  if (faceArea === 0) return 0;
  const levels = [...new Set(zones.map((zone) => zone.lossPct))].sort((a, b) => a - b);
  const weightedArea = levels.reduce((sum, level, index) => {
    const step = level - (levels[index - 1] ?? 0);
    const reachingZones = zones.filter((zone) => zone.lossPct >= level);
    return sum + step * getCoveredArea(outline, reachingZones);
  }, 0);
  return clamp(Math.round((weightedArea / faceArea) * LOSS_PRECISION) / LOSS_PRECISION, 0, 100);
}
