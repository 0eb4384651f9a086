import type { ConsumptionProfile, LoadCurveSummary, TypicalDay } from '@/api/generated/schema';

import type { FaceOrientation } from './faceYield';
import type { FaceProduction } from './production';
import { DAYS_PER_MONTH, getItem, HOURS, sumValues } from './series';
import type { SolarSite } from './site';

const RADIANS_PER_DEGREE = Math.PI / 180;
const SHAPE_TILT_SINE = Math.sin(30 * RADIANS_PER_DEGREE);

/** The mean day of a month, and the energy that the home uses directly over that month. */
interface ModelledMonth {
  day: TypicalDay;
  selfConsumedKWh: number;
}

/** Returns the equally likely powers, in kW, that the home draws during an hour of a month. */
type GetLevels = (monthIndex: number, hour: number) => number[];

/**
 * Splits a face between the three tabulated shapes by the horizontal components of its normal.
 * What is left (a flat or north-facing part) is spread over the day, as east and west together.
 */
function getShapeWeights({ tilt, azimuth }: FaceOrientation) {
  const slope = Math.sin(tilt * RADIANS_PER_DEGREE) / SHAPE_TILT_SINE;
  const south = Math.max(0, slope * Math.cos(azimuth * RADIANS_PER_DEGREE));
  const westward = slope * Math.sin(azimuth * RADIANS_PER_DEGREE);
  const remainder = Math.max(0, 1 - south - Math.abs(westward));
  const east = Math.max(0, -westward) + remainder / 2;
  const west = Math.max(0, westward) + remainder / 2;
  const total = east + south + west;
  return { east: east / total, south: south / total, west: west / total };
}

/** Returns the mean power of the array in kW, by month, then hour. */
function computeProductionKW(site: SolarSite, faces: readonly FaceProduction[]): number[][] {
  const weightedFaces = faces.map((face) => ({ face, weights: getShapeWeights(face) }));
  return DAYS_PER_MONTH.map((dayCount, monthIndex) => {
    const scaleShape = (shape: 'east' | 'south' | 'west') => {
      const monthKWh = sumValues(
        weightedFaces.map(
          ({ face, weights }) => getItem(face.monthlyKWh, monthIndex) * weights[shape],
        ),
      );
      const shares = getItem(site.hourlyShares[shape], monthIndex);
      return shares.map((share) => (share * monthKWh) / dayCount);
    };
    const [east, south, west] = [scaleShape('east'), scaleShape('south'), scaleShape('west')];
    return HOURS.map((hour) => getItem(east, hour) + getItem(south, hour) + getItem(west, hour));
  });
}

function createProfileLevels(profile: ConsumptionProfile, consumptionKWh: number): GetLevels {
  return (monthIndex, hour) => {
    const monthKWh = consumptionKWh * getItem(profile.monthlyShares, monthIndex);
    const dayKWh = monthKWh / getItem(DAYS_PER_MONTH, monthIndex);
    const meanKW = dayKWh * getItem(getItem(profile.hourlyShares, monthIndex), hour);
    return profile.levelFactors.map((factor) => factor * meanKW);
  };
}

/** The curve gives the shape, and is scaled if the user typed another annual consumption. */
function createMeasuredLevels(loadCurve: LoadCurveSummary, consumptionKWh: number): GetLevels {
  const scale = loadCurve.annualKWh > 0 ? consumptionKWh / loadCurve.annualKWh : 0;
  return (monthIndex, hour) =>
    getItem(getItem(loadCurve.levelsW, monthIndex), hour).map((watts) => (watts * scale) / 1000);
}

/** The mean of min(consumption, production) over every pair of a level and a day type. */
function computeSelfConsumedKW(
  levelsKW: readonly number[],
  productionKW: number,
  dayTypeFactors: readonly number[],
): number {
  if (productionKW === 0) return 0;
  let totalKW = 0;
  for (const factor of dayTypeFactors) {
    const availableKW = productionKW * factor;
    for (const levelKW of levelsKW) totalKW += levelKW < availableKW ? levelKW : availableKW;
  }
  return totalKW / (dayTypeFactors.length * levelsKW.length);
}

/** Compares production and consumption hour by hour, for each month. */
export function runHourlyModel(
  site: SolarSite,
  faces: readonly FaceProduction[],
  consumptionKWh: number,
  loadCurve: LoadCurveSummary | null,
): ModelledMonth[] {
  const getLevels = loadCurve
    ? createMeasuredLevels(loadCurve, consumptionKWh)
    : createProfileLevels(site.consumptionProfile, consumptionKWh);

  return computeProductionKW(site, faces).map((productionKW, monthIndex) => {
    const dayTypeFactors = getItem(site.dayTypeFactors, monthIndex);
    const levelsByHour = HOURS.map((hour) => getLevels(monthIndex, hour));
    const selfConsumedKW = levelsByHour.map((levelsKW, hour) =>
      computeSelfConsumedKW(levelsKW, getItem(productionKW, hour), dayTypeFactors),
    );
    const consumptionKW = levelsByHour.map((levelsKW) => sumValues(levelsKW) / levelsKW.length);
    return {
      day: { productionKW, consumptionKW, selfConsumedKW },
      selfConsumedKWh: sumValues(selfConsumedKW) * getItem(DAYS_PER_MONTH, monthIndex),
    };
  });
}
