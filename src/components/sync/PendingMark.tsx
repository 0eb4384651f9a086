import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EntityName } from '@/api/generated/schema';
import { useIsPending } from '@/sync';

import { Icon } from '../basics/Icon';

interface PendingMarkProps {
  entity: EntityName;
  id: string;
}

/** Shows that a record has an edit that the server has not received. */
export function PendingMark({ entity, id }: PendingMarkProps) {
  const { t } = useTranslation('sync');
  if (!useIsPending(entity, id)) return null;
  return (
    <View accessible role="img" aria-label={t('pendingMark')}>
      <Icon name="cloud-upload-outline" size={18} tone="warning" />
    </View>
  );
}
