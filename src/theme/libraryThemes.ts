import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, textColors } from './colors';
import { radii } from './metrics';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: radii.input,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: textColors.inverse,
    primaryContainer: colors.highlight,
    onPrimaryContainer: textColors.primary,
    background: colors.page,
    onBackground: textColors.primary,
    surface: colors.card,
    onSurface: textColors.primary,
    surfaceVariant: colors.elevated,
    onSurfaceVariant: textColors.secondary,
    outline: colors.controlBorder,
    outlineVariant: colors.borderSubtle,
    error: textColors.error,
    backdrop: colors.scrim,
    // The calendar paints its header and year list at this level.
    elevation: { ...MD3DarkTheme.colors.elevation, level3: colors.card },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.panel,
    text: textColors.primary,
    border: colors.borderSubtle,
    notification: colors.accent,
  },
};
