import { useTranslation } from 'react-i18next';

import type { Condition, Criterion, SheetDefinition } from '@/api/generated/schema';
import { Field, FormDialog, InputFrame, Stack, TextField } from '@/components';
import { validateConditions } from '@/domain/cee/dataIssues';
import { listSheetFields } from '@/domain/cee/sheetFields';
import { textRule, valueRule } from '@/domain/input';
import { createCriterionId, rewriteText } from '@/domain/sheetLibrary/editing';
import { replaceItem } from '@/domain/sheetLibrary/lists';
import { MAX_TEXT_LENGTH } from '@/domain/sheetLibrary/rules';
import { useForm } from '@/hooks/useForm';
import { useLanguage } from '@/i18n';

import { BLANK_CONDITION, ConditionInput, ConditionListInput } from './ConditionInput';

const RULES = {
  comparison: valueRule<Condition>(),
  message: textRule({ maxLength: MAX_TEXT_LENGTH }),
  anyOf: valueRule<Condition[][]>(),
  conditions: valueRule<Condition[]>(),
};

interface CriterionDialogProps {
  sheet: SheetDefinition;
  /** Undefined for a new one. */
  criterion: Criterion | undefined;
  onApply(criterion: Criterion): void;
  onClose(): void;
}

export function CriterionDialog({ sheet, criterion, onApply, onClose }: CriterionDialogProps) {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const language = useLanguage();
  const { field, op, value } = criterion ?? BLANK_CONDITION;
  const getError = (conditions: Condition[] = []) =>
    validateConditions(conditions, listSheetFields(sheet), '').length > 0
      ? t('conditions.incomplete')
      : undefined;

  const form = useForm({
    rules: RULES,
    initialValues: {
      comparison: { field, op, value },
      message: criterion?.message[language],
      anyOf: criterion?.anyOf ?? [],
      conditions: criterion?.conditions ?? [],
    },
    validate: ({ comparison = BLANK_CONDITION, anyOf, conditions }) => ({
      comparison: getError([comparison]),
      anyOf: getError(anyOf?.flat()),
      conditions: getError(conditions),
    }),
    onSubmit({ comparison, message, anyOf, conditions }) {
      const groups = anyOf.filter((group) => group.length > 0);
      onApply({
        id: criterion?.id ?? createCriterionId(sheet.criteria),
        ...comparison,
        message: rewriteText(criterion?.message, language, message),
        ...(conditions.length > 0 && { conditions }),
        ...(groups.length > 0 && { anyOf: groups }),
      });
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t(criterion ? 'criteria.edit' : 'criteria.add')}
      submitLabel={t('common:actions.apply')}
      onClose={onClose}
    >
      <Field<Condition> name="comparison">
        {(input) => (
          <InputFrame label={t('criteria.requirement')} isLabelHidden error={input.error}>
            <ConditionInput sheet={sheet} {...input} />
          </InputFrame>
        )}
      </Field>
      <TextField
        name="message"
        label={t('criteria.message')}
        hint={t('criteria.messageHint')}
        autoCorrect
        multiline
      />
      {criterion?.anyOf && (
        <Field<Condition[][]> name="anyOf">
          {(input) => (
            <Stack>
              {input.value.map((group, index) => (
                <ConditionListInput
                  key={index}
                  label={t('criteria.alternative', { number: index + 1 })}
                  sheet={sheet}
                  value={group}
                  error={input.error && getError(group)}
                  onChange={(next) => input.onChange(replaceItem(input.value, index, next))}
                />
              ))}
            </Stack>
          )}
        </Field>
      )}
      <Field<Condition[]> name="conditions">
        {(input) => <ConditionListInput label={t('conditions.title')} sheet={sheet} {...input} />}
      </Field>
    </FormDialog>
  );
}
