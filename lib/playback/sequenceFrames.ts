import type { Segment } from '@/domain/records/log';
import type { TimeRange } from '@/domain/segments';
import { clamp } from '@/domain/tracking/geometry';

import { type ClipTiming, getFrameIndex } from './frames';
import { getMarkedRange } from './segmentEdits';

export const MIN_SEQUENCE_FRAME_COUNT = 3;
export const MAX_SEQUENCE_FRAME_COUNT = 12;

/** Returns how many frames `range` holds. The frames on screen at its start and at its end both count. */
export function countRangeFrames(range: TimeRange, timing: ClipTiming): number {
  return getFrameIndex(range.endMs, timing) - getFrameIndex(range.startMs, timing) + 1;
}

/**
 * Returns `frameCount` distinct frame indexes from the first to the last frame of `range`, with gaps that differ by
 * at most one frame, or null when `range` holds fewer frames.
 */
export function selectSequenceFrames(range: TimeRange, frameCount: number, timing: ClipTiming): number[] | null {
  if (frameCount < MIN_SEQUENCE_FRAME_COUNT || frameCount > MAX_SEQUENCE_FRAME_COUNT) {
    throw new RangeError(
      `frameCount must be between ${MIN_SEQUENCE_FRAME_COUNT} and ${MAX_SEQUENCE_FRAME_COUNT}, received ${frameCount}`,
    );
  }
  const availableCount = countRangeFrames(range, timing);
  if (availableCount < frameCount) return null;

  const firstIndex = getFrameIndex(range.startMs, timing);
  const stride = (availableCount - 1) / (frameCount - 1);
  return Array.from({ length: frameCount }, (_, index) => firstIndex + Math.round(index * stride));
}

/** Adds the last moments on the ice to a marked jump. */
const JUMP_MARGIN_MS = 100;
const DEFAULT_RANGE_DURATION_MS = 2000;

/** Returns the range to offer first: the marked jump, or else the segment, or else the seconds around `positionMs`. */
export function getInitialSequenceRange(
  segment: Segment | undefined,
  positionMs: number,
  durationMs: number,
): TimeRange {
  if (!segment) {
    const lengthMs = Math.min(DEFAULT_RANGE_DURATION_MS, durationMs);
    const startMs = clamp(Math.round(positionMs - lengthMs / 2), 0, durationMs - lengthMs);
    return { startMs, endMs: startMs + lengthMs };
  }
  const jump = getMarkedRange(segment);
  if (!jump) return { startMs: segment.startMs, endMs: segment.endMs };
  return {
    startMs: Math.max(0, jump.startMs - JUMP_MARGIN_MS),
    endMs: Math.min(durationMs, jump.endMs + JUMP_MARGIN_MS),
  };
}
