import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/i18n';
import { radii, spacing } from '@/theme';

import { Text } from '../basics/Text';
import { Pill } from '../inputs/Pill';

interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
  color?: string;
}

interface FilterChipsProps<Value> {
  label: string;
  options: readonly FilterOption<Value>[];
  /** Null selects everything. */
  value: Value | null;
  onChange(value: Value | null): void;
  allLabel?: string;
}

/** One scrolling line of exclusive filters, which runs to the edges of the padded screen. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
  allLabel,
}: FilterChipsProps<Value>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { gutter } = useBreakpoint();
  const chips: FilterOption<Value | null>[] = [
    { value: null, label: allLabel ?? t('all') },
    ...options,
  ];

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      {chips.map((chip) => (
        <Pill
          key={String(chip.value)}
          role="radio"
          label={chip.label}
          aria-checked={chip.value === value}
          isSelected={chip.value === value}
          onPress={() => onChange(chip.value === value ? null : chip.value)}
          leading={!!chip.color && <View style={[styles.dot, { backgroundColor: chip.color }]} />}
          trailing={
            chip.count !== undefined && (
              <Text variant="caption" tone="muted">
                {format.number(chip.count)}
              </Text>
            )
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
