import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, HEADER_HEIGHT, radii, spacing } from '@/theme';

import { Icon, type IconName } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { BottomSheet } from './Dialog';
import { OverlayFrame } from './OverlayFrame';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress(): void;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  label: string;
  /** Names the target of the actions. Defaults to `label`. */
  title?: string;
  actions: readonly MenuAction[];
  isInHeader?: boolean;
}

export function ActionMenu({ label, title = label, actions, isInHeader = false }: ActionMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const insets = useSafeAreaInsets();
  const close = () => setIsOpen(false);

  const menu = (
    <View role="menu" style={styles.menu}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          role="menuitem"
          accessibilityLabel={action.label}
          disabled={action.disabled}
          onPress={() => {
            close();
            action.onPress();
          }}
          style={styles.item}
        >
          <Icon name={action.icon} tone={action.isDestructive ? 'error' : 'secondary'} />
          <Text tone={action.isDestructive ? 'error' : 'primary'}>{action.label}</Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <>
      <IconButton icon="dots-vertical" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && isInHeader && (
        <OverlayFrame
          label={label}
          onClose={close}
          containerStyle={[
            styles.corner,
            { paddingTop: insets.top + HEADER_HEIGHT - spacing.sm, marginRight: insets.right },
          ]}
          panelStyle={styles.popover}
        >
          {menu}
        </OverlayFrame>
      )}
      {isOpen && !isInHeader && (
        <BottomSheet title={title} width="narrow" isScrollable={false} onClose={close}>
          {menu}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { paddingVertical: spacing.sm },
  item: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  corner: { alignItems: 'flex-end', paddingHorizontal: spacing.md },
  popover: { minWidth: 240, borderRadius: radii.card },
});
