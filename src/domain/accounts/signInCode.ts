export const SIGN_IN_CODE_LENGTH = 6;

/** Reads a code as it is typed or pasted: with spaces, or inside the sentence of the mail. */
export function extractSignInCode(text: string): string {
  const [wholeCode] = /\b\d{6}\b/.exec(text) ?? [];
  return wholeCode ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
