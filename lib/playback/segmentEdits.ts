import type { SkatingElement } from '@/domain/elements/element';
import type { Segment } from '@/domain/records/log';
import type { TimeRange } from '@/domain/segments';
import type { NewRecord } from '@/lib/log/logEditor';

import { listOutcomes } from './outcomes';

export type SegmentChanges = Partial<NewRecord<'segments'>>;
export type AirTimeMark = 'takeoffMs' | 'landingMs';

export const NO_AIR_TIME_MARKS = { takeoffMs: null, landingMs: null, isAirTimeEstimated: false } as const;

export function buildManualSegment(mediaId: string, { startMs, endMs }: TimeRange): NewRecord<'segments'> {
  return {
    ...NO_AIR_TIME_MARKS,
    mediaId,
    startMs,
    endMs,
    elementId: null,
    source: 'manual',
    comment: '',
    outcome: null,
    detectedKind: null,
  };
}

/** Keeps the outcome only if it applies to the new element. */
export function buildLabelChanges({ outcome }: Pick<Segment, 'outcome'>, element: SkatingElement): SegmentChanges {
  const isOutcomeKept = outcome !== null && listOutcomes(element.category).includes(outcome);
  return { elementId: element.id, outcome: isOutcomeKept ? outcome : null };
}

/** Clears the air time marks if the new range leaves one of them out. */
export function buildRangeChanges(segment: Pick<Segment, AirTimeMark>, { startMs, endMs }: TimeRange): SegmentChanges {
  const isOutside = (markMs: number | null): boolean => markMs !== null && (markMs < startMs || markMs > endMs);
  const losesMark = isOutside(segment.takeoffMs) || isOutside(segment.landingMs);
  return { startMs, endMs, ...(losesMark && NO_AIR_TIME_MARKS) };
}

/**
 * Sets `mark` and widens the segment to hold it. The other mark is cleared if it is an estimate or lies on the wrong
 * side, so that an air time is always positive and never half measured.
 */
export function buildMarkChanges(
  segment: TimeRange & Pick<Segment, AirTimeMark | 'isAirTimeEstimated'>,
  mark: AirTimeMark,
  positionMs: number,
): SegmentChanges {
  const timeMs = Math.round(positionMs);
  const { takeoffMs, landingMs }: Pick<Segment, AirTimeMark> = { ...segment, [mark]: timeMs };
  const isOtherMarkKept = !segment.isAirTimeEstimated && (takeoffMs ?? -Infinity) < (landingMs ?? Infinity);
  return {
    ...NO_AIR_TIME_MARKS,
    ...(isOtherMarkKept ? { takeoffMs, landingMs } : { [mark]: timeMs }),
    startMs: Math.min(segment.startMs, timeMs),
    endMs: Math.max(segment.endMs, timeMs),
  };
}

/** Returns the span from take-off to landing, or null unless both are marked. */
export function getMarkedRange({ takeoffMs, landingMs }: Pick<Segment, AirTimeMark>): TimeRange | null {
  return takeoffMs !== null && landingMs !== null ? { startMs: takeoffMs, endMs: landingMs } : null;
}

/** Returns the time whose frame stands for `segment`: the top of the jump, or else the middle. */
export function getRepresentativeTimeMs(segment: Segment): number {
  const { startMs, endMs } = getMarkedRange(segment) ?? segment;
  return (startMs + endMs) / 2;
}
