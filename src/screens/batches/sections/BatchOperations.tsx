import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Batch } from '@/api/generated/schema';
import type { OperationSummary } from '@/api/records';
import {
  Banner,
  Button,
  EmptyState,
  Row,
  SearchBar,
  SkeletonList,
  StatusChip,
  Tag,
  Text,
  VirtualList,
} from '@/components';
import { getCloseObstacle, listBlockers } from '@/domain/batch/closeChecks';
import { sortByReference } from '@/domain/batch/ordering';
import { getToday } from '@/domain/dates';
import { useFormat } from '@/i18n';
import { usePermissions, useSyncEngine } from '@/sync';

import { SnapshotDialog } from '../dialogs/SnapshotDialog';
import { useOperationActions } from '../hooks/useOperationActions';
import { useOperationSearch } from '../hooks/useOperationSearch';
import { useSnapshots } from '../hooks/useSnapshots';
import { NoMatchingOperations } from './Filters';
import { OperationCard } from './OperationCard';

interface BatchOperationsProps {
  batch: Batch;
  operations: readonly OperationSummary[];
  /** Scrolls with the list, above it. */
  header: ReactNode;
  hasAside: boolean;
}

const MIN_SEARCHABLE_COUNT = 6;

function MemberTag({ operation, isOpen }: { operation: OperationSummary; isOpen: boolean }) {
  const { t } = useTranslation('batches');
  if (operation.isRejected) return <StatusChip kind="operation" status="rejected" />;
  const obstacle = isOpen ? getCloseObstacle(operation, getToday()) : null;
  // Every row shows a passed deadline by itself.
  if (obstacle === null || obstacle === 'filing_deadline_passed') return null;
  return <Tag tone="error" icon="alert-circle-outline" label={t(`obstacles.${obstacle}`)} />;
}

function ListHeading({ batch }: { batch: Batch }) {
  const { t } = useTranslation('batches');
  const format = useFormat();
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  return (
    <Row justify="space-between" gap="sm" wrap>
      <Text variant="heading" role="heading">
        {t('operationCount', { count: batch.operationCount })}
      </Text>
      {batch.closedAt !== null && (
        <Tag
          icon="lock-outline"
          label={t('detail.locked', { date: format.date(batch.closedAt) })}
        />
      )}
      {batch.closedAt === null && canEdit && (
        <Button
          variant="text"
          icon="plus"
          label={t('detail.addOperations')}
          onPress={() => navigation.navigate('AddBatchOperations', { batchId: batch.id })}
        />
      )}
    </Row>
  );
}

function NoMembers({ batch }: { batch: Batch }) {
  const { t } = useTranslation('batches');
  // The batch's record can arrive before those of its operations.
  if (batch.operationCount > 0) return <SkeletonList />;
  return (
    <EmptyState
      isCompact
      illustration="documents"
      title={t('detail.emptyTitle')}
      message={t('detail.emptyMessage')}
    />
  );
}

export function BatchOperations({ batch, operations, header, hasAside }: BatchOperationsProps) {
  const { t } = useTranslation('batches');
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { listActions, dialog } = useOperationActions();
  const [query, setQuery] = useState('');
  const [inspectedId, setInspectedId] = useState<string | null>(null);
  const isOpen = batch.status === 'open';

  const sortedOperations = useMemo(() => sortByReference(operations), [operations]);
  const snapshots = useSnapshots(batch.id, operations, !isOpen && query !== '');
  const visibleOperations = useOperationSearch(sortedOperations, query, snapshots);
  const blockerCount = useMemo(
    () => (isOpen ? listBlockers(operations, getToday()).length : 0),
    [isOpen, operations],
  );
  const inspectedOperation = operations.find(({ id }) => id === inspectedId);

  function openOperation({ id, projectId }: OperationSummary) {
    if (isOpen) navigation.navigate('OperationEditor', { projectId, operationId: id });
    else setInspectedId(id);
  }

  return (
    <>
      <VirtualList
        data={visibleOperations}
        gap="sm"
        onRefresh={() => engine.synchronise()}
        renderItem={(operation) => (
          <OperationCard
            operation={operation}
            readsSnapshot={!isOpen}
            hasAside={hasAside}
            actions={listActions(operation)}
            tags={<MemberTag operation={operation} isOpen={isOpen} />}
            onPress={() => openOperation(operation)}
          />
        )}
        header={
          <>
            {header}
            <ListHeading batch={batch} />
            {blockerCount > 0 && (
              <Banner tone="warning" message={t('detail.blocked', { count: blockerCount })} />
            )}
            {(operations.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
              <SearchBar value={query} onChangeText={setQuery} placeholder={t('filters.search')} />
            )}
          </>
        }
        empty={
          operations.length > 0 ? (
            <NoMatchingOperations onClear={() => setQuery('')} />
          ) : (
            <NoMembers batch={batch} />
          )
        }
      />
      {dialog}
      {inspectedOperation && (
        <SnapshotDialog operation={inspectedOperation} onClose={() => setInspectedId(null)} />
      )}
    </>
  );
}
