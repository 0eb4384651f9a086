import type { EntityName } from '@/api/generated/schema';
import type { RecordSummary } from '@/api/records';

type Scalar = string | number | boolean | null;

/** Keeps the records whose fields equal all the given values. An undefined value is ignored. */
export type RecordFilter<E extends EntityName> = {
  [Field in keyof RecordSummary<E>]?: Extract<RecordSummary<E>[Field], Scalar>;
};

export interface RecordReader {
  get<E extends EntityName>(entity: E, id: string): RecordSummary<E> | undefined;
  /** The order of the result is unspecified. */
  list<E extends EntityName>(entity: E, filter?: RecordFilter<E>): RecordSummary<E>[];
}

/** A record of any entity, for code that treats all entities alike. */
export type AnyRecord = { id: string } & Record<string, unknown>;

export type RecordIdsByEntity = Map<EntityName, Set<string>>;
