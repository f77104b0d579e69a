import type { Rehearsal } from '@/domain/records/programs';
import type { TimeRange } from '@/domain/segments';
import { formatSeconds, formatTime, parseTime } from '@/lib/playback/timeText';

/** A speed error below this fraction is not worth mentioning. */
const MIN_NOTABLE_SPEED_ERROR = 0.003;

/** Maps times of the reference video to times of another video of the same music. */
export interface MusicMapping {
  offsetMs: number;
  anchorMs: number;
  speedRatio: number;
}

export function createConstantMapping(offsetMs: number): MusicMapping {
  return { offsetMs, anchorMs: 0, speedRatio: 1 };
}

/** Returns the offset that the user set, or else the server's match, or null when there is neither. */
export function getMusicMapping(rehearsal: Rehearsal): MusicMapping | null {
  const { manualOffsetMs, state, offsetMs, anchorMs, speedRatio } = rehearsal;
  if (manualOffsetMs !== null) return createConstantMapping(manualOffsetMs);
  if (state !== 'matched' || offsetMs === null) return null;
  return { offsetMs, anchorMs: anchorMs ?? 0, speedRatio: speedRatio ?? 1 };
}

/** Returns the mapping from the other video's times back to the reference's. */
export function invertMapping({ offsetMs, anchorMs, speedRatio }: MusicMapping): MusicMapping {
  return { offsetMs: -offsetMs, anchorMs: anchorMs + offsetMs, speedRatio: 1 / speedRatio };
}

export function mapTime({ offsetMs, anchorMs, speedRatio }: MusicMapping, referenceMs: number): number {
  return Math.round(anchorMs + offsetMs + (referenceMs - anchorMs) / speedRatio);
}

export function mapRange(mapping: MusicMapping, { startMs, endMs }: TimeRange): TimeRange {
  return { startMs: mapTime(mapping, startMs), endMs: mapTime(mapping, endMs) };
}

export function describeMapping({ offsetMs, speedRatio }: MusicMapping): string {
  const distanceMs = Math.abs(offsetMs);
  const distanceText = distanceMs < 60_000 ? formatSeconds(distanceMs, 1) : formatTime(distanceMs, 0);
  const offsetText =
    distanceMs < 50
      ? 'The music comes at the same time as in the reference video.'
      : `The music comes ${distanceText} ${offsetMs > 0 ? 'later' : 'earlier'} than in the reference video.`;

  const speedError = Math.abs(speedRatio - 1);
  if (speedError < MIN_NOTABLE_SPEED_ERROR) return offsetText;
  return `${offsetText} It plays ${(100 * speedError).toFixed(1)}% ${speedRatio > 1 ? 'faster' : 'slower'}.`;
}

/** Formats `offsetMs` as signed seconds, which `parseOffset` reads back. */
export function formatOffset(offsetMs: number): string {
  return (offsetMs / 1000).toFixed(2);
}

/** Returns the milliseconds in a typed time with an optional sign, or null when `text` is not one. */
export function parseOffset(text: string): number | null {
  const [, minusSign, timeText = ''] = /^\s*(?:([-−–—])|\+)?(.*)$/.exec(text.normalize('NFKC')) ?? [];
  const timeMs = parseTime(timeText);
  return minusSign && timeMs ? -timeMs : timeMs;
}
