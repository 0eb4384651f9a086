import type { Mutation } from '@/api/generated/schema';

import type { RecordReader } from '../store/types';
import type { Fields } from '../types';
import type { QueuedMutation } from './types';

const IDENTITY_FIELDS = [
  'clientName',
  'clientFirstName',
  'name',
  'reference',
  'sheetCode',
  'code',
  'version',
  'sortIndex',
  'tableName',
  'email',
  'rowKey',
  'projectId',
  'operationId',
  'roofFaceId',
  'batchId',
];

function pickFields(record: Fields | undefined, fields: readonly string[]): Fields {
  const presentFields = fields.filter((field) => record?.[field] !== undefined);
  return Object.fromEntries(presentFields.map((field) => [field, record?.[field]]));
}

/** Adds what the sync screen needs to show `mutation`, from the records before and after it. */
export function describeMutation(
  mutation: Mutation,
  recordsBefore: RecordReader,
  recordsAfter: RecordReader,
): QueuedMutation {
  const before = recordsBefore.get(mutation.entity, mutation.entityId);
  const after = recordsAfter.get(mutation.entity, mutation.entityId);
  return {
    mutation,
    identity: pickFields(after ?? before, IDENTITY_FIELDS),
    previousFields: pickFields(before, Object.keys(mutation.fields)),
  };
}
