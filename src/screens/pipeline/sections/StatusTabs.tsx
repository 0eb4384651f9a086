import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getStatusColor, Text, Touchable } from '@/components';
import { PIPELINE_COLUMNS, type PipelineColumn } from '@/domain/pipeline/columns';
import { useFormat } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import type { PipelineState } from '../hooks/usePipeline';

interface StatusTabProps {
  column: PipelineColumn;
  pipeline: PipelineState;
}

const MIN_TAB_WIDTH = 92;

function StatusTab({ column, pipeline }: StatusTabProps) {
  const { t } = useTranslation(['pipeline', 'common']);
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { operations, totalCumac, amount } = pipeline.columns[column];
  const isSelected = column === pipeline.selectedColumn;
  const isEmpty = operations.length === 0;

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => pipeline.selectColumn(column)}
      style={[
        styles.tab,
        isSelected ? styles.selectedTab : styles.idleTab,
        { minWidth: MIN_TAB_WIDTH * fontScale },
      ]}
      testID={`pipeline-column-${column}`}
    >
      <View style={[styles.strip, { backgroundColor: getStatusColor('operation', column) }]} />
      <Text variant="label" tone={isSelected ? 'primary' : 'secondary'}>
        {t(`common:status.operation.${column}`)}
      </Text>
      <Text variant="headline" tone={isEmpty ? 'muted' : 'primary'}>
        {format.number(operations.length)}
      </Text>
      <Text variant="caption" tone={isSelected ? 'secondary' : 'muted'}>
        {format.quantity(totalCumac / 1000, t('volumeUnit'))}
      </Text>
      <Text variant="caption" tone={isSelected ? 'secondary' : 'muted'}>
        {format.money(amount, 0)}
      </Text>
    </Touchable>
  );
}

/** The seven columns. The selected one runs into the heading of the list below. */
export function StatusTabs({ pipeline }: { pipeline: PipelineState }) {
  const { t } = useTranslation(['pipeline', 'batches']);
  const format = useFormat();
  const { operations, totalCumac, amount, unpricedCount } =
    pipeline.columns[pipeline.selectedColumn];
  const figures = [
    t('batches:operationCount', { count: operations.length }),
    format.mwhCumac(totalCumac),
    amount && format.money(amount),
  ];

  return (
    <View>
      <ScrollView
        horizontal
        role="tablist"
        aria-label={t('columns')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {PIPELINE_COLUMNS.map((column) => (
          <StatusTab key={column} column={column} pipeline={pipeline} />
        ))}
      </ScrollView>
      <View style={styles.heading} aria-live="polite" testID="pipeline-summary">
        <Text variant="strong">{t(`descriptions.${pipeline.selectedColumn}`)}</Text>
        <Text variant="detail" tone="secondary">
          {figures.filter(Boolean).join(' · ')}
        </Text>
        {unpricedCount > 0 && (
          <Text variant="caption" tone="secondary">
            {t('unpriced', { count: unpricedCount })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, gap: spacing.xs },
  tab: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    overflow: 'hidden',
  },
  idleTab: {
    marginBottom: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  selectedTab: { paddingBottom: spacing.md, backgroundColor: colors.highlight },
  strip: { position: 'absolute', top: 0, left: 0, right: 0, height: 4 },
  heading: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.highlight,
  },
});
