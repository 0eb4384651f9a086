import { ApiError } from '@/api/ApiError';
import type { Mutation } from '@/api/generated/schema';
import { FIELD_GROUPS } from '@/sync/rules/mergeFields';
import { listDescendants } from '@/sync/rules/relations';
import type { Fields } from '@/sync/types';

import { flattenFields } from './auditEntries';
import { getRecordKey, type FieldEdit, type InMemoryDatabase } from './InMemoryDatabase';

interface ResolvedFields {
  winningFields: Fields;
  supersededFields: Fields;
  /** A key of `params` appears as `params.<key>`. */
  supersededNames: string[];
}

function getFieldKey({ entity, entityId }: Mutation, name: string): string {
  const group = FIELD_GROUPS[entity];
  return `${getRecordKey(entity, entityId)}/${group?.includes(name) ? group[0] : name}`;
}

function setNestedField(fields: Fields, name: string, value: unknown): void {
  const [field = name, key] = name.split('.');
  fields[field] = key === undefined ? value : { ...(fields[field] as Fields), [key]: value };
}

/** A field wins unless another device edited it later. */
export function resolveFieldConflicts(
  { state }: InMemoryDatabase,
  mutation: Mutation,
  edit: FieldEdit,
): ResolvedFields {
  const resolved: ResolvedFields = { winningFields: {}, supersededFields: {}, supersededNames: [] };
  for (const [name, value] of Object.entries(flattenFields(mutation.entity, mutation.fields))) {
    const lastEdit = state.fieldEdits.get(getFieldKey(mutation, name));
    const isSuperseded =
      lastEdit && lastEdit.deviceId !== edit.deviceId && lastEdit.time > edit.time;
    setNestedField(isSuperseded ? resolved.supersededFields : resolved.winningFields, name, value);
    if (isSuperseded) resolved.supersededNames.push(name);
  }
  return resolved;
}

export function storeFieldEdits({ state }: InMemoryDatabase, mutation: Mutation, edit: FieldEdit) {
  for (const name of Object.keys(flattenFields(mutation.entity, mutation.fields))) {
    state.fieldEdits.set(getFieldKey(mutation, name), edit);
  }
}

/** Refuses a delete if another device changed a child after the client's last pull. */
export function requireUnchangedChildren(
  { records, state }: InMemoryDatabase,
  { entity, entityId, baseVersion = Infinity }: Mutation,
  deviceId: string,
): void {
  const hasChangedChild = listDescendants(records, { entity, id: entityId }).some((child) => {
    const change = state.recordVersions.get(getRecordKey(child.entity, child.id));
    return change && change.version > baseVersion && change.deviceId !== deviceId;
  });
  if (!hasChangedChild) return;
  const message = `A child of ${entity} ${entityId} changed after version ${baseVersion}`;
  throw new ApiError({ code: 'children_changed', status: 409, message });
}
