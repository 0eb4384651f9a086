import { useTranslation } from 'react-i18next';

import { Row, Stack, Text } from '@/components';
import { useRoofLabels } from '@/components/roof/useRoofLabels';
import { INPUT_RANGES } from '@/domain/roof/inputRanges';

import type { AdjustableProps } from './adjustableProps';
import { AzimuthDial } from './AzimuthDial';
import { LiveNumberField, type LiveNumberFieldProps, type LiveValueProps } from './LiveNumberField';
import { Slider } from './Slider';

function bindAdjustable({
  designer,
  value,
  setValue,
}: LiveValueProps): Omit<AdjustableProps, 'label' | 'range'> {
  return {
    value,
    disabled: !designer.canEdit,
    onChange: (nextValue, groupId) =>
      designer.editor.editRoof((roof) => setValue(roof, nextValue), groupId),
  };
}

/** A number that is typed or slid. */
export function SliderField({ hint, ...props }: LiveNumberFieldProps) {
  const { t } = useTranslation('roofDesigner');
  return (
    <Stack gap="xs">
      <LiveNumberField {...props} />
      {props.designer.canEdit && (
        <Slider
          {...bindAdjustable(props)}
          range={props.range}
          label={t('face.slider', { label: props.label })}
        />
      )}
      {!!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

/** An azimuth that is typed or turned on a dial, with its compass direction in words. */
export function AzimuthField(props: LiveValueProps) {
  const { t } = useTranslation('roofDesigner');
  const { getDirectionName } = useRoofLabels();
  const range = INPUT_RANGES.azimuth;
  return (
    <Row gap="md" align="center">
      <Stack gap="xs" fill>
        <LiveNumberField {...props} range={range} label={t('face.azimuth')} unit="°" />
        <Text testID="compass-direction" variant="strong" tone="accent">
          {getDirectionName(props.value)}
        </Text>
        <Text variant="caption" tone="muted">
          {t('face.azimuthHint')}
        </Text>
      </Stack>
      <AzimuthDial {...bindAdjustable(props)} range={range} label={t('face.dial')} />
    </Row>
  );
}
