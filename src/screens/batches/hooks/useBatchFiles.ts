import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Batch, ExportFormat } from '@/api/generated/schema';
import { EXPORT_MIME_TYPES } from '@/api/services/batchesService';
import { showToast } from '@/components';
import { useSaveFile } from '@/hooks/useSaveFile';
import { useErrorMessage } from '@/i18n';
import { useOnlineAction, usePermissions } from '@/sync';

import { isDisconnectionError } from '../isDisconnectionError';

export type BatchFiles = ReturnType<typeof useBatchFiles>;

/** Fetches an export of the batch and saves it. A failure is shown in a toast. */
export function useBatchFiles(batch: Batch) {
  const { t } = useTranslation('batches');
  const { canEdit } = usePermissions();
  const runOnlineAction = useOnlineAction();
  const describeError = useErrorMessage();
  const { saveFile } = useSaveFile();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);

  async function saveExport(format: ExportFormat): Promise<void> {
    if (pendingFormat) return;
    setPendingFormat(format);
    try {
      const bytes = await runOnlineAction(({ batches }) =>
        canEdit ? batches.exportBatch(batch.id, format) : batches.downloadExport(batch.id, format),
      );
      await saveFile({
        name: `${batch.reference}.${format}`,
        mimeType: EXPORT_MIME_TYPES[format],
        bytes,
      });
    } catch (error) {
      showToast(isDisconnectionError(error) ? t('offline') : describeError(error), 'error');
    } finally {
      setPendingFormat(null);
    }
  }

  // A viewer cannot make the first export, which changes the batch's status.
  const canExport = (canEdit ? batch.closedAt : batch.exportedAt) !== null;
  return { canExport, pendingFormat, saveExport };
}
