import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton, PillGroup, Row, Stack, Text } from '@/components';
import { patchFace } from '@/domain/roof/faceEdits';
import { INPUT_RANGES } from '@/domain/roof/inputRanges';
import type { FaceModel } from '@/domain/roof/roofModel';
import type { Face, PanelOrientation } from '@/domain/roof/types';
import { CONTROL_HEIGHT, spacing } from '@/theme';

import { LiveNumberField } from '../controls/LiveNumberField';
import type { DesignerProps } from '../hooks/useDesigner';
import { PropertyGroup } from './PropertyGroup';

export function PanelProperties({ designer, model }: DesignerProps & { model: FaceModel }) {
  const { t } = useTranslation('roofDesigner');
  const { editor, canEdit } = designer;
  const { face, capacity } = model;
  const { panelCount } = face;
  const range = INPUT_RANGES.panelCount;
  const updateFace = (fields: Partial<Face>) =>
    editor.editRoof((roof) => patchFace(roof, face.id, fields));

  return (
    <PropertyGroup
      title={t('panels.title')}
      summary={
        <Text
          testID="face-capacity"
          variant="detail"
          tone={panelCount > capacity ? 'warning' : 'secondary'}
        >
          {t('panels.capacity', { count: capacity })}
        </Text>
      }
    >
      <Row gap="sm" align="flex-start">
        <Stack fill>
          <LiveNumberField
            designer={designer}
            label={t('panels.count')}
            isLabelHidden
            textAlign={canEdit ? 'center' : 'left'}
            range={range}
            value={panelCount}
            setValue={(roof, value) => patchFace(roof, face.id, { panelCount: value })}
            leading={
              canEdit && (
                <IconButton
                  icon="minus"
                  label={t('panels.remove')}
                  disabled={panelCount <= range.minimum}
                  onPress={() => updateFace({ panelCount: panelCount - 1 })}
                />
              )
            }
            trailing={
              canEdit && (
                <IconButton
                  icon="plus"
                  label={t('panels.add')}
                  disabled={panelCount >= range.maximum}
                  onPress={() => updateFace({ panelCount: panelCount + 1 })}
                />
              )
            }
          />
        </Stack>
        {canEdit && (
          <Button
            variant="secondary"
            label={t('panels.fill')}
            style={styles.fillButton}
            onPress={() => updateFace({ panelCount: capacity })}
          />
        )}
      </Row>
      <PillGroup<PanelOrientation>
        label={t('panels.orientation')}
        isLabelHidden
        disabled={!canEdit}
        options={[
          { value: 'portrait', label: t('panels.portrait') },
          { value: 'landscape', label: t('panels.landscape') },
        ]}
        value={face.panelOrientation}
        onChange={(panelOrientation) => updateFace({ panelOrientation })}
      />
    </PropertyGroup>
  );
}

const styles = StyleSheet.create({
  fillButton: { minHeight: CONTROL_HEIGHT, maxWidth: '52%', paddingHorizontal: spacing.lg },
});
