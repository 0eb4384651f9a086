import { getFaceFrame } from './faceFrame';
import { MAX_COORDINATE_M, MAX_FACE_COUNT, MAX_ZONE_COUNT } from './limits';
import { findPolygonError, type PolygonError } from './polygon';
import type { Face, Point2, Roof } from './types';

export type RoofError = PolygonError | 'tooManyFaces' | 'tooManyZones' | 'belowGround' | 'tooFar';

const countZones = (roof: Roof) => roof.reduce((count, face) => count + face.zones.length, 0);

function isTooFar(vertices: readonly Point2[]): boolean {
  return vertices.flatMap(Object.values).some((value) => !(Math.abs(value) <= MAX_COORDINATE_M));
}

function findFaceError(face: Face, previous: Face | undefined): RoofError | null {
  if (face.vertices !== previous?.vertices) {
    if (isTooFar(face.vertices)) return 'tooFar';
    const { outline, pivot } = getFaceFrame(face);
    const error = findPolygonError(outline) ?? (pivot.z < 0 ? 'belowGround' : null);
    if (error) return error;
  }
  for (const { vertices } of face.zones) {
    if (previous?.zones.some((zone) => zone.vertices === vertices)) continue;
    const error = isTooFar(vertices) ? 'tooFar' : findPolygonError(vertices);
    if (error) return error;
  }
  return null;
}

/** Checks only what changed from `before`, so that a fault elsewhere never blocks its repair. */
export function findEditError(before: Roof, after: Roof): RoofError | null {
  if (after.length > Math.max(MAX_FACE_COUNT, before.length)) return 'tooManyFaces';
  if (countZones(after) > Math.max(MAX_ZONE_COUNT, countZones(before))) return 'tooManyZones';
  for (const face of after) {
    const previous = before.find(({ id }) => id === face.id);
    const error = face === previous ? null : findFaceError(face, previous);
    if (error) return error;
  }
  return null;
}
