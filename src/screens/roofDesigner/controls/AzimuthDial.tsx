import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { normalizeAngle, toDegrees, toRadians } from '@/domain/roof/vector';
import { colors, fonts, textColors } from '@/theme';

import { getAdjustableProps, type AdjustableProps } from './adjustableProps';
import { useTrackingGesture } from './useTrackingGesture';

const RADIUS = 66;
const RING_RADIUS = 53;
const LETTER_RADIUS = 34;
/** A finger cannot aim at single degrees on a dial of this size. */
const STEP_DEGREES = 5;
const CARDINAL_AZIMUTHS = [
  ['south', 0],
  ['west', 90],
  ['north', 180],
  ['east', -90],
] as const;

/** North is up, so azimuth 0 points down and 90 points left. */
function getPosition(azimuth: number, radius: number) {
  return { x: -Math.sin(toRadians(azimuth)) * radius, y: Math.cos(toRadians(azimuth)) * radius };
}

const TICKS_PATH = Array.from({ length: 24 }, (_, index) => {
  const start = getPosition(index * 15, RING_RADIUS - (index % 3 === 0 ? 8 : 4));
  const end = getPosition(index * 15, RING_RADIUS);
  return `M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}`;
}).join('');

export function AzimuthDial(props: AdjustableProps) {
  const { t } = useTranslation('roofDesigner');
  const { value, disabled, onChange } = props;
  const thumb = getPosition(value, RING_RADIUS);
  const gesture = useTrackingGesture({
    isHorizontal: false,
    isEnabled: !disabled,
    onTrack({ x, y }, groupId) {
      const azimuth = toDegrees(Math.atan2(RADIUS - x, y - RADIUS));
      onChange(normalizeAngle(Math.round(azimuth / STEP_DEGREES) * STEP_DEGREES) + 0, groupId);
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View {...getAdjustableProps(props)} style={styles.dial}>
        <Svg
          width={2 * RADIUS}
          height={2 * RADIUS}
          viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
        >
          <Circle
            r={RING_RADIUS}
            fill={colors.surface}
            stroke={colors.controlBorder}
            strokeWidth={1.5}
          />
          <Path d={TICKS_PATH} stroke={colors.controlBorder} />
          {CARDINAL_AZIMUTHS.map(([name, azimuth]) => {
            const { x, y } = getPosition(azimuth, LETTER_RADIUS);
            return (
              <SvgText
                key={name}
                x={x}
                y={y + 4}
                textAnchor="middle"
                fontFamily={fonts.bold}
                fontSize={12}
                fill={textColors.secondary}
              >
                {t(`cardinals.${name}`)}
              </SvgText>
            );
          })}
          <Path d="M0 22 10-12 0-6-10-12Z" fill={colors.accent} transform={`rotate(${value})`} />
          <Circle
            cx={thumb.x}
            cy={thumb.y}
            r={10}
            fill={colors.white}
            stroke={colors.accent}
            strokeWidth={4}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { width: 2 * RADIUS, height: 2 * RADIUS },
});
