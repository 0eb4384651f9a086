import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { OperationSummary } from '@/api/records';
import { Row, Skeleton, Stack, Tag, Text } from '@/components';
import { PendingMark } from '@/components/sync/PendingMark';
import { getOperationValue } from '@/domain/batch/amounts';
import { getNearFilingDeadline } from '@/domain/batch/filingDeadline';
import type { PartyPrices } from '@/domain/batch/types';
import { getToday } from '@/domain/dates';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/i18n';
import { useRecord } from '@/sync';

import type { useOperationClient } from '../hooks/useOperationClient';

interface OperationSummaryRowProps {
  operation: OperationSummary;
  client: ReturnType<typeof useOperationClient>;
  prices: PartyPrices | undefined;
  /** Shown among the operation's own tags. */
  tags?: ReactNode;
  /** The list shares the screen with a side pane, which leaves no room for table columns. */
  hasAside?: boolean;
}

const MIN_TABLE_WIDTH = 960;

function DeadlineTag({ operation }: { operation: OperationSummary }) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const batch = useRecord('batch', operation.batchId);
  const today = getToday();
  const deadline = getNearFilingDeadline(operation, batch?.status ?? null, today);

  if (deadline === null) return null;
  return deadline < today ? (
    <Tag tone="error" icon="alert-circle-outline" label={t('obstacles.filing_deadline_passed')} />
  ) : (
    <Tag
      tone="warning"
      icon="clock-outline"
      label={t('operation.deadline', { date: format.date(deadline) })}
    />
  );
}

function Client({ client }: Pick<OperationSummaryRowProps, 'client'>) {
  if (!client) return <Skeleton width={140} height={42} />;
  return (
    <>
      <Text variant="strong" numberOfLines={1}>
        {client.name}
      </Text>
      <Text variant="detail" tone="muted" numberOfLines={1}>
        {client.locality}
      </Text>
    </>
  );
}

function Figures({ operation, prices }: Pick<OperationSummaryRowProps, 'operation' | 'prices'>) {
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  const value = prices && getOperationValue(operation, prices);
  return (
    <Stack gap="none" align="flex-end">
      <Text variant="strong">
        {format.number(operation.finalCumac)}
        <Text variant="caption" tone="muted">
          {isPhone ? ' kWhc' : ' kWh cumac'}
        </Text>
      </Text>
      {!!value && (
        <Text variant="detail" tone="muted" style={operation.isRejected && styles.struck}>
          {format.money(value)}
        </Text>
      )}
    </Stack>
  );
}

function Tags({ operation, tags }: Pick<OperationSummaryRowProps, 'operation' | 'tags'>) {
  const { t } = useTranslation('batches');
  const { id, certificateClass, isRejected, rejectionReason } = operation;
  return (
    <>
      {certificateClass === 'precarity' && <Tag tone="info" label={t('operation.precarity')} />}
      {tags}
      <DeadlineTag operation={operation} />
      <PendingMark entity="operation" id={id} />
      {isRejected && !!rejectionReason && (
        <Text variant="detail" tone="error" numberOfLines={2} style={styles.reason}>
          {rejectionReason}
        </Text>
      )}
    </>
  );
}

/** Who, what and how much: the content of an operation's row in every list. */
export function OperationSummaryRow({
  operation,
  client,
  prices,
  tags,
  hasAside,
}: OperationSummaryRowProps) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const { contentWidth } = useBreakpoint();
  const { fontScale } = useWindowDimensions();
  const { reference, sheetCode, signedAt } = operation;
  const codes = (
    <Text variant="detail" tone="secondary">
      {[reference, sheetCode].filter(Boolean).join(' · ')}
    </Text>
  );

  if (hasAside || contentWidth < MIN_TABLE_WIDTH * fontScale) {
    return (
      <Stack gap="sm" fill>
        <Row align="flex-start">
          <Stack gap="none" fill>
            <Client client={client} />
          </Stack>
          <Figures operation={operation} prices={prices} />
        </Row>
        <Row gap="sm" wrap>
          {codes}
          <Tags operation={operation} tags={tags} />
        </Row>
      </Stack>
    );
  }
  return (
    <Row gap="lg" fill>
      <View style={styles.clientCell}>
        <Client client={client} />
      </View>
      <View style={styles.codesCell}>
        {codes}
        {signedAt !== null && (
          <Text variant="detail" tone="muted">
            {t('operation.signedOn', { date: format.date(signedAt) })}
          </Text>
        )}
      </View>
      <Row gap="xs" wrap style={styles.tagsCell}>
        <Tags operation={operation} tags={tags} />
      </Row>
      <View style={styles.figuresCell}>
        <Figures operation={operation} prices={prices} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  clientCell: { flex: 5 },
  codesCell: { flex: 4 },
  tagsCell: { flex: 7 },
  figuresCell: { flex: 3.5 },
  reason: { width: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
