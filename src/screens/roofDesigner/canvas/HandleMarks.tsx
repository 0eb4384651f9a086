import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components';
import { HANDLE_RADIUS, type Handle } from '@/domain/roof/handles';
import { colors, radii, withOpacity } from '@/theme';

import { Anchor } from './Anchor';

interface HandleMarksProps {
  handles: readonly Handle[];
  /** The vertex that was tapped, if any. */
  vertexIndex: number | null;
}

function HandleMark({ handle, isActive }: { handle: Handle; isActive: boolean }) {
  const testID = `handle-${handle.kind}-${handle.index}`;
  return (
    <View testID={testID} style={[styles.target, isActive && styles.activeTarget]}>
      <View style={[styles.knob, styles[handle.kind], isActive && styles.activeVertex]}>
        {handle.kind === 'midpoint' && <Icon name="plus" size={14} tone="primary" />}
        {handle.kind === 'move' && <Icon name="arrow-all" size={20} tone="inverse" />}
      </View>
    </View>
  );
}

/** Only draws the handles: touches reach them through `pickHandle`. */
export function HandleMarks({ handles, vertexIndex }: HandleMarksProps) {
  return handles.map((handle) => (
    <Anchor key={`${handle.kind}-${handle.index}`} pixel={handle.pixel}>
      <HandleMark
        handle={handle}
        isActive={handle.kind === 'vertex' && handle.index === vertexIndex}
      />
    </Anchor>
  ));
}

const styles = StyleSheet.create({
  target: {
    width: 2 * HANDLE_RADIUS,
    height: 2 * HANDLE_RADIUS,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeTarget: { backgroundColor: withOpacity(colors.accent, 0.35) },
  knob: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  vertex: {
    width: 22,
    height: 22,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.white,
  },
  activeVertex: { borderColor: colors.white, backgroundColor: colors.accent },
  midpoint: {
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderColor: colors.white,
    backgroundColor: colors.panel,
  },
  move: { width: 34, height: 34, backgroundColor: colors.white },
});
