import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, textColors, withOpacity } from '@/theme';

const LINE = colors.controlBorder;
const LIGHT = textColors.secondary;

const DRAWINGS = {
  roof: (
    <>
      <Path d="M56 96 L78 66 L100 96 V132 H56 Z" fill={colors.card} />
      <Path d="M100 98 H166 V132 H100 Z" fill={colors.highlight} />
      <Path d="M78 62 H146 L173 98 H103 Z" fill={colors.elevated} stroke={LIGHT} />
      <Path d="M52 98 L78 62" stroke={LIGHT} />
      <Path
        d="M93 69 H141 L157 91 H108 Z"
        fill={withOpacity(textColors.info, 0.45)}
        stroke="none"
      />
      <Path d="M109 69 L124 91 M125 69 L141 91 M100 80 H149" stroke={colors.elevated} />
      <Path d="M71 132 V110 H85 V132" />
      <Rect x={113} y={108} width={14} height={12} rx={1} fill={colors.accent} stroke="none" />
      <Rect x={139} y={108} width={14} height={12} rx={1} />
    </>
  ),
  documents: (
    <>
      <Rect
        x={62}
        y={56}
        width={58}
        height={72}
        rx={6}
        fill={colors.card}
        transform="rotate(-9 91 92)"
      />
      <Rect x={86} y={48} width={64} height={84} rx={6} fill={colors.highlight} stroke={LIGHT} />
      <Path d="M114 70 H138 M114 90 H138 M114 110 H130" />
      <Path d="M96 70 l4 4 l7 -8 M96 90 l4 4 l7 -8" stroke={textColors.success} />
      <Circle cx={101} cy={110} r={4} />
    </>
  ),
  search: (
    <>
      <Rect x={60} y={54} width={84} height={78} rx={6} fill={colors.card} />
      <Path d="M72 72 H108 M72 88 H92 M72 104 H90" />
      <Circle cx={124} cy={94} r={22} fill={colors.highlight} stroke={LIGHT} strokeWidth={3} />
      <Path d="M140 110 L158 128" stroke={LIGHT} strokeWidth={6} />
      <Path d="M112 92 a13 13 0 0 1 10 -10" />
    </>
  ),
  history: (
    <>
      <Path d="M52 78 H70 M44 94 H66 M52 110 H70" />
      <Circle cx={114} cy={94} r={38} fill={colors.highlight} stroke={LIGHT} />
      <Path d="M114 62 v5 M114 121 v5 M82 94 h5 M141 94 h5" />
      <Path d="M114 75 V94 L128 103" stroke={LIGHT} strokeWidth={3} />
    </>
  ),
  coins: (
    <>
      {[120, 108, 96, 84].map((top, index) => (
        <Rect
          key={top}
          x={58 + (index % 2) * 3}
          y={top}
          width={48}
          height={12}
          rx={4}
          fill={colors.card}
        />
      ))}
      <Circle cx={128} cy={100} r={32} fill={colors.highlight} stroke={LIGHT} />
      <Path
        d="M139 88 a15 16 0 1 0 0 24 M110 96 H130 M110 104 H128"
        stroke={LIGHT}
        strokeWidth={3}
      />
    </>
  ),
  people: (
    <>
      <Circle cx={82} cy={86} r={13} fill={colors.card} />
      <Path d="M56 132 a26 27 0 0 1 52 0 Z" fill={colors.card} />
      <Circle cx={124} cy={76} r={17} fill={colors.highlight} stroke={LIGHT} />
      <Path d="M91 132 a33 33 0 0 1 66 0 Z" fill={colors.highlight} stroke={LIGHT} />
    </>
  ),
  warning: (
    <>
      <Path d="M108 54 L154 132 H62 Z" fill={colors.highlight} stroke={LIGHT} />
      <Path d="M108 86 V106 M108 118 v1" stroke={textColors.error} strokeWidth={5} />
    </>
  ),
};

export type IllustrationName = keyof typeof DRAWINGS;

/** Every drawing stands on the same ground, in front of the logo's sun. */
export function Illustration({ name, width = 220 }: { name: IllustrationName; width?: number }) {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 140) / 220} viewBox="0 0 220 140">
        <Path d="M22 132 a88 88 0 0 1 176 0 Z" fill={withOpacity(colors.highlight, 0.3)} />
        <Circle cx={152} cy={50} r={36} fill={withOpacity(colors.accent, 0.1)} />
        <Circle cx={152} cy={50} r={24} fill={colors.accent} />
        <G fill="none" stroke={LINE} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {DRAWINGS[name]}
          <Path d="M4 132 H12 M20 132 H200 M208 132 H216" />
        </G>
      </Svg>
    </View>
  );
}
