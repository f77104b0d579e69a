import { AppError } from '@/domain/errors';

export const MAX_CLIP_COUNT = 10;
/** The clips of one export together. The title and the closing card come on top. */
export const MAX_TOTAL_CLIP_MINUTES = 3;
export const MAX_TOTAL_CLIP_DURATION_MS = MAX_TOTAL_CLIP_MINUTES * 60_000;
/** Studio offers a whole video as a clip up to this length. */
export const MAX_WHOLE_VIDEO_DURATION_MS = 60_000;
/** Counts every render that is queued, including a retry. */
export const MAX_DAILY_RENDER_COUNT = 10;
export const EXPORT_LIFETIME_DAYS = 7;
/** An export that is still queued or rendering this long after `queuedAt` has failed. */
export const RENDER_DEADLINE_MS = 30 * 60_000;

export const TOTAL_DURATION_MESSAGE = `Clips can add up to ${MAX_TOTAL_CLIP_MINUTES} minutes. Remove one or pick shorter ones.`;

export function sumClipDurationsMs(clips: readonly { startMs: number; endMs: number }[]): number {
  return clips.reduce((totalMs, clip) => totalMs + clip.endMs - clip.startMs, 0);
}

export function assertTotalDurationWithinLimit(clips: readonly { startMs: number; endMs: number }[]): void {
  const totalMs = sumClipDurationsMs(clips);
  if (totalMs > MAX_TOTAL_CLIP_DURATION_MS) {
    throw new AppError('limitExceeded', `Clips total ${totalMs} ms, above ${MAX_TOTAL_CLIP_DURATION_MS} ms`, {
      userMessage: TOTAL_DURATION_MESSAGE,
    });
  }
}
