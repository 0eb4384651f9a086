import type { Operation, Quantity, SheetDefinition } from '@/api/generated/schema';

import {
  areRulesConflicting,
  validateConditions,
  validateDecimals,
  validateNumericField,
  validatePeriod,
  type DataIssue,
} from './dataIssues';
import { FILE_CRITERION_IDS } from './fileCriteria';
import { validateLookupTable } from './lookupTableValidation';
import { isSameSheetVersion } from './overlay';
import { arePeriodsOverlapping } from './periods';
import { CONTEXT_FIELDS, listSheetFields, toSheetField, type SheetField } from './sheetFields';

type SheetContent = Omit<SheetDefinition, 'id'>;

function validateVersionDates(sheet: SheetContent, sheets: readonly SheetContent[]): DataIssue[] {
  const issues = validatePeriod(sheet, 'validTo');
  if (issues.length > 0) return issues;
  return sheets
    .filter(({ code, version }) => code === sheet.code && version !== sheet.version)
    .filter((other) => arePeriodsOverlapping(sheet, other))
    .map(({ version }) => ({ code: 'overlapping_dates', path: 'validFrom', subject: version }));
}

function validateParameters(sheet: SheetContent): DataIssue[] {
  const issues: DataIssue[] = [];
  const earlierFields: SheetField[] = [...CONTEXT_FIELDS];
  sheet.params.fields.forEach((definition, index) => {
    const path = `params.fields.${index}`;
    const { name: subject, type, options = [], conditions } = definition;
    if (earlierFields.some(({ name }) => name === subject)) {
      issues.push({ code: 'duplicate_name', path, subject });
    }
    if (type === 'choice' && options.length === 0) {
      issues.push({ code: 'invalid_value', path, subject });
    }
    issues.push(...validateConditions(conditions, earlierFields, path));
    earlierFields.push(toSheetField(definition));
  });
  return issues;
}

/** A quantity needs bounds, so that a volume is neither negative nor unlimited. */
function validateQuantity(quantity: Quantity, fields: SheetField[], path: string): DataIssue[] {
  const issues = validateNumericField(quantity.field, fields, path);
  if (issues.length > 0) return issues;
  const { minimum = -1, maximum } = fields.find(({ name }) => name === quantity.field) ?? {};
  if (minimum < 0 || maximum === undefined) {
    return [{ code: 'invalid_value', path, subject: quantity.field }];
  }
  return validateConditions(quantity.conditions, fields, path);
}

function validateForfaitTable({ forfaitTable }: SheetContent, fields: SheetField[]): DataIssue[] {
  const { tables, quantities } = forfaitTable;
  if (!tables.some(({ kind }) => kind === 'amount')) {
    return [{ code: 'missing_amount', path: 'forfaitTable' }];
  }
  return [
    ...tables.flatMap((table, index) =>
      validateLookupTable(table, fields, `forfaitTable.tables.${index}`),
    ),
    ...quantities.flatMap((quantity, index) =>
      validateQuantity(quantity, fields, `forfaitTable.quantities.${index}`),
    ),
  ];
}

function validateCriteria({ criteria }: SheetContent, fields: SheetField[]): DataIssue[] {
  const issues: DataIssue[] = [];
  const usedIds: string[] = [...FILE_CRITERION_IDS];
  criteria.forEach((criterion, index) => {
    const path = `criteria.${index}`;
    const { id, conditions = [], anyOf = [] } = criterion;
    if (usedIds.includes(id)) issues.push({ code: 'duplicate_name', path, subject: id });
    usedIds.push(id);
    issues.push(...validateConditions([criterion, ...conditions, ...anyOf.flat()], fields, path));
  });
  return issues;
}

function validateFactorRules(sheet: SheetContent, fields: SheetField[]): DataIssue[] {
  return sheet.precarityFactors.flatMap((rule, index, rules) => {
    const path = `precarityFactors.${index}`;
    const values = [...Object.values(rule.factors), ...Object.values<string>(rule.additions ?? {})];
    const issues = [
      ...validatePeriod(rule, path),
      ...validateDecimals(values, path),
      ...validateConditions(rule.conditions, fields, path),
    ];
    if (rules.slice(0, index).some((earlier) => areRulesConflicting(earlier, rule))) {
      issues.push({ code: 'overlapping_dates', path });
    }
    return issues;
  });
}

function validateDetails({ details }: SheetContent, fields: SheetField[]): DataIssue[] {
  return [...details.qualifications, ...details.exclusions].flatMap(({ conditions }) =>
    validateConditions(conditions, fields, 'details'),
  );
}

/** Lists the reasons to refuse `sheet`. `sheets` are the versions in force, overlays included. */
export function validateSheet(sheet: SheetContent, sheets: readonly SheetContent[]): DataIssue[] {
  const fields = listSheetFields(sheet);
  return [
    ...validateVersionDates(sheet, sheets),
    ...validateParameters(sheet),
    ...validateForfaitTable(sheet, fields),
    ...validateCriteria(sheet, fields),
    ...validateFactorRules(sheet, fields),
    ...validateDetails(sheet, fields),
  ];
}

/**
 * Lists the reasons to refuse the deletion of an organisation's sheet. The bundled version that it
 * replaces comes back, so its dates must be free. With no such version, it must be unused.
 */
export function validateSheetRemoval(
  ownSheet: SheetDefinition,
  sheets: readonly SheetDefinition[],
  bundledSheets: readonly SheetDefinition[],
  operations: readonly Pick<Operation, 'sheetId'>[],
): DataIssue[] {
  const bundledSheet = bundledSheets.find((sheet) => isSameSheetVersion(sheet, ownSheet));
  if (bundledSheet) return validateVersionDates(bundledSheet, sheets);
  const isInUse = operations.some(({ sheetId }) => sheetId === ownSheet.id);
  return isInUse ? [{ code: 'sheet_in_use', path: 'id' }] : [];
}
