import type { FrameObservation } from '@/functions/src/segmentation/pose';
import { buildMotionSeries } from '@/functions/src/segmentation/rules/motionSeries';

import type { Track } from './track';

/** Estimates are then 0.3 s apart, so even the shortest flight holds one. */
const MAX_SKIP_COUNT = 2;
/** In body heights and turns per second. A skater who exceeds either may be in a jump or a spin. */
const FAST_VERTICAL_SPEED = 0.4;
const FAST_TURN_RATE = 1;
/** A take-off lasts about this long, so a change between two estimates is not spread over a longer time. */
const MAX_CHANGE_DURATION_MS = 200;
/** Motion below this fraction of the fast rates is slow. */
const SLOW_FRACTION = 0.7;
/** A less certain track is easily lost, so it skips no frame. */
const MIN_STEADY_PRESENCE = 0.8;

export type MotionLevel = 'slow' | 'moderate' | 'fast';

/** Classifies the skater's rise and rotation between the last two estimates of `observations`. */
export function classifyMotion(observations: readonly FrameObservation[]): MotionLevel {
  const recentObservations = observations.slice(-(MAX_SKIP_COUNT + 2));
  const [before, after] = buildMotionSeries(recentObservations).at(-1)?.slice(-2) ?? [];
  if (!before || !after) return 'moderate';
  const seconds = Math.min(after.timeMs - before.timeMs, MAX_CHANGE_DURATION_MS) / 1000;
  const fastFraction = Math.max(
    Math.abs(after.elevation - before.elevation) / seconds / FAST_VERTICAL_SPEED,
    Math.abs(after.turnChange) / seconds / FAST_TURN_RATE,
  );
  if (fastFraction > 1) return 'fast';
  return fastFraction < SLOW_FRACTION ? 'slow' : 'moderate';
}

/** Returns how many frames to skip before the next estimate. `track` is null while the skater is not found. */
export function getSkipCount(track: Track | null, motionLevel: MotionLevel): number {
  if (!track || track.person.presence < MIN_STEADY_PRESENCE || motionLevel === 'fast') return 0;
  return motionLevel === 'slow' && track.isPredictable ? MAX_SKIP_COUNT : 1;
}
