import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, type HeaderAction } from '@/components';
import { useSaveFile } from '@/hooks/useSaveFile';
import { useErrorMessage } from '@/i18n';
import { useOnlineAction, useRecord } from '@/sync';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The header action that saves a batch's history as a workbook. There is none without a batch. */
export function useHistoryExport(batchId: string | undefined): HeaderAction[] {
  const { t } = useTranslation('audit');
  const batch = useRecord('batch', batchId);
  const runOnline = useOnlineAction();
  const { saveFile } = useSaveFile();
  const describeError = useErrorMessage();
  const [isLoading, setIsLoading] = useState(false);
  if (!batch) return [];

  const exportHistory = async () => {
    setIsLoading(true);
    try {
      const bytes = await runOnline(({ batches }) => batches.downloadHistory(batch.id));
      await saveFile({
        name: `${batch.reference ?? 'lot'}-historique.xlsx`,
        mimeType: XLSX_MIME_TYPE,
        bytes,
      });
    } catch (error) {
      showToast(describeError(error), 'error');
    }
    setIsLoading(false);
  };

  return [
    {
      label: t('export'),
      icon: 'tray-arrow-down',
      isPrimary: true,
      isLoading,
      onPress: exportHistory,
    },
  ];
}
