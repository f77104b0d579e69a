import type { TimeRange } from '@/domain/segments';

import { type ClipTiming, getFrameIndex } from './frames';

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
