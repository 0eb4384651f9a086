import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Batch, CertificateClass } from '@/api/generated/schema';
import {
  Card,
  Divider,
  KeyValueRow,
  ProgressBar,
  Row,
  Stack,
  StatusChip,
  Text,
} from '@/components';
import { PendingMark } from '@/components/sync/PendingMark';
import { getBalance, getClassPrice } from '@/domain/batch/amounts';
import { useFormat } from '@/i18n';
import { statusColors } from '@/theme';

import { useBatchLabels } from '../hooks/useBatchLabels';

const BALANCE_TONES = { due: 'warning', settled: 'success', overpaid: 'info' } as const;

function BalanceRows({ batch }: { batch: Batch }) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const balance = getBalance(batch);
  return (
    <>
      <KeyValueRow
        label={t('detail.settled')}
        value={format.money(batch.settledAmount)}
        testID="batch-settled"
      />
      <ProgressBar
        label={t('detail.settled')}
        progress={Number(batch.settledAmount) / Number(batch.expectedAmount)}
        color={statusColors.paid}
      />
      <KeyValueRow
        label={t(`balance.${balance.state}`)}
        value={format.money(balance.amount)}
        tone={BALANCE_TONES[balance.state]}
        isStrong
        testID="batch-balance"
      />
    </>
  );
}

export function BatchFigures({ batch }: { batch: Batch }) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const { partyDetails } = useBatchLabels(batch);
  const isOpen = batch.status === 'open';

  function getClassLabel(certificateClass: CertificateClass) {
    const price = partyDetails ? getClassPrice(certificateClass, partyDetails) : null;
    const label = t(`operation.${certificateClass}`);
    return t('detail.volumeAtPrice', { label, price: format.number(price, 4, 2) });
  }

  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        <Row justify="space-between" gap="sm">
          <Text variant="overline" tone="muted" role="heading">
            {t('detail.total')}
          </Text>
          <Row gap="sm" testID="batch-status">
            <PendingMark entity="batch" id={batch.id} />
            <StatusChip kind="batch" status={batch.status} />
          </Row>
        </Row>
        <Text variant="figure" testID="batch-total">
          {format.number(batch.totalCumac)}
          <Text variant="detail" tone="muted">
            {' kWh cumac'}
          </Text>
        </Text>
      </Stack>
      <Stack gap="xs">
        <KeyValueRow label={getClassLabel('standard')} value={format.number(batch.standardCumac)} />
        <KeyValueRow
          label={getClassLabel('precarity')}
          value={format.number(batch.precarityCumac)}
        />
        {Number(batch.rejectedCumac) > 0 && (
          <KeyValueRow
            label={t('detail.rejected')}
            value={format.number(batch.rejectedCumac)}
            tone="error"
          />
        )}
      </Stack>
      <Divider />
      <Stack gap="sm">
        <KeyValueRow
          label={t('detail.expected')}
          value={format.money(batch.expectedAmount)}
          isStrong={isOpen}
          testID="batch-expected"
        />
        {!isOpen && <BalanceRows batch={batch} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
