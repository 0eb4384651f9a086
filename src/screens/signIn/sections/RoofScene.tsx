import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Polygon, Polyline, RadialGradient, Stop } from 'react-native-svg';

import { colors, gradients, spacing, textColors, withOpacity } from '@/theme';

/** Metres: x along the ridge, y towards the front wall, z up. */
type Point = [x: number, y: number, z: number];

const PIXELS_PER_METRE = 27;
const ORIGIN = { x: 285, y: 228 };
const SUN = { x: 86, y: 84, radius: 30 };
const RIDGE = { y: 3, z: 5.8 };
const EAVE = { y: 6.5, z: 2.9 };
const PANEL_SIZE = { x: 1.42, slope: 0.37 };
const PANEL_FILL = withOpacity(textColors.info, 0.55);
const GRID_COLOR = withOpacity(textColors.info, 0.14);

/** Projects points isometrically, in the format of SVG's `points`. */
function projectPoints(...points: Point[]): string {
  return points
    .map(([x, y, z]) => {
      const left = ORIGIN.x + (x - y) * Math.cos(Math.PI / 6) * PIXELS_PER_METRE;
      return `${left},${ORIGIN.y + ((x + y) / 2 - z) * PIXELS_PER_METRE}`;
    })
    .join(' ');
}

/** A rectangle on the front slope. `slope` runs from 0 at the ridge to 1 at the eave. */
function projectOnRoof(x: number, slope: number, width: number, slopeLength: number): string {
  const locate = (pointX: number, ratio: number): Point => [
    pointX,
    RIDGE.y + (EAVE.y - RIDGE.y) * ratio,
    RIDGE.z + (EAVE.z - RIDGE.z) * ratio,
  ];
  const [right, bottom] = [x + width, slope + slopeLength];
  return projectPoints(
    locate(x, slope),
    locate(right, slope),
    locate(right, bottom),
    locate(x, bottom),
  );
}

function projectFacingFront(
  y: number,
  [x, right]: [number, number],
  [z, top]: [number, number],
): string {
  return projectPoints([x, y, z], [right, y, z], [right, y, top], [x, y, top]);
}

function projectFacingSide(
  x: number,
  [y, front]: [number, number],
  [z, top]: [number, number],
): string {
  return projectPoints([x, y, z], [x, front, z], [x, front, top], [x, y, top]);
}

const GRID_LINES = [
  ...[-2, 0, 2, 4, 6, 8, 10, 12].map((x) => projectPoints([x, -2, 0], [x, 8, 0])),
  ...[-2, 0, 2, 4, 6, 8].map((y) => projectPoints([-2, y, 0], [12, y, 0])),
];

const PANELS = [0.1, 0.51].flatMap((slope) =>
  [0, 1, 2, 3, 4, 5].map((column) =>
    projectOnRoof(0.4 + column * 1.55, slope, PANEL_SIZE.x, PANEL_SIZE.slope),
  ),
);

const FAN_OUTLINE = Array.from({ length: 24 }, (_, index): Point => {
  const angle = (index / 24) * 2 * Math.PI;
  return [11.1, 2.3 + 0.48 * Math.cos(angle), 0.65 + 0.48 * Math.sin(angle)];
});

/** From back to front. */
const SURFACES: [fill: string, points: string][] = [
  [
    colors.surface,
    projectPoints([-0.4, 3, 5.8], [10.4, 3, 5.8], [10.4, -0.5, 2.9], [-0.4, -0.5, 2.9]),
  ],
  [colors.highlight, projectFacingFront(6, [0, 10], [0, 3.3])],
  [colors.card, projectPoints([10, 0, 0], [10, 6, 0], [10, 6, 3.3], [10, 3, 5.8], [10, 0, 3.3])],
  [gradients.sun[0], projectFacingFront(6, [1, 3], [0.9, 2.1])],
  [colors.surface, projectFacingFront(6, [4.4, 5.6], [0, 2.1])],
  [gradients.sun[0], projectFacingFront(6, [7, 9], [0.9, 2.1])],
  [colors.surface, projectFacingSide(10, [2.4, 3.6], [3, 4.2])],
  [colors.elevated, projectOnRoof(-0.4, 0, 10.8, 1)],
  // The outdoor unit of a heat pump.
  [textColors.muted, projectFacingFront(3, [10.4, 11.1], [0, 1.3])],
  [colors.controlBorder, projectFacingSide(11.1, [1, 3], [0, 1.3])],
  [
    textColors.secondary,
    projectPoints([10.4, 1, 1.3], [11.1, 1, 1.3], [11.1, 3, 1.3], [10.4, 3, 1.3]),
  ],
  [colors.panel, projectPoints(...FAN_OUTLINE)],
];

/** A house with solar panels and a heat pump, drawn like the Roof Designer's model. */
export function RoofScene() {
  const glowId = useId();
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width="100%" height="100%" viewBox="0 0 630 510" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset="0.3" stopColor={colors.accent} stopOpacity={0.4} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={SUN.x} cy={SUN.y} r={SUN.radius * 2.7} fill={`url(#${glowId})`} />
        <Circle cx={SUN.x} cy={SUN.y} r={SUN.radius} fill={colors.accent} />
        <G fill="none" strokeLinejoin="round">
          {GRID_LINES.map((points) => (
            <Polyline key={points} points={points} stroke={GRID_COLOR} />
          ))}
          {SURFACES.map(([fill, points]) => (
            <Polygon key={points} points={points} fill={fill} stroke={colors.controlBorder} />
          ))}
          {PANELS.map((points) => (
            <Polygon key={points} points={points} fill={PANEL_FILL} stroke={textColors.info} />
          ))}
          <Polygon
            points={projectOnRoof(-0.4, 0, 10.8, 1)}
            stroke={colors.accent}
            strokeWidth={2.5}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1, margin: spacing.lg } });
