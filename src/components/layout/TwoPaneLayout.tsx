import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useIsViewportShort } from '@/hooks/useIsViewportShort';
import { colors, spacing } from '@/theme';

import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { KEYBOARD_OFFSET, ScrollContent } from './ScrollContent';

interface TwoPaneLayoutProps {
  /** The live result: a right pane when wide, otherwise what `summary` expands to. */
  aside: ReactNode;
  /** One or two lines, pinned above the form where the keyboard cannot cover them. */
  summary: ReactNode;
  summaryLabel: string;
  children: ReactNode;
}

export function TwoPaneLayout({ aside, summary, summaryLabel, children }: TwoPaneLayoutProps) {
  const { isWide } = useBreakpoint();
  const isViewportShort = useIsViewportShort();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleSummary() {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  // The form keeps its position in the tree, so that rotating the device does not remount it.
  return (
    <View style={styles.fill}>
      {!isWide && !isViewportShort && (
        <Touchable
          accessibilityLabel={summaryLabel}
          aria-expanded={isExpanded}
          onPress={toggleSummary}
          style={styles.summary}
        >
          <View style={styles.fill}>{summary}</View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="accent" size={24} />
        </Touchable>
      )}
      <View style={[styles.fill, isWide && styles.row]}>
        {!isWide && isExpanded && (
          // KeyboardAwareScrollView puts its style inside a wrapper that shrinks, so a view sizes it.
          <View style={styles.expandedSummary}>
            <KeyboardAwareScrollView
              bottomOffset={KEYBOARD_OFFSET}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.asideContent}
            >
              {aside}
            </KeyboardAwareScrollView>
          </View>
        )}
        <ScrollContent width="medium">{children}</ScrollContent>
        {isWide && (
          <View style={styles.aside}>
            <KeyboardAwareScrollView
              bottomOffset={KEYBOARD_OFFSET}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.asideContent, styles.wideAsideContent]}
            >
              {aside}
            </KeyboardAwareScrollView>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderSubtle,
    backgroundColor: colors.panel,
  },
  expandedSummary: {
    maxHeight: '80%',
    borderBottomWidth: 1,
    borderBottomColor: colors.borderStrong,
    backgroundColor: colors.panel,
  },
  aside: {
    width: '36%',
    minWidth: 300,
    maxWidth: 420,
    borderLeftWidth: 1,
    borderLeftColor: colors.borderSubtle,
    backgroundColor: colors.panel,
  },
  asideContent: { padding: spacing.lg, gap: spacing.lg },
  wideAsideContent: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
});
