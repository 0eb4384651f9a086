import { useTranslation } from 'react-i18next';

import type {
  Band,
  Condition,
  Criterion,
  HousingType,
  IncomeBracket,
  LocalizedText,
  LookupRow,
  LookupTable,
  SheetDefinition,
} from '@/api/generated/schema';
import type { Period } from '@/domain/cee/periods';
import { isContextField } from '@/domain/cee/sheetFields';
import { isIsoDate } from '@/domain/dates';
import { useFormat, useLanguage } from '@/i18n';

import { useListText } from './useListText';

const MAX_DECIMALS = 4;

type Value = Condition['value'];

export type SheetText = ReturnType<ReturnType<typeof useSheetTextFactory>>;

/** Returns a function that gives the wording of any sheet, for a list that mixes several. */
export function useSheetTextFactory() {
  const { t } = useTranslation(['operations', 'common']);
  const format = useFormat();
  const language = useLanguage();
  const joinItems = useListText();
  const localize = (text: LocalizedText) => text[language];

  return (sheet: Pick<SheetDefinition, 'params'> | undefined) => {
    const findParameter = (field: string) =>
      sheet?.params.fields.find(({ name }) => name === field);

    function getFieldLabel(field: string): string {
      if (isContextField(field)) return t(`contextFields.${field}`);
      const parameter = findParameter(field);
      return parameter ? localize(parameter.label) : field;
    }

    function formatOption(field: string, value: string): string {
      if (field === 'housingType') return t(`common:housingType.${value as HousingType}`);
      if (field === 'incomeBracket') return t(`common:incomeBracket.${value as IncomeBracket}`);
      const option = findParameter(field)?.options?.find((entry) => entry.value === value);
      if (option) return localize(option.label);
      return isIsoDate(value) ? format.date(value) : value;
    }

    function formatValue(field: string, value: Value): string {
      if (typeof value === 'boolean') return t(value ? 'common:yes' : 'common:no');
      if (typeof value === 'string') return formatOption(field, value);
      if (Array.isArray(value)) {
        const labels = value.map((option) => formatOption(field, option));
        return joinItems(labels, 'or');
      }
      const unit = findParameter(field)?.unit;
      if (unit === '%') return format.percent(value, MAX_DECIMALS);
      return unit ? format.quantity(value, unit, MAX_DECIMALS) : format.number(value, MAX_DECIMALS);
    }

    /** The right-hand side of a condition, such as "at least 111 %". */
    function describeComparison({ field, op, value }: Condition): string {
      const text = formatValue(field, value);
      if (op === 'eq' || op === 'in') return text;
      return t(`text.${op}${typeof value === 'string' ? 'Date' : ''}`, { value: text });
    }

    function describeBand(field: string, { gte, gt, lt, lte }: Band): string {
      const lower = gte ?? gt;
      const upper = lt ?? lte;
      if (lower !== undefined && upper !== undefined) {
        return t('text.band', {
          lower: (gte === undefined ? '> ' : '') + format.number(lower, MAX_DECIMALS),
          upper: (lte === undefined ? '< ' : '') + formatValue(field, upper),
        });
      }
      if (lower !== undefined) {
        return `${gte === undefined ? '>' : '≥'} ${formatValue(field, lower)}`;
      }
      if (upper === undefined) return t('text.allCases');
      return `${lte === undefined ? '<' : '≤'} ${formatValue(field, upper)}`;
    }

    function listRowTraits({ bandField }: LookupTable, { choices = {}, band }: LookupRow) {
      const options = Object.entries(choices).map(([field, value]) => formatOption(field, value));
      return band && bandField ? [...options, describeBand(bandField, band)] : options;
    }

    return {
      localize,
      getFieldLabel,
      formatValue,
      describeComparison,
      listRowTraits,
      describeRow: (table: LookupTable, row: LookupRow) =>
        listRowTraits(table, row).join(' · ') || t('text.allCases'),
      describeCondition: (condition: Condition) =>
        t('text.labelled', {
          label: getFieldLabel(condition.field),
          value: describeComparison(condition),
        }),
      /** The message holds its own unit, so a number is inserted bare. */
      describeRequirement: ({ message, field, value }: Criterion) =>
        localize(message).replace('{value}', () =>
          typeof value === 'number'
            ? format.number(value, MAX_DECIMALS)
            : formatValue(field, value),
        ),
      describePeriod: ({ validFrom, validTo }: Period) =>
        t(validTo ? 'text.period' : 'text.openPeriod', {
          from: format.date(validFrom),
          to: format.date(validTo),
        }),
    };
  };
}

/** Words the fields, conditions and rows of `sheet` in the user's language. */
export function useSheetText(sheet: Pick<SheetDefinition, 'params'> | undefined): SheetText {
  return useSheetTextFactory()(sheet);
}
