import { useTranslation } from 'react-i18next';

import { Stack } from '@/components';
import { setBuildingAzimuth, setBuildingTilt } from '@/domain/roof/buildingEdits';
import { INPUT_RANGES } from '@/domain/roof/inputRanges';
import { listFaceIds, type SelectedBuilding } from '@/domain/roof/selection';

import { AzimuthField, SliderField } from '../controls/AdjustableFields';
import type { DesignerProps } from '../hooks/useDesigner';
import { EaveHeightField } from './EaveHeightField';
import { FaceRow } from './ObjectRows';
import { PropertyGroup, PropertyGroups } from './PropertyGroup';

export function BuildingProperties({
  designer,
  building,
}: DesignerProps & { building: SelectedBuilding }) {
  const { t } = useTranslation('roofDesigner');
  const { tilt, azimuth } = building.model.face;
  const faceIds = listFaceIds(building.models);
  const tiltRange = INPUT_RANGES.buildingTilt;
  return (
    <PropertyGroups>
      <PropertyGroup title={t('face.pose')}>
        {tilt >= tiltRange.minimum && tilt <= tiltRange.maximum && (
          <SliderField
            designer={designer}
            label={t('face.tilt')}
            hint={t('building.tiltHint')}
            unit="°"
            range={tiltRange}
            value={tilt}
            setValue={(roof, value) => setBuildingTilt(roof, faceIds, value)}
          />
        )}
        <AzimuthField
          designer={designer}
          value={azimuth}
          setValue={(roof, value) => setBuildingAzimuth(roof, faceIds, value)}
        />
        <EaveHeightField designer={designer} models={building.models} />
      </PropertyGroup>
      <PropertyGroup title={t('building.faces')}>
        <Stack gap="sm">
          {building.models.map((model) => (
            <FaceRow key={model.face.id} designer={designer} model={model} />
          ))}
        </Stack>
      </PropertyGroup>
    </PropertyGroups>
  );
}
