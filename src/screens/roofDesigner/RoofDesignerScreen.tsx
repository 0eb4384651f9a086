import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingRecordScreen, Screen, Spinner } from '@/components';
import type { ScreenProps } from '@/navigation/types';
import { usePermissions, useRecord, useSyncStatusField } from '@/sync';

import { useStoredDraft } from './hooks/useDraftStorage';
import { Workspace } from './Workspace';

export function RoofDesignerScreen({ route }: ScreenProps<'RoofDesigner'>) {
  const { t } = useTranslation('roofDesigner');
  const { projectId } = route.params;
  const project = useRecord('project', projectId);
  const { canEdit } = usePermissions();
  const isDownloading = useSyncStatusField('isDownloading');
  const storedDraft = useStoredDraft(projectId);

  // During the first download, a roof that has not arrived yet would look like an empty one.
  if (isDownloading || storedDraft.isLoading) {
    return (
      <Screen title={t('title')}>
        <View style={styles.loading}>
          <Spinner />
        </View>
      </Screen>
    );
  }
  if (!project) return <MissingRecordScreen title={t('title')} />;
  return (
    <Workspace
      key={`${projectId}-${canEdit}`}
      project={project}
      canEdit={canEdit}
      initialDraft={canEdit ? storedDraft.draft : null}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
