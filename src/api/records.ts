import { recordSchemas } from './generated/recordSchemas';
import type { EntityName, MutationAction, RecordsByEntity, Role } from './generated/schema';

type Properties<E extends EntityName> = (typeof recordSchemas)[E]['properties'];

/** The fields of `E` whose schema has all of `Keywords`. */
type FieldsWith<E extends EntityName, Keywords> = {
  [Field in keyof Properties<E>]: Properties<E>[Field] extends Keywords ? Field : never;
}[keyof Properties<E>];

type OptionalAtCreation =
  | { nullable: true }
  | { default: unknown }
  | { writeOnly: true }
  | { 'x-derived-when-omitted': true };

/** Large fields that lists never show. The app keeps them on disk and reads them on demand. */
export const DETAIL_FIELDS = {
  operation: ['eligibility', 'snapshot'],
  proposal: ['html'],
  simulation: ['loadCurve'],
} as const;

export type EntityWithDetails = keyof typeof DETAIL_FIELDS;
type DetailField<E> = E extends EntityWithDetails ? (typeof DETAIL_FIELDS)[E][number] : never;

type FullRecords = { [E in EntityName]: NonNullable<RecordsByEntity[E]>[number] };
type Summaries = {
  [E in EntityName]: Omit<FullRecords[E], DetailField<E>> & { readonly id: string };
};
type WritableFields<E extends EntityName> = Omit<FullRecords[E], FieldsWith<E, { readOnly: true }>>;
type CreateFieldsByEntity = {
  [E in EntityName]: Partial<WritableFields<E>> &
    Omit<WritableFields<E>, FieldsWith<E, OptionalAtCreation>>;
};
type UpdateFieldsByEntity = {
  [E in EntityName]: Partial<Omit<WritableFields<E>, FieldsWith<E, { 'x-immutable': true }>>>;
};

export type FullRecord<E extends EntityName> = FullRecords[E];
/** A record without its `DETAIL_FIELDS`. */
export type RecordSummary<E extends EntityName> = Summaries[E];
export type CreateFields<E extends EntityName> = CreateFieldsByEntity[E];
export type UpdateFields<E extends EntityName> = UpdateFieldsByEntity[E];

export type OperationSummary = RecordSummary<'operation'>;
export type ProposalSummary = RecordSummary<'proposal'>;

export interface PropertySchema {
  type?: string;
  format?: string;
  enum?: readonly string[];
  pattern?: string;
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  default?: unknown;
  nullable?: boolean;
  readOnly?: boolean;
  writeOnly?: boolean;
  'x-immutable'?: boolean;
  'x-derived-when-omitted'?: boolean;
}

interface RecordSchema {
  writeRole: Role;
  actions: readonly MutationAction[];
  properties: Record<string, PropertySchema>;
}

export const ENTITY_NAMES = Object.keys(recordSchemas) as EntityName[];

export function getRecordSchema(entity: EntityName): RecordSchema {
  return recordSchemas[entity];
}

export function hasDetailFields(entity: EntityName): entity is EntityWithDetails {
  return entity in DETAIL_FIELDS;
}
