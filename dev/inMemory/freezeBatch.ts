import type { OperationSnapshot } from '@/api/generated/schema';
import type { OperationSummary } from '@/api/records';
import { listWarningCodes } from '@/domain/batch/filing';
import type { RuleContext } from '@/sync/rules/types';

function createSnapshot(operation: OperationSummary, context: RuleContext): OperationSnapshot {
  const project = context.records.get('project', operation.projectId)!;
  const contractor = context.records.get('contractor', operation.contractorId ?? '');
  const sheet = context.getReferenceData().sheets.find(({ id }) => id === operation.sheetId);
  return {
    clientName: project.clientName,
    clientFirstName: project.clientFirstName ?? undefined,
    address: project.address,
    postcode: project.postcode,
    city: project.city ?? undefined,
    climateZone: project.climateZone,
    incomeBracket: project.incomeBracket,
    householdSize: project.householdSize,
    housingType: project.housingType,
    contractorName: contractor?.name,
    contractorSiren: contractor?.siren,
    sheetTitle: sheet?.details.title.fr,
  };
}

/** Closes an existing batch without any check. Call it inside `InMemoryServer.writeRecords`. */
export function freezeBatch(context: RuleContext, batchId: string): void {
  const { records } = context;
  for (const operation of records.list('operation', { batchId })) {
    records.patch('operation', operation.id, {
      snapshot: createSnapshot(operation, context),
      acknowledgedWarnings: listWarningCodes(operation),
    });
  }
  const party = records.get('obligatedParty', records.get('batch', batchId)!.obligatedPartyId)!;
  const { name, siren, registryAccountId, pricePerMWhc, precarityPricePerMWhc } = party;
  records.patch('batch', batchId, {
    closedAt: context.now,
    closedBy: context.account.email,
    partySnapshot: { name, siren, registryAccountId, pricePerMWhc, precarityPricePerMWhc },
  });
}
