import { useTranslation } from 'react-i18next';

import { Stack } from '@/components';
import { projectPoint, type Projection } from '@/domain/roof/camera';
import { toWorld } from '@/domain/roof/faceFrame';
import { HANDLE_RADIUS } from '@/domain/roof/handles';
import { getVertexMean } from '@/domain/roof/polygon';
import { isFacingEye } from '@/domain/roof/roofView';
import { getSpecificYield } from '@/domain/roof/roofYield';
import { useFormat } from '@/i18n';

import type { DesignerProps } from '../hooks/useDesigner';
import { Anchor } from './Anchor';
import { CanvasLabel } from './CanvasLabel';

interface FaceBadgesProps extends DesignerProps {
  projection: Projection;
  isYieldShown: boolean;
}

/** Flags each face that has more panels than fit, and gives the yields while they are shown. */
export function FaceBadges({ designer, projection, isYieldShown }: FaceBadgesProps) {
  const { t } = useTranslation('roofDesigner');
  const format = useFormat();
  return designer.models.map((model) => {
    const { face, frame, capacity } = model;
    const isOverCapacity = face.panelCount > capacity;
    const hasYieldLabel = isYieldShown && isFacingEye(frame, projection);
    if (!isOverCapacity && !hasYieldLabel) return null;

    const { x, y } = projectPoint(projection, toWorld(frame, getVertexMean(frame.outline)));
    const isUnderHandle = designer.selected?.kind === 'face' && designer.selected.model === model;
    const specificYield = getSpecificYield(model, designer.settings);
    return (
      <Anchor key={face.id} pixel={{ x, y: isUnderHandle ? y + 1.6 * HANDLE_RADIUS : y }}>
        <Stack gap="xs" align="center">
          {hasYieldLabel && <CanvasLabel text={format.number(specificYield)} />}
          {isOverCapacity && (
            <CanvasLabel
              testID="over-capacity-flag"
              icon="alert-outline"
              tone="warning"
              text={t('panels.overCapacity', { panelCount: face.panelCount, capacity })}
            />
          )}
        </Stack>
      </Anchor>
    );
  });
}
