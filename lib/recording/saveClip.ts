import { getErrorCode } from '@/domain/errors';
import type { Media } from '@/domain/records/log';
import { encodeTrackingPath } from '@/domain/tracking/trackingPath';
import { readVideoMetadata, type VideoMetadata } from '@/lib/import/readVideoMetadata';
import { buildManualSegment } from '@/lib/playback/segmentEdits';
import type { AccountSession } from '@/lib/session/accountSession';
import type { FileStore } from '@/lib/session/deviceServices';
import type { Orientation } from '@/lib/tracking/orientation';

import type { Recording } from './cameraService';
import type { ClipTimeline } from './clipCapture';
import { createMarkRanges, createVideoSamples, getClipStartMs } from './clipTimeline';

export interface CapturedClip extends ClipTimeline {
  recording: Recording;
  /** The orientation in which the boxes of `samples` are upright. */
  viewOrientation: Orientation;
  skaterId: string;
}

export interface SaveContext {
  session: Pick<AccountSession, 'addMedia' | 'createRecord' | 'drafts' | 'log'>;
  fileStore: FileStore;
}

/** Deletes the file and returns null when it is unplayable. */
async function readPlayableVideo(fileStore: FileStore, uri: string): Promise<VideoMetadata | null> {
  try {
    return await readVideoMetadata(fileStore, uri);
  } catch (error) {
    if (!['unreadableMedia', 'fileMissing'].includes(getErrorCode(error))) throw error;
    await fileStore.deleteAtUri(uri);
    return null;
  }
}

/**
 * Moves a clip into the log with its tracking path, and queues its upload. It joins `activityId` if that Activity
 * belongs to the clip's skater. Returns null when the file is unplayable. After a rejection the file is still cached.
 */
export async function saveClip(
  { session, fileStore }: SaveContext,
  clip: CapturedClip,
  activityId: string | null,
): Promise<Media | null> {
  const { recording, skaterId } = clip;
  const video = await readPlayableVideo(fileStore, recording.uri);
  if (!video) return null;

  const { durationMs, width, height, frameRate } = video;
  const samples = createVideoSamples(clip, durationMs, clip.viewOrientation, recording.orientation);
  const activity = session.log.getState().activities.get(activityId ?? '');
  return session.addMedia({
    sourceUri: recording.uri,
    skaterId,
    activityId: activity?.skaterId === skaterId ? activityId : null,
    encodedTrackingPath: samples.length > 0 ? encodeTrackingPath(samples) : null,
    kind: 'video',
    contentType: recording.contentType,
    fileName: null,
    durationMs,
    width,
    height,
    frameRate,
    capturedAt: new Date(getClipStartMs(clip, durationMs)).toISOString(),
  });
}

/** Creates an unlabelled segment for each mark of a saved clip. */
export async function saveMarks({ session }: SaveContext, timeline: ClipTimeline, media: Media): Promise<void> {
  for (const range of createMarkRanges(timeline, media.durationMs ?? 0)) {
    await session.createRecord('segments', buildManualSegment(media.id, range));
  }
}
