import { recordSchemas } from '@/api/generated/recordSchemas';

import {
  MAX_BUILDING_TILT,
  MAX_EDGE_LENGTH_M,
  MIN_BUILDING_TILT,
  MIN_EDGE_LENGTH_M,
} from './limits';

export interface InputRange {
  minimum: number;
  maximum: number;
  maxDecimals: number;
}

const faceSchema = recordSchemas.roofFace.properties;

function createRange({ minimum, maximum }: Omit<InputRange, 'maxDecimals'>, maxDecimals: number) {
  return { minimum, maximum, maxDecimals };
}

/** The values that the designer accepts. Those of record fields come from the API contract. */
export const INPUT_RANGES = {
  tilt: createRange(faceSchema.tilt, 2),
  azimuth: createRange(faceSchema.azimuth, 2),
  panelCount: createRange(faceSchema.panelCount, 0),
  setbackM: createRange(faceSchema.setbackM, 2),
  lossPct: createRange(recordSchemas.shadeZone.properties.lossPct, 2),
  buildingTilt: { minimum: MIN_BUILDING_TILT, maximum: MAX_BUILDING_TILT, maxDecimals: 2 },
  buildingSizeM: { minimum: 1, maximum: MAX_EDGE_LENGTH_M, maxDecimals: 2 },
  eaveHeightM: { minimum: 0, maximum: 100, maxDecimals: 2 },
  edgeLengthM: { minimum: MIN_EDGE_LENGTH_M, maximum: MAX_EDGE_LENGTH_M, maxDecimals: 2 },
  targetKWp: { minimum: 0, maximum: 50_000, maxDecimals: 3 },
} satisfies Record<string, InputRange>;
