import type { Project } from '@/api/generated/schema';
import type { OperationSummary } from '@/api/records';
import { evaluateOperation } from '@/domain/cee/evaluateOperation';
import { createInputResolver, getAddressKey } from '@/domain/cee/evaluationInputs';
import type { OperationResult } from '@/domain/cee/types';
import { getMirroredGrantAmount } from '@/domain/grant/applications';
import { isDeepEqual } from '@/domain/isDeepEqual';

import type { RecordDraft } from '../store/RecordDraft';
import type { RuleContext } from './types';

function listVersions<Item>(changes: { before?: Item; after?: Item }[]): Item[] {
  return changes
    .flatMap(({ before, after }) => [before, after])
    .filter((item): item is Item => !!item);
}

/** Lists the projects that the mutation touches, at their former and their current address. */
function listTouchedProjects(records: RecordDraft): Project[] {
  const sheetCodes = new Set(listVersions(records.listChanges('sheet')).map(({ code }) => code));
  const requalified = records
    .listChanges('contractor')
    .filter(({ before, after }) => !isDeepEqual(before?.qualifications, after?.qualifications));
  const children = [
    ...listVersions(records.listChanges('operation')),
    ...listVersions(records.listChanges('grantApplication')),
    ...requalified.flatMap(({ id }) => records.list('operation', { contractorId: id })),
    ...[...sheetCodes].flatMap((sheetCode) => records.list('operation', { sheetCode })),
  ];
  const projectIds = new Set(children.map(({ projectId }) => projectId));
  return [
    ...listVersions(records.listChanges('project')),
    ...[...projectIds].flatMap((id) => records.get('project', id) ?? []),
  ];
}

/** Cumulation and duplicates link all the operations at one address. */
function listProjectsAtSameAddress(records: RecordDraft, projects: Project[]): Project[] {
  const postcodes = new Set(projects.map(({ postcode }) => postcode));
  const addressKeys = new Set(projects.map(getAddressKey));
  return records
    .list('project')
    .filter(({ postcode }) => postcodes.has(postcode))
    .filter((project) => addressKeys.has(getAddressKey(project)));
}

/** A summary has no `eligibility`, so writing it would mark an unaffected operation as changed. */
function selectFieldsToWrite(operation: OperationSummary, result: OperationResult) {
  const { eligibility: _eligibility, ...summaryFields } = result;
  const isSummaryCurrent = isDeepEqual(operation, { ...operation, ...summaryFields });
  return isSummaryCurrent && !('eligibility' in operation) ? {} : result;
}

/** Recomputes the operations that a mutation affects, unless they are in a closed batch. */
export function reevaluateOperations({ records, today, getReferenceData }: RuleContext): void {
  const touchedProjects = listTouchedProjects(records);
  if (touchedProjects.length === 0) return;
  const projects = listProjectsAtSameAddress(records, touchedProjects);
  const operations = projects.flatMap(({ id }) => records.list('operation', { projectId: id }));
  const grantApplications = projects.flatMap(({ id }) =>
    records.list('grantApplication', { projectId: id }),
  );
  const contractors = records.list('contractor');
  const resolveInput = createInputResolver({
    projects,
    operations,
    contractors,
    grantApplications,
  });
  const grantsByOperation = new Map(grantApplications.map((grant) => [grant.operationId, grant]));
  const referenceData = getReferenceData();

  for (const operation of operations) {
    const batch = operation.batchId ? records.get('batch', operation.batchId) : undefined;
    const input = resolveInput(operation);
    if (!input || (batch && batch.status !== 'open')) continue;
    const { result } = evaluateOperation(input, referenceData, today);
    records.patch('operation', operation.id, {
      ...selectFieldsToWrite(operation, result),
      grantAmount: getMirroredGrantAmount(grantsByOperation.get(operation.id)),
    });
  }
}
