import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { createSearchMatcher, normalizeSearchText } from '@/domain/input';
import { colors, radii, spacing } from '@/theme';

import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { SearchBar } from '../lists/SearchBar';
import { BottomSheet } from '../overlays/Dialog';
import type { Option } from './InputFrame';
import { OptionRow } from './OptionRow';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  isSearchable: boolean;
  onChange(value: Value): void;
  onClose(): void;
}

/** Picks one option from a list of any length, and closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  isSearchable,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchTexts = useMemo(
    () =>
      options.map(({ label, description = '' }) => normalizeSearchText(`${label} ${description}`)),
    [options],
  );
  const matchesQuery = createSearchMatcher(query);

  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchBar value={query} onChangeText={setQuery} placeholder={t('actions.search')} />
        </View>
      )}
      <FlatList
        data={options.filter((_, index) => matchesQuery(searchTexts[index] ?? ''))}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        style={isSearchable ? styles.searchableList : styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <Touchable
            role="option"
            accessibilityLabel={item.label}
            accessibilityHint={item.description}
            aria-selected={item.value === value}
            onPress={() => {
              onClose();
              onChange(item.value);
            }}
            style={item.value === value && styles.selected}
          >
            <OptionRow option={item} isSelected={item.value === value} />
          </Touchable>
        )}
        ListEmptyComponent={
          <Text tone="muted" align="center" style={styles.empty}>
            {t('noResults')}
          </Text>
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  list: { flexGrow: 0, flexShrink: 1 },
  // A fixed height keeps the search bar still while the results change.
  searchableList: { flexGrow: 0, flexShrink: 1, height: 460 },
  content: { padding: spacing.xs, paddingVertical: spacing.sm },
  selected: { borderRadius: radii.panel, backgroundColor: colors.highlight },
  empty: { padding: spacing.xxl },
});
