import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '@/theme';

import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import type { Option } from './InputFrame';

export function OptionRow({
  option,
  isSelected,
}: {
  option: Option<unknown>;
  isSelected: boolean;
}) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant={isSelected ? 'strong' : 'body'}>{option.label}</Text>
        {!!option.description && (
          <Text variant="detail" tone="muted">
            {option.description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="check" tone="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
