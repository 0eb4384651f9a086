import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '@/components';
import { useServices } from '@/platform/services';
import type { FileContent } from '@/platform/types';

/** Both functions tell the user the outcome themselves, and never reject. */
export function useSaveFile() {
  const { t } = useTranslation();
  const { fileSaver, shareSheet } = useServices();
  const confirm = useConfirm();

  async function shareFile(file: FileContent): Promise<void> {
    try {
      await shareSheet.shareFile(file);
    } catch {
      showToast(t('files.shareFailed'), 'error');
    }
  }

  async function offerSharing(file: FileContent): Promise<void> {
    const isAccepted = await confirm({
      title: t('files.shareInsteadTitle'),
      message: t('files.shareInsteadMessage', { name: file.name }),
      confirmLabel: t('actions.share'),
    });
    if (isAccepted) await shareFile(file);
  }

  async function saveFile(file: FileContent): Promise<void> {
    try {
      const outcome = await fileSaver.saveFile(file);
      if (outcome === 'saved') showToast(t('files.saved', { name: file.name }));
      if (outcome === 'refused') await offerSharing(file);
    } catch {
      showToast(t('files.failed'), 'error');
    }
  }

  return { saveFile, shareFile };
}
