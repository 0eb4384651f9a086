import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IncomeBracket, Project } from '@/api/generated/schema';
import { showToast } from '@/components';
import { getToday } from '@/domain/dates';
import { parseInputs, type FormInputs } from '@/domain/input';
import {
  deriveProjectFacts,
  PROJECT_RULES,
  type ProjectValues,
} from '@/domain/projects/projectForm';
import { useForm } from '@/hooks/useForm';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useReferenceData } from '@/sync';

/** `isMissing` means that the project to edit no longer exists, so there is nothing left to save. */
export function useProjectForm(project: Project | undefined, isMissing: boolean) {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const referenceData = useReferenceData();
  const saveProject = useSaveRecord('project');
  const today = getToday();
  const deriveFacts = (values: Partial<ProjectValues>) =>
    deriveProjectFacts(values, referenceData, today);
  // A bracket that someone chose against the proposal is never replaced without asking.
  const [followsProposal, setFollowsProposal] = useState(
    () => !project || deriveFacts(project).proposal?.bracket === project.incomeBracket,
  );

  const form = useForm({
    rules: PROJECT_RULES,
    initialValues: project,
    validate(values) {
      const { candidates, departement } = deriveFacts(values);
      const isFutureYear = (values.constructionYear ?? 0) > Number(today.slice(0, 4));
      return {
        postcode: candidates.length === 0 ? t('form.unknownPostcode') : undefined,
        departement:
          candidates.length > 1 && !departement ? t('form.departementRequired') : undefined,
        constructionYear: isFutureYear ? t('form.futureYear') : undefined,
      };
    },
    async onSubmit(values, { postcode: _postcode, departement: _departement, ...changes }) {
      // The server takes the postcode and the departement only together.
      const location = {
        postcode: values.postcode,
        departement: deriveFacts(values).departement?.code,
      };
      const hasMoved =
        location.postcode !== project?.postcode || location.departement !== project.departement;
      const projectId = await saveProject(
        project?.id,
        { ...values, ...location },
        { ...changes, ...(hasMoved && location) },
      );
      showToast(project ? t('common:saved') : t('form.created'));
      const openProject = () =>
        navigation.dispatch(StackActions.replace('ProjectDetail', { projectId }));
      leave(project ? undefined : openProject);
    },
  });
  const leave = useUnsavedChangesGuard(form.isDirty && !isMissing);
  const facts = deriveFacts(form.parsed);

  /** `changedInputs` are not yet in `form.inputs` when a field reports its change. */
  function proposeBracket(changedInputs: FormInputs) {
    const { proposal } = deriveFacts(
      parseInputs(PROJECT_RULES, { ...form.inputs, ...changedInputs }),
    );
    if (proposal && followsProposal) form.setValue('incomeBracket', proposal.bracket);
  }

  function chooseBracket(bracket: IncomeBracket) {
    form.setValue('incomeBracket', bracket);
    setFollowsProposal(bracket === facts.proposal?.bracket);
  }

  return { form, facts, proposeBracket, chooseBracket };
}

export type ProjectFormState = ReturnType<typeof useProjectForm>;
