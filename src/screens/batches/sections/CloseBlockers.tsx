import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OperationSummary } from '@/api/records';
import { Card, ListRow, Text } from '@/components';
import type { Blocker } from '@/domain/batch/closeChecks';

import { useOperationClient } from '../hooks/useOperationClient';

interface CloseBlockersProps {
  blockers: readonly Blocker<OperationSummary>[];
  /** Called before navigating to an operation. */
  onLeave(): void;
}

const MAX_LISTED_COUNT = 30;

function BlockerRow({
  operation,
  obstacle,
  onLeave,
}: Blocker<OperationSummary> & { onLeave(): void }) {
  const { t } = useTranslation('batches');
  const navigation = useNavigation();
  const client = useOperationClient(operation);

  function openOperation() {
    onLeave();
    navigation.navigate('OperationEditor', {
      projectId: operation.projectId,
      operationId: operation.id,
    });
  }

  return (
    <ListRow
      icon="alert-circle-outline"
      iconTone="error"
      title={[client?.name, operation.reference].filter(Boolean).join(' · ')}
      subtitle={t(`obstacles.${obstacle}`)}
      onPress={openOperation}
    />
  );
}

export function CloseBlockers({ blockers, onLeave }: CloseBlockersProps) {
  const { t } = useTranslation('batches');
  const hiddenCount = blockers.length - MAX_LISTED_COUNT;
  return (
    <>
      <Text tone="secondary">{t('detail.blocked', { count: blockers.length })}</Text>
      <Card hasPadding={false}>
        {blockers.slice(0, MAX_LISTED_COUNT).map((blocker) => (
          <BlockerRow key={blocker.operation.id} {...blocker} onLeave={onLeave} />
        ))}
      </Card>
      {hiddenCount > 0 && (
        <Text variant="detail" tone="muted">
          {t('close.moreObstacles', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}
