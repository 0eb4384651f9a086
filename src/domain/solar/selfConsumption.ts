import type { DaytimeShareSource, LoadCurveSummary, TypicalDay } from '@/api/generated/schema';

import { runHourlyModel } from './hourlyModel';
import type { Production } from './production';
import { getItem, sumValues } from './series';
import type { SolarSite } from './site';

const JULY_INDEX = 6;
const JANUARY_INDEX = 0;

interface ConsumptionInputs {
  consumptionKWh: number;
  /** The share that the user typed, or null to take it from the hourly model. */
  manualSharePct: number | null;
  loadCurve: LoadCurveSummary | null;
}

export interface SelfConsumption {
  consumptionKWh: number;
  daytimeSharePct: number;
  /** What the hourly model gives, also when the share is typed. */
  modelledSharePct: number;
  selfConsumedKWh: number;
  surplusKWh: number;
  /** The self-consumed part of the production. */
  selfConsPct: number;
  monthlySelfConsumedKWh: number[];
  summerDay: TypicalDay;
  winterDay: TypicalDay;
}

export function getDaytimeShareSource({
  manualSharePct,
  loadCurve,
}: Omit<ConsumptionInputs, 'consumptionKWh'>): DaytimeShareSource {
  if (manualSharePct !== null) return 'manual';
  return loadCurve ? 'load_curve' : 'standard_profile';
}

export function computeSelfConsumedKWh(
  annualKWh: number,
  consumptionKWh: number,
  daytimeSharePct: number,
): number {
  return Math.min(annualKWh, (consumptionKWh * daytimeSharePct) / 100);
}

function computePct(part: number, whole: number): number {
  return whole > 0 ? Math.min(100, (part / whole) * 100) : 0;
}

/** Stretches the modelled months to `totalKWh`, with no month above its production. */
function distributeOverMonths(
  totalKWh: number,
  modelledKWh: readonly number[],
  production: Production,
): number[] {
  const modelledTotalKWh = sumValues(modelledKWh);
  if (totalKWh <= modelledTotalKWh) {
    return modelledKWh.map((kWh) => (kWh * computePct(totalKWh, modelledTotalKWh)) / 100);
  }
  const surplusPct = computePct(
    totalKWh - modelledTotalKWh,
    production.annualKWh - modelledTotalKWh,
  );
  return modelledKWh.map(
    (kWh, monthIndex) =>
      kWh + ((getItem(production.monthlyKWh, monthIndex) - kWh) * surplusPct) / 100,
  );
}

export function computeSelfConsumption(
  site: SolarSite,
  production: Production,
  { consumptionKWh, manualSharePct, loadCurve }: ConsumptionInputs,
): SelfConsumption {
  const months = runHourlyModel(site, production.faces, consumptionKWh, loadCurve);
  // The tabulated shares are rounded, so a fully used month can exceed its production slightly.
  const modelledKWh = months.map((month, monthIndex) =>
    Math.min(month.selfConsumedKWh, getItem(production.monthlyKWh, monthIndex)),
  );
  const modelledSharePct = computePct(sumValues(modelledKWh), consumptionKWh);
  const daytimeSharePct = manualSharePct ?? modelledSharePct;
  const selfConsumedKWh = computeSelfConsumedKWh(
    production.annualKWh,
    consumptionKWh,
    daytimeSharePct,
  );
  return {
    consumptionKWh,
    daytimeSharePct,
    modelledSharePct,
    selfConsumedKWh,
    surplusKWh: production.annualKWh - selfConsumedKWh,
    selfConsPct: computePct(selfConsumedKWh, production.annualKWh),
    monthlySelfConsumedKWh: distributeOverMonths(selfConsumedKWh, modelledKWh, production),
    summerDay: getItem(months, JULY_INDEX).day,
    winterDay: getItem(months, JANUARY_INDEX).day,
  };
}
