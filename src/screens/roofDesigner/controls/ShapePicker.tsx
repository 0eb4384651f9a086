import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Grid, Text, Touchable } from '@/components';
import { ProjectedRoof } from '@/components/roof/RoofDrawing';
import { createSampleModels } from '@/components/roof/sampleModels';
import { createProjection, fitCamera, listExtentPoints } from '@/domain/roof/camera';
import { PRESET_SHAPES, type PresetShape } from '@/domain/roof/presets';
import { projectModels } from '@/domain/roof/roofView';
import { colors, radii, spacing } from '@/theme';

const DRAWING_SIZE = { width: 128, height: 100 };
/** From the gable end, where the four shapes differ most. */
const SIDE_ANGLES = { heading: -58, elevation: 18, fieldOfView: 20 };

function projectShape(shape: PresetShape) {
  const models = createSampleModels({
    shape,
    lengthM: 10,
    widthM: 7,
    tilt: shape === 'monoPitch' ? 20 : 38,
  });
  const camera = fitCamera(listExtentPoints(models), SIDE_ANGLES, DRAWING_SIZE, 0.8);
  return projectModels(models, createProjection(camera, DRAWING_SIZE));
}

export function ShapePicker({ onChange }: { onChange(shape: PresetShape): void }) {
  const { t } = useTranslation('roofDesigner');
  return (
    <Grid minColumnWidth={130} gap="md">
      {PRESET_SHAPES.map((shape) => (
        <Touchable
          key={shape}
          accessibilityLabel={t(`preset.shapes.${shape}`)}
          onPress={() => onChange(shape)}
          style={styles.tile}
        >
          <ProjectedRoof {...projectShape(shape)} />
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
