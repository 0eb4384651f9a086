import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/components';
import { usePermissions } from '@/sync';

import { RowGroup } from './RowGroup';

export function CertificatesSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { isAdmin } = usePermissions();

  return (
    <Section title={t('hub.ceeSection')}>
      <RowGroup>
        <ListRow
          icon="bank-outline"
          title={t('hub.obligatedParties')}
          subtitle={t('hub.obligatedPartiesSummary')}
          onPress={() => navigation.navigate('ObligatedParties')}
        />
        <ListRow
          icon="account-hard-hat-outline"
          title={t('hub.contractors')}
          subtitle={t('hub.contractorsSummary')}
          onPress={() => navigation.navigate('Contractors')}
        />
        {isAdmin && (
          <ListRow
            icon="book-open-page-variant-outline"
            title={t('hub.sheetLibrary')}
            subtitle={t('hub.sheetLibrarySummary')}
            onPress={() => navigation.navigate('SheetLibrary')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
