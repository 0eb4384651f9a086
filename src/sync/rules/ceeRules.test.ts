import type { CreateFields } from '@/api/records';
import { createFactorRule } from '@/domain/cee/sheetEditing';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import { copyBundledSheet } from '../../../dev/testing/bundledReferenceData';
import { ATTIC_FIELDS } from '../../../dev/testing/operationFixtures';
import { OBLIGATED_PARTY_FIELDS, PROJECT_FIELDS } from '../../../dev/testing/sampleFields';
import { markBatchClosed } from '../../../dev/testing/syncTestContext';

const CONTRACTOR_FIELDS = { name: 'Isolation du Rhône', siren: '123456782' };

let server: InMemoryServer;
let projectId: string;
let operationId: string;

const getOperation = () => server.getRecord('operation', operationId);

function createAtticSheet(overrides: Partial<CreateFields<'sheet'>> = {}) {
  const sheet = copyBundledSheet('BAR-EN-101', 'A64-6');
  const rule = createFactorRule(sheet);
  const { id: _id, ...fields } = sheet;
  const precarityFactors = [{ ...rule, factors: { ...rule.factors, very_modest: '2' } }];
  return server.createRecord('sheet', { ...fields, precarityFactors, ...overrides });
}

beforeEach(() => {
  server = new InMemoryServer();
  projectId = server.createRecord('project', PROJECT_FIELDS);
  operationId = server.createRecord('operation', { projectId, ...ATTIC_FIELDS });
});

test('a new operation is evaluated', () => {
  expect(getOperation()).toMatchObject({ finalCumac: '170000', status: 'eligible' });
});

test('a new postcode changes the zone and the volume', () => {
  server.updateRecord('project', projectId, { postcode: '13001' });

  expect(server.getRecord('project', projectId)).toMatchObject({ climateZone: 'H3' });
  expect(getOperation()?.finalCumac).toBe('92000');
});

test('a shared postcode needs a departement', () => {
  expect(() => server.updateRecord('project', projectId, { postcode: '05110' })).toThrow(
    'departement_required',
  );
});

test('an operation in a closed batch keeps its volume', () => {
  const obligatedPartyId = server.createRecord('obligatedParty', OBLIGATED_PARTY_FIELDS);
  const batchFields = { obligatedPartyId, addOperationIds: [operationId] };
  markBatchClosed(server, server.createRecord('batch', batchFields));

  server.updateRecord('project', projectId, { postcode: '13001' });

  expect(getOperation()?.finalCumac).toBe('170000');
});

describe('the same sheet at the same address', () => {
  let otherProjectId: string;
  let otherId: string;
  const findWarning = () =>
    getOperation()?.warnings.find(({ code }) => code === 'duplicate_operation');

  beforeEach(() => {
    otherProjectId = server.createRecord('project', {
      ...PROJECT_FIELDS,
      address: '12, Rue PAUL-BERT',
    });
    otherId = server.createRecord('operation', { projectId: otherProjectId, ...ATTIC_FIELDS });
  });

  test('warns with a link', () => {
    expect(findWarning()?.operationId).toBe(otherId);
  });

  test('stops warning once the other operation is rejected', () => {
    server.updateRecord('operation', otherId, { isRejected: true, rejectionReason: 'Doublon' });

    expect(findWarning()).toBeUndefined();
  });

  test('stops warning once the other project is deleted', () => {
    server.deleteRecord('project', otherProjectId);

    expect(findWarning()).toBeUndefined();
  });
});

describe('a contractor', () => {
  test('with an expired qualification drops its operations to draft', () => {
    const contractorId = server.createRecord('contractor', CONTRACTOR_FIELDS);
    server.updateRecord('operation', operationId, { contractorId });
    const expired = {
      number: 'E-1',
      categories: [14],
      validFrom: '2025-01-01',
      validTo: '2025-12-31',
    };

    server.updateRecord('contractor', contractorId, { qualifications: [expired] });

    expect(getOperation()?.status).toBe('draft');
  });

  test('in use cannot be deleted', () => {
    const contractorId = server.createRecord('contractor', CONTRACTOR_FIELDS);
    server.updateRecord('operation', operationId, { contractorId });

    expect(() => server.deleteRecord('contractor', contractorId)).toThrow(
      'is used by an operation',
    );
  });

  test('is no longer the default once deleted', () => {
    const defaultContractorId = server.createRecord('contractor', CONTRACTOR_FIELDS);
    server.updateRecord('organisation', server.admin.orgId, { defaultContractorId });

    server.deleteRecord('contractor', defaultContractorId);

    expect(server.getRecord('organisation', server.admin.orgId)?.defaultContractorId).toBeNull();
  });
});

describe("an organisation's sheet", () => {
  test('re-evaluates its operations', () => {
    createAtticSheet();

    expect(getOperation()?.finalCumac).toBe('340000');
  });

  test('gives way to the bundled version when deleted', () => {
    server.deleteRecord('sheet', createAtticSheet());

    expect(getOperation()?.finalCumac).toBe('170000');
  });

  test('is refused when its dates overlap another version', () => {
    expect(() => createAtticSheet({ version: 'A90-7' })).toThrow('overlapping_dates');
  });
});

test("the operation mirrors its application's amount", () => {
  server.createRecord('grantApplication', { operationId, amount: '2500' });

  expect(getOperation()?.grantAmount).toBe('2500');
});
