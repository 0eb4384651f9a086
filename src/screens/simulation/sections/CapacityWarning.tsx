import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { countUnplacedPanels, type ReadyStudy } from '@/domain/solar';
import { usePermissions } from '@/sync';

/** A more powerful panel is also larger, so a change of input can leave some without room. */
export function CapacityWarning({ study }: { study: ReadyStudy }) {
  const { t } = useTranslation('simulation');
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  const count = countUnplacedPanels(study);
  if (count === 0) return null;

  const openDesigner = {
    label: t('openDesigner'),
    onPress: () => navigation.navigate('RoofDesigner', { projectId: study.project.id }),
  };
  return (
    <Banner
      tone="warning"
      message={t('unplacedPanels', { count })}
      action={canEdit ? openDesigner : undefined}
    />
  );
}
