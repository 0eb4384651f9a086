/** Checks the server's address and returns it without a trailing slash. */
export function parseApiUrl(
  value: string | undefined,
  { allowsHttp }: { allowsHttp: boolean },
): string {
  if (!value) throw new Error('EXPO_PUBLIC_API_URL is not set');
  const isAllowed = value.startsWith('https://') || (allowsHttp && value.startsWith('http://'));
  if (!isAllowed) throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got "${value}"`);
  return value.replace(/\/+$/, '');
}
