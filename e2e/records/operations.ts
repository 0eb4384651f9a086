import type { CreateFields } from '@/api/records';
import { addDays, getToday } from '@/domain/dates';

import type { DevAccount } from '../../dev/stack/DevAccount';
import { ATTIC_FIELDS, HEAT_PUMP_PARAMS } from '../../dev/testing/operationFixtures';

type OperationFields = Partial<CreateFields<'operation'>>;

/** An eligible air/water heat pump that was completed last week, so that its batch can be closed. */
export function createHeatPumpOperation(
  account: DevAccount,
  projectId: string,
  fields: OperationFields = {},
) {
  const today = getToday();
  return account.createRecord('operation', {
    projectId,
    sheetCode: 'BAR-TH-171',
    params: HEAT_PUMP_PARAMS,
    incentiveOfferedAt: addDays(today, -31),
    signedAt: addDays(today, -30),
    worksStartedAt: addDays(today, -14),
    completedAt: addDays(today, -7),
    ...fields,
  });
}

export function createAtticOperation(
  account: DevAccount,
  projectId: string,
  fields: OperationFields = {},
) {
  return account.createRecord('operation', { projectId, ...ATTIC_FIELDS, ...fields });
}

/** A firm that is qualified for heat pumps and attics from 2026 until next year. */
export function createContractor(
  account: DevAccount,
  fields: Partial<CreateFields<'contractor'>> = {},
) {
  const validTo = addDays(getToday(), 365);
  return account.createRecord('contractor', {
    name: 'Rhône Thermique',
    siren: '123456782',
    siret: '12345678200010',
    qualifications: [
      { number: 'QPAC/48213', categories: [5, 6, 14], validFrom: '2026-01-01', validTo },
    ],
    ...fields,
  });
}
