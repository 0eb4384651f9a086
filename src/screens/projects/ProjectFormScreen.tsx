import { useTranslation } from 'react-i18next';

import { Banner, Card, Form, MissingRecordScreen, Screen, TwoPaneLayout } from '@/components';
import { getClientFullName } from '@/domain/projects';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { ScreenProps } from '@/navigation/types';
import { usePermissions, useRecord } from '@/sync';

import { useProjectForm } from './hooks/useProjectForm';
import { ClimateZoneSummary, IncomeCeilingsCard } from './sections/ProjectFactsPane';
import { ClientFields, DwellingFields, HouseholdFields } from './sections/ProjectFields';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  const { t } = useTranslation('projects');
  const { isWide } = useBreakpoint();
  const { canEdit } = usePermissions();
  const projectId = route.params?.projectId;
  const project = useRecord('project', projectId);
  const isMissing = projectId !== undefined && !project;

  const state = useProjectForm(project, isMissing);
  const { form, facts } = state;

  if (isMissing) return <MissingRecordScreen title={t('form.editTitle')} />;
  const zoneSummary = <ClimateZoneSummary departement={facts.departement} />;
  return (
    <Screen
      title={t(project ? 'form.editTitle' : 'form.createTitle')}
      subtitle={project && getClientFullName(project)}
      submitAction={
        canEdit && {
          label: project ? undefined : t('form.create'),
          isLoading: form.isSubmitting,
          onPress: form.submit,
        }
      }
    >
      <TwoPaneLayout
        summary={zoneSummary}
        summaryLabel={t('form.summary')}
        aside={
          <>
            {isWide && <Card>{zoneSummary}</Card>}
            <IncomeCeilingsCard
              departement={facts.departement}
              householdSize={form.parsed.householdSize}
              bracket={form.parsed.incomeBracket}
            />
          </>
        }
      >
        {!canEdit && <Banner title={t('form.readOnlyTitle')} message={t('form.readOnlyMessage')} />}
        <Form form={form} disabled={!canEdit}>
          <ClientFields />
          <DwellingFields {...state} />
          <HouseholdFields {...state} />
        </Form>
      </TwoPaneLayout>
    </Screen>
  );
}
