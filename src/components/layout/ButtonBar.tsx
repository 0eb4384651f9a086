import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { spacing } from '@/theme';

function listButtons(children: ReactNode): ReactNode[] {
  const isFragment =
    isValidElement<{ children: ReactNode }>(children) && children.type === Fragment;
  return Children.toArray(isFragment ? children.props.children : children);
}

/** Buttons at the trailing edge on a tablet, and sharing the full width on a phone. */
export function ButtonBar({ children }: { children: ReactNode }) {
  const { isPhone } = useBreakpoint();
  return (
    <View style={styles.bar}>
      {listButtons(children).map((button, index) => (
        <View
          key={isValidElement(button) ? button.key : index}
          style={[styles.cell, isPhone && styles.phoneCell]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  cell: { maxWidth: '100%' },
  phoneCell: { flexGrow: 1 },
});
