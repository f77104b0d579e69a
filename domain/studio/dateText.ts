import { format, isSameMonth, isSameYear, parseISO } from 'date-fns';

const FULL_DATE_PATTERN = 'MMM d, yyyy';

/** Formats a `YYYY-MM-DD` date as "Jan 9, 2027". */
export function formatClipDate(date: string): string {
  return format(parseISO(date), FULL_DATE_PATTERN);
}

/** Formats an inclusive range without repeating its month or year: "Jan 2 – 9, 2027". */
export function formatDateRange(dateFrom: string, dateTo: string): string {
  if (dateFrom === dateTo) return formatClipDate(dateTo);
  const [start, end] = [parseISO(dateFrom), parseISO(dateTo)];
  const startText = format(start, isSameYear(start, end) ? 'MMM d' : FULL_DATE_PATTERN);
  const endText = format(end, isSameMonth(start, end) ? 'd, yyyy' : FULL_DATE_PATTERN);
  return `${startText} – ${endText}`;
}
