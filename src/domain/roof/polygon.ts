import { MAX_EDGE_LENGTH_M, MAX_VERTEX_COUNT } from './limits';
import type { Point2, Rectangle } from './types';
import { add2, clamp, cross2, dot2, getDistance2, interpolate2, subtract2 } from './vector';

const MIN_AREA_M2 = 0.01;
const CONTACT_DISTANCE_M = 0.001;

export type Edge<Point = Point2> = readonly [start: Point, end: Point];
export type PolygonError = 'tooManyVertices' | 'tooLarge' | 'selfIntersecting' | 'zeroArea';

/** Returns the item at `index`, which wraps around both ends of `items`. */
export function getCyclic<Item>(items: readonly Item[], index: number): Item {
  const item = items[(index + items.length) % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}`);
  return item;
}

/** Edge `i` runs from vertex `i` to the next vertex. */
export function listEdges<Point>(polygon: readonly Point[]): Edge<Point>[] {
  return polygon.map((start, index) => [start, getCyclic(polygon, index + 1)]);
}

/** The area is positive when the vertices run counter-clockwise. */
export function getSignedArea(polygon: readonly Point2[]): number {
  return listEdges(polygon).reduce((sum, [start, end]) => sum + cross2(start, end), 0) / 2;
}

export function getArea(polygon: readonly Point2[]): number {
  return Math.abs(getSignedArea(polygon));
}

export function getBounds(points: readonly Point2[]): Rectangle {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getRectangleCenter({ x, y, width, height }: Rectangle): Point2 {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getVertexMean(polygon: readonly Point2[]): Point2 {
  return polygon.reduce((mean, vertex) => add2(mean, vertex, 1 / polygon.length), { x: 0, y: 0 });
}

export function listCorners({ x, y, width, height }: Rectangle): Point2[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function containsPoint(polygon: readonly Point2[], point: Point2): boolean {
  let isInside = false;
  let start = getCyclic(polygon, -1);
  // An indexed loop, because an interpreter allocates an iterator for each for-of.
  for (let index = 0; index < polygon.length; index += 1) {
    const end = polygon[index] ?? start;
    if (start.y > point.y !== end.y > point.y) {
      const crossingX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (point.x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

export function getDistanceToEdge(point: Point2, [start, end]: Edge): number {
  const span = subtract2(end, start);
  const ratio = dot2(subtract2(point, start), span) / (dot2(span, span) || 1);
  return getDistance2(point, interpolate2(start, end, clamp(ratio, 0, 1)));
}

function separatesEnds([start, end]: Edge, [a, b]: Edge): boolean {
  const span = subtract2(end, start);
  return cross2(span, subtract2(a, start)) * cross2(span, subtract2(b, start)) < 0;
}

function hasCrossingEdges(edges: readonly Edge[]): boolean {
  return edges.some((edge, index) =>
    edges
      .slice(index + 2)
      .some((other) => separatesEnds(edge, other) && separatesEnds(other, edge)),
  );
}

function hasVertexOnOtherEdge(edges: readonly Edge[]): boolean {
  return edges.some(([vertex], vertexIndex) =>
    edges.some((edge, edgeIndex) => {
      const isAdjacent =
        edgeIndex === vertexIndex || (edgeIndex + 1) % edges.length === vertexIndex;
      return !isAdjacent && getDistanceToEdge(vertex, edge) < CONTACT_DISTANCE_M;
    }),
  );
}

/** Returns why `polygon` cannot be a face or a shade zone, or null if it can. */
export function findPolygonError(polygon: readonly Point2[]): PolygonError | null {
  if (polygon.length > MAX_VERTEX_COUNT) return 'tooManyVertices';
  const edges = listEdges(polygon);
  if (hasCrossingEdges(edges)) return 'selfIntersecting';
  if (getArea(polygon) < MIN_AREA_M2) return 'zeroArea';
  if (hasVertexOnOtherEdge(edges)) return 'selfIntersecting';
  const { width, height } = getBounds(polygon);
  return Math.max(width, height) > MAX_EDGE_LENGTH_M ? 'tooLarge' : null;
}
