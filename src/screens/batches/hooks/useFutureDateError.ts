import { useTranslation } from 'react-i18next';

import { getToday } from '@/domain/dates';

/** Returns the form check of a date that records something that has already happened. */
export function useFutureDateError() {
  const { t } = useTranslation('batches');
  return (date: string | null | undefined) =>
    date && date > getToday() ? t('futureDate') : undefined;
}
