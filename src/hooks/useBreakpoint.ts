import { useWindowDimensions } from 'react-native';

import { breakpoints, railWidths, spacing } from '@/theme';

const MIN_TWO_PANE_WIDTH = 700;

export function useBreakpoint() {
  const { width } = useWindowDimensions();
  const isPhone = width < breakpoints.tablet;
  const isRailCompact = !isPhone && width < breakpoints.expanded;
  const railWidth = isRailCompact ? railWidths.compact : railWidths.expanded;
  const contentWidth = isPhone ? width : width - railWidth;
  return {
    isPhone,
    isRailCompact,
    /** Whether two panes fit beside the rail. */
    isWide: contentWidth >= MIN_TWO_PANE_WIDTH,
    /** The width of a screen, without the rail. */
    contentWidth,
    /** The padding around a screen's content. */
    gutter: isPhone ? spacing.lg : spacing.xxl,
  };
}
