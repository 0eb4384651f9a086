import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Stack, Text } from '@/components';
import { colors, spacing, textColors } from '@/theme';

export const ENERGY_COLORS = {
  selfConsumed: colors.accent,
  surplus: textColors.info,
  consumption: textColors.primary,
};

interface ChartCardProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function ChartCard({ title, description, children }: ChartCardProps) {
  return (
    <Card>
      <Stack gap="md">
        <Stack gap="xs">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {!!description && (
            <Text variant="detail" tone="muted">
              {description}
            </Text>
          )}
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}

interface LegendItem {
  color: string;
  label: string;
  value?: string;
  isLine?: boolean;
}

export function Legend({ items }: { items: readonly LegendItem[] }) {
  return (
    <Row wrap style={styles.legend}>
      {items.map(({ color, label, value, isLine }) => (
        <Row key={label} gap="sm">
          <View style={[isLine ? styles.line : styles.swatch, { backgroundColor: color }]} />
          <Text variant="detail" tone="secondary">
            {label}
            {!!value && <Text variant="label">{` ${value}`}</Text>}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.lg, rowGap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  line: { width: 14, height: 2 },
});
