import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonProps } from '../basics/Button';
import { Text } from '../basics/Text';
import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** For a section or a dialog rather than a whole screen. */
  isCompact?: boolean;
}

export function EmptyState({ illustration, title, message, action, isCompact }: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <Illustration name={illustration} width={isCompact ? 150 : 240} />
      <View style={styles.texts}>
        <Text variant={isCompact ? 'strong' : 'title'} role="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text variant={isCompact ? 'detail' : 'body'} tone="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.huge,
  },
  compact: { gap: spacing.lg, paddingVertical: spacing.lg },
  texts: { maxWidth: 420, gap: spacing.sm },
});
