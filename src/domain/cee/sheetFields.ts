import type {
  Operator,
  ParameterDefinition,
  ParameterType,
  SheetDefinition,
} from '@/api/generated/schema';
import { INCOME_BRACKETS } from '@/domain/geography/incomeBrackets';

type FieldType = ParameterType | 'date';

/** A field that conditions can read: a parameter, or a fact about the project or the dates. */
export interface SheetField extends Pick<ParameterDefinition, 'unit' | 'minimum' | 'maximum'> {
  name: string;
  type: FieldType;
  options?: readonly string[];
}

export const CONTEXT_FIELDS = [
  { name: 'climateZone', type: 'choice', options: ['H1', 'H2', 'H3'] },
  { name: 'housingType', type: 'choice', options: ['house', 'apartment'] },
  { name: 'incomeBracket', type: 'choice', options: INCOME_BRACKETS },
  { name: 'isMainResidence', type: 'boolean' },
  { name: 'isOverseas', type: 'boolean' },
  { name: 'isZni', type: 'boolean' },
  { name: 'signedAt', type: 'date' },
  { name: 'completedAt', type: 'date' },
] as const satisfies readonly SheetField[];

type ContextFieldName = (typeof CONTEXT_FIELDS)[number]['name'];

export function isContextField(name: string): name is ContextFieldName {
  return CONTEXT_FIELDS.some((field) => field.name === name);
}

export function toSheetField(definition: ParameterDefinition): SheetField {
  const { name, type, unit, minimum, maximum, options } = definition;
  return { name, type, unit, minimum, maximum, options: options?.map(({ value }) => value) };
}

export function listSheetFields(sheet: Pick<SheetDefinition, 'params'>): SheetField[] {
  return [...sheet.params.fields.map(toSheetField), ...CONTEXT_FIELDS];
}

export function isNumericField(field: Pick<SheetField, 'type'>): boolean {
  return field.type === 'number' || field.type === 'integer';
}

export function listOperators(type: FieldType): Operator[] {
  if (type === 'boolean') return ['eq'];
  return type === 'choice' ? ['eq', 'in'] : ['gte', 'gt', 'lte', 'lt', 'eq'];
}
