import type { Segment } from '@/domain/records/log';
import type { TimeRange } from '@/domain/segments';

import { type ClipTiming, snapToFrame } from './frames';

export interface ComparedClip {
  timing: ClipTiming;
  range: TimeRange;
}

interface ComparedAttempt {
  timing: ClipTiming;
  segment: Pick<Segment, 'startMs' | 'takeoffMs'>;
}

export interface Alignment {
  /** The second clip's time minus the first clip's time at the same instant. */
  offsetMs: number;
  anchor: 'takeoff' | 'start';
}

/** Aligns two attempts at their take-offs when both are marked, and at their starts otherwise. */
export function alignAttempts(first: ComparedAttempt, second: ComparedAttempt): Alignment {
  const anchor = first.segment.takeoffMs !== null && second.segment.takeoffMs !== null ? 'takeoff' : 'start';
  const getAnchorMs = ({ segment, timing }: ComparedAttempt): number =>
    (anchor === 'takeoff' ? segment.takeoffMs : null) ?? snapToFrame(segment.startMs, timing);
  return { offsetMs: getAnchorMs(second) - getAnchorMs(first), anchor };
}

/**
 * Returns the span, in `leader`'s time, that covers both ranges as far as both clips have footage, or null when
 * `offsetMs` (follower time minus leader time) leaves them no footage in common.
 */
export function computeSharedRange(leader: ComparedClip, follower: ComparedClip, offsetMs: number): TimeRange | null {
  const startMs = Math.max(Math.min(leader.range.startMs, follower.range.startMs - offsetMs), 0, -offsetMs);
  const endMs = Math.min(
    Math.max(leader.range.endMs, follower.range.endMs - offsetMs),
    leader.timing.durationMs,
    follower.timing.durationMs - offsetMs,
  );
  return endMs > startMs ? { startMs, endMs } : null;
}
