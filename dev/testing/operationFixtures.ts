import type { OperationParams } from '@/api/generated/schema';

/** Meets every criterion of BAR-TH-171 A82-5, and the conditions of its Coup de pouce. */
export const HEAT_PUMP_PARAMS: OperationParams = {
  heatedAreaM2: 100,
  etasPct: 130,
  usage: 'heating',
  emitterType: 'radiators',
  controllerClass: 'VI',
  hasSizingNote: true,
  hasProductSheet: true,
  hasOtherHeatingSystem: false,
  replacedHeating: 'oil',
  isApprovedModel: true,
};

/** Meets every criterion of BAR-EN-101. */
export const ATTIC_PARAMS: OperationParams = {
  insulatedAreaM2: 100,
  insulationLocation: 'attic_floor',
  thermalResistance: 7,
};
