import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsViewportShort } from '@/hooks/useIsViewportShort';
import { radii, spacing } from '@/theme';

import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { ButtonBar } from '../layout/ButtonBar';
import { OverlayFrame } from './OverlayFrame';
import { PanelScroll } from './PanelScroll';

const MAX_WIDTHS = { narrow: 420, medium: 540, wide: 760 };

export interface PanelProps {
  title: string;
  onClose(): void;
  actions?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  /** False when the content scrolls by itself, as a list does. It then has no padding. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** What dialogs and bottom sheets share. Without `actions`, the title row has a close button. */
export function Panel({
  placement,
  title,
  onClose,
  actions,
  width = 'medium',
  isScrollable = true,
  children,
}: PanelProps & { placement: 'center' | 'bottom' }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isSheet = placement === 'bottom';
  // The title and the buttons return when the keyboard closes.
  const isBodyOnly = useIsViewportShort();

  return (
    <OverlayFrame
      label={title}
      onClose={onClose}
      containerStyle={[
        styles[placement],
        { paddingTop: insets.top + spacing.lg },
        !isSheet && { paddingBottom: insets.bottom + spacing.lg },
      ]}
      panelStyle={[
        styles.panel,
        { maxWidth: MAX_WIDTHS[width] },
        isSheet && [styles.sheet, { paddingBottom: insets.bottom }],
      ]}
    >
      <View style={[styles.header, isBodyOnly && styles.hidden]}>
        <Text variant="title" role="heading" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        {!actions && <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
      </View>
      {isScrollable ? (
        <PanelScroll>{children}</PanelScroll>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {!!actions && (
        <View style={[styles.actions, isBodyOnly && styles.hidden]}>
          <ButtonBar>{actions}</ButtonBar>
        </View>
      )}
    </OverlayFrame>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  panel: { width: '100%', borderRadius: radii.dialog },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { flexGrow: 0, flexShrink: 1 },
  actions: { padding: spacing.xl, paddingTop: spacing.md },
  hidden: { display: 'none' },
});
