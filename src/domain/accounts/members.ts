import type { Invitation, Member } from '@/api/generated/schema';

export const INVITATION_LIFETIME_DAYS = 14;

const MS_PER_DAY = 86_400_000;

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
