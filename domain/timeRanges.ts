import type { TimeRange } from './segments';
import { clamp } from './tracking/geometry';

export function computeDurationMs(range: TimeRange): number {
  return range.endMs - range.startMs;
}

export function computeOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

/** Returns the items of `series` whose time is inside `range`, bounds included. */
export function selectInRange<Item extends { timeMs: number }>(series: readonly Item[], range: TimeRange): Item[] {
  return series.filter(({ timeMs }) => timeMs >= range.startMs && timeMs <= range.endMs);
}

/** Joins the ranges that overlap or are at most `maxGapMs` apart. The result is in time order. */
export function mergeRanges(ranges: readonly TimeRange[], maxGapMs: number): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { startMs, endMs } of [...ranges].sort((first, second) => first.startMs - second.startMs)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startMs - lastRange.endMs <= maxGapMs) lastRange.endMs = Math.max(lastRange.endMs, endMs);
    else mergedRanges.push({ startMs, endMs });
  }
  return mergedRanges;
}

/** Returns the items of `series`, which is in time order, within `radiusMs` of the item at `index`. */
export function selectAround<Item extends { timeMs: number }>(
  series: readonly Item[],
  index: number,
  radiusMs: number,
): Item[] {
  const centerMs = series[index]!.timeMs;
  let first = index;
  let last = index;
  while (first > 0 && centerMs - series[first - 1]!.timeMs <= radiusMs) first -= 1;
  while (last < series.length - 1 && series[last + 1]!.timeMs - centerMs <= radiusMs) last += 1;
  return series.slice(first, last + 1);
}

export function padRange({ startMs, endMs }: TimeRange, beforeMs: number, afterMs = beforeMs): TimeRange {
  return { startMs: startMs - beforeMs, endMs: endMs + afterMs };
}

export function clampRange({ startMs, endMs }: TimeRange, durationMs: number): TimeRange {
  return { startMs: clamp(startMs, 0, durationMs), endMs: clamp(endMs, 0, durationMs) };
}

/** Returns the ranges spanned by the items that satisfy `predicate` and are at most `maxGapMs` apart. */
export function findRangesWhere<Item extends { timeMs: number }>(
  series: readonly Item[],
  predicate: (item: Item) => boolean,
  maxGapMs: number,
): TimeRange[] {
  return mergeRanges(
    series.filter(predicate).map(({ timeMs }) => ({ startMs: timeMs, endMs: timeMs })),
    maxGapMs,
  );
}
