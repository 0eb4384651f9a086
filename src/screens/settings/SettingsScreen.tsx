import { useTranslation } from 'react-i18next';

import { Grid, Screen, ScrollContent, Stack } from '@/components';

import { AccountSection } from './sections/AccountSection';
import { CertificatesSection } from './sections/CertificatesSection';
import { DataSection } from './sections/DataSection';
import { OrganisationSection } from './sections/OrganisationSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('sections.Settings')}>
      <ScrollContent>
        <Grid minColumnWidth={360} gap="xxl">
          <Stack gap="xl">
            <OrganisationSection />
            <CertificatesSection />
          </Stack>
          <Stack gap="xl">
            <AccountSection />
            <DataSection />
          </Stack>
        </Grid>
      </ScrollContent>
    </Screen>
  );
}
