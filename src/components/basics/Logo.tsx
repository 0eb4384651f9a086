import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useId } from 'react';

import { colors, gradients, spacing, textColors } from '@/theme';

import { Text } from './Text';

interface LogoProps {
  size?: number;
  hasWordmark?: boolean;
}

/** A sun rising behind a slope. */
export function Logo({ size = 40, hasWordmark = false }: LogoProps) {
  const sunId = useId();
  return (
    <View accessible role="img" aria-label="Adret" style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={sunId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={gradients.sun[0]} />
            <Stop offset="0.7" stopColor={gradients.sun[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={64} height={64} rx={15} fill={colors.elevated} />
        <Circle cx={26} cy={29} r={15} fill={`url(#${sunId})`} />
        <Path
          d="M6 51 L41 22 L58 51 Z"
          fill={colors.elevated}
          stroke={colors.elevated}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Path d="M9 51 L41 24.5 L37 51 Z" fill={textColors.primary} />
        <Path d="M41 24.5 L56 51 L37 51 Z" fill={colors.controlBorder} />
      </Svg>
      {hasWordmark && (
        <Text variant="headline" style={{ fontSize: size * 0.62, lineHeight: size * 0.8 }}>
          Adret
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
