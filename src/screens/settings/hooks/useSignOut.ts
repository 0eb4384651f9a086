import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '@/components';
import { useErrorMessage } from '@/i18n';
import { useSession } from '@/session';
import { useSyncEngine } from '@/sync';

/** Returns a function that asks first, warning of unsent edits, then erases the device's data. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const describeError = useErrorMessage();
  const engine = useSyncEngine();
  const session = useSession();

  return async () => {
    const { pendingCount, failedCount } = engine.getStatus();
    const count = pendingCount + failedCount;
    const hasUnsentEdits = count > 0;
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: hasUnsentEdits ? t('signOut.unsentMessage', { count }) : t('signOut.message'),
      confirmLabel: t(hasUnsentEdits ? 'signOut.discard' : 'signOut.action'),
      isDestructive: hasUnsentEdits,
    });
    if (!isConfirmed) return;
    try {
      await engine.clearLocalData();
      await session.signOut('requested');
    } catch {
      showToast(describeError('storage_failed'), 'error');
    }
  };
}
