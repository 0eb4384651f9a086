import { useTranslation } from 'react-i18next';

import { Banner, ListRow, Screen, ScrollContent } from '@/components';
import { useFormat } from '@/i18n';
import { useReferenceData } from '@/sync';

import { RowGroup } from './sections/RowGroup';

const CREDITS = [
  { key: 'certificates', icon: 'file-certificate-outline' },
  { key: 'grants', icon: 'hand-coin-outline' },
  { key: 'geography', icon: 'map-marker-outline' },
  { key: 'design', icon: 'format-font' },
] as const;

export function DataCreditsScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'credits' });
  const format = useFormat();
  const { checkedUntil, solar } = useReferenceData();

  return (
    <Screen title={t('title')}>
      <ScrollContent width="narrow">
        <Banner message={t('checkedUntil', { date: format.date(checkedUntil) })} />
        <RowGroup>
          <ListRow icon="white-balance-sunny" title={t('solar.title')} subtitle={solar.credit} />
          {CREDITS.map(({ key, icon }) => (
            <ListRow key={key} icon={icon} title={t(`${key}.title`)} subtitle={t(`${key}.text`)} />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
