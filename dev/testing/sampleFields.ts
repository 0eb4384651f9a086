import type { CreateFields } from '@/api/records';
import { addDays, getToday } from '@/domain/dates';

import { HEAT_PUMP_PARAMS } from './operationFixtures';

/** A house in Lyon, in climate zone H1. */
export const PROJECT_FIELDS: CreateFields<'project'> = {
  clientName: 'Martin',
  address: '12 rue Paul Bert',
  postcode: '69003',
  incomeBracket: 'very_modest',
  householdSize: 3,
};

export const OBLIGATED_PARTY_FIELDS: CreateFields<'obligatedParty'> = {
  name: 'Énergie Verte',
  siren: '552081317',
  registryAccountId: 'EMMY-0042',
  pricePerMWhc: '8.5',
};

/** An eligible air/water heat pump, whose works have just ended. */
export function createHeatPumpFields(projectId: string): CreateFields<'operation'> {
  return {
    projectId,
    sheetCode: 'BAR-TH-171',
    signedAt: addDays(getToday(), -20),
    completedAt: addDays(getToday(), -2),
    params: HEAT_PUMP_PARAMS,
  };
}

export function createRoofFaceFields(projectId: string): CreateFields<'roofFace'> {
  const vertices = [
    { x: 0, y: 0, z: 3 },
    { x: 8, y: 0, z: 3 },
    { x: 8, y: 4.33, z: 5.5 },
    { x: 0, y: 4.33, z: 5.5 },
  ];
  return { projectId, vertices, tilt: 30, azimuth: 0 };
}
