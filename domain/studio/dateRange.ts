import { differenceInYears } from 'date-fns/differenceInYears';

import { formatDate } from '@/domain/calendarDates';

/** Inclusive calendar dates, `YYYY-MM-DD`. */
export interface DateRange {
  dateFrom: string;
  dateTo: string;
}

export function isInDateRange(date: string, { dateFrom, dateTo }: DateRange): boolean {
  return dateFrom <= date && date <= dateTo;
}

/** Returns the smallest range that contains `dates`, which must not be empty. */
export function getEnclosingDateRange(dates: readonly string[]): DateRange {
  const sortedDates = [...dates].sort();
  return { dateFrom: sortedDates[0]!, dateTo: sortedDates.at(-1)! };
}

/** Formats a range without repeating its month or year: "Jan 2 – 9, 2027". */
export function formatDateRange({ dateFrom, dateTo }: DateRange): string {
  const isSame = (pattern: string): boolean => formatDate(dateFrom, pattern) === formatDate(dateTo, pattern);
  if (dateFrom === dateTo) return formatDate(dateTo);
  if (isSame('yyyy-MM')) return `${formatDate(dateFrom, 'MMM d')} – ${formatDate(dateTo, 'd, yyyy')}`;
  if (isSame('yyyy')) return `${formatDate(dateFrom, 'MMM d')} – ${formatDate(dateTo)}`;
  return `${formatDate(dateFrom)} – ${formatDate(dateTo)}`;
}

/** Formats a range for a narrow control: "Dec 12 – Jan 10", or "Mar 2025 – Jan 2027" from one year's length. */
export function formatShortDateRange({ dateFrom, dateTo }: DateRange): string {
  const pattern = differenceInYears(dateTo, dateFrom) > 0 ? 'MMM yyyy' : 'MMM d';
  return [...new Set([dateFrom, dateTo])].map((date) => formatDate(date, pattern)).join(' – ');
}
