import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OperationSummary, UpdateFields } from '@/api/records';
import { useConfirm, type MenuAction } from '@/components';
import { canFileOperation } from '@/domain/batch/filing';
import { createResubmissionFields } from '@/domain/batch/rejection';
import { createId, usePermissions, useRecord, useSyncEngine } from '@/sync';

import { FileOperationDialog } from '../dialogs/FileOperationDialog';
import { RejectOperationDialog } from '../dialogs/RejectDialogs';
import { useSubmitWithToast } from './useSubmitWithToast';

function useOperationCommands() {
  const { t } = useTranslation(['batches', 'pipeline']);
  const navigation = useNavigation();
  const { records } = useSyncEngine();
  const confirm = useConfirm();
  const submitWithToast = useSubmitWithToast();

  function updateOperation(id: string, fields: UpdateFields<'operation'>, message: string) {
    return submitWithToast({ action: 'update', entity: 'operation', id, fields }, message);
  }

  function findResubmission({ id, projectId }: OperationSummary) {
    return records.list('operation', { projectId, resubmittedFromId: id })[0];
  }

  async function undoRejection(operation: OperationSummary) {
    const label = t('rejection.undo');
    const question = {
      title: label,
      message: t('rejection.undoResubmittedMessage'),
      confirmLabel: label,
    };
    if (findResubmission(operation) && !(await confirm(question))) return;
    await updateOperation(
      operation.id,
      { isRejected: false, rejectionReason: null },
      t('rejection.undone'),
    );
  }

  /** Opens the linked copy, which it creates only once. */
  async function resubmit(operation: OperationSummary) {
    let id = findResubmission(operation)?.id;
    if (!id) {
      id = createId();
      const fields = createResubmissionFields(operation);
      const creation = { action: 'create', entity: 'operation', id, fields } as const;
      if (!(await submitWithToast(creation, t('rejection.resubmitted')))) return;
    }
    const params = { projectId: operation.projectId, operationId: id };
    navigation.dispatch(StackActions.push('OperationEditor', params));
  }

  function withdrawFiling({ id }: OperationSummary) {
    return updateOperation(id, { filedAt: null }, t('pipeline:filing.withdrawn'));
  }

  function removeFromBatch(batchId: string, { id }: OperationSummary) {
    const fields = { removeOperationIds: [id] };
    return submitWithToast(
      { action: 'update', entity: 'batch', id: batchId, fields },
      t('operation.removed', { count: 1 }),
    );
  }

  return { undoRejection, resubmit, withdrawFiling, removeFromBatch };
}

/**
 * The steps that an operation can take next. Render `dialog` outside any list, whose rows are
 * recycled and would take an open form with them.
 */
export function useOperationActions() {
  const { t } = useTranslation(['batches', 'pipeline']);
  const { canEdit } = usePermissions();
  const { records } = useSyncEngine();
  const commands = useOperationCommands();
  const [request, setRequest] = useState<{ kind: 'file' | 'reject'; id: string } | null>(null);
  const target = useRecord('operation', request?.id);

  function listRejectedActions(operation: OperationSummary): MenuAction[] {
    return [
      {
        label: t('rejection.resubmit'),
        icon: 'file-refresh-outline',
        onPress: () => commands.resubmit(operation),
      },
      {
        label: t('rejection.undo'),
        icon: 'undo',
        onPress: () => commands.undoRejection(operation),
      },
    ];
  }

  function listProgressActions(operation: OperationSummary): MenuAction[] {
    const { id, batchId, filedAt } = operation;
    if (batchId !== null) {
      if (records.get('batch', batchId)?.status !== 'open') return [];
      const onPress = () => commands.removeFromBatch(batchId, operation);
      return [{ label: t('operation.remove'), icon: 'playlist-remove', onPress }];
    }
    if (filedAt !== null) {
      const onPress = () => commands.withdrawFiling(operation);
      return [{ label: t('pipeline:filing.withdraw'), icon: 'undo', onPress }];
    }
    if (!canFileOperation(operation)) return [];
    const onPress = () => setRequest({ kind: 'file', id });
    return [{ label: t('pipeline:filing.action'), icon: 'send-outline', onPress }];
  }

  function listActions(operation: OperationSummary): MenuAction[] {
    if (!canEdit) return [];
    if (operation.isRejected) return listRejectedActions(operation);
    const rejectAction: MenuAction = {
      label: t('rejection.action'),
      icon: 'close-octagon-outline',
      isDestructive: true,
      onPress: () => setRequest({ kind: 'reject', id: operation.id }),
    };
    return [...listProgressActions(operation), rejectAction];
  }

  const ActionDialog = request?.kind === 'file' ? FileOperationDialog : RejectOperationDialog;
  return {
    listActions,
    dialog: target && <ActionDialog operation={target} onClose={() => setRequest(null)} />,
  };
}
