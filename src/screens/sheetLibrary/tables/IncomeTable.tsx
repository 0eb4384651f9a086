import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { IncomeRow } from '@/api/generated/schema';
import { Stack, Text, VirtualList } from '@/components';
import { CAPPED_BRACKETS } from '@/domain/geography/incomeBrackets';
import { listCeilings } from '@/domain/sheetLibrary/incomeRows';
import { useFormat } from '@/i18n';
import { useBundledReferenceData, useReferenceData } from '@/sync';
import { spacing } from '@/theme';

import { useTableOverrides } from '../hooks/useTableOverrides';
import { useTableText } from '../hooks/useTableText';
import { IncomeRowDialog } from './IncomeRowDialog';
import { RowCard } from './RowCard';

/** Each column is as wide as its content, so with large text the grid scrolls and splits no amount. */
function CeilingGrid({ row }: { row: IncomeRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getHouseholdLabel } = useTableText();
  const households = listCeilings(row.modest).map((_, index, { length }) =>
    getHouseholdLabel(index, length),
  );

  return (
    <ScrollView horizontal contentContainerStyle={styles.columns}>
      <Stack aria-hidden gap="md" justify="flex-end">
        {households.map((household) => (
          <Text key={household} variant="detail" tone="muted">
            {household}
          </Text>
        ))}
      </Stack>
      {CAPPED_BRACKETS.map((bracket) => (
        <Stack key={bracket} gap="md" align="flex-end">
          <Text variant="caption" tone="muted">
            {t(`incomeBracket.${bracket}`)}
          </Text>
          {listCeilings(row[bracket]).map((ceiling, index) => (
            <Text
              key={index}
              variant="label"
              aria-label={`${households[index]}, ${format.money(ceiling, 0)}`}
            >
              {format.money(ceiling, 0)}
            </Text>
          ))}
        </Stack>
      ))}
    </ScrollView>
  );
}

export function IncomeTable() {
  const { t } = useTranslation('sheetLibrary');
  const { income } = useReferenceData();
  const bundledRows = useBundledReferenceData().income;
  const { describeRow } = useTableOverrides('income');
  const { getIncomeRowLabel } = useTableText();
  const [edited, setEdited] = useState<{ row: IncomeRow; isCopy: boolean } | null>(null);

  return (
    <>
      <VirtualList
        data={[...income].sort(
          (first, second) => second.year - first.year || (first.key < second.key ? -1 : 1),
        )}
        getKey={({ key }) => key}
        maxColumnCount={2}
        renderItem={(row) => (
          <RowCard
            title={getIncomeRowLabel(row)}
            {...describeRow(
              row.key,
              getIncomeRowLabel(row),
              bundledRows.some(({ key }) => key === row.key),
            )}
            copyLabel={t('tables.copyYear')}
            onEdit={(isCopy) => setEdited({ row, isCopy })}
          >
            <CeilingGrid row={row} />
          </RowCard>
        )}
      />
      {edited && <IncomeRowDialog {...edited} onClose={() => setEdited(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
});
