import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OperationSummary } from '@/api/records';
import { Banner, Button, Card, ListRow, Row, Section, StatusChip, Text } from '@/components';
import { getNearFilingDeadline } from '@/domain/batch/filingDeadline';
import { getToday } from '@/domain/dates';
import { getPipelineColumn } from '@/domain/pipeline/columns';
import { useFormat } from '@/i18n';
import { useOperationActions } from '@/screens/batches/hooks/useOperationActions';
import { BatchLink } from '@/screens/batches/sections/BatchLink';
import { useRecord, useRecords } from '@/sync';

interface OperationCaseSectionProps {
  operationId: string;
  /** The actions apply to the saved operation, so they wait for the form to be saved. */
  hasUnsavedChanges: boolean;
}

function CaseBanner({ operation }: { operation: OperationSummary }) {
  const { t } = useTranslation(['pipeline', 'batches', 'common']);
  const format = useFormat();
  const batch = useRecord('batch', operation.batchId);
  const today = getToday();
  const deadline = getNearFilingDeadline(operation, batch?.status ?? null, today);

  if (operation.isRejected) {
    return (
      <Banner
        tone="error"
        title={t('batches:rejection.reason')}
        message={operation.rejectionReason ?? '—'}
      />
    );
  }
  if (deadline === null) return null;
  const hasPassed = deadline < today;
  return (
    <Banner
      tone={hasPassed ? 'error' : 'warning'}
      icon="clock-outline"
      title={
        hasPassed
          ? t('batches:obstacles.filing_deadline_passed')
          : t('batches:operation.deadline', { date: format.date(deadline) })
      }
      message={t('case.deadlineMessage')}
    />
  );
}

function FilingText({ operation }: { operation: OperationSummary }) {
  const { t } = useTranslation('pipeline');
  const format = useFormat();
  const party = useRecord('obligatedParty', operation.obligatedPartyId);
  const { filedAt, batchId, isRejected, isEligible } = operation;

  if (filedAt !== null) {
    return (
      <Text tone="secondary">
        {t('case.filedOn', { party: party?.name, date: format.date(filedAt) })}
      </Text>
    );
  }
  if (batchId !== null || isRejected) return null;
  return <Text tone="secondary">{t(isEligible ? 'case.notFiled' : 'case.needsEligibility')}</Text>;
}

function CaseLinks({ operation }: { operation: OperationSummary }) {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  const { id, projectId } = operation;
  const batch = useRecord('batch', operation.batchId);
  const original = useRecord('operation', operation.resubmittedFromId);
  const [copy] = useRecords('operation', { projectId, resubmittedFromId: id });
  const openOperation = (operationId: string) =>
    navigation.dispatch(StackActions.push('OperationEditor', { projectId, operationId }));

  if (!batch && !original && !copy) return null;
  return (
    <Card hasPadding={false}>
      {batch && <BatchLink batch={batch} />}
      {original && (
        <ListRow
          icon="history"
          title={t('case.original')}
          subtitle={original.reference ?? undefined}
          onPress={() => openOperation(original.id)}
        />
      )}
      {copy && (
        <ListRow
          icon="file-refresh-outline"
          title={t('case.copy')}
          subtitle={copy.reference ?? undefined}
          onPress={() => openOperation(copy.id)}
        />
      )}
    </Card>
  );
}

/** The filing, deadline, batch and rejection of a saved operation, for the Operation Editor. */
export function OperationCaseSection({
  operationId,
  hasUnsavedChanges,
}: OperationCaseSectionProps) {
  const { t } = useTranslation('pipeline');
  const operation = useRecord('operation', operationId);
  const { listActions, dialog } = useOperationActions();
  if (!operation) return null;
  const actions = listActions(operation);

  return (
    <Section
      title={t('case.title')}
      action={<StatusChip kind="operation" status={getPipelineColumn(operation)} />}
    >
      <CaseBanner operation={operation} />
      <FilingText operation={operation} />
      <CaseLinks operation={operation} />
      {actions.length > 0 && (
        <Row wrap>
          {actions.map(({ label, icon, isDestructive, onPress }) => (
            <Button
              key={label}
              {...{ label, icon, onPress }}
              variant={isDestructive ? 'danger' : 'secondary'}
              disabled={hasUnsavedChanges}
            />
          ))}
        </Row>
      )}
      {actions.length > 0 && hasUnsavedChanges && (
        <Text variant="detail" tone="muted">
          {t('case.saveFirst')}
        </Text>
      )}
      {dialog}
    </Section>
  );
}
