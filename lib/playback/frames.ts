import type { Media } from '@/domain/records/log';
import { clamp } from '@/domain/tracking/geometry';

/** Assumed when the file header gives no rate. */
const DEFAULT_FRAME_RATE = 30;

/** Stored times are whole milliseconds, so a frame's time can be up to this much too early. */
const ROUNDING_TOLERANCE_MS = 0.5;

export interface ClipTiming {
  durationMs: number;
  frameRate: number;
}

/** Which frame a player shows after a seek to a time between two frames. */
export type SeekRounding = 'containingFrame' | 'nextFrame';

export function getClipTiming(media: Pick<Media, 'durationMs' | 'frameRate'>): ClipTiming {
  return { durationMs: media.durationMs ?? 0, frameRate: media.frameRate ?? DEFAULT_FRAME_RATE };
}

export function getFrameCount({ durationMs, frameRate }: ClipTiming): number {
  return Math.max(1, Math.floor(((durationMs + 2 * ROUNDING_TOLERANCE_MS) * frameRate) / 1000));
}

/** Returns the zero-based index of the frame on screen at `timeMs`, limited to the frames of the clip. */
export function getFrameIndex(timeMs: number, timing: ClipTiming): number {
  const frameIndex = Math.floor(((timeMs + ROUNDING_TOLERANCE_MS) * timing.frameRate) / 1000 + 1e-9);
  return clamp(frameIndex, 0, getFrameCount(timing) - 1);
}

/** Returns the time at which frame `frameIndex` appears. It is fractional: round it before storing it. */
export function getFrameTimeMs(frameIndex: number, { frameRate }: ClipTiming): number {
  return (frameIndex * 1000) / frameRate;
}

/** Returns the time at which the frame on screen at `timeMs` appears. */
export function snapToFrame(timeMs: number, timing: ClipTiming): number {
  return getFrameTimeMs(getFrameIndex(timeMs, timing), timing);
}

/**
 * Returns the time to request for frame `frameIndex`. A quarter of a frame from the boundary keeps the result
 * the same after the player truncates the time to milliseconds, up to 240 frames per second.
 */
export function getSeekTimeMs(frameIndex: number, timing: ClipTiming, rounding: SeekRounding): number {
  return Math.max(0, getFrameTimeMs(frameIndex + (rounding === 'nextFrame' ? -0.25 : 0.25), timing));
}
