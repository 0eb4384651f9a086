import { createFaces } from '@/domain/roof/faceEdits';
import { createVertices } from '@/domain/roof/faceFrame';
import { listCorners } from '@/domain/roof/polygon';
import { createFace, createPresetFaces, type Preset } from '@/domain/roof/presets';
import type { YieldSettings } from '@/domain/roof/roofYield';
import type { Face, Point2, Zone } from '@/domain/roof/types';
import { findSolarSite } from '@/domain/solar';

import { bundledReferenceData } from './bundledReferenceData';

export const RHONE_SETTINGS: YieldSettings = {
  site: findSolarSite(bundledReferenceData.solar, '69'),
  panelWp: 400,
  systemLossPct: 14,
};

let idCount = 0;

export function createSampleId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

export function toPoints(...pairs: [x: number, y: number][]): Point2[] {
  return pairs.map(([x, y]) => ({ x, y }));
}

export function createRectangle(x: number, y: number, width: number, height: number): Point2[] {
  return listCorners({ x, y, width, height });
}

export function createSampleZone(vertices: Point2[], lossPct: number): Zone {
  return { id: createSampleId(), name: null, vertices, lossPct };
}

/** A face at tilt 30 that looks south. The default outline of 8 × 5 m holds 12 panels. */
export function createSampleFace({
  outline = createRectangle(0, 0, 8, 5),
  ...fields
}: Partial<Face> & { outline?: Point2[] } = {}): Face {
  const vertices = createVertices(outline, { x: 0, y: 0, z: 3 });
  return { ...createFace(createSampleId(), 0, { vertices, tilt: 30, azimuth: 0 }), ...fields };
}

/** By default a gable of 12 × 9 m, which holds 18 panels on each side. */
export function createSampleBuilding(preset: Partial<Preset> = {}): Face[] {
  const defaults: Preset = { shape: 'gable', lengthM: 12, widthM: 9, tilt: 30, azimuth: 0 };
  return createFaces(createPresetFaces({ ...defaults, ...preset }), createSampleId);
}
