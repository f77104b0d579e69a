import { computeMedian, computeSum } from '@/domain/statistics';
import { selectAround } from '@/domain/timeRanges';

import type { MotionSample } from './motionSeries';

/** The movement in a window of samples, in body heights and turns per second. */
export interface MotionRates {
  timeMs: number;
  travelSpeed: number;
  /** The median speed of the joints relative to the torso. */
  limbSpeed: number;
  /** Opposite changes cancel out in the net rate, and add up in the total rate. */
  netTurnRate: number;
  totalTurnRate: number;
  medianTurnRate: number;
  /** The median rate of the shoulder and hip lines, on which a swap of left and right has no effect. */
  axisTurnRate: number;
}

function computeWindowRates(window: readonly MotionSample[], timeMs: number): MotionRates {
  const steps = window
    .slice(1)
    .map((sample, index) => ({ ...sample, seconds: (sample.timeMs - window[index]!.timeMs) / 1000 }));
  const totalSeconds = computeSum(steps.map(({ seconds }) => seconds));
  const computeMedianRate = (getChange: (step: MotionSample) => number): number =>
    computeMedian(steps.map((step) => Math.abs(getChange(step)) / step.seconds));
  return {
    timeMs,
    travelSpeed: Math.abs(window.at(-1)!.positionX - window[0]!.positionX) / totalSeconds,
    limbSpeed: computeMedianRate(({ limbChange }) => limbChange),
    netTurnRate: Math.abs(computeSum(steps.map(({ turnChange }) => turnChange))) / totalSeconds,
    totalTurnRate: computeSum(steps.map(({ turnChange }) => Math.abs(turnChange))) / totalSeconds,
    medianTurnRate: computeMedianRate(({ turnChange }) => turnChange),
    axisTurnRate: computeMedianRate(({ turnChange }) => turnChange - Math.round(2 * turnChange) / 2),
  };
}

/** Returns the rates within `radiusMs` of each sample of `series` that has a neighbor in that radius. */
export function computeMotionRates(series: readonly MotionSample[], radiusMs: number): MotionRates[] {
  return series.flatMap(({ timeMs }, index) => {
    const window = selectAround(series, index, radiusMs);
    return window.length > 1 ? [computeWindowRates(window, timeMs)] : [];
  });
}
