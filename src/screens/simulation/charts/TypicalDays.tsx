import { useTranslation } from 'react-i18next';
import { Polygon, Polyline } from 'react-native-svg';

import type { TypicalDay } from '@/api/generated/schema';
import { Grid, Stack, Text } from '@/components';
import { sumValues, type SelfConsumption } from '@/domain/solar';
import { useFormat } from '@/i18n';

import { formatAreaPoints, formatLinePoints, type ChartScales } from './axes';
import { ChartCard, ENERGY_COLORS, Legend } from './ChartCard';
import { ChartFrame } from './ChartFrame';

const LABELLED_HOURS = [0, 6, 12, 18];

export function TypicalDays({ selfConsumption }: { selfConsumption: SelfConsumption }) {
  const { t } = useTranslation('simulation');
  const { summerDay, winterDay } = selfConsumption;
  const highestKW = Math.max(
    ...[summerDay, winterDay].flatMap((day) => [...day.productionKW, ...day.consumptionKW]),
  );

  return (
    <ChartCard title={t('days.title')} description={t('days.description')}>
      <Grid minColumnWidth={260}>
        <DayChart title={t('days.summer')} day={summerDay} highestKW={highestKW} />
        <DayChart title={t('days.winter')} day={winterDay} highestKW={highestKW} />
      </Grid>
      <Legend
        items={[
          { color: ENERGY_COLORS.selfConsumed, label: t('energy.selfConsumed') },
          { color: ENERGY_COLORS.surplus, label: t('energy.surplus') },
          { color: ENERGY_COLORS.consumption, label: t('energy.consumption'), isLine: true },
        ]}
      />
    </ChartCard>
  );
}

interface DayChartProps {
  title: string;
  day: TypicalDay;
  highestKW: number;
}

function DayChart({ title, day, highestKW }: DayChartProps) {
  const { t } = useTranslation('simulation');
  const format = useFormat();
  const labels = LABELLED_HOURS.map((hour) => ({ position: hour, text: t('days.hour', { hour }) }));
  const { productionKW, consumptionKW, selfConsumedKW } = day;

  const renderMarks = (scales: ChartScales) => (
    <>
      <Polygon
        points={formatAreaPoints(scales, [...productionKW.entries()])}
        fill={ENERGY_COLORS.surplus}
      />
      <Polygon
        points={formatAreaPoints(scales, [...selfConsumedKW.entries()])}
        fill={ENERGY_COLORS.selfConsumed}
      />
      <Polyline
        points={formatLinePoints(scales, [...consumptionKW.entries()])}
        fill="none"
        stroke={ENERGY_COLORS.consumption}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </>
  );

  return (
    <Stack gap="xs" accessible>
      <Text variant="label">{title}</Text>
      <Text variant="caption" tone="muted">
        {t('days.totals', {
          produced: format.number(sumValues(productionKW), 1),
          consumed: format.number(sumValues(consumptionKW), 1),
        })}
      </Text>
      <ChartFrame
        height={160}
        slotCount={consumptionKW.length}
        lowest={0}
        highest={highestKW}
        labels={labels}
        renderMarks={renderMarks}
      />
    </Stack>
  );
}
