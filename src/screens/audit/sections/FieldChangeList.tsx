import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Stack, Text } from '@/components';
import type { FieldChange } from '@/domain/audit/changes';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { spacing } from '@/theme';

interface FieldChangeListProps {
  changes: readonly FieldChange[];
  /** For a creation or a deletion, whose values have no before and after. */
  isSnapshot?: boolean;
}

function ChangeRow({ change, isSnapshot }: { change: FieldChange; isSnapshot: boolean }) {
  const { t } = useTranslation('audit');
  const { isWide } = useBreakpoint();
  const { label, oldText, newText } = change;
  const hasArrow = !isSnapshot && !change.isSummary;
  const [from, to] = [oldText, newText].map((text) => text ?? t('values.empty'));

  return (
    <View
      accessible
      aria-label={hasArrow ? t('changeLabel', { label, from, to }) : undefined}
      testID="field-change"
      style={isWide && styles.wideRow}
    >
      <Text variant={isWide ? 'detail' : 'caption'} tone="muted" style={isWide && styles.wideLabel}>
        {label}
      </Text>
      <Row gap="sm" wrap fill={isWide} style={styles.values}>
        {hasArrow && (
          <>
            <Text variant="detail" tone="muted" style={oldText !== null && styles.replaced}>
              {from}
            </Text>
            <Icon name="arrow-right" size={16} tone="accent" />
          </>
        )}
        <Text variant="label" tone={hasArrow && newText === null ? 'muted' : 'primary'}>
          {hasArrow ? to : (newText ?? oldText)}
        </Text>
      </Row>
    </View>
  );
}

export function FieldChangeList({ changes, isSnapshot = false }: FieldChangeListProps) {
  return (
    <Stack gap="sm">
      {changes.map((change) => (
        <ChangeRow key={change.key} change={change} isSnapshot={isSnapshot} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  wideRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  wideLabel: { width: '32%' },
  values: { rowGap: 0 },
  replaced: { textDecorationLine: 'line-through' },
});
