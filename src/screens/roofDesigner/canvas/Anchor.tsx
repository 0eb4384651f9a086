import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point2 } from '@/domain/roof/types';

const SLOT_SIZE = { width: 240, height: 120 };

/** Centres `children`, whatever their size, on a point of the canvas. */
export function Anchor({ pixel, children }: { pixel: Point2; children: ReactNode }) {
  const transform = [{ translateX: pixel.x }, { translateY: pixel.y }];
  return <View style={[styles.slot, { transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  slot: {
    ...SLOT_SIZE,
    position: 'absolute',
    pointerEvents: 'box-none',
    left: -SLOT_SIZE.width / 2,
    top: -SLOT_SIZE.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
