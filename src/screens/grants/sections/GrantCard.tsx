import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components';
import { useFormat } from '@/i18n';
import type { LiveEvaluation } from '@/screens/operations/hooks/useOperationEvaluator';
import { useReferenceData } from '@/sync';

import { useGrantEstimate, type GrantAmounts } from '../hooks/useGrantEstimate';
import { GrantApplicationRow } from './GrantApplicationRow';
import { GrantFiguresDetails, GrantRefusalDetails } from './GrantEstimateDetails';

interface GrantCardProps {
  evaluation: LiveEvaluation;
  amounts: GrantAmounts;
  /** Undefined until the operation is saved. */
  operationId: string | undefined;
}

/** The MaPrimeRénov' estimate with its cap, or the reason for none, and the application. */
export function GrantCard({ evaluation, amounts, operationId }: GrantCardProps) {
  const { t } = useTranslation('grants');
  const format = useFormat();
  const { checkedUntil } = useReferenceData();
  const { date, estimate } = useGrantEstimate(evaluation, amounts);
  const { figures, refusal } = estimate;
  const isComplete = amounts.costAmount !== null && amounts.incentiveAmount !== null;

  return (
    <Card>
      {figures ? (
        <GrantFiguresDetails figures={figures} isComplete={isComplete} />
      ) : (
        <GrantRefusalDetails refusal={refusal} sheet={evaluation.calculation?.sheet} />
      )}
      <Text variant="caption" tone="muted">
        {t('estimate.rulesDate', {
          date: format.date(date),
          checkedUntil: format.date(checkedUntil),
        })}
      </Text>
      {operationId && (
        <GrantApplicationRow operationId={operationId} estimatedAmount={figures?.amount} />
      )}
      {!operationId && figures && (
        <Text variant="caption" tone="muted">
          {t('application.saveFirst')}
        </Text>
      )}
    </Card>
  );
}
