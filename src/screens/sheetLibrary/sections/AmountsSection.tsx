import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LookupRow, LookupTable, SheetDefinition } from '@/api/generated/schema';
import { Card, Section, Tag, type MenuAction } from '@/components';
import { toBand, toBandBounds } from '@/domain/sheetLibrary/editing';
import { insertItem, removeItem, replaceItem } from '@/domain/sheetLibrary/lists';

import { useSheetText } from '../../operations/hooks/useSheetText';
import { useConditionsText } from '../hooks/useConditionsText';
import type { SheetSectionProps } from '../hooks/useSheetDraft';
import { AmountRow } from './AmountRow';
import { BandDialog } from './BandDialog';
import { CardHeading } from './CardHeading';
import { IssueBanner } from './IssueBanner';

interface AmountTableProps {
  sheet: SheetDefinition;
  table: LookupTable;
  onChange(rows: LookupRow[]): void;
  children: ReactNode;
}

interface EditedRow {
  row: LookupRow;
  index: number;
  isNew: boolean;
}

/** The band that starts where `row`'s band ends. */
function getFollowingBand({ band }: LookupRow) {
  const { upper, includesUpper } = toBandBounds(band);
  return toBand({ lower: upper, includesLower: !includesUpper, upper: null, includesUpper: false });
}

function AmountTable({ sheet, table, onChange, children }: AmountTableProps) {
  const { t } = useTranslation('sheetLibrary');
  const { localize, describeRow, getFieldLabel } = useSheetText(sheet);
  const describeConditions = useConditionsText(sheet);
  const [edited, setEdited] = useState<EditedRow | null>(null);
  const { rows, bandField } = table;

  function listBandActions(row: LookupRow, index: number): MenuAction[] {
    if (!bandField) return [];
    return [
      {
        label: t('amounts.editBand'),
        icon: 'pencil-outline',
        onPress: () => setEdited({ row, index, isNew: false }),
      },
      {
        label: t('amounts.addBand'),
        icon: 'plus',
        onPress: () =>
          setEdited({
            row: { ...row, band: getFollowingBand(row) },
            index: index + 1,
            isNew: true,
          }),
      },
      {
        label: t('amounts.removeBand'),
        icon: 'trash-can-outline',
        isDestructive: true,
        disabled: rows.length === 1,
        onPress: () => onChange(removeItem(rows, index)),
      },
    ];
  }

  return (
    <Card testID="amount-table">
      <CardHeading
        title={localize(table.label)}
        details={[
          bandField && t('amounts.bandField', { field: getFieldLabel(bandField) }),
          describeConditions(table.conditions),
        ]}
      >
        {table.kind === 'amount' && <Tag label={t('amounts.unit')} />}
      </CardHeading>
      {rows.map((row, index) => (
        <AmountRow
          key={index}
          label={describeRow(table, row)}
          kind={table.kind}
          row={row}
          actions={listBandActions(row, index)}
          onChange={(next) => onChange(replaceItem(rows, index, next))}
        />
      ))}
      {children}
      {edited && bandField && (
        <BandDialog
          title={getFieldLabel(bandField)}
          unit={sheet.params.fields.find(({ name }) => name === bandField)?.unit}
          band={edited.row.band}
          onApply={(band) =>
            onChange(
              (edited.isNew ? insertItem : replaceItem)(rows, edited.index, {
                ...edited.row,
                band,
              }),
            )
          }
          onClose={() => setEdited(null)}
        />
      )}
    </Card>
  );
}

export function AmountsSection({ draft, edit, issues }: SheetSectionProps) {
  const { t } = useTranslation('sheetLibrary');
  const { getFieldLabel } = useSheetText(draft);
  const describeConditions = useConditionsText(draft);
  const { tables, quantities } = draft.forfaitTable;

  return (
    <Section title={t('amounts.title')} description={t('amounts.description')}>
      {tables.map((table, index) => (
        <AmountTable
          key={index}
          sheet={draft}
          table={table}
          onChange={(rows) =>
            edit({
              forfaitTable: { quantities, tables: replaceItem(tables, index, { ...table, rows }) },
            })
          }
        >
          <IssueBanner issues={issues} path={`forfaitTable.tables.${index}`} />
        </AmountTable>
      ))}
      {quantities.map(({ field, conditions }, index) => (
        <Card key={index}>
          <CardHeading
            title={t('amounts.multipliedBy', { field: getFieldLabel(field) })}
            details={[describeConditions(conditions)]}
          />
        </Card>
      ))}
    </Section>
  );
}
