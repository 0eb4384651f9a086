import {
  computeFaceYield,
  getMonthlyShares,
  type FaceYield,
  type FaceYieldInput,
  type SystemSettings,
} from './faceYield';
import { DAYS_PER_MONTH, getItem, sumValues } from './series';
import type { SolarSite } from './site';

export interface FaceProduction extends FaceYieldInput, FaceYield {
  monthlyKWh: number[];
  /** What the same panels would produce at tilt 30 facing south, with no shade or system loss. */
  referenceKWh: number;
  /** Negative for a face that does better than the reference orientation. */
  orientationLossKWh: number;
  shadeLossKWh: number;
  systemLossKWh: number;
}

export interface Production<Face extends FaceYieldInput = FaceYieldInput> {
  panelCount: number;
  kWp: number;
  annualKWh: number;
  monthlyKWh: number[];
  faces: (Face & FaceProduction)[];
}

function computeFaceProduction<Face extends FaceYieldInput>(
  site: SolarSite,
  face: Face,
  settings: SystemSettings,
): Face & FaceProduction {
  const faceYield = computeFaceYield(site, face, settings);
  const referenceKWh = faceYield.kWp * site.referenceYield;
  const orientedKWh = referenceKWh * faceYield.orientationFactor;
  const shadeLossKWh = (orientedKWh * face.shadeLossPct) / 100;
  return {
    ...face,
    ...faceYield,
    monthlyKWh: getMonthlyShares(site, face).map((share) => share * faceYield.annualKWh),
    referenceKWh,
    orientationLossKWh: referenceKWh - orientedKWh,
    shadeLossKWh,
    systemLossKWh: ((orientedKWh - shadeLossKWh) * settings.systemLossPct) / 100,
  };
}

export function computeProduction<Face extends FaceYieldInput>(
  site: SolarSite,
  faceInputs: readonly Face[],
  settings: SystemSettings,
): Production<Face> {
  const faces = faceInputs.map((face) => computeFaceProduction(site, face, settings));
  const panelCount = sumValues(faces.map((face) => face.panelCount));
  return {
    panelCount,
    kWp: (panelCount * settings.panelWp) / 1000,
    annualKWh: sumValues(faces.map((face) => face.annualKWh)),
    monthlyKWh: DAYS_PER_MONTH.map((_, monthIndex) =>
      sumValues(faces.map((face) => getItem(face.monthlyKWh, monthIndex))),
    ),
    faces,
  };
}
