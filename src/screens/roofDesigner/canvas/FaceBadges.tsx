import { useTranslation } from 'react-i18next';

import { Stack } from '@/components';
import { isClearlyVisible, projectPoint, type Projection } from '@/domain/roof/camera';
import { toWorld } from '@/domain/roof/faceFrame';
import { HANDLE_RADIUS } from '@/domain/roof/handles';
import { getVertexMean } from '@/domain/roof/polygon';
import { getSpecificYield } from '@/domain/roof/roofYield';
import { useBreakpoint } from '@/hooks/useBreakpoint';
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
  const { isPhone } = useBreakpoint();
  return designer.models.map((model) => {
    const { face, frame, capacity } = model;
    const isOverCapacity = face.panelCount > capacity;
    const hasYieldLabel = isYieldShown && isClearlyVisible(projection, frame.normal);
    if (!isOverCapacity && !hasYieldLabel) return null;

    const { x, y } = projectPoint(projection, toWorld(frame, getVertexMean(frame.outline)));
    const isUnderHandle = designer.selected?.kind === 'face' && designer.selected.model === model;
    const specificYield = getSpecificYield(model, designer.settings);
    return (
      <Anchor key={face.id} pixel={{ x, y: isUnderHandle ? y - 1.4 * HANDLE_RADIUS : y }}>
        <Stack gap="xs" align="center">
          {hasYieldLabel && <CanvasLabel text={format.number(specificYield)} />}
          {isOverCapacity && (
            <CanvasLabel
              testID="over-capacity-flag"
              icon="alert-outline"
              tone="warning"
              text={
                isPhone
                  ? `${face.panelCount} / ${capacity}`
                  : t('panels.overCapacity', { panelCount: face.panelCount, capacity })
              }
            />
          )}
        </Stack>
      </Anchor>
    );
  });
}
