import { findById, pickChangedFields } from '@/domain/roof/draft';
import type { Face, Roof, Zone } from '@/domain/roof/types';
import type { MutationInput } from '@/sync';

const hasFields = (fields: object) => Object.keys(fields).length > 0;

function listZoneMutations(roofFaceId: string, before: Zone[], after: Zone[]): MutationInput[] {
  const entity = 'shadeZone';
  return [
    ...before.flatMap(({ id }): MutationInput[] =>
      findById(after, id) ? [] : [{ action: 'delete', entity, id }],
    ),
    ...after.flatMap(({ id, ...zone }): MutationInput[] => {
      const previous = findById(before, id);
      if (!previous) return [{ action: 'create', entity, id, fields: { ...zone, roofFaceId } }];
      const fields = pickChangedFields(previous, zone);
      return hasFields(fields) ? [{ action: 'update', entity, id, fields }] : [];
    }),
  ];
}

function listFaceMutations(projectId: string, previous: Face | undefined, face: Face) {
  const entity = 'roofFace';
  const { id, zones, ...allFields } = face;
  const mutations = listZoneMutations(id, previous?.zones ?? [], zones);
  if (!previous) {
    mutations.unshift({ action: 'create', entity, id, fields: { ...allFields, projectId } });
    return mutations;
  }
  const fields = pickChangedFields(previous, allFields);
  if (hasFields(fields)) mutations.unshift({ action: 'update', entity, id, fields });
  return mutations;
}

/**
 * Returns the mutations that turn `before` into `after`, with only the changed fields. Deletions
 * come first, so that the limits on faces and zones hold at every step.
 */
export function listRoofMutations(projectId: string, before: Roof, after: Roof): MutationInput[] {
  const mutations = [
    ...before.flatMap(({ id }): MutationInput[] =>
      findById(after, id) ? [] : [{ action: 'delete', entity: 'roofFace', id }],
    ),
    ...after.flatMap((face) => listFaceMutations(projectId, findById(before, face.id), face)),
  ];
  return [
    ...mutations.filter(({ action }) => action === 'delete'),
    ...mutations.filter(({ action }) => action !== 'delete'),
  ];
}
