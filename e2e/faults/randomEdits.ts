import type { EntityName } from '@/api/generated/schema';
import type { RecordSummary } from '@/api/records';
import type { AnyRecord, RecordFilter, RecordReader } from '@/sync/store/types';
import type { MutationInput } from '@/sync/types';

import {
  createHeatPumpFields,
  createRoofFaceFields,
  PROJECT_FIELDS,
} from '../../dev/testing/sampleFields';
import type { SeededRandom } from '../../dev/testing/SeededRandom';

/** Every update sets this field to a value of its own, so it must leave one audit entry. */
export const MARKER_FIELDS: Partial<Record<EntityName, string>> = {
  project: 'clientName',
  operation: 'costAmount',
  roofFace: 'name',
  batch: 'name',
  simulation: 'systemCost',
};

/** Edits go to the few most recently changed records, so that devices often collide. */
const CANDIDATE_COUNT = 12;

interface EditContext {
  random: SeededRandom;
  /** A number that no other edit uses. */
  marker: string;
  /** Returns undefined if the device has no such record. */
  pickRecord<E extends EntityName>(
    entity: E,
    filter?: RecordFilter<E>,
  ): RecordSummary<E> | undefined;
}

type CreateEdit = (context: EditContext) => MutationInput | undefined;

const createProject: CreateEdit = ({ random, marker }) => {
  // Some projects share an address, so that an edit to one re-evaluates the other's operations.
  const address = `${random.nextInteger(1, 200)} rue Paul Bert`;
  const fields = { ...PROJECT_FIELDS, clientName: marker, address };
  return { action: 'create', entity: 'project', id: random.nextUuid(), fields };
};

const updateProject: CreateEdit = ({ random, marker, pickRecord }) => {
  const project = pickRecord('project');
  const otherFields = random.pickItem([
    { householdSize: random.nextInteger(1, 8) },
    { incomeBracket: random.pickItem(['very_modest', 'modest', 'high'] as const) },
    { postcode: '69003', departement: '69' },
    { postcode: '13001', departement: '13' },
    { city: null },
    // Out of range: the server refuses the whole edit.
    ...(random.nextBoolean(0.2) ? [{ householdSize: 99 }] : []),
  ]);
  const fields = { clientName: marker, ...otherFields };
  return project && { action: 'update', entity: 'project', id: project.id, fields };
};

const createOperation: CreateEdit = ({ random, pickRecord }) => {
  const project = pickRecord('project');
  if (!project) return undefined;
  const fields = createHeatPumpFields(project.id);
  return { action: 'create', entity: 'operation', id: random.nextUuid(), fields };
};

const updateOperation: CreateEdit = ({ random, marker, pickRecord }) => {
  const operation = pickRecord('operation', random.nextBoolean(0.4) ? { status: 'batched' } : {});
  const params = random.pickItem<Record<string, number>>([
    { heatedAreaM2: random.nextInteger(50, 200) },
    { etasPct: random.nextInteger(120, 190) },
  ]);
  const fields = { costAmount: marker, params };
  return operation && { action: 'update', entity: 'operation', id: operation.id, fields };
};

const createRoofFace: CreateEdit = ({ random, pickRecord }) => {
  const project = pickRecord('project');
  if (!project) return undefined;
  const fields = createRoofFaceFields(project.id);
  return { action: 'create', entity: 'roofFace', id: random.nextUuid(), fields };
};

const updateRoofFace: CreateEdit = ({ random, marker, pickRecord }) => {
  const face = pickRecord('roofFace');
  const fields = { name: marker, panelCount: random.nextInteger(0, 12) };
  return face && { action: 'update', entity: 'roofFace', id: face.id, fields };
};

const saveSimulation: CreateEdit = ({ marker, pickRecord }) => {
  const project = pickRecord('project');
  if (!project) return undefined;
  const fields = { projectId: project.id, buyPrice: '0.2', sellPrice: '0', systemCost: marker };
  return { action: 'create', entity: 'simulation', id: project.id, fields };
};

const createBatch: CreateEdit = ({ random, pickRecord }) => {
  const party = pickRecord('obligatedParty');
  if (!party) return undefined;
  const fields = { obligatedPartyId: party.id };
  return { action: 'create', entity: 'batch', id: random.nextUuid(), fields };
};

const addToBatch: CreateEdit = ({ marker, pickRecord }) => {
  const batch = pickRecord('batch', { status: 'open' });
  const operation = pickRecord('operation', { status: 'eligible' });
  if (!batch || !operation) return undefined;
  const fields = { name: marker, addOperationIds: [operation.id] };
  return { action: 'update', entity: 'batch', id: batch.id, fields };
};

const removeFromBatch: CreateEdit = ({ marker, pickRecord }) => {
  const operation = pickRecord('operation', { status: 'batched' });
  if (!operation?.batchId) return undefined;
  const fields = { name: marker, removeOperationIds: [operation.id] };
  return { action: 'update', entity: 'batch', id: operation.batchId, fields };
};

const deleteRecord: CreateEdit = ({ random, pickRecord }) => {
  const entity = random.pickItem(['project', 'operation', 'roofFace', 'batch'] as const);
  const record = pickRecord(entity);
  return record && { action: 'delete', entity, id: record.id };
};

const WEIGHTED_EDITS: [weight: number, CreateEdit][] = [
  [6, createProject],
  [25, updateProject],
  [10, createOperation],
  [25, updateOperation],
  [5, createRoofFace],
  [8, updateRoofFace],
  [4, saveSimulation],
  [3, createBatch],
  [8, addToBatch],
  [2, removeFromBatch],
  [4, deleteRecord],
];
const EDITS = WEIGHTED_EDITS.flatMap(([weight, edit]) => Array<CreateEdit>(weight).fill(edit));

/** A record that the server has not confirmed yet counts as the most recent. */
function getAge({ syncVersion }: AnyRecord): number {
  return -(Number(syncVersion) || Number.MAX_SAFE_INTEGER);
}

/** Returns an edit that a user could make on `records`, or undefined if it has no target. */
export function createRandomEdit(records: RecordReader, random: SeededRandom, editNumber: number) {
  const pickRecord: EditContext['pickRecord'] = (entity, filter) => {
    const candidates = records
      .list(entity, filter)
      .sort((first, second) => getAge(first) - getAge(second))
      .slice(0, CANDIDATE_COUNT);
    return candidates.length > 0 ? random.pickItem(candidates) : undefined;
  };
  return random.pickItem(EDITS)({ random, marker: String(editNumber), pickRecord });
}
