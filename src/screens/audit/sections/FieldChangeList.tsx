import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stack, Text } from '@/components';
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
      <Text
        variant="label"
        tone={hasArrow && newText === null ? 'muted' : 'primary'}
        style={isWide && styles.wideValues}
      >
        {hasArrow && (
          <>
            <Text variant="detail" tone="muted" style={oldText !== null && styles.replaced}>
              {from}
            </Text>
            <Text variant="label" tone="accent">
              {'  →  '}
            </Text>
          </>
        )}
        {hasArrow ? to : (newText ?? oldText)}
      </Text>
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
  wideValues: { flex: 1 },
  replaced: { textDecorationLine: 'line-through' },
});
