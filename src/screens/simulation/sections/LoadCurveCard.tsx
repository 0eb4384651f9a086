import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LoadCurveSummary } from '@/api/generated/schema';
import { Card, IconButton, KeyValueRow, Row, Stack, Text } from '@/components';
import { useFormat } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

const MONTH_INDEXES = Array.from({ length: 12 }, (_, index) => index);

interface LoadCurveCardProps {
  summary: LoadCurveSummary;
  onRemove?(): void;
}

export function LoadCurveCard({ summary, onRemove }: LoadCurveCardProps) {
  const { t } = useTranslation('simulation');
  const format = useFormat();
  const { filledMonths } = summary;
  const filledNames = filledMonths.map((month) => format.shortMonth(month - 1)).join(', ');

  return (
    <Card testID="load-curve">
      <Stack gap="sm">
        <Row gap="sm">
          <Stack gap="xs" fill>
            <Text variant="strong">{t('linky.title')}</Text>
            <Text variant="caption" tone="muted">
              {t('linky.period', {
                firstDate: format.date(summary.firstDate),
                lastDate: format.date(summary.lastDate),
              })}
            </Text>
          </Stack>
          {onRemove && (
            <IconButton icon="trash-can-outline" label={t('linky.remove')} onPress={onRemove} />
          )}
        </Row>
        <KeyValueRow
          label={t('linky.measured', { count: summary.measuredDayCount })}
          value={format.quantity(summary.measuredKWh, 'kWh')}
        />
        <KeyValueRow label={t('linky.annual')} value={format.quantity(summary.annualKWh, 'kWh')} />
        <View style={styles.months} aria-hidden>
          {MONTH_INDEXES.map((index) => {
            const isFilled = filledMonths.includes(index + 1);
            return (
              <View key={index} style={[styles.month, !isFilled && styles.measuredMonth]}>
                <Text variant="badge" tone={isFilled ? 'muted' : 'inverse'}>
                  {format.shortMonth(index).charAt(0).toUpperCase()}
                </Text>
              </View>
            );
          })}
        </View>
        <Text variant="caption" tone="muted">
          {filledMonths.length > 0
            ? t('linky.filledMonths', { months: filledNames })
            : t('linky.allMonthsMeasured')}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', gap: 2 },
  month: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.panel,
  },
  measuredMonth: { backgroundColor: colors.accent },
});
