import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Batch } from '@/api/generated/schema';
import { Card, getStatusColor, Row, Stack, StatusChip, Tag, Text } from '@/components';
import { PendingMark } from '@/components/sync/PendingMark';
import { getBalance } from '@/domain/batch/amounts';
import { useFormat } from '@/i18n';

import { useBatchLabels } from '../hooks/useBatchLabels';

export function BatchCard({ batch }: { batch: Batch }) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const navigation = useNavigation();
  const { title, subtitle } = useBatchLabels(batch);
  const balance = getBalance(batch);
  const dateText = batch.closedAt
    ? t('list.closedOn', { date: format.date(batch.closedAt) })
    : t('list.createdOn', { date: format.date(batch.createdAt) });

  return (
    <Card
      stripColor={getStatusColor('batch', batch.status)}
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
      style={styles.card}
      testID="batch-card"
    >
      <Row align="flex-start">
        <Stack gap="none" fill>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="heading">{format.number(batch.totalCumac)}</Text>
          <Text variant="caption" tone="muted">
            kWh cumac
          </Text>
        </Stack>
      </Row>
      <Text variant="detail" tone="muted">
        {t('operationCount', { count: batch.operationCount })} ·{' '}
        {format.money(batch.expectedAmount)} · {dateText}
      </Text>
      <Row gap="sm" wrap>
        <StatusChip kind="batch" status={batch.status} />
        {batch.closedAt !== null && balance.state !== 'settled' && (
          <Tag
            tone={balance.state === 'due' ? 'warning' : 'info'}
            label={`${t(`balance.${balance.state}`)} ${format.money(balance.amount)}`}
          />
        )}
        <PendingMark entity="batch" id={batch.id} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
