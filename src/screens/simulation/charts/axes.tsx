import { G, Line, Text as SvgText } from 'react-native-svg';

import { useFormat } from '@/i18n';
import { colors, fonts, spacing, textColors } from '@/theme';

const LABEL_FONT_SIZE = 12;

/** Leaves room for the labels of both axes. */
export const CHART_INSET = { top: 12, right: 8, bottom: 24, left: 48 };

const MAX_STEP_COUNT = 5;
const MIN_AXIS_SPAN = 0.1;

/** Returns the props of a chart whose vertical axis covers zero and both values, on round steps. */
export function getAxisProps(lowest: number, highest: number) {
  const bottom = Math.min(lowest, 0);
  const top = Math.max(highest, 0, bottom + MIN_AXIS_SPAN);
  const minStep = (top - bottom) / MAX_STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const [firstStep, lastStep] = [Math.floor(bottom / step), Math.ceil(top / step)];
  return {
    gridMin: firstStep * step,
    gridMax: lastStep * step,
    numberOfTicks: lastStep - firstStep,
  };
}

export interface ChartScales {
  x(position: number): number;
  y(value: number): number;
  /** The width of a slot. */
  bandwidth: number;
  ticks: number[];
  width: number;
  height: number;
}

export interface AxisLabel {
  position: number;
  text: string;
}

interface AxisTextProps {
  x: number;
  y: number;
  anchor?: 'middle' | 'end';
  children: string;
}

function AxisText({ x, y, anchor = 'middle', children }: AxisTextProps) {
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={textColors.muted}
      fontFamily={fonts.regular}
      fontSize={LABEL_FONT_SIZE}
    >
      {children}
    </SvgText>
  );
}

interface AxesProps {
  scales: ChartScales;
  labels?: readonly AxisLabel[];
}

export function Axes({ scales, labels = [] }: AxesProps) {
  const format = useFormat();
  const { x, y, ticks, width, height } = scales;
  const isInThousands = ticks.some((tick) => Math.abs(tick) >= 10_000);
  const formatTick = (tick: number) =>
    isInThousands && tick !== 0 ? format.quantity(tick / 1000, 'k', 1) : format.number(tick, 2);

  return (
    <G>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={CHART_INSET.left}
            x2={width - CHART_INSET.right}
            y1={y(tick)}
            y2={y(tick)}
            stroke={tick === 0 ? colors.controlBorder : colors.borderSubtle}
          />
          <AxisText x={CHART_INSET.left - spacing.sm} y={y(tick) + spacing.xs} anchor="end">
            {formatTick(tick)}
          </AxisText>
        </G>
      ))}
      {labels.map(({ position, text }) => (
        <AxisText key={position} x={x(position)} y={height - spacing.xs}>
          {text}
        </AxisText>
      ))}
    </G>
  );
}

type SeriesPoint = readonly [position: number, value: number];

/** Returns the `points` of an SVG polyline. */
export function formatLinePoints({ x, y }: ChartScales, points: readonly SeriesPoint[]): string {
  return points.map(([position, value]) => `${x(position)},${y(value)}`).join(' ');
}

/** Returns the `points` of an SVG polygon that fills the space between a series and zero. */
export function formatAreaPoints(scales: ChartScales, points: readonly SeriesPoint[]): string {
  const positions = points.map(([position]) => position);
  const [first, last] = [Math.min(...positions), Math.max(...positions)];
  return formatLinePoints(scales, [[first, 0], ...points, [last, 0]]);
}
