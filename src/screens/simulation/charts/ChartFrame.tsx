import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { StackedBarChart } from 'react-native-svg-charts';

import { Axes, CHART_INSET, getAxisProps, type AxisLabel, type ChartScales } from './axes';

interface ChartFrameProps {
  height: number;
  /** The horizontal axis has this many equal slots, numbered from 0. */
  slotCount: number;
  lowest: number;
  highest: number;
  labels?: readonly AxisLabel[];
  renderMarks(scales: ChartScales): ReactNode;
}

/**
 * Lays out and scales a chart with react-native-svg-charts. The marks are drawn as its children,
 * because its own series pass animation props on to `<Path>`, which React reports as errors.
 */
export function ChartFrame({ height, slotCount, lowest, highest, ...layerProps }: ChartFrameProps) {
  return (
    <StackedBarChart
      style={{ height }}
      data={Array.from({ length: slotCount }, () => ({}))}
      keys={[]}
      colors={[]}
      spacingInner={0}
      spacingOuter={0}
      contentInset={CHART_INSET}
      {...getAxisProps(lowest, highest)}
    >
      <ChartLayer {...layerProps} />
    </StackedBarChart>
  );
}

type LayerProps = Pick<ChartFrameProps, 'labels' | 'renderMarks'> & Partial<ChartScales>;

/** The chart adds its scales to the props. Its `x` gives the left edge of a whole slot. */
function ChartLayer({ labels, renderMarks, ...chartProps }: LayerProps) {
  const { x, y, bandwidth, ticks, width, height } = chartProps as ChartScales;
  const getSlotMiddle = (position: number) => x(0) + (position + 0.5) * bandwidth;
  const scales = { x: getSlotMiddle, y, bandwidth, ticks, width, height };
  return (
    <G>
      <Axes scales={scales} labels={labels} />
      {renderMarks(scales)}
    </G>
  );
}
