import {
  getInitials,
  getInvitationExpiry,
  isInvitationExpired,
  isLastAdmin,
  sortPeople,
} from './members';

describe('isLastAdmin', () => {
  const members = [
    { userId: 'claire', role: 'admin' },
    { userId: 'samir', role: 'editor' },
  ] as const;

  it('is true only for the one admin', () => {
    expect(members.map(({ userId }) => isLastAdmin(members, userId))).toEqual([true, false]);
  });

  it('is false when there are two admins', () => {
    expect(isLastAdmin([...members, { userId: 'lea', role: 'admin' }], 'claire')).toBe(false);
  });
});

describe('isInvitationExpired', () => {
  it.each([
    ['2027-01-15T09:59:59Z', false],
    ['2027-01-15T10:00:00Z', true],
  ])('at %s is %s for an invitation sent on 1 January at 10:00', (now, expected) => {
    const expiresAt = getInvitationExpiry('2027-01-01T10:00:00Z');

    expect(isInvitationExpired({ expiresAt }, new Date(now))).toBe(expected);
  });
});

describe('sortPeople', () => {
  it('orders by role, then by email', () => {
    const people = sortPeople([
      { email: 'a', role: 'viewer' },
      { email: 'c', role: 'admin' },
      { email: 'b', role: 'admin' },
    ]);

    expect(people.map(({ email }) => email)).toEqual(['b', 'c', 'a']);
  });
});

describe('getInitials', () => {
  it.each([
    ['claire.martin@example.fr', 'CM'],
    ['contact@example.fr', 'C'],
    ['jean-baptiste.roux@example.fr', 'JB'],
  ])('of %s are %s', (email, expected) => {
    expect(getInitials(email)).toBe(expected);
  });
});
