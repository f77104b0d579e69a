import { computeMean } from '@/domain/statistics';

const MIN_WINDOW_SIZE = 3;
const MAX_WINDOW_SIZE = 10;
const ROUNDING_TOLERANCE = 1e-9;

export interface TrendPoint {
  date: string;
  value: number;
}

/** Compares the newest `windowSize` values with the `windowSize` values before them. */
export interface Trend {
  direction: 'up' | 'down' | 'steady';
  windowSize: number;
  recentMean: number;
  earlierMean: number;
}

/** Returns null for fewer than six `values`, which must be newest first. A change below `minChange` is steady. */
export function computeTrend(values: readonly number[], minChange: number): Trend | null {
  const windowSize = Math.min(MAX_WINDOW_SIZE, Math.floor(values.length / 2));
  if (windowSize < MIN_WINDOW_SIZE) return null;
  const recentMean = computeMean(values.slice(0, windowSize));
  const earlierMean = computeMean(values.slice(windowSize, 2 * windowSize));
  const isSteady = Math.abs(recentMean - earlierMean) + ROUNDING_TOLERANCE < minChange;
  return {
    direction: isSteady ? 'steady' : recentMean > earlierMean ? 'up' : 'down',
    windowSize,
    recentMean,
    earlierMean,
  };
}
