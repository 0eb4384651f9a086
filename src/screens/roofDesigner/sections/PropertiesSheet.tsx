import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components';
import { colors, durations, radii } from '@/theme';

import type { DesignerProps } from '../hooks/useDesigner';
import { PaneContent } from './PaneContent';
import { PaneHeader } from './PaneHeader';

const HEADER_TEXT_HEIGHT = 44;
const HEADER_PADDING_HEIGHT = 26;
const OPEN_RATIO = 0.47;
const MAX_OPEN_HEIGHT = 420;
const SWIPE_DISTANCE = 12;
/** The least height of the status bar, which lies between the sheet and the keyboard's origin. */
const TOTALS_BAR_HEIGHT = 64;

export function getSheetHeight(stageHeight: number, isOpen: boolean, fontScale: number): number {
  const closedHeight = HEADER_PADDING_HEIGHT + HEADER_TEXT_HEIGHT * Math.max(1, fontScale);
  const openHeight = Math.min(MAX_OPEN_HEIGHT, stageHeight * OPEN_RATIO);
  return Math.round(isOpen ? Math.max(closedHeight, openHeight) : closedHeight);
}

/** The properties pane of a portrait window. It slides over the canvas, and above the keyboard. */
export function PropertiesSheet({ designer, height }: DesignerProps & { height: number }) {
  const { t } = useTranslation('roofDesigner');
  const insets = useSafeAreaInsets();
  const { isSheetOpen, setIsSheetOpen } = designer;
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: durations.medium }),
  }));
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .onEnd(({ translationY }) => setIsSheetOpen(translationY < 0)),
    [setIsSheetOpen],
  );

  return (
    <KeyboardStickyView
      offset={{ opened: TOTALS_BAR_HEIGHT + insets.bottom }}
      style={styles.position}
    >
      <Animated.View style={[styles.sheet, heightStyle]}>
        <GestureDetector gesture={swipe}>
          <View collapsable={false}>
            <View style={styles.grip} />
            <PaneHeader designer={designer}>
              <IconButton
                icon={isSheetOpen ? 'chevron-down' : 'chevron-up'}
                label={t(isSheetOpen ? 'overview.collapse' : 'overview.expand')}
                onPress={() => setIsSheetOpen(!isSheetOpen)}
              />
            </PaneHeader>
          </View>
        </GestureDetector>
        {isSheetOpen && <PaneContent designer={designer} isInSheet />}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  sheet: {
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
});
