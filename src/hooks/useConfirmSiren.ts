import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import { hasValidLuhnChecksum } from '@/domain/input';
import { useFormat } from '@/i18n';

/** Returns a function that resolves to false if `siren` fails its check digit and the user goes back. */
export function useConfirmSiren(): (siren: string | null | undefined) => Promise<boolean> {
  const { t } = useTranslation('settings');
  const confirm = useConfirm();
  const format = useFormat();
  return async (siren) =>
    !siren ||
    hasValidLuhnChecksum(siren) ||
    confirm({
      title: t('sirenCheck.title'),
      message: t('sirenCheck.message', { siren: format.siren(siren) }),
      confirmLabel: t('sirenCheck.confirm'),
      cancelLabel: t('sirenCheck.cancel'),
    });
}
