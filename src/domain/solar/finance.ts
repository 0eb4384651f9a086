import Big from 'big.js';

export const ROI_YEAR_COUNT = 20;

export interface Tariffs {
  buyPrice: string;
  sellPrice: string;
}

/** Euros per year. The two parts add up to `annualSavings`. */
export interface Savings {
  annualSavings: string;
  selfConsumptionSavings: string;
  surplusRevenue: string;
}

export interface InvestmentReturn {
  systemCost: string;
  /** Null when the savings are 0. */
  paybackYears: number | null;
  /** Null when the cost is 0. */
  roiPct: number | null;
  /** Cumulative euros at installation, then at the end of each year. */
  cashFlow: number[];
}

export function computeSavings(
  { selfConsumedKWh, surplusKWh }: { selfConsumedKWh: number; surplusKWh: number },
  { buyPrice, sellPrice }: Tariffs,
): Savings {
  const avoidedPurchases = Big(selfConsumedKWh).times(buyPrice);
  const annualSavings = avoidedPurchases.plus(Big(surplusKWh).times(sellPrice)).round(2);
  const selfConsumptionSavings = avoidedPurchases.round(2);
  return {
    annualSavings: annualSavings.toFixed(2),
    selfConsumptionSavings: selfConsumptionSavings.toFixed(2),
    surplusRevenue: annualSavings.minus(selfConsumptionSavings).toFixed(2),
  };
}

export function computeInvestmentReturn(
  annualSavings: string,
  systemCost: string,
): InvestmentReturn {
  const savings = Big(annualSavings);
  const cost = Big(systemCost);
  const getBalance = (year: number) => savings.times(year).minus(cost);
  return {
    systemCost,
    paybackYears: savings.eq(0) ? null : cost.div(savings).toNumber(),
    roiPct: cost.eq(0) ? null : getBalance(ROI_YEAR_COUNT).times(100).div(cost).toNumber(),
    cashFlow: Array.from({ length: ROI_YEAR_COUNT + 1 }, (_, year) => getBalance(year).toNumber()),
  };
}
