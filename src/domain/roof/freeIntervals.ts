import { containsPoint, listEdges, type Edge } from './polygon';
import type { Point2 } from './types';
import { add2, getDirection2 } from './vector';

/** Lets a panel touch an edge despite rounding errors. */
export const FIT_TOLERANCE_M = 1e-6;

export interface Interval {
  start: number;
  end: number;
}

export interface UsableRegion {
  outline: readonly Point2[];
  setbackM: number;
  obstacles: readonly (readonly Point2[])[];
}

/** Returns the x coordinates of the ends of the part of an edge that lies within `band` in y. */
function clipEdge([start, end]: Edge, band: Interval): number[] {
  const lowY = Math.max(band.start, Math.min(start.y, end.y));
  const highY = Math.min(band.end, Math.max(start.y, end.y));
  if (lowY > highY) return [];
  if (Math.abs(end.y - start.y) < FIT_TOLERANCE_M) return [start.x, end.x];
  const slope = (end.x - start.x) / (end.y - start.y);
  return [start.x + (lowY - start.y) * slope, start.x + (highY - start.y) * slope];
}

/** Returns the x extent, within `band`, of the points closer than `margin` to `edge`. */
function getBlockedInterval(edge: Edge, margin: number, band: Interval): Interval | null {
  const [start, end] = edge;
  const isBelow = Math.max(start.y, end.y) + margin < band.start;
  if (isBelow || Math.min(start.y, end.y) - margin > band.end) return null;

  const direction = getDirection2(start, end);
  const normal = { x: -direction.y, y: direction.x };
  const xValues = [
    ...clipEdge([add2(start, normal, margin), add2(end, normal, margin)], band),
    ...clipEdge([add2(start, normal, -margin), add2(end, normal, -margin)], band),
  ];
  for (const { x, y } of edge) {
    const distance = Math.max(0, band.start - y, y - band.end);
    if (distance > margin) continue;
    const halfChord = Math.sqrt(margin * margin - distance * distance);
    xValues.push(x - halfChord, x + halfChord);
  }
  return { start: Math.min(...xValues), end: Math.max(...xValues) };
}

/** Returns the x intervals, left to right, over which a row from `y` to `y + height` is usable. */
export function listFreeIntervals(region: UsableRegion, y: number, height: number): Interval[] {
  const band = { start: y + FIT_TOLERANCE_M, end: y + height - FIT_TOLERANCE_M };
  const blockedIntervals = [
    ...listEdges(region.outline).map((edge) => getBlockedInterval(edge, region.setbackM, band)),
    ...region.obstacles.flatMap(listEdges).map((edge) => getBlockedInterval(edge, 0, band)),
  ]
    .filter((interval) => interval !== null)
    .sort((a, b) => a.start - b.start);

  // No edge crosses a gap between blocked intervals, so one point decides for the whole gap.
  const gaps: Interval[] = [];
  let blockedEnd = blockedIntervals[0]?.end ?? 0;
  for (const { start, end } of blockedIntervals) {
    if (start > blockedEnd) gaps.push({ start: blockedEnd, end: start });
    blockedEnd = Math.max(blockedEnd, end);
  }
  return gaps.filter(({ start, end }) => {
    const center = { x: (start + end) / 2, y: y + height / 2 };
    const isOnObstacle = region.obstacles.some((obstacle) => containsPoint(obstacle, center));
    return containsPoint(region.outline, center) && !isOnObstacle;
  });
}
