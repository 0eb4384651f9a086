import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Row, Text } from '@/components';
import type { ReadyStudy } from '@/domain/solar';
import { colors, spacing } from '@/theme';

import { useKeyFigures, type KeyFigure } from '../hooks/useKeyFigures';

/** Keeps the live results in view on a phone, where typing scrolls the figures away. */
export function KeyboardSummary({ study }: { study: ReadyStudy }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { selfConsumption, savings, payback } = useKeyFigures(study);
  if (!isKeyboardVisible) return null;

  return (
    <Row style={styles.bar} align="flex-start" testID="keyboard-summary">
      {[selfConsumption, savings, payback].map(({ label, value, unit }: KeyFigure) => (
        <View key={label} style={styles.figure}>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {label}
          </Text>
          <Text variant="strong">{unit ? `${value} ${unit}` : value}</Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderStrong,
    backgroundColor: colors.panel,
  },
  figure: { flex: 1 },
});
