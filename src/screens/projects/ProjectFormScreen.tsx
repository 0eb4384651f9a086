import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Form,
  MissingRecordScreen,
  Screen,
  showToast,
  TwoPaneLayout,
} from '@/components';
import { getClientFullName } from '@/domain/projects';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/types';
import { usePermissions, useRecord } from '@/sync';

import { useProjectForm } from './hooks/useProjectForm';
import { ClimateZoneSummary, IncomeCeilingsCard } from './sections/ProjectFactsPane';
import { ClientFields, DwellingFields, HouseholdFields } from './sections/ProjectFields';

export function ProjectFormScreen({ navigation, route }: ScreenProps<'ProjectForm'>) {
  const { t } = useTranslation(['projects', 'common']);
  const { isWide } = useBreakpoint();
  const { canEdit } = usePermissions();
  const projectId = route.params?.projectId;
  const project = useRecord('project', projectId);
  const isMissing = projectId !== undefined && !project;

  const state = useProjectForm(project, (savedId) => {
    showToast(project ? t('common:saved') : t('form.created'));
    leave(project ? undefined : () => navigation.replace('ProjectDetail', { projectId: savedId }));
  });
  const { form, facts } = state;
  const leave = useUnsavedChangesGuard(form.isDirty && !isMissing);

  if (isMissing) return <MissingRecordScreen title={t('form.editTitle')} />;
  const zoneSummary = <ClimateZoneSummary departement={facts.departement} />;
  return (
    <Screen
      title={t(project ? 'form.editTitle' : 'form.createTitle')}
      subtitle={project && getClientFullName(project)}
      footer={
        canEdit && (
          <>
            <Button
              variant="secondary"
              label={t('common:actions.cancel')}
              onPress={navigation.goBack}
            />
            <Button
              label={project ? t('common:actions.save') : t('form.create')}
              isLoading={form.isSubmitting}
              onPress={form.submit}
            />
          </>
        )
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
