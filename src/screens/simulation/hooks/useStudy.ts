import { useMemo, useState } from 'react';

import type { Project } from '@/api/generated/schema';
import { assembleRoof } from '@/domain/roof/roofModel';
import {
  computeRoofStudy,
  getSimulationInputs,
  type SimulationInputs,
  type Study,
} from '@/domain/solar';
import { useFullRecord, useOrganisation, useRecord, useRecords, useReferenceData } from '@/sync';

/** Returns the saved inputs of a project. They are available once its load curve is read. */
export function useSavedInputs(projectId: string) {
  const organisation = useOrganisation();
  const simulation = useRecord('simulation', projectId);
  const { record, isLoading, error, refetch } = useFullRecord('simulation', projectId);
  const loadCurve = record?.loadCurve ?? null;
  const inputs = useMemo(
    () => getSimulationInputs(organisation, simulation && { ...simulation, loadCurve }),
    [organisation, simulation, loadCurve],
  );
  // The first save creates the record, and reading it back must not blank the screen.
  const [existedAtMount] = useState(simulation !== undefined);
  return { inputs, isAvailable: !error && !(isLoading && existedAtMount), error, refetch };
}

/** Studies the current roof of a project with the given inputs. */
export function useStudy(project: Project, inputs: SimulationInputs): Study {
  const { solar } = useReferenceData();
  const faces = useRecords('roofFace', { projectId: project.id });
  const shadeZones = useRecords('shadeZone', { projectId: project.id });
  const roof = useMemo(() => assembleRoof(faces, shadeZones), [faces, shadeZones]);
  return useMemo(
    () => computeRoofStudy(solar, project, roof, inputs),
    [solar, project, roof, inputs],
  );
}

/** Studies a project as it is saved. Returns null while its inputs are unavailable. */
export function useSavedStudy(project: Project): Study | null {
  const { inputs, isAvailable } = useSavedInputs(project.id);
  const study = useStudy(project, inputs);
  return isAvailable ? study : null;
}
