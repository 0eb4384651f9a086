import { getDaytimeShareSource } from './selfConsumption';
import { roundTo } from './series';
import type { ReadyStudy } from './study';

function roundResult(value: number | null | undefined): number | null {
  return typeof value === 'number' ? roundTo(value, 1) : null;
}

/** Returns the fields of the project's simulation record, whose id is the project's. */
export function buildSimulationFields(study: ReadyStudy) {
  const { project, inputs, production, selfConsumption, savings, investmentReturn } = study;
  const { manualSharePct, ...storedInputs } = inputs;
  return {
    ...storedInputs,
    projectId: project.id,
    daytimeShareSource: getDaytimeShareSource(inputs),
    daytimeSharePct: manualSharePct ?? roundResult(selfConsumption?.daytimeSharePct),
    kWp: production.kWp,
    annualKWh: roundTo(production.annualKWh, 1),
    monthlyKWh: production.monthlyKWh.map((kWh) => roundTo(kWh, 1)),
    selfConsPct: roundResult(selfConsumption?.selfConsPct),
    annualSavings: savings?.annualSavings ?? null,
    paybackYears: roundResult(investmentReturn?.paybackYears),
  };
}
