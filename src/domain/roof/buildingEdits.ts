import { placeFace, translateFace } from './faceEdits';
import { createVertices, getFaceFrame } from './faceFrame';
import { getBounds, getRectangleCenter } from './polygon';
import type { FaceModel } from './roofModel';
import type { Face, Point2 } from './types';
import { normalizeAngle, roundPoint, subtract2, toDegrees, toRadians } from './vector';

const BUILDING_GAP_M = 2;

const roundAngle = (degrees: number) => Math.round(degrees * 100) / 100 + 0;

export function getFootprint(models: readonly FaceModel[]) {
  return getBounds(models.flatMap((model) => model.worldOutline));
}

export function getEaveHeight(models: readonly FaceModel[]): number {
  return Math.min(...models.map((model) => model.frame.pivot.z));
}

/** Returns the offset that puts `added` east of `existing` and level with it. */
export function getOffsetBeside(added: readonly FaceModel[], existing: readonly FaceModel[]) {
  if (existing.length === 0) return { x: 0, y: 0, z: 0 };
  const [source, target] = [getFootprint(added), getFootprint(existing)];
  return {
    x: target.x + target.width + BUILDING_GAP_M - source.x,
    y: getRectangleCenter(target).y - getRectangleCenter(source).y,
    z: 0,
  };
}

export function raiseFace(face: Face, heightM: number): Face {
  return translateFace(face, { x: 0, y: 0, z: heightM });
}

/** Turns `face` about the vertical through `center`, so that its azimuth grows by `angle`. */
export function rotateFace(face: Face, center: Point2, angle: number): Face {
  const { pivot } = getFaceFrame(face);
  const { x, y } = subtract2(pivot, center);
  const [sine, cosine] = [Math.sin(toRadians(angle)), Math.cos(toRadians(angle))];
  return {
    ...placeFace(face, {
      x: center.x + x * cosine + y * sine,
      y: center.y - x * sine + y * cosine,
      z: pivot.z,
    }),
    azimuth: roundAngle(normalizeAngle(face.azimuth + angle)),
  };
}

/** Returns the factor on heights that takes a slope from `tilt` to `newTilt`. */
export function getHeightScale(tilt: number, newTilt: number): number {
  return Math.tan(toRadians(newTilt)) / Math.tan(toRadians(tilt));
}

/**
 * Multiplies heights above `eaveHeightM` by `heightScale` and keeps the footprint. Applied to
 * every face of a building, it changes the pitch and leaves the faces joined.
 */
export function scaleFaceHeight(face: Face, eaveHeightM: number, heightScale: number): Face {
  const { outline, pivot } = getFaceFrame(face);
  const tiltRadians = Math.atan(Math.tan(toRadians(face.tilt)) * heightScale);
  const slopeScale = Math.cos(toRadians(face.tilt)) / Math.cos(tiltRadians);
  const stretch = (points: readonly Point2[]) =>
    points.map(({ x, y }) => roundPoint({ x, y: y * slopeScale }));
  const z = eaveHeightM + (pivot.z - eaveHeightM) * heightScale;
  return {
    ...face,
    tilt: roundAngle(toDegrees(tiltRadians)),
    vertices: createVertices(stretch(outline), { ...pivot, z }),
    zones: face.zones.map((zone) => ({ ...zone, vertices: stretch(zone.vertices) })),
  };
}
