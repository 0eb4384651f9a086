import { DEFAULT_PANEL_WP } from '@/domain/roof/panelSize';
import { createFace, createPresetFaces, type Preset } from '@/domain/roof/presets';
import { evaluateRoof, type FaceModel } from '@/domain/roof/roofModel';

export const DEFAULT_PRESET = {
  shape: 'gable',
  lengthM: 12,
  widthM: 9,
  tilt: 30,
  azimuth: 0,
  eaveHeightM: 3,
} as const satisfies Preset;

/** Returns a building that exists only to be drawn, with `panelCount` panels on its main face. */
export function createSampleModels(preset: Partial<Preset>, panelCount = 0): FaceModel[] {
  const faces = createPresetFaces({ ...DEFAULT_PRESET, ...preset }).map((geometry, index) => ({
    ...createFace(String(index), index, geometry),
    panelCount: index === 0 ? panelCount : 0,
  }));
  return evaluateRoof(faces, DEFAULT_PANEL_WP);
}
