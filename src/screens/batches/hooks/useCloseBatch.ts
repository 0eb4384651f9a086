import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError, type ApiError } from '@/api/ApiError';
import type { Batch } from '@/api/generated/schema';
import type { OperationSummary } from '@/api/records';
import { showToast } from '@/components';
import { createCloseRequest, listBlockers, parseBlockers } from '@/domain/batch/closeChecks';
import { getToday } from '@/domain/dates';
import { useErrorMessage } from '@/i18n';
import { useOnlineAction, useSubmitMutations } from '@/sync';

import { isDisconnectionError } from '../isDisconnectionError';

export function useCloseBatch(
  batch: Batch,
  operations: readonly OperationSummary[],
  onClosed: () => void,
) {
  const { t } = useTranslation('batches');
  const runOnlineAction = useOnlineAction();
  const submitMutations = useSubmitMutations();
  const describeError = useErrorMessage();
  const [isClosing, setIsClosing] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  const localBlockers = useMemo(() => listBlockers(operations, getToday()), [operations]);
  // The server's date decides, and the device's can differ from it.
  const serverBlockers = parseBlockers(error?.fieldErrors ?? [], operations);
  const blockers = localBlockers.length > 0 ? localBlockers : serverBlockers;

  async function removeBlockers(): Promise<void> {
    const fields = { removeOperationIds: blockers.map(({ operation }) => operation.id) };
    try {
      await submitMutations([{ action: 'update', entity: 'batch', id: batch.id, fields }]);
      showToast(t('operation.removed', { count: blockers.length }));
    } catch (removalError) {
      setError(toApiError(removalError));
    }
  }

  async function closeBatch(): Promise<void> {
    const request = createCloseRequest(batch, operations);
    setIsClosing(true);
    setError(null);
    try {
      await runOnlineAction(({ batches }) => batches.closeBatch(batch.id, request));
      showToast(t('close.done'));
      onClosed();
    } catch (closeError) {
      setError(toApiError(closeError));
    } finally {
      setIsClosing(false);
    }
  }

  function getErrorMessage(): string | null {
    if (!error || error.code === 'batch_not_closable') return null;
    return isDisconnectionError(error) ? t('offline') : describeError(error);
  }

  return {
    blockers,
    removeBlockers,
    errorMessage: getErrorMessage(),
    isClosing,
    closeBatch,
  };
}
