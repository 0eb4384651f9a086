import { useTranslation } from 'react-i18next';

import type { Project } from '@/api/generated/schema';
import {
  Button,
  ErrorState,
  MissingRecordScreen,
  Screen,
  ScrollContent,
  SkeletonList,
} from '@/components';
import { getClientFullName } from '@/domain/projects';
import type { ScreenProps } from '@/navigation/types';
import { usePermissions, useRecord } from '@/sync';

import { useSimulationForm } from './hooks/useSimulationForm';
import { useSavedInputs } from './hooks/useStudy';
import { BlockedSimulation } from './sections/BlockedSimulation';
import { SimulationLayout } from './sections/SimulationLayout';

export function SimulationScreen({ route }: ScreenProps<'Simulation'>) {
  const { t } = useTranslation('simulation');
  const project = useRecord('project', route.params.projectId);
  if (!project) return <MissingRecordScreen title={t('title')} />;
  return <ProjectSimulation project={project} />;
}

function ProjectSimulation({ project }: { project: Project }) {
  const { t } = useTranslation(['simulation', 'proposal', 'common']);
  const { canEdit } = usePermissions();
  const saved = useSavedInputs(project.id);
  const { form, study, hasInvalidInput, pendingAction, submit } = useSimulationForm(
    project,
    saved.inputs,
  );
  const header = { title: t('title'), subtitle: getClientFullName(project) };

  if (study.status === 'blocked') {
    return (
      <Screen {...header}>
        <ScrollContent>
          <BlockedSimulation projectId={project.id} reason={study.reason} />
        </ScrollContent>
      </Screen>
    );
  }

  if (!saved.isAvailable) {
    return (
      <Screen {...header}>
        <ScrollContent>
          {saved.error ? (
            <ErrorState error={saved.error} onRetry={saved.refetch} />
          ) : (
            <SkeletonList hasPadding={false} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const footer = canEdit && (
    <>
      <Button
        label={t('common:actions.save')}
        variant="secondary"
        onPress={() => submit('save')}
        isLoading={pendingAction === 'save'}
      />
      <Button
        label={t('proposal:generate')}
        icon="file-pdf-box"
        onPress={() => submit('generate')}
        isLoading={pendingAction === 'generate'}
      />
    </>
  );

  return (
    <Screen {...header} footer={footer}>
      <SimulationLayout form={form} study={study} hasInvalidInput={hasInvalidInput} />
    </Screen>
  );
}
