import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IncomeRow } from '@/api/generated/schema';
import { Row, Text, VirtualList } from '@/components';
import { CAPPED_BRACKETS } from '@/domain/geography/incomeBrackets';
import { listCeilings } from '@/domain/sheetLibrary/incomeRows';
import { useFormat } from '@/i18n';
import { useBundledReferenceData, useReferenceData } from '@/sync';

import { useTableOverrides } from '../hooks/useTableOverrides';
import { useTableText } from '../hooks/useTableText';
import { IncomeRowDialog } from './IncomeRowDialog';
import { RowCard } from './RowCard';

function CeilingGrid({ row }: { row: IncomeRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getHouseholdLabel } = useTableText();
  return (
    <>
      <Row gap="xs">
        <Text style={styles.cell} />
        {CAPPED_BRACKETS.map((bracket) => (
          <Text key={bracket} variant="caption" tone="muted" align="right" style={styles.cell}>
            {t(`incomeBracket.${bracket}`)}
          </Text>
        ))}
      </Row>
      {listCeilings(row.modest).map((_, index, ceilings) => (
        <Row key={index} gap="xs">
          <Text variant="detail" tone="muted" style={styles.cell}>
            {getHouseholdLabel(index, ceilings.length)}
          </Text>
          {CAPPED_BRACKETS.map((bracket) => (
            <Text key={bracket} variant="label" align="right" style={styles.cell}>
              {format.money(listCeilings(row[bracket])[index], 0)}
            </Text>
          ))}
        </Row>
      ))}
    </>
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
  cell: { flex: 1 },
});
