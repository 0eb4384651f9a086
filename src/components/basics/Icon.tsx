import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { Icon as PaperIcon } from 'react-native-paper';

import { radii, textColors, toneTints, type Tone } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, tone = 'secondary', color }: IconProps) {
  return (
    <View aria-hidden>
      <PaperIcon source={name} size={size} color={color ?? textColors[tone]} />
    </View>
  );
}

export function IconBadge({ name, size = 40, tone = 'accent' }: Omit<IconProps, 'color'>) {
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: toneTints[tone] }]}>
      <Icon name={name} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
