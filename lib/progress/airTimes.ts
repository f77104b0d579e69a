import type { SkatingElement } from '@/domain/elements/element';
import { computeMean } from '@/domain/statistics';
import { type AirTime, computeAirTime } from '@/lib/playback/airTime';
import { getClipTiming } from '@/lib/playback/frames';

import { type Attempt, groupAttempts } from './attempts';
import { computeTrend, type Trend, type TrendPoint } from './trend';

/** A smaller change of the mean is within the uncertainty of marks at 30 frames per second. */
const MIN_AIR_TIME_CHANGE_MS = 15;

export interface AirTimeSummary {
  bestMs: number;
  trend: Trend | null;
  /** The mean in milliseconds of each day with a measurement, oldest first. */
  dailyMeans: TrendPoint[];
}

export function getAttemptAirTime({ segment, media }: Attempt, element: SkatingElement): AirTime | null {
  return element.category === 'jump' ? computeAirTime(segment, getClipTiming(media), element) : null;
}

/** Leaves out implausible values, and auto-segment's suggestions that the user has not confirmed. */
function listMeasurementsMs(attempts: readonly Attempt[], element: SkatingElement): number[] {
  return attempts.flatMap((attempt) => {
    const airTime = attempt.segment.isAirTimeEstimated ? null : getAttemptAirTime(attempt, element);
    return airTime?.plausibility === 'plausible' ? [airTime.airTimeMs] : [];
  });
}

/** Returns null when no attempt has a measured air time. `attempts` must be newest first. */
export function summarizeAirTimes(attempts: readonly Attempt[], element: SkatingElement): AirTimeSummary | null {
  const days = [...groupAttempts(attempts, 'date')]
    .map(([date, dayAttempts]) => ({ date, valuesMs: listMeasurementsMs(dayAttempts, element) }))
    .filter(({ valuesMs }) => valuesMs.length > 0);
  if (days.length === 0) return null;

  const allValuesMs = days.flatMap(({ valuesMs }) => valuesMs);
  return {
    bestMs: Math.max(...allValuesMs),
    trend: computeTrend(allValuesMs, MIN_AIR_TIME_CHANGE_MS),
    dailyMeans: days.map(({ date, valuesMs }) => ({ date, value: computeMean(valuesMs) })).reverse(),
  };
}
