import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Batch, BatchStatus } from '@/api/generated/schema';
import { Button, Card, getStatusColor, Icon, Row, Text } from '@/components';
import { BATCH_STATUSES, getStatusDates } from '@/domain/batch/status';
import { useFormat } from '@/i18n';
import { usePermissions, useRecords } from '@/sync';
import { colors, radii, spacing } from '@/theme';

interface StepProps {
  status: BatchStatus;
  date: string | null;
  note: string | null;
  isLast: boolean;
}

const MARKER_SIZE = 20;

function Step({ status, date, note, isLast }: StepProps) {
  const { t } = useTranslation(['batches', 'common']);
  const format = useFormat();
  const color = getStatusColor('batch', status);
  return (
    <Row align="stretch" accessible>
      <View style={styles.rail}>
        <View
          style={[styles.marker, date !== null && { backgroundColor: color, borderColor: color }]}
        >
          {date !== null && <Icon name="check-bold" size={12} tone="inverse" />}
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <Row justify="space-between">
          <Text variant="label" tone={date ? 'primary' : 'muted'}>
            {t(`common:status.batch.${status}`)}
          </Text>
          <Text variant="detail" tone={date ? 'secondary' : 'muted'}>
            {date ? format.date(date) : t('detail.stepPending')}
          </Text>
        </Row>
        {!!note && (
          <Text variant="caption" tone="muted" selectable>
            {note}
          </Text>
        )}
      </View>
    </Row>
  );
}

export function BatchTimeline({ batch, onValidate }: { batch: Batch; onValidate(): void }) {
  const { t } = useTranslation('batches');
  const { canEdit } = usePermissions();
  const dates = getStatusDates(batch, useRecords('settlement', { batchId: batch.id }));
  const notes: Partial<Record<BatchStatus, string | null>> = {
    closed: batch.closedBy,
    validated: batch.registryReference,
  };
  return (
    <Card style={styles.card} testID="batch-timeline">
      <Text variant="overline" tone="muted" role="heading">
        {t('detail.progress')}
      </Text>
      <View>
        {BATCH_STATUSES.map((status) => (
          <Step
            key={status}
            status={status}
            date={dates[status]}
            note={notes[status] ?? null}
            isLast={status === 'paid'}
          />
        ))}
      </View>
      {canEdit && batch.exportedAt !== null && batch.validatedAt === null && (
        <Button
          variant="secondary"
          icon="check-decagram-outline"
          label={t('validation.action')}
          onPress={onValidate}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
  },
  line: { flexGrow: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.md },
});
