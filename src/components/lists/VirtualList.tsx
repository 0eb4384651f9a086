import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useErrorMessage } from '@/i18n';
import { colors, spacing, type Spacing } from '@/theme';

import { showToast } from '../overlays/Toast';

interface VirtualListProps<Item> {
  data: readonly Item[];
  /** Rows are recycled: one that keeps state must reset it when its item changes. */
  renderItem(item: Item, index: number): ReactElement | null;
  /** Defaults to the item's `id`. */
  getKey?(item: Item): string;
  /** Rows of one type are recycled among themselves. */
  getItemType?(item: Item): string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  maxColumnCount?: number;
  maxWidth?: number;
  gap?: Spacing;
  /** Enables pull-to-refresh. A rejection is shown in a toast. */
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
}

const MIN_COLUMN_WIDTH = 420;

function getId(item: unknown): string {
  return (item as { id: string }).id;
}

/** A padded list that mounts only its visible rows. */
export function VirtualList<Item>({
  data,
  renderItem,
  getKey = getId,
  getItemType,
  header,
  footer,
  empty,
  maxColumnCount = 1,
  maxWidth = Infinity,
  gap = 'md',
  onRefresh,
  onEndReached,
}: VirtualListProps<Item>) {
  const { contentWidth, gutter } = useBreakpoint();
  const { fontScale } = useWindowDimensions();
  const describeError = useErrorMessage();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const fittingCount = Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(maxColumnCount, fittingCount));
  const halfGap = spacing[gap] / 2;
  const margin = Math.max(gutter, (contentWidth - maxWidth) / 2);

  function refresh() {
    setIsRefreshing(true);
    onRefresh?.()
      .catch((error: unknown) => showToast(describeError(error), 'error'))
      .finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      data={data}
      numColumns={columnCount}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, { padding: halfGap }]}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={
        header ? <View style={[styles.header, { padding: halfGap }]}>{header}</View> : null
      }
      ListFooterComponent={footer ? <View style={{ padding: halfGap }}>{footer}</View> : null}
      ListEmptyComponent={empty ? <View style={{ padding: halfGap }}>{empty}</View> : null}
      contentContainerStyle={{
        paddingHorizontal: margin - halfGap,
        paddingVertical: gutter - halfGap,
      }}
      // A row added at the top must appear, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.elevated}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  header: { gap: spacing.md, marginBottom: spacing.xs },
});
