import { useTranslation } from 'react-i18next';

import { Grid, NumberField, Section, TextField } from '@/components';

export function PartyFields() {
  const { t } = useTranslation('obligatedParties');
  const unit = t('priceUnit');
  return (
    <>
      <Section title={t('identity')} description={t('identityHint')}>
        <TextField name="name" label={t('name')} autoCapitalize="words" />
        <Grid>
          <TextField name="siren" label={t('siren')} keyboardType="number-pad" />
          <TextField
            name="registryAccountId"
            label={t('registryAccountId')}
            hint={t('registryAccountHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Grid>
      </Section>
      <Section title={t('prices')} description={t('pricesHint')}>
        <Grid>
          <NumberField name="pricePerMWhc" label={t('pricePerMWhc')} unit={unit} />
          <NumberField
            name="precarityPricePerMWhc"
            label={t('precarityPricePerMWhc')}
            hint={t('precarityPriceHint')}
            unit={unit}
          />
          <NumberField
            name="incentivePricePerMWhc"
            label={t('incentivePricePerMWhc')}
            hint={t('incentivePriceHint')}
            unit={unit}
          />
        </Grid>
      </Section>
    </>
  );
}
