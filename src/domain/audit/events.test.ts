import type { AuditEntry } from '@/api/generated/schema';

import { groupAuditEntries, insertDayHeadings } from './events';

function createEntry(fields: Partial<AuditEntry>): AuditEntry {
  return {
    id: 'entry',
    orgId: 'organisation',
    sequence: 1,
    userId: 'user',
    userEmail: 'user@example.fr',
    at: '2027-01-11T12:00:00Z',
    entity: 'project',
    entityId: 'project',
    action: 'update',
    field: 'clientName',
    oldValue: '"Dupont"',
    newValue: '"Martin"',
    isSuperseded: false,
    mutationId: null,
    projectId: null,
    batchId: null,
    ...fields,
  };
}

describe('groupAuditEntries', () => {
  it('merges the fields of one write', () => {
    const entries = [
      createEntry({}),
      createEntry({ field: 'city', oldValue: null, newValue: '"Lyon"' }),
    ];
    expect(groupAuditEntries(entries)).toMatchObject([
      {
        before: { clientName: 'Dupont', city: null },
        after: { clientName: 'Martin', city: 'Lyon' },
      },
    ]);
  });

  it('merges entries written a few milliseconds apart', () => {
    const entries = [
      createEntry({ at: '2027-01-11T12:00:00.004Z' }),
      createEntry({ field: 'city' }),
    ];
    expect(groupAuditEntries(entries)).toHaveLength(1);
  });

  it.each<[string, Partial<AuditEntry>]>([
    ['a second change of the same field', { field: 'clientName' }],
    ['a superseded write', { isSuperseded: true }],
    ['another record', { entityId: 'other' }],
    ['another author', { userId: 'other' }],
    ['another time', { at: '2027-01-11T11:00:00Z' }],
  ])('keeps %s apart', (_name, fields) => {
    expect(
      groupAuditEntries([createEntry({}), createEntry({ field: 'city', ...fields })]),
    ).toHaveLength(2);
  });

  it('reads the whole record of a deletion', () => {
    const entry = createEntry({
      action: 'delete',
      field: null,
      oldValue: '{"city":"Lyon"}',
      newValue: null,
    });
    expect(groupAuditEntries([entry])).toMatchObject([{ before: { city: 'Lyon' }, after: {} }]);
  });
});

describe('insertDayHeadings', () => {
  it('adds one heading for each day', () => {
    const times = ['2027-01-11T12:01:00', '2027-01-11T12:00:00', '2027-01-09T12:00:00'];
    const items = insertDayHeadings(groupAuditEntries(times.map((at) => createEntry({ at }))));
    expect(items.map((item) => ('day' in item ? item.day : 'event'))).toEqual([
      '2027-01-11',
      'event',
      'event',
      '2027-01-09',
      'event',
    ]);
  });
});
