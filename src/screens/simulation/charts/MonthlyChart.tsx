import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Rect } from 'react-native-svg';

import { IconButton, Row, Stack, Text } from '@/components';
import type { ReadyStudy } from '@/domain/solar';
import { useFormat } from '@/i18n';

import type { ChartScales } from './axes';
import { ChartCard, ENERGY_COLORS, Legend } from './ChartCard';
import { ChartFrame } from './ChartFrame';
import { MonthColumns } from './MonthColumns';

const BAR_WIDTH_RATIO = 0.7;

type MonthlyChartProps = Pick<ReadyStudy, 'production' | 'selfConsumption'>;

export function MonthlyChart({ production, selfConsumption }: MonthlyChartProps) {
  const { t } = useTranslation('simulation');
  const format = useFormat();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  // Without a consumption the split is unknown, and the whole bar takes the first colour.
  const splitEnergy = (total: number, selfConsumed = total) => ({
    total,
    selfConsumed,
    surplus: Math.max(0, total - selfConsumed),
  });
  const months = production.monthlyKWh.map((kWh, index) =>
    splitEnergy(kWh, selfConsumption?.monthlySelfConsumedKWh[index]),
  );
  const year = splitEnergy(production.annualKWh, selfConsumption?.selfConsumedKWh);
  const shown = (selectedIndex !== null && months[selectedIndex]) || year;

  const formatEnergy = (kWh: number) => format.quantity(kWh, 'kWh');
  const describePeriod = (index: number | null, kWh: number) =>
    t('monthly.period', {
      period: index === null ? t('monthly.year') : format.monthName(index),
      energy: formatEnergy(kWh),
    });

  /** The whole year lies between December and January. */
  function stepSelection(step: 1 | -1) {
    const index = (selectedIndex ?? (step === 1 ? -1 : months.length)) + step;
    setSelectedIndex(index >= 0 && index < months.length ? index : null);
  }

  const renderBars = ({ x, y, bandwidth }: ChartScales) =>
    months.map(({ total, selfConsumed }, index) => {
      const barWidth = bandwidth * BAR_WIDTH_RATIO;
      const getPart = (from: number, to: number) => ({
        x: x(index) - barWidth / 2,
        y: y(to),
        width: barWidth,
        height: Math.max(0, y(from) - y(to)),
      });
      return (
        <G key={index}>
          <Rect {...getPart(selfConsumed, total)} fill={ENERGY_COLORS.surplus} />
          <Rect {...getPart(0, selfConsumed)} fill={ENERGY_COLORS.selfConsumed} />
        </G>
      );
    });

  return (
    <ChartCard title={t('monthly.title')} description={t('monthly.description')}>
      <View>
        <ChartFrame
          height={210}
          slotCount={months.length}
          lowest={0}
          highest={Math.max(...production.monthlyKWh)}
          renderMarks={renderBars}
        />
        <MonthColumns
          selectedIndex={selectedIndex}
          accessibilityLabels={months.map((month, index) => describePeriod(index, month.total))}
          onSelect={setSelectedIndex}
        />
      </View>
      <Stack gap="xs" aria-live="polite" testID="monthly-values">
        <Row gap="xs">
          <Text variant="strong" style={styles.period}>
            {describePeriod(selectedIndex, shown.total)}
          </Text>
          <IconButton
            icon="chevron-left"
            label={t('monthly.previous')}
            onPress={() => stepSelection(-1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('monthly.next')}
            onPress={() => stepSelection(1)}
          />
        </Row>
        {selfConsumption && (
          <Legend
            items={(['selfConsumed', 'surplus'] as const).map((part) => ({
              color: ENERGY_COLORS[part],
              label: t(`energy.${part}`),
              value: formatEnergy(shown[part]),
            }))}
          />
        )}
      </Stack>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  period: { flex: 1 },
});
