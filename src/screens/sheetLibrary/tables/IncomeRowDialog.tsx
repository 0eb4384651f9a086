import { useTranslation } from 'react-i18next';

import type { IncomeRow } from '@/api/generated/schema';
import { FormDialog, Grid, NumberField, Section } from '@/components';
import { validateIncomeRow } from '@/domain/cee/tableValidation';
import { CAPPED_BRACKETS } from '@/domain/geography/incomeBrackets';
import { integerRule } from '@/domain/input';
import {
  getCeilingFieldName,
  listCeilings,
  toIncomeFormValues,
  toIncomeRow,
} from '@/domain/sheetLibrary/incomeRows';
import { useForm } from '@/hooks/useForm';
import { useReferenceData } from '@/sync';

import { useDataIssueMessage } from '../../operations/hooks/useDataIssueMessage';
import { useTableOverrides } from '../hooks/useTableOverrides';
import { useTableText } from '../hooks/useTableText';

const YEAR_RULE = integerRule({ minimum: 2000, maximum: 2100 });
const CEILING_RULE = integerRule({ minimum: 0, maximum: 10_000_000 });

interface IncomeRowDialogProps {
  row: IncomeRow;
  isCopy: boolean;
  onClose(): void;
}

export function IncomeRowDialog({ row, isCopy, onClose }: IncomeRowDialogProps) {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const { income } = useReferenceData();
  const { saveRows } = useTableOverrides('income');
  const { getIncomeRowLabel, getHouseholdLabel } = useTableText();
  const describeIssue = useDataIssueMessage();
  const initialValues = toIncomeFormValues({ ...row, year: isCopy ? row.year + 1 : row.year });

  const form = useForm({
    rules: Object.fromEntries(
      Object.keys(initialValues).map((name) => [name, name === 'year' ? YEAR_RULE : CEILING_RULE]),
    ),
    initialValues,
    validate(values) {
      const nextRow = toIncomeRow(row, values);
      const isYearTaken = isCopy && income.some(({ key }) => key === nextRow.key);
      // The path of an issue is its bracket, whose first field shows it.
      const errors = validateIncomeRow(nextRow).map((issue) => [
        `${issue.path}_0`,
        describeIssue(issue),
      ]);
      return {
        year: isYearTaken ? t('tables.yearTaken') : undefined,
        ...Object.fromEntries(errors),
      };
    },
    async onSubmit(values, changes) {
      const nextRow = toIncomeRow(row, values);
      if (isCopy || Object.keys(changes).length > 0)
        await saveRows({ rowKey: nextRow.key, value: nextRow });
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={isCopy ? t(`tables.incomeRegions.${row.region}`) : getIncomeRowLabel(row)}
      width="wide"
      onClose={onClose}
    >
      {isCopy && <NumberField name="year" label={t('tables.year')} isInteger />}
      {CAPPED_BRACKETS.map((bracket) => (
        <Section key={bracket} title={t(`common:incomeBracket.${bracket}`)}>
          <Grid minColumnWidth={140} gap="md">
            {listCeilings(row[bracket]).map((_, index, ceilings) => {
              const label = getHouseholdLabel(index, ceilings.length);
              return (
                <NumberField
                  key={index}
                  name={getCeilingFieldName(bracket, index)}
                  label={label}
                  accessibilityLabel={`${t(`common:incomeBracket.${bracket}`)}, ${label}`}
                  unit="€"
                  isInteger
                  selectTextOnFocus
                />
              );
            })}
          </Grid>
        </Section>
      ))}
    </FormDialog>
  );
}
