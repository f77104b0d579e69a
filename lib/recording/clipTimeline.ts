import { MIN_SEGMENT_DURATION_MS } from '@/domain/limits';
import { findRangeViolation, type TimeRange } from '@/domain/segments';
import { clamp } from '@/domain/tracking/geometry';
import type { TrackingSample } from '@/domain/tracking/trackingPath';
import { rotateBox, type Orientation } from '@/lib/tracking/orientation';

import type { ClipTimeline } from './clipCapture';

/** Long enough for the entry, the jump and the time that it takes to react. */
export const MARK_DURATION_MS = 6000;

/** The camera gives no start time, so it is derived from the end and the file's duration. */
export function getClipStartMs({ endedAtMs }: ClipTimeline, durationMs: number): number {
  return endedAtMs - durationMs;
}

export function createMarkRanges(timeline: ClipTimeline, durationMs: number): TimeRange[] {
  return timeline.markTimesMs
    .map((markTimeMs) => {
      const endMs = clamp(markTimeMs - getClipStartMs(timeline, durationMs), MIN_SEGMENT_DURATION_MS, durationMs);
      return { startMs: Math.max(0, endMs - MARK_DURATION_MS), endMs };
    })
    .filter((range) => findRangeViolation(range, durationMs) === null);
}

/** Converts the live samples to the time and orientation of the file. Returns none if the skater was never tracked. */
export function createVideoSamples(
  timeline: ClipTimeline,
  durationMs: number,
  viewOrientation: Orientation,
  fileOrientation: Orientation,
): TrackingSample[] {
  const startMs = getClipStartMs(timeline, durationMs);
  const samples = timeline.samples.map(({ timeMs, box }) => ({
    timeMs: timeMs - startMs,
    box: box && rotateBox(box, viewOrientation, fileOrientation),
  }));
  const lastEarlySample = samples.filter((sample) => sample.timeMs <= 0).at(-1);
  const videoSamples = [
    ...(lastEarlySample ? [{ ...lastEarlySample, timeMs: 0 }] : []),
    ...samples.filter((sample) => sample.timeMs > 0 && sample.timeMs <= durationMs),
  ];
  return videoSamples.some((sample) => sample.box) ? videoSamples : [];
}
