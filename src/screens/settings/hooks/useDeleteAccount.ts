import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '@/components';
import { useErrorMessage } from '@/i18n';
import { useServices } from '@/platform/services';
import { useAccountAction, useSession } from '@/session';

/** Deletes the account once the user has confirmed `message`. A member passes `clearLocalData`. */
export function useDeleteAccount(message: string, clearLocalData?: () => Promise<void>) {
  const { t } = useTranslation('settings');
  const { accounts } = useServices().apiClient;
  const confirm = useConfirm();
  const describeError = useErrorMessage();
  const session = useSession();
  const { mutate, isPending } = useAccountAction(
    async () => {
      await accounts.deleteAccount();
      await clearLocalData?.();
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
