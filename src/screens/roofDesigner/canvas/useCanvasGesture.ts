import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point2 } from '@/domain/roof/types';

import { useStableCallback } from '../hooks/useStableCallback';

/** In dp. A finger that moves less than this is tapping. */
const DRAG_THRESHOLD = 8;

/** Positions are in the canvas and offsets are since the previous event, both in dp. */
export interface CanvasTouchHandlers {
  onTap(pixel: Point2): void;
  /** `pixel` is where the finger went down, before the drag was recognised. */
  onDragStart(pixel: Point2): void;
  onDragMove(pixel: Point2, offset: Point2): void;
  onDragEnd(): void;
  onPan(offset: Point2): void;
  onPinch(scale: number, focus: Point2): void;
}

/** One finger taps or drags; two pan and pinch. `finger` follows a drag on the UI thread. */
export function useCanvasGesture(handlers: CanvasTouchHandlers) {
  const finger = useSharedValue<Point2>({ x: 0, y: 0 });
  // On iOS a one-finger drag goes on after a second finger lands.
  const hasSecondFinger = useSharedValue(false);
  const onTap = useStableCallback(handlers.onTap);
  const onDragStart = useStableCallback(handlers.onDragStart);
  const onDragMove = useStableCallback(handlers.onDragMove);
  const onDragEnd = useStableCallback(handlers.onDragEnd);
  const onPan = useStableCallback(handlers.onPan);
  const onPinch = useStableCallback(handlers.onPinch);

  const gesture = useMemo(() => {
    const tap = Gesture.Tap()
      .withTestId('roof-tap')
      .maxDistance(DRAG_THRESHOLD)
      .onEnd(({ x, y }, isRecognised) => {
        if (isRecognised) scheduleOnRN(onTap, { x, y });
      });
    const drag = Gesture.Pan()
      .withTestId('roof-drag')
      .maxPointers(1)
      .minDistance(DRAG_THRESHOLD)
      .onBegin(({ x, y }) => {
        finger.set({ x, y });
        hasSecondFinger.set(false);
      })
      .onStart(() => scheduleOnRN(onDragStart, finger.get()))
      .onChange(({ x, y, changeX, changeY }) => {
        if (hasSecondFinger.get()) return;
        finger.set({ x, y });
        scheduleOnRN(onDragMove, { x, y }, { x: changeX, y: changeY });
      })
      .onFinalize(() => scheduleOnRN(onDragEnd));
    const pan = Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onStart(() => hasSecondFinger.set(true))
      .onChange(({ changeX, changeY }) => scheduleOnRN(onPan, { x: changeX, y: changeY }));
    const pinch = Gesture.Pinch()
      .onStart(() => hasSecondFinger.set(true))
      .onChange(({ scaleChange, focalX, focalY }) =>
        scheduleOnRN(onPinch, scaleChange, { x: focalX, y: focalY }),
      );
    return Gesture.Race(Gesture.Simultaneous(drag, pan, pinch), tap);
  }, [finger, hasSecondFinger, onTap, onDragStart, onDragMove, onDragEnd, onPan, onPinch]);

  return { gesture, finger };
}
