import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/i18n';
import type { FailedMutation } from '@/sync';

/** Returns a function that explains a refusal, which reaches the user long after the edit. */
export function useFailureMessage(): (failed: FailedMutation) => string {
  const { t } = useTranslation('sync');
  const describeError = useErrorMessage();
  return ({ mutation, failure }) => {
    if (failure.code === 'batch_closed') return t('failed.batchClosed');
    const isRecordMissing = failure.code === 'not_found' && failure.fieldErrors.length === 0;
    if (isRecordMissing && mutation.action === 'update') return t('failed.recordDeleted');
    return describeError(failure);
  };
}
