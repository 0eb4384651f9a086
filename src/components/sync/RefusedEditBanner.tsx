import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EntityName } from '@/api/generated/schema';
import { useFailedMutations } from '@/sync';

import { Banner } from '../surfaces/Banner';
import { useFailureMessage } from './useFailureMessage';

interface RefusedEditBannerProps {
  entity: EntityName;
  id: string;
}

/** Tells why a record does not show what the user typed. It renders nothing otherwise. */
export function RefusedEditBanner({ entity, id }: RefusedEditBannerProps) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const describeFailure = useFailureMessage();
  const refusals = useFailedMutations().filter(
    ({ mutation }) => mutation.entity === entity && mutation.entityId === id,
  );
  const latestRefusal = refusals[refusals.length - 1];
  if (!latestRefusal) return null;
  return (
    <Banner
      tone="warning"
      title={t('failed.bannerTitle', { count: refusals.length })}
      message={describeFailure(latestRefusal)}
      action={{ label: t('failed.review'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}
