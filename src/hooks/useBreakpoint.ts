import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { breakpoints, railWidths, spacing } from '@/theme';

const MIN_TWO_PANE_WIDTH = 700;

/** True inside a screen that has the rail beside it on a tablet. */
export const HasRailContext = createContext(false);

export function useBreakpoint() {
  const { width } = useWindowDimensions();
  const isPhone = width < breakpoints.tablet;
  const isRailCompact = !isPhone && width < breakpoints.expanded;
  const railWidth = isRailCompact ? railWidths.compact : railWidths.expanded;
  const isRailVisible = useContext(HasRailContext) && !isPhone;
  const contentWidth = isRailVisible ? width - railWidth : width;
  return {
    isPhone,
    isRailCompact,
    isRailVisible,
    /** Whether two panes fit beside the rail. */
    isWide: contentWidth >= MIN_TWO_PANE_WIDTH,
    /** The width of a screen, without the rail. */
    contentWidth,
    /** The padding around a screen's content. */
    gutter: isPhone ? spacing.lg : spacing.xxl,
  };
}
