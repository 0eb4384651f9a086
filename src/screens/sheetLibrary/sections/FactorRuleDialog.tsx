import { useTranslation } from 'react-i18next';

import type { Condition, FactorRule, SheetDefinition } from '@/api/generated/schema';
import { Field, FormDialog, TextField } from '@/components';
import { validateConditions } from '@/domain/cee/dataIssues';
import { listSheetFields } from '@/domain/cee/sheetFields';
import { textRule, valueRule } from '@/domain/input';
import { rewriteText } from '@/domain/sheetLibrary/editing';
import { MAX_TEXT_LENGTH, PERIOD_RULES } from '@/domain/sheetLibrary/rules';
import { useForm } from '@/hooks/useForm';
import { useLanguage } from '@/i18n';

import { ConditionListInput } from './ConditionInput';
import { PeriodFields } from './PeriodFields';

const RULES = {
  label: textRule({ maxLength: MAX_TEXT_LENGTH }),
  ...PERIOD_RULES,
  conditions: valueRule<Condition[]>(),
};

interface FactorRuleDialogProps {
  title: string;
  sheet: SheetDefinition;
  rule: FactorRule;
  onApply(rule: FactorRule): void;
  onClose(): void;
}

export function FactorRuleDialog({ title, sheet, rule, onApply, onClose }: FactorRuleDialogProps) {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const language = useLanguage();
  const form = useForm({
    rules: RULES,
    initialValues: { ...rule, label: rule.label[language], conditions: rule.conditions ?? [] },
    validate: ({ validFrom = '', validTo, conditions }) => ({
      validTo: validTo && validTo < validFrom ? t('period.reversed') : undefined,
      conditions:
        validateConditions(conditions, listSheetFields(sheet), '').length > 0
          ? t('conditions.incomplete')
          : undefined,
    }),
    onSubmit(values) {
      onApply({ ...rule, ...values, label: rewriteText(rule.label, language, values.label) });
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={title} submitLabel={t('common:actions.apply')} onClose={onClose}>
      <TextField name="label" label={t('factors.label')} />
      <PeriodFields />
      <Field<Condition[]> name="conditions">
        {(input) => <ConditionListInput label={t('conditions.title')} sheet={sheet} {...input} />}
      </Field>
    </FormDialog>
  );
}
