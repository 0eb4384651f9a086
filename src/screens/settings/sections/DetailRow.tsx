import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack, Text } from '@/components';
import { spacing } from '@/theme';

interface DetailRowProps {
  leading: ReactNode;
  title: string;
  /** Tags and lines of text under the title. */
  children?: ReactNode;
  control?: ReactNode;
  testID?: string;
}

/** A row of a `RowGroup` that is not pressable itself, so it can hold a control. */
export function DetailRow({ leading, title, children, control, testID }: DetailRowProps) {
  return (
    <Row align="flex-start" style={styles.row} testID={testID}>
      {leading}
      <Stack gap="xs" fill>
        <Text variant="strong">{title}</Text>
        {children}
      </Stack>
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
