import { MIN_SEGMENT_DURATION_MS } from './limits';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export type RangeViolation = 'negativeStart' | 'endNotAfterStart' | 'endAfterDuration' | 'tooShort';

/** Returns the first rule that `range` breaks in a video of `durationMs`, or null when it is a valid segment. */
export function findRangeViolation({ startMs, endMs }: TimeRange, durationMs: number): RangeViolation | null {
  if (startMs < 0) return 'negativeStart';
  if (endMs <= startMs) return 'endNotAfterStart';
  if (endMs > durationMs) return 'endAfterDuration';
  if (endMs - startMs < MIN_SEGMENT_DURATION_MS) return 'tooShort';
  return null;
}
