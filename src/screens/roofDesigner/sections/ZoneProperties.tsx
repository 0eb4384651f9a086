import { useTranslation } from 'react-i18next';

import { Button, Text } from '@/components';
import { INPUT_RANGES } from '@/domain/roof/inputRanges';
import { setShapeOutline, type SelectedZone } from '@/domain/roof/selection';
import { patchZone } from '@/domain/roof/zoneEdits';
import { useFormat } from '@/i18n';

import { SliderField } from '../controls/AdjustableFields';
import { NameField } from '../controls/NameField';
import type { DesignerProps } from '../hooks/useDesigner';
import { EdgeLengths } from './EdgeLengths';
import { PropertyGroup, PropertyGroups } from './PropertyGroup';

export function ZoneProperties({ designer, shape }: DesignerProps & { shape: SelectedZone }) {
  const { t } = useTranslation('roofDesigner');
  const format = useFormat();
  const { zone, model } = shape;
  const faceId = model.face.id;
  return (
    <PropertyGroups>
      <PropertyGroup
        title={t('zone.title')}
        summary={
          <Text testID="face-loss" variant="detail" tone="secondary">
            {t('zone.faceLoss', { loss: format.percent(model.shadeLossPct, 1) })}
          </Text>
        }
      >
        <SliderField
          designer={designer}
          label={t('zone.loss')}
          hint={t('zone.lossHint')}
          unit="%"
          range={INPUT_RANGES.lossPct}
          value={zone.lossPct}
          setValue={(roof, lossPct) => patchZone(roof, faceId, zone.id, { lossPct })}
        />
        {designer.canEdit && (
          <Button
            variant="secondary"
            icon="texture-box"
            label={t('zone.cover')}
            onPress={() =>
              designer.editor.editRoof((roof) => setShapeOutline(roof, shape, model.frame.outline))
            }
          />
        )}
      </PropertyGroup>
      <PropertyGroup title={t('face.dimensions')}>
        <EdgeLengths designer={designer} outline={shape.outline} />
        <NameField
          designer={designer}
          object={zone}
          setName={(roof, name) => patchZone(roof, faceId, zone.id, { name })}
        />
      </PropertyGroup>
    </PropertyGroups>
  );
}
