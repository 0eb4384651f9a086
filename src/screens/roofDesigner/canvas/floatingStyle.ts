import type { ViewStyle } from 'react-native';

import { colors, withOpacity } from '@/theme';

/** The surface of a control that floats over the scene. */
export const floatingStyle = {
  borderRadius: 24,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: withOpacity(colors.panel, 0.9),
} as const satisfies ViewStyle;
