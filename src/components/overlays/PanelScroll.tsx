import { createContext, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { colors, spacing } from '@/theme';

import { ScrollToViewContext, useScrollToView } from '../layout/useScrollToView';

/** Tells the surrounding dialog which input has the focus, or null when it loses it. */
export const FocusedInputContext = createContext<(input: View | null) => void>(() => {});

/** The body of a dialog. When the keyboard shrinks it, the focused input stays in view. */
export function PanelScroll({ children }: { children: ReactNode }) {
  const { scrollRef, contentRef, scrollToView } = useScrollToView<ScrollView>();
  const focusedInput = useRef<View | null>(null);
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  function trackHeight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < height && focusedInput.current) scrollToView(focusedInput.current);
    setHeight(layout.height);
  }

  function trackFocus(input: View | null) {
    focusedInput.current = input;
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={trackHeight}
        onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
        style={styles.scroll}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToViewContext.Provider value={scrollToView}>
            <FocusedInputContext.Provider value={trackFocus}>
              {children}
            </FocusedInputContext.Provider>
          </ScrollToViewContext.Provider>
        </View>
      </ScrollView>
      <View style={[styles.edge, contentHeight > height + 1 && styles.visibleEdge]} />
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  edge: { height: 1 },
  visibleEdge: { backgroundColor: colors.border },
});
