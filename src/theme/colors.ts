/** Appends an alpha channel to a six-digit hexadecimal `color`. `opacity` is from 0 to 1. */
export function withOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

const WHITE = '#FFFFFF';
const ORANGE = '#FD7332';

export const colors = {
  page: '#0C1F3F',
  panel: '#0A1628',
  surface: '#111C2E',
  card: '#1D2A4F',
  elevated: '#213454',
  highlight: '#2E4161',
  accent: ORANGE,
  accentTint: withOpacity(ORANGE, 0.14),
  borderSubtle: withOpacity(WHITE, 0.1),
  border: withOpacity(WHITE, 0.15),
  borderStrong: withOpacity(WHITE, 0.2),
  /** The outline of a control, which needs a contrast of 3:1. */
  controlBorder: '#6F7F9C',
  scrim: withOpacity('#030914', 0.6),
  shadow: withOpacity('#000000', 0.35),
  white: WHITE,
  transparent: 'transparent',
} as const;

export const textColors = {
  primary: '#F9FAFB',
  secondary: '#D1D5DB',
  muted: '#A6ACB7',
  accent: '#FD8F5A',
  success: '#11C489',
  warning: '#F59E0B',
  error: '#F58F8F',
  info: '#7EADF9',
  /** On status and accent fills. */
  inverse: colors.panel,
} as const;

export type Tone = keyof typeof textColors;

/** Backgrounds for text of the same tone. */
export const toneTints = Object.fromEntries(
  Object.entries(textColors).map(([tone, color]) => [tone, withOpacity(color, 0.12)]),
) as Record<Tone, string>;

export const gradients = {
  header: [colors.highlight, colors.elevated],
  accentRule: [ORANGE, '#B92011'],
  primaryButton: ['#D44502', '#B92011'],
  sun: ['#FFB259', ORANGE],
} as const;

const SLATE = '#94A3B8';
const YELLOW = '#E6C800';
const AMBER = '#FFA300';
const TEAL = '#00B7C2';
const LIME = '#7FDB51';
const GREY = '#979797';
const RED = '#FF3434';

export const statusColors = {
  draft: SLATE,
  lead: SLATE,
  eligible: YELLOW,
  study: YELLOW,
  open: YELLOW,
  filed: AMBER,
  exported: AMBER,
  submitted: AMBER,
  signed: ORANGE,
  batched: TEAL,
  closedBatch: TEAL,
  validated: LIME,
  works_done: LIME,
  granted: LIME,
  paid: '#00B140',
  closed: GREY,
  withdrawn: GREY,
  rejected: RED,
  refused: RED,
} as const;
