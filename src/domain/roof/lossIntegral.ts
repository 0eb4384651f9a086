import { listEdges } from './polygon';
import type { Point2, Zone } from './types';

const OUTLINE_INDEX = -1;

/** A non-vertical edge: y = intercept + slope × x, from `left` to `right`. */
interface Segment {
  left: number;
  right: number;
  slope: number;
  intercept: number;
  /** The index of its zone, or `OUTLINE_INDEX`. */
  polygonIndex: number;
}

const MIN_WIDTH_M = 1e-9;

function listSegments(polygon: readonly Point2[], polygonIndex: number): Segment[] {
  return listEdges(polygon)
    .filter((edge) => Math.abs(edge[1].x - edge[0].x) > MIN_WIDTH_M)
    .map(([start, end]) => {
      const slope = (end.y - start.y) / (end.x - start.x);
      const left = Math.min(start.x, end.x);
      const right = Math.max(start.x, end.x);
      return { left, right, slope, intercept: start.y - slope * start.x, polygonIndex };
    });
}

/** Returns, in ascending order, each x at which a segment starts, ends or crosses another. */
function listCuts(segments: readonly Segment[]): number[] {
  const cuts = new Set<number>();
  let openSegments: Segment[] = [];
  for (const segment of [...segments].sort((a, b) => a.left - b.left)) {
    cuts.add(segment.left).add(segment.right);
    openSegments = openSegments.filter((other) => other.right > segment.left);
    for (const other of openSegments) {
      const x = (other.intercept - segment.intercept) / (segment.slope - other.slope);
      if (x > segment.left && x < segment.right && x < other.right) cuts.add(x);
    }
    openSegments.push(segment);
  }
  return [...cuts].sort((a, b) => a - b);
}

/** Sums length × highest loss along the vertical line at `x`, inside the outline. */
function integrateLine(segments: readonly Segment[], losses: readonly number[], x: number): number {
  const crossings = segments
    .filter((segment) => segment.left < x && x < segment.right)
    .map((segment) => ({ y: segment.intercept + segment.slope * x, index: segment.polygonIndex }))
    .sort((a, b) => a.y - b.y);
  const enclosingIndexes = new Set<number>();
  let total = 0;
  let previousY = 0;
  for (const { y, index } of crossings) {
    if (enclosingIndexes.has(OUTLINE_INDEX)) {
      let lossPct = 0;
      for (const zoneIndex of enclosingIndexes) lossPct = Math.max(lossPct, losses[zoneIndex] ?? 0);
      total += (y - previousY) * lossPct;
    }
    if (!enclosingIndexes.delete(index)) enclosingIndexes.add(index);
    previousY = y;
  }
  return total;
}

/**
 * Returns the integral of the highest loss over `outline`, in m² × percent. Between two cuts no
 * edges cross, so every length is linear in x and the middle line gives the exact area.
 */
export function integrateLoss(
  outline: readonly Point2[],
  zones: readonly Pick<Zone, 'vertices' | 'lossPct'>[],
): number {
  const segments = [
    ...listSegments(outline, OUTLINE_INDEX),
    ...zones.flatMap((zone, index) => listSegments(zone.vertices, index)),
  ];
  const losses = zones.map((zone) => zone.lossPct);
  return listCuts(segments).reduce((total, right, index, cuts) => {
    const left = cuts[index - 1] ?? right;
    return total + (right - left) * integrateLine(segments, losses, (left + right) / 2);
  }, 0);
}
