import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Grid, Text, Touchable } from '@/components';
import { RoofDrawing } from '@/components/roof/RoofDrawing';
import { createSampleModels } from '@/components/roof/sampleModels';
import { PRESET_SHAPES, type PresetShape } from '@/domain/roof/presets';
import { colors, radii, spacing } from '@/theme';

const SHAPE_SAMPLES = PRESET_SHAPES.map((shape) => ({
  shape,
  models: createSampleModels({
    shape,
    lengthM: 10,
    widthM: 7,
    tilt: shape === 'monoPitch' ? 18 : 38,
  }),
}));

export function ShapePicker({ onChange }: { onChange(shape: PresetShape): void }) {
  const { t } = useTranslation('roofDesigner');
  return (
    <Grid minColumnWidth={130} gap="md">
      {SHAPE_SAMPLES.map(({ shape, models }) => (
        <Touchable
          key={shape}
          accessibilityLabel={t(`preset.shapes.${shape}`)}
          onPress={() => onChange(shape)}
          style={styles.tile}
        >
          <RoofDrawing models={models} width={128} height={100} />
          <Text variant="label" align="center">
            {t(`preset.shapes.${shape}`)}
          </Text>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
    overflow: 'hidden',
  },
});
