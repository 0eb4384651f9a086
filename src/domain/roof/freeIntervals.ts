import { containsPoint, listEdges, type Edge } from './polygon';
import type { Point2 } from './types';
import { clamp, getDirection2 } from './vector';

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

/** The points closer than `margin` to an edge: two parallel sides, and a disc at each end. */
interface Barrier {
  low: Point2;
  high: Point2;
  margin: number;
  /** The unit normal that points right, times `margin`. It leads from the edge to a side. */
  sideOffset: Point2;
}

function createBarrier(edge: Edge, margin: number): Barrier {
  const isRising = edge[0].y <= edge[1].y;
  const low = isRising ? edge[0] : edge[1];
  const high = isRising ? edge[1] : edge[0];
  const direction = getDirection2(low, high);
  return { low, high, margin, sideOffset: { x: direction.y * margin, y: -direction.x * margin } };
}

/**
 * Returns how far `barrier` reaches within `band`, to the right (`sign` 1) or the left (-1). A
 * barrier is convex, so it reaches furthest at the y of the band that is nearest its outermost end.
 */
function getReach(barrier: Barrier, band: Interval, sign: 1 | -1): number {
  const { low, high, margin, sideOffset } = barrier;
  const outermost = sign * high.x > sign * low.x ? high : low;
  const y = clamp(outermost.y, band.start, band.end);
  const edgeY = y - sign * sideOffset.y;
  if (edgeY > low.y && edgeY < high.y) {
    return low.x + ((edgeY - low.y) / (high.y - low.y)) * (high.x - low.x) + sign * sideOffset.x;
  }
  const nearestEnd = edgeY <= low.y ? low : high;
  const center = low.y === high.y ? outermost : nearestEnd;
  const distance = y - center.y;
  return center.x + sign * Math.sqrt(Math.max(0, margin * margin - distance * distance));
}

export function listBarriers(region: UsableRegion): Barrier[] {
  return [
    ...listEdges(region.outline).map((edge) => createBarrier(edge, region.setbackM)),
    ...region.obstacles.flatMap(listEdges).map((edge) => createBarrier(edge, 0)),
  ];
}

/** Returns the x intervals, left to right, over which a row from `y` to `y + height` is usable. */
export function listFreeIntervals(
  region: UsableRegion,
  barriers: readonly Barrier[],
  y: number,
  height: number,
): Interval[] {
  const band = { start: y + FIT_TOLERANCE_M, end: y + height - FIT_TOLERANCE_M };
  const blockedIntervals = barriers
    .filter(({ low, high, margin }) => high.y + margin >= band.start && low.y - margin <= band.end)
    .map((barrier) => ({ start: getReach(barrier, band, -1), end: getReach(barrier, band, 1) }))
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
