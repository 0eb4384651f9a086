import { useMemo } from 'react';

import { assembleRoof, evaluateRoof } from '@/domain/roof/roofModel';
import { useOrganisation, useRecord, useRecords } from '@/sync';

/** The saved roof of a project, with the panel power and system loss that apply to it. */
export function useRoof(projectId: string) {
  const faces = useRecords('roofFace', { projectId });
  const zones = useRecords('shadeZone', { projectId });
  const simulation = useRecord('simulation', projectId);
  const organisation = useOrganisation();
  const { panelWp, systemLossPct } = simulation ?? organisation;
  const roof = useMemo(() => assembleRoof(faces, zones), [faces, zones]);
  const models = useMemo(() => evaluateRoof(roof, panelWp), [roof, panelWp]);
  return { roof, models, panelWp, systemLossPct };
}
