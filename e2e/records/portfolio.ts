import type { CreateFields } from '@/api/records';
import { listWarningCodes } from '@/domain/batch/filing';
import { addDays, getToday } from '@/domain/dates';

import { closeBatch } from '../../dev/stack/closeBatch';
import type { DevAccount } from '../../dev/stack/DevAccount';
import { ATTIC_PARAMS } from '../../dev/testing/operationFixtures';
import { createObligatedParty } from './batches';
import { createContractor, createHeatPumpOperation } from './operations';
import { createProject } from './projects';

const CLIENTS = [
  ['Anne', 'Lefèvre', '01000', 'Bourg-en-Bresse', 'very_modest'],
  ['Karim', 'Benali', '38000', 'Grenoble', 'intermediate'],
  ['Marie-Charlotte', 'de La Rochefoucauld-Montbel', '42000', 'Saint-Étienne', 'high'],
  ['Paul', 'Girard', '63000', 'Clermont-Ferrand', 'modest'],
  ['Inès', 'Moreau', '26000', 'Valence', 'very_modest'],
  ['Louis', 'Perrin', '69003', 'Lyon', 'intermediate'],
  ['Chloé', 'Roux', '74000', 'Annecy', 'very_modest'],
  ['Hugo', 'Fontaine', '21000', 'Dijon', 'modest'],
  ['Léa', 'Garnier', '69100', 'Villeurbanne', 'very_modest'],
  ['Yanis', 'Chevalier', '73000', 'Chambéry', 'intermediate'],
] as const;

function getDaysAgo(dayCount: number): string {
  return addDays(getToday(), -dayCount);
}

async function createOperations(account: DevAccount) {
  const qualification = {
    number: 'QPAC/48213',
    categories: [5, 14],
    validFrom: '2025-01-01',
    validTo: getDaysAgo(-40),
  };
  const contractor = await createContractor(account, { qualifications: [qualification] });
  const fieldsByClient: Record<string, Partial<CreateFields<'operation'>>> = {
    Fontaine: { incentiveOfferedAt: null },
    Chevalier: {
      sheetCode: 'BAR-EN-101',
      params: ATTIC_PARAMS,
      incentiveOfferedAt: getDaysAgo(361),
      signedAt: getDaysAgo(360),
      worksStartedAt: getDaysAgo(345),
      completedAt: getDaysAgo(340),
    },
  };
  const operations = [];
  for (const [clientFirstName, clientName, postcode, city, incomeBracket] of CLIENTS) {
    const project = await createProject(account, {
      clientFirstName,
      clientName,
      postcode,
      city,
      incomeBracket,
    });
    const amounts = { costAmount: '14500', incentiveAmount: '3800' };
    const fields = { contractorId: contractor.id, ...amounts, ...fieldsByClient[clientName] };
    operations.push(await createHeatPumpOperation(account, project.id, fields));
  }
  return operations;
}

/** An organisation with an exported, a paid and an open batch, and something in each action card. */
export async function createPortfolio(account: DevAccount) {
  const south = await createObligatedParty(account, { incentivePricePerMWhc: '6.5' });
  const alpine = await createObligatedParty(account, {
    name: 'Compagnie Alpine des Certificats',
    siren: '552081317',
    registryAccountId: '1187DG',
    pricePerMWhc: '7.85',
    precarityPricePerMWhc: null,
  });
  const operations = await createOperations(account);
  const ids = operations.map(({ id }) => id);
  const createBatch = async (
    obligatedPartyId: string,
    name: string | null,
    addOperationIds: string[],
  ) => (await account.createRecord('batch', { obligatedPartyId, name, addOperationIds })).id;
  const settle = (batchId: string, amount: string, reference: string) =>
    account.createRecord('settlement', { batchId, amount, reference, paidAt: getToday() });

  const exportedBatchId = await createBatch(south.id, 'Chantiers de décembre', ids.slice(0, 3));
  await closeBatch(account, exportedBatchId);
  await account.sendRequest('POST', `/batches/${exportedBatchId}/export`);
  await account.updateRecord('operation', ids[1]!, {
    isRejected: true,
    rejectionReason: 'Devis et facture discordants',
  });
  await settle(exportedBatchId, '5000', 'VIR 2027-0114');
  const mistake = await settle(exportedBatchId, '600', 'VIR 2027-0121');
  await account.updateRecord('settlement', mistake.id, { voidReason: 'Concerne un autre lot' });

  const paidBatch = await closeBatch(account, await createBatch(alpine.id, null, ids.slice(3, 4)));
  await settle(paidBatch.id, paidBatch.expectedAmount, 'VIR 88412');

  await createBatch(south.id, 'PAC de janvier', ids.slice(4, 7));
  await account.updateRecord('operation', ids[5]!, { completedAt: null });
  await account.updateRecord('operation', ids[6]!, { worksStartedAt: null });
  await account.updateRecord('operation', ids[8]!, {
    obligatedPartyId: south.id,
    filedAt: getToday(),
    acknowledgedWarnings: listWarningCodes(operations[8]!),
  });
  await account.createRecord('grantApplication', {
    operationId: ids[0],
    status: 'granted',
    applicationNumber: 'MPR-2026-1204877',
    submittedAt: getDaysAgo(25),
    amount: '5000',
  });
  return { exportedBatchId, paymentsProjectId: operations[0]!.projectId };
}
