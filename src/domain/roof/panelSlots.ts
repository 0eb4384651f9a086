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
  slotCount: number;
}

function getColumnRange({ start, end }: Interval, columnOffset: number, panelWidth: number) {
  const pitch = panelWidth + PANEL_GAP_M;
  const first = Math.ceil((start - columnOffset - FIT_TOLERANCE_M) / pitch);
  const last = Math.floor((end - panelWidth - columnOffset + FIT_TOLERANCE_M) / pitch);
  return { first, count: Math.max(0, last - first + 1) };
}

function countSlots(intervals: readonly Interval[], columnOffset: number, width: number): number {
  return intervals.reduce(
    (total, interval) => total + getColumnRange(interval, columnOffset, width).count,
    0,
  );
}

/** No grid holds more panels than if each interval had its own columns. */
function countMaxSlots(intervals: readonly Interval[], width: number): number {
  return intervals.reduce(
    (total, interval) =>
      total + getColumnRange(interval, interval.start - FIT_TOLERANCE_M / 2, width).count,
    0,
  );
}

/** Lists the sets of rows worth trying: centred first, then against the eave and the ridge. */
function listRowSets(region: UsableRegion, bounds: Rectangle, panelHeight: number): Row[][] {
  const pitch = panelHeight + PANEL_GAP_M;
  const usableHeight = bounds.height - 2 * region.setbackM + PANEL_GAP_M;
  const rowCount = Math.max(0, Math.floor((usableHeight + FIT_TOLERANCE_M) / pitch));
  const slack = usableHeight - rowCount * pitch;
  const barriers = listBarriers(region);
  return [slack / 2, 0, slack].map((rowOffset) =>
    Array.from({ length: rowCount }, (_, index) => {
      const y = bounds.y + region.setbackM + rowOffset + index * pitch;
      return { y, intervals: listFreeIntervals(region, barriers, y, panelHeight) };
    }),
  );
}

/** Tries centred columns first, then columns against each side. The first of equals is kept. */
function findBestGrid(region: UsableRegion, panel: Size): Grid {
  const bounds = getBounds(region.outline);
  const centerX = bounds.x + bounds.width / 2;
  let best: Grid = { rows: [], columnOffset: 0, slotCount: 0 };
  for (const rows of listRowSets(region, bounds, panel.height)) {
    const intervals = rows.flatMap((row) => row.intervals);
    const maxSlotCount = countMaxSlots(intervals, panel.width);
    const columnOffsets = new Set([
      centerX + PANEL_GAP_M / 2,
      centerX - panel.width / 2,
      ...intervals.map((interval) => interval.start),
    ]);
    for (const columnOffset of [...columnOffsets].slice(0, MAX_COLUMN_OFFSET_COUNT)) {
      if (best.slotCount >= maxSlotCount) break;
      const slotCount = countSlots(intervals, columnOffset, panel.width);
      if (slotCount > best.slotCount) best = { rows, columnOffset, slotCount };
    }
  }
  return best;
}

/** Returns the positions of the best grid, by row from the eave, up to `MAX_PANEL_COUNT`. */
export function listPanelSlots(region: UsableRegion, panel: Size): Rectangle[] {
  const grid = findBestGrid(region, panel);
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
