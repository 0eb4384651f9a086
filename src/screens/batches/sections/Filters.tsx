import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { OperationSummary } from '@/api/records';
import { EmptyState, FilterSelect } from '@/components';
import type { PipelineFilter } from '@/domain/pipeline/columns';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { spacing } from '@/theme';

import { useMonthOptions, useNamedOptions } from '../hooks/useFilterOptions';

interface FilterProps {
  value: string | null;
  onChange(value: string | null): void;
}

/** One scrolling line of filters, which runs to the edges of the padded screen. */
export function FilterRow({ children }: { children: ReactNode }) {
  const { gutter } = useBreakpoint();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.filters, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

export function PartyFilter(props: FilterProps) {
  const { t } = useTranslation('batches');
  const options = useNamedOptions('obligatedParty');
  return (
    <FilterSelect
      label={t('party')}
      allLabel={t('allParties')}
      icon="domain"
      options={options}
      {...props}
    />
  );
}

type OperationFilter = Pick<PipelineFilter, 'month' | 'contractorId'>;

interface OperationFiltersProps {
  /** The months on offer are those in which these were signed. */
  operations: readonly OperationSummary[];
  filter: OperationFilter;
  onChange(changes: Partial<OperationFilter>): void;
}

export function MonthAndContractorFilters({ operations, filter, onChange }: OperationFiltersProps) {
  const { t } = useTranslation('batches');
  const monthOptions = useMonthOptions(operations);
  const contractorOptions = useNamedOptions('contractor');
  return (
    <>
      <FilterSelect
        label={t('filters.month')}
        allLabel={t('filters.allMonths')}
        icon="calendar-outline"
        options={monthOptions}
        value={filter.month}
        onChange={(month) => onChange({ month })}
      />
      <FilterSelect
        label={t('filters.contractor')}
        allLabel={t('filters.allContractors')}
        icon="account-hard-hat-outline"
        options={contractorOptions}
        value={filter.contractorId}
        onChange={(contractorId) => onChange({ contractorId })}
      />
    </>
  );
}

export function NoMatchingOperations({ onClear }: { onClear(): void }) {
  const { t } = useTranslation(['batches', 'common']);
  return (
    <EmptyState
      isCompact
      illustration="search"
      title={t('filters.noMatchTitle')}
      message={t('filters.noMatchMessage')}
      action={{ label: t('common:actions.clearFilters'), variant: 'secondary', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  filters: { gap: spacing.sm },
});
