import { useTranslation } from 'react-i18next';

import { getEaveHeight, setEaveHeight } from '@/domain/roof/buildingEdits';
import { INPUT_RANGES } from '@/domain/roof/inputRanges';
import type { FaceModel } from '@/domain/roof/roofModel';
import { listFaceIds } from '@/domain/roof/selection';

import { LiveNumberField } from '../controls/LiveNumberField';
import type { DesignerProps } from '../hooks/useDesigner';

export function EaveHeightField({ designer, models }: DesignerProps & { models: FaceModel[] }) {
  const { t } = useTranslation('roofDesigner');
  return (
    <LiveNumberField
      designer={designer}
      label={t('face.eaveHeight')}
      unit="m"
      range={INPUT_RANGES.eaveHeightM}
      value={getEaveHeight(models)}
      setValue={(roof, heightM) => setEaveHeight(roof, listFaceIds(models), heightM)}
    />
  );
}
