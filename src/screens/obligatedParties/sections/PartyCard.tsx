import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ObligatedParty } from '@/api/generated/schema';
import { Card, Divider, Icon, IconBadge, KeyValueRow, Row, Stack, Text } from '@/components';
import { PendingMark } from '@/components/sync/PendingMark';
import { getClassPrice } from '@/domain/batch/amounts';
import { useFormat } from '@/i18n';

export function PartyCard({ party }: { party: ObligatedParty }) {
  const { t } = useTranslation('obligatedParties');
  const format = useFormat();
  const navigation = useNavigation();
  const formatPrice = (price: string | null) => format.quantity(price, t('priceUnit'), 4, 2);

  return (
    <Card
      onPress={() => navigation.navigate('ObligatedPartyForm', { obligatedPartyId: party.id })}
      style={styles.card}
      testID="party-card"
    >
      <Row>
        <IconBadge name="domain" />
        <Stack gap="none" fill>
          <Text variant="heading" numberOfLines={2}>
            {party.name}
          </Text>
          <Text variant="detail" tone="muted">
            {t('identifiers', {
              siren: format.siren(party.siren),
              account: party.registryAccountId,
            })}
          </Text>
        </Stack>
        <PendingMark entity="obligatedParty" id={party.id} />
        <Icon name="chevron-right" tone="muted" />
      </Row>
      <Divider />
      <Stack gap="xs">
        <KeyValueRow label={t('pricePerMWhc')} value={formatPrice(party.pricePerMWhc)} />
        <KeyValueRow
          label={t('precarityPricePerMWhc')}
          value={formatPrice(getClassPrice('precarity', party))}
        />
        <KeyValueRow
          label={t('incentivePricePerMWhc')}
          value={formatPrice(party.incentivePricePerMWhc)}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
