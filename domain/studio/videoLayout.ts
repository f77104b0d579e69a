import type { StudioFormat } from '@/domain/records/studio';
import { type CropOptions, MAX_CROP_ZOOM } from '@/domain/tracking/crop';
import { clamp, type Size } from '@/domain/tracking/geometry';
import type { TrackingSample } from '@/domain/tracking/trackingPath';

export const OUTPUT_SIZES: Record<StudioFormat, Size> = {
  vertical: { width: 1080, height: 1920 },
  landscape: { width: 1920, height: 1080 },
};

export const TITLE_DURATION_MS = 2000;
export const CLOSING_CARD_DURATION_MS = 2000;
/** Of the blurred copy behind a clip that does not fill the frame. */
export const BACKDROP_BRIGHTNESS = 0.35;

/** Output pixels per source pixel beyond which a crop looks soft. */
const MAX_UPSCALE_FACTOR = 3;
/** Even a small source may zoom this far: a soft skater is better than a distant one. */
const MIN_ZOOM_LIMIT = 1.5;

export function getOutputAspectRatio(format: StudioFormat): number {
  return OUTPUT_SIZES[format].width / OUTPUT_SIZES[format].height;
}

/** Returns the options with which Studio follows a skater in a video of `sourceSize`. */
export function getStudioCropOptions(sourceSize: Size, format: StudioFormat): CropOptions {
  const outputSize = OUTPUT_SIZES[format];
  const baseUpscaleFactor = Math.max(outputSize.width / sourceSize.width, outputSize.height / sourceSize.height);
  return {
    frameAspectRatio: sourceSize.width / sourceSize.height,
    outputAspectRatio: getOutputAspectRatio(format),
    maxZoom: clamp(MAX_UPSCALE_FACTOR / baseUpscaleFactor, MIN_ZOOM_LIMIT, MAX_CROP_ZOOM),
  };
}

/** Studio follows the skater in a clip for which this holds, and shows the whole picture of any other. */
export function isSkaterTracked(
  samples: readonly TrackingSample[],
  { startMs, endMs }: { startMs: number; endMs: number },
): boolean {
  return samples.some(({ timeMs, box }) => box && startMs <= timeMs && timeMs <= endMs);
}
