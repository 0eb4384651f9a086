import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconBadge, Row, Text, type IconName } from '@/components';
import { computeTotals } from '@/domain/roof/roofYield';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/i18n';
import { colors, spacing, type Tone } from '@/theme';

import type { DesignerProps } from '../hooks/useDesigner';

interface TotalProps {
  icon: IconName;
  label: string;
  value: string;
  tone?: Tone;
  /** Its share of the width. Fixed shares keep the figures still while they change. */
  flex: number;
  testID: string;
}

function Total({ icon, label, value, tone, flex, testID }: TotalProps) {
  const { isPhone } = useBreakpoint();
  return (
    <Row gap="md" accessible style={[styles.total, { flex }]}>
      {!isPhone && <IconBadge name={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="caption" tone={tone ?? 'muted'} numberOfLines={1}>
          {label}
        </Text>
        <Text
          testID={testID}
          variant={isPhone ? 'heading' : 'title'}
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Text>
      </View>
    </Row>
  );
}

/** The status bar. Its height must not change, since that would recreate the GL view above it. */
export function TotalsBar({ designer: { models, settings } }: DesignerProps) {
  const { t } = useTranslation('roofDesigner');
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const { panelCount, excessCount, kWp, annualKWh } = computeTotals(models, settings);
  const hasExcess = excessCount > 0;
  return (
    <View style={[styles.bar, { paddingBottom: spacing.sm + insets.bottom }]}>
      <Total
        testID="total-panels"
        flex={4}
        icon={hasExcess ? 'alert-outline' : 'solar-panel'}
        tone={hasExcess ? 'warning' : undefined}
        label={hasExcess ? t('status.excess', { excessCount }) : t('status.panels')}
        value={format.number(panelCount)}
      />
      <Total
        testID="total-power"
        flex={5}
        icon="flash-outline"
        label={t('status.power')}
        value={format.quantity(kWp, t('units.kWp'), 2, 1)}
      />
      <Total
        testID="total-production"
        flex={8}
        icon="white-balance-sunny"
        label={t('status.production')}
        value={
          annualKWh === null
            ? t('status.unavailable')
            : format.quantity(annualKWh, t('units.kWhPerYear'))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surface,
  },
  total: { minHeight: 48 },
  texts: { flexShrink: 1 },
});
