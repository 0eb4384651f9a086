import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, spacing } from '@/theme';

import { ButtonBar } from './ButtonBar';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  /** Buttons pinned under the content. */
  footer?: ReactNode;
  /** Set when the content ends in a bar that covers the bottom inset itself. */
  hasBottomBar?: boolean;
  children?: ReactNode;
}

export function Screen({ footer, hasBottomBar = false, children, ...headerProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { gutter, isRailVisible } = useBreakpoint();
  const paddingBottom = footer || hasBottomBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, !isRailVisible && { paddingLeft: insets.left }]}>
      <Header {...headerProps} />
      <View style={[styles.body, { paddingBottom, paddingRight: insets.right }]}>{children}</View>
      {!!footer && (
        <View
          style={[
            styles.footer,
            {
              paddingLeft: gutter,
              paddingRight: gutter + insets.right,
              paddingBottom: spacing.md + insets.bottom,
            },
          ]}
        >
          <ButtonBar>{footer}</ButtonBar>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.borderSubtle,
    backgroundColor: colors.panel,
  },
});
