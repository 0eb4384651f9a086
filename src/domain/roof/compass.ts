import { getCyclic } from './polygon';

const DIRECTIONS = [
  'south',
  'southWest',
  'west',
  'northWest',
  'north',
  'northEast',
  'east',
  'southEast',
] as const;

export type CompassDirection = (typeof DIRECTIONS)[number];

export function getCompassDirection(azimuth: number): CompassDirection {
  return getCyclic(DIRECTIONS, Math.round(azimuth / 45));
}
