import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { Touchable } from '@/components';
import { colors, fonts, radii, textColors } from '@/theme';

import { floatingStyle } from './floatingStyle';

const SIZE = 54;

export function Compass({ heading, onPress }: { heading: number; onPress(): void }) {
  const { t } = useTranslation('roofDesigner');
  return (
    <Touchable accessibilityLabel={t('view.north')} onPress={onPress} style={styles.compass}>
      <Svg
        testID="compass-rose"
        width={SIZE}
        height={SIZE}
        viewBox="-27 -27 54 54"
        style={{ transform: [{ rotate: `${-heading}deg` }] }}
      >
        <Path d="M0-11 6 4H-6Z" fill={colors.accent} />
        <Path d="M0 19 6 4H-6Z" fill={textColors.secondary} />
        <Path d="M-23 0h5M18 0h5" stroke={colors.controlBorder} strokeWidth={1.5} />
        <SvgText
          y={-13}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={12}
          fill={textColors.primary}
        >
          {t('cardinals.north')}
        </SvgText>
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compass: { ...floatingStyle, borderRadius: radii.pill },
});
