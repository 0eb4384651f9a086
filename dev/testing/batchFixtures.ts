import type { CreateFields } from '@/api/records';

import { freezeBatch } from '../inMemory/freezeBatch';
import { InMemoryServer } from '../inMemory/InMemoryServer';
import { createHeatPumpFields, OBLIGATED_PARTY_FIELDS, PROJECT_FIELDS } from './sampleFields';

/** Adds a project with an eligible heat pump of 545,400 kWh cumac, worth 4,635.90 euros. */
export function addClientOperation(
  server: InMemoryServer,
  clientName: string,
  fields: Partial<CreateFields<'operation'>> = {},
) {
  const address = `1 rue ${clientName}`;
  const projectId = server.createRecord('project', { ...PROJECT_FIELDS, clientName, address });
  const operationId = server.createRecord('operation', {
    ...createHeatPumpFields(projectId),
    ...fields,
  });
  return { projectId, operationId };
}

/** A server with one party, and the operations of Dupont (OP-000001) and Martin (OP-000002). */
export function createServerWithOperations() {
  const server = new InMemoryServer();
  const partyId = server.createRecord('obligatedParty', OBLIGATED_PARTY_FIELDS);
  const dupont = addClientOperation(server, 'Dupont');
  const martin = addClientOperation(server, 'Martin');
  return { server, partyId, dupont, martin };
}

export function createServerWithBatch(status: 'open' | 'closed' | 'exported') {
  const records = createServerWithOperations();
  const { server, partyId, dupont, martin } = records;
  const batchId = server.createRecord('batch', {
    obligatedPartyId: partyId,
    addOperationIds: [dupont.operationId, martin.operationId],
  });
  server.writeRecords((context) => {
    if (status !== 'open') freezeBatch(context, batchId);
    if (status === 'exported') context.records.patch('batch', batchId, { exportedAt: context.now });
  });
  return { ...records, batchId };
}
