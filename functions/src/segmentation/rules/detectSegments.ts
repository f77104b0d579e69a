import type { DetectedKind } from '@/domain/records/log';
import { findRangeViolation, type TimeRange } from '@/domain/segments';
import { computeSum } from '@/domain/statistics';
import { clampRange, computeDurationMs, computeOverlapMs, mergeRanges, padRange } from '@/domain/timeRanges';
import { clamp } from '@/domain/tracking/geometry';
import type { FrameObservation } from '@/functions/src/segmentation/pose';

import { findFlights } from './jumps';
import { buildMotionSeries, type MotionSample } from './motionSeries';
import { findMovements } from './movements';
import { findSpins } from './spins';

/** The time that a segment shows before and after the element itself. */
const JUMP_ENTRY_MS = 1800;
const JUMP_EXIT_MS = 1300;
const SPIN_ENTRY_MS = 1500;
const SPIN_EXIT_MS = 1200;
const MOVEMENT_MARGIN_MS = 400;
/** The longest time on the ice between two jumps of a combination. */
const MAX_COMBINATION_GAP_MS = 1800;
/** A long combination gets a shorter entry and exit, down to MIN_MARGIN_SCALE, to stay within this time on the ice. */
const MAX_JUMP_GROUND_MS = 4400;
const MIN_MARGIN_SCALE = 0.4;
/** A flight that lands this soon before a spin is the entry of a flying spin. */
const FLYING_ENTRY_MS = 1000;
/** A longer flight is in slow motion, so its duration is not an air time. */
const MAX_AIR_TIME_MS = 850;

export interface DetectedSegment extends TimeRange {
  detectedKind: DetectedKind;
  /** From take-off to landing of the segment's first jump, unless that is in slow motion. */
  flight: TimeRange | null;
}

/** Returns one segment for each solo jump or combination among `flights`. */
function buildJumpSegments(flights: readonly TimeRange[]): DetectedSegment[] {
  return mergeRanges(flights, MAX_COMBINATION_GAP_MS).map((range) => {
    const ownFlights = flights.filter((flight) => computeOverlapMs(flight, range) > 0);
    const groundMs = computeDurationMs(range) - computeSum(ownFlights.map(computeDurationMs));
    const marginScale = clamp((MAX_JUMP_GROUND_MS - groundMs) / (JUMP_ENTRY_MS + JUMP_EXIT_MS), MIN_MARGIN_SCALE, 1);
    const paddedRange = padRange(
      range,
      Math.round(marginScale * JUMP_ENTRY_MS),
      Math.round(marginScale * JUMP_EXIT_MS),
    );
    const firstFlight = ownFlights[0]!;
    const flight = computeDurationMs(firstFlight) <= MAX_AIR_TIME_MS ? firstFlight : null;
    return { ...paddedRange, detectedKind: 'jump', flight };
  });
}

function findElementSegments(seriesList: readonly MotionSample[][]): DetectedSegment[] {
  const flightsBySeries = seriesList.map(findFlights);
  const spins = findSpins(seriesList, flightsBySeries.flat());
  const isOutsideSpins = (flight: TimeRange): boolean =>
    spins.every((spin) => computeOverlapMs(flight, padRange(spin, FLYING_ENTRY_MS, 0)) === 0);
  return [
    // Flights in different series are on either side of a cut or a change of person, so they are never a combination.
    ...flightsBySeries.flatMap((flights) => buildJumpSegments(flights.filter(isOutsideSpins))),
    ...spins.map((spin): DetectedSegment => ({
      ...padRange(spin, SPIN_ENTRY_MS, SPIN_EXIT_MS),
      detectedKind: 'spin',
      flight: null,
    })),
  ];
}

function findMovementSegments(seriesList: readonly MotionSample[][]): DetectedSegment[] {
  return findMovements(seriesList).map((range) => ({
    ...padRange(range, MOVEMENT_MARGIN_MS),
    detectedKind: 'other',
    flight: null,
  }));
}

/** Returns the segments of a video of `durationMs`, in time order. Each one is a valid segment range. */
export function detectSegments(observations: readonly FrameObservation[], durationMs: number): DetectedSegment[] {
  const seriesList = buildMotionSeries(observations);
  const elementSegments = findElementSegments(seriesList);
  return (elementSegments.length > 0 ? elementSegments : findMovementSegments(seriesList))
    .map(({ detectedKind, flight, ...range }) => ({
      ...clampRange(range, durationMs),
      detectedKind,
      flight: flight && clampRange(flight, durationMs),
    }))
    .filter((segment) => findRangeViolation(segment, durationMs) === null)
    .sort((first, second) => first.startMs - second.startMs);
}
