import { updateFaces } from './faceEdits';
import type { Point2, Roof, Zone } from './types';
import { roundPoint } from './vector';

const DEFAULT_LOSS_PCT = 50;

function updateZones(roof: Roof, faceId: string, update: (zones: Zone[]) => Zone[]): Roof {
  return updateFaces(roof, [faceId], (face) => ({ ...face, zones: update(face.zones) }));
}

export function createZone(id: string, vertices: readonly Point2[]): Zone {
  return { id, name: null, vertices: vertices.map(roundPoint), lossPct: DEFAULT_LOSS_PCT };
}

export function addZone(roof: Roof, faceId: string, zone: Zone): Roof {
  return updateZones(roof, faceId, (zones) => [...zones, zone]);
}

export function patchZone(roof: Roof, faceId: string, zoneId: string, fields: Partial<Zone>): Roof {
  return updateZones(roof, faceId, (zones) =>
    zones.map((zone) => (zone.id === zoneId ? { ...zone, ...fields } : zone)),
  );
}

export function removeZone(roof: Roof, faceId: string, zoneId: string): Roof {
  return updateZones(roof, faceId, (zones) => zones.filter((zone) => zone.id !== zoneId));
}
