import { useTranslation } from 'react-i18next';

import type { ParameterDefinition } from '@/api/generated/schema';
import { Field, Grid, NumberInput, PillField, SelectField, Stack } from '@/components';
import type { FieldValue } from '@/domain/cee/conditions';
import type { ParameterForm } from '@/domain/cee/resolveParameterForm';
import { getParameterFieldName } from '@/domain/cee/parameterForm';
import { isNumericField } from '@/domain/cee/sheetFields';
import { useFormat } from '@/i18n';

import { useSheetText } from '../hooks/useSheetText';

const MAX_PILL_COUNT = 5;

interface ParameterFieldsProps {
  parameterForm: ParameterForm;
  definitions: readonly ParameterDefinition[];
}

type Control = 'input' | 'yesNo' | 'pills';

function getControl({ type, options = [] }: ParameterDefinition): Control {
  if (type === 'boolean') return 'yesNo';
  return type === 'choice' && options.length <= MAX_PILL_COUNT ? 'pills' : 'input';
}

/** Groups neighbours that have the same control, so that a field that appears moves few others. */
function groupByControl(definitions: readonly ParameterDefinition[]) {
  const groups: { key: string; control: Control; members: ParameterDefinition[] }[] = [];
  for (const definition of definitions) {
    const control = getControl(definition);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.control === control) lastGroup.members.push(definition);
    else groups.push({ key: definition.name, control, members: [definition] });
  }
  return groups;
}

/** The form fields that a sheet's schema describes. */
export function ParameterFields({ parameterForm, definitions }: ParameterFieldsProps) {
  return (
    <Stack gap="xl">
      {groupByControl(definitions).map(({ key, control, members }) => (
        <Grid key={key} minColumnWidth={250} maxColumnCount={control === 'pills' ? 1 : 2} gap="xl">
          {members.map((definition) => (
            <ParameterField key={definition.name} {...{ definition, parameterForm }} />
          ))}
        </Grid>
      ))}
    </Stack>
  );
}

interface ParameterFieldProps {
  definition: ParameterDefinition;
  parameterForm: ParameterForm;
}

function ParameterField({ definition, parameterForm }: ParameterFieldProps) {
  const { t } = useTranslation('operations');
  const format = useFormat();
  const { localize, formatValue } = useSheetText(parameterForm.sheet);
  const { type, minimum, maximum, help, unit } = definition;
  const name = getParameterFieldName(definition);
  const props = {
    label: localize(definition.label),
    hint: help && localize(help),
    // A draft can be saved with any field empty, so only what eligibility ignores is marked.
    isOptional: definition.isOptional ?? false,
  };

  if (isNumericField(definition)) {
    const isInteger = type === 'integer';
    const rangeError = t(isInteger ? 'fields.outOfIntegerRange' : 'fields.outOfRange', {
      minimum: format.number(minimum, 4),
      maximum: format.number(maximum, 4),
    });
    const isInvalid = parameterForm.states.get(definition.name) === 'invalid';
    return (
      <Field<string> name={name}>
        {(input) => (
          <NumberInput
            {...input}
            {...props}
            unit={unit}
            isInteger={isInteger}
            error={input.error ?? (isInvalid ? rangeError : undefined)}
          />
        )}
      </Field>
    );
  }

  const values = type === 'boolean' ? [true, false] : definition.options?.map(({ value }) => value);
  const options = (values ?? []).map((value: FieldValue) => ({
    value,
    label: formatValue(definition.name, value),
  }));
  return getControl(definition) === 'input' ? (
    <SelectField name={name} options={options} {...props} />
  ) : (
    <PillField name={name} options={options} {...props} />
  );
}
