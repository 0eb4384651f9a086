import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';

import type { ProposalSummary } from '@/api/records';
import { showToast } from '@/components';
import { computeInputsHash, sortProposals, type ReadyStudy, type Study } from '@/domain/solar';
import { useErrorMessage } from '@/i18n';
import { useSaveStudy } from '@/screens/simulation/hooks/useSaveStudy';
import { usePermissions, useRecords } from '@/sync';

export interface ProposalVersion extends ProposalSummary {
  isOutdated: boolean;
}

/** Lists the versions of a project, newest first. `study` is null while it is loading. */
export function useProposalVersions(projectId: string, study: Study | null): ProposalVersion[] {
  const proposals = useRecords('proposal', { projectId });
  const currentHash = useMemo(() => study?.status === 'ready' && computeInputsHash(study), [study]);
  return sortProposals(proposals).map((proposal) => ({
    ...proposal,
    isOutdated: study !== null && proposal.inputsHash !== currentHash,
  }));
}

/** `generate` is undefined for a viewer, and while the study lacks an input. */
export function useGenerateProposal(study: Study | null, onRequested: (id: string) => void) {
  const { canEdit } = usePermissions();
  const describeError = useErrorMessage();
  const { requestProposal } = useSaveStudy();
  const { mutate, isPending } = useMutation({
    mutationFn: requestProposal,
    onSuccess: (id) => onRequested(id),
    onError: (error) => showToast(describeError(error), 'error'),
  });

  // A second tap can arrive before `isPending` is rendered, and would make a second version.
  const isRequesting = useRef(false);
  function requestOnce(readyStudy: ReadyStudy) {
    if (isRequesting.current) return;
    isRequesting.current = true;
    mutate(readyStudy, { onSettled: () => (isRequesting.current = false) });
  }

  const isComplete = study?.status === 'ready' && study.investmentReturn !== null;
  return {
    generate: canEdit && isComplete ? () => requestOnce(study) : undefined,
    isGenerating: isPending,
  };
}
