import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import type { BlockedReason } from '@/domain/solar';
import { usePermissions } from '@/sync';

interface BlockedSimulationProps {
  projectId: string;
  reason: BlockedReason;
}

export function BlockedSimulation({ projectId, reason }: BlockedSimulationProps) {
  const { t } = useTranslation('simulation');
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  const openDesigner = {
    label: t('openDesigner'),
    icon: 'home-roof' as const,
    onPress: () => navigation.navigate('RoofDesigner', { projectId }),
  };

  return (
    <EmptyState
      illustration="roof"
      title={t(`blocked.${reason}.title`)}
      message={t(`blocked.${reason}.message`)}
      action={canEdit && reason !== 'no_yield_table' ? openDesigner : undefined}
    />
  );
}
