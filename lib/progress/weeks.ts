import { groupAttempts } from './attempts';

const MS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;
/** 1970-01-01 was a Thursday, and a week starts on Monday. */
const EPOCH_DAYS_AFTER_MONDAY = 3;
/** A chart of all time shows at least this many weeks. */
const MIN_WEEK_COUNT = 8;

export const PERIODS = {
  fourWeeks: { label: '4 wks', weekCount: 4 },
  twelveWeeks: { label: '12 wks', weekCount: 12 },
  year: { label: 'Year', weekCount: 52 },
  all: { label: 'All', weekCount: Infinity },
} as const;

export type Period = keyof typeof PERIODS;

export interface WeekCount {
  /** The week's Monday, as `YYYY-MM-DD`. */
  startDate: string;
  attemptCount: number;
}

interface Dated {
  date: string;
}

/** `Date.parse` reads `YYYY-MM-DD` as UTC, so neither the device's time zone nor a clock change affects the result. */
function getWeekIndex(calendarDate: string): number {
  return Math.floor((Date.parse(calendarDate) / MS_PER_DAY + EPOCH_DAYS_AFTER_MONDAY) / DAYS_PER_WEEK);
}

function getWeekStartDate(weekIndex: number): string {
  return new Date((weekIndex * DAYS_PER_WEEK - EPOCH_DAYS_AFTER_MONDAY) * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the attempts of the period's whole weeks, of which the last contains `today`, and any later ones. */
export function filterByPeriod<Item extends Dated>(
  attempts: readonly Item[],
  period: Period,
  today: string,
): readonly Item[] {
  if (period === 'all') return attempts;
  const firstDate = getWeekStartDate(getWeekIndex(today) - PERIODS[period].weekCount + 1);
  return attempts.filter((attempt) => attempt.date >= firstDate);
}

/** Returns every week of `period`, empty ones included, oldest first. The range grows to include all of `attempts`. */
export function countAttemptsPerWeek(attempts: readonly Dated[], period: Period, today: string): WeekCount[] {
  const countsByWeekIndex = new Map<number, number>();
  groupAttempts(attempts, 'date').forEach((dayAttempts, date) => {
    const weekIndex = getWeekIndex(date);
    countsByWeekIndex.set(weekIndex, (countsByWeekIndex.get(weekIndex) ?? 0) + dayAttempts.length);
  });

  const currentIndex = getWeekIndex(today);
  const minWeekCount = period === 'all' ? MIN_WEEK_COUNT : PERIODS[period].weekCount;
  const firstIndex = Math.min(currentIndex - minWeekCount + 1, ...countsByWeekIndex.keys());
  const lastIndex = Math.max(currentIndex, ...countsByWeekIndex.keys());
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => ({
    startDate: getWeekStartDate(firstIndex + offset),
    attemptCount: countsByWeekIndex.get(firstIndex + offset) ?? 0,
  }));
}

/** Splits `weeks` into pages of at most `pageSize`, newest page first. The oldest page overlaps to stay full. */
export function paginateWeeks(weeks: readonly WeekCount[], pageSize: number): WeekCount[][] {
  return Array.from({ length: Math.ceil(weeks.length / pageSize) }, (_, pageIndex) => {
    const startIndex = Math.max(0, weeks.length - (pageIndex + 1) * pageSize);
    return weeks.slice(startIndex, startIndex + pageSize);
  });
}
