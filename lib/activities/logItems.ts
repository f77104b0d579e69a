import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { formatDate } from '@/domain/calendarDates';
import type { Activity, Segment } from '@/domain/records/log';

export type LogItem =
  | { type: 'month'; key: string; date: string }
  | { type: 'day'; key: string; date: string; activityIds: string[] }
  | { type: 'activity'; key: string; activity: Activity };

const MONTH_PREFIX_LENGTH = 'YYYY-MM'.length;
const MAX_BADGE_COUNT = 3;
/** The width of a row's badges on a 320 dp screen, and that of one badge's padding, in characters. */
const BADGE_LINE_LENGTH = 16;
const BADGE_PADDING_LENGTH = 2;

/** Inserts month and day headers into `activities`, which must be sorted by date. */
export function buildLogItems(activities: readonly Activity[]): LogItem[] {
  const items: LogItem[] = [];
  let day: Extract<LogItem, { type: 'day' }> | undefined;
  for (const activity of activities) {
    const { date } = activity;
    const month = date.slice(0, MONTH_PREFIX_LENGTH);
    if (!day?.date.startsWith(month)) items.push({ type: 'month', key: month, date });
    if (day?.date !== date) {
      day = { type: 'day', key: date, date, activityIds: [] };
      items.push(day);
    }
    day.activityIds.push(activity.id);
    items.push({ type: 'activity', key: activity.id, activity });
  }
  return items;
}

export function formatDayTitle(date: string, today: string): string {
  const ageInDays = differenceInCalendarDays(parseISO(today), parseISO(date));
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return formatDate(date, 'EEEE, MMM d');
}

/** Returns the distinct element ids of `segments`, the most attempted first. */
export function rankElementIds(segments: readonly Segment[]): string[] {
  const attemptCounts = new Map<string, number>();
  for (const { elementId } of segments) {
    if (elementId !== null) attemptCounts.set(elementId, (attemptCounts.get(elementId) ?? 0) + 1);
  }
  return [...attemptCounts].sort(([, first], [, second]) => second - first).map(([elementId]) => elementId);
}

/** Returns how many of the first `labels` fit on one line as badges. The first label counts whatever its length. */
export function countFittingBadges(labels: readonly string[]): number {
  let lineLength = 0;
  let badgeCount = 0;
  for (const label of labels.slice(0, MAX_BADGE_COUNT)) {
    lineLength += label.length + BADGE_PADDING_LENGTH;
    if (badgeCount > 0 && lineLength > BADGE_LINE_LENGTH) break;
    badgeCount += 1;
  }
  return badgeCount;
}
