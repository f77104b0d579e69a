import { isLandscape, type Orientation } from '@/lib/tracking/orientation';

export interface RecordingProfile {
  resolution: '1080p' | '720p';
  videoBitsPerSecond: number;
}

const STANDARD_PROFILE: RecordingProfile = { resolution: '1080p', videoBitsPerSecond: 5_000_000 };
const STORAGE_SAVER_PROFILE: RecordingProfile = { resolution: '720p', videoBitsPerSecond: 2_000_000 };
const AUDIO_BITS_PER_SECOND = 128_000;

/** A longer take continues in a new clip, so that each clip can be uploaded and auto-segmented. */
export const MAX_CLIP_DURATION_MS = 5 * 60_000;

export function getRecordingProfile(isStorageSaverEnabled: boolean): RecordingProfile {
  return isStorageSaverEnabled ? STORAGE_SAVER_PROFILE : STANDARD_PROFILE;
}

/** Returns the width divided by the height of the upright frame, in both profiles. */
export function getFrameAspectRatio(orientation: Orientation): number {
  return isLandscape(orientation) ? 16 / 9 : 9 / 16;
}

/** Returns the whole minutes of video that fit in `freeBytes` after `elapsedMs` of unsaved recording. */
export function computeRemainingMinutes(freeBytes: number, elapsedMs: number, profile: RecordingProfile): number {
  const bytesPerMinute = ((profile.videoBitsPerSecond + AUDIO_BITS_PER_SECOND) / 8) * 60;
  return Math.max(0, Math.floor(freeBytes / bytesPerMinute - elapsedMs / 60_000));
}
