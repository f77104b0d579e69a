import type { TimeRange } from '@/domain/segments';
import { computeMean } from '@/functions/src/segmentation/statistics';
import {
  computeDurationMs,
  computeOverlapMs,
  findRangesWhere,
  mergeRanges,
  padRange,
  selectInRange,
} from '@/functions/src/segmentation/timeRange';

import { computeMotionRates, type MotionRates } from './motionRates';
import type { MotionSample } from './motionSeries';

const WINDOW_RADIUS_MS = 800;
/** A spin stays on its spot. The allowance covers a camera operator who moves, and still excludes twizzles. */
const MAX_TRAVEL_SPEED = 1.2;
const MAX_SUSTAINING_TRAVEL_SPEED = 0.5;
/** A beginner's two-foot spin is this slow, and has at least MIN_TURN_COUNT turns. */
const MIN_TURN_RATE = 0.55;
const MIN_TURN_COUNT = 1.8;
const MIN_NET_TURN_FRACTION = 0.8;
const MIN_BLURRED_TURN_RATE = 1;
const MIN_BLURRED_LIMB_SPEED = 0.65;
const MIN_BLURRED_DURATION_MS = 1800;
/** A change of foot or position, or a stretch in which the model fails, interrupts the evidence for this long. */
const MAX_INTERRUPTION_MS = 2000;
const MAX_SAMPLE_GAP_MS = 700;
/** The turn into a jump and the check after it belong to the jump. */
const JUMP_TURN_MARGIN_MS = 500;

/** The model follows the rotation, as it does in upright and slow spins. */
function isTurningSteadily(rates: MotionRates): boolean {
  return (
    rates.travelSpeed <= MAX_TRAVEL_SPEED &&
    rates.netTurnRate >= MIN_TURN_RATE &&
    rates.netTurnRate >= MIN_NET_TURN_FRACTION * rates.totalTurnRate
  );
}

/** The direction is lost, as in fast or folded positions, but the body and limbs face another way in every frame. */
function isTurningBlurred(rates: MotionRates): boolean {
  return (
    rates.travelSpeed <= MAX_TRAVEL_SPEED &&
    rates.medianTurnRate >= MIN_BLURRED_TURN_RATE &&
    rates.axisTurnRate >= MIN_TURN_RATE &&
    rates.limbSpeed >= MIN_BLURRED_LIMB_SPEED
  );
}

/** Too weak to prove a spin, but enough to prolong one. */
function isSustainingSpin(rates: MotionRates): boolean {
  const isTurningOnSpot = rates.travelSpeed <= MAX_SUSTAINING_TRAVEL_SPEED && rates.medianTurnRate >= MIN_TURN_RATE;
  return isTurningOnSpot || isTurningSteadily(rates) || isTurningBlurred(rates);
}

function removeJumpTurns(series: readonly MotionSample[], flights: readonly TimeRange[]): MotionSample[] {
  const jumpSamples = new Set(
    flights.flatMap((flight) => selectInRange(series, padRange(flight, JUMP_TURN_MARGIN_MS))),
  );
  return series.map((sample) => (jumpSamples.has(sample) ? { ...sample, turnChange: 0 } : sample));
}

/** Returns the spins in `seriesList`, each from its first turn to its last. */
export function findSpins(seriesList: readonly MotionSample[][], flights: readonly TimeRange[]): TimeRange[] {
  const rates = seriesList.flatMap((series) => computeMotionRates(removeJumpTurns(series, flights), WINDOW_RADIUS_MS));
  const countTurns = (range: TimeRange): number =>
    (computeMean(selectInRange(rates, range).map(({ netTurnRate }) => netTurnRate)) * computeDurationMs(range)) / 1000;

  const provenRanges = [
    ...findRangesWhere(rates, isTurningSteadily, MAX_SAMPLE_GAP_MS).filter(
      (range) => countTurns(range) >= MIN_TURN_COUNT,
    ),
    ...findRangesWhere(rates, isTurningBlurred, MAX_SAMPLE_GAP_MS).filter(
      (range) => computeDurationMs(range) >= MIN_BLURRED_DURATION_MS,
    ),
  ];
  const spins = findRangesWhere(rates, isSustainingSpin, MAX_SAMPLE_GAP_MS).filter((range) =>
    provenRanges.some((provenRange) => computeOverlapMs(range, provenRange) > 0),
  );
  return mergeRanges(spins, MAX_INTERRUPTION_MS);
}
