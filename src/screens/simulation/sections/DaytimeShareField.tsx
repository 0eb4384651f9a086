import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Field, NumberInput, Stack } from '@/components';
import { getDaytimeShareSource, type ReadyStudy } from '@/domain/solar';
import { useFormat } from '@/i18n';

import type { SimulationForm } from '../hooks/useSimulationForm';

interface DaytimeShareFieldProps {
  form: SimulationForm;
  study: ReadyStudy;
}

/** Shows the computed share until the user types one. Emptying the field computes it again. */
export function DaytimeShareField({ form, study }: DaytimeShareFieldProps) {
  const { t } = useTranslation('simulation');
  const format = useFormat();
  const [isFocused, setIsFocused] = useState(false);
  const modelledPct = study.selfConsumption?.modelledSharePct;
  const modelledText = modelledPct === undefined ? '' : format.number(modelledPct, 1);

  return (
    <Field<string> name="manualSharePct">
      {(input) => (
        <Stack gap="xs">
          <NumberInput
            {...input}
            value={input.value || (isFocused ? '' : modelledText)}
            placeholder={modelledText || t('inputs.automatic')}
            label={t('inputs.daytimeShare')}
            unit="%"
            hint={t(`inputs.shareSource.${getDaytimeShareSource(study.inputs)}`)}
            isOptional={false}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              input.onBlur();
            }}
          />
          {!!input.value && !!modelledText && !input.disabled && (
            <Button
              variant="text"
              icon="restore"
              label={t('inputs.useComputedShare', { share: format.percent(modelledPct, 1) })}
              onPress={() => form.setValue('manualSharePct', null)}
            />
          )}
        </Stack>
      )}
    </Field>
  );
}
