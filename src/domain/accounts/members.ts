import type { Invitation, Member, Role } from '@/api/generated/schema';

export const INVITATION_LIFETIME_DAYS = 14;

export const ROLES: readonly Role[] = ['admin', 'editor', 'viewer'];

const MS_PER_DAY = 86_400_000;

/** Orders members or invitations by role, then by email. */
export function sortPeople<Person extends Pick<Member, 'email' | 'role'>>(
  people: readonly Person[],
): Person[] {
  return [...people].sort(
    (a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.email.localeCompare(b.email),
  );
}

export function isLastAdmin(
  members: readonly Pick<Member, 'userId' | 'role'>[],
  userId: string,
): boolean {
  const admins = members.filter(({ role }) => role === 'admin');
  return admins.length === 1 && admins[0]?.userId === userId;
}

/** Both instants are in ISO 8601. */
export function getInvitationExpiry(sentAt: string): string {
  return new Date(Date.parse(sentAt) + INVITATION_LIFETIME_DAYS * MS_PER_DAY).toISOString();
}

export function isInvitationExpired(
  { expiresAt }: Pick<Invitation, 'expiresAt'>,
  now: Date,
): boolean {
  return Date.parse(expiresAt) <= now.getTime();
}

/** Returns "CM" for claire.martin@example.fr and "C" for contact@example.fr. */
export function getInitials(email: string): string {
  const [localPart = ''] = email.split('@');
  const words = localPart.split(/[._+-]/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(([initial = '']) => initial.toUpperCase())
    .join('');
}
