import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Stack({ gap = 'lg', align, justify, fill, style, ...props }: StackProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

export function Row({ wrap = false, style, ...props }: StackProps & { wrap?: boolean }) {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap="md" align="center" style={[layout, style]} {...props} />;
}
