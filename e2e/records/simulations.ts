import type { SimulationInputs } from '@/domain/solar';

import type { DevAccount } from '../../dev/stack/DevAccount';

/** Saves inputs that are complete enough to generate a proposal. */
export function createSimulation(
  account: DevAccount,
  projectId: string,
  inputs: Partial<Omit<SimulationInputs, 'manualSharePct'>> = {},
) {
  const defaults = {
    consumptionKWh: 4500,
    systemCost: '9000',
    buyPrice: '0.2001',
    sellPrice: '0.011',
  };
  return account.createRecord('simulation', { projectId, ...defaults, ...inputs }, projectId);
}

/** Returns an Enedis CSV export of `dayCount` winter days at a constant power, from 6 January 2025. */
export function createLoadCurveFile(name: string, dayCount: number, watts: number) {
  const rows = Array.from({ length: dayCount * 48 }, (_, index) => {
    const wallClock = new Date(Date.UTC(2025, 0, 6, 0, 30 * (index + 1)));
    return `${wallClock.toISOString().slice(0, 19)}+01:00;${watts}`;
  });
  const text = ['Horodate;Valeur', ...rows].join('\n');
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}
