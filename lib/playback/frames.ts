import type { Media } from '@/domain/records/log';
import { clamp, interpolate } from '@/domain/tracking/geometry';

/** Assumed when the file header gives no rate. */
const DEFAULT_FRAME_RATE = 30;

/** Stored times are whole milliseconds, so a frame's time can be up to this much too early. */
const ROUNDING_TOLERANCE_MS = 0.5;

/** This far from a frame's boundary, truncation to milliseconds cannot cross it, up to 240 frames per second. */
const BOUNDARY_MARGIN_FRACTION = 0.25;

export interface ClipTiming {
  durationMs: number;
  /** The nominal rate. */
  frameRate: number;
  /** The ascending time of every frame. Without it, frames are taken to be evenly spaced at `frameRate`. */
  frameTimesMs?: readonly number[];
}

/** Which frame a player shows after a seek to a time between two frames. */
export type SeekRounding = 'containingFrame' | 'nextFrame';

export function getClipTiming(media: Pick<Media, 'durationMs' | 'frameRate'>): ClipTiming {
  return { durationMs: media.durationMs ?? 0, frameRate: media.frameRate ?? DEFAULT_FRAME_RATE };
}

export function getNominalFrameDurationMs({ frameRate }: ClipTiming): number {
  return 1000 / frameRate;
}

/** Returns how much later than its nominal time a frame may appear, and still count as the frame of that time. */
export function getJitterToleranceMs(timing: ClipTiming): number {
  return BOUNDARY_MARGIN_FRACTION * getNominalFrameDurationMs(timing);
}

export function getFrameCount({ durationMs, frameRate, frameTimesMs }: ClipTiming): number {
  return frameTimesMs?.length ?? Math.max(1, Math.floor(((durationMs + 2 * ROUNDING_TOLERANCE_MS) * frameRate) / 1000));
}

/** Returns the index of the last of `sortedValues` that is at most `limit`, or -1. */
function findLastIndexAtMost(sortedValues: readonly number[], limit: number): number {
  let lowIndex = 0;
  let highIndex = sortedValues.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((sortedValues[middleIndex] ?? Infinity) <= limit) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}

/** Returns the zero-based index of the frame on screen at `timeMs`, limited to the frames of the clip. */
export function getFrameIndex(timeMs: number, timing: ClipTiming): number {
  const latestTimeMs = timeMs + ROUNDING_TOLERANCE_MS + 1e-6;
  const frameIndex = timing.frameTimesMs
    ? findLastIndexAtMost(timing.frameTimesMs, latestTimeMs)
    : Math.floor((latestTimeMs * timing.frameRate) / 1000);
  return clamp(frameIndex, 0, getFrameCount(timing) - 1);
}

/**
 * Returns the time at which frame `frameIndex` appears. It is fractional: round it before storing it. Beyond the
 * clip's ends, frames continue at the nominal rate.
 */
export function getFrameTimeMs(frameIndex: number, { frameRate, frameTimesMs = [0] }: ClipTiming): number {
  const knownIndex = clamp(frameIndex, 0, frameTimesMs.length - 1);
  return (frameTimesMs[knownIndex] ?? 0) + ((frameIndex - knownIndex) * 1000) / frameRate;
}

/** Returns the time at which the frame on screen at `timeMs` appears. */
export function snapToFrame(timeMs: number, timing: ClipTiming): number {
  return getFrameTimeMs(getFrameIndex(timeMs, timing), timing);
}

/** Returns the time to request from a player with `rounding`, so that it shows frame `frameIndex`. */
export function getSeekTimeMs(frameIndex: number, timing: ClipTiming, rounding: SeekRounding): number {
  const adjacentTimeMs = getFrameTimeMs(frameIndex + (rounding === 'nextFrame' ? -1 : 1), timing);
  return Math.max(0, interpolate(getFrameTimeMs(frameIndex, timing), adjacentTimeMs, BOUNDARY_MARGIN_FRACTION));
}
