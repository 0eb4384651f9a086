import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, ListRow, Row, Section, Stack, Text, Touchable } from '@/components';
import { useFormat } from '@/i18n';
import { useOrganisation, useRecords } from '@/sync';
import { spacing } from '@/theme';

import { OrganisationLogo } from './OrganisationLogo';
import { RowGroup } from './RowGroup';

export function OrganisationSection() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const organisation = useOrganisation();
  const navigation = useNavigation();
  const memberCount = useRecords('member').length;
  const invitationCount = useRecords('invitation').length;
  const teamCounts = [t('hub.memberCount', { count: memberCount })];
  if (invitationCount > 0) teamCounts.push(t('hub.invitationCount', { count: invitationCount }));
  const tariffs = {
    buyPrice: format.price(organisation.buyPrice),
    sellPrice: format.price(organisation.sellPrice),
  };

  return (
    <Section title={t('hub.organisationSection')}>
      <RowGroup>
        <Touchable
          accessibilityLabel={`${t('organisation.title')}, ${organisation.name}`}
          onPress={() => navigation.navigate('OrganisationSettings')}
        >
          <Row gap="lg" style={styles.summary}>
            <OrganisationLogo organisation={organisation} size={56} />
            <Stack gap="xs" fill>
              <Text variant="title">{organisation.name}</Text>
              <Text variant="detail" tone="muted">
                {t('hub.siren', { siren: format.siren(organisation.siren) })}
              </Text>
            </Stack>
            <Icon name="chevron-right" tone="muted" />
          </Row>
        </Touchable>
        <ListRow
          icon="account-group-outline"
          title={t('members.title')}
          subtitle={teamCounts.join(' · ')}
          onPress={() => navigation.navigate('Members')}
        />
        <ListRow
          icon="tune-variant"
          title={t('defaults.title')}
          subtitle={t('hub.defaultsSummary', tariffs)}
          onPress={() => navigation.navigate('DefaultSettings')}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ summary: { padding: spacing.lg } });
