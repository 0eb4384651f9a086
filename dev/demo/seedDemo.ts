import { normalizeSearchText } from '@/domain/input';

import { DevAccount } from '../stack/DevAccount';
import { DEMO_EMAILS } from './demoAccounts';
import { DEMO_PROJECTS, type DemoBatchName, type DemoProject } from './demoProjects';
import { seedBatch, type DemoBatch } from './seedBatch';
import { seedOperation } from './seedOperation';
import { seedSettings } from './seedSettings';
import { seedSolar } from './seedSolar';

function buildProjectFields({ client, location, household, status }: DemoProject, index: number) {
  const [clientFirstName, clientName] = client;
  const [address, postcode, city] = location;
  const [householdSize, incomeBracket] = household;
  const mailbox = normalizeSearchText(`${clientFirstName} ${clientName}`).replace(/[^a-z]+/g, '.');
  return {
    clientFirstName,
    clientName,
    address,
    postcode,
    city,
    householdSize,
    incomeBracket,
    status,
    email: `${mailbox}@example.org`,
    // ARCEP reserves 06 39 98 for fiction.
    phone: `06 39 98 ${10 + index} ${40 + index}`,
    constructionYear: 1962 + ((index * 7) % 43),
  };
}

/** Fills the demo organisation through the API, unless it already has projects. */
export async function seedDemo(apiUrl: string): Promise<void> {
  const admin = await DevAccount.create(apiUrl, { email: DEMO_EMAILS.admin });
  if ((await admin.listRecords('project')).length > 0) return;
  const editor = await DevAccount.create(apiUrl, { email: DEMO_EMAILS.editor });
  const { organisation, contractorId, mainParty, secondParty } = await seedSettings(admin);

  const createBatch = (name: DemoBatchName, obligatedPartyId: string): DemoBatch => ({
    name,
    obligatedPartyId,
    operationIds: [],
    rejectedOperationIds: [],
  });
  const batches = [
    createBatch('paid', mainParty.id),
    createBatch('validated', secondParty.id),
    createBatch('exported', mainParty.id),
    createBatch('closed', secondParty.id),
    createBatch('open', mainParty.id),
  ];

  for (const [index, demoProject] of DEMO_PROJECTS.entries()) {
    const project = await editor.createRecord('project', buildProjectFields(demoProject, index));
    if (demoProject.roof) await seedSolar(editor, organisation, project, demoProject.roof);
    for (const demoOperation of demoProject.operations ?? []) {
      const batch = batches.find(({ name }) => name === demoOperation.stage);
      const parties = { contractorId, obligatedPartyId: batch?.obligatedPartyId ?? mainParty.id };
      const { id } = await seedOperation(editor, project, demoOperation, parties);
      batch?.operationIds.push(id);
      if (demoOperation.isRejected) batch?.rejectedOperationIds.push(id);
    }
  }
  for (const batch of batches) await seedBatch(admin, batch);
}
