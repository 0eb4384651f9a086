import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Qualification } from '@/api/generated/schema';
import { Checkbox, DateField, Field, FormDialog, Grid, InputFrame, TextField } from '@/components';
import { RGE_CATEGORIES } from '@/domain/cee/qualifications';
import { dateRule, textRule, valueRule } from '@/domain/input';
import { useForm } from '@/hooks/useForm';

import { useCategoryLabel } from '../hooks/useCategoryLabel';

const RULES = {
  number: textRule({ maxLength: 50 }),
  validFrom: dateRule(),
  validTo: dateRule(),
  categories: valueRule<number[]>(),
};

interface QualificationDialogProps {
  qualification: Qualification | undefined;
  onSubmit(qualification: Qualification): void;
  onClose(): void;
}

/** Returns null for an empty selection, which the form reports as a required field. */
function toggleCategory(categories: number[] | null, category: number): number[] | null {
  const others = (categories ?? []).filter((other) => other !== category);
  const toggled = categories?.includes(category) ? others : [...others, category];
  return toggled.length > 0 ? toggled.sort((a, b) => a - b) : null;
}

export function QualificationDialog({
  qualification,
  onSubmit,
  onClose,
}: QualificationDialogProps) {
  const { t } = useTranslation(['contractors', 'common']);
  const getCategoryLabel = useCategoryLabel();
  const form = useForm({
    rules: RULES,
    initialValues: qualification,
    validate: ({ validFrom, validTo }) => ({
      validTo:
        validFrom && validTo && validTo < validFrom ? t('qualifications.datesReversed') : undefined,
    }),
    onSubmit(values) {
      onSubmit(values);
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('qualifications.dialogTitle')}
      submitLabel={t('common:actions.done')}
      onClose={onClose}
    >
      <TextField name="number" label={t('qualifications.number')} autoCapitalize="characters" />
      <Grid minColumnWidth={200}>
        <DateField name="validFrom" label={t('qualifications.validFrom')} />
        <DateField name="validTo" label={t('qualifications.validTo')} />
      </Grid>
      <Field<number[] | null> name="categories">
        {({ value, onChange, error }) => (
          <InputFrame label={t('qualifications.categories')} error={error}>
            <View>
              {RGE_CATEGORIES.map((category) => (
                <Checkbox
                  key={category}
                  label={getCategoryLabel(category)}
                  value={value?.includes(category) ?? false}
                  onChange={() => onChange(toggleCategory(value, category))}
                />
              ))}
            </View>
          </InputFrame>
        )}
      </Field>
    </FormDialog>
  );
}
