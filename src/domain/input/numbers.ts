import { removeSpaces } from './identifiers';

const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/** A lone comma or point is always the decimal separator. */
function removeGroupSeparators(digits: string): string {
  if (digits.split(/[.,]/).length <= 2) return digits;
  if (COMMA_GROUPED_PATTERN.test(digits)) return digits.replace(/,/g, '');
  if (POINT_GROUPED_PATTERN.test(digits)) return digits.replace(/\./g, '');
  return digits;
}

/** Splits a typed number into its parts. `fraction` keeps its trailing zeros. */
function splitDecimal(text: string) {
  const compactText = removeSpaces(text).replace(/^€|[€%°]$/, '');
  const unsignedText = removeGroupSeparators(compactText.replace(/^[-+−–]/, ''));
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(unsignedText);
  if (!match || !/\d/.test(unsignedText)) return null;
  return {
    isNegative: /^[-−–]/.test(compactText),
    integer: match[1]?.replace(/^0+/, '') || '0',
    fraction: match[2] ?? '',
  };
}

/** Reads "12 500,50" or "12,500.50" as "12500.5". Returns null if `text` is not a number. */
export function parseDecimal(text: string): string | null {
  const parts = splitDecimal(text);
  if (!parts) return null;
  const fraction = parts.fraction.replace(/0+$/, '');
  const magnitude = fraction ? `${parts.integer}.${fraction}` : parts.integer;
  return parts.isNegative && magnitude !== '0' ? `-${magnitude}` : magnitude;
}

/**
 * Counts significant decimals. Exactly three digits count in full, because "12,500" may mean
 * 12500 and must not pass as 12.5 where fewer decimals are allowed.
 */
export function countDecimals(text: string): number {
  const fraction = splitDecimal(text)?.fraction ?? '';
  return fraction.length === 3 ? 3 : fraction.replace(/0+$/, '').length;
}
