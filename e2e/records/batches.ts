import type { CreateFields } from '@/api/records';

import { closeBatch } from '../../dev/stack/closeBatch';
import type { DevAccount } from '../../dev/stack/DevAccount';
import { createHeatPumpOperation } from './operations';
import { createProject } from './projects';

export function createObligatedParty(
  account: DevAccount,
  fields: Partial<CreateFields<'obligatedParty'>> = {},
) {
  return account.createRecord('obligatedParty', {
    name: 'Énergies du Sud',
    siren: '069805133',
    registryAccountId: '0042OB',
    pricePerMWhc: '8',
    precarityPricePerMWhc: '14',
    ...fields,
  });
}

/** Creates one very modest household per name, each with an eligible heat pump. */
export async function createClientOperations(
  account: DevAccount,
  clientNames: readonly string[],
  fields: Partial<CreateFields<'operation'>> = {},
) {
  const operations = [];
  for (const clientName of clientNames) {
    const address = `1 rue ${clientName}`;
    const project = await createProject(account, {
      clientName,
      address,
      incomeBracket: 'very_modest',
    });
    operations.push(await createHeatPumpOperation(account, project.id, fields));
  }
  return operations;
}

/** Creates a party and an open batch of it, with one operation per client name. */
export async function createOpenBatch(account: DevAccount, clientNames = ['Dupont', 'Martin']) {
  const party = await createObligatedParty(account);
  const operations = await createClientOperations(account, clientNames);
  const batch = await account.createRecord('batch', {
    obligatedPartyId: party.id,
    addOperationIds: operations.map(({ id }) => id),
  });
  return { party, operations, batch };
}

export async function createClosedBatch(account: DevAccount, clientNames?: string[]) {
  const records = await createOpenBatch(account, clientNames);
  return { ...records, batch: await closeBatch(account, records.batch.id) };
}
