import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

import { toCalendarDate } from '@/domain/calendarDates';

export interface CaptureTime {
  /** An ISO instant. */
  capturedAt: string;
  /** The calendar date at the location of filming, when the file states it, and otherwise in the phone's time zone. */
  date: string;
}

/** Earlier values come from an unset clock or an unset header field. */
const EARLIEST_YEAR = 1990;
const MAX_CLOCK_LEAD_MS = 24 * 60 * 60 * 1000;
const FILE_NAME_DATE_PATTERN = /(?:^|\D)(20\d\d)-?(\d\d)-?(\d\d)(?:\D|$)/;

/** Returns null for an instant that cannot be a time of filming. */
export function createCaptureTime(instant: Date): CaptureTime | null {
  const isPlausible =
    isValid(instant) && instant.getFullYear() >= EARLIEST_YEAR && instant.getTime() <= Date.now() + MAX_CLOCK_LEAD_MS;
  return isPlausible ? { capturedAt: instant.toISOString(), date: toCalendarDate(instant) } : null;
}

/** Parses Apple's `creationdate`, for example `2026-11-01T18:30:00-0500`. */
export function parseZonedCaptureTime(text: string): CaptureTime | null {
  const captureTime = createCaptureTime(parseISO(text));
  const localDate = /^(\d{4}-\d\d-\d\d)T.+[+-]\d\d:?\d\d$/.exec(text)?.[1];
  return captureTime && { ...captureTime, date: localDate ?? captureTime.date };
}

export function parseExifCaptureTime(text: string): CaptureTime | null {
  return createCaptureTime(parse(text, 'yyyy:MM:dd HH:mm:ss', new Date()));
}

/** Messengers remove the capture time from a file but put the date in its name, as in `VID-20261101-WA0003.mp4`. */
export function parseFileNameCaptureTime(fileName: string): CaptureTime | null {
  const [, year, month, day] = FILE_NAME_DATE_PATTERN.exec(fileName) ?? [];
  return createCaptureTime(parseISO(`${year}-${month}-${day}T12:00`));
}
