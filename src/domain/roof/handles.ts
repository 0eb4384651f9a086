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
const LABEL_OFFSET = { x: 52, y: 34 };

/** `index` is that of the vertex or of the edge. `pixel` is the centre in the viewport. */
export type Handle = { index: number; pixel: Point2 } & (
  { kind: 'vertex' | 'midpoint' | 'move' } | { kind: 'length'; lengthM: number }
);

export function getObjectCenter(selected: SelectedObject): Point3 {
  if (selected.kind === 'building') {
    return getCenter3(selected.models.flatMap((model) => model.worldOutline));
  }
  return toWorld(selected.plane, getVertexMean(selected.outline));
}

function listShapeHandles({ plane, outline }: SelectedShape, projection: Projection): Handle[] {
  const toPixel = (point: Point2) => projectPoint(projection, toWorld(plane, point));
  const outwardSign = Math.sign(getSignedArea(outline.map(toPixel)));
  return listEdges(outline).flatMap(([start, end], index) => {
    const [startPixel, endPixel] = [toPixel(start), toPixel(end)];
    const pixel = toPixel(interpolate2(start, end, 0.5));
    const pixelLength = getDistance2(startPixel, endPixel);
    const handles: Handle[] = [{ kind: 'vertex', index, pixel: startPixel }];
    if (pixelLength >= MIN_SPLITTABLE_EDGE_LENGTH) handles.push({ kind: 'midpoint', index, pixel });
    if (pixelLength >= MIN_LABELLED_EDGE_LENGTH) {
      const { x, y } = getDirection2(startPixel, endPixel);
      const labelPixel = add2(
        pixel,
        { x: y * LABEL_OFFSET.x, y: -x * LABEL_OFFSET.y },
        outwardSign,
      );
      handles.push({ kind: 'length', index, pixel: labelPixel, lengthM: getDistance2(start, end) });
    }
    return handles;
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
