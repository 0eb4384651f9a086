import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import type { Point2 } from '@/domain/roof/types';
import { createId } from '@/sync';

import { useStableCallback } from '../hooks/useStableCallback';

/** In dp. It is under the distance at which a scroll view takes over a touch. */
const ACTIVATION_DISTANCE = 4;

interface TrackingOptions {
  /** A horizontal control lets a vertical drag scroll the pane. */
  isHorizontal: boolean;
  isEnabled: boolean;
  /** `groupId` is the same for every call of one touch. */
  onTrack(position: Point2, groupId: string): void;
}

/** Reports the position of a tap, or each position of a drag, within a slider or a dial. */
export function useTrackingGesture({ isHorizontal, isEnabled, onTrack }: TrackingOptions) {
  const groupId = useRef('');
  const startGroup = useStableCallback(() => {
    groupId.current = createId();
  });
  const track = useStableCallback(({ x, y }: Point2) => onTrack({ x, y }, groupId.current));

  return useMemo(() => {
    const tap = Gesture.Tap()
      .runOnJS(true)
      .enabled(isEnabled)
      .maxDistance(2 * ACTIVATION_DISTANCE)
      .onBegin(startGroup)
      .onStart(track);
    const pan = Gesture.Pan().runOnJS(true).enabled(isEnabled).onStart(track).onUpdate(track);
    if (isHorizontal) {
      pan
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE]);
    } else {
      pan.minDistance(ACTIVATION_DISTANCE);
    }
    return Gesture.Race(pan, tap);
  }, [isHorizontal, isEnabled, startGroup, track]);
}
