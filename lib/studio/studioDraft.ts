import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import { formatDate, toCalendarDate } from '@/domain/calendarDates';
import { parseObjectKey } from '@/domain/objectKeys';
import { calendarDateSchema, idSchema, timeMsSchema } from '@/domain/records/fields';
import { type StudioExport, studioFormatSchema } from '@/domain/records/studio';
import { type DateRange, getEnclosingDateRange, isInDateRange } from '@/domain/studio/dateRange';
import type { StudioClip } from '@/domain/studio/studioClip';

export const studioDraftSchema = z.object({
  /** Changes with every edit, so that a repeated request creates one export and a changed one creates another. */
  exportId: idSchema,
  /** Null until the user chooses a range. */
  dateRange: z.object({ dateFrom: calendarDateSchema, dateTo: calendarDateSchema }).nullable(),
  clipIds: z.array(idSchema),
  /** Null until the user edits the suggested title. */
  title: z.string().nullable(),
  format: studioFormatSchema,
  musicFileId: idSchema.nullable(),
  musicStartMs: timeMsSchema,
});
export type DraftFields = Omit<z.infer<typeof studioDraftSchema>, 'exportId'>;

export const EMPTY_DRAFT: DraftFields = {
  dateRange: null,
  clipIds: [],
  title: null,
  format: 'vertical',
  musicFileId: null,
  musicStartMs: 0,
};

export function getDraftName(skaterId: string): string {
  return `studio-${skaterId}`;
}

export function getRecentDateRange(today: string, dayCount: number): DateRange {
  return { dateFrom: toCalendarDate(subDays(parseISO(today), dayCount - 1)), dateTo: today };
}

export function getFullDateRange(clips: readonly StudioClip[], today: string): DateRange {
  return getEnclosingDateRange([today, ...clips.map((clip) => clip.date)]);
}

/** Returns the last 30 days, or the whole log when they hold no clip. */
export function getDefaultDateRange(clips: readonly StudioClip[], today: string): DateRange {
  const recentRange = getRecentDateRange(today, 30);
  return clips.some((clip) => isInDateRange(clip.date, recentRange)) ? recentRange : getFullDateRange(clips, today);
}

/** Names the video after its element when all clips show the same one, and otherwise after its month if it has one. */
export function suggestTitle(clips: readonly StudioClip[]): string {
  const [elementName, ...otherNames] = new Set(clips.map((clip) => clip.element?.name));
  if (elementName && otherNames.length === 0) return `My ${elementName}`;
  const [month, ...otherMonths] = new Set(clips.map((clip) => formatDate(clip.date, 'MMMM')));
  return month && otherMonths.length === 0 ? `${month} highlights` : 'My highlights';
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

export function createDraftFromExport(studioExport: StudioExport): DraftFields {
  const { dateFrom, dateTo, segmentIds, title, format, musicKey, musicStartMs } = studioExport;
  const musicFileId = parseObjectKey(musicKey ?? '')?.recordId ?? null;
  return { dateRange: { dateFrom, dateTo }, clipIds: segmentIds, title, format, musicFileId, musicStartMs };
}
