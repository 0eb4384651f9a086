import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormDialog, Grid, NumberField, PillField } from '@/components';
import { RoofIllustration } from '@/components/roof/RoofIllustration';
import { createSampleModels, DEFAULT_PRESET } from '@/components/roof/sampleModels';
import { useRoofLabels } from '@/components/roof/useRoofLabels';
import { choiceRule, numberRule } from '@/domain/input';
import { INPUT_RANGES } from '@/domain/roof/inputRanges';
import { PRESET_SHAPES, type PresetShape } from '@/domain/roof/presets';
import { useForm } from '@/hooks/useForm';
import { radii } from '@/theme';
import { roofColors } from '@/theme/roofColors';

import { addPreset } from '../commands';
import type { DesignerProps } from '../hooks/useDesigner';

const RULES = {
  shape: choiceRule(PRESET_SHAPES),
  lengthM: numberRule(INPUT_RANGES.buildingSizeM),
  widthM: numberRule(INPUT_RANGES.buildingSizeM),
  tilt: numberRule(INPUT_RANGES.buildingTilt),
  azimuth: numberRule(INPUT_RANGES.azimuth),
  eaveHeightM: numberRule(INPUT_RANGES.eaveHeightM),
};

interface PresetDialogProps extends DesignerProps {
  initialShape: PresetShape;
  onClose(): void;
}

export function PresetDialog({ designer, initialShape, onClose }: PresetDialogProps) {
  const { t } = useTranslation(['roofDesigner', 'common']);
  const { getDirectionName } = useRoofLabels();
  const form = useForm({
    rules: RULES,
    initialValues: { ...DEFAULT_PRESET, shape: initialShape },
    onSubmit(preset) {
      addPreset(designer, preset);
      onClose();
    },
  });
  const { shape, azimuth } = form.parsed;

  return (
    <FormDialog
      form={form}
      title={t('preset.title')}
      submitLabel={t('common:actions.add')}
      onClose={onClose}
    >
      <RoofIllustration models={createSampleModels(form.parsed)} style={styles.preview} />
      <PillField
        name="shape"
        label={t('preset.shape')}
        isLabelHidden
        options={PRESET_SHAPES.map((value) => ({ value, label: t(`preset.shapes.${value}`) }))}
        onChange={() => {
          // A flat roof hides the tilt, where an invalid value could no longer be corrected.
          if (form.parsed.tilt === undefined) form.setValue('tilt', DEFAULT_PRESET.tilt);
        }}
      />
      <Grid minColumnWidth={140} gap="md">
        <NumberField name="lengthM" label={t('preset.length')} unit="m" selectTextOnFocus />
        <NumberField name="widthM" label={t('preset.width')} unit="m" selectTextOnFocus />
        <NumberField name="eaveHeightM" label={t('face.eaveHeight')} unit="m" selectTextOnFocus />
        {shape !== 'flat' && (
          <NumberField name="tilt" label={t('face.tilt')} unit="°" selectTextOnFocus />
        )}
        <NumberField
          name="azimuth"
          label={t('face.azimuth')}
          hint={azimuth === undefined ? t('face.azimuthHint') : getDirectionName(azimuth)}
          unit="°"
          allowsNegative
          selectTextOnFocus
        />
      </Grid>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  preview: { height: 170, borderRadius: radii.card, backgroundColor: roofColors.ground },
});
