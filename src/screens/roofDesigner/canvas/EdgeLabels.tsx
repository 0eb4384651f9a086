import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components';
import type { Projection } from '@/domain/roof/camera';
import { listEdgeLabels } from '@/domain/roof/handles';
import { useFormat } from '@/i18n';

import type { DesignerProps } from '../hooks/useDesigner';
import { Anchor } from './Anchor';
import { CanvasLabel } from './CanvasLabel';

/** The lengths of the selected shape. Each is a button that lets the user type it. */
export function EdgeLabels({ designer, projection }: DesignerProps & { projection: Projection }) {
  const { t } = useTranslation('roofDesigner');
  const format = useFormat();
  const { selected, tool, canEdit } = designer;
  if (!selected || selected.kind === 'building' || tool !== 'select') return null;

  return listEdgeLabels(selected, projection).map(({ edgeIndex, lengthM, pixel }) => {
    const length = format.quantity(lengthM, 'm', 2, 2);
    const label = <CanvasLabel testID={`edge-label-${edgeIndex}`} text={length} />;
    return (
      <Anchor key={edgeIndex} pixel={pixel}>
        {canEdit ? (
          <Touchable
            accessibilityLabel={t('face.typeLength', { length })}
            onPress={() => designer.setDialog({ kind: 'edge', edgeIndex })}
            style={styles.button}
          >
            {label}
          </Touchable>
        ) : (
          label
        )}
      </Anchor>
    );
  });
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
