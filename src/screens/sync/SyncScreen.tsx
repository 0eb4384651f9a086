import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Screen, Section, showToast, VirtualList } from '@/components';
import { useErrorMessage } from '@/i18n';
import { useSyncEngine } from '@/sync';

import { useChangeDescriber } from '../audit/hooks/useChangeDescriber';
import { useQueueRows, type QueueRow } from './hooks/useQueueRows';
import { FailedEditCard } from './sections/FailedEditCard';
import { FailedEditsHeading } from './sections/FailedEditsHeading';
import { OfflineContentSection } from './sections/OfflineContentSection';
import { PendingEditCard } from './sections/PendingEditCard';
import { SyncStatusCard } from './sections/SyncStatusCard';

const MAX_CONTENT_WIDTH = 840;

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const describeError = useErrorMessage();
  const engine = useSyncEngine();
  const { rows, identitiesById } = useQueueRows();
  const describer = useChangeDescriber(identitiesById);
  const synchronisation = useMutation({
    mutationFn: () => engine.synchronise(),
    onSuccess: () => showToast(t('synchronised')),
    onError: (error) => showToast(describeError(error), 'error'),
  });

  function renderRow(row: QueueRow) {
    switch (row.type) {
      case 'failedHeading':
        return <FailedEditsHeading />;
      case 'failed':
        return <FailedEditCard failed={row.failed} describer={describer} />;
      case 'pendingHeading':
        return <Section title={t('pending.title')} description={t('pending.description')} />;
      case 'pending':
        return <PendingEditCard pending={row.pending} describer={describer} />;
    }
  }

  return (
    <Screen
      title={t('title')}
      actions={[
        {
          label: t('synchronise'),
          icon: 'sync',
          isPrimary: true,
          isLoading: synchronisation.isPending,
          onPress: () => synchronisation.mutate(),
        },
      ]}
    >
      <VirtualList
        data={rows}
        renderItem={renderRow}
        getItemType={({ type }) => type}
        header={<SyncStatusCard />}
        empty={<OfflineContentSection />}
        maxWidth={MAX_CONTENT_WIDTH}
        onRefresh={() => engine.synchronise()}
      />
    </Screen>
  );
}
