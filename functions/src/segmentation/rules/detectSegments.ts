import type { DetectedKind } from '@/domain/records/log';
import { findRangeViolation, type TimeRange } from '@/domain/segments';
import { clampRange, computeOverlapMs, mergeRanges, padRange } from '@/domain/timeRanges';
import type { FrameObservation } from '@/functions/src/segmentation/pose';

import { findFlights } from './jumps';
import { buildMotionSeries } from './motionSeries';
import { findMovements } from './movements';
import { findSpins } from './spins';

/** The time that a segment shows before and after the element itself. */
const MARGINS_MS: Record<DetectedKind, [entryMs: number, exitMs: number]> = {
  jump: [1800, 1300],
  spin: [1500, 1200],
  other: [400, 400],
};
/** The longest time on the ice between two jumps of a combination. */
const MAX_COMBINATION_GAP_MS = 1800;
/** A flight that lands this soon before a spin is the entry of a flying spin. */
const FLYING_ENTRY_MS = 1000;

export interface DetectedSegment extends TimeRange {
  detectedKind: DetectedKind;
  /** From take-off to landing of the segment's first jump. */
  flight: TimeRange | null;
}

/** Returns the segments of a video of `durationMs`, in time order. Each one is a valid segment range. */
export function detectSegments(observations: readonly FrameObservation[], durationMs: number): DetectedSegment[] {
  const seriesList = buildMotionSeries(observations);
  const allFlights = seriesList.flatMap(findFlights);
  const spins = findSpins(seriesList, allFlights);
  const flights = allFlights.filter((flight) =>
    spins.every((spin) => computeOverlapMs(flight, padRange(spin, FLYING_ENTRY_MS, 0)) === 0),
  );

  function createSegment(detectedKind: DetectedKind, elementRange: TimeRange): DetectedSegment {
    const flight = flights.find(({ startMs }) => startMs === elementRange.startMs);
    const range = clampRange(padRange(elementRange, ...MARGINS_MS[detectedKind]), durationMs);
    return { ...range, detectedKind, flight: flight ? clampRange(flight, durationMs) : null };
  }

  const elementSegments = [
    ...mergeRanges(flights, MAX_COMBINATION_GAP_MS).map((range) => createSegment('jump', range)),
    ...spins.map((range) => createSegment('spin', range)),
  ];
  const segments =
    elementSegments.length > 0
      ? elementSegments
      : findMovements(seriesList).map((range) => createSegment('other', range));
  return segments
    .filter((segment) => findRangeViolation(segment, durationMs) === null)
    .sort((first, second) => first.startMs - second.startMs);
}
