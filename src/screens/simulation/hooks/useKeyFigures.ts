import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { MetricCard } from '@/components';
import { ROI_YEAR_COUNT, type ReadyStudy } from '@/domain/solar';
import { useFormat } from '@/i18n';

export type KeyFigure = ComponentProps<typeof MetricCard>;

/** Formats the six headline figures of a study. A missing one says which input it needs. */
export function useKeyFigures(study: ReadyStudy) {
  const { t } = useTranslation('simulation');
  const format = useFormat();
  const { inputs, production, selfConsumption, savings, investmentReturn } = study;
  const missingInput = t(savings ? 'figures.needsCost' : 'figures.needsConsumption');
  const paybackYears = investmentReturn?.paybackYears ?? null;
  const finalBalance = investmentReturn?.cashFlow[ROI_YEAR_COUNT];

  function getPaybackCaption() {
    if (!investmentReturn) return missingInput;
    if (paybackYears === null) return t('figures.noSavings');
    return t('figures.forCost', { amount: format.money(investmentReturn.systemCost, 0) });
  }

  return {
    power: {
      icon: 'solar-panel',
      label: t('figures.power'),
      value: format.number(production.kWp, 2, 1),
      unit: t('units.kWp'),
      caption: t('figures.panels', { count: production.panelCount, panelWp: inputs.panelWp }),
    },
    production: {
      icon: 'white-balance-sunny',
      label: t('figures.production'),
      value: format.number(production.annualKWh),
      unit: 'kWh',
      caption: t('figures.specificYield', {
        value: format.number(production.annualKWh / production.kWp),
      }),
    },
    selfConsumption: {
      icon: 'home-lightning-bolt-outline',
      label: t('figures.selfConsumption'),
      value: format.percent(selfConsumption?.selfConsPct),
      caption: selfConsumption
        ? t('figures.usedOnSite', { value: format.number(selfConsumption.selfConsumedKWh) })
        : missingInput,
    },
    savings: {
      icon: 'piggy-bank-outline',
      label: t('figures.savings'),
      value: format.money(savings?.annualSavings),
      caption: savings
        ? t('figures.fromSurplus', { amount: format.money(savings.surplusRevenue) })
        : missingInput,
    },
    payback: {
      icon: 'timer-sand',
      label: t('figures.payback'),
      value: format.number(paybackYears, 1, 1),
      unit:
        paybackYears === null
          ? undefined
          : t('units.years', { count: Number(paybackYears.toFixed(1)) }),
      caption: getPaybackCaption(),
    },
    roi: {
      icon: 'chart-line',
      label: t('figures.roi'),
      value: format.percent(investmentReturn?.roiPct),
      tone: finalBalance !== undefined && finalBalance < 0 ? 'warning' : undefined,
      caption: investmentReturn
        ? t('figures.finalBalance', { amount: format.money(finalBalance, 0) })
        : missingInput,
    },
  } satisfies Record<string, KeyFigure>;
}
