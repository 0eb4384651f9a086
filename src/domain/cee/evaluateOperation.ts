import Big from 'big.js';

import type {
  CertificateClass,
  Departement,
  IncomeBracket,
  ReferenceData,
  SheetDefinition,
} from '@/api/generated/schema';
import { findDepartement } from '@/domain/geography/postcodes';

import type { FieldValues } from './conditions';
import { checkFileCriteria, createResult } from './fileCriteria';
import { resolveParameters, type ResolvedParameters } from './parameters';
import { isInPeriod } from './periods';
import { checkSheetCriteria } from './sheetCriteria';
import { findSheetVersion } from './sheets';
import type { EvaluationInput, OperationResult } from './types';
import {
  computeBaseVolume,
  computeFinalCumac,
  selectFactor,
  type AppliedFactor,
  type BaseVolume,
} from './volume';

/** The intermediate values of an evaluation, from which the app explains its result. */
export interface Calculation {
  sheet: SheetDefinition;
  parameters: ResolvedParameters;
  volume: BaseVolume;
  appliedFactor: AppliedFactor;
}

export interface Evaluation {
  result: OperationResult;
  /** signedAt, or today before the signature. */
  engagementDate: string;
  /** Undefined when no sheet version is valid on engagementDate. */
  calculation: Calculation | undefined;
}

/** The fields that a sheet can read besides its own parameters. */
export function createContextValues(
  { operation, project }: Pick<EvaluationInput, 'operation' | 'project'>,
  departement: Departement,
  engagementDate: string,
): FieldValues {
  return {
    climateZone: departement.climateZone,
    isOverseas: departement.isOverseas,
    isZni: departement.isZni,
    housingType: project.housingType,
    incomeBracket: project.incomeBracket,
    isMainResidence: project.isMainResidence,
    signedAt: engagementDate,
    completedAt: operation.completedAt ?? undefined,
  };
}

function getCertificateClass(
  referenceData: ReferenceData,
  bracket: IncomeBracket,
  date: string,
): CertificateClass {
  const period = referenceData.certificateClasses.find((entry) => isInPeriod(date, entry));
  return period?.precarityBrackets.includes(bracket) ? 'precarity' : 'standard';
}

function createBlockedResult(certificateClass: CertificateClass): OperationResult {
  return {
    sheetId: null,
    sheetVersion: null,
    baseCumac: null,
    precarityFactor: null,
    finalCumac: null,
    bonusCode: null,
    certificateClass,
    eligibility: [createResult('sheet_version', false)],
    warnings: [],
    isEligible: false,
  };
}

/**
 * Computes the volume and eligibility of one operation. Before the signature, the figures are those
 * of a signature on `today`. server/internal/cee must give the same result.
 */
export function evaluateOperation(
  input: EvaluationInput,
  referenceData: ReferenceData,
  today: string,
): Evaluation {
  const { operation, project } = input;
  const { incomeBracket } = project;
  const engagementDate = operation.signedAt ?? today;
  const certificateClass = getCertificateClass(referenceData, incomeBracket, engagementDate);
  const departement = findDepartement(referenceData, project.departement);
  const sheet = findSheetVersion(referenceData.sheets, operation.sheetCode, engagementDate);
  if (!sheet || !departement) {
    const result = createBlockedResult(certificateClass);
    return { result, engagementDate, calculation: undefined };
  }

  const contextValues = createContextValues(input, departement, engagementDate);
  const parameters = resolveParameters(sheet, operation.params, contextValues);
  const { values } = parameters;
  const volume = computeBaseVolume(sheet.forfaitTable, values, departement.climateZone);
  const appliedFactor = selectFactor(sheet.precarityFactors, values, incomeBracket, engagementDate);
  const baseCumac = volume.status === 'computed' ? volume.baseCumac : undefined;

  const sheetResults = checkSheetCriteria(sheet, parameters);
  // A failed criterion usually explains the absence of a volume. Otherwise it needs its own result.
  if (!baseCumac && sheetResults.every(({ pass }) => pass)) {
    sheetResults.push(createResult('volume', false));
  }
  const fileChecks = checkFileCriteria(input, sheet.details, values, engagementDate);
  const eligibility = [...sheetResults, ...fileChecks.results];

  const result: OperationResult = {
    sheetId: sheet.id,
    sheetVersion: sheet.version,
    baseCumac: baseCumac?.toFixed() ?? null,
    precarityFactor: Big(appliedFactor.factor).toFixed(),
    finalCumac: baseCumac ? computeFinalCumac(baseCumac, appliedFactor).toFixed() : null,
    bonusCode: appliedFactor.rule?.bonusCode ?? null,
    certificateClass,
    eligibility,
    warnings: fileChecks.warnings,
    isEligible: eligibility.every(({ pass }) => pass),
  };
  return { result, engagementDate, calculation: { sheet, parameters, volume, appliedFactor } };
}
