import type { TimeRange } from '@/domain/segments';

/** Returns `ranges` by start time, each in the lowest lane in which it overlaps no other range. */
export function assignLanes<Range extends TimeRange>(ranges: readonly Range[]): { range: Range; laneIndex: number }[] {
  const laneEndsMs: number[] = [];
  return [...ranges]
    .sort((first, second) => first.startMs - second.startMs)
    .map((range) => {
      const freeLaneIndex = laneEndsMs.findIndex((endMs) => endMs <= range.startMs);
      const laneIndex = freeLaneIndex === -1 ? laneEndsMs.length : freeLaneIndex;
      laneEndsMs[laneIndex] = range.endMs;
      return { range, laneIndex };
    });
}
