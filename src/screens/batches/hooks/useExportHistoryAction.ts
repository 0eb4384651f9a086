import { useTranslation } from 'react-i18next';

import type { HeaderAction } from '@/components';

import { useBatchFiles } from './useBatchFiles';

/** The header action that saves the audit entries of a batch as XLSX. */
export function useExportHistoryAction(batchId: string): HeaderAction {
  const { t } = useTranslation('batches');
  const { pendingKind, saveBatchFile } = useBatchFiles(batchId);
  return {
    label: t('exports.history'),
    icon: 'file-table-outline',
    isPrimary: true,
    isLoading: pendingKind === 'history',
    onPress: () => saveBatchFile('history'),
  };
}
