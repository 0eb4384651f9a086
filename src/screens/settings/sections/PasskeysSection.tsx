import { useTranslation } from 'react-i18next';

import type { Passkey } from '@/api/generated/schema';
import {
  Banner,
  Button,
  IconButton,
  ListRow,
  Row,
  Section,
  Skeleton,
  Text,
  useConfirm,
} from '@/components';
import { toParisDate } from '@/domain/dates';
import { useErrorMessage, useFormat } from '@/i18n';
import { useServices } from '@/platform/services';
import { useSyncStatusField } from '@/sync';

import { usePasskeys } from '../hooks/usePasskeys';
import { RowGroup } from './RowGroup';

export function PasskeysSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const isOnline = useSyncStatusField('isOnline');
  return (
    <Section title={t('title')} description={t('description')}>
      {isOnline ? <PasskeyList /> : <Banner icon="cloud-off-outline" message={t('offline')} />}
    </Section>
  );
}

function PasskeyList() {
  const { t } = useTranslation(['settings', 'common']);
  const { passkeys: authenticator } = useServices();
  const describeError = useErrorMessage();
  const { query, isCreating, actionError, createPasskey, removePasskey } = usePasskeys();

  if (query.isPending) return <Skeleton height={72} />;
  if (query.isError) {
    return (
      <Banner
        tone="error"
        message={describeError(query.error)}
        action={{ label: t('common:actions.retry'), onPress: query.refetch }}
      />
    );
  }
  const { passkeys } = query.data;
  return (
    <>
      <RowGroup>
        {passkeys.length === 0 && (
          <ListRow
            icon="key-outline"
            iconTone="muted"
            title={t('passkeys.empty')}
            subtitle={t('passkeys.emptyHint')}
          />
        )}
        {passkeys.map((passkey) => (
          <PasskeyRow
            key={passkey.id}
            passkey={passkey}
            onRemove={() => removePasskey(passkey.id)}
          />
        ))}
      </RowGroup>
      {actionError && <Banner tone="error" message={describeError(actionError)} />}
      {authenticator.isSupported() ? (
        <Row>
          <Button
            icon="fingerprint"
            label={t('passkeys.create')}
            isLoading={isCreating}
            onPress={createPasskey}
          />
        </Row>
      ) : (
        <Text variant="detail" tone="muted">
          {t('passkeys.unsupported')}
        </Text>
      )}
    </>
  );
}

function PasskeyRow({ passkey, onRemove }: { passkey: Passkey; onRemove(): void }) {
  const { createdAt, lastUsedAt, isSynced } = passkey;
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormat();
  const confirm = useConfirm();
  const date = format.dateTime(createdAt);
  const location = t(isSynced ? 'passkeys.synced' : 'passkeys.deviceBound');
  const lastUse = lastUsedAt
    ? t('passkeys.lastUsed', { date: format.date(toParisDate(lastUsedAt)) })
    : t('passkeys.neverUsed');

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage', { date }),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <ListRow
      icon="key-outline"
      title={t('passkeys.name', { date })}
      subtitle={`${location} · ${lastUse}`}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={t('passkeys.remove', { date })}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
