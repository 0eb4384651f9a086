import { translateFace, updateFaces } from './faceEdits';
import { getObjectCenter, type Handle } from './handles';
import type { RoofEdit } from './history';
import { insertVertex, moveVertex, translateOutline } from './outlineEdits';
import { createHorizontalPlane, pickOnPlane } from './picking';
import { getCyclic } from './polygon';
import type { FaceModel } from './roofModel';
import {
  listFaceIds,
  listSelectedModels,
  setShapeOutline,
  type SelectedBuilding,
  type SelectedFace,
  type SelectedObject,
  type SelectedShape,
  type SelectedZone,
} from './selection';
import { listRightAngleGuides, snapToGrid } from './snapping';
import {
  findVertexPair,
  getGridStep,
  NO_SNAP_FEEDBACK,
  snapTouch,
  type SnapFeedback,
  type TouchContext,
} from './touchSnapping';
import type { Plane } from './faceFrame';
import type { Point2 } from './types';
import { add3, interpolate2, subtract2, subtract3 } from './vector';

/** Everything is as it was when the finger went down. */
export interface Drag extends TouchContext {
  selected: SelectedObject;
  handle: Handle;
}

export interface DragStep {
  /** Applies to the roof as it was before the drag. */
  edit: RoofEdit;
  feedback: SnapFeedback;
}

function listVerticesExcept(models: readonly FaceModel[], excluded: readonly FaceModel[]) {
  return models.flatMap((model) => (excluded.includes(model) ? [] : model.worldOutline));
}

export function splitEdge(outline: readonly Point2[], edgeIndex: number): Point2[] {
  const middle = interpolate2(
    getCyclic(outline, edgeIndex),
    getCyclic(outline, edgeIndex + 1),
    0.5,
  );
  return insertVertex(outline, edgeIndex, middle);
}

function dragVertex(drag: Drag, shape: SelectedShape, pixel: Point2): DragStep | null {
  const isInsertion = drag.handle.kind === 'midpoint';
  const outline = isInsertion ? splitEdge(shape.outline, drag.handle.index) : shape.outline;
  const index = drag.handle.index + (isInsertion ? 1 : 0);
  const snap = snapTouch(drag, pixel, shape.plane, {
    vertices: listVerticesExcept(drag.models, shape.kind === 'face' ? [shape.model] : []),
    guides: [-1, 1].flatMap((side) =>
      listRightAngleGuides(getCyclic(outline, index + side), getCyclic(outline, index + 2 * side)),
    ),
    isFine: shape.kind === 'zone',
  });
  if (!snap) return null;
  const movedOutline = moveVertex(outline, index, snap.point);
  return { edit: (roof) => setShapeOutline(roof, shape, movedOutline), feedback: snap.feedback };
}

function getDragOffset({ projection, handle }: Drag, plane: Plane, pixel: Point2): Point2 | null {
  const start = pickOnPlane(projection, handle.pixel, plane);
  const end = pickOnPlane(projection, pixel, plane);
  return start && end ? subtract2(end.point, start.point) : null;
}

function dragZone(drag: Drag, zone: SelectedZone, pixel: Point2): DragStep | null {
  const offset = getDragOffset(drag, zone.plane, pixel);
  if (!offset) return null;
  const outline = translateOutline(zone.outline, offset);
  return { edit: (roof) => setShapeOutline(roof, zone, outline), feedback: NO_SNAP_FEEDBACK };
}

function dragFaces(drag: Drag, selected: SelectedFace | SelectedBuilding, pixel: Point2) {
  const planOffset = getDragOffset(drag, createHorizontalPlane(getObjectCenter(selected).z), pixel);
  if (!planOffset) return null;
  const models = listSelectedModels(selected);
  const createStep = (offset: Point2, feedback = NO_SNAP_FEEDBACK): DragStep => ({
    edit: (roof) =>
      updateFaces(roof, listFaceIds(models), (face) => translateFace(face, { ...offset, z: 0 })),
    feedback,
  });
  if (!drag.isSnapping) return createStep(planOffset);

  const offset = { ...planOffset, z: 0 };
  const pair = findVertexPair(
    drag.projection,
    models.flatMap((model) => model.worldOutline.map((vertex) => add3(vertex, offset))),
    listVerticesExcept(drag.models, models),
  );
  if (!pair) return createStep(snapToGrid(planOffset, getGridStep(drag.projection)));
  const snappedOffset = add3(offset, subtract3(pair.fixed, pair.moving));
  return createStep(snappedOffset, { guides: [], vertex: pair.fixed });
}

/** Returns the edit that brings the dragged handle to `pixel`, or null if it cannot go there. */
export function computeDragStep(drag: Drag, pixel: Point2): DragStep | null {
  const { selected, handle } = drag;
  if (selected.kind !== 'building' && handle.kind !== 'move') {
    return dragVertex(drag, selected, pixel);
  }
  return selected.kind === 'zone'
    ? dragZone(drag, selected, pixel)
    : dragFaces(drag, selected, pixel);
}
