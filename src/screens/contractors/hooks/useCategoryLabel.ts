import { useTranslation } from 'react-i18next';

import { isRgeCategory } from '@/domain/cee/qualifications';

/** Returns a function that names an RGE category, such as "Attic floors (RGE 14)". */
export function useCategoryLabel() {
  const { t } = useTranslation('contractors');
  return (number: number): string =>
    isRgeCategory(number)
      ? t('category', { number, name: t(`categories.${number}`) })
      : t('unnamedCategory', { number });
}
