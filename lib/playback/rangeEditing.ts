import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import { findRangeViolation, type RangeViolation, type TimeRange } from '@/domain/segments';
import { clamp } from '@/domain/tracking/geometry';

import { formatSeconds, formatTime, parseTime } from './timeText';

export type RangeEdge = keyof TimeRange;

/** The two time fields of a form, as typed. */
export type RangeText = Record<RangeEdge, string>;

export type ParsedRange = { range: TimeRange; error?: never } | { range?: never; error: RangeFieldError };

export interface RangeFieldError {
  edge: RangeEdge;
  message: string;
}

/** A new segment surrounds the playhead, because people pause on or just after the jump. */
const NEW_SEGMENT_LEAD_IN_MS = 2500;
const NEW_SEGMENT_LEAD_OUT_MS = 1500;

export function createRangeAround(positionMs: number, durationMs: number): TimeRange {
  return {
    startMs: Math.max(0, Math.round(positionMs) - NEW_SEGMENT_LEAD_IN_MS),
    endMs: Math.min(durationMs, Math.round(positionMs) + NEW_SEGMENT_LEAD_OUT_MS),
  };
}

/** Returns `range` with `edge` as near to `timeMs` as the clip and the minimum segment length allow. */
export function moveRangeEdge(range: TimeRange, edge: RangeEdge, timeMs: number, durationMs: number): TimeRange {
  const { startMs, endMs } = range;
  return edge === 'startMs'
    ? { startMs: clamp(Math.round(timeMs), 0, Math.max(0, endMs - MIN_SEGMENT_DURATION_MS)), endMs }
    : {
        startMs,
        endMs: clamp(Math.round(timeMs), Math.min(durationMs, startMs + MIN_SEGMENT_DURATION_MS), durationMs),
      };
}

/** Returns `range` with `edge` at `positionMs`. If that passes the other edge, the range moves and keeps its length. */
export function setRangeEdge(range: TimeRange, edge: RangeEdge, positionMs: number, durationMs: number): TimeRange {
  const timeMs = Math.round(positionMs);
  const lengthMs = range.endMs - range.startMs;
  const { startMs, endMs } = range;
  const movedRange =
    edge === 'startMs'
      ? { startMs, endMs: timeMs < endMs ? endMs : Math.min(durationMs, timeMs + lengthMs) }
      : { startMs: timeMs > startMs ? startMs : Math.max(0, timeMs - lengthMs), endMs };
  return moveRangeEdge(movedRange, edge, timeMs, durationMs);
}

/** Formats to the millisecond, so that parsing the text gives `range` back. */
export function formatRangeText({ startMs, endMs }: TimeRange): RangeText {
  return { startMs: formatTime(startMs, 3), endMs: formatTime(endMs, 3) };
}

function describeViolation(violation: RangeViolation, durationMs: number): RangeFieldError {
  switch (violation) {
    case 'negativeStart':
      return { edge: 'startMs', message: 'The start can’t be before the video begins.' };
    case 'endNotAfterStart':
      return { edge: 'endMs', message: 'The end must come after the start.' };
    case 'endAfterDuration':
      return { edge: 'endMs', message: `The video ends at ${formatTime(durationMs, 3)}. Choose an earlier end.` };
    case 'tooShort':
      return { edge: 'endMs', message: `Make it at least ${formatSeconds(MIN_SEGMENT_DURATION_MS, 1)} long.` };
  }
}

/** Returns the valid range that `text` describes in a video of `durationMs`, or the message for the wrong field. */
export function parseRangeText(text: RangeText, durationMs: number): ParsedRange {
  const startMs = parseTime(text.startMs);
  if (startMs === null) return { error: { edge: 'startMs', message: 'Enter the start like 5.4 or 1:05.4.' } };
  const endMs = parseTime(text.endMs);
  if (endMs === null) return { error: { edge: 'endMs', message: 'Enter the end like 5.4 or 1:05.4.' } };

  const violation = findRangeViolation({ startMs, endMs }, durationMs);
  return violation ? { error: describeViolation(violation, durationMs) } : { range: { startMs, endMs } };
}
