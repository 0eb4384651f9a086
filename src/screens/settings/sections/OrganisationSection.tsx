import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, Section, Stack, Text } from '@/components';
import { useFormat } from '@/i18n';
import { useOrganisation } from '@/sync';
import { spacing } from '@/theme';

import { OrganisationLogo } from './OrganisationLogo';
import { RowGroup } from './RowGroup';

export function OrganisationSection() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const organisation = useOrganisation();

  return (
    <Section title={t('hub.organisationSection')}>
      <RowGroup>
        <Row gap="lg" style={styles.summary}>
          <OrganisationLogo organisation={organisation} size={56} />
          <Stack gap="xs" fill>
            <Text variant="title">{organisation.name}</Text>
            <Text variant="detail" tone="muted">
              {t('hub.siren', { siren: format.siren(organisation.siren) })}
            </Text>
          </Stack>
        </Row>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ summary: { padding: spacing.lg } });
