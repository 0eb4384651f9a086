import { getPanelSize } from './panelSize';
import { listPanelSlots } from './panelSlots';
import { containsPoint, getBounds, getRectangleCenter } from './polygon';
import type { Face, Point2, Rectangle, Zone } from './types';
import { roundLength } from './vector';

export interface PanelLayout {
  /** How many panels fit on the face. */
  capacity: number;
  /** The smaller of `panelCount` and `capacity` panels, in face coordinates. */
  panels: Rectangle[];
}

type LayoutSettings = Pick<Face, 'panelCount' | 'panelOrientation' | 'setbackM' | 'zones'>;

/** Returns the y of the rows that hold `panelCount` panels as the most complete rectangle. */
function chooseRows(slots: readonly Rectangle[], panelCount: number): Set<number> {
  const slotCountByY = new Map<number, number>();
  for (const { y } of slots) slotCountByY.set(y, (slotCountByY.get(y) ?? 0) + 1);
  const rows = [...slotCountByY]
    .map(([y, slotCount]) => ({ y, slotCount }))
    .sort((a, b) => b.slotCount - a.slotCount || b.y - a.y);

  const [bestBlock] = rows
    .map((narrowestRow, index) => {
      const rowCount = index + 1;
      const columnCount = Math.ceil(panelCount / rowCount);
      const isFitting = columnCount <= narrowestRow.slotCount && rowCount <= columnCount;
      return { rowCount, isFitting, emptyCount: rowCount * columnCount - panelCount };
    })
    .filter((block) => block.isFitting)
    .sort((a, b) => a.emptyCount - b.emptyCount || b.rowCount - a.rowCount);
  return new Set(rows.slice(0, bestBlock?.rowCount).map((row) => row.y));
}

function getLossAt(point: Point2, zones: readonly Zone[]): number {
  return zones.reduce(
    (loss, zone) => (containsPoint(zone.vertices, point) ? Math.max(loss, zone.lossPct) : loss),
    0,
  );
}

/** Picks the least shaded slots and, among equals, a centred block. */
function chooseSlots(slots: Rectangle[], panelCount: number, zones: readonly Zone[]): Rectangle[] {
  if (panelCount >= slots.length) return slots;
  const blockRows = chooseRows(slots, panelCount);
  // No slot lies in a zone at 100 %.
  const partialZones = zones.filter((zone) => zone.lossPct < 100);
  const centerX = getRectangleCenter(getBounds(slots)).x;
  return slots
    .map((slot) => ({
      slot,
      lossPct: getLossAt(getRectangleCenter(slot), partialZones),
      rowRank: blockRows.has(slot.y) ? 0 : 1,
      distance: roundLength(Math.abs(slot.x - centerX)),
    }))
    .sort(
      (a, b) =>
        a.lossPct - b.lossPct ||
        a.rowRank - b.rowRank ||
        a.distance - b.distance ||
        a.slot.x - b.slot.x ||
        a.slot.y - b.slot.y,
    )
    .slice(0, panelCount)
    .map(({ slot }) => slot);
}

/** Lays panels out inside the setback of `outline` and clear of the zones at 100 % loss. */
export function layOutPanels(
  outline: readonly Point2[],
  { panelCount, panelOrientation, setbackM, zones }: LayoutSettings,
  panelWp: number,
): PanelLayout {
  const obstacles = zones.filter((zone) => zone.lossPct >= 100).map((zone) => zone.vertices);
  const panelSize = getPanelSize(panelWp, panelOrientation);
  const slots = listPanelSlots({ outline, setbackM, obstacles }, panelSize);
  return { capacity: slots.length, panels: chooseSlots(slots, panelCount, zones) };
}
