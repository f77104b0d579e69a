import type { Segment } from '@/domain/records/log';
import { computeDurationMs, computeOverlapMs } from '@/domain/timeRanges';

import type { DetectedSegment } from './rules/detectSegments';

/** As a fraction of the shorter segment, so that a segment which the user has trimmed still matches. */
const MIN_OVERLAP_FRACTION = 0.6;
/** A much longer segment, such as one around a whole program, does not stand for the attempts inside it. */
const MAX_DURATION_RATIO = 3;

/** Returns whether `existing` already shows the attempt of `detected`. */
export function isDuplicate(detected: DetectedSegment, existing: Segment): boolean {
  const [detectedMs, existingMs] = [computeDurationMs(detected), computeDurationMs(existing)];
  return (
    (existing.detectedKind ?? detected.detectedKind) === detected.detectedKind &&
    existingMs <= MAX_DURATION_RATIO * detectedMs &&
    computeOverlapMs(detected, existing) >= MIN_OVERLAP_FRACTION * Math.min(detectedMs, existingMs)
  );
}
