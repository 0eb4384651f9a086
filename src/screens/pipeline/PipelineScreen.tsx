import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScrollContent, SkeletonList } from '@/components';
import { DownloadBanner } from '@/components/sync/DownloadBanner';
import type { ScreenProps } from '@/navigation/types';
import {
  FilterRow,
  MonthAndContractorFilters,
  NoMatchingOperations,
  PartyFilter,
} from '@/screens/batches/sections/Filters';
import { useSyncStatusField } from '@/sync';

import { usePipeline, type PipelineState } from './hooks/usePipeline';
import { ActionCards } from './sections/ActionCards';
import { OperationList } from './sections/OperationList';
import { StatusTabs } from './sections/StatusTabs';

function Dashboard({ pipeline }: { pipeline: PipelineState }) {
  const { t } = useTranslation('pipeline');
  const { operations, filter, updateFilter } = pipeline;
  return (
    <OperationList
      operations={pipeline.listedOperations}
      header={
        <>
          <DownloadBanner />
          <ActionCards />
          <FilterRow>
            <PartyFilter
              value={filter.obligatedPartyId}
              onChange={(obligatedPartyId) => updateFilter({ obligatedPartyId })}
            />
            <MonthAndContractorFilters
              operations={operations}
              filter={filter}
              onChange={updateFilter}
            />
          </FilterRow>
          <StatusTabs pipeline={pipeline} />
        </>
      }
      empty={
        pipeline.isFiltered ? (
          <NoMatchingOperations onClear={pipeline.clearFilter} />
        ) : (
          <EmptyState isCompact illustration="documents" title={t('emptyColumn')} />
        )
      }
    />
  );
}

export function PipelineScreen({ navigation }: ScreenProps<'Pipeline'>) {
  const { t } = useTranslation('pipeline');
  const isDownloading = useSyncStatusField('isDownloading');
  const pipeline = usePipeline();

  function renderContent() {
    if (pipeline.operations.length > 0) return <Dashboard pipeline={pipeline} />;
    if (isDownloading) return <SkeletonList />;
    return (
      <ScrollContent>
        <EmptyState
          illustration="documents"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('emptyAction'), onPress: () => navigation.navigate('Projects') }}
        />
      </ScrollContent>
    );
  }

  return <Screen title={t('title')}>{renderContent()}</Screen>;
}
