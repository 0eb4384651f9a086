import { recordSchemas } from '@/api/generated/recordSchemas';
import type { EntityName } from '@/api/generated/schema';

/** Bookkeeping, and derived data that the server does not audit. */
export const UNLISTED_FIELDS = new Set([
  'id',
  'orgId',
  'userId',
  'syncVersion',
  'createdAt',
  'updatedAt',
  'rowKey',
  'simulationId',
  'inputsHash',
  'html',
  'content',
  'eligibility',
  'warnings',
  'snapshot',
]);

export const REFERENCED_ENTITIES: Record<string, EntityName> = {
  projectId: 'project',
  operationId: 'operation',
  resubmittedFromId: 'operation',
  addOperationIds: 'operation',
  removeOperationIds: 'operation',
  batchId: 'batch',
  obligatedPartyId: 'obligatedParty',
  contractorId: 'contractor',
  defaultContractorId: 'contractor',
  roofFaceId: 'roofFace',
};

const PARAMETER_PREFIX = 'params.';

function getProperties(entity: EntityName): Record<string, { format?: string; type?: string }> {
  return recordSchemas[entity].properties;
}

export function getFieldFormat(entity: EntityName, field: string): string | undefined {
  return getProperties(entity)[field]?.format;
}

/** Returns the parameter that `field` names, for an audit field of the form `params.<name>`. */
export function getParameterName(field: string): string | undefined {
  return field.startsWith(PARAMETER_PREFIX) ? field.slice(PARAMETER_PREFIX.length) : undefined;
}

/** Drops the unlisted fields, and sorts the others as the contract does. */
export function listShownFields(entity: EntityName, fields: readonly string[]): string[] {
  const order = Object.keys(getProperties(entity));
  const getIndex = (field: string) => order.indexOf(getParameterName(field) ? 'params' : field);
  return [...new Set(fields)]
    .filter((field) => !UNLISTED_FIELDS.has(field))
    .sort((first, second) => getIndex(first) - getIndex(second));
}
