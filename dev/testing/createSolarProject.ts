import type { CreateFields } from '@/api/records';
import { buildProposalFields, buildSimulationFields } from '@/domain/solar';

import { InMemoryServer } from '../inMemory/InMemoryServer';
import { PROJECT_FIELDS } from './sampleFields';
import { computeReadyStudy, SOUTH_FACE } from './solarFixtures';

const STAGES = ['project', 'roof', 'simulation', 'proposal'] as const;

/** Returns a server with one project in Lyon, whose records exist up to `stage`. */
export function createSolarProject(
  stage: (typeof STAGES)[number],
  projectFields: Partial<CreateFields<'project'>> = {},
) {
  const hasReached = (other: typeof stage) => STAGES.indexOf(stage) >= STAGES.indexOf(other);
  const server = new InMemoryServer();
  const projectId = server.createRecord('project', {
    ...PROJECT_FIELDS,
    clientName: 'Lefèvre',
    ...projectFields,
  });
  const faceId = hasReached('roof')
    ? server.createRecord('roofFace', { ...SOUTH_FACE, projectId })
    : '';
  if (hasReached('simulation')) {
    const study = computeReadyStudy({}, { project: server.getRecord('project', projectId)! });
    server.createRecord('simulation', buildSimulationFields(study), projectId);
    if (hasReached('proposal')) server.createRecord('proposal', buildProposalFields(study)!);
  }
  return { server, projectId, faceId };
}
