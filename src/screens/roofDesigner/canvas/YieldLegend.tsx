import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components';
import { getYieldScale, type YieldSettings } from '@/domain/roof/roofYield';
import { useFormat } from '@/i18n';
import { radii, spacing } from '@/theme';
import { yieldColors } from '@/theme/roofColors';

import { floatingStyle } from './floatingStyle';

export function YieldLegend({ settings }: { settings: YieldSettings }) {
  const { t } = useTranslation('roofDesigner');
  const format = useFormat();
  const { minimum, maximum } = getYieldScale(settings);
  return (
    <View style={styles.legend}>
      <LinearGradient
        colors={yieldColors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.ramp}
      />
      <Row justify="space-between" gap="sm">
        <Text variant="caption">{`≤ ${format.number(minimum)}`}</Text>
        <Text variant="caption" tone="muted">
          {t('units.kWhPerKWp')}
        </Text>
        <Text variant="caption">{format.number(maximum)}</Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    ...floatingStyle,
    borderRadius: radii.card,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  ramp: { height: 8, borderRadius: radii.pill },
});
