import type { EntityName, MutationAction } from '@/api/generated/schema';
import type { FullRecord, RecordSummary } from '@/api/records';

import type { RecordDraft } from '../store/RecordDraft';
import type { Account } from '../types';
import type { ResolvedReferenceData } from './resolveReferenceData';

export interface RuleContext {
  /** Holds the writes of the current mutation. They are dropped if a rule throws. */
  records: RecordDraft;
  account: Account;
  /** The instant of the edit, in ISO 8601. */
  now: string;
  /** The date in Europe/Paris, as YYYY-MM-DD. */
  today: string;
  /** The bundled data with the overlays that `records` holds at the time of the call. */
  getReferenceData(): ResolvedReferenceData;
}

export interface RecordWrite<E extends EntityName> {
  action: MutationAction;
  id: string;
  /** The fields as submitted, write-only ones included. */
  fields: Partial<FullRecord<E>>;
  /** Undefined for a create. */
  before: RecordSummary<E> | undefined;
  /** The record with `fields` applied and nothing derived yet. Undefined for a delete. */
  after: RecordSummary<E> | undefined;
}

export type WriteHooks = {
  [E in EntityName]?: (write: RecordWrite<E>, context: RuleContext) => void;
};

/** One area's copy of the server's rules. A hook refuses a write by throwing an `ApiError`. */
export interface AreaRules {
  beforeWrite?: WriteHooks;
  afterWrite?: WriteHooks;
  /** Runs once per mutation, after the `afterWrite` hooks of every area. */
  afterMutation?(context: RuleContext): void;
}
