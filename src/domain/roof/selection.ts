import { listBuildings } from './buildings';
import { reshapeFace, updateFaces } from './faceEdits';
import { toWorld, type FaceFrame, type Plane } from './faceFrame';
import type { FaceModel } from './roofModel';
import type { Point2, Roof, Zone } from './types';
import { roundPoint } from './vector';
import { patchZone } from './zoneEdits';

/** Zones are drawn, and touched, just above the panels. */
const ZONE_ELEVATION_M = 0.14;

/** A building is named by any one of its faces. */
export type Selection =
  | { kind: 'building'; faceId: string }
  | { kind: 'face'; faceId: string }
  | { kind: 'zone'; faceId: string; zoneId: string };

interface SelectedPolygon {
  model: FaceModel;
  plane: Plane;
  outline: readonly Point2[];
}

export type SelectedFace = { kind: 'face' } & SelectedPolygon;
export type SelectedZone = { kind: 'zone'; zone: Zone } & SelectedPolygon;
export type SelectedBuilding = { kind: 'building'; model: FaceModel; models: FaceModel[] };
export type SelectedShape = SelectedFace | SelectedZone;
export type SelectedObject = SelectedShape | SelectedBuilding;

export function getZonePlane(frame: FaceFrame): Plane {
  return { ...frame, origin: toWorld(frame, { x: 0, y: 0 }, ZONE_ELEVATION_M) };
}

/** Returns null once the object is gone. A building of one face resolves to that face. */
export function resolveSelection(
  selection: Selection | null,
  models: readonly FaceModel[],
): SelectedObject | null {
  const model = models.find(({ face }) => face.id === selection?.faceId);
  if (!selection || !model) return null;
  if (selection.kind === 'zone') {
    const zone = model.face.zones.find(({ id }) => id === selection.zoneId);
    if (!zone) return null;
    return { kind: 'zone', model, zone, plane: getZonePlane(model.frame), outline: zone.vertices };
  }
  if (selection.kind === 'building') {
    const building = listBuildings(models).find((members) => members.includes(model)) ?? [];
    const [mainModel] = building;
    if (mainModel && building.length > 1) {
      return { kind: 'building', model: mainModel, models: building };
    }
  }
  return { kind: 'face', model, plane: model.frame, outline: model.frame.outline };
}

/** Returns the faces that move, or are deleted, with a selected face or building. */
export function listSelectedModels(selected: SelectedFace | SelectedBuilding): FaceModel[] {
  return selected.kind === 'building' ? selected.models : [selected.model];
}

export function listFaceIds(models: readonly FaceModel[]): string[] {
  return models.map((model) => model.face.id);
}

export function setShapeOutline(
  roof: Roof,
  shape: SelectedShape,
  outline: readonly Point2[],
): Roof {
  const faceId = shape.model.face.id;
  const vertices = outline.map(roundPoint);
  return shape.kind === 'zone'
    ? patchZone(roof, faceId, shape.zone.id, { vertices })
    : updateFaces(roof, [faceId], (face) => reshapeFace(face, vertices));
}
