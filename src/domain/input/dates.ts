import { isIsoDate } from '../dates';

const SEPARATED_DATE_PATTERN = /^(\d{1,2})[\s/.,-]+(\d{1,2})[\s/.,-]+(\d{2}|\d{4})$/;
const COMPACT_DATE_PATTERN = /^(\d{2})(\d{2})(\d{2}|\d{4})$/;
const YEAR_RANGE_PATTERN = /^(19|20)/;

/** Reads a day-first date ("1/2/26", "01.02.2026", "01022026") or an ISO one as YYYY-MM-DD. */
export function parseDate(text: string): string | null {
  const trimmedText = text.trim();
  const match = SEPARATED_DATE_PATTERN.exec(trimmedText) ?? COMPACT_DATE_PATTERN.exec(trimmedText);
  const [, day = '', month = '', year = ''] = match ?? [];
  const date = match
    ? `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : trimmedText;
  return YEAR_RANGE_PATTERN.test(date) && isIsoDate(date) ? date : null;
}

/** Inserts the slashes of DD/MM/YYYY while digits are typed on a keypad that has none. */
export function insertDateSeparators(text: string): string {
  return text
    .replace(/^(\d{2})(\d{1,6})$/, '$1/$2')
    .replace(/^(\d{1,2}\/\d{2})(\d{1,4})$/, '$1/$2');
}
