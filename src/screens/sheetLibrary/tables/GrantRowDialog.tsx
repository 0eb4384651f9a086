import { useTranslation } from 'react-i18next';

import type { GrantRow } from '@/api/generated/schema';
import { FormDialog, Grid, NumberField } from '@/components';
import { validateGrantRow } from '@/domain/cee/tableValidation';
import { INCOME_BRACKETS } from '@/domain/geography/incomeBrackets';
import { addGrantPeriod, GRANT_ROW_RULES, updateGrantRow } from '@/domain/sheetLibrary/grantRows';
import { useForm } from '@/hooks/useForm';
import { useFormat, useLanguage } from '@/i18n';
import { useReferenceData } from '@/sync';

import { useDataIssueMessage } from '../../operations/hooks/useDataIssueMessage';
import { useTableOverrides } from '../hooks/useTableOverrides';
import { PeriodFields } from '../sections/PeriodFields';

interface GrantRowDialogProps {
  row: GrantRow;
  isCopy: boolean;
  unit: string;
  onClose(): void;
}

export function GrantRowDialog({ row, isCopy, unit, onClose }: GrantRowDialogProps) {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const format = useFormat();
  const language = useLanguage();
  const { sheets, grant } = useReferenceData();
  const { saveRows } = useTableOverrides('grant');
  const describeIssue = useDataIssueMessage();
  const listRows = (values: Parameters<typeof updateGrantRow>[1]) =>
    isCopy ? addGrantPeriod(row, values) : [updateGrantRow(row, values)];

  const form = useForm({
    rules: GRANT_ROW_RULES,
    initialValues: { ...row, ...row.amounts, ...(isCopy && { validFrom: null, validTo: null }) },
    validate(values) {
      if (!values.validFrom) return {};
      if (isCopy && values.validFrom <= row.validFrom) {
        return { validFrom: t('tables.startTooEarly', { date: format.date(row.validFrom) }) };
      }
      // The row that this one replaces or ends is left out, since it is saved with it.
      const otherRows = grant.filter(({ key }) => key !== row.key);
      const savedRow = listRows(values).at(-1) ?? row;
      const isKeyTaken = otherRows.some(({ key }) => key === savedRow.key);
      const [issue] = isKeyTaken
        ? [{ code: 'overlapping_dates' as const, path: 'validFrom' }]
        : validateGrantRow(savedRow, { sheets, grant: otherRows });
      return issue
        ? { [issue.path === 'validTo' ? 'validTo' : 'validFrom']: describeIssue(issue) }
        : {};
    },
    async onSubmit(values, changes) {
      const rows = listRows(values).map((value) => ({ rowKey: value.key, value }));
      if (Object.keys(changes).length > 0) await saveRows(...rows);
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={row.label[language]} onClose={onClose}>
      <PeriodFields startHint={isCopy ? t('tables.newPeriodHint') : undefined} />
      <Grid minColumnWidth={140} maxColumnCount={2}>
        {INCOME_BRACKETS.map((bracket) => (
          <NumberField
            key={bracket}
            name={bracket}
            label={t(`common:incomeBracket.${bracket}`)}
            unit={unit}
          />
        ))}
      </Grid>
      <NumberField name="expenseCeiling" label={t('tables.expenseCeiling')} unit={unit} />
    </FormDialog>
  );
}
