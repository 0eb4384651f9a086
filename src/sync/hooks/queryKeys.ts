import type { EntityName } from '@/api/generated/schema';

import type { AuditFilter } from '../audit/AuditLog';

/** The keys of the queries that mirror the engine. */
export const queryKeys = {
  record: (entity: EntityName, id: string) => ['record', entity, id] as const,
  fullRecord: (entity: EntityName, id: string) => ['fullRecord', entity, id] as const,
  records: (entity: EntityName, filter: object) => ['records', entity, filter] as const,
  auditEntries: (filter: AuditFilter) => ['auditEntries', filter] as const,
};

export type RecordQueryKey = ReturnType<(typeof queryKeys)['record' | 'fullRecord' | 'records']>;
