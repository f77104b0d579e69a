import type { TimeRange } from '@/domain/segments';
import { computeDurationMs, findRangesWhere } from '@/domain/timeRanges';

import { computeMotionRates, type MotionRates } from './motionRates';
import type { MotionSample } from './motionSeries';

const WINDOW_RADIUS_MS = 400;
/** In body heights per second, above the jitter of the landmarks of someone who stands still. */
const MIN_TRAVEL_SPEED = 0.3;
const MIN_LIMB_SPEED = 0.2;
const MIN_PAUSE_MS = 1200;
const MIN_MOVEMENT_MS = 1200;

function isMoving({ travelSpeed, limbSpeed }: MotionRates): boolean {
  return travelSpeed >= MIN_TRAVEL_SPEED || limbSpeed >= MIN_LIMB_SPEED;
}

/** Returns the stretches between pauses. The skater pauses by standing still or by leaving the picture. */
export function findMovements(seriesList: readonly MotionSample[][]): TimeRange[] {
  const rates = seriesList.flatMap((series) => computeMotionRates(series, WINDOW_RADIUS_MS));
  return findRangesWhere(rates, isMoving, MIN_PAUSE_MS).filter((range) => computeDurationMs(range) >= MIN_MOVEMENT_MS);
}
