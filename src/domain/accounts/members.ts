/** Returns "CM" for claire.martin@example.fr and "C" for contact@example.fr. */
export function getInitials(email: string): string {
  const [localPart = ''] = email.split('@');
  const words = localPart.split(/[._+-]/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(([initial = '']) => initial.toUpperCase())
    .join('');
}
