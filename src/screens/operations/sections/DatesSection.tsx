import { useTranslation } from 'react-i18next';

import type { SheetDetails } from '@/api/generated/schema';
import { DateField, DateInput, Field, Grid, Section } from '@/components';
import { addDays } from '@/domain/dates';
import { useFormat } from '@/i18n';

interface DatesSectionProps {
  details: SheetDetails | undefined;
  signedAt: string | null;
  hasVersion: boolean;
}

export function DatesSection({ details, signedAt, hasVersion }: DatesSectionProps) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const delayDays = details?.minDaysBeforeWorks ?? 0;
  const startHint =
    signedAt && delayDays > 0
      ? t('fields.earliestStart', { date: format.date(addDays(signedAt, delayDays)) })
      : undefined;

  return (
    <Section title={t('sections.dates')} description={t('sections.datesDescription')}>
      <Grid minColumnWidth={250} maxColumnCount={2} gap="xl">
        {details?.requiresVisit && <DateField name="visitedAt" label={t('fields.visitedAt')} />}
        <DateField name="incentiveOfferedAt" label={t('fields.incentiveOfferedAt')} />
        <Field<string> name="signedAt">
          {(input) => (
            <DateInput
              {...input}
              label={t('fields.signedAt')}
              isOptional={false}
              error={input.error ?? (hasVersion ? undefined : t('criteria.sheet_version'))}
            />
          )}
        </Field>
        <DateField name="worksStartedAt" label={t('fields.worksStartedAt')} hint={startHint} />
        <DateField
          name="completedAt"
          label={t('fields.completedAt')}
          hint={t('fields.completedAtHint')}
          isOptional={false}
        />
      </Grid>
    </Section>
  );
}
