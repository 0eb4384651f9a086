import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { getInitials } from '@/domain/accounts';
import { colors, radii } from '@/theme';

const AVATAR_SIZE = 40;

export function MemberAvatar({ email }: { email: string }) {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {getInitials(email)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
});
