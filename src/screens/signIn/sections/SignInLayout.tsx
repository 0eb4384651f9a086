import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccentRule, Logo, Stack, Text } from '@/components';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { breakpoints, colors, spacing } from '@/theme';

import { RoofScene } from './RoofScene';

const FORM_WIDTH = 400;
const MIN_HEIGHT_FOR_SCENE = 780;
/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_OFFSET = 120;

interface SignInLayoutProps {
  title: string;
  description: string;
  /** On a phone, shows the illustration under the form when there is room for it. */
  hasPhoneScene?: boolean;
  children: ReactNode;
}

/** A narrow form. A tablet has the illustration beside it, or above it in portrait. */
export function SignInLayout({
  title,
  description,
  hasPhoneScene = false,
  children,
}: SignInLayoutProps) {
  const insets = useSafeAreaInsets();
  const { isPhone } = useBreakpoint();
  const { width, height } = useWindowDimensions();
  const isSideBySide = width >= breakpoints.expanded && width > height;
  const hasBanner = !isPhone && height > width;

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {isSideBySide && <Showcase />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        style={[styles.scroll, !hasBanner && { marginTop: insets.top }]}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        {hasBanner && <Showcase isBanner />}
        <Stack gap="xxl" style={[styles.form, !isPhone && styles.centredForm]}>
          <Logo size={48} hasWordmark />
          <Stack gap="sm">
            <Text variant="figure" role="heading">
              {title}
            </Text>
            <Text tone="secondary">{description}</Text>
          </Stack>
          {children}
        </Stack>
        {isPhone && hasPhoneScene && height >= MIN_HEIGHT_FOR_SCENE && (
          <View style={styles.phoneScene}>
            <RoofScene />
          </View>
        )}
      </KeyboardAwareScrollView>
    </View>
  );
}

function Showcase({ isBanner = false }: { isBanner?: boolean }) {
  const { t } = useTranslation('signIn');
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.showcase, isBanner ? styles.banner : styles.side, { paddingTop: insets.top }]}
    >
      <Stack style={[styles.tagline, isBanner && styles.bannerTagline]}>
        <AccentRule width={spacing.huge} />
        <Text variant={isBanner ? 'headline' : 'display'}>{t('showcase.title')}</Text>
        <Text tone="secondary">{t('showcase.description')}</Text>
      </Stack>
      <RoofScene />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  scroll: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center' },
  form: {
    width: '100%',
    maxWidth: FORM_WIDTH + 2 * spacing.xxl,
    padding: spacing.xxl,
  },
  centredForm: { flexGrow: 1, justifyContent: 'center' },
  phoneScene: { flexGrow: 1, width: '100%', minHeight: 200 },
  showcase: { backgroundColor: colors.panel, borderColor: colors.borderSubtle, overflow: 'hidden' },
  side: { width: '52%', borderRightWidth: 1 },
  banner: { width: '100%', minHeight: 380, flexDirection: 'row', borderBottomWidth: 1 },
  tagline: { maxWidth: 600, padding: spacing.huge, paddingBottom: 0 },
  bannerTagline: { width: '42%', justifyContent: 'center', paddingTop: 0, paddingRight: 0 },
});
