import { projectPoint, type Projection } from './camera';
import { toWorld } from './faceFrame';
import { getSignedArea, getVertexMean, listEdges } from './polygon';
import type { SelectedObject, SelectedShape } from './selection';
import type { Point2, Point3 } from './types';
import { add2, getCenter3, getDirection2, getDistance2, interpolate2 } from './vector';

/** In dp. A touch within this radius takes the handle, so each target is 48 dp wide. */
export const HANDLE_RADIUS = 24;

const MIN_SPLITTABLE_EDGE_LENGTH = 4 * HANDLE_RADIUS;
const MIN_LABELLED_EDGE_LENGTH = 2 * HANDLE_RADIUS;
const LABEL_OFFSET = { x: 56, y: 40 };
const LABEL_HALF_WIDTH = 32;

export interface Handle {
  kind: 'vertex' | 'midpoint' | 'move';
  /** Of the vertex or of the edge. */
  index: number;
  pixel: Point2;
}

export interface EdgeLabel {
  edgeIndex: number;
  lengthM: number;
  pixel: Point2;
}

export function getObjectCenter(selected: SelectedObject): Point3 {
  if (selected.kind === 'building') {
    return getCenter3(selected.models.flatMap((model) => model.worldOutline));
  }
  return toWorld(selected.plane, getVertexMean(selected.outline));
}

function projectEdges({ plane, outline }: SelectedShape, projection: Projection) {
  const toPixel = (point: Point2) => projectPoint(projection, toWorld(plane, point));
  return listEdges(outline).map(([start, end], index) => ({
    index,
    start: toPixel(start),
    middle: toPixel(interpolate2(start, end, 0.5)),
    end: toPixel(end),
    lengthM: getDistance2(start, end),
  }));
}

function listShapeHandles(shape: SelectedShape, projection: Projection): Handle[] {
  return projectEdges(shape, projection).flatMap(({ index, start, middle, end }): Handle[] => {
    const vertex: Handle = { kind: 'vertex', index, pixel: start };
    const isSplittable = getDistance2(start, end) >= MIN_SPLITTABLE_EDGE_LENGTH;
    return isSplittable ? [vertex, { kind: 'midpoint', index, pixel: middle }] : [vertex];
  });
}

/** Puts each length outside the shape or, where the viewport would cut it, inside. */
export function listEdgeLabels(shape: SelectedShape, projection: Projection): EdgeLabel[] {
  const edges = projectEdges(shape, projection);
  const outwardSign = Math.sign(getSignedArea(edges.map(({ start }) => start)));
  const maxX = projection.viewport.width - LABEL_HALF_WIDTH;
  return edges
    .filter(({ start, end }) => getDistance2(start, end) >= MIN_LABELLED_EDGE_LENGTH)
    .map(({ index, start, middle, end, lengthM }) => {
      const direction = getDirection2(start, end);
      const offset = { x: direction.y * LABEL_OFFSET.x, y: -direction.x * LABEL_OFFSET.y };
      const pixel = add2(middle, offset, outwardSign);
      if (pixel.x >= LABEL_HALF_WIDTH && pixel.x <= maxX)
        return { edgeIndex: index, lengthM, pixel };
      return { edgeIndex: index, lengthM, pixel: add2(middle, offset, -outwardSign) };
    });
}

export function listHandles(selected: SelectedObject, projection: Projection): Handle[] {
  const pixel = projectPoint(projection, getObjectCenter(selected));
  const moveHandle: Handle = { kind: 'move', index: 0, pixel };
  if (selected.kind === 'building') return [moveHandle];
  return [moveHandle, ...listShapeHandles(selected, projection)];
}

/** Returns the handle nearest to `pixel`, if one is within reach. */
export function pickHandle(handles: readonly Handle[], pixel: Point2): Handle | null {
  const [nearest] = handles
    .map((handle) => ({ handle, distance: getDistance2(handle.pixel, pixel) }))
    .filter(({ distance }) => distance <= HANDLE_RADIUS)
    .sort((a, b) => a.distance - b.distance);
  return nearest?.handle ?? null;
}
