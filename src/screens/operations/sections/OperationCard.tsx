import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OperationSummary } from '@/api/records';
import { Card, Divider, getStatusColor, Row, Stack, StatusChip, Tag, Text } from '@/components';
import { PendingMark } from '@/components/sync/PendingMark';
import { getOperationValue } from '@/domain/batch/amounts';
import { isAwaitingWorks, listFailures } from '@/domain/cee/explanations';
import { findDisplaySheet } from '@/domain/cee/sheets';
import { getToday } from '@/domain/dates';
import { getPipelineColumn } from '@/domain/pipeline/columns';
import { useFormat } from '@/i18n';
import { useRecords, useReferenceData } from '@/sync';

import { useCriterionText } from '../hooks/useCriterionText';
import { useIsLocked } from '../hooks/useDisplayedResult';
import type { LiveEvaluation } from '../hooks/useOperationEvaluator';
import { useOperationPrices } from '../hooks/useOperationPrices';
import { useSheetText } from '../hooks/useSheetText';
import { OperationFacts } from './OperationFacts';
import { ProgressTags } from './ProgressTags';

interface OperationCardProps {
  operation: OperationSummary;
  evaluation: LiveEvaluation | undefined;
}

export function OperationCard({ operation, evaluation }: OperationCardProps) {
  const { id, projectId, sheetCode, sheetVersion, signedAt, reference } = operation;
  const { t } = useTranslation(['operations', 'grants', 'common']);
  const navigation = useNavigation();
  const sheet = findDisplaySheet(useReferenceData().sheets, sheetCode, signedAt ?? getToday());
  const { localize } = useSheetText(sheet);
  const [application] = useRecords('grantApplication', { operationId: id });
  const isSettled = useIsLocked(operation) || operation.isRejected;
  const status = getPipelineColumn(operation);

  return (
    <Card
      stripColor={getStatusColor('operation', status)}
      onPress={() => navigation.navigate('OperationEditor', { projectId, operationId: id })}
      testID="operation-card"
    >
      <Row align="flex-start">
        <Stack gap="xs" fill>
          <Row gap="sm">
            <Text variant="overline" tone="accent">
              {sheetVersion ? `${sheetCode} · ${sheetVersion}` : sheetCode}
            </Text>
            <PendingMark entity="operation" id={id} />
          </Row>
          <Text variant="heading">{sheet ? localize(sheet.details.title) : sheetCode}</Text>
          {!!reference && (
            <Text variant="detail" tone="muted">
              {reference}
            </Text>
          )}
        </Stack>
        <OperationFigures operation={operation} />
      </Row>
      <OperationFacts operation={operation} />
      <Divider />
      <Row gap="sm" wrap>
        <StatusChip kind="operation" status={status} />
        {evaluation && !isSettled && (
          <ProgressTags
            result={evaluation.result}
            acknowledgedWarnings={operation.acknowledgedWarnings}
          />
        )}
        {application && (
          <Tag label={`${t('grants:title')} · ${t(`common:status.grant.${application.status}`)}`} />
        )}
      </Row>
      {evaluation && !isSettled && <FirstFailure evaluation={evaluation} />}
    </Card>
  );
}

function FirstFailure({ evaluation }: { evaluation: LiveEvaluation }) {
  const describeCriterion = useCriterionText(evaluation);
  const [failure] = listFailures(evaluation.result);
  if (!failure || isAwaitingWorks(evaluation.result)) return null;
  const { title, reason } = describeCriterion(failure);
  return (
    <Text variant="detail" tone="secondary">
      <Text variant="label">{title}</Text>
      {` · ${reason}`}
    </Text>
  );
}

function OperationFigures({ operation }: { operation: OperationSummary }) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const { prices } = useOperationPrices(operation);
  const { finalCumac, signedAt } = operation;

  return (
    <Stack gap="xs" align="flex-end">
      <Text variant="title" tone={finalCumac === null ? 'muted' : 'primary'}>
        {format.number(finalCumac)}
      </Text>
      <Text variant="caption" tone="muted">
        {t(signedAt || finalCumac === null ? 'volume.unit' : 'volume.estimatedUnit')}
      </Text>
      {prices && finalCumac !== null && (
        <Text variant="label" tone="secondary">
          {format.money(getOperationValue(operation, prices))}
        </Text>
      )}
    </Stack>
  );
}
