import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useServices } from '@/platform/services';
import { registerPasskey, useAccountAction, useAccountQuery } from '@/session';

export function usePasskeys() {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const services = useServices();
  const query = useAccountQuery();

  const creation = useAccountAction(async () => {
    if (!(await registerPasskey(services))) return;
    await query.refetch();
    showToast(t('created'), 'success');
  });

  const removal = useAccountAction(async (id: string) => {
    creation.reset();
    await services.apiClient.accounts.deletePasskey(id).finally(query.refetch);
    showToast(t('removed'), 'success');
  });

  return {
    query,
    isCreating: creation.isPending,
    actionError: creation.error ?? removal.error,
    removePasskey: removal.mutate,
    createPasskey() {
      removal.reset();
      creation.mutate();
    },
  };
}
