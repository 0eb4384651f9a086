import type { EntityName } from '@/api/generated/schema';
import { getRecordSchema } from '@/api/records';
import { isDeepEqual, isPlainObject, listKeysOfBoth } from '@/domain/isDeepEqual';

import type { Fields } from '../types';

/** Fields that are only meaningful together, so a change to one sends them all. */
export const FIELD_GROUPS: Partial<Record<EntityName, readonly string[]>> = {
  project: ['postcode', 'departement'],
};

/** Whether each key of the field counts as a field of its own. */
export function isMergedByKey(entity: EntityName, field: string): boolean {
  return entity === 'operation' && field === 'params';
}

function asObject(value: unknown): Fields {
  return isPlainObject(value) ? value : {};
}

/** Returns `record` with the stored ones of `fields` applied. In `params`, null removes a key. */
export function mergeFields<Target extends Fields>(
  entity: EntityName,
  record: Target,
  fields: Fields,
): Target {
  const { properties } = getRecordSchema(entity);
  const merged: Fields = { ...record };
  for (const [field, value] of Object.entries(fields)) {
    if (value === undefined || properties[field]?.writeOnly) continue;
    if (isMergedByKey(entity, field)) {
      const entries = Object.entries({ ...asObject(record[field]), ...asObject(value) });
      merged[field] = Object.fromEntries(entries.filter(([, keyValue]) => keyValue !== null));
    } else {
      merged[field] = value;
    }
  }
  return merged as Target;
}

function listChangedKeys(before: Fields, after: Fields): Fields {
  const changedKeys = listKeysOfBoth(before, after).filter(
    (key) => !isDeepEqual(before[key] ?? null, after[key] ?? null),
  );
  return Object.fromEntries(changedKeys.map((key) => [key, after[key] ?? null]));
}

/** The inverse of `mergeFields`: the updatable fields of `after` that differ from `before`. */
export function diffFields(entity: EntityName, before: Fields, after: Fields): Fields {
  const { properties } = getRecordSchema(entity);
  const changes: Fields = {};
  for (const [field, value] of Object.entries(after)) {
    const property = properties[field];
    if (!property || property.readOnly || property['x-immutable']) continue;
    if (value === undefined || isDeepEqual(before[field], value)) continue;
    if (isMergedByKey(entity, field)) {
      const changedKeys = listChangedKeys(asObject(before[field]), asObject(value));
      if (Object.keys(changedKeys).length > 0) changes[field] = changedKeys;
    } else {
      changes[field] = value;
    }
  }
  const group = FIELD_GROUPS[entity] ?? [];
  if (group.some((field) => field in changes)) {
    for (const field of group) if (after[field] !== undefined) changes[field] = after[field];
  }
  return changes;
}
