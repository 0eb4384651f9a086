import { buildProposalFields, buildSimulationFields, type ReadyStudy } from '@/domain/solar';
import {
  createId,
  listChangedFields,
  useSubmitMutations,
  useSyncEngine,
  type MutationInput,
} from '@/sync';

export function useSaveStudy() {
  const engine = useSyncEngine();
  const submitMutations = useSubmitMutations();

  async function listSimulationMutations(study: ReadyStudy): Promise<MutationInput[]> {
    const { id } = study.project;
    const fields = buildSimulationFields(study);
    const saved = await engine.readFullRecord('simulation', id);
    if (!saved) return [{ action: 'create', entity: 'simulation', id, fields }];

    const changes = listChangedFields('simulation', saved, { ...saved, ...fields });
    if (Object.keys(changes).length === 0) return [];
    // A share and its source travel together, or a conflict could mark a computed share as typed.
    if ('daytimeSharePct' in changes || 'daytimeShareSource' in changes) {
      changes.daytimeSharePct = fields.daytimeSharePct;
      changes.daytimeShareSource = fields.daytimeShareSource;
    }
    return [{ action: 'update', entity: 'simulation', id, fields: changes }];
  }

  async function saveSimulation(study: ReadyStudy): Promise<void> {
    const mutations = await listSimulationMutations(study);
    if (mutations.length > 0) await submitMutations(mutations);
  }

  /** Saves the simulation and queues its next version behind it. Resolves to the proposal's id. */
  async function requestProposal(study: ReadyStudy): Promise<string> {
    const fields = buildProposalFields(study);
    if (!fields) throw new Error('A proposal needs consumptionKWh and systemCost');
    const id = createId();
    await submitMutations([
      ...(await listSimulationMutations(study)),
      { action: 'create', entity: 'proposal', id, fields },
    ]);
    return id;
  }

  return { saveSimulation, requestProposal };
}
