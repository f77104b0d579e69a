import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { idSchema, timeMsSchema } from '@/domain/records/fields';

import type { CallableContract } from './callables';

export const AUTO_SEGMENT_TIMEOUT_MS = 60_000;
const MAX_DURATION_MINUTES = 6;
/** A recording that was stopped at 6:00 is a few frames longer than that. */
const MAX_DURATION_MS = MAX_DURATION_MINUTES * 60_000 + 999;
/** DCI 4K, in either orientation. */
const MAX_PIXEL_COUNT = 4096 * 2160;

/** A tap on a paused frame. `x` and `y` are fractions of the displayed frame's width and height. */
const skaterTapSchema = z.object({
  timeMs: timeMsSchema,
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type SkaterTap = z.infer<typeof skaterTapSchema>;

/**
 * The app calls this just before `autoSegment`. The deadline is on the server's clock and earlier than the app's timeout,
 * so a request that starts late cannot write after the app has shown a failure, whatever the phone's clock says.
 */
export const getAutoSegmentDeadlineContract = {
  name: 'getAutoSegmentDeadline',
  requestSchema: z.object({}),
  responseSchema: z.object({ deadline: z.iso.datetime() }),
  timeoutMs: 15_000,
} satisfies CallableContract;

export const autoSegmentContract = {
  name: 'autoSegment',
  requestSchema: z.object({
    mediaId: idSchema,
    /** Selects the skater, and takes precedence over the clip's tracking path. */
    tap: skaterTapSchema.nullable().default(null),
    /** From `getAutoSegmentDeadline`. Nothing is written after it. */
    deadline: z.iso.datetime().nullable().default(null),
  }),
  responseSchema: z.object({
    /** The segments that this call wrote, in time order. */
    segmentIds: z.array(idSchema),
    /** Includes the detections that were not written because a segment already covers them. */
    detectedCount: z.int().nonnegative(),
  }),
  timeoutMs: AUTO_SEGMENT_TIMEOUT_MS,
} satisfies CallableContract;

/** Returns the error that names the limit which `video` exceeds, or null when auto-segment accepts it. */
export function findAutoSegmentLimitError(video: {
  durationMs: number | null;
  width: number;
  height: number;
}): AppError | null {
  if (video.durationMs !== null && video.durationMs > MAX_DURATION_MS) {
    return new AppError(
      'limitExceeded',
      `durationMs must be at most ${MAX_DURATION_MS}, received ${video.durationMs}`,
      {
        userMessage: `Auto-segment works on clips up to ${MAX_DURATION_MINUTES} minutes long. Add segments by hand.`,
      },
    );
  }
  if (video.width * video.height > MAX_PIXEL_COUNT) {
    return new AppError(
      'limitExceeded',
      `The frame exceeds ${MAX_PIXEL_COUNT} pixels: ${video.width}x${video.height}`,
      {
        userMessage: 'Auto-segment works on clips up to 4K. Add segments by hand.',
      },
    );
  }
  return null;
}
