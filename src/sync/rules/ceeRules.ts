import { ApiError } from '@/api/ApiError';
import type { DataIssue } from '@/domain/cee/dataIssues';
import { validateSheet, validateSheetRemoval } from '@/domain/cee/sheetValidation';
import { resolveDepartement } from '@/domain/geography/postcodes';

import { reevaluateOperations } from './reevaluateOperations';
import type { AreaRules, RecordWrite, RuleContext } from './types';

function refuseIssues(issues: readonly (Pick<DataIssue, 'path'> & { code: string })[]): void {
  if (issues.length === 0) return;
  const fieldErrors = issues.map(({ path, code }) => ({ field: path, code, message: code }));
  const message = fieldErrors.map(({ field, code }) => `${field}: ${code}`).join(', ');
  throw new ApiError({ code: 'validation_failed', status: 422, message, fieldErrors });
}

function throwRecordInUse(message: string): never {
  throw new ApiError({ code: 'record_in_use', status: 409, message });
}

function deriveClimateZone(write: RecordWrite<'project'>, context: RuleContext): void {
  const { id, fields, before, after } = write;
  if (!after || (fields.postcode === undefined && fields.departement === undefined)) return;
  const keptCode = before?.postcode === after.postcode ? before.departement : undefined;
  const { departement, error } = resolveDepartement(
    context.getReferenceData(),
    after.postcode,
    fields.departement ?? keptCode,
  );
  if (!departement) {
    return refuseIssues([
      { code: error, path: error === 'unknown_postcode' ? 'postcode' : 'departement' },
    ]);
  }
  const { code, climateZone } = departement;
  context.records.patch('project', id, { departement: code, climateZone });
}

function checkSheetCode({ fields }: RecordWrite<'operation'>, context: RuleContext): void {
  if (fields.sheetCode === undefined) return;
  const isKnown = context.getReferenceData().sheets.some(({ code }) => code === fields.sheetCode);
  if (!isKnown) refuseIssues([{ code: 'invalid', path: 'sheetCode' }]);
}

function checkContractor({ action, id, fields }: RecordWrite<'contractor'>, context: RuleContext) {
  if (fields.qualifications?.some(({ validFrom, validTo }) => validTo < validFrom)) {
    refuseIssues([{ code: 'dates_reversed', path: 'qualifications' }]);
  }
  if (action === 'delete' && context.records.list('operation', { contractorId: id }).length > 0) {
    throwRecordInUse(`Contractor ${id} is used by an operation`);
  }
}

function releaseDefaultContractor(
  { action, id }: RecordWrite<'contractor'>,
  { records }: RuleContext,
) {
  if (action !== 'delete') return;
  for (const organisation of records.list('organisation', { defaultContractorId: id })) {
    records.patch('organisation', organisation.id, { defaultContractorId: null });
  }
}

function checkSheet({ before, after }: RecordWrite<'sheet'>, context: RuleContext): void {
  const { sheets, bundled } = context.getReferenceData();
  if (after) refuseIssues(validateSheet(after, sheets));
  if (after || !before) return;
  const operations = context.records.list('operation', { sheetId: before.id });
  const issues = validateSheetRemoval(before, sheets, bundled.sheets, operations);
  if (issues.some(({ code }) => code === 'sheet_in_use')) {
    throwRecordInUse(`Sheet ${before.id} is used by an operation`);
  }
  refuseIssues(issues);
}

export const ceeRules: AreaRules = {
  beforeWrite: { operation: checkSheetCode, contractor: checkContractor, sheet: checkSheet },
  afterWrite: { project: deriveClimateZone, contractor: releaseDefaultContractor },
  afterMutation: reevaluateOperations,
};
