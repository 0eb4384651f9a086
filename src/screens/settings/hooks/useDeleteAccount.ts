import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '@/components';
import { useErrorMessage } from '@/i18n';
import { useServices } from '@/platform/services';
import { useAccountAction, useSession } from '@/session';
import type { SyncEngine } from '@/sync';

/** Deletes the account once the user has confirmed `message`. A member passes their `engine`. */
export function useDeleteAccount(message: string, engine?: SyncEngine) {
  const { t } = useTranslation('settings');
  const { accounts } = useServices().apiClient;
  const confirm = useConfirm();
  const describeError = useErrorMessage();
  const session = useSession();
  const { mutate, isPending } = useAccountAction(
    async () => {
      // Unsent edits belong to the organisation, and a queued promotion may be the hand-over.
      await engine?.synchronise();
      await accounts.deleteAccount();
      await engine?.clearLocalData();
      await session.signOut('account_deleted');
    },
    { onError: (error) => showToast(describeError(error), 'error') },
  );

  async function start() {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message,
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { start, isPending };
}
