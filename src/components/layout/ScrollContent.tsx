import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { spacing } from '@/theme';

import { ScrollToViewContext, useScrollToView } from './useScrollToView';

const MAX_WIDTHS = { narrow: 640, medium: 880, full: undefined };

/** Leaves room under the focused field for its error message. */
export const KEYBOARD_OFFSET = 56;

interface ScrollContentProps {
  width?: keyof typeof MAX_WIDTHS;
  children: ReactNode;
}

/** A padded scrolling body that keeps the focused field above the keyboard. */
export function ScrollContent({ width = 'full', children }: ScrollContentProps) {
  const { gutter } = useBreakpoint();
  const { scrollRef, contentRef, scrollToView } = useScrollToView<KeyboardAwareScrollViewRef>();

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
        collapsable={false}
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
