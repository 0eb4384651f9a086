import { useRef, useState } from 'react';

import type { Camera, Projection } from '@/domain/roof/camera';
import { orbitCamera, panCamera, zoomCamera } from '@/domain/roof/cameraMoves';
import { computeDragStep, splitEdge, type Drag } from '@/domain/roof/dragging';
import { pickHandle, type Handle } from '@/domain/roof/handles';
import { chooseSelection, pickObjects } from '@/domain/roof/picking';
import { setShapeOutline } from '@/domain/roof/selection';
import { extendSketch, isClosingTap, startFaceSketch, startZoneSketch } from '@/domain/roof/sketch';
import type { SnapFeedback } from '@/domain/roof/touchSnapping';
import type { Point2 } from '@/domain/roof/types';
import { add2, subtract2 } from '@/domain/roof/vector';
import { createId } from '@/sync';

import { finishSketch } from '../commands';
import type { Designer } from '../hooks/useDesigner';
import type { CanvasTouchHandlers } from './useCanvasGesture';

interface DragSession {
  drag: Drag;
  groupId: string;
  /** From the finger to the centre of the handle, so that the handle does not jump. */
  grabOffset: Point2;
}

interface CanvasTouchOptions {
  designer: Designer;
  projection: Projection;
  /** The handles that can be touched. */
  handles: readonly Handle[];
  moveCamera(move: (current: Camera) => Camera): void;
}

/** Decides what each touch does. `snapFeedback` is set for as long as a handle is dragged. */
export function useCanvasTouches({
  designer,
  projection,
  handles,
  moveCamera,
}: CanvasTouchOptions) {
  const { editor, models, selected, isSnapping } = designer;
  const { viewport } = projection;
  const context = { projection, models, isSnapping };
  const session = useRef<DragSession | null>(null);
  const [snapFeedback, setSnapFeedback] = useState<SnapFeedback | null>(null);

  function tapWhileDrawing(pixel: Point2) {
    const sketch =
      designer.sketch ??
      (designer.tool === 'face'
        ? startFaceSketch(context)
        : startZoneSketch(context, pixel, selected?.model.face.id));
    if (!sketch) return;
    if (isClosingTap(context, sketch, pixel)) return finishSketch(designer, sketch);
    editor.setError(null);
    designer.setSketch(extendSketch(context, sketch, pixel));
  }

  function tapHandle({ kind, index }: Handle) {
    if (!selected || selected.kind === 'building') return;
    editor.setError(null);
    if (kind === 'vertex')
      return designer.setVertexIndex(index === designer.vertexIndex ? null : index);
    editor.editRoof((roof) => setShapeOutline(roof, selected, splitEdge(selected.outline, index)));
    designer.setVertexIndex(index + 1);
  }

  const handlers: CanvasTouchHandlers = {
    onTap(pixel) {
      if (designer.tool !== 'select') return tapWhileDrawing(pixel);
      const handle = pickHandle(handles, pixel);
      if (handle && handle.kind !== 'move') return tapHandle(handle);
      designer.select(chooseSelection(pickObjects(projection, pixel, models), designer.selection));
    },
    onDragStart(pixel) {
      const handle = pickHandle(handles, pixel);
      if (!handle || !selected) return;
      const drag = { ...context, selected, handle };
      session.current = { drag, groupId: createId(), grabOffset: subtract2(handle.pixel, pixel) };
      designer.setVertexIndex(null);
    },
    onDragMove(pixel, offset) {
      if (!session.current) {
        const isPlan = designer.view.mode === 'plan';
        moveCamera((camera) =>
          isPlan ? panCamera(camera, offset, viewport) : orbitCamera(camera, offset),
        );
        return;
      }
      const { drag, groupId, grabOffset } = session.current;
      const step = computeDragStep(drag, add2(pixel, grabOffset));
      if (!step) return;
      editor.editRoof(step.edit, groupId);
      setSnapFeedback(step.feedback);
    },
    onDragEnd() {
      session.current = null;
      setSnapFeedback(null);
    },
    onPan: (offset) => moveCamera((camera) => panCamera(camera, offset, viewport)),
    onPinch: (scale, focus) => moveCamera((camera) => zoomCamera(camera, scale, focus, viewport)),
  };
  return { handlers, snapFeedback };
}
