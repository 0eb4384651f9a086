import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ErrorState, Section, Skeleton } from '@/components';
import { RefusedEditBanner } from '@/components/sync/RefusedEditBanner';
import type { Study } from '@/domain/solar';
import { useSavedInputs } from '@/screens/simulation/hooks/useStudy';
import { CapacityWarning } from '@/screens/simulation/sections/CapacityWarning';
import { KeyFigures } from '@/screens/simulation/sections/KeyFigures';

interface SimulationSectionProps {
  projectId: string;
  /** Null while its inputs are unavailable. */
  study: Study | null;
}

export function SimulationSection({ projectId, study }: SimulationSectionProps) {
  const { t } = useTranslation(['solar', 'simulation']);
  const navigation = useNavigation();
  const { error, refetch } = useSavedInputs(projectId);

  return (
    <Section
      title={t('simulation:title')}
      action={
        <Button
          icon="chart-bar"
          label={t('openSimulation')}
          disabled={study?.status === 'blocked'}
          onPress={() => navigation.navigate('Simulation', { projectId })}
        />
      }
    >
      <RefusedEditBanner entity="simulation" id={projectId} />
      {error && <ErrorState error={error} onRetry={refetch} isCompact />}
      {!study && !error && <Skeleton height={250} />}
      {study?.status === 'blocked' && (
        <Banner
          title={t(`simulation:blocked.${study.reason}.title`)}
          message={t(`simulation:blocked.${study.reason}.message`)}
        />
      )}
      {study?.status === 'ready' && (
        <>
          <CapacityWarning study={study} />
          <KeyFigures study={study} />
        </>
      )}
    </Section>
  );
}
