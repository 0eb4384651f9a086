import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '@/components';
import { MAX_LOGO_BYTE_COUNT } from '@/domain/accounts';
import { useErrorMessage } from '@/i18n';
import { useServices } from '@/platform/services';
import { useAccountAction } from '@/session';
import { useOnlineAction, useOrganisation } from '@/sync';

export function useLogoActions() {
  const { t } = useTranslation('settings');
  const { filePicker } = useServices();
  const { name } = useOrganisation();
  const confirm = useConfirm();
  const describeError = useErrorMessage();
  const runOnlineAction = useOnlineAction();
  const onError = (error: unknown) => showToast(describeError(error), 'error');

  const upload = useAccountAction(
    async () => {
      const [file] = await filePicker.pickFiles({
        mimeTypes: ['image/png', 'image/jpeg'],
        allowsMultiple: false,
      });
      if (!file) return;
      if (file.byteCount > MAX_LOGO_BYTE_COUNT) return onError('logo_too_large');
      await runOnlineAction(({ accounts }) => accounts.uploadLogo(file));
      showToast(t('logo.saved'), 'success');
    },
    { onError },
  );

  const removal = useAccountAction(
    async () => {
      const isConfirmed = await confirm({
        title: t('logo.removeTitle'),
        message: t('logo.removeMessage', { name }),
        confirmLabel: t('logo.remove'),
        isDestructive: true,
      });
      if (isConfirmed) await runOnlineAction(({ accounts }) => accounts.deleteLogo());
    },
    { onError },
  );

  return { upload, removal };
}
