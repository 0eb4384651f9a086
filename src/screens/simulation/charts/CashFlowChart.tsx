import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-svg';

import { ROI_YEAR_COUNT, type InvestmentReturn } from '@/domain/solar';
import { useFormat } from '@/i18n';
import { colors, textColors } from '@/theme';

import { formatAreaPoints, formatLinePoints, type ChartScales } from './axes';
import { ChartCard, Legend } from './ChartCard';
import { ChartFrame } from './ChartFrame';

const YEAR_LABELS = [0, 5, 10, 15, 20].map((year) => ({ position: year, text: String(year) }));
const DEFICIT_COLOR = colors.controlBorder;
const GAIN_COLOR = textColors.success;

export function CashFlowChart({ investmentReturn }: { investmentReturn: InvestmentReturn }) {
  const { t } = useTranslation('simulation');
  const format = useFormat();
  const { cashFlow, paybackYears } = investmentReturn;
  const start = [0, cashFlow[0] ?? 0] as const;
  const end = [ROI_YEAR_COUNT, cashFlow[ROI_YEAR_COUNT] ?? 0] as const;
  const breakEven =
    paybackYears !== null && paybackYears <= ROI_YEAR_COUNT ? ([paybackYears, 0] as const) : null;
  const description = breakEven
    ? t('cashFlow.paidBack', {
        year: Math.max(1, Math.ceil(breakEven[0])),
        amount: format.money(end[1], 0),
      })
    : t('cashFlow.notPaidBack', { amount: format.money(-end[1], 0) });

  const renderMarks = (scales: ChartScales) => (
    <>
      <Polygon
        points={formatAreaPoints(scales, [start, breakEven ?? end])}
        fill={DEFICIT_COLOR}
        fillOpacity={0.55}
      />
      {breakEven && (
        <Polygon
          points={formatAreaPoints(scales, [breakEven, end])}
          fill={GAIN_COLOR}
          fillOpacity={0.55}
        />
      )}
      <Polyline
        points={formatLinePoints(scales, [start, end])}
        fill="none"
        stroke={textColors.primary}
        strokeWidth={2}
      />
      {breakEven && (
        <Circle
          cx={scales.x(breakEven[0])}
          cy={scales.y(0)}
          r={6}
          fill={colors.accent}
          stroke={colors.white}
          strokeWidth={2}
        />
      )}
    </>
  );

  return (
    <ChartCard title={t('cashFlow.title')} description={description}>
      <View aria-hidden>
        <ChartFrame
          height={200}
          slotCount={cashFlow.length}
          lowest={start[1]}
          highest={end[1]}
          labels={YEAR_LABELS}
          renderMarks={renderMarks}
        />
      </View>
      <Legend
        items={[
          { color: DEFICIT_COLOR, label: t('cashFlow.deficit') },
          ...(breakEven ? [{ color: GAIN_COLOR, label: t('cashFlow.gain') }] : []),
        ]}
      />
    </ChartCard>
  );
}
