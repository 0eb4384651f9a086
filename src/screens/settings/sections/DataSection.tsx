import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/components';

import { RowGroup } from './RowGroup';

export function DataSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <Section title={t('hub.dataSection')}>
      <RowGroup>
        <ListRow
          icon="sync"
          title={t('hub.sync')}
          subtitle={t('hub.syncSummary')}
          onPress={() => navigation.navigate('Sync')}
        />
      </RowGroup>
    </Section>
  );
}
