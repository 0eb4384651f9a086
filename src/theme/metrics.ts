export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = { input: 4, panel: 8, card: 12, dialog: 16, pill: 999 } as const;

/** Milliseconds. */
export const durations = { short: 150, medium: 220, long: 300 } as const;

export const breakpoints = { tablet: 600, expanded: 960 } as const;

export const railWidths = { compact: 92, expanded: 232, drawer: 296 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const HEADER_HEIGHT = 64;
export const DISABLED_OPACITY = 0.45;
