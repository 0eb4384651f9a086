import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Checkbox,
  EmptyState,
  FilterSelect,
  Pill,
  Row,
  SearchBar,
  Text,
  VirtualList,
} from '@/components';
import { DownloadBanner } from '@/components/sync/DownloadBanner';
import { MAX_BATCH_OPERATION_COUNT } from '@/domain/batch/membership';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/i18n';
import { colors, spacing } from '@/theme';

import type { OperationPickerState } from '../hooks/useOperationPicker';
import { FilterRow, MonthAndContractorFilters, NoMatchingOperations } from './Filters';
import { PickerRow } from './PickerRow';

interface PickerProps {
  picker: OperationPickerState;
}

function PickerFilters({ picker }: PickerProps) {
  const { t } = useTranslation('batches');
  const { candidates, visibleOperations, selectedIds, filter, updateFilter } = picker;
  const sheetOptions = useMemo(() => {
    const codes = [...new Set(candidates.map(({ sheetCode }) => sheetCode))].sort();
    return codes.map((code) => ({ value: code, label: code }));
  }, [candidates]);

  return (
    <>
      <SearchBar
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
        placeholder={t('filters.search')}
      />
      <FilterRow>
        <Pill
          role="checkbox"
          label={t('filters.filedOnly')}
          aria-checked={filter.isFiledOnly}
          isSelected={filter.isFiledOnly}
          onPress={() => updateFilter({ isFiledOnly: !filter.isFiledOnly })}
        />
        <FilterSelect
          label={t('filters.sheet')}
          allLabel={t('filters.allSheets')}
          icon="file-document-outline"
          options={sheetOptions}
          value={filter.sheetCode}
          onChange={(sheetCode) => updateFilter({ sheetCode })}
        />
        <MonthAndContractorFilters
          operations={candidates}
          filter={filter}
          onChange={updateFilter}
        />
      </FilterRow>
      {visibleOperations.length > 0 && (
        <Row style={styles.selectAll}>
          <Checkbox
            label={t('picker.selectAll', { count: visibleOperations.length })}
            value={visibleOperations.every(({ id }) => selectedIds.has(id))}
            onChange={(isSelected) => picker.setSelected(visibleOperations, isSelected)}
          />
        </Row>
      )}
    </>
  );
}

function NoCandidates({ picker }: PickerProps) {
  const { t } = useTranslation('batches');
  if (picker.candidates.length > 0) return <NoMatchingOperations onClear={picker.clearFilter} />;
  return (
    <EmptyState
      isCompact
      illustration="documents"
      title={t(picker.party ? 'picker.emptyTitle' : 'picker.choosePartyTitle')}
      message={t(picker.party ? 'picker.emptyMessage' : 'picker.choosePartyMessage')}
    />
  );
}

function RunningTotal({ picker: { totals, excessCount } }: PickerProps) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const { gutter } = useBreakpoint();
  if (!totals) return null;

  return (
    <Row
      wrap
      gap="xs"
      justify="space-between"
      aria-live="polite"
      style={[styles.total, { paddingHorizontal: gutter }]}
      testID="running-total"
    >
      {excessCount > 0 ? (
        <Text variant="label" tone="error">
          {t('picker.tooMany', {
            limit: format.number(MAX_BATCH_OPERATION_COUNT),
            excess: format.number(excessCount),
          })}
        </Text>
      ) : (
        <Text variant="detail" tone="secondary">
          {t('picker.selected', { count: totals.operationCount })}
        </Text>
      )}
      <Text variant="heading">
        {format.kwhCumac(totals.totalCumac)}
        <Text variant="heading" tone="accent">{` · ${format.money(totals.expectedAmount)}`}</Text>
      </Text>
    </Row>
  );
}

/** A filterable list of candidates, above a pinned running total. `children` head the list. */
export function OperationPicker({ picker, children }: PickerProps & { children?: ReactNode }) {
  return (
    <>
      <VirtualList
        data={picker.visibleOperations}
        gap="sm"
        renderItem={(operation) => (
          <PickerRow
            operation={operation}
            prices={picker.party}
            isSelected={picker.selectedIds.has(operation.id)}
            onChange={(isSelected) => picker.setSelected([operation], isSelected)}
          />
        )}
        header={
          <>
            <DownloadBanner />
            {children}
            {picker.candidates.length > 0 && <PickerFilters picker={picker} />}
          </>
        }
        empty={<NoCandidates picker={picker} />}
      />
      <RunningTotal picker={picker} />
    </>
  );
}

const styles = StyleSheet.create({
  selectAll: { paddingLeft: spacing.md + 1 },
  total: { paddingVertical: spacing.md, backgroundColor: colors.elevated },
});
