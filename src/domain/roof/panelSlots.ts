import {
  FIT_TOLERANCE_M,
  listBarriers,
  listFreeIntervals,
  type Interval,
  type UsableRegion,
} from './freeIntervals';
import { MAX_PANEL_COUNT } from './limits';
import { getBounds } from './polygon';
import type { Rectangle, Size } from './types';

/** The width of the clamp between two panels. */
const PANEL_GAP_M = 0.02;
const MAX_COLUMN_OFFSET_COUNT = 12;

interface Row {
  y: number;
  intervals: Interval[];
}

/** Panels sit on rails, so every row shares the columns that start at `columnOffset`. */
interface Grid {
  rows: Row[];
  columnOffset: number;
}

function getColumnRange({ start, end }: Interval, columnOffset: number, panelWidth: number) {
  const pitch = panelWidth + PANEL_GAP_M;
  const first = Math.ceil((start - columnOffset - FIT_TOLERANCE_M) / pitch);
  const last = Math.floor((end - panelWidth - columnOffset + FIT_TOLERANCE_M) / pitch);
  return { first, count: Math.max(0, last - first + 1) };
}

function countSlots({ rows, columnOffset }: Grid, panelWidth: number): number {
  let slotCount = 0;
  for (const row of rows) {
    for (const interval of row.intervals) {
      slotCount += getColumnRange(interval, columnOffset, panelWidth).count;
    }
  }
  return slotCount;
}

/** Lists the grids worth trying: centred first, then against the eave, the ridge and each side. */
function listGrids(region: UsableRegion, panel: Size): Grid[] {
  const bounds = getBounds(region.outline);
  const pitch = panel.height + PANEL_GAP_M;
  const usableHeight = bounds.height - 2 * region.setbackM + PANEL_GAP_M;
  const rowCount = Math.max(0, Math.floor((usableHeight + FIT_TOLERANCE_M) / pitch));
  const slack = usableHeight - rowCount * pitch;
  const barriers = listBarriers(region);
  const centerX = bounds.x + bounds.width / 2;

  return [slack / 2, 0, slack].flatMap((rowOffset) => {
    const rows = Array.from({ length: rowCount }, (_, index) => {
      const y = bounds.y + region.setbackM + rowOffset + index * pitch;
      return { y, intervals: listFreeIntervals(region, barriers, y, panel.height) };
    });
    const columnOffsets = new Set([
      centerX + PANEL_GAP_M / 2,
      centerX - panel.width / 2,
      ...rows.flatMap((row) => row.intervals.map((interval) => interval.start)),
    ]);
    return [...columnOffsets]
      .slice(0, MAX_COLUMN_OFFSET_COUNT)
      .map((columnOffset) => ({ rows, columnOffset }));
  });
}

/** Returns the positions of the best grid, by row from the eave, up to `MAX_PANEL_COUNT`. */
export function listPanelSlots(region: UsableRegion, panel: Size): Rectangle[] {
  const { grid } = listGrids(region, panel)
    .map((candidate) => ({ grid: candidate, slotCount: countSlots(candidate, panel.width) }))
    .reduce((best, candidate) => (candidate.slotCount > best.slotCount ? candidate : best));

  const slots: Rectangle[] = [];
  for (const { y, intervals } of grid.rows) {
    for (const interval of intervals) {
      const { first, count } = getColumnRange(interval, grid.columnOffset, panel.width);
      for (let index = 0; index < count && slots.length < MAX_PANEL_COUNT; index += 1) {
        const x = grid.columnOffset + (first + index) * (panel.width + PANEL_GAP_M);
        slots.push({ x, y, width: panel.width, height: panel.height });
      }
    }
  }
  return slots;
}
