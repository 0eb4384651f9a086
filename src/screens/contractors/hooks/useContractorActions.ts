import { useTranslation } from 'react-i18next';

import type { Contractor } from '@/api/generated/schema';
import { showToast, type MenuAction } from '@/components';
import { useErrorMessage } from '@/i18n';
import { useDeleteRecord } from '@/screens/operations/hooks/useDeleteRecord';
import { useOrganisation, usePermissions, useSubmitMutations } from '@/sync';

/** The actions on a contractor that the member's role allows. */
export function useContractorActions({ id, name }: Contractor, onEdit: () => void): MenuAction[] {
  const { t } = useTranslation(['contractors', 'common']);
  const { canEdit, isAdmin } = usePermissions();
  const organisation = useOrganisation();
  const submitMutations = useSubmitMutations();
  const deleteContractor = useDeleteRecord('contractor');
  const describeError = useErrorMessage();
  if (!canEdit) return [];

  function makeDefault() {
    const fields = { defaultContractorId: id };
    submitMutations([{ action: 'update', entity: 'organisation', id: organisation.id, fields }])
      .then(() => showToast(t('common:saved'), 'success'))
      .catch((error: unknown) => showToast(describeError(error), 'error'));
  }

  const deletionTexts = {
    title: t('deleteTitle', { name }),
    message: t('deleteMessage'),
    toast: t('deleted'),
  };
  const defaultAction: MenuAction = {
    label: t('makeDefault'),
    icon: 'star-outline',
    onPress: makeDefault,
  };
  return [
    { label: t('common:actions.edit'), icon: 'pencil-outline', onPress: onEdit },
    ...(isAdmin && organisation.defaultContractorId !== id ? [defaultAction] : []),
    {
      label: t('common:actions.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteContractor(id, deletionTexts),
    },
  ];
}
