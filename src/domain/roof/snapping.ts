import type { Point2 } from './types';
import { add2, cross2, dot2, getDirection2, getDistance2, subtract2 } from './vector';

const MIN_GUIDE_SINE = 0.3;

/** A line that a point snaps to. `direction` has length 1. */
export interface Guide {
  origin: Point2;
  direction: Point2;
}

export interface SnapTargets {
  vertices: readonly Point2[];
  guides: readonly Guide[];
  gridStepM: number;
  toleranceM: number;
}

export interface Snap {
  point: Point2;
  kind: 'vertex' | 'guide' | 'grid';
  guides: Guide[];
}

/**
 * Returns the lines through `neighbour` that give a right angle: along both axes, and square to
 * the edge that reaches it from `previous`.
 */
export function listRightAngleGuides(neighbour: Point2, previous: Point2 | undefined): Guide[] {
  const directions = [
    { x: 1, y: 0 },
    { x: 0, y: 1 },
  ];
  if (previous) {
    const { x, y } = getDirection2(previous, neighbour);
    directions.unshift({ x: -y, y: x });
  }
  return directions.map((direction) => ({ origin: neighbour, direction }));
}

const roundToStep = (value: number, step: number) => Math.round(value / step) * step;

export function snapToGrid({ x, y }: Point2, step: number): Point2 {
  return { x: roundToStep(x, step), y: roundToStep(y, step) };
}

function listNearest<Item>(
  items: readonly Item[],
  getDistance: (item: Item) => number,
  tolerance: number,
): Item[] {
  return items
    .filter((item) => getDistance(item) <= tolerance)
    .sort((a, b) => getDistance(a) - getDistance(b));
}

/** Snaps to a vertex, else to the crossing of two guides, else along one guide, else to the grid. */
export function snapPoint(point: Point2, targets: SnapTargets): Snap {
  const { gridStepM, toleranceM } = targets;
  const [vertex] = listNearest(targets.vertices, (other) => getDistance2(other, point), toleranceM);
  if (vertex) return { point: vertex, kind: 'vertex', guides: [] };

  const [guide, ...otherGuides] = listNearest(
    targets.guides,
    ({ origin, direction }) => Math.abs(cross2(direction, subtract2(point, origin))),
    toleranceM,
  );
  if (!guide) return { point: snapToGrid(point, gridStepM), kind: 'grid', guides: [] };

  const { origin, direction } = guide;
  const crossing = otherGuides.find(
    (other) => Math.abs(cross2(direction, other.direction)) > MIN_GUIDE_SINE,
  );
  const distance = crossing
    ? cross2(subtract2(crossing.origin, origin), crossing.direction) /
      cross2(direction, crossing.direction)
    : roundToStep(dot2(subtract2(point, origin), direction), gridStepM);
  const guides = crossing ? [guide, crossing] : [guide];
  return { point: add2(origin, direction, distance), kind: 'guide', guides };
}
