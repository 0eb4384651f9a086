import { useTranslation } from 'react-i18next';

import { ActionMenu, Section, type MenuAction } from '@/components';
import { useFailedMutations } from '@/sync';

import { useFailedEditActions } from '../hooks/useFailedEditActions';

export function FailedEditsHeading() {
  const { t } = useTranslation('sync');
  const failedMutations = useFailedMutations();
  const { canRetry, retryEdits, discardEdits } = useFailedEditActions();
  const retriable = failedMutations.filter(canRetry);

  const retryAll: MenuAction = {
    label: t('failed.retryAll'),
    icon: 'refresh',
    onPress: () => retryEdits(retriable),
  };
  const discardAll: MenuAction = {
    label: t('failed.discardAll'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => void discardEdits(failedMutations),
  };
  const actions = retriable.length > 0 ? [retryAll, discardAll] : [discardAll];

  return (
    <Section
      title={t('failed.title')}
      description={t('failed.description')}
      action={
        failedMutations.length > 1 && <ActionMenu label={t('failed.allEdits')} actions={actions} />
      }
    />
  );
}
