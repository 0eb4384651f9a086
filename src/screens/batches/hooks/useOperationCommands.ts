import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OperationSummary, UpdateFields } from '@/api/records';
import { useConfirm } from '@/components';
import { createGrantCopyFields, createResubmissionFields } from '@/domain/batch/rejection';
import { createId, useSyncEngine, type MutationInput } from '@/sync';

import { useSubmitWithToast } from './useSubmitWithToast';

/** The edits of an operation that need no form. */
export function useOperationCommands() {
  const { t } = useTranslation(['batches', 'pipeline']);
  const navigation = useNavigation();
  const { records } = useSyncEngine();
  const confirm = useConfirm();
  const submitWithToast = useSubmitWithToast();

  function updateOperation(id: string, fields: UpdateFields<'operation'>, message: string) {
    return submitWithToast([{ action: 'update', entity: 'operation', id, fields }], message);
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

  function listResubmissionMutations(operation: OperationSummary, copyId: string): MutationInput[] {
    const batch = operation.batchId ? records.get('batch', operation.batchId) : undefined;
    const fields = createResubmissionFields(operation, batch);
    const grants = records.list('grantApplication', { operationId: operation.id });
    return [
      { action: 'create', entity: 'operation', id: copyId, fields },
      ...grants.map((grant): MutationInput => ({
        action: 'create',
        entity: 'grantApplication',
        id: createId(),
        fields: createGrantCopyFields(grant, copyId),
      })),
    ];
  }

  /** Opens the linked copy, which it creates only once. */
  async function resubmit(operation: OperationSummary) {
    let id = findResubmission(operation)?.id;
    if (!id) {
      id = createId();
      const mutations = listResubmissionMutations(operation, id);
      if (!(await submitWithToast(mutations, t('rejection.resubmitted')))) return;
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
      [{ action: 'update', entity: 'batch', id: batchId, fields }],
      t('operation.removed', { count: 1 }),
    );
  }

  return { undoRejection, resubmit, withdrawFiling, removeFromBatch };
}
