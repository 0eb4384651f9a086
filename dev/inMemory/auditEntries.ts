import { randomUUID } from 'node:crypto';

import type { AuditEntry, EntityName } from '@/api/generated/schema';
import { isDeepEqual, isPlainObject, listKeysOfBoth } from '@/domain/isDeepEqual';
import { isMergedByKey } from '@/sync/rules/mergeFields';
import type { AnyRecord } from '@/sync/store/types';
import type { Fields } from '@/sync/types';

export type AuditOrigin = Pick<AuditEntry, 'orgId' | 'userId' | 'userEmail' | 'at' | 'mutationId'>;
type NewAuditEntry = Omit<AuditEntry, 'sequence'>;

export const UNAUDITED_FIELDS = [
  'syncVersion',
  'updatedAt',
  'eligibility',
  'warnings',
  'snapshot',
  'html',
];

/** Turns each key of `params` into a field named `params.<key>`. */
export function flattenFields(entity: EntityName, fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).flatMap(([field, value]) =>
      isMergedByKey(entity, field) && isPlainObject(value)
        ? Object.entries(value).map(([key, keyValue]) => [`${field}.${key}`, keyValue])
        : [[field, value]],
    ),
  );
}

function formatValue(value: unknown): string | null {
  return value === undefined ? null : JSON.stringify(value);
}

function getParentId(entity: EntityName, record: AnyRecord, parent: EntityName): string | null {
  return entity === parent ? record.id : ((record[`${parent}Id`] as string | undefined) ?? null);
}

/** One entry per changed field for an update, and a single one for a create or a delete. */
export function createAuditEntries(
  entity: EntityName,
  before: AnyRecord | undefined,
  after: AnyRecord | undefined,
  origin: AuditOrigin,
): NewAuditEntry[] {
  const record = after ?? before;
  if (!record) return [];
  const createEntry = (field: string | null, oldValue: unknown, newValue: unknown) =>
    ({
      ...origin,
      id: randomUUID(),
      entity,
      entityId: record.id,
      action: before && after ? 'update' : after ? 'create' : 'delete',
      field,
      oldValue: formatValue(oldValue),
      newValue: formatValue(newValue),
      isSuperseded: false,
      projectId: getParentId(entity, record, 'project'),
      batchId:
        getParentId(entity, record, 'batch') ?? getParentId(entity, before ?? record, 'batch'),
    }) satisfies NewAuditEntry;
  if (!before || !after) return [createEntry(null, before, after)];

  const oldValues = flattenFields(entity, before);
  const newValues = flattenFields(entity, after);
  return listKeysOfBoth(oldValues, newValues)
    .filter((field) => !UNAUDITED_FIELDS.includes(field))
    .filter((field) => !isDeepEqual(oldValues[field], newValues[field]))
    .map((field) => createEntry(field, oldValues[field], newValues[field]));
}
