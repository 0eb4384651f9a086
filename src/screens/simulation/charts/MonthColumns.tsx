import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text, Touchable } from '@/components';
import { clamp } from '@/domain/roof/vector';
import { useFormat } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { CHART_INSET } from './axes';

const MIN_WIDTH_FOR_MONTH_NAMES = 464;
/** In dp. A finger that first moves this far vertically scrolls the screen instead. */
const SLIDE_DISTANCE = 6;

interface MonthColumnsProps {
  selectedIndex: number | null;
  /** One for each month. */
  accessibilityLabels: readonly string[];
  onSelect(index: number | null): void;
}

/** Lies over the bars. On a phone a column is narrower than a thumb, so a slide selects too. */
export function MonthColumns({ selectedIndex, accessibilityLabels, onSelect }: MonthColumnsProps) {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const monthCount = accessibilityLabels.length;

  function selectAt({ x }: { x: number }) {
    onSelect(clamp(Math.floor((x / width) * monthCount), 0, monthCount - 1));
  }
  const slide = Gesture.Pan()
    .withTestId('month-slide')
    .runOnJS(true)
    .activeOffsetX([-SLIDE_DISTANCE, SLIDE_DISTANCE])
    .failOffsetY([-SLIDE_DISTANCE, SLIDE_DISTANCE])
    .onStart(selectAt)
    .onUpdate(selectAt);

  const getAxisLabel = (index: number) =>
    width < MIN_WIDTH_FOR_MONTH_NAMES
      ? format.monthName(index).charAt(0)
      : format.shortMonth(index);

  return (
    <GestureDetector gesture={slide} touchAction="pan-y">
      <View style={styles.columns} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {accessibilityLabels.map((label, index) => (
          <Touchable
            key={index}
            accessibilityLabel={label}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index === selectedIndex ? null : index)}
            style={[styles.column, index === selectedIndex && styles.selectedColumn]}
          >
            <Text
              variant="caption"
              tone={index === selectedIndex ? 'primary' : 'muted'}
              numberOfLines={1}
            >
              {getAxisLabel(index)}
            </Text>
          </Touchable>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  columns: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: CHART_INSET.left,
    right: CHART_INSET.right,
    flexDirection: 'row',
  },
  column: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs / 2,
    borderRadius: radii.input,
  },
  selectedColumn: { backgroundColor: colors.border },
});
