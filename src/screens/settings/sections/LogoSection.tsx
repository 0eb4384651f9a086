import { useTranslation } from 'react-i18next';

import { Button, Row, Section } from '@/components';
import { useOrganisation, useSyncStatusField } from '@/sync';

import { useLogoActions } from '../hooks/useLogoActions';
import { OrganisationLogo } from './OrganisationLogo';

export function LogoSection() {
  const { t } = useTranslation('settings');
  const organisation = useOrganisation();
  const isOnline = useSyncStatusField('isOnline');
  const { upload, removal } = useLogoActions();

  return (
    <Section
      title={t('logo.title')}
      description={t(isOnline ? 'logo.description' : 'logo.offline')}
    >
      <Row gap="lg" wrap>
        <OrganisationLogo organisation={organisation} size={72} />
        <Button
          variant="secondary"
          icon="image-outline"
          label={t('logo.choose')}
          disabled={!isOnline}
          isLoading={upload.isPending}
          onPress={upload.mutate}
        />
        {!!organisation.logo && (
          <Button
            variant="text"
            label={t('logo.remove')}
            disabled={!isOnline}
            isLoading={removal.isPending}
            onPress={removal.mutate}
          />
        )}
      </Row>
    </Section>
  );
}
