import { useTranslation } from 'react-i18next';

import type { Condition, Operator, SheetDefinition } from '@/api/generated/schema';
import {
  Button,
  Card,
  DateInput,
  Grid,
  Icon,
  InputFrame,
  Pill,
  Row,
  Select,
  Stack,
} from '@/components';
import {
  isNumericField,
  listOperators,
  listSheetFields,
  type SheetField,
} from '@/domain/cee/sheetFields';
import { removeItem, replaceItem } from '@/domain/sheetLibrary/lists';
import { FACTOR_RULE } from '@/domain/sheetLibrary/rules';

import { useSheetText } from '../../operations/hooks/useSheetText';
import { DecimalCell } from './DecimalCell';

interface ConditionInputProps {
  sheet: SheetDefinition;
  value: Condition;
  onChange(condition: Condition): void;
}

/** Fails validation until the user completes it. */
export const BLANK_CONDITION: Condition = { field: '', op: 'eq', value: '' };

const MAX_CONDITION_COUNT = 10;

function OperandInput({
  sheet,
  field,
  value: condition,
  onChange,
}: ConditionInputProps & { field: SheetField }) {
  const { t } = useTranslation('sheetLibrary');
  const { formatValue } = useSheetText(sheet);
  const label = t('conditions.value');
  const setOperand = (value: Condition['value']) => onChange({ ...condition, value });

  if (isNumericField(field)) {
    return (
      <DecimalCell
        label={label}
        unit={field.unit}
        rule={FACTOR_RULE}
        value={String(condition.value)}
        onChange={(decimal) => setOperand(decimal && Number(decimal))}
      />
    );
  }
  if (field.type === 'date') {
    return <DateInput label={label} value={String(condition.value)} onChange={setOperand} />;
  }

  const isMultiple = condition.op === 'in';
  const selected = [condition.value].flat();
  const choices = field.options ?? [true, false];
  const toggle = (choice: string | boolean) =>
    (field.options ?? []).filter((option) => selected.includes(option) !== (option === choice));
  return (
    <InputFrame label={label}>
      <Row gap="sm" wrap>
        {choices.map((choice) => (
          <Pill
            key={String(choice)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={formatValue(field.name, choice)}
            aria-checked={selected.includes(choice)}
            isSelected={selected.includes(choice)}
            leading={selected.includes(choice) && <Icon name="check" size={16} tone="accent" />}
            onPress={() => setOperand(isMultiple ? toggle(choice) : choice)}
          />
        ))}
      </Row>
    </InputFrame>
  );
}

export function ConditionInput({ sheet, value: condition, onChange }: ConditionInputProps) {
  const { t } = useTranslation('sheetLibrary');
  const { getFieldLabel } = useSheetText(sheet);
  const fields = listSheetFields(sheet);
  const field = fields.find(({ name }) => name === condition.field);

  function changeField(name: string | null) {
    const nextField = fields.find((candidate) => candidate.name === name);
    if (!nextField || nextField === field) return;
    onChange({ field: nextField.name, op: listOperators(nextField.type)[0] ?? 'eq', value: '' });
  }

  function changeOperator(op: Operator | null) {
    if (!op) return;
    const keepsOperand = (op === 'in') === (condition.op === 'in');
    onChange({ ...condition, op, value: keepsOperand ? condition.value : '' });
  }

  return (
    <Stack gap="md">
      <Grid gap="md" minColumnWidth={200}>
        <Select
          label={t('conditions.field')}
          options={fields.map(({ name }) => ({ value: name, label: getFieldLabel(name) }))}
          value={condition.field}
          onChange={changeField}
        />
        {field && (
          <Select
            label={t('conditions.operator')}
            options={listOperators(field.type).map((op) => ({
              value: op,
              label: t(`conditions.operators.${op}`),
            }))}
            value={condition.op}
            onChange={changeOperator}
          />
        )}
      </Grid>
      {field && <OperandInput sheet={sheet} field={field} value={condition} onChange={onChange} />}
    </Stack>
  );
}

interface ConditionListInputProps {
  label: string;
  sheet: SheetDefinition;
  value: Condition[];
  error?: string;
  onChange(conditions: Condition[]): void;
}

export function ConditionListInput({
  label,
  sheet,
  value,
  error,
  onChange,
}: ConditionListInputProps) {
  const { t } = useTranslation('sheetLibrary');
  return (
    <InputFrame label={label} error={error}>
      {value.map((condition, index) => (
        <Card key={index}>
          <ConditionInput
            sheet={sheet}
            value={condition}
            onChange={(next) => onChange(replaceItem(value, index, next))}
          />
          <Row justify="flex-end">
            <Button
              variant="text"
              icon="close"
              label={t('conditions.remove')}
              onPress={() => onChange(removeItem(value, index))}
            />
          </Row>
        </Card>
      ))}
      {value.length < MAX_CONDITION_COUNT && (
        <Row>
          <Button
            variant="secondary"
            icon="plus"
            label={t('conditions.add')}
            onPress={() => onChange([...value, BLANK_CONDITION])}
          />
        </Row>
      )}
    </InputFrame>
  );
}
