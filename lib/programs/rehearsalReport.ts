import type { Segment } from '@/domain/records/log';
import type { ProgramItem } from '@/domain/records/programs';
import { findRangeViolation, type TimeRange } from '@/domain/segments';
import { clampRange, computeDurationMs, computeOverlapMs } from '@/domain/timeRanges';
import type { NewRecord } from '@/lib/log/logEditor';
import { buildManualSegment } from '@/lib/playback/segmentEdits';
import { formatSeconds } from '@/lib/playback/timeText';

import { mapRange, type MusicMapping } from './musicMapping';
import { getItemRange } from './programItems';

/** Segment edges are set by eye, so a smaller difference means nothing. */
const ON_TIME_TOLERANCE_MS = 250;

type UnpairedStatus = 'missing' | 'notChecked' | 'notPlanned' | 'notFilmed';

/** `range` is in the rehearsal's time: where the segment is, or else where the item was expected. */
export type ReportRow = { id: string; range: TimeRange } & (
  | { status: 'skated'; item: ProgramItem; segment: Segment; delayMs: number }
  | { status: UnpairedStatus; item: ProgramItem; segment?: never }
  | { status: 'extra'; item?: never; segment: Segment }
);

export interface RehearsalTimeline {
  items: readonly ProgramItem[];
  segments: readonly Segment[];
  mapping: MusicMapping;
  rehearsalDurationMs: number;
  referenceDurationMs: number;
  /** Whether auto-segment can find the item's kind of element. */
  isDetectable: (item: ProgramItem) => boolean;
}

/** Returns the overlap as a fraction of the union. The same label counts for more than any overlap. */
function scorePair(item: ProgramItem, expectedRange: TimeRange, segment: Segment): number {
  const overlapMs = computeOverlapMs(expectedRange, segment);
  if (overlapMs === 0) return 0;
  const unionMs = Math.max(expectedRange.endMs, segment.endMs) - Math.min(expectedRange.startMs, segment.startMs);
  return overlapMs / unionMs + Number(segment.elementId === item.elementId);
}

/** Pairs each item with at most one overlapping segment, best pairs first. */
function pairByOverlap({ items, segments, mapping }: RehearsalTimeline): Map<ProgramItem, Segment> {
  const candidates = items
    .flatMap((item) => {
      const expectedRange = mapRange(mapping, getItemRange(item));
      return segments.map((segment) => ({ item, segment, score: scorePair(item, expectedRange, segment) }));
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);

  const segmentsByItem = new Map<ProgramItem, Segment>();
  for (const { item, segment } of candidates) {
    const isTaken = segmentsByItem.has(item) || [...segmentsByItem.values()].includes(segment);
    if (!isTaken) segmentsByItem.set(item, segment);
  }
  return segmentsByItem;
}

function isMostlyFilmed(range: TimeRange, durationMs: number): boolean {
  return computeOverlapMs(range, { startMs: 0, endMs: durationMs }) >= computeDurationMs(range) / 2;
}

function getUnpairedStatus(item: ProgramItem, expectedRange: TimeRange, timeline: RehearsalTimeline): UnpairedStatus {
  if (!isMostlyFilmed(expectedRange, timeline.rehearsalDurationMs)) return 'notFilmed';
  if (!item.planned) return 'notPlanned';
  const isAutoSegmented = timeline.segments.some(({ source }) => source === 'auto');
  return isAutoSegmented && !timeline.isDetectable(item) ? 'notChecked' : 'missing';
}

/** True for a planned item that was filmed and has no segment. */
export function isSegmentMissing(row: ReportRow): row is ReportRow & { item: ProgramItem } {
  return row.status === 'missing' || row.status === 'notChecked';
}

/** Returns a row for each item and each extra segment, in order of time. Segments outside the music are left out. */
export function createRehearsalReport(timeline: RehearsalTimeline): ReportRow[] {
  const { items, segments, mapping, referenceDurationMs } = timeline;
  const segmentsByItem = pairByOverlap(timeline);

  const itemRows = items.map((item): ReportRow => {
    const range = mapRange(mapping, getItemRange(item));
    const segment = segmentsByItem.get(item);
    if (segment) {
      return { id: item.id, status: 'skated', item, segment, range: segment, delayMs: segment.startMs - range.startMs };
    }
    return { id: item.id, status: getUnpairedStatus(item, range, timeline), item, range };
  });

  const pairedSegments = new Set(segmentsByItem.values());
  const musicRange = mapRange(mapping, { startMs: 0, endMs: referenceDurationMs });
  const extraRows = segments
    .filter((segment) => !pairedSegments.has(segment) && computeOverlapMs(segment, musicRange) > 0)
    .map((segment): ReportRow => ({ id: segment.id, status: 'extra', segment, range: segment }));

  return [...itemRows, ...extraRows].sort((first, second) => first.range.startMs - second.range.startMs);
}

/** Returns, for example, "5 skated · 1 missing". */
export function summarizeReport(rows: readonly ReportRow[]): string {
  return (['skated', 'missing', 'extra'] as const)
    .map((status) => ({ status, count: rows.filter((row) => row.status === status).length }))
    .filter(({ status, count }) => count > 0 || status === 'skated')
    .map(({ status, count }) => `${count} ${status}`)
    .join(' · ');
}

export function isOnTime(delayMs: number): boolean {
  return Math.abs(delayMs) < ON_TIME_TOLERANCE_MS;
}

export function describeDelay(delayMs: number): string {
  return isOnTime(delayMs) ? 'On time' : `${formatSeconds(Math.abs(delayMs), 1)} ${delayMs > 0 ? 'late' : 'early'}`;
}

/** Returns a labelled segment for each row that lacks one, cut to the rehearsal's video. */
export function buildMissingSegments(
  rows: readonly ReportRow[],
  mediaId: string,
  durationMs: number,
): NewRecord<'segments'>[] {
  return rows.filter(isSegmentMissing).flatMap(({ item, range }) => {
    const filmedRange = clampRange(range, durationMs);
    if (findRangeViolation(filmedRange, durationMs)) return [];
    return [{ ...buildManualSegment(mediaId, filmedRange), elementId: item.elementId }];
  });
}
