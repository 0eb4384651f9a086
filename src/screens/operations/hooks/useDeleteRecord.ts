import { useTranslation } from 'react-i18next';

import type { EntityName } from '@/api/generated/schema';
import { showToast, useConfirm } from '@/components';
import { useErrorMessage } from '@/i18n';
import { useSubmitMutations, type MutationInput } from '@/sync';

interface DeletionTexts {
  title: string;
  message: string;
  toast: string;
}

/** Returns a function that asks, deletes and reports. It resolves to whether the record is gone. */
export function useDeleteRecord(entity: EntityName) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const submitMutations = useSubmitMutations();
  const describeError = useErrorMessage();

  return async (id: string, { title, message, toast }: DeletionTexts): Promise<boolean> => {
    const confirmLabel = t('actions.delete');
    if (!(await confirm({ title, message, confirmLabel, isDestructive: true }))) return false;
    try {
      await submitMutations([{ action: 'delete', entity, id } as MutationInput]);
      showToast(toast, 'success');
      return true;
    } catch (error) {
      showToast(describeError(error), 'error');
      return false;
    }
  };
}
