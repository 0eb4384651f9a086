import { useRoof } from '@/components/roof/useRoof';
import { sumProjectCumac } from '@/domain/projects';
import { useRecords } from '@/sync';

/** The CEE volume and the solar power of a project. Each is null while the project has none. */
export function useProjectFigures(projectId: string) {
  const { roof, panelWp } = useRoof(projectId);
  const panelCount = roof.reduce((sum, face) => sum + face.panelCount, 0);
  return {
    cumac: sumProjectCumac(useRecords('operation', { projectId })),
    kWp: panelCount > 0 ? (panelCount * panelWp) / 1000 : null,
  };
}

export type ProjectFigures = ReturnType<typeof useProjectFigures>;
