import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Batch } from '@/api/generated/schema';
import { useConfirm, type MenuAction } from '@/components';
import { usePermissions } from '@/sync';

import type { BatchDialogName } from '../dialogs/BatchDialog';
import { useBatchLabels } from './useBatchLabels';
import { useSubmitWithToast } from './useSubmitWithToast';

/** The less frequent actions of Batch Detail. */
export function useBatchMenu(
  batch: Batch,
  openDialog: (name: BatchDialogName) => void,
): MenuAction[] {
  const { t } = useTranslation(['batches', 'common']);
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  const confirm = useConfirm();
  const submitWithToast = useSubmitWithToast();
  const { title } = useBatchLabels(batch);
  const target = { entity: 'batch', id: batch.id } as const;

  async function deleteBatch() {
    const isConfirmed = await confirm({
      title: t('detail.deleteTitle', { name: title }),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await submitWithToast([{ ...target, action: 'delete' }], t('detail.deleted')))
    ) {
      navigation.goBack();
    }
  }

  async function undoValidation() {
    const label = t('validation.undo');
    if (
      !(await confirm({ title: label, message: t('validation.undoMessage'), confirmLabel: label }))
    )
      return;
    const fields = { validatedAt: null, registryReference: null };
    await submitWithToast([{ ...target, action: 'update', fields }], t('common:saved'));
  }

  if (!canEdit) return [];
  const rejectAction: MenuAction = {
    label: t('rejection.several'),
    icon: 'close-octagon-outline',
    disabled: batch.operationCount === 0,
    onPress: () => openDialog('reject'),
  };
  if (batch.status === 'open') {
    return [
      { label: t('detail.rename'), icon: 'pencil-outline', onPress: () => openDialog('rename') },
      rejectAction,
      {
        label: t('detail.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: deleteBatch,
      },
    ];
  }
  if (batch.validatedAt === null) return [rejectAction];
  return [
    rejectAction,
    { label: t('validation.edit'), icon: 'pencil-outline', onPress: () => openDialog('validate') },
    { label: t('validation.undo'), icon: 'undo', onPress: undoValidation },
  ];
}
