import dayjs from 'dayjs';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

// Hermes has no `formatToParts` on iOS, so the parts are read from the DD/MM/YYYY text.
const parisDateFormat = new Intl.DateTimeFormat('fr-FR', {
  timeZone: 'Europe/Paris',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** Returns the calendar date of `instant` in Europe/Paris, as YYYY-MM-DD. */
export function toParisDate(instant: Date | string): string {
  return parisDateFormat.format(new Date(instant)).split('/').reverse().join('-');
}

export function getToday(now: Date = new Date()): string {
  return toParisDate(now);
}

/** Whether `text` is an existing calendar date written YYYY-MM-DD. */
export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayjs(text).format(ISO_DATE_FORMAT) === text;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs(date).add(monthCount, 'month').format(ISO_DATE_FORMAT);
}

/** The result is negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY);
}

/** Returns the date of `instant` in the device's time zone, as YYYY-MM-DD. */
export function toLocalDate(instant: Date | string): string {
  return dayjs(instant).format(ISO_DATE_FORMAT);
}

/** Returns the start of `date` in the device's time zone. */
export function fromLocalDate(date: string): Date {
  return dayjs(date).toDate();
}
