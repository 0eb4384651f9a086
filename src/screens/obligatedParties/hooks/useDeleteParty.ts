import { useTranslation } from 'react-i18next';

import type { ObligatedParty } from '@/api/generated/schema';
import { showToast, useConfirm } from '@/components';
import { useSubmitWithToast } from '@/screens/batches/hooks/useSubmitWithToast';
import { useSyncEngine } from '@/sync';

/** Returns a function that asks first, and resolves to whether the party was deleted. */
export function useDeleteParty() {
  const { t } = useTranslation(['obligatedParties', 'common']);
  const { records } = useSyncEngine();
  const confirm = useConfirm();
  const submitWithToast = useSubmitWithToast();

  return async ({ id, name }: ObligatedParty): Promise<boolean> => {
    const filter = { obligatedPartyId: id };
    if (records.list('batch', filter).length + records.list('operation', filter).length > 0) {
      showToast(t('inUse', { name }), 'error');
      return false;
    }
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return submitWithToast(
      [{ action: 'delete', entity: 'obligatedParty', id }],
      t('deleted', { name }),
    );
  };
}
