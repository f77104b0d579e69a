import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of `instant` as `YYYY-MM-DD`. */
export function toCalendarDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`; by default as "Jan 10, 2027". */
export function formatDate(calendarDate: string, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(calendarDate), pattern);
}
