import type { Segment } from '@/domain/records/log';
import type { ProgramItem } from '@/domain/records/programs';
import type { TimeRange } from '@/domain/segments';
import { computeDurationMs, computeOverlapMs } from '@/domain/timeRanges';
import type { NewRecord } from '@/lib/log/logEditor';

export function getItemRange({ musicStartMs, musicEndMs }: ProgramItem): TimeRange {
  return { startMs: musicStartMs, endMs: musicEndMs };
}

export function toItemTimes({ startMs, endMs }: TimeRange): Pick<ProgramItem, 'musicStartMs' | 'musicEndMs'> {
  return { musicStartMs: startMs, musicEndMs: endMs };
}

export function buildItem(
  programId: string,
  elementId: string,
  range: TimeRange,
  order: number,
): NewRecord<'programItems'> {
  return { programId, elementId, order, ...toItemTimes(range), planned: true, level: null };
}

/** Returns one item for each labelled segment. `segments` are in order of time. */
export function buildItemsFromSegments(programId: string, segments: readonly Segment[]): NewRecord<'programItems'>[] {
  return segments
    .flatMap((segment) => (segment.elementId === null ? [] : [{ ...segment, elementId: segment.elementId }]))
    .map((segment, order) => buildItem(programId, segment.elementId, segment, order));
}

/** Returns the unlabelled segments of the reference video that no item covers yet. */
export function listUnlabelledSegments(segments: readonly Segment[], items: readonly ProgramItem[]): Segment[] {
  const isCovered = (segment: Segment): boolean =>
    items.some((item) => computeOverlapMs(getItemRange(item), segment) > computeDurationMs(segment) / 2);
  return segments.filter((segment) => segment.elementId === null && !isCovered(segment));
}

/** Returns the index at which an item that starts at `startMs` belongs among `items`. */
export function findIndexByTime(items: readonly ProgramItem[], startMs: number): number {
  const index = items.findIndex((item) => item.musicStartMs > startMs);
  return index === -1 ? items.length : index;
}

/** Returns `items` with `item` at `index`, whether or not it was among them. */
export function moveToIndex(items: readonly ProgramItem[], item: ProgramItem, index: number): ProgramItem[] {
  const otherItems = items.filter(({ id }) => id !== item.id);
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}

export function sortByTime(items: readonly ProgramItem[]): ProgramItem[] {
  return [...items].sort((first, second) => first.musicStartMs - second.musicStartMs);
}

export function isSortedByTime(items: readonly ProgramItem[]): boolean {
  return sortByTime(items).every((item, index) => item === items[index]);
}
