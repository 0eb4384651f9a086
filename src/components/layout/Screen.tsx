import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors, spacing } from '@/theme';

import { Button } from '../basics/Button';
import { ButtonBar } from './ButtonBar';
import { Header, type HeaderProps } from './Header';

interface SubmitAction {
  label?: string;
  isLoading?: boolean;
  onPress(): void;
}

interface ScreenProps extends HeaderProps {
  /** Buttons pinned under the content. */
  footer?: ReactNode;
  /** The footer of a form: Cancel, which goes back, and this button, labelled Save by default. */
  submitAction?: SubmitAction | false;
  /** Set when the content ends in a bar that covers the bottom inset itself. */
  hasBottomBar?: boolean;
  children?: ReactNode;
}

function FormButtons({ label, ...props }: SubmitAction) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonBar>
      <Button variant="secondary" label={t('actions.cancel')} onPress={navigation.goBack} />
      <Button label={label ?? t('actions.save')} {...props} />
    </ButtonBar>
  );
}

export function Screen({
  footer,
  submitAction,
  hasBottomBar = false,
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { gutter, isRailVisible } = useBreakpoint();
  const hasFooter = Boolean(footer || submitAction);
  const paddingBottom = hasFooter || hasBottomBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, !isRailVisible && { paddingLeft: insets.left }]}>
      <Header {...headerProps} />
      <View style={[styles.body, { paddingBottom, paddingRight: insets.right }]}>{children}</View>
      {hasFooter && (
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
          {submitAction ? <FormButtons {...submitAction} /> : <ButtonBar>{footer}</ButtonBar>}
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
