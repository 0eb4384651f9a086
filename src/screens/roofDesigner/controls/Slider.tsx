import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/domain/roof/vector';
import { colors, MIN_TOUCH_SIZE, radii } from '@/theme';

import { getAdjustableProps, type AdjustableProps } from './adjustableProps';
import { useTrackingGesture } from './useTrackingGesture';

const THUMB_SIZE = 24;

/** Picks a whole number. */
export function Slider(props: AdjustableProps) {
  const { value, range, disabled, onChange } = props;
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB_SIZE);
  const span = range.maximum - range.minimum;
  const thumbOffset = clamp((value - range.minimum) / span, 0, 1) * travel;
  const gesture = useTrackingGesture({
    isHorizontal: true,
    isEnabled: !disabled,
    onTrack({ x }, groupId) {
      const ratio = clamp((x - THUMB_SIZE / 2) / travel, 0, 1);
      onChange(Math.round(range.minimum + ratio * span), groupId);
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps(props)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
        </View>
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.highlight },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.white,
  },
});
