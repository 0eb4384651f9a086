import { useTranslation } from 'react-i18next';

import type { SheetDefinition } from '@/api/generated/schema';
import { Banner, DateField, Form, Grid, PillField, Stack } from '@/components';
import { createParameterRules, toParameterValues } from '@/domain/cee/parameterForm';
import { isInPeriod } from '@/domain/cee/periods';
import { CONTEXT_FIELDS } from '@/domain/cee/sheetFields';
import { evaluateTrial } from '@/domain/cee/sheetTrial';
import { validateSheet } from '@/domain/cee/sheetValidation';
import { getToday } from '@/domain/dates';
import { pickRules } from '@/domain/input';
import { useForm } from '@/hooks/useForm';
import { useReferenceData } from '@/sync';

import { useSheetText } from '../hooks/useSheetText';
import { CheckList } from './CheckList';
import { ParameterFields } from './ParameterFields';
import { VolumeCard } from './VolumeCard';

const CONTEXT_RULES = {
  ...pickRules('project', ['climateZone', 'housingType', 'incomeBracket']),
  ...pickRules('operation', ['signedAt']),
};

/** Tries a sheet version, saved or not, on an imaginary main residence. Nothing is stored. */
export function SheetCalculator({ sheet }: { sheet: SheetDefinition }) {
  const { t } = useTranslation('operations');
  const { getFieldLabel, formatValue } = useSheetText(sheet);
  const referenceData = useReferenceData();
  const defaults = {
    climateZone: 'H1',
    housingType: 'house',
    incomeBracket: 'very_modest',
    signedAt: isInPeriod(getToday(), sheet) ? getToday() : sheet.validFrom,
  } as const;
  const form = useForm({
    rules: { ...createParameterRules(sheet.params.fields), ...CONTEXT_RULES },
    initialValues: { ...toParameterValues(sheet.params.fields, {}), ...defaults },
    onSubmit: () => undefined,
  });
  const trial =
    validateSheet(sheet, []).length === 0
      ? evaluateTrial(sheet, { ...defaults, ...form.parsed }, referenceData, getToday())
      : undefined;
  if (!trial) return <Banner tone="warning" message={t('calculator.invalidSheet')} />;

  const { parameterForm, evaluation } = trial;
  return (
    <Stack gap="xl" testID="sheet-calculator">
      {evaluation.calculation && <VolumeCard evaluation={evaluation} />}
      <Form form={form}>
        <Grid minColumnWidth={250} maxColumnCount={2} gap="xl">
          {CONTEXT_FIELDS.filter((field) => field.type === 'choice').map(({ name, options }) => (
            <PillField
              key={name}
              name={name}
              label={getFieldLabel(name)}
              options={options.map((value) => ({ value, label: formatValue(name, value) }))}
            />
          ))}
          <DateField name="signedAt" label={t('fields.signedAt')} isOptional={false} />
        </Grid>
        <ParameterFields parameterForm={parameterForm} definitions={parameterForm.definitions} />
      </Form>
      <CheckList evaluation={evaluation} />
    </Stack>
  );
}
