import { randomUUID } from 'node:crypto';

import type { ApiError } from '@/api/ApiError';
import type { EntityName, Mutation, ReferenceData, Role } from '@/api/generated/schema';
import type { CreateFields, FullRecord, UpdateFields } from '@/api/records';
import { getToday } from '@/domain/dates';
import {
  applyMutation,
  createEmptyRecord,
  createRuleContext,
  LOCAL_RULES,
  type RuleEnvironment,
} from '@/sync/rules/applyMutation';
import { createReferenceDataResolver } from '@/sync/rules/createReferenceDataResolver';
import { mergeFields } from '@/sync/rules/mergeFields';
import type { RuleContext } from '@/sync/rules/types';
import type { RecordFilter } from '@/sync/store/types';
import type { Account, Fields } from '@/sync/types';

import { bundledReferenceData } from '../testing/bundledReferenceData';
import { accountsServerRules } from './accountsInMemory';
import { createAuditEntries, type AuditOrigin } from './auditEntries';
import { batchesServerRules } from './batchesInMemory';
import { requireUnchangedChildren, resolveFieldConflicts, storeFieldEdits } from './conflicts';
import { InMemoryDatabase, type FieldEdit } from './InMemoryDatabase';
import { solarServerRules } from './solarInMemory';
import { validateFields } from './validateFields';

/** The server of one organisation, in memory. Its record helpers act as the founding admin. */
export class InMemoryServer {
  readonly database = new InMemoryDatabase();
  readonly orgId: string = randomUUID();
  readonly admin: Account;
  referenceData: ReferenceData = bundledReferenceData;
  /** While set, every request of the sync service rejects with it. */
  requestError: ApiError | null = null;
  private readonly deviceId = randomUUID();
  private readonly resolveReferenceData = createReferenceDataResolver(() => this.referenceData);

  constructor(readonly getNow: () => Date = () => new Date()) {
    const { orgId } = this;
    this.admin = { userId: randomUUID(), orgId, email: 'admin@adret.test', role: 'admin' };
    this.insertRecord('organisation', { id: orgId, name: 'Soleil du Rhône', siren: '732829320' });
    this.insertMember(this.admin);
  }

  addMember(role: Role, email = `${role}-${randomUUID().slice(0, 8)}@adret.test`): Account {
    const account = { userId: randomUUID(), orgId: this.orgId, email, role };
    this.insertMember(account);
    return account;
  }

  getRecord<E extends EntityName>(entity: E, id: string): FullRecord<E> | undefined {
    return this.database.getRecord(entity, id);
  }

  listRecords<E extends EntityName>(entity: E, filter?: RecordFilter<E>): FullRecord<E>[] {
    return this.database.records.list(entity, filter) as FullRecord<E>[];
  }

  createRecord<E extends EntityName>(
    entity: E,
    fields: CreateFields<E>,
    id: string = randomUUID(),
  ) {
    this.applyAdminEdit({ entity, entityId: id, action: 'create', fields });
    return id;
  }

  updateRecord<E extends EntityName>(entity: E, id: string, fields: UpdateFields<E>): void {
    this.applyAdminEdit({ entity, entityId: id, action: 'update', fields });
  }

  deleteRecord(entity: EntityName, id: string): void {
    this.applyAdminEdit({ entity, entityId: id, action: 'delete', fields: {} });
  }

  /** Writes without validation or write hooks, then runs the `afterMutation` rules. */
  writeRecords<Result>(write: (context: RuleContext) => Result, account = this.admin): Result {
    const environment = this.createEnvironment(account);
    const origin = this.createOrigin(account, null);
    const context = createRuleContext(this.database.records, environment, origin.at);
    const result = write(context);
    for (const rules of environment.rules) rules.afterMutation?.(context);
    this.database.commit(context.records, origin, null);
    return result;
  }

  /** Stores a record as given, with the schema's defaults for its other fields. */
  insertRecord<E extends EntityName>(entity: E, fields: Partial<FullRecord<E>>): string {
    return this.writeRecords((context) => {
      const record = { ...createEmptyRecord(entity, randomUUID(), context), ...fields };
      context.records.put(entity, record as never);
      return record.id;
    });
  }

  /** Returns the names of the superseded fields. Throws an `ApiError` for a refusal. */
  applyMutation(mutation: Mutation, account: Account, edit: FieldEdit): string[] {
    const { database } = this;
    const { entity, entityId, action } = mutation;
    validateFields(mutation);
    const before = this.getRecord(entity, entityId);
    if (action === 'delete' && !before) return [];
    const conflicts = resolveFieldConflicts(database, mutation, edit);
    const winning = { ...mutation, fields: conflicts.winningFields };
    const draft = applyMutation(winning, database.records, this.createEnvironment(account));
    if (action === 'delete') requireUnchangedChildren(database, mutation, edit.deviceId);

    const origin = this.createOrigin(account, mutation.id);
    if (before) {
      const superseded = mergeFields(entity, before, conflicts.supersededFields);
      const entries = createAuditEntries(entity, before, superseded, origin);
      database.appendAuditEntries(entries.map((entry) => ({ ...entry, isSuperseded: true })));
    }
    if (before || entity === 'simulation') storeFieldEdits(database, winning, edit);
    database.commit(draft, origin, edit.deviceId);
    return conflicts.supersededNames;
  }

  private insertMember({ userId, email, role }: Account): void {
    this.insertRecord('member', { userId, email, role });
  }

  private applyAdminEdit(change: Omit<Mutation, 'id' | 'editedAt'>): void {
    const now = this.getNow();
    const fields = JSON.parse(JSON.stringify(change.fields)) as Fields;
    const mutation = { ...change, fields, id: randomUUID(), editedAt: now.toISOString() };
    this.applyMutation(mutation, this.admin, { time: now.getTime(), deviceId: this.deviceId });
  }

  private createEnvironment(account: Account): RuleEnvironment {
    const serverRules = [accountsServerRules, batchesServerRules, solarServerRules];
    return {
      account,
      today: getToday(this.getNow()),
      rules: [...LOCAL_RULES, ...serverRules],
      resolveReferenceData: this.resolveReferenceData,
    };
  }

  private createOrigin({ userId, email }: Account, mutationId: string | null): AuditOrigin {
    const at = this.getNow().toISOString();
    return { orgId: this.orgId, userId, userEmail: email, at, mutationId };
  }
}
