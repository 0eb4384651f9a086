import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { AccentRule } from '../basics/Gradient';
import { Text } from '../basics/Text';
import { Row, Stack } from './Stack';

interface SectionProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps) {
  return (
    <Stack gap="lg" style={styles.section}>
      <Stack gap="sm">
        <Row justify="space-between" wrap gap="sm">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {action}
        </Row>
        <View style={styles.rule}>
          <AccentRule width={spacing.huge} />
        </View>
        {!!description && (
          <Text variant="detail" tone="muted">
            {description}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.sm },
  rule: { backgroundColor: colors.borderSubtle },
});
