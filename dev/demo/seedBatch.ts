import { closeBatch } from '../stack/closeBatch';
import type { DevAccount } from '../stack/DevAccount';
import type { DemoBatchName } from './demoProjects';
import { getDateDaysAgo } from './getDateDaysAgo';

const BATCH_TITLES: Record<DemoBatchName, string> = {
  paid: 'Chauffage, première campagne',
  validated: 'Pompes à chaleur, deuxième campagne',
  exported: 'Remplacements de chaudières fioul',
  closed: 'Chauffage et eau chaude',
  open: 'Prochain dépôt',
};

export interface DemoBatch {
  name: DemoBatchName;
  obligatedPartyId: string;
  operationIds: string[];
  rejectedOperationIds: string[];
}

async function settleBatch(account: DevAccount, batchId: string, isPaidInFull: boolean) {
  const { expectedAmount, reference } = await account.getRecord('batch', batchId);
  await account.createRecord('settlement', {
    batchId,
    amount: isPaidInFull ? expectedAmount : String(Math.round(Number(expectedAmount) / 2)),
    paidAt: getDateDaysAgo(0),
    reference: `VIR ${reference}`,
  });
}

/** Creates the batch, and takes it through each step up to the state that it is named after. */
export async function seedBatch(account: DevAccount, demoBatch: DemoBatch): Promise<void> {
  const { name, obligatedPartyId, operationIds, rejectedOperationIds } = demoBatch;
  const batch = await account.createRecord('batch', {
    obligatedPartyId,
    name: BATCH_TITLES[name],
    addOperationIds: operationIds,
  });
  if (name === 'open') return;

  await closeBatch(account, batch.id);
  if (name === 'closed') return;

  await account.sendRequest('POST', `/batches/${batch.id}/export?format=xml`);
  if (name === 'exported') return;

  await account.updateRecord('batch', batch.id, {
    validatedAt: getDateDaysAgo(0),
    registryReference: `EMMY-${batch.reference}`,
  });
  for (const operationId of rejectedOperationIds) {
    const rejectionReason = 'La facture ne mentionne pas le SCOP de l’équipement.';
    await account.updateRecord('operation', operationId, { isRejected: true, rejectionReason });
  }
  await settleBatch(account, batch.id, name === 'paid');
}
