import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Rect } from 'react-native-svg';

import { Stack, Text, Touchable } from '@/components';
import type { ReadyStudy } from '@/domain/solar';
import { useFormat } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { CHART_INSET, type ChartScales } from './axes';
import { ChartCard, ENERGY_COLORS, Legend } from './ChartCard';
import { ChartFrame } from './ChartFrame';

const BAR_WIDTH_RATIO = 0.7;
const MIN_WIDTH_FOR_MONTH_NAMES = 520;

type MonthlyChartProps = Pick<ReadyStudy, 'production' | 'selfConsumption'>;

export function MonthlyChart({ production, selfConsumption }: MonthlyChartProps) {
  const { t } = useTranslation('simulation');
  const format = useFormat();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [width, setWidth] = useState(0);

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
  const getAxisLabel = (index: number) =>
    width < MIN_WIDTH_FOR_MONTH_NAMES
      ? format.monthName(index).charAt(0)
      : format.shortMonth(index);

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
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <ChartFrame
          height={210}
          slotCount={months.length}
          lowest={0}
          highest={Math.max(...production.monthlyKWh)}
          renderMarks={renderBars}
        />
        <View style={styles.columns}>
          {months.map((month, index) => (
            <Touchable
              key={index}
              accessibilityLabel={describePeriod(index, month.total)}
              aria-selected={index === selectedIndex}
              onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
              style={[styles.column, index === selectedIndex && styles.selectedColumn]}
            >
              <Text
                variant="caption"
                tone={index === selectedIndex ? 'primary' : 'muted'}
                numberOfLines={1}
              >
                {getAxisLabel(index)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      <Stack gap="xs" aria-live="polite" testID="monthly-values">
        <Text variant="strong">{describePeriod(selectedIndex, shown.total)}</Text>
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
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: CHART_INSET.left,
    right: CHART_INSET.right,
    flexDirection: 'row',
  },
  column: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs / 2,
    borderRadius: radii.input,
  },
  selectedColumn: { backgroundColor: colors.border },
});
