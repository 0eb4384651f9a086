import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FilterChips,
  getStatusColor,
  NoMatchState,
  Screen,
  ScrollContent,
  SearchBar,
  SkeletonList,
  VirtualList,
} from '@/components';
import { DownloadBanner } from '@/components/sync/DownloadBanner';
import { PROJECT_STATUSES } from '@/domain/projects';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { usePermissions, useSyncEngine, useSyncStatusField } from '@/sync';

import { useProjectList } from './hooks/useProjectList';
import { ProjectCard } from './sections/ProjectCard';

function ProjectList({ list }: { list: ReturnType<typeof useProjectList> }) {
  const { t } = useTranslation(['projects', 'common']);
  const engine = useSyncEngine();
  const statusOptions = PROJECT_STATUSES.map((status) => ({
    value: status,
    label: t(`common:status.project.${status}`),
    count: list.statusCounts[status],
    color: getStatusColor('project', status),
  }));

  return (
    <VirtualList
      data={list.projects}
      renderItem={(project) => <ProjectCard project={project} />}
      maxColumnCount={2}
      onRefresh={() => engine.synchronise()}
      header={
        <>
          <DownloadBanner />
          <SearchBar
            value={list.query}
            onChangeText={list.setQuery}
            onFocus={list.prepareSearch}
            placeholder={t('list.search')}
          />
          <FilterChips
            label={t('list.statusFilter')}
            options={statusOptions}
            value={list.status}
            onChange={list.setStatus}
          />
        </>
      }
      empty={<NoMatchState title={t('list.noMatchTitle')} onClearFilters={list.clearFilters} />}
    />
  );
}

function NoProjects({ onCreate }: { onCreate(): void }) {
  const { t } = useTranslation('projects');
  const { canEdit } = usePermissions();
  const isDownloading = useSyncStatusField('isDownloading');

  if (isDownloading) return <SkeletonList />;
  return (
    <ScrollContent>
      <EmptyState
        illustration="roof"
        title={t(canEdit ? 'list.emptyTitle' : 'list.viewerEmptyTitle')}
        message={t(canEdit ? 'list.emptyMessage' : 'list.viewerEmptyMessage')}
        action={canEdit ? { label: t('list.emptyAction'), onPress: onCreate } : undefined}
      />
    </ScrollContent>
  );
}

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>) {
  const { t } = useTranslation('projects');
  const format = useFormat();
  const { canEdit } = usePermissions();
  const list = useProjectList();
  const count = list.totalCount;
  const openForm = () => navigation.navigate('ProjectForm', {});

  return (
    <Screen
      title={t('list.title')}
      subtitle={
        count > 0 ? t('list.count', { count, formattedCount: format.number(count) }) : undefined
      }
      actions={
        canEdit
          ? [{ label: t('list.create'), icon: 'plus', isPrimary: true, onPress: openForm }]
          : []
      }
    >
      {count > 0 ? <ProjectList list={list} /> : <NoProjects onCreate={openForm} />}
    </Screen>
  );
}
