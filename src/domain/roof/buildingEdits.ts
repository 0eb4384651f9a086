import { placeFace, translateFace, updateFaces } from './faceEdits';
import { createVertices, getFaceFrame } from './faceFrame';
import { getBounds, getCyclic, getRectangleCenter, getVertexMean } from './polygon';
import type { FaceModel } from './roofModel';
import type { Point2, Point3, Roof } from './types';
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
export function getOffsetBeside(
  added: readonly FaceModel[],
  existing: readonly FaceModel[],
): Point3 {
  if (existing.length === 0) return { x: 0, y: 0, z: 0 };
  const [source, target] = [getFootprint(added), getFootprint(existing)];
  return {
    x: target.x + target.width + BUILDING_GAP_M - source.x,
    y: getRectangleCenter(target).y - getRectangleCenter(source).y,
    z: 0,
  };
}

/** The first face is the main one: it gives the building its tilt and azimuth. */
function measureBuilding(roof: Roof, faceIds: readonly string[]) {
  const faces = roof.filter(({ id }) => faceIds.includes(id));
  const pivots = faces.map((face) => getFaceFrame(face).pivot);
  return {
    mainFace: getCyclic(faces, 0),
    center: getVertexMean(pivots),
    eaveHeightM: Math.min(...pivots.map(({ z }) => z)),
  };
}

export function setEaveHeight(roof: Roof, faceIds: readonly string[], heightM: number): Roof {
  const z = heightM - measureBuilding(roof, faceIds).eaveHeightM;
  return updateFaces(roof, faceIds, (face) => translateFace(face, { x: 0, y: 0, z }));
}

/** Turns the faces together about the centre of their building. */
export function setBuildingAzimuth(roof: Roof, faceIds: readonly string[], azimuth: number): Roof {
  const { mainFace, center } = measureBuilding(roof, faceIds);
  const angle = azimuth - mainFace.azimuth;
  const [sine, cosine] = [Math.sin(toRadians(angle)), Math.cos(toRadians(angle))];
  return updateFaces(roof, faceIds, (face) => {
    const { pivot } = getFaceFrame(face);
    const { x, y } = subtract2(pivot, center);
    const turnedPivot = {
      x: center.x + x * cosine + y * sine,
      y: center.y - x * sine + y * cosine,
      z: pivot.z,
    };
    const turnedAzimuth = roundAngle(normalizeAngle(face.azimuth + angle));
    return { ...placeFace(face, turnedPivot), azimuth: turnedAzimuth };
  });
}

/**
 * Scales every height above the eaves by one factor, which keeps the footprint and the joints.
 * The main face must be neither flat nor vertical.
 */
export function setBuildingTilt(roof: Roof, faceIds: readonly string[], tilt: number): Roof {
  const { mainFace, eaveHeightM } = measureBuilding(roof, faceIds);
  const heightScale = Math.tan(toRadians(tilt)) / Math.tan(toRadians(mainFace.tilt));
  return updateFaces(roof, faceIds, (face) => {
    const { outline, pivot } = getFaceFrame(face);
    const tiltRadians = Math.atan(Math.tan(toRadians(face.tilt)) * heightScale);
    const slopeScale =
      face.tilt === 90 ? heightScale : Math.cos(toRadians(face.tilt)) / Math.cos(tiltRadians);
    const stretch = (points: readonly Point2[]) =>
      points.map(({ x, y }) => roundPoint({ x, y: y * slopeScale }));
    const z = eaveHeightM + (pivot.z - eaveHeightM) * heightScale;
    return {
      ...face,
      tilt: roundAngle(toDegrees(tiltRadians)),
      vertices: createVertices(stretch(outline), { ...pivot, z }),
      zones: face.zones.map((zone) => ({ ...zone, vertices: stretch(zone.vertices) })),
    };
  });
}
