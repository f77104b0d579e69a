import { type Attempt, groupAttempts } from './attempts';
import { computeTrend, type Trend, type TrendPoint } from './trend';

/** A change of less than one attempt in ten is not a trend. */
const MIN_RATE_CHANGE = 0.1;

export interface LandingRate {
  cleanCount: number;
  /** The attempts that have an outcome. It is at least 1. */
  ratedCount: number;
  fraction: number;
}

/** Returns 1 for each clean attempt and 0 for each other outcome. An attempt without an outcome is left out. */
function listScores(attempts: readonly Attempt[]): number[] {
  return attempts
    .filter(({ segment }) => segment.outcome !== null)
    .map(({ segment }) => (segment.outcome === 'clean' ? 1 : 0));
}

/** Returns null when no attempt has an outcome. */
export function computeLandingRate(attempts: readonly Attempt[]): LandingRate | null {
  let ratedCount = 0;
  let cleanCount = 0;
  for (const { segment } of attempts) {
    if (segment.outcome !== null) ratedCount += 1;
    if (segment.outcome === 'clean') cleanCount += 1;
  }
  return ratedCount === 0 ? null : { cleanCount, ratedCount, fraction: cleanCount / ratedCount };
}

/** `attempts` must be newest first. */
export function computeLandingTrend(attempts: readonly Attempt[]): Trend | null {
  return computeTrend(listScores(attempts), MIN_RATE_CHANGE);
}

/** Returns the fraction of clean attempts on each day that has an outcome, oldest first. `attempts` must be newest first. */
export function listDailyLandingRates(attempts: readonly Attempt[]): TrendPoint[] {
  return [...groupAttempts(attempts, 'date')].reverse().flatMap(([date, dayAttempts]) => {
    const rate = computeLandingRate(dayAttempts);
    return rate ? [{ date, value: rate.fraction }] : [];
  });
}
