import type { TimeRange } from '@/domain/segments';
import { computeMean, computeMedian, computeSum } from '@/domain/statistics';
import { computeOverlapMs, selectAround } from '@/domain/timeRanges';

import { interpolateField, type MotionSample } from './motionSeries';

/*
 * Lengths are in body heights. The lowest jump of interest has 0.3 s of flight, which lifts the body by 0.07. The knee
 * bend adds about as much to the torso's rise, and the pointed foot adds 0.04 to the ankle's. Sampling off the apex
 * shows less than that.
 */
const MIN_TORSO_RISE = 0.11;
const MIN_FOOT_RISE = 0.055;
const MIN_COMBINED_RISE = 0.26;
/** A torso rise that is missing on one side of the apex is a step in the series, such as a cut. */
const MIN_ONE_SIDED_RISE = 0.06;
/** A waltz jump has half a turn. Rising from a knee bend onto the toes has none. */
const MIN_TURN_COUNT = 0.35;
/** The ankles of a small or blurred skater are placed too low, so a clear rise with half a turn needs less of them. */
const CLEAR_TORSO_RISE = 0.15;
const CLEAR_TURN_COUNT = 0.5;
const MIN_BLURRED_FOOT_RISE = 0.04;
/** A flight this high needs no rotation: it is a split jump, or its rotation is too fast for the frame rate. */
const HIGH_RISE = 0.15;
/** Together they cover playback that is slowed 2 to 6 times. A slower flight resembles a lap of the rink. */
const SLOW_MOTION_FACTORS = [2.5, 5];
/** Perspective also lifts a skater over several seconds, so a slow flight has to be higher and to turn more. */
const MIN_SLOW_TORSO_RISE = 0.22;
const MIN_SLOW_TURN_COUNT = 0.9;
/** In flight the legs hang below the torso. Shorter legs are a lifted leg or a failed estimate. */
const MIN_LEG_EXTENSION = 0.4;
/** The ankle is already above the ice by this fraction of its rise when the toe pick leaves. */
const TAKEOFF_RISE_FRACTION = 0.3;

const APEX_OFFSETS_MS = [-50, 0, 50];
const FLIGHT_OFFSETS_MS = [-100, 0, 100];
/** Offsets from the apex at which the skater is on the ice, or nearly. */
const KNEE_BEND_OFFSETS_MS = [300, 400];
const GROUND_OFFSETS_MS = [300, 400, 500];
const MAX_HALF_FLIGHT_MS = 500;
const TURN_RADIUS_MS = 400;
const MIN_APEX_SEPARATION_MS = 500;
const EDGE_SEARCH_STEP_MS = 10;

/** The height of an apex above the level before it and above the level after it. */
interface Rise {
  before: number;
  after: number;
}

interface Apex {
  timeMs: number;
  torsoRise: Rise;
  footRise: Rise;
  legExtension: number;
  turnCount: number;
}

function computeMeanRise({ before, after }: Rise): number {
  return (before + after) / 2;
}

function computeSmallerRise({ before, after }: Rise): number {
  return Math.min(before, after);
}

/** A fast rotation aliases into changes of both signs, but so does a swap of left and right, so those count half. */
function countTurns(samples: readonly MotionSample[]): number {
  const turnChanges = samples.slice(1).map(({ turnChange }) => turnChange);
  return Math.max(Math.abs(computeSum(turnChanges)), computeSum(turnChanges.map(Math.abs)) / 2);
}

function measureApex(series: readonly MotionSample[], index: number): Apex {
  const { timeMs } = series[index]!;
  const nearbySamples = selectAround(series, index, 2 * MAX_HALF_FLIGHT_MS);
  const sampleField = (field: keyof MotionSample, offsetsMs: number[], direction = 1): number[] =>
    offsetsMs.map((offsetMs) => interpolateField(nearbySamples, field, timeMs + direction * offsetMs));
  const torsoTop = computeMean(sampleField('elevation', APEX_OFFSETS_MS));
  // Ankles are often misplaced for one frame, which a median ignores.
  const footTop = computeMedian(sampleField('footElevation', FLIGHT_OFFSETS_MS));
  return {
    timeMs,
    torsoRise: {
      before: torsoTop - computeMean(sampleField('elevation', KNEE_BEND_OFFSETS_MS, -1)),
      after: torsoTop - computeMean(sampleField('elevation', KNEE_BEND_OFFSETS_MS)),
    },
    footRise: {
      before: footTop - computeMedian(sampleField('footElevation', GROUND_OFFSETS_MS, -1)),
      after: footTop - computeMedian(sampleField('footElevation', GROUND_OFFSETS_MS)),
    },
    legExtension: torsoTop - footTop,
    turnCount: countTurns(selectAround(series, index, TURN_RADIUS_MS)),
  };
}

function isFlight({ torsoRise, footRise, legExtension, turnCount }: Apex): boolean {
  const [torsoHeight, footHeight] = [computeMeanRise(torsoRise), computeMeanRise(footRise)];
  const isClearRise = computeSmallerRise(torsoRise) >= CLEAR_TORSO_RISE && turnCount >= CLEAR_TURN_COUNT;
  // The feet climb the picture as the skater recedes, which hides their rise on one side. More height makes up for it.
  const areFeetLifted =
    computeSmallerRise(footRise) >= MIN_FOOT_RISE ||
    (footHeight >= MIN_FOOT_RISE && torsoHeight + footHeight >= MIN_COMBINED_RISE) ||
    (footHeight >= MIN_BLURRED_FOOT_RISE && isClearRise);
  const isHighEnough =
    turnCount >= MIN_TURN_COUNT
      ? torsoHeight >= MIN_TORSO_RISE && areFeetLifted
      : torsoHeight >= HIGH_RISE && footHeight >= HIGH_RISE;
  return isHighEnough && computeSmallerRise(torsoRise) >= MIN_ONE_SIDED_RISE && legExtension >= MIN_LEG_EXTENSION;
}

function isSlowMotionFlight(apex: Apex): boolean {
  return (
    isFlight(apex) &&
    computeSmallerRise(apex.torsoRise) >= MIN_SLOW_TORSO_RISE &&
    computeSmallerRise(apex.footRise) >= HIGH_RISE &&
    apex.turnCount >= MIN_SLOW_TURN_COUNT
  );
}

/** Returns the time nearest to the apex, in `direction`, at which the foot is back near the ice. */
function findFlightEdgeMs(series: readonly MotionSample[], { timeMs, footRise }: Apex, direction: -1 | 1): number {
  const getFootElevation = (offsetMs: number): number => interpolateField(series, 'footElevation', timeMs + offsetMs);
  const footTop = computeMedian(FLIGHT_OFFSETS_MS.map(getFootElevation));
  const edgeElevation = footTop - (1 - TAKEOFF_RISE_FRACTION) * (direction < 0 ? footRise.before : footRise.after);
  let offsetMs = Math.max(...FLIGHT_OFFSETS_MS);
  while (offsetMs < MAX_HALF_FLIGHT_MS && getFootElevation(direction * offsetMs) > edgeElevation) {
    offsetMs += EDGE_SEARCH_STEP_MS;
  }
  return timeMs + direction * offsetMs;
}

function findFlightsWhere(series: readonly MotionSample[], predicate: (apex: Apex) => boolean): TimeRange[] {
  const candidates = series
    .map((_, index) => measureApex(series, index))
    .filter(predicate)
    .sort((first, second) => computeSmallerRise(second.torsoRise) - computeSmallerRise(first.torsoRise));

  const apexes: Apex[] = [];
  for (const candidate of candidates) {
    const isSeparate = apexes.every(({ timeMs }) => Math.abs(timeMs - candidate.timeMs) > MIN_APEX_SEPARATION_MS);
    if (isSeparate) apexes.push(candidate);
  }
  return apexes.map((apex) => ({
    startMs: findFlightEdgeMs(series, apex, -1),
    endMs: findFlightEdgeMs(series, apex, 1),
  }));
}

function findSlowMotionFlights(series: readonly MotionSample[], factor: number): TimeRange[] {
  const realTimeSeries = series.map((sample) => ({ ...sample, timeMs: sample.timeMs / factor }));
  return findFlightsWhere(realTimeSeries, isSlowMotionFlight).map(({ startMs, endMs }) => ({
    startMs: Math.round(startMs * factor),
    endMs: Math.round(endMs * factor),
  }));
}

/** Returns the flights in `series`, each from take-off to landing: the torso and both feet rise and fall together. */
export function findFlights(series: readonly MotionSample[]): TimeRange[] {
  const flights = findFlightsWhere(series, isFlight);
  for (const slowFlight of SLOW_MOTION_FACTORS.flatMap((factor) => findSlowMotionFlights(series, factor))) {
    if (flights.every((flight) => computeOverlapMs(flight, slowFlight) === 0)) flights.push(slowFlight);
  }
  return flights.sort((first, second) => first.startMs - second.startMs);
}
