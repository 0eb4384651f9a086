import { StyleSheet } from 'react-native';

import { Row, Stack, Text } from '@/components';
import { useFormat } from '@/i18n';
import { spacing } from '@/theme';

interface EditHeadingProps {
  title: string;
  subject: string;
  editedAt: string;
}

export function EditHeading({ title, subject, editedAt }: EditHeadingProps) {
  const format = useFormat();
  return (
    <Stack gap="none">
      <Row justify="space-between" align="baseline" gap="none" wrap style={styles.titleRow}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {format.dateTime(editedAt)}
        </Text>
      </Row>
      {subject !== '' && (
        <Text variant="detail" tone="secondary">
          {subject}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  titleRow: { columnGap: spacing.md },
});
