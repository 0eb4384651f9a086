import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OperationSummary } from '@/api/records';
import type { MenuAction } from '@/components';
import { canFileOperation } from '@/domain/batch/filing';
import { usePermissions, useRecord, useSyncEngine } from '@/sync';

import { FileOperationDialog } from '../dialogs/FileOperationDialog';
import { RejectOperationDialog } from '../dialogs/RejectDialogs';
import { useOperationCommands } from './useOperationCommands';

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
