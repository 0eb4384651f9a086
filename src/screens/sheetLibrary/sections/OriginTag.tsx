import { useTranslation } from 'react-i18next';

import { Tag } from '@/components';

/** How an organisation's sheet or table row relates to the bundled data. */
export type Origin = 'bundled' | 'modified' | 'added';

export function getOrigin({ isOwn, isBundled }: { isOwn: boolean; isBundled: boolean }): Origin {
  if (!isOwn) return 'bundled';
  return isBundled ? 'modified' : 'added';
}

export function OriginTag({ origin }: { origin: Origin }) {
  const { t } = useTranslation('sheetLibrary');
  return origin === 'bundled' ? null : <Tag tone="accent" label={t(`tags.${origin}`)} />;
}
