import { createVertices, getAxes } from './faceFrame';
import { MIN_EDGE_LENGTH_M } from './limits';
import { listCorners } from './polygon';
import type { Face, FaceGeometry, Point2 } from './types';
import { add3, normalizeAngle, toRadians } from './vector';

export const DEFAULT_EAVE_HEIGHT_M = 3;
export const DEFAULT_TILT = 30;
export const PRESET_SHAPES = ['gable', 'hip', 'monoPitch', 'flat'] as const;

export type PresetShape = (typeof PRESET_SHAPES)[number];

export interface Preset {
  shape: PresetShape;
  /** Along the eave of the first face. */
  lengthM: number;
  /** Across the building, on the ground. */
  widthM: number;
  /** At most `MAX_BUILDING_TILT`. A flat roof ignores it. */
  tilt: number;
  /** The azimuth of the first face. */
  azimuth: number;
  eaveHeightM?: number;
  center?: Point2;
}

interface Side {
  /** Degrees from the first face. */
  rotation: number;
  eaveLength: number;
  /** The horizontal distances from the eave to the centre of the building and to the ridge. */
  centerDistance: number;
  run: number;
  /** How much shorter than the eave the ridge is at each end. */
  ridgeInset: number;
}

function listSides({ shape, lengthM, widthM }: Preset): Side[] {
  const front = { rotation: 0, eaveLength: lengthM, centerDistance: widthM / 2, ridgeInset: 0 };
  if (shape === 'flat' || shape === 'monoPitch') return [{ ...front, run: widthM }];
  if (shape === 'gable') {
    return [0, 180].map((rotation) => ({ ...front, rotation, run: widthM / 2 }));
  }
  const run = Math.min(lengthM, widthM) / 2;
  const end = { eaveLength: widthM, centerDistance: lengthM / 2 };
  return [
    ...[0, 180].map((rotation) => ({ ...front, rotation, run, ridgeInset: run })),
    ...[-90, 90].map((rotation) => ({ ...end, rotation, run, ridgeInset: run })),
  ];
}

function createSideOutline({ eaveLength, run, ridgeInset }: Side, tilt: number): Point2[] {
  const height = run / Math.cos(toRadians(tilt));
  const ridgeLength = eaveLength - 2 * ridgeInset;
  const eave = listCorners({ x: 0, y: 0, width: eaveLength, height }).slice(0, 2);
  if (ridgeLength < MIN_EDGE_LENGTH_M / 10) return [...eave, { x: eaveLength / 2, y: height }];
  return [...eave, { x: eaveLength - ridgeInset, y: height }, { x: ridgeInset, y: height }];
}

/** Returns the record fields of the joined faces of a building, starting with the main face. */
export function createPresetFaces(preset: Preset): FaceGeometry[] {
  const tilt = preset.shape === 'flat' ? 0 : preset.tilt;
  const { center = { x: 0, y: 0 }, eaveHeightM = DEFAULT_EAVE_HEIGHT_M } = preset;
  return listSides(preset).map((side) => {
    const azimuth = normalizeAngle(preset.azimuth + side.rotation);
    const inward = getAxes(0, azimuth).yAxis;
    const pivot = add3({ ...center, z: eaveHeightM }, inward, -side.centerDistance);
    return { vertices: createVertices(createSideOutline(side, tilt), pivot), tilt, azimuth };
  });
}

/** Completes `geometry` with the defaults of the RoofFace record. */
export function createFace(id: string, sortIndex: number, geometry: FaceGeometry): Face {
  return {
    id,
    name: null,
    sortIndex,
    ...geometry,
    panelCount: 0,
    panelOrientation: 'portrait',
    setbackM: 0.3,
    zones: [],
  };
}
