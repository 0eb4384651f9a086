import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '@/components';
import { useErrorMessage } from '@/i18n';
import { usePermissions, useSyncEngine, type FailedMutation } from '@/sync';

function listMutationIds(failedMutations: readonly FailedMutation[]): string[] {
  return failedMutations.map(({ mutation }) => mutation.id);
}

export function useFailedEditActions() {
  const { t } = useTranslation('sync');
  const describeError = useErrorMessage();
  const confirm = useConfirm();
  const engine = useSyncEngine();
  const { canEdit } = usePermissions();
  const showError = (error: unknown) => showToast(describeError(error), 'error');

  /** A batch never reopens, so an edit that its closure refused cannot succeed later. */
  function canRetry({ failure }: FailedMutation): boolean {
    return canEdit && failure.code !== 'batch_closed';
  }

  function retryEdits(failedMutations: readonly FailedMutation[]): void {
    engine.retryFailedMutations(listMutationIds(failedMutations)).catch(showError);
  }

  async function discardEdits(failedMutations: readonly FailedMutation[]): Promise<void> {
    const isConfirmed = await confirm({
      title: t('failed.discardTitle', { count: failedMutations.length }),
      message: t('failed.discardMessage'),
      confirmLabel: t('failed.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await engine.discardFailedMutations(listMutationIds(failedMutations)).catch(showError);
  }

  return { canRetry, retryEdits, discardEdits };
}
