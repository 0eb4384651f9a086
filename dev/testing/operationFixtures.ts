import type { OperationParams } from '@/api/generated/schema';
import type { EvaluationInput, OperationInput, ProjectInput } from '@/domain/cee/types';

/** Meets every criterion of BAR-TH-171 A82-5, and the conditions of its Coup de pouce. */
export const HEAT_PUMP_PARAMS: OperationParams = {
  heatedAreaM2: 100,
  etasPct: 130,
  usage: 'heating',
  emitterType: 'radiators',
  controllerClass: 'VI',
  hasSizingNote: true,
  hasProductSheet: true,
  hasOtherHeatingSystem: false,
  replacedHeating: 'oil',
  isApprovedModel: true,
};

/** Meets every criterion of BAR-EN-101. */
export const ATTIC_PARAMS: OperationParams = {
  insulatedAreaM2: 100,
  insulationLocation: 'attic_floor',
  thermalResistance: 7,
};

/** An eligible attic of 100 m². Its dates are fixed, because its sheet ends on 2027-04-30. */
export const ATTIC_FIELDS = {
  sheetCode: 'BAR-EN-101',
  params: ATTIC_PARAMS,
  visitedAt: '2026-11-24',
  incentiveOfferedAt: '2026-11-30',
  signedAt: '2026-12-01',
  worksStartedAt: '2026-12-14',
  completedAt: '2026-12-18',
};

export interface PartialInput extends Partial<Omit<EvaluationInput, 'operation' | 'project'>> {
  operation?: Partial<OperationInput>;
  project?: Partial<ProjectInput>;
}

/** A heat pump in a house in Rhône, with every date and optional value empty. */
export function createEvaluationInput(overrides: PartialInput = {}): EvaluationInput {
  return {
    qualifications: [],
    siblingSheetCodes: [],
    duplicateOperationId: null,
    grantSubmittedAt: null,
    ...overrides,
    operation: {
      sheetCode: 'BAR-TH-171',
      params: HEAT_PUMP_PARAMS,
      visitedAt: null,
      incentiveOfferedAt: null,
      signedAt: null,
      worksStartedAt: null,
      completedAt: null,
      ...overrides.operation,
    },
    project: {
      departement: '69',
      housingType: 'house',
      incomeBracket: 'very_modest',
      isMainResidence: true,
      constructionYear: null,
      ...overrides.project,
    },
  };
}
