import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/components';
import { usePermissions } from '@/sync';

import { BackupRow } from './BackupRow';
import { RowGroup } from './RowGroup';

export function DataSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { isAdmin } = usePermissions();

  return (
    <Section title={t('hub.dataSection')}>
      <RowGroup>
        <ListRow
          icon="sync"
          title={t('hub.sync')}
          subtitle={t('hub.syncSummary')}
          onPress={() => navigation.navigate('Sync')}
        />
        {isAdmin && <BackupRow />}
        <ListRow
          icon="information-outline"
          title={t('credits.title')}
          subtitle={t('hub.creditsSummary')}
          onPress={() => navigation.navigate('DataCredits')}
        />
      </RowGroup>
    </Section>
  );
}
