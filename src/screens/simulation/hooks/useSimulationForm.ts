import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '@/api/generated/schema';
import { showToast } from '@/components';
import { pickRules } from '@/domain/input';
import type { SimulationInputs } from '@/domain/solar';
import { useForm } from '@/hooks/useForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';

import { useSaveStudy } from './useSaveStudy';
import { useStudy } from './useStudy';

const RULES = {
  ...pickRules('simulation', ['consumptionKWh']),
  manualSharePct: pickRules('simulation', ['daytimeSharePct']).daytimeSharePct,
  ...pickRules('simulation', [
    'loadCurve',
    'systemCost',
    'buyPrice',
    'sellPrice',
    'panelWp',
    'systemLossPct',
  ]),
};

type SubmitAction = 'save' | 'generate';

export type SimulationForm = ReturnType<typeof useSimulationForm>['form'];

export function useSimulationForm(project: Project, savedInputs: SimulationInputs) {
  const { t } = useTranslation('simulation');
  const navigation = useNavigation();
  const { saveSimulation, requestProposal } = useSaveStudy();
  const [request, setRequest] = useState<{ action: SubmitAction } | null>(null);
  const isGenerating = request?.action === 'generate';

  const getMissingError = (value: unknown) =>
    isGenerating && value === null ? t('inputs.neededForProposal') : undefined;

  const form = useForm({
    rules: RULES,
    initialValues: savedInputs,
    validate: (parsed) => ({
      consumptionKWh: getMissingError(parsed.consumptionKWh),
      systemCost: getMissingError(parsed.systemCost),
    }),
    onSubmit: (): Promise<void> => saveStudy(),
  });

  // An invalid field has no parsed value, and leaves the saved one in the dimmed results.
  const inputs = useMemo(() => ({ ...savedInputs, ...form.parsed }), [savedInputs, form.parsed]);
  const hasInvalidInput = Object.keys(RULES).some((name) => !(name in form.parsed));
  const study = useStudy(project, inputs);
  useUnsavedChangesGuard(form.isDirty);

  async function saveStudy() {
    if (study.status !== 'ready') return;
    if (isGenerating) {
      const proposalId = await requestProposal(study);
      navigation.navigate('Proposal', { projectId: project.id, proposalId });
    } else {
      await saveSimulation(study);
      showToast(t('saved'));
    }
    form.reset();
  }

  // Validation depends on the action, so the form is submitted once that is rendered.
  const submitForm = useEffectEvent(() => void form.submit());
  useEffect(() => {
    if (request) submitForm();
  }, [request]);

  return {
    form,
    study,
    hasInvalidInput,
    pendingAction: form.isSubmitting ? request?.action : undefined,
    submit: (action: SubmitAction) => setRequest({ action }),
  };
}
