import { createVertices, getFaceFrame, getPivot, type FaceFrame } from './faceFrame';
import { getBounds } from './polygon';
import { createFace } from './presets';
import type { Face, FaceGeometry, Point2, Point3, Roof, Zone } from './types';
import { add3, getDistance2, roundPoint, subtract2 } from './vector';

const SAME_VERTEX_DISTANCE_M = 0.001;

export type IdFactory = () => string;

export function updateFaces(
  roof: Roof,
  faceIds: readonly string[],
  update: (face: Face) => Face,
): Roof {
  return roof.map((face) => (faceIds.includes(face.id) ? update(face) : face));
}

export function patchFace(roof: Roof, faceId: string, fields: Partial<Face>): Roof {
  return updateFaces(roof, [faceId], (face) => ({ ...face, ...fields }));
}

export function removeFaces(roof: Roof, faceIds: readonly string[]): Roof {
  return roof.filter((face) => !faceIds.includes(face.id));
}

/** Adds `faces` after the last face, whatever their own `sortIndex`. */
export function appendFaces(roof: Roof, faces: readonly Face[]): Roof {
  const firstIndex = Math.max(-1, ...roof.map((face) => face.sortIndex)) + 1;
  return [...roof, ...faces.map((face, index) => ({ ...face, sortIndex: firstIndex + index }))];
}

export function createFaces(geometries: readonly FaceGeometry[], createId: IdFactory): Face[] {
  return geometries.map((geometry, index) => createFace(createId(), index, geometry));
}

export function placeFace(face: Face, pivot: Point3): Face {
  return { ...face, vertices: createVertices(getFaceFrame(face).outline, pivot) };
}

export function translateFace(face: Face, offset: Point3): Face {
  return placeFace(face, add3(getFaceFrame(face).pivot, offset));
}

export function copyFace(face: Face, offset: Point3, createId: IdFactory): Face {
  const zones = face.zones.map((zone) => ({ ...zone, id: createId() }));
  return { ...translateFace(face, offset), id: createId(), name: null, zones };
}

function coversOutline(zone: Zone, { outline }: FaceFrame): boolean {
  return (
    zone.vertices.length === outline.length &&
    outline.every((point) =>
      zone.vertices.some((vertex) => getDistance2(vertex, point) < SAME_VERTEX_DISTANCE_M),
    )
  );
}

/**
 * Replaces the outline with `outline`, given in the current coordinates of the face. Zones keep
 * their position on the roof, except that one which covered the whole face still does.
 */
export function reshapeFace(face: Face, outline: readonly Point2[]): Face {
  const frame = getFaceFrame(face);
  const newOrigin = getBounds(outline);
  const hasSameOrigin = newOrigin.x === 0 && newOrigin.y === 0;
  const toNewCoordinates = (points: readonly Point2[]) =>
    points.map((point) => roundPoint(subtract2(point, newOrigin)));
  return {
    ...face,
    vertices: createVertices(outline, getPivot(frame, outline)),
    zones: face.zones.map((zone) => {
      if (coversOutline(zone, frame)) return { ...zone, vertices: toNewCoordinates(outline) };
      return hasSameOrigin ? zone : { ...zone, vertices: toNewCoordinates(zone.vertices) };
    }),
  };
}
