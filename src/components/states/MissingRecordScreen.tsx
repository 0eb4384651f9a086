import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncStatusField } from '@/sync';

import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/** Replaces a screen whose record was deleted, or has not been downloaded yet. */
export function MissingRecordScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDownloading = useSyncStatusField('isDownloading');

  if (isDownloading) {
    return (
      <Screen title={title}>
        <SkeletonList />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        <EmptyState
          illustration="search"
          title={t('errors.missingTitle')}
          message={t('errors.missingMessage')}
          action={{ label: t('actions.close'), variant: 'secondary', onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
