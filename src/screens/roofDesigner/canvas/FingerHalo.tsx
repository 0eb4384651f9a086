import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Point2 } from '@/domain/roof/types';
import { colors, withOpacity } from '@/theme';

const RADIUS = 38;

/** A ring wider than a fingertip. It follows a drag on the UI thread, ahead of the geometry. */
export function FingerHalo({ finger }: { finger: SharedValue<Point2> }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: finger.get().x }, { translateY: finger.get().y }],
  }));
  return <Animated.View style={[styles.halo, positionStyle]} />;
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    left: -RADIUS,
    top: -RADIUS,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: withOpacity(colors.white, 0.7),
    backgroundColor: withOpacity(colors.white, 0.14),
  },
});
