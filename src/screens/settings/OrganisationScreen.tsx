import { useTranslation } from 'react-i18next';

import { Grid, Section, TextField } from '@/components';
import { ORGANISATION_RULES } from '@/domain/accounts';
import { useFormat } from '@/i18n';
import { useOrganisation } from '@/sync';

import { useOrganisationForm } from './hooks/useOrganisationForm';
import { AdminFormScreen } from './sections/AdminFormScreen';
import { LogoSection } from './sections/LogoSection';
import { SummarySection } from './sections/SummarySection';

export function OrganisationScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'organisation' });
  const form = useOrganisationForm(ORGANISATION_RULES);

  return (
    <AdminFormScreen title={t('title')} form={form} summary={<OrganisationSummary />}>
      <Section title={t('identity')} description={t('identityDescription')}>
        <TextField name="name" label={t('name')} autoCapitalize="words" hasNextInput />
        <Grid>
          <TextField name="siren" label={t('siren')} hint={t('sirenHint')} inputMode="numeric" />
          <TextField name="rgeNumber" label={t('rgeNumber')} autoCapitalize="characters" />
        </Grid>
      </Section>
      <LogoSection />
      <Section title={t('contact')}>
        <TextField name="address" label={t('address')} autoComplete="street-address" hasNextInput />
        <Grid maxColumnCount={2}>
          <TextField
            name="postcode"
            label={t('postcode')}
            inputMode="numeric"
            autoComplete="postal-code"
          />
          <TextField name="city" label={t('city')} autoCapitalize="words" hasNextInput />
          <TextField name="phone" label={t('phone')} inputMode="tel" autoComplete="tel" />
          <TextField name="email" label={t('email')} inputMode="email" autoCapitalize="none" />
        </Grid>
      </Section>
    </AdminFormScreen>
  );
}

function OrganisationSummary() {
  const { t } = useTranslation('settings', { keyPrefix: 'organisation' });
  const format = useFormat();
  const organisation = useOrganisation();
  const contactFields = ['address', 'postcode', 'city', 'phone', 'email'] as const;

  return (
    <>
      <SummarySection
        title={t('identity')}
        rows={[
          [t('name'), organisation.name],
          [t('siren'), format.siren(organisation.siren)],
          [t('rgeNumber'), organisation.rgeNumber],
        ]}
      />
      <SummarySection
        title={t('contact')}
        rows={contactFields.map((field) => [t(field), organisation[field]])}
      />
    </>
  );
}
