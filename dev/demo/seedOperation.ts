import type { GrantStatus, IncomeBracket, Operation, Project } from '@/api/generated/schema';

import type { DevAccount } from '../stack/DevAccount';
import type { DemoOperation } from './demoProjects';
import { DEMO_WORKS } from './demoWorks';
import { getDateDaysAgo } from './getDateDaysAgo';

const PREMIUM_PER_KWH_CUMAC = 0.0062;
const HEAT_PUMP_GRANTS: Partial<Record<IncomeBracket, string>> = {
  very_modest: '5000',
  modest: '4000',
  intermediate: '3000',
};

function buildGrantFields(status: GrantStatus, project: Project, signedDaysAgo: number) {
  if (status === 'draft') return { status };
  return {
    status,
    applicationNumber: `MPR-${project.postcode}-${String(signedDaysAgo).padStart(4, '0')}`,
    submittedAt: getDateDaysAgo(signedDaysAgo - 2),
    amount: HEAT_PUMP_GRANTS[project.incomeBracket],
    paidAt: status === 'paid' ? getDateDaysAgo(signedDaysAgo - 90) : null,
  };
}

export async function seedOperation(
  account: DevAccount,
  project: Project,
  { works, signedDaysAgo, stage, grant }: DemoOperation,
  parties: { contractorId: string; obligatedPartyId: string },
): Promise<Operation> {
  const hasStarted = stage !== 'awaitingWorks';
  const operation = await account.createRecord('operation', {
    ...DEMO_WORKS[works],
    ...parties,
    projectId: project.id,
    visitedAt: getDateDaysAgo(signedDaysAgo + 12),
    incentiveOfferedAt: getDateDaysAgo(signedDaysAgo + 3),
    signedAt: getDateDaysAgo(signedDaysAgo),
    worksStartedAt: hasStarted ? getDateDaysAgo(signedDaysAgo - 18) : null,
    completedAt: hasStarted ? getDateDaysAgo(signedDaysAgo - 24) : null,
  });
  const incentiveAmount = String(Math.round(Number(operation.finalCumac) * PREMIUM_PER_KWH_CUMAC));
  await account.updateRecord('operation', operation.id, { incentiveAmount });
  if (grant) {
    const fields = buildGrantFields(grant, project, signedDaysAgo);
    await account.createRecord('grantApplication', { operationId: operation.id, ...fields });
  }
  // Once its sheet has ended, an operation stays a draft and cannot be filed.
  if (stage === 'filed' && operation.isEligible) {
    await account.updateRecord('operation', operation.id, {
      filedAt: getDateDaysAgo(signedDaysAgo - 30),
      acknowledgedWarnings: operation.warnings.map(({ code }) => code),
    });
  }
  return operation;
}
