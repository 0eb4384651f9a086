import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GrantRow } from '@/api/generated/schema';
import { Divider, KeyValueRow, VirtualList } from '@/components';
import { listSheetVersions } from '@/domain/cee/sheets';
import { INCOME_BRACKETS } from '@/domain/geography/incomeBrackets';
import { useFormat, useLanguage } from '@/i18n';
import { useBundledReferenceData, useReferenceData } from '@/sync';

import { useSheetText } from '../../operations/hooks/useSheetText';
import { useTableOverrides } from '../hooks/useTableOverrides';
import { GrantRowDialog } from './GrantRowDialog';
import { RowCard } from './RowCard';

function getSortKey({ sheetCode, key, validFrom }: GrantRow): string {
  return `${sheetCode} ${validFrom} ${key}`;
}

export function GrantTable() {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const format = useFormat();
  const language = useLanguage();
  const { grant, sheets } = useReferenceData();
  const bundledRows = useBundledReferenceData().grant;
  const { describeRow } = useTableOverrides('grant');
  const { describePeriod } = useSheetText(undefined);
  const [edited, setEdited] = useState<{ row: GrantRow; isCopy: boolean } | null>(null);

  /** Returns "/m²" for a measure paid by surface, and nothing for a flat amount. */
  function getUnitSuffix({ sheetCode, quantityField }: GrantRow): string {
    if (!quantityField) return '';
    const fields = listSheetVersions(sheets, sheetCode).flatMap(({ params }) => params.fields);
    return `/${fields.find(({ name }) => name === quantityField)?.unit ?? t('tables.unit')}`;
  }

  function formatAmount(row: GrantRow, amount: string): string {
    return format.money(amount, amount.includes('.') ? 2 : 0) + getUnitSuffix(row);
  }

  return (
    <>
      <VirtualList
        data={[...grant].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))}
        getKey={({ key }) => key}
        maxColumnCount={2}
        renderItem={(row) => (
          <RowCard
            title={row.label[language]}
            details={[`${row.sheetCode} · ${describePeriod(row)}`]}
            {...describeRow(
              row.key,
              row.label[language],
              bundledRows.some(({ key }) => key === row.key),
            )}
            copyLabel={t('tables.newPeriod')}
            onEdit={(isCopy) => setEdited({ row, isCopy })}
          >
            {INCOME_BRACKETS.map((bracket) => (
              <KeyValueRow
                key={bracket}
                label={t(`common:incomeBracket.${bracket}`)}
                value={formatAmount(row, row.amounts[bracket])}
              />
            ))}
            <Divider />
            <KeyValueRow
              label={t('tables.expenseCeiling')}
              value={formatAmount(row, row.expenseCeiling)}
            />
          </RowCard>
        )}
      />
      {edited && (
        <GrantRowDialog
          {...edited}
          unit={`€${getUnitSuffix(edited.row)}`}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
