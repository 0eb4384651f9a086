import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { spacing } from '@/theme';

import type { DesignerProps } from '../hooks/useDesigner';
import { BuildingProperties } from './BuildingProperties';
import { FaceProperties } from './FaceProperties';
import { RoofOverview } from './RoofOverview';
import { ZoneProperties } from './ZoneProperties';

interface PaneContentProps extends DesignerProps {
  /** The sheet rises above the keyboard as a whole, so its content must not scroll as well. */
  isInSheet?: boolean;
}

/** The properties of the selected object, or the object list when there is none. */
export function PaneContent({ designer, isInSheet = false }: PaneContentProps) {
  const { selected } = designer;
  const { isPhone } = useBreakpoint();
  const objectId = selected?.kind === 'zone' ? selected.zone.id : selected?.model.face.id;
  return (
    <KeyboardAwareScrollView
      key={`${selected?.kind}-${objectId}`}
      enabled={!isInSheet}
      bottomOffset={spacing.huge}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {!selected && <RoofOverview designer={designer} />}
      {selected?.kind === 'building' && (
        <BuildingProperties designer={designer} building={selected} />
      )}
      {selected?.kind === 'face' && (
        <FaceProperties
          designer={designer}
          model={selected.model}
          hasTwoColumns={isInSheet && !isPhone}
        />
      )}
      {selected?.kind === 'zone' && <ZoneProperties designer={designer} shape={selected} />}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { padding: spacing.lg },
});
