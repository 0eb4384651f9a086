import { Children, isValidElement, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Spacing } from '@/theme';

interface GridProps {
  minColumnWidth?: number;
  maxColumnCount?: number;
  gap?: Spacing;
  children: ReactNode;
}

/** Avoids a last row with one cell where fewer columns give the same row count: 2 + 2, not 3 + 1. */
function balanceColumnCount(cellCount: number, fittingCount: number): number {
  return Math.ceil(cellCount / Math.ceil(cellCount / Math.max(1, fittingCount)));
}

/** Equal columns that reflow with the available width and the font scale. */
export function Grid({
  minColumnWidth = 220,
  maxColumnCount = Infinity,
  gap = 'lg',
  children,
}: GridProps) {
  const [width, setWidth] = useState<number | null>(null);
  const minWidth = minColumnWidth * useWindowDimensions().fontScale;
  const cells = Children.toArray(children).filter(isValidElement);
  const gapSize = spacing[gap];

  function getCellStyle() {
    // Until the width is known, wrapping gives nearly the same layout, so the cells do not jump.
    if (!width) return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth };
    const fittingCount = Math.floor((width + gapSize) / (minWidth + gapSize));
    const columnCount = balanceColumnCount(cells.length, Math.min(fittingCount, maxColumnCount));
    // The half point absorbs the rounding of `width`, which would wrap the last column.
    return { width: (width - 0.5 - gapSize * (columnCount - 1)) / columnCount };
  }

  return (
    <View
      style={[styles.grid, { gap: gapSize }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {cells.map((cell) => (
        <View key={cell.key} style={getCellStyle()}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
