import { useTranslation } from 'react-i18next';

import { Pill, Row } from '@/components';
import { listEdges } from '@/domain/roof/polygon';
import type { Point2 } from '@/domain/roof/types';
import { getDistance2 } from '@/domain/roof/vector';
import { useFormat } from '@/i18n';

import type { DesignerProps } from '../hooks/useDesigner';

/** Every edge of the selected shape, also those too short to have a label on the canvas. */
export function EdgeLengths({ designer, outline }: DesignerProps & { outline: readonly Point2[] }) {
  const { t } = useTranslation('roofDesigner');
  const format = useFormat();
  return (
    <Row gap="sm" wrap>
      {listEdges(outline).map(([start, end], edgeIndex) => {
        const length = format.quantity(getDistance2(start, end), 'm', 2, 2);
        return (
          <Pill
            key={edgeIndex}
            label={length}
            accessibilityLabel={t('face.edge', { number: edgeIndex + 1, length })}
            isSelected={false}
            disabled={!designer.canEdit}
            isDimmedWhenDisabled={false}
            onPress={() => designer.setDialog({ kind: 'edge', edgeIndex })}
          />
        );
      })}
    </Row>
  );
}
