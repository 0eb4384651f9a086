import { ApiError } from '@/api/ApiError';
import type { EntityName, Mutation } from '@/api/generated/schema';
import { getRecordSchema, type RecordSummary } from '@/api/records';

import { RecordDraft } from '../store/RecordDraft';
import type { AnyRecord, RecordReader } from '../store/types';
import type { Account } from '../types';
import { accountsRules } from './accountsRules';
import { batchesRules } from './batchesRules';
import { ceeRules } from './ceeRules';
import type { ReferenceDataResolver } from './createReferenceDataResolver';
import { mergeFields } from './mergeFields';
import { getRole, requirePermission } from './permissions';
import { getParentKey, listDescendants } from './relations';
import type { AreaRules, RecordWrite, RuleContext, WriteHooks } from './types';

/** Batches come after CEE, because statuses and totals depend on eligibility and volumes. */
export const LOCAL_RULES: readonly AreaRules[] = [accountsRules, ceeRules, batchesRules];

export interface RuleEnvironment {
  account: Account;
  today: string;
  rules: readonly AreaRules[];
  resolveReferenceData: ReferenceDataResolver;
}

export function createRuleContext(
  base: RecordReader,
  { account, today, resolveReferenceData }: RuleEnvironment,
  now: string,
): RuleContext {
  const records = new RecordDraft(base);
  return { records, account, now, today, getReferenceData: () => resolveReferenceData(records) };
}

function createNotFoundError(entity: EntityName, id: string): ApiError {
  return new ApiError({ code: 'not_found', status: 404, message: `No ${entity} has the id ${id}` });
}

/** A record with the defaults of its schema, and null in its other fields. */
export function createEmptyRecord(entity: EntityName, id: string, context: RuleContext): AnyRecord {
  const defaults = Object.entries(getRecordSchema(entity).properties)
    .filter(([, property]) => !property.writeOnly)
    .map(([field, property]): [string, unknown] => [field, property.default ?? null]);
  return {
    ...Object.fromEntries(defaults),
    id,
    orgId: context.account.orgId,
    syncVersion: 0,
    createdAt: context.now,
    updatedAt: context.now,
  };
}

function createRecord({ entity, entityId, fields }: Mutation, context: RuleContext): AnyRecord {
  const record = mergeFields(entity, createEmptyRecord(entity, entityId, context), fields);
  const parentKey = getParentKey(entity, record);
  if (!parentKey) return record;
  const parent: AnyRecord | undefined = context.records.get(parentKey.entity, parentKey.id);
  if (!parent) throw createNotFoundError(parentKey.entity, parentKey.id);
  return { ...record, projectId: record.projectId ?? parent.projectId };
}

function createWrite(mutation: Mutation, context: RuleContext): RecordWrite<EntityName> {
  const { entity, entityId: id, fields } = mutation;
  const before: AnyRecord | undefined = context.records.get(entity, id);
  // Two devices can both create the simulation of a project, whose id is the project's.
  const isUpsert = entity === 'simulation' && mutation.action === 'create' && before;
  const action = isUpsert ? 'update' : mutation.action;

  let after: AnyRecord | undefined;
  if (action === 'create') {
    const message = `A ${entity} already has the id ${id}`;
    if (before) throw new ApiError({ code: 'conflict', status: 409, message });
    after = createRecord(mutation, context);
  } else if (!before) {
    throw createNotFoundError(entity, id);
  } else if (action === 'update') {
    after = { ...mergeFields(entity, before, fields), updatedAt: context.now };
  }
  return { action, id, fields, before, after } as RecordWrite<EntityName>;
}

function runHook<E extends EntityName>(
  hooks: WriteHooks | undefined,
  entity: E,
  write: RecordWrite<E>,
  context: RuleContext,
): void {
  hooks?.[entity]?.(write, context);
}

function storeWrite(
  records: RecordDraft,
  entity: EntityName,
  id: string,
  record: RecordSummary<EntityName> | undefined,
): void {
  if (record) return records.put(entity, record);
  for (const child of listDescendants(records, { entity, id })) {
    records.remove(child.entity, child.id);
  }
  records.remove(entity, id);
}

/**
 * Computes what the server would do with `mutation`, derived fields included, without changing
 * `base`. Throws an `ApiError` if the server would refuse it.
 */
export function applyMutation(
  mutation: Mutation,
  base: RecordReader,
  environment: RuleEnvironment,
): RecordDraft {
  const { entity } = mutation;
  const { rules, account } = environment;
  requirePermission(getRole(base, account), entity, mutation.action);

  const context = createRuleContext(base, environment, mutation.editedAt);
  const write = createWrite(mutation, context);
  for (const { beforeWrite } of rules) runHook(beforeWrite, entity, write, context);
  storeWrite(context.records, entity, write.id, write.after);
  for (const { afterWrite } of rules) runHook(afterWrite, entity, write, context);
  for (const areaRules of rules) areaRules.afterMutation?.(context);
  return context.records;
}
