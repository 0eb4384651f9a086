import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { spacing } from '@/theme';

const MAX_WIDTHS = { narrow: 640, medium: 880, full: undefined };

/** Leaves room under the focused field for its error message. */
const KEYBOARD_OFFSET = 56;

/** Keeps the section title above a revealed field in view. */
const REVEAL_OFFSET = 80;

/** Scrolls a descendant of the nearest `ScrollContent` into view. */
export const ScrollToViewContext = createContext<(view: View) => void>(() => {});

interface ScrollContentProps {
  width?: keyof typeof MAX_WIDTHS;
  children: ReactNode;
}

/** A padded scrolling body that keeps the focused field above the keyboard. */
export function ScrollContent({ width = 'full', children }: ScrollContentProps) {
  const { gutter } = useBreakpoint();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - REVEAL_OFFSET) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.scroll}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        style={[styles.content, { padding: gutter, maxWidth: MAX_WIDTHS[width] }]}
      >
        <ScrollToViewContext.Provider value={scrollToView}>{children}</ScrollToViewContext.Provider>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, width: '100%', alignSelf: 'center', gap: spacing.xl },
});
