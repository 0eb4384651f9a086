import { useTranslation } from 'react-i18next';

import { Button, Grid, Stack, Text } from '@/components';
import { listBuildings } from '@/domain/roof/buildings';
import { patchFace } from '@/domain/roof/faceEdits';
import { INPUT_RANGES } from '@/domain/roof/inputRanges';
import type { FaceModel } from '@/domain/roof/roofModel';
import { useFormat } from '@/i18n';

import { coverFaceWithZone } from '../commands';
import { AzimuthField, SliderField } from '../controls/AdjustableFields';
import { LiveNumberField } from '../controls/LiveNumberField';
import { NameField } from '../controls/NameField';
import type { DesignerProps } from '../hooks/useDesigner';
import { EaveHeightField } from './EaveHeightField';
import { EdgeLengths } from './EdgeLengths';
import { ZoneRows } from './ObjectRows';
import { PanelProperties } from './PanelProperties';
import { PropertyGroup, PropertyGroups } from './PropertyGroup';

type FacePropertiesProps = DesignerProps & { model: FaceModel };

function PoseProperties({ designer, model }: FacePropertiesProps) {
  const { t } = useTranslation('roofDesigner');
  const { face } = model;
  const isJoined = listBuildings(designer.models).some(
    (building) => building.length > 1 && building.includes(model),
  );
  return (
    <PropertyGroup title={t('face.pose')}>
      <SliderField
        designer={designer}
        label={t('face.tilt')}
        unit="°"
        range={INPUT_RANGES.tilt}
        value={face.tilt}
        setValue={(roof, tilt) => patchFace(roof, face.id, { tilt })}
      />
      <AzimuthField
        designer={designer}
        value={face.azimuth}
        setValue={(roof, azimuth) => patchFace(roof, face.id, { azimuth })}
      />
      {isJoined && designer.canEdit && (
        <Button
          variant="text"
          icon="home-edit-outline"
          label={t('building.edit')}
          onPress={() => designer.select({ kind: 'building', faceId: face.id })}
        />
      )}
    </PropertyGroup>
  );
}

function ShadeProperties({ designer, model }: FacePropertiesProps) {
  const { t } = useTranslation('roofDesigner');
  const format = useFormat();
  return (
    <PropertyGroup
      title={t('zone.title')}
      summary={
        <Text variant="detail" tone="secondary">
          {t('zone.faceLoss', { loss: format.percent(model.shadeLossPct, 1) })}
        </Text>
      }
    >
      <ZoneRows designer={designer} model={model} />
      {designer.canEdit && (
        <>
          <Button
            variant="secondary"
            icon="tree-outline"
            label={t('zone.draw')}
            onPress={() => designer.chooseTool('zone')}
          />
          <Button
            variant="secondary"
            icon="texture-box"
            label={t('zone.cover')}
            onPress={() => coverFaceWithZone(designer, model)}
          />
        </>
      )}
    </PropertyGroup>
  );
}

function DimensionProperties({ designer, model }: FacePropertiesProps) {
  const { t } = useTranslation('roofDesigner');
  const { face, frame } = model;
  return (
    <PropertyGroup title={t('face.dimensions')}>
      <EdgeLengths designer={designer} outline={frame.outline} />
      <Grid minColumnWidth={140} gap="md">
        <EaveHeightField designer={designer} models={[model]} />
        <LiveNumberField
          designer={designer}
          label={t('panels.setback')}
          unit="m"
          range={INPUT_RANGES.setbackM}
          value={face.setbackM}
          setValue={(roof, setbackM) => patchFace(roof, face.id, { setbackM })}
        />
      </Grid>
      <NameField
        designer={designer}
        object={face}
        setName={(roof, name) => patchFace(roof, face.id, { name })}
      />
    </PropertyGroup>
  );
}

export function FaceProperties({
  hasTwoColumns,
  ...props
}: FacePropertiesProps & { hasTwoColumns: boolean }) {
  const pose = <PoseProperties {...props} />;
  const shade = <ShadeProperties {...props} />;
  // In two columns, the shade group fills the space under the short panel group.
  return (
    <PropertyGroups>
      <Stack gap="xxl">
        <PanelProperties {...props} />
        {hasTwoColumns ? shade : pose}
      </Stack>
      <Stack gap="xxl">
        {hasTwoColumns ? pose : shade}
        <DimensionProperties {...props} />
      </Stack>
    </PropertyGroups>
  );
}
