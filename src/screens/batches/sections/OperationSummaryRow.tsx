import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
  /** Shown before the operation's own tags. */
  tags?: ReactNode;
}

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

/** Who, what and how much: the content of an operation's row in every list. */
export function OperationSummaryRow({ operation, client, prices, tags }: OperationSummaryRowProps) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  const { reference, sheetCode, signedAt, isRejected, rejectionReason } = operation;
  const signatureText = signedAt && t('operation.signedOn', { date: format.date(signedAt) });
  const details = [client?.locality, !isPhone && signatureText].filter(Boolean).join(' · ');
  const value = prices && getOperationValue(operation, prices);

  return (
    <Stack gap="sm" fill>
      <Row align="flex-start">
        <Stack gap="none" fill>
          {client ? (
            <Text variant="strong" numberOfLines={1}>
              {client.name}
            </Text>
          ) : (
            <Skeleton width={140} height={22} />
          )}
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {details}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="strong">
            {format.number(operation.finalCumac)}
            <Text variant="caption" tone="muted">
              {isPhone ? ' kWhc' : ' kWh cumac'}
            </Text>
          </Text>
          {!!value && (
            <Text variant="detail" tone="muted" style={isRejected && styles.struck}>
              {format.money(value)}
            </Text>
          )}
        </Stack>
      </Row>
      <Row gap="sm" wrap>
        <Text variant="detail" tone="secondary">
          {[reference, sheetCode].filter(Boolean).join(' · ')}
        </Text>
        {operation.certificateClass === 'precarity' && (
          <Tag tone="info" label={t('operation.precarity')} />
        )}
        {tags}
        <DeadlineTag operation={operation} />
        <PendingMark entity="operation" id={operation.id} />
      </Row>
      {isRejected && !!rejectionReason && (
        <Text variant="detail" tone="error" numberOfLines={2}>
          {rejectionReason}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
