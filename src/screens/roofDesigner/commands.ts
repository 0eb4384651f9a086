import { getOffsetBeside } from '@/domain/roof/buildingEdits';
import {
  appendFaces,
  copyFace,
  createFaces,
  removeFaces,
  translateFace,
} from '@/domain/roof/faceEdits';
import type { RoofEdit } from '@/domain/roof/history';
import { removeVertex, translateOutline } from '@/domain/roof/outlineEdits';
import { findPolygonError } from '@/domain/roof/polygon';
import { createPresetFaces, type Preset } from '@/domain/roof/presets';
import { evaluateRoof, type FaceModel } from '@/domain/roof/roofModel';
import {
  listFaceIds,
  listSelectedModels,
  setShapeOutline,
  type SelectedObject,
  type Selection,
} from '@/domain/roof/selection';
import { createSketchedFace, type Sketch } from '@/domain/roof/sketch';
import type { Face, Zone } from '@/domain/roof/types';
import { findEditError } from '@/domain/roof/validation';
import { roundPoint } from '@/domain/roof/vector';
import { addZone, createZone, removeZone } from '@/domain/roof/zoneEdits';
import { createId } from '@/sync';

import type { Designer } from './hooks/useDesigner';

const ZONE_COPY_OFFSET_M = { x: 0.5, y: 0.5 };

/** Applies `edit` and selects what it added. Returns false, and shows why, if it is refused. */
function addObject(designer: Designer, edit: RoofEdit, selection: Selection): boolean {
  const { editor } = designer;
  const error = findEditError(editor.roof, edit(editor.roof));
  if (error) {
    editor.setError(error);
    return false;
  }
  designer.select(selection);
  editor.editRoof(edit);
  return true;
}

function addFaces(designer: Designer, faces: Face[], kind: 'building' | 'face'): boolean {
  const selection = { kind, faceId: faces[0]?.id ?? '' };
  return addObject(designer, (roof) => appendFaces(roof, faces), selection);
}

function addZoneToFace(designer: Designer, faceId: string, zone: Zone) {
  const selection = { kind: 'zone', faceId, zoneId: zone.id } as const;
  addObject(designer, (roof) => addZone(roof, faceId, zone), selection);
}

export function addPreset(designer: Designer, preset: Preset): void {
  const faces = createFaces(createPresetFaces(preset), createId);
  const offset = getOffsetBeside(evaluateRoof(faces, designer.settings.panelWp), designer.models);
  const placedFaces = faces.map((face) => translateFace(face, offset));
  if (addFaces(designer, placedFaces, 'building')) designer.fitView('perspective');
}

export function coverFaceWithZone(designer: Designer, { face, frame }: FaceModel): void {
  addZoneToFace(designer, face.id, createZone(createId(), frame.outline));
}

export function finishSketch(designer: Designer, sketch: Sketch): void {
  const error = findPolygonError(sketch.points);
  if (error) {
    designer.editor.setError(error);
  } else if (sketch.faceId !== null) {
    addZoneToFace(designer, sketch.faceId, createZone(createId(), sketch.points));
  } else if (addFaces(designer, createFaces([createSketchedFace(sketch)], createId), 'face')) {
    designer.fitView('perspective');
  }
}

export function duplicateObject(designer: Designer, selected: SelectedObject): void {
  if (selected.kind === 'zone') {
    const vertices = translateOutline(selected.outline, ZONE_COPY_OFFSET_M).map(roundPoint);
    const zone = { ...selected.zone, id: createId(), name: null, vertices };
    addZoneToFace(designer, selected.model.face.id, zone);
    return;
  }
  const models = listSelectedModels(selected);
  const offset = getOffsetBeside(models, designer.models);
  const copies = models.map(({ face }) => copyFace(face, offset, createId));
  if (addFaces(designer, copies, selected.kind)) designer.fitView();
}

export function deleteObject(designer: Designer, selected: SelectedObject): void {
  const faceId = selected.model.face.id;
  if (selected.kind === 'zone') {
    designer.select({ kind: 'face', faceId });
    designer.editor.editRoof((roof) => removeZone(roof, faceId, selected.zone.id));
  } else {
    designer.select(null);
    designer.editor.editRoof((roof) =>
      removeFaces(roof, listFaceIds(listSelectedModels(selected))),
    );
  }
}

export function deleteSelectedVertex({ selected, vertexIndex, editor, setVertexIndex }: Designer) {
  if (!selected || selected.kind === 'building' || vertexIndex === null) return;
  const outline = removeVertex(selected.outline, vertexIndex);
  editor.editRoof((roof) => setShapeOutline(roof, selected, outline));
  setVertexIndex(null);
}
