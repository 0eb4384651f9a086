import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Section, Skeleton } from '@/components';
import { RefusedEditBanner } from '@/components/sync/RefusedEditBanner';
import type { Study } from '@/domain/solar';
import { CapacityWarning } from '@/screens/simulation/sections/CapacityWarning';
import { KeyFigures } from '@/screens/simulation/sections/KeyFigures';

interface SimulationSectionProps {
  projectId: string;
  /** Null while it is loading. */
  study: Study | null;
}

export function SimulationSection({ projectId, study }: SimulationSectionProps) {
  const { t } = useTranslation(['solar', 'simulation']);
  const navigation = useNavigation();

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
      {!study && <Skeleton height={250} />}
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
