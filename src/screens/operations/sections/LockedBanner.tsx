import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Batch } from '@/api/generated/schema';
import { Banner } from '@/components';

export function LockedBanner({ batch }: { batch: Batch }) {
  const { t } = useTranslation('operations');
  const navigation = useNavigation();
  return (
    <Banner
      icon="lock-outline"
      title={t('editor.lockedTitle')}
      message={t('editor.lockedMessage')}
      action={{
        label: t('editor.openBatch', { reference: batch.reference ?? '' }),
        onPress: () => navigation.navigate('BatchDetail', { batchId: batch.id }),
      }}
    />
  );
}
