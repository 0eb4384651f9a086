import { getCyclic } from './polygon';
import type { Point2 } from './types';
import { add2, dot2, getDirection2, getDistance2, subtract2 } from './vector';

const ALIGNMENT_TOLERANCE_M = 0.001;

export function moveVertex(outline: readonly Point2[], index: number, point: Point2): Point2[] {
  return outline.map((vertex, vertexIndex) => (vertexIndex === index ? point : vertex));
}

/** Splits edge `edgeIndex`. The new vertex has the index `edgeIndex + 1`. */
export function insertVertex(outline: readonly Point2[], edgeIndex: number, point: Point2) {
  return [...outline.slice(0, edgeIndex + 1), point, ...outline.slice(edgeIndex + 1)];
}

export function removeVertex(outline: readonly Point2[], index: number): Point2[] {
  return outline.filter((_, vertexIndex) => vertexIndex !== index);
}

export function translateOutline(outline: readonly Point2[], offset: Point2): Point2[] {
  return outline.map((vertex) => add2(vertex, offset));
}

/**
 * Gives an edge a new length by moving its upper (or right) end, together with every vertex that
 * is level with that end or beyond it. A rectangle stays a rectangle, and the eave stays put.
 */
export function resizeEdge(outline: readonly Point2[], edgeIndex: number, lengthM: number) {
  const [first, second] = [getCyclic(outline, edgeIndex), getCyclic(outline, edgeIndex + 1)];
  const isLevel = Math.abs(second.y - first.y) < ALIGNMENT_TOLERANCE_M;
  const isForward = isLevel ? second.x > first.x : second.y > first.y;
  const [fixedEnd, movingEnd] = isForward ? [first, second] : [second, first];
  const direction = getDirection2(fixedEnd, movingEnd);
  const growth = lengthM - getDistance2(fixedEnd, movingEnd);
  return outline.map((vertex) =>
    dot2(subtract2(vertex, movingEnd), direction) > -ALIGNMENT_TOLERANCE_M
      ? add2(vertex, direction, growth)
      : vertex,
  );
}
