import { useTranslation } from 'react-i18next';

import { DateField, Grid } from '@/components';

/** The fields of `PERIOD_RULES`. */
export function PeriodFields({ startHint }: { startHint?: string }) {
  const { t } = useTranslation('sheetLibrary');
  return (
    <Grid minColumnWidth={180}>
      <DateField name="validFrom" label={t('period.validFrom')} hint={startHint} />
      <DateField name="validTo" label={t('period.validTo')} />
    </Grid>
  );
}
