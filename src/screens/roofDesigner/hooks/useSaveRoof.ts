import { useNavigation, StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useErrorMessage } from '@/i18n';
import { useSubmitMutations } from '@/sync';

import type { Designer } from './useDesigner';

/** Saves every change in one submission, then returns to the Solar tab. */
export function useSaveRoof(projectId: string, { editor, sketch }: Designer) {
  const { t } = useTranslation(['roofDesigner', 'common']);
  const navigation = useNavigation();
  const submitMutations = useSubmitMutations();
  const describeError = useErrorMessage();
  const hasUnsavedWork = editor.isDirty || sketch !== null;
  const leave = useUnsavedChangesGuard(hasUnsavedWork, { onDiscard: editor.removeDraft });
  const [isSaving, setIsSaving] = useState(false);

  async function save() {
    if (isSaving) return;
    if (sketch) {
      showToast(t('unfinishedSketch'), 'info');
      return;
    }
    if (editor.activeInput?.isValid === false) {
      showToast(t('common:form.hasErrors'), 'error');
      return;
    }
    setIsSaving(true);
    try {
      if (editor.isDirty) await submitMutations(editor.mutations);
    } catch (error) {
      showToast(describeError(error), 'error');
      setIsSaving(false);
      return;
    }
    editor.removeDraft();
    if (editor.isDirty) showToast(t('saved'), 'success');
    leave(() =>
      navigation.dispatch(StackActions.popTo('ProjectDetail', { projectId, tab: 'solar' })),
    );
  }

  return { save, isSaving };
}
