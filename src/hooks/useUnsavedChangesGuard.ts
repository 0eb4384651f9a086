import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/overlays/Confirm';

/** Returns a function that asks whether to discard typed values. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is left with unsaved changes, by any button or gesture. Returns a function
 * that leaves without asking, for use after a save. By default it goes back.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  { onDiscard }: { onDiscard?(): void } = {},
) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaving = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeaving.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(
    (navigate: () => void = navigation.goBack) => {
      isLeaving.current = true;
      navigate();
      isLeaving.current = false;
    },
    [navigation],
  );
}
