import type { LoadCurveSummary } from '@/api/generated/schema';
import type { FaceFields, ZoneFields } from '@/domain/roof/types';
import {
  computeStudy,
  type ReadyStudy,
  type SimulationInputs,
  type StudyRecords,
} from '@/domain/solar';

import { bundledReferenceData } from './bundledReferenceData';

const FACE_CORNERS = [
  { x: 0, y: 0 },
  { x: 8, y: 0 },
  { x: 8, y: 5 },
  { x: 0, y: 5 },
];

/** Ten panels facing south at tilt 30, which produce 5,123 kWh a year in Lyon. */
export const SOUTH_FACE = {
  vertices: FACE_CORNERS.map((corner) => ({ ...corner, z: 3 })),
  tilt: 30,
  azimuth: 0,
  panelCount: 10,
};

export const STUDY_PROJECT: StudyRecords['project'] = {
  id: '0b0e7f0c-7c1d-4f55-8a53-2f4f4a6f9c01',
  departement: '69',
  clientName: 'Durand',
  clientFirstName: 'Claire',
  address: '12 rue Paul-Bert',
  postcode: '69003',
  city: 'Lyon',
};

export const COMPLETE_INPUTS: SimulationInputs = {
  panelWp: 400,
  systemLossPct: 14,
  buyPrice: '0.2001',
  sellPrice: '0.011',
  consumptionKWh: 4500,
  manualSharePct: null,
  loadCurve: null,
  systemCost: '9000',
};

export function createSouthFace(changes: Partial<FaceFields> = {}): FaceFields {
  return {
    id: 'face',
    name: null,
    sortIndex: 0,
    panelOrientation: 'portrait',
    setbackM: 0.3,
    ...SOUTH_FACE,
    ...changes,
  };
}

/** Covers the whole of a face made from `SOUTH_FACE`. */
export function createFullZone(lossPct: number, roofFaceId = 'face'): ZoneFields {
  return { id: 'zone', roofFaceId, name: null, vertices: FACE_CORNERS, lossPct };
}

/** A year of readings in which each hour of the day always draws `getWatts(hour)`. */
export function createLoadCurve(getWatts: (hour: number) => number): LoadCurveSummary {
  const dayWatts = Array.from({ length: 24 }, (_, hour) => getWatts(hour));
  const annualKWh = (dayWatts.reduce((total, watts) => total + watts) * 365) / 1000;
  const dayLevels = dayWatts.map((watts) => new Array<number>(5).fill(watts));
  return {
    firstDate: '2025-01-01',
    lastDate: '2025-12-31',
    measuredDayCount: 365,
    measuredKWh: annualKWh,
    annualKWh,
    filledMonths: [],
    levelsW: new Array<number[][]>(12).fill(dayLevels),
  };
}

/** Studies `SOUTH_FACE` in Lyon with `COMPLETE_INPUTS`, except for the given changes. */
export function computeReadyStudy(
  inputs: Partial<SimulationInputs> = {},
  records: Partial<StudyRecords> = {},
): ReadyStudy {
  const study = computeStudy(
    bundledReferenceData.solar,
    { project: STUDY_PROJECT, faces: [createSouthFace()], shadeZones: [], ...records },
    { ...COMPLETE_INPUTS, ...inputs },
  );
  if (study.status !== 'ready') throw new Error(`The study is blocked: ${study.reason}`);
  return study;
}
