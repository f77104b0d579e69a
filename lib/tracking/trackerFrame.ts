import type { Size } from '@/domain/tracking/geometry';

/** A downscaled, upright camera frame. */
export interface TrackerFrame extends Size {
  /** RGBA, top row first. Its byte offset must be a multiple of 4. */
  pixels: Uint8Array;
}

export const TRACKER_FRAME_RATE = 15;
export const TRACKER_INTERVAL_MS = 1000 / TRACKER_FRAME_RATE;

/** A quarter of 1080p: a skater across the rink, 80 px tall in the video, is still 20 px tall. */
const LONG_SIDE_PX = 480;

export function getTrackerFrameSize(aspectRatio: number): Size {
  return {
    width: Math.round(LONG_SIDE_PX * Math.min(1, aspectRatio)),
    height: Math.round(LONG_SIDE_PX / Math.max(1, aspectRatio)),
  };
}
