import { computeInvestmentReturn, computeSavings } from './finance';
import { computeSelfConsumedKWh } from './selfConsumption';

const TARIFFS = { buyPrice: '0.2001', sellPrice: '0.011' };

describe('4,600 kWh produced and 4,500 kWh consumed', () => {
  test('a share of 40 % self-consumes 1,800 kWh', () => {
    expect(computeSelfConsumedKWh(4600, 4500, 40)).toBe(1800);
  });

  test('1,800 kWh self-consumed save 390.98 €', () => {
    expect(computeSavings({ selfConsumedKWh: 1800, surplusKWh: 2800 }, TARIFFS)).toEqual({
      annualSavings: '390.98',
      selfConsumptionSavings: '360.18',
      surplusRevenue: '30.80',
    });
  });

  test('390.98 € a year pay back 9,000 € in 23.0 years', () => {
    expect(computeInvestmentReturn('390.98', '9000').paybackYears).toBeCloseTo(23.0, 1);
  });

  test('a share of 0 % saves 50.60 €', () => {
    const selfConsumedKWh = computeSelfConsumedKWh(4600, 4500, 0);

    const savings = computeSavings({ selfConsumedKWh, surplusKWh: 4600 }, TARIFFS);

    expect(savings.annualSavings).toBe('50.60');
  });
});

test('self-consumption is capped at the production', () => {
  expect(computeSelfConsumedKWh(1000, 9000, 50)).toBe(1000);
});

test('the two parts of the savings add up to the rounded total', () => {
  const tariffs = { buyPrice: '0.005', sellPrice: '0.005' };

  expect(computeSavings({ selfConsumedKWh: 1, surplusKWh: 1 }, tariffs)).toEqual({
    annualSavings: '0.01',
    selfConsumptionSavings: '0.01',
    surplusRevenue: '0.00',
  });
});

test('the ROI is negative when 20 years of savings do not cover the cost', () => {
  expect(computeInvestmentReturn('390.98', '9000').roiPct).toBeCloseTo(-13.12, 2);
});

test('there is no payback without savings', () => {
  expect(computeInvestmentReturn('0.00', '9000').paybackYears).toBeNull();
});

test('there is no ROI without a cost', () => {
  expect(computeInvestmentReturn('500.00', '0').roiPct).toBeNull();
});

test('the cash flow starts at minus the cost and gains the savings each year', () => {
  const { cashFlow } = computeInvestmentReturn('500.00', '9000');

  expect([cashFlow[0], cashFlow[18], cashFlow[20]]).toEqual([-9000, 0, 1000]);
});
