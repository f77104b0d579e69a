import { formatDateRange, formatShortDateRange } from './dateRange';

test.each([
  ['2027-01-09', '2027-01-09', 'Jan 9, 2027'],
  ['2027-01-02', '2027-01-09', 'Jan 2 – 9, 2027'],
  ['2027-01-02', '2027-03-09', 'Jan 2 – Mar 9, 2027'],
  ['2026-01-02', '2027-01-09', 'Jan 2, 2026 – Jan 9, 2027'],
])('formats %s to %s as "%s"', (dateFrom, dateTo, expected) => {
  expect(formatDateRange({ dateFrom, dateTo })).toBe(expected);
});

test.each([
  ['2026-12-12', '2027-01-10', 'Dec 12 – Jan 10'],
  ['2025-03-01', '2027-01-10', 'Mar 2025 – Jan 2027'],
])('shortens %s to %s to "%s"', (dateFrom, dateTo, expected) => {
  expect(formatShortDateRange({ dateFrom, dateTo })).toBe(expected);
});
