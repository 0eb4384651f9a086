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

/** The points closer than `margin` to an edge: two parallel sides, and a disc at each end. */
interface Barrier {
  ends: Edge;
  sides: Edge[];
  margin: number;
  lowY: number;
  highY: number;
}

function createBarrier(ends: Edge, margin: number): Barrier {
  const [start, end] = ends;
  const direction = getDirection2(start, end);
  const normal = { x: -direction.y, y: direction.x };
  const sides = (margin === 0 ? [0] : [margin, -margin]).map((offset): Edge => [
    add2(start, normal, offset),
    add2(end, normal, offset),
  ]);
  const lowY = Math.min(start.y, end.y) - margin;
  return { ends, sides, margin, lowY, highY: Math.max(start.y, end.y) + margin };
}

function extendInterval(interval: Interval, x: number): void {
  if (x < interval.start) interval.start = x;
  if (x > interval.end) interval.end = x;
}

/** Extends `interval` over the part of an edge that lies within `band` in y. */
function coverEdge(interval: Interval, edge: Edge, band: Interval): void {
  const start = edge[0];
  const end = edge[1];
  const lowY = Math.max(band.start, Math.min(start.y, end.y));
  const highY = Math.min(band.end, Math.max(start.y, end.y));
  if (lowY > highY) return;
  const isLevel = Math.abs(end.y - start.y) < FIT_TOLERANCE_M;
  const slope = (end.x - start.x) / (end.y - start.y);
  extendInterval(interval, isLevel ? start.x : start.x + (lowY - start.y) * slope);
  extendInterval(interval, isLevel ? end.x : start.x + (highY - start.y) * slope);
}

/** Returns the x extent of `barrier` within `band`. */
function getBlockedInterval({ ends, sides, margin }: Barrier, band: Interval): Interval {
  const interval = { start: Infinity, end: -Infinity };
  for (const side of sides) coverEdge(interval, side, band);
  for (const { x, y } of ends) {
    const distance = Math.max(0, band.start - y, y - band.end);
    if (distance > margin) continue;
    const halfChord = Math.sqrt(margin * margin - distance * distance);
    extendInterval(interval, x - halfChord);
    extendInterval(interval, x + halfChord);
  }
  return interval;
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
    .filter((barrier) => barrier.highY >= band.start && barrier.lowY <= band.end)
    .map((barrier) => getBlockedInterval(barrier, band))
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
