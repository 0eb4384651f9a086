import type {
  CriterionResult,
  OperationWarning,
  Qualification,
  QualificationRequirement,
  SheetDetails,
  WarningCode,
} from '@/api/generated/schema';
import { addDays, countDaysBetween } from '@/domain/dates';

import { areConditionsMet, type FieldValues } from './conditions';
import { isInPeriod } from './periods';
import type { EvaluationInput, OperationInput } from './types';

/** The criteria that the evaluator adds to a sheet's own. A sheet cannot reuse these ids. */
export const FILE_CRITERION_IDS = [
  'sheet_version',
  'volume',
  'signature_date',
  'completion_date',
  'building_age',
  'qualification',
  'visit_date',
  'offer_date',
  'works_start',
  'cumulation',
] as const;

export type FileCriterionId = (typeof FILE_CRITERION_IDS)[number];

const MIN_BUILDING_AGE_YEARS = 2;
const MAX_OFFER_DELAY_DAYS = 14;

/** Pass or fail, a warning when a value is missing, or undefined when the rule does not apply. */
type Outcome = boolean | WarningCode | undefined;

interface FileChecks {
  results: CriterionResult[];
  warnings: OperationWarning[];
}

export function isFileCriterion(id: string): id is FileCriterionId {
  return FILE_CRITERION_IDS.some((fileCriterionId) => fileCriterionId === id);
}

export function createResult(criterion: FileCriterionId, pass: boolean): CriterionResult {
  return pass ? { criterion, pass } : { criterion, pass, message: 'not_met' };
}

function checkRequiredDates(operation: OperationInput): CriterionResult[] {
  const { signedAt, worksStartedAt, completedAt } = operation;
  const isInOrder = (date: string) =>
    (signedAt === null || signedAt <= date) && (worksStartedAt === null || worksStartedAt <= date);
  return [
    signedAt === null
      ? { criterion: 'signature_date', pass: false, message: 'missing' }
      : createResult('signature_date', true),
    completedAt === null
      ? { criterion: 'completion_date', pass: false, message: 'missing' }
      : createResult('completion_date', isInOrder(completedAt)),
  ];
}

/** Only the year of construction is known, so a difference of exactly two years proves nothing. */
function checkBuildingAge(constructionYear: number | null, engagementDate: string): Outcome {
  if (constructionYear === null) return 'construction_year_missing';
  const yearCount = Number(engagementDate.slice(0, 4)) - constructionYear;
  if (yearCount === MIN_BUILDING_AGE_YEARS) return 'building_age_uncertain';
  return yearCount > MIN_BUILDING_AGE_YEARS;
}

export function listApplicableRequirements(
  details: SheetDetails,
  values: FieldValues,
): QualificationRequirement[] {
  return details.qualifications.filter(({ conditions }) => areConditionsMet(conditions, values));
}

export function isRequirementMet(
  { categories }: QualificationRequirement,
  qualifications: Qualification[],
  date: string,
): boolean {
  return qualifications.some(
    (qualification) =>
      isInPeriod(date, qualification) &&
      qualification.categories.some((category) => categories.includes(category)),
  );
}

function checkQualifications(
  requirements: QualificationRequirement[],
  qualifications: Qualification[],
  date: string,
): Outcome {
  if (requirements.length === 0) return undefined;
  if (qualifications.length === 0) return 'qualification_missing';
  return requirements.every((requirement) => isRequirementMet(requirement, qualifications, date));
}

function checkVisit(details: SheetDetails, { visitedAt, signedAt }: OperationInput): Outcome {
  if (!details.requiresVisit) return undefined;
  if (visitedAt === null) return 'visit_date_missing';
  return signedAt === null ? undefined : visitedAt <= signedAt;
}

/** Without a start date, works are known to have started by their completion. */
function getLatestWorksStart({ worksStartedAt, completedAt }: OperationInput): string | null {
  return worksStartedAt ?? completedAt;
}

export function getLatestOfferDate(operation: OperationInput, signedAt: string): string {
  const deadline = addDays(signedAt, MAX_OFFER_DELAY_DAYS);
  const worksStart = getLatestWorksStart(operation);
  return worksStart !== null && worksStart < deadline ? worksStart : deadline;
}

function checkOffer(operation: OperationInput): Outcome {
  const { incentiveOfferedAt, signedAt } = operation;
  if (incentiveOfferedAt === null) return 'offer_date_missing';
  if (signedAt === null) return undefined;
  const worksStart = getLatestWorksStart(operation);
  return (
    countDaysBetween(signedAt, incentiveOfferedAt) <= MAX_OFFER_DELAY_DAYS &&
    (worksStart === null || incentiveOfferedAt <= worksStart)
  );
}

function checkWorksStart(details: SheetDetails, operation: OperationInput): Outcome {
  const { signedAt, worksStartedAt } = operation;
  if (worksStartedAt === null) return 'works_start_missing';
  if (signedAt === null) return undefined;
  return countDaysBetween(signedAt, worksStartedAt) >= details.minDaysBeforeWorks;
}

export function listExcludedSheetCodes(details: SheetDetails, values: FieldValues): string[] {
  return details.exclusions
    .filter(({ conditions }) => areConditionsMet(conditions, values))
    .flatMap(({ sheetCodes }) => sheetCodes);
}

function checkCumulation(excludedCodes: string[], siblingSheetCodes: string[]): Outcome {
  if (excludedCodes.length === 0) return undefined;
  return !siblingSheetCodes.some((code) => excludedCodes.includes(code));
}

function listCaseWarnings(input: EvaluationInput): OperationWarning[] {
  const { operation, duplicateOperationId, grantSubmittedAt } = input;
  const warnings: OperationWarning[] = [];
  if (duplicateOperationId !== null) {
    warnings.push({ code: 'duplicate_operation', operationId: duplicateOperationId });
  }
  const worksStart = getLatestWorksStart(operation);
  if (worksStart !== null && grantSubmittedAt !== null && worksStart < grantSubmittedAt) {
    warnings.push({ code: 'works_before_grant_submission' });
  }
  return warnings;
}

/** Checks the rules of the case file. A value that breaks one fails it; a missing one warns. */
export function checkFileCriteria(
  input: EvaluationInput,
  details: SheetDetails,
  values: FieldValues,
  engagementDate: string,
): FileChecks {
  const { operation, project, qualifications, siblingSheetCodes } = input;
  const results = checkRequiredDates(operation);
  const warnings: OperationWarning[] = [];
  const addOutcome = (criterion: FileCriterionId, outcome: Outcome) => {
    if (typeof outcome === 'boolean') results.push(createResult(criterion, outcome));
    if (typeof outcome === 'string') warnings.push({ code: outcome });
  };
  const requirements = listApplicableRequirements(details, values);
  const excludedCodes = listExcludedSheetCodes(details, values);
  addOutcome('building_age', checkBuildingAge(project.constructionYear, engagementDate));
  addOutcome('qualification', checkQualifications(requirements, qualifications, engagementDate));
  addOutcome('visit_date', checkVisit(details, operation));
  addOutcome('offer_date', checkOffer(operation));
  addOutcome('works_start', checkWorksStart(details, operation));
  addOutcome('cumulation', checkCumulation(excludedCodes, siblingSheetCodes));
  return { results, warnings: [...warnings, ...listCaseWarnings(input)] };
}
