import { useTranslation } from 'react-i18next';

import type { Band } from '@/api/generated/schema';
import { CheckboxField, FormDialog, Grid, NumberField, Stack } from '@/components';
import { booleanRule, numberRule, optional } from '@/domain/input';
import { toBand, toBandBounds } from '@/domain/sheetLibrary/editing';
import { useForm } from '@/hooks/useForm';

const RULES = {
  lower: optional(numberRule({ minimum: 0 })),
  includesLower: booleanRule(),
  upper: optional(numberRule({ minimum: 0 })),
  includesUpper: booleanRule(),
};

interface BandDialogProps {
  title: string;
  unit?: string;
  band: Band | undefined;
  onApply(band: Band): void;
  onClose(): void;
}

export function BandDialog({ title, unit, band, onApply, onClose }: BandDialogProps) {
  const { t } = useTranslation(['sheetLibrary', 'common']);
  const form = useForm({
    rules: RULES,
    initialValues: toBandBounds(band),
    validate: ({ lower, upper }) => ({
      upper: (upper ?? Infinity) < (lower ?? 0) ? t('amounts.boundsReversed') : undefined,
    }),
    onSubmit(bounds) {
      onApply(toBand(bounds));
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={title} submitLabel={t('common:actions.apply')} onClose={onClose}>
      <Grid minColumnWidth={200}>
        <Stack gap="xs">
          <NumberField name="lower" label={t('amounts.lowerBound')} unit={unit} />
          <CheckboxField name="includesLower" label={t('amounts.includesLower')} />
        </Stack>
        <Stack gap="xs">
          <NumberField name="upper" label={t('amounts.upperBound')} unit={unit} />
          <CheckboxField name="includesUpper" label={t('amounts.includesUpper')} />
        </Stack>
      </Grid>
    </FormDialog>
  );
}
