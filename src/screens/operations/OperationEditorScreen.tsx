import { useTranslation } from 'react-i18next';

import type { Project } from '@/api/generated/schema';
import type { OperationSummary } from '@/api/records';
import {
  Form,
  MissingRecordScreen,
  Screen,
  ScrollContent,
  showToast,
  SkeletonList,
  TwoPaneLayout,
  type MenuAction,
} from '@/components';
import { RefusedEditBanner } from '@/components/sync/RefusedEditBanner';
import { getClientFullName } from '@/domain/projects';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/types';
import { OperationCaseSection } from '@/screens/pipeline/sections/OperationCaseSection';
import { usePermissions, useRecord, useSyncStatusField } from '@/sync';

import { useDeleteRecord } from './hooks/useDeleteRecord';
import { useDisplayedResult, useIsLocked } from './hooks/useDisplayedResult';
import { useOperationForm } from './hooks/useOperationForm';
import { useOperationPrices } from './hooks/useOperationPrices';
import { LockedBanner } from './sections/LockedBanner';
import { OperationFields } from './sections/OperationFields';
import { ResultPanel } from './sections/ResultPanel';
import { ResultSummary } from './sections/ResultSummary';

export function OperationEditorScreen({ route }: ScreenProps<'OperationEditor'>) {
  const { projectId, operationId } = route.params;
  const { t } = useTranslation('operations');
  const isDownloading = useSyncStatusField('isDownloading');
  const project = useRecord('project', projectId);
  const operation = useRecord('operation', operationId);
  const isLocked = useIsLocked(operation);

  if (project && (operation || !operationId)) {
    // A closure remounts the form, so that it shows the frozen values rather than unsaved ones.
    const key = `${operationId} ${isLocked}`;
    return <OperationEditor key={key} {...{ project, operation, isLocked }} />;
  }
  if (!isDownloading) return <MissingRecordScreen title={t('editor.title')} />;
  return (
    <Screen title={t('editor.title')}>
      <ScrollContent>
        <SkeletonList hasPadding={false} />
      </ScrollContent>
    </Screen>
  );
}

interface OperationEditorProps {
  project: Project;
  operation: OperationSummary | undefined;
  isLocked: boolean;
}

function OperationEditor({ project, operation, isLocked }: OperationEditorProps) {
  const { t } = useTranslation(['operations', 'common']);
  const deleteOperation = useDeleteRecord('operation');
  const batch = useRecord('batch', operation?.batchId);
  const isEditable = usePermissions().canEdit && !isLocked;
  const editor = useOperationForm({
    project,
    operation,
    onSaved(isEligible) {
      showToast(t(isEligible ? 'editor.saved' : 'editor.savedAsDraft'), 'success');
      leave();
    },
  });
  const { form, draft } = editor;
  const leave = useUnsavedChangesGuard(form.isDirty && isEditable);
  const displayed = useDisplayedResult(editor.evaluation, operation);
  const { party, prices } = useOperationPrices({ ...draft, batchId: operation?.batchId ?? null });
  const client = getClientFullName(project);

  function createDeleteAction({ id, sheetCode }: OperationSummary): MenuAction {
    const texts = {
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage', { code: sheetCode, client }),
      toast: t('editor.deleted'),
    };
    return {
      label: t('editor.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: async () => {
        if (await deleteOperation(id, texts)) leave();
      },
    };
  }

  return (
    <Screen
      title={operation ? operation.sheetCode : t('editor.newTitle')}
      subtitle={operation?.reference ? `${client} · ${operation.reference}` : client}
      menuActions={operation && isEditable ? [createDeleteAction(operation)] : []}
      submitAction={isEditable ? { onPress: form.submit, isLoading: form.isSubmitting } : undefined}
    >
      <TwoPaneLayout
        summaryLabel={t('eligibility.summaryLabel')}
        summary={<ResultSummary displayed={displayed} />}
        aside={<ResultPanel {...{ displayed, prices, isEditable }} projectId={project.id} />}
      >
        {operation && <RefusedEditBanner entity="operation" id={operation.id} />}
        {isLocked && batch && <LockedBanner batch={batch} />}
        <Form form={form} disabled={!isEditable}>
          <OperationFields {...{ editor, operation, party, isEditable }} />
        </Form>
        {operation && (
          <OperationCaseSection operationId={operation.id} hasUnsavedChanges={form.isDirty} />
        )}
      </TwoPaneLayout>
    </Screen>
  );
}
