import type { ProposalContent, TypicalDay } from '@/api/generated/schema';

import { computeInputsHash } from './inputsHash';
import { buildProposalView } from './proposalViews';
import { getDaytimeShareSource } from './selfConsumption';
import { roundTo } from './series';
import type { ReadyStudy } from './study';

function roundDay({ productionKW, consumptionKW, selfConsumedKW }: TypicalDay): TypicalDay {
  const roundPower = (kW: number) => roundTo(kW, 3);
  return {
    productionKW: productionKW.map(roundPower),
    consumptionKW: consumptionKW.map(roundPower),
    selfConsumedKW: selfConsumedKW.map(roundPower),
  };
}

/** Returns the fields that create a proposal, or null while the consumption or cost is missing. */
export function buildProposalFields(study: ReadyStudy) {
  const { project, inputs, production, selfConsumption, savings, investmentReturn } = study;
  if (!selfConsumption || !savings || !investmentReturn) return null;

  const models = production.faces.map((face) => face.model);
  const content: ProposalContent = {
    panelWp: inputs.panelWp,
    systemLossPct: inputs.systemLossPct,
    referenceYield: study.referenceYield,
    faces: production.faces.map(
      ({ model, tilt, azimuth, panelCount, shadeLossPct, annualKWh }) => ({
        name: model.face.name,
        areaM2: model.areaM2,
        tilt,
        azimuth,
        panelCount,
        shadeLossPct,
        annualKWh,
      }),
    ),
    monthlyKWh: production.monthlyKWh,
    consumptionKWh: selfConsumption.consumptionKWh,
    daytimeSharePct: selfConsumption.daytimeSharePct,
    daytimeShareSource: getDaytimeShareSource(inputs),
    selfConsumedKWh: selfConsumption.selfConsumedKWh,
    monthlySelfConsumedKWh: selfConsumption.monthlySelfConsumedKWh,
    summerDay: roundDay(selfConsumption.summerDay),
    winterDay: roundDay(selfConsumption.winterDay),
    buyPrice: inputs.buyPrice,
    sellPrice: inputs.sellPrice,
    selfConsumptionSavings: savings.selfConsumptionSavings,
    surplusRevenue: savings.surplusRevenue,
    paybackYears: investmentReturn.paybackYears,
    roiPct: investmentReturn.roiPct,
    planView: buildProposalView(models, 'plan'),
    perspectiveView: buildProposalView(models, 'perspective'),
  };
  return {
    projectId: project.id,
    simulationId: project.id,
    inputsHash: computeInputsHash(study),
    kWp: production.kWp,
    annualKWh: production.annualKWh,
    systemCost: investmentReturn.systemCost,
    content,
  };
}
