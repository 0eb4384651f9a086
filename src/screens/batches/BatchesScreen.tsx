import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FilterChips,
  getStatusColor,
  Row,
  Screen,
  ScrollContent,
  SearchBar,
  SkeletonList,
  Stack,
  VirtualList,
} from '@/components';
import { DownloadBanner } from '@/components/sync/DownloadBanner';
import { BATCH_STATUSES } from '@/domain/batch/status';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { ScreenProps } from '@/navigation/types';
import { usePermissions, useSyncEngine, useSyncStatusField } from '@/sync';

import { useBatchList } from './hooks/useBatchList';
import { BatchCard } from './sections/BatchCard';
import { PartyFilter } from './sections/Filters';

type BatchListState = ReturnType<typeof useBatchList>;

function BatchFilters({ filter, updateFilter, countWithStatus }: BatchListState) {
  const { t } = useTranslation(['batches', 'common']);
  const { isPhone } = useBreakpoint();
  const searchBar = (
    <SearchBar
      value={filter.query}
      onChangeText={(query) => updateFilter({ query })}
      placeholder={t('list.search')}
    />
  );
  return (
    <>
      {isPhone && searchBar}
      <Row>
        {!isPhone && <Stack fill>{searchBar}</Stack>}
        <PartyFilter
          value={filter.obligatedPartyId}
          onChange={(obligatedPartyId) => updateFilter({ obligatedPartyId })}
        />
      </Row>
      <FilterChips
        label={t('list.statusFilter')}
        options={BATCH_STATUSES.map((status) => ({
          value: status,
          label: t(`common:status.batch.${status}`),
          count: countWithStatus(status),
          color: getStatusColor('batch', status),
        }))}
        value={filter.status}
        onChange={(status) => updateFilter({ status })}
      />
    </>
  );
}

function NoBatches({ onCreate }: { onCreate(): void }) {
  const { t } = useTranslation('batches');
  const { canEdit } = usePermissions();
  if (useSyncStatusField('isDownloading')) return <SkeletonList />;
  return (
    <ScrollContent>
      <EmptyState
        illustration="documents"
        title={t('list.emptyTitle')}
        message={t(canEdit ? 'list.emptyMessage' : 'list.viewerEmptyMessage')}
        action={canEdit ? { label: t('list.emptyAction'), onPress: onCreate } : undefined}
      />
    </ScrollContent>
  );
}

export function BatchesScreen({ navigation }: ScreenProps<'Batches'>) {
  const { t } = useTranslation(['batches', 'common']);
  const { canEdit } = usePermissions();
  const engine = useSyncEngine();
  const list = useBatchList();
  const openNewBatch = () => navigation.navigate('NewBatch');

  return (
    <Screen
      title={t('list.title')}
      subtitle={list.totalCount > 0 ? t('list.count', { count: list.totalCount }) : undefined}
      actions={
        canEdit
          ? [{ label: t('list.create'), icon: 'plus', isPrimary: true, onPress: openNewBatch }]
          : []
      }
    >
      {list.totalCount === 0 ? (
        <NoBatches onCreate={openNewBatch} />
      ) : (
        <VirtualList
          data={list.batches}
          renderItem={(batch) => <BatchCard batch={batch} />}
          maxColumnCount={2}
          onRefresh={() => engine.synchronise()}
          header={
            <>
              <DownloadBanner />
              <BatchFilters {...list} />
            </>
          }
          empty={
            <EmptyState
              illustration="search"
              title={t('list.noMatchTitle')}
              message={t('list.noMatchMessage')}
              action={{
                label: t('common:actions.clearFilters'),
                variant: 'secondary',
                onPress: list.clearFilter,
              }}
            />
          }
        />
      )}
    </Screen>
  );
}
