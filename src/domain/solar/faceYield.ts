import { getItem, sumValues } from './series';
import type { SolarSite } from './site';

const MAX_TILT = 90;
const FULL_TURN = 360;

export interface FaceOrientation {
  tilt: number;
  azimuth: number;
}

export interface FaceYieldInput extends FaceOrientation {
  panelCount: number;
  shadeLossPct: number;
}

export interface SystemSettings {
  panelWp: number;
  systemLossPct: number;
}

export interface FaceYield {
  kWp: number;
  orientationFactor: number;
  annualKWh: number;
}

export function isValidTilt(tilt: number): boolean {
  return tilt >= 0 && tilt <= MAX_TILT;
}

function interpolate(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

/** Interpolates the table bilinearly. `tilt` must be valid; `azimuth` wraps around north. */
export function getOrientationFactor(site: SolarSite, { tilt, azimuth }: FaceOrientation): number {
  const lastRowIndex = site.tilts.length - 1;
  const rowPosition = (tilt / MAX_TILT) * lastRowIndex;
  const rowIndex = Math.min(Math.floor(rowPosition), lastRowIndex - 1);

  const columnCount = site.azimuths.length;
  const angleFromFirstColumn = (azimuth - getItem(site.azimuths, 0) + FULL_TURN) % FULL_TURN;
  const columnPosition = (angleFromFirstColumn * columnCount) / FULL_TURN;
  const columnIndex = Math.floor(columnPosition);

  const interpolateRow = (index: number) => {
    const row = getItem(site.orientationFactors, index);
    return interpolate(
      getItem(row, columnIndex % columnCount),
      getItem(row, (columnIndex + 1) % columnCount),
      columnPosition - columnIndex,
    );
  };
  return interpolate(
    interpolateRow(rowIndex),
    interpolateRow(rowIndex + 1),
    rowPosition - rowIndex,
  );
}

export function computeFaceYield(
  site: SolarSite,
  face: FaceYieldInput,
  { panelWp, systemLossPct }: SystemSettings,
): FaceYield {
  const kWp = (face.panelCount * panelWp) / 1000;
  const orientationFactor = getOrientationFactor(site, face);
  const annualKWh =
    kWp *
    site.referenceYield *
    orientationFactor *
    (1 - face.shadeLossPct / 100) *
    (1 - systemLossPct / 100);
  return { kWp, orientationFactor, annualKWh };
}

/** Returns the twelve shares of a face's annual production. They add up to 1. */
export function getMonthlyShares(site: SolarSite, { tilt, azimuth }: FaceOrientation): number[] {
  // Rows are in ascending order, so the last one that starts at or below the face is its class.
  const startedRows = site.monthlyDistributions.filter(
    (row) => row.tiltMin <= tilt && row.azimuthMin <= Math.abs(azimuth),
  );
  const { monthlyPct } = getItem(startedRows, startedRows.length - 1);
  const totalPct = sumValues(monthlyPct);
  return monthlyPct.map((pct) => pct / totalPct);
}
