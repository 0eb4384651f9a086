import { useTranslation } from 'react-i18next';

import { Screen, VirtualList } from '@/components';
import { sortByName } from '@/domain/batch/ordering';
import type { ScreenProps } from '@/navigation/types';
import { usePermissions, useRecords } from '@/sync';

import { NoParties } from './sections/NoParties';
import { PartyCard } from './sections/PartyCard';

export function ObligatedPartiesScreen({ navigation }: ScreenProps<'ObligatedParties'>) {
  const { t } = useTranslation('obligatedParties');
  const { isAdmin } = usePermissions();
  const parties = useRecords('obligatedParty');
  const openForm = () => navigation.navigate('ObligatedPartyForm', {});

  return (
    <Screen
      title={t('title')}
      actions={
        isAdmin ? [{ label: t('create'), icon: 'plus', isPrimary: true, onPress: openForm }] : []
      }
    >
      {parties.length === 0 ? (
        <NoParties />
      ) : (
        <VirtualList
          data={sortByName(parties)}
          renderItem={(party) => <PartyCard party={party} />}
          maxColumnCount={2}
        />
      )}
    </Screen>
  );
}
