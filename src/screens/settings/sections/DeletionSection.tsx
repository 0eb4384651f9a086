import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Row, Section } from '@/components';
import { isLastAdmin } from '@/domain/accounts';
import { useOrganisation, useRecords, useSyncEngine, useSyncStatusField } from '@/sync';

import { useDeleteAccount } from '../hooks/useDeleteAccount';

export function DeletionSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { name } = useOrganisation();
  const members = useRecords('member');
  const isOnline = useSyncStatusField('isOnline');
  const { userId, email } = engine.account;
  const isAlone = members.length === 1;
  const mustHandOver = !isAlone && isLastAdmin(members, userId);
  const deletion = useDeleteAccount(
    isAlone ? t('aloneMessage', { name }) : t('memberMessage', { email, name }),
    engine,
  );

  return (
    <Section title={t('section')} description={t('description')}>
      {mustHandOver && (
        <Banner
          tone="warning"
          message={t('handOver')}
          action={{ label: t('openMembers'), onPress: () => navigation.navigate('Members') }}
        />
      )}
      {!mustHandOver && !isOnline && <Banner icon="cloud-off-outline" message={t('offline')} />}
      <Row>
        <Button
          variant="danger"
          icon="account-remove-outline"
          label={t('action')}
          disabled={mustHandOver || !isOnline}
          isLoading={deletion.isPending}
          onPress={deletion.start}
        />
      </Row>
    </Section>
  );
}
