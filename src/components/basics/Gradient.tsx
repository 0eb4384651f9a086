import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { gradients } from '@/theme';

interface GradientProps extends ViewProps {
  name: keyof typeof gradients;
  isHorizontal?: boolean;
}

export function Gradient({ name, isHorizontal = false, ...props }: GradientProps) {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0, y: 0 }}
      end={isHorizontal ? { x: 1, y: 0 } : { x: 0, y: 1 }}
      {...props}
    />
  );
}

export function AccentRule({ width }: { width?: number }) {
  return <Gradient name="accentRule" isHorizontal style={[styles.rule, { width }]} />;
}

const styles = StyleSheet.create({
  rule: { height: 2 },
});
