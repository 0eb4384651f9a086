import { addDays, getToday } from '@/domain/dates';

export function getDateDaysAgo(dayCount: number): string {
  return addDays(getToday(), -dayCount);
}
