import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportFormat } from '@/api/generated/schema';
import type { BatchesService } from '@/api/services/batchesService';
import { showToast } from '@/components';
import { useSaveFile } from '@/hooks/useSaveFile';
import { useErrorMessage } from '@/i18n';
import { useOnlineAction, usePermissions, useRecord, useSyncEngine } from '@/sync';

import { isDisconnectionError } from '../isDisconnectionError';

type FileKind = ExportFormat | 'history';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const FILE_TYPES: Record<FileKind, { suffix: string; mimeType: string }> = {
  xml: { suffix: '.xml', mimeType: 'application/xml' },
  xlsx: { suffix: '.xlsx', mimeType: XLSX_MIME_TYPE },
  history: { suffix: '-historique.xlsx', mimeType: XLSX_MIME_TYPE },
};

export type BatchFiles = ReturnType<typeof useBatchFiles>;

/** Fetches a file of the batch and saves it. Failures are shown in a toast. */
export function useBatchFiles(batchId: string) {
  const { t } = useTranslation('batches');
  const { canEdit } = usePermissions();
  const batch = useRecord('batch', batchId);
  const { records } = useSyncEngine();
  const runOnlineAction = useOnlineAction();
  const describeError = useErrorMessage();
  const { saveFile } = useSaveFile();
  const [pendingKind, setPendingKind] = useState<FileKind | null>(null);

  function fetchFile(service: BatchesService, kind: FileKind) {
    if (kind === 'history') return service.downloadHistory(batchId);
    return canEdit ? service.exportBatch(batchId, kind) : service.downloadExport(batchId, kind);
  }

  async function saveBatchFile(kind: FileKind): Promise<void> {
    if (pendingKind) return;
    const { suffix, mimeType } = FILE_TYPES[kind];
    setPendingKind(kind);
    try {
      const bytes = await runOnlineAction(({ batches }) => fetchFile(batches, kind));
      // Read after the action, which gives its reference to a batch that was created offline.
      const reference = records.get('batch', batchId)?.reference ?? batchId;
      await saveFile({ name: reference + suffix, mimeType, bytes });
    } catch (error) {
      const offlineMessage = t(kind === 'history' ? 'exports.historyOffline' : 'offline');
      showToast(isDisconnectionError(error) ? offlineMessage : describeError(error), 'error');
    } finally {
      setPendingKind(null);
    }
  }

  // A viewer cannot make the first export, which changes the batch's status.
  const canExport = Boolean(canEdit ? batch?.closedAt : batch?.exportedAt);
  return { canExport, pendingKind, saveBatchFile };
}
