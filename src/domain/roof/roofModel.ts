import { getFaceFrame, toWorld, type FaceFrame } from './faceFrame';
import { layOutPanels, type PanelLayout } from './panelLayout';
import { getArea } from './polygon';
import { computeShadeLossPct } from './shade';
import type { Face, FaceFields, Point3, Roof, ZoneFields } from './types';

/** A face with everything that derives from it. */
export interface FaceModel extends PanelLayout {
  face: Face;
  frame: FaceFrame;
  worldOutline: Point3[];
  areaM2: number;
  shadeLossPct: number;
}

/** Faces are immutable, so a drag recomputes only the face that it replaces. */
const modelCache = new WeakMap<Face, { panelWp: number; model: FaceModel }>();

const compareIds = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);

/** Groups the records of one project. Every device gets the same order from the same records. */
export function assembleRoof(faces: readonly FaceFields[], zones: readonly ZoneFields[]): Roof {
  return [...faces]
    .sort((a, b) => a.sortIndex - b.sortIndex || compareIds(a, b))
    .map((face) => ({
      id: face.id,
      name: face.name,
      sortIndex: face.sortIndex,
      vertices: face.vertices,
      tilt: face.tilt,
      azimuth: face.azimuth,
      panelCount: face.panelCount,
      panelOrientation: face.panelOrientation,
      setbackM: face.setbackM,
      zones: zones
        .filter((zone) => zone.roofFaceId === face.id)
        .sort(compareIds)
        .map(({ id, name, vertices, lossPct }) => ({ id, name, vertices, lossPct })),
    }));
}

export function evaluateFace(face: Face, panelWp: number): FaceModel {
  const cached = modelCache.get(face);
  if (cached?.panelWp === panelWp) return cached.model;

  const frame = getFaceFrame(face);
  const model = {
    face,
    frame,
    worldOutline: frame.outline.map((point) => toWorld(frame, point)),
    areaM2: getArea(frame.outline),
    shadeLossPct: computeShadeLossPct(frame.outline, face.zones),
    ...layOutPanels(frame.outline, face, panelWp),
  };
  modelCache.set(face, { panelWp, model });
  return model;
}

export function evaluateRoof(roof: Roof, panelWp: number): FaceModel[] {
  return roof.map((face) => evaluateFace(face, panelWp));
}
