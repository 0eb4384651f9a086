import type { EntityName } from '@/api/generated/schema';

import type { AnyRecord, RecordReader } from '../store/types';

/** For each child entity, the parent whose deletion removes it. */
const PARENTS: Partial<Record<EntityName, { entity: EntityName; field: string }>> = {
  roofFace: { entity: 'project', field: 'projectId' },
  shadeZone: { entity: 'roofFace', field: 'roofFaceId' },
  simulation: { entity: 'project', field: 'projectId' },
  proposal: { entity: 'project', field: 'projectId' },
  operation: { entity: 'project', field: 'projectId' },
  grantApplication: { entity: 'operation', field: 'operationId' },
};

interface RecordKey {
  entity: EntityName;
  id: string;
}

export function getParentKey(entity: EntityName, record: AnyRecord): RecordKey | null {
  const parent = PARENTS[entity];
  return parent ? { entity: parent.entity, id: String(record[parent.field]) } : null;
}

/** Lists the records that the deletion of a record also removes. */
export function listDescendants(records: RecordReader, { entity, id }: RecordKey): RecordKey[] {
  return Object.entries(PARENTS)
    .filter(([, parent]) => parent.entity === entity)
    .flatMap(([name, parent]) => {
      const childEntity = name as EntityName;
      const children = records.list(childEntity, { [parent.field]: id });
      return children.map((child) => ({ entity: childEntity, id: child.id }));
    })
    .flatMap((child) => [child, ...listDescendants(records, child)]);
}
