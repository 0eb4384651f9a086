import { useTranslation } from 'react-i18next';

import type { OperationSummary } from '@/api/records';
import { KeyValueRow, Stack, Text } from '@/components';
import { useFormat } from '@/i18n';
import {
  useOperationEvaluator,
  type LiveEvaluation,
} from '@/screens/operations/hooks/useOperationEvaluator';
import { useRecords, useReferenceData } from '@/sync';

import { useGrantEstimate } from '../hooks/useGrantEstimate';
import { GrantApplicationRow } from './GrantApplicationRow';

/** A saved operation's application, with the estimate until ANAH has given an amount. */
export function GrantSummary({ operation }: { operation: OperationSummary }) {
  const evaluation = useOperationEvaluator(operation.projectId)(operation);
  return evaluation ? <EvaluatedGrantSummary {...{ operation, evaluation }} /> : null;
}

interface EvaluatedGrantSummaryProps {
  operation: OperationSummary;
  evaluation: LiveEvaluation;
}

function EvaluatedGrantSummary({ operation, evaluation }: EvaluatedGrantSummaryProps) {
  const { t } = useTranslation('grants');
  const format = useFormat();
  const { checkedUntil } = useReferenceData();
  const [application] = useRecords('grantApplication', { operationId: operation.id });
  const { figures } = useGrantEstimate(evaluation, operation).estimate;
  const isUndecided = !application || ['draft', 'submitted'].includes(application.status);
  if (!figures && !application) return null;

  return (
    <Stack gap="sm">
      {figures && isUndecided && (
        <Stack gap="xs">
          <KeyValueRow label={t('estimate.summary')} value={format.money(figures.amount)} />
          <Text variant="caption" tone="muted">
            {t('estimate.checkedUntil', { date: format.date(checkedUntil) })}
          </Text>
        </Stack>
      )}
      <GrantApplicationRow operationId={operation.id} estimatedAmount={figures?.amount} />
    </Stack>
  );
}
