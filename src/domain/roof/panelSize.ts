import type { PanelOrientation, Size } from './types';

export const DEFAULT_PANEL_WP = 400;

const PANEL_WIDTH_M = 1.134;

/** Modules of 182 mm cells share one width, and grow in length with their power. */
function getPanelLength(panelWp: number): number {
  if (panelWp <= 450) return 1.722;
  if (panelWp <= 510) return 1.961;
  return 2.278;
}

/** `width` runs along the eave and `height` up the slope, in metres. */
export function getPanelSize(panelWp: number, orientation: PanelOrientation): Size {
  const length = getPanelLength(panelWp);
  return orientation === 'portrait'
    ? { width: PANEL_WIDTH_M, height: length }
    : { width: length, height: PANEL_WIDTH_M };
}
