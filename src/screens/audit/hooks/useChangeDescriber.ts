import { useTranslation } from 'react-i18next';

import type {
  Condition,
  EntityName,
  Qualification,
  ReferenceTableName,
  SheetDefinition,
} from '@/api/generated/schema';
import { diffLines, type FieldChange, type ValueLine } from '@/domain/audit/changes';
import type { Fields } from '@/domain/audit/events';
import { getParameterName, listShownFields } from '@/domain/audit/fields';
import { useFormat } from '@/i18n';
import { useReferenceData } from '@/sync';

import { useSheetTextFactory } from '../../operations/hooks/useSheetText';
import { useLabelLookup } from './useLabelLookup';
import { useRecordNames } from './useRecordNames';
import { useReferenceLines } from './useReferenceLines';
import { useValueText } from './useValueText';

/** Versions of one sheet can offer different options for the same parameter. */
function acceptsParameter({ params }: SheetDefinition, name: string, value: unknown): boolean {
  const parameter = params.fields.find((field) => field.name === name);
  if (!parameter) return false;
  return parameter.options?.some((option) => option.value === value) ?? true;
}

/** Words the change of any record: its entity, its name, and each field's old and new value. */
export function useChangeDescriber(deletedRecords?: ReadonlyMap<string, Fields>) {
  const { t } = useTranslation(['audit', 'auditRecords']);
  const format = useFormat();
  const { sheets } = useReferenceData();
  const findLabel = useLabelLookup();
  const names = useRecordNames(deletedRecords);
  const formatValue = useValueText(names);
  const getSheetText = useSheetTextFactory();
  const { listSheetLines, listTableLines } = useReferenceLines();

  function getFieldLabel(field: string): string {
    return (
      findLabel(`auditRecords:fields.${field}`, `projects:fields.${field}`) ??
      t('values.otherField')
    );
  }

  /** The operation may have had another sheet then, so any sheet with the parameter can word it. */
  function listParameterLines(params: Fields, { sheetCode }: Fields): ValueLine[] {
    return Object.entries(params).flatMap(([name, value]) => {
      if (value === null) return [];
      const owners = sheets.filter((sheet) => acceptsParameter(sheet, name, value));
      const sheet = owners.find(({ code }) => code === sheetCode) ?? owners[0];
      if (!sheet) return [{ key: name, label: t('values.otherField'), text: t('values.present') }];
      const text = getSheetText(sheet);
      const label = text.getFieldLabel(name);
      return [{ key: name, label, text: text.formatValue(name, value as Condition['value']) }];
    });
  }

  function listQualificationLines(qualifications: Qualification[]): ValueLine[] {
    const { describePeriod } = getSheetText(undefined);
    return qualifications.map((qualification, index) => {
      const categories = t('values.categories', {
        categories: qualification.categories.join(', '),
      });
      return {
        key: String(index),
        label: getFieldLabel('qualifications'),
        text: [qualification.number, categories, describePeriod(qualification)].join(' · '),
      };
    });
  }

  function listStructuredLines(entity: EntityName, field: string, value: unknown, record: Fields) {
    const parameterName = getParameterName(field);
    if (parameterName) return listParameterLines({ [parameterName]: value }, record);
    if (entity === 'sheet') return listSheetLines(field, value, record);
    if (field === 'params') return listParameterLines(value as Fields, record);
    if (field === 'qualifications') return listQualificationLines(value as Qualification[]);
    if (field === 'value' && record.tableName) {
      return listTableLines(record.tableName as ReferenceTableName, value);
    }
    if (field === 'monthlyKWh') {
      return (value as number[]).map((production, index) => ({
        key: String(index),
        label: `${getFieldLabel(field)} · ${format.monthName(index)}`,
        text: format.quantity(production, 'kWh'),
      }));
    }
    if (field === 'acknowledgedWarnings') {
      return (value as string[]).map((code) => ({
        key: code,
        label: getFieldLabel(field),
        text: findLabel(`operations:warnings.${code}`) ?? t('values.present'),
      }));
    }
    return undefined;
  }

  function listLines(
    entity: EntityName,
    field: string,
    value: unknown,
    record: Fields,
  ): ValueLine[] {
    if (value === null || value === undefined || value === '') return [];
    return (
      listStructuredLines(entity, field, value, record) ?? [
        { key: '', label: getFieldLabel(field), text: formatValue(entity, field, value) },
      ]
    );
  }

  function describeFields(
    entity: EntityName,
    id: string,
    before: Fields,
    after: Fields,
  ): FieldChange[] {
    const record = { ...names.findRecord(entity, id), ...before, ...after };
    return listShownFields(entity, [...Object.keys(before), ...Object.keys(after)]).flatMap(
      (field) => {
        const oldLines = listLines(entity, field, before[field], record);
        const changes = diffLines(oldLines, listLines(entity, field, after[field], record));
        // Two different values can read the same, such as an outline that was only moved.
        const isHiddenChange =
          changes.length === 0 &&
          oldLines.length > 0 &&
          JSON.stringify(before[field]) !== JSON.stringify(after[field]);
        if (isHiddenChange) {
          return [
            {
              key: field,
              label: getFieldLabel(field),
              oldText: null,
              newText: t('values.changed'),
              isSummary: true,
            },
          ];
        }
        return changes.map((change) => ({ ...change, key: `${field}.${change.key}` }));
      },
    );
  }

  return {
    getEntityLabel: (entity: EntityName) => t(`auditRecords:entities.${entity}.name`),
    getSubject: names.getSubject,
    describeFields,
  };
}

export type ChangeDescriber = ReturnType<typeof useChangeDescriber>;
