import type { TimeRange } from '@/domain/segments';
import { computeMean } from '@/domain/statistics';
import { computeDurationMs, findRangesWhere, mergeRanges, padRange, selectInRange } from '@/domain/timeRanges';

import { computeMotionRates, type MotionRates } from './motionRates';
import type { MotionSample } from './motionSeries';

// Speeds are in body heights per second, and turn rates in turns per second.
const WINDOW_RADIUS_MS = 800;
/** A spin stays on its spot. The allowance covers a camera operator who moves, and still excludes twizzles. */
const MAX_TRAVEL_SPEED = 1.2;
const MAX_SUSTAINING_TRAVEL_SPEED = 0.5;
/** Twizzles are shorter. A skater who turns for this long and seems to travel is filmed by someone who circles them. */
const MIN_ORBIT_DURATION_MS = 4500;
/** A beginner's two-foot spin is this slow, and has at least MIN_TURN_COUNT turns. */
const MIN_TURN_RATE = 0.55;
const MIN_TURN_COUNT = 1.8;
const MIN_NET_TURN_FRACTION = 0.8;
const MIN_BLURRED_TURN_RATE = 1;
const MIN_BLURRED_LIMB_SPEED = 0.65;
const MIN_BLURRED_DURATION_MS = 1800;
const MIN_SWEEPING_LIMB_SPEED = 0.55;
const MIN_SWEEPING_DURATION_MS = 4000;
/** A change of foot or position, or a stretch in which the model fails, interrupts the evidence for this long. */
const MAX_INTERRUPTION_MS = 2000;
const MAX_SAMPLE_GAP_MS = 700;
/** The turn into a jump and the check after it belong to the jump. */
const JUMP_MARGIN_MS = 500;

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

/** The model sees no rotation, as in a layback, but the limbs sweep around a skater who stays on the spot. */
function isSweepingOnSpot(rates: MotionRates): boolean {
  return rates.travelSpeed <= MAX_SUSTAINING_TRAVEL_SPEED && rates.limbSpeed >= MIN_SWEEPING_LIMB_SPEED;
}

/** Too weak to prove a spin, but enough to prolong one. */
function isSustainingSpin(rates: MotionRates): boolean {
  const isTurningOnSpot = rates.travelSpeed <= MAX_SUSTAINING_TRAVEL_SPEED && rates.medianTurnRate >= MIN_TURN_RATE;
  return isTurningOnSpot || isSweepingOnSpot(rates) || isTurningSteadily(rates) || isTurningBlurred(rates);
}

function removeJumpMovement(series: readonly MotionSample[], flights: readonly TimeRange[]): MotionSample[] {
  const jumpSamples = new Set(flights.flatMap((flight) => selectInRange(series, padRange(flight, JUMP_MARGIN_MS))));
  return series.map((sample) => (jumpSamples.has(sample) ? { ...sample, turnChange: 0, limbChange: 0 } : sample));
}

/** Holds wherever the skater turns in one direction or erratically, on the spot or not. */
function isRotating({ netTurnRate, totalTurnRate, limbSpeed }: MotionRates): boolean {
  return (
    totalTurnRate >= MIN_BLURRED_TURN_RATE &&
    (netTurnRate >= MIN_NET_TURN_FRACTION * totalTurnRate || limbSpeed >= MIN_BLURRED_LIMB_SPEED)
  );
}

/** An orbiting camera moves the background as travel does, so travel during a long rotation is taken to be the camera's. */
function removeCameraOrbits(ratesList: readonly MotionRates[]): MotionRates[] {
  const orbitRates = new Set(
    findRangesWhere(ratesList, isRotating, MAX_SAMPLE_GAP_MS)
      .filter((range) => computeDurationMs(range) >= MIN_ORBIT_DURATION_MS)
      .flatMap((range) => selectInRange(ratesList, range)),
  );
  return ratesList.map((rates) => (orbitRates.has(rates) ? { ...rates, travelSpeed: 0 } : rates));
}

/** `rates` are those of one stretch that sustains a spin throughout. */
function isSpin(rates: readonly MotionRates[]): boolean {
  const countTurns = (range: TimeRange): number =>
    (computeMean(selectInRange(rates, range).map(({ netTurnRate }) => netTurnRate)) * computeDurationMs(range)) / 1000;
  const steadyRanges = findRangesWhere(rates, isTurningSteadily, MAX_SAMPLE_GAP_MS);
  const blurredDurationsMs = findRangesWhere(rates, isTurningBlurred, MAX_SAMPLE_GAP_MS).map(computeDurationMs);
  const sweepingDurationsMs = findRangesWhere(rates, isSweepingOnSpot, MAX_SAMPLE_GAP_MS).map(computeDurationMs);
  // Stroking straight toward the camera also looks like sweeping, so some rotation has to be seen as well.
  const hasRotation = steadyRanges.length > 0 || blurredDurationsMs.length > 0;
  return (
    steadyRanges.some((range) => countTurns(range) >= MIN_TURN_COUNT) ||
    Math.max(...blurredDurationsMs) >= MIN_BLURRED_DURATION_MS ||
    (hasRotation && Math.max(...sweepingDurationsMs) >= MIN_SWEEPING_DURATION_MS)
  );
}

/** Returns the spins in `seriesList`, each from its first turn to its last. */
export function findSpins(seriesList: readonly MotionSample[][], flights: readonly TimeRange[]): TimeRange[] {
  const rates = removeCameraOrbits(
    seriesList.flatMap((series) => computeMotionRates(removeJumpMovement(series, flights), WINDOW_RADIUS_MS)),
  );
  const candidates = findRangesWhere(rates, isSustainingSpin, MAX_SAMPLE_GAP_MS);
  return mergeRanges(
    candidates.filter((range) => isSpin(selectInRange(rates, range))),
    MAX_INTERRUPTION_MS,
  );
}
