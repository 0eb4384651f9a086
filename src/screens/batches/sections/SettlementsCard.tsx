import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Settlement } from '@/api/generated/schema';
import { Card, IconButton, Row, Stack, Text } from '@/components';
import { PendingMark } from '@/components/sync/PendingMark';
import { compareDates } from '@/domain/batch/ordering';
import { useFormat } from '@/i18n';
import { usePermissions, useRecords } from '@/sync';

interface SettlementsCardProps {
  batchId: string;
  onVoid(settlement: Settlement): void;
}

function SettlementRow({ settlement, onVoid }: { settlement: Settlement; onVoid(): void }) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const { canEdit } = usePermissions();
  const { id, amount, paidAt, reference, voidReason } = settlement;
  const isVoided = voidReason !== null;

  return (
    <Row gap="sm" testID="settlement-row">
      <Stack gap="none" fill>
        <Text
          variant="strong"
          tone={isVoided ? 'muted' : 'primary'}
          style={isVoided && styles.struck}
        >
          {format.money(amount)}
        </Text>
        <Text variant="detail" tone="muted">
          {format.date(paidAt)} · {reference}
        </Text>
        {isVoided && (
          <Text variant="detail" tone="error">
            {t('settlements.voidedBecause', { reason: voidReason })}
          </Text>
        )}
      </Stack>
      <PendingMark entity="settlement" id={id} />
      {canEdit && !isVoided && (
        <IconButton
          icon="cancel"
          tone="muted"
          label={t('settlements.voidNamed', { reference })}
          onPress={onVoid}
        />
      )}
    </Row>
  );
}

export function SettlementsCard({ batchId, onVoid }: SettlementsCardProps) {
  const { t } = useTranslation('batches');
  const settlements = [...useRecords('settlement', { batchId })].sort(
    (left, right) =>
      compareDates(left.paidAt, right.paidAt) || compareDates(left.createdAt, right.createdAt),
  );
  return (
    <Card style={styles.card}>
      <Text variant="overline" tone="muted" role="heading">
        {t('settlements.title')}
      </Text>
      {settlements.length === 0 && (
        <Text variant="detail" tone="muted">
          {t('settlements.empty')}
        </Text>
      )}
      {settlements.map((settlement) => (
        <SettlementRow
          key={settlement.id}
          settlement={settlement}
          onVoid={() => onVoid(settlement)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  struck: { textDecorationLine: 'line-through' },
});
