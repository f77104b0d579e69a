import type { TimeRange } from '@/domain/segments';
import { clamp, type Box, type Point } from '@/domain/tracking/geometry';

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

/** Returns the element of `boxes` whose edge is nearest to `point`, or undefined when `boxes` is empty. */
export function findNearestBox<Candidate extends Box>(
  boxes: readonly Candidate[],
  point: Point,
): Candidate | undefined {
  const distances = boxes.map(({ x, y, width, height }) =>
    Math.hypot(point.x - clamp(point.x, x, x + width), point.y - clamp(point.y, y, y + height)),
  );
  return boxes[distances.indexOf(Math.min(...distances))];
}
