import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/api/generated/schema';
import { showToast, useConfirm } from '@/components';
import { getClientFullName } from '@/domain/projects';
import { useErrorMessage } from '@/i18n';
import { useSubmitMutations, useSyncEngine } from '@/sync';

/** Returns a function that asks, then deletes `project`, or explains which batch prevents it. */
export function useDeleteProject(project: Project) {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const describeError = useErrorMessage();
  const submitMutations = useSubmitMutations();
  const { records } = useSyncEngine();

  async function explainLock(batchId: string) {
    const opensBatch = await confirm({
      title: t('delete.blockedTitle'),
      message: t('delete.blockedMessage'),
      confirmLabel: t('delete.openBatch'),
      cancelLabel: t('common:actions.close'),
    });
    if (opensBatch) navigation.navigate('BatchDetail', { batchId });
  }

  return async () => {
    const operations = records.list('operation', { projectId: project.id });
    const closedBatch = operations
      .map(({ batchId }) => (batchId ? records.get('batch', batchId) : undefined))
      .find((batch) => batch && batch.status !== 'open');
    if (closedBatch) return explainLock(closedBatch.id);

    const isConfirmed = await confirm({
      title: t('delete.title', { name: getClientFullName(project) }),
      message: t('delete.message', { count: operations.length }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the screen from announcing that its project is missing.
    navigation.goBack();
    try {
      await submitMutations([{ action: 'delete', entity: 'project', id: project.id }]);
      showToast(t('delete.done'));
    } catch (error) {
      showToast(describeError(error), 'error');
    }
  };
}
