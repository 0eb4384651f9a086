import { useTranslation } from 'react-i18next';

import type {
  BracketValues,
  Condition,
  Criterion,
  FactorRule,
  ForfaitTable,
  GrantRow,
  IncomeRow,
  ReferenceTableName,
  SheetDefinition,
} from '@/api/generated/schema';
import type { ValueLine } from '@/domain/audit/changes';
import { CAPPED_BRACKETS, INCOME_BRACKETS } from '@/domain/geography/incomeBrackets';
import { listCeilings } from '@/domain/sheetLibrary/incomeRows';
import { useFormat } from '@/i18n';

import { useSheetTextFactory, type SheetText } from '../../operations/hooks/useSheetText';
import { useTableText } from '../../sheetLibrary/hooks/useTableText';

function createLine(labels: readonly string[], text: string, key = labels.join()): ValueLine {
  return { key, label: labels.filter(Boolean).join(' · '), text };
}

function describeConditions({ describeCondition }: SheetText, conditions: Condition[] = []) {
  return conditions.map((condition) => describeCondition(condition));
}

/** Spells out sheets and table rows, so that a change shows as the cell that changed. */
export function useReferenceLines() {
  const { t } = useTranslation(['sheetLibrary', 'auditRecords', 'common']);
  const format = useFormat();
  const getSheetText = useSheetTextFactory();
  const { getSolarColumnLabel, getSolarUnit, getHouseholdLabel } = useTableText();

  function listBracketLines(
    labels: string[],
    values: BracketValues,
    formatValue: (value: string) => string,
    key = '',
  ) {
    return INCOME_BRACKETS.map((bracket) =>
      createLine(
        [...labels, t(`common:incomeBracket.${bracket}`)],
        formatValue(values[bracket]),
        key + bracket,
      ),
    );
  }

  function listAmountLines({ tables }: ForfaitTable, text: SheetText) {
    return tables.flatMap((table, tableIndex) =>
      table.rows.flatMap((row) => {
        const cells = Object.entries<string>(row.valueByZone ?? { '': row.value ?? '' });
        return cells.map(([zone, value]) => {
          const labels = [text.localize(table.label), ...text.listRowTraits(table, row), zone];
          return createLine(labels, format.number(value, 4), `${tableIndex} ${labels.join()}`);
        });
      }),
    );
  }

  function listFactorLines(rules: FactorRule[], text: SheetText) {
    return rules.flatMap((rule, index) => {
      const label = text.localize(rule.label);
      const scope = [text.describePeriod(rule), ...describeConditions(text, rule.conditions)];
      const additionLabels = [label, t('factors.additions')];
      return [
        createLine([label], scope.join(' · '), `${index}`),
        ...listBracketLines(
          [label],
          rule.factors,
          (factor) => `× ${format.number(factor, 4)}`,
          `${index}`,
        ),
        ...(rule.additions
          ? listBracketLines(additionLabels, rule.additions, format.number, `${index}+`)
          : []),
      ];
    });
  }

  function listCriterionLines(criteria: Criterion[], text: SheetText) {
    return criteria.map((criterion) => {
      const { id, conditions } = criterion;
      const parts = [text.describeCondition(criterion), ...describeConditions(text, conditions)];
      return createLine(
        [t('auditRecords:fields.criteria')],
        `${text.describeRequirement(criterion)} (${parts.join(' · ')})`,
        id,
      );
    });
  }

  /** Returns undefined for a field that has no breakdown. */
  function listSheetLines(field: string, value: unknown, sheet: Partial<SheetDefinition>) {
    const text = getSheetText(sheet.params && { params: sheet.params });
    if (field === 'forfaitTable') return listAmountLines(value as ForfaitTable, text);
    if (field === 'precarityFactors') return listFactorLines(value as FactorRule[], text);
    if (field === 'criteria') return listCriterionLines(value as Criterion[], text);
    return undefined;
  }

  function listIncomeLines(row: IncomeRow) {
    return CAPPED_BRACKETS.flatMap((bracket) =>
      listCeilings(row[bracket]).map((ceiling, index, { length }) =>
        createLine(
          [t(`common:incomeBracket.${bracket}`), getHouseholdLabel(index, length)],
          format.money(ceiling, 0),
        ),
      ),
    );
  }

  function listGrantLines(row: GrantRow) {
    return [
      createLine([t('version.validity')], getSheetText(undefined).describePeriod(row)),
      ...listBracketLines([], row.amounts, format.money),
      createLine([t('tables.expenseCeiling')], format.money(row.expenseCeiling)),
    ];
  }

  function listTableLines(tableName: ReferenceTableName, value: unknown): ValueLine[] {
    if (tableName === 'income') return listIncomeLines(value as IncomeRow);
    if (tableName === 'grant') return listGrantLines(value as GrantRow);
    return (value as { values: number[] }).values.map((cell, index) =>
      createLine(
        [getSolarColumnLabel(tableName, index)],
        format.quantity(cell, getSolarUnit(tableName), 3).trim(),
      ),
    );
  }

  return { listSheetLines, listTableLines };
}
