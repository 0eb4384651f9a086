import type { Operation, Project, Qualification } from '@/api/generated/schema';

export type OperationInput = Pick<
  Operation,
  | 'sheetCode'
  | 'params'
  | 'visitedAt'
  | 'incentiveOfferedAt'
  | 'signedAt'
  | 'worksStartedAt'
  | 'completedAt'
>;

export type ProjectInput = Pick<
  Project,
  'departement' | 'housingType' | 'incomeBracket' | 'isMainResidence' | 'constructionYear'
>;

/** Everything that the result of one operation depends on, besides reference data and the date. */
export interface EvaluationInput {
  operation: OperationInput;
  project: ProjectInput;
  /** Empty when the operation has no contractor. */
  qualifications: Qualification[];
  /** The sheet codes of the project's other operations, without the rejected ones. */
  siblingSheetCodes: string[];
  /** Another operation under the same sheet at the same address. */
  duplicateOperationId: string | null;
  grantSubmittedAt: string | null;
}

/** The fields of an operation that its evaluation sets. */
export type OperationResult = Pick<
  Operation,
  | 'sheetId'
  | 'sheetVersion'
  | 'baseCumac'
  | 'precarityFactor'
  | 'finalCumac'
  | 'bonusCode'
  | 'certificateClass'
  | 'eligibility'
  | 'warnings'
  | 'isEligible'
>;
