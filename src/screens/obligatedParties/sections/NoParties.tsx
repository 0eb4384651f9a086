import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollContent, SkeletonList } from '@/components';
import { usePermissions, useSyncStatusField } from '@/sync';

export function NoParties() {
  const { t } = useTranslation('obligatedParties');
  const navigation = useNavigation();
  const { isAdmin } = usePermissions();
  const isDownloading = useSyncStatusField('isDownloading');
  const openForm = () => navigation.navigate('ObligatedPartyForm', {});

  if (isDownloading) return <SkeletonList />;
  return (
    <ScrollContent>
      <EmptyState
        illustration="coins"
        title={t('emptyTitle')}
        message={t(isAdmin ? 'emptyMessage' : 'adminOnly')}
        action={isAdmin ? { label: t('emptyAction'), onPress: openForm } : undefined}
      />
    </ScrollContent>
  );
}
