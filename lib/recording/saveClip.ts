import { getErrorCode } from '@/domain/errors';
import type { Media } from '@/domain/records/log';
import { encodeTrackingPath } from '@/domain/tracking/trackingPath';
import { readVideoMetadata, type VideoMetadata } from '@/lib/import/readVideoMetadata';
import type { NewMedia } from '@/lib/localMedia/addMedia';
import { buildManualSegment } from '@/lib/playback/segmentEdits';
import type { AccountSession } from '@/lib/session/accountSession';
import type { FileStore } from '@/lib/session/deviceServices';
import { isLandscape, type Orientation } from '@/lib/tracking/orientation';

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

/** Returns null when the file is missing or unplayable. */
async function readPlayableVideo(fileStore: FileStore, uri: string): Promise<VideoMetadata | null> {
  try {
    return await readVideoMetadata(fileStore, uri);
  } catch (error) {
    if (['unreadableMedia', 'fileMissing'].includes(getErrorCode(error))) return null;
    throw error;
  }
}

/**
 * Returns the argument of `addMedia` for `clip`, or null when its file is missing or unplayable. The clip joins
 * `activityId` if that Activity belongs to the clip's skater.
 */
export async function prepareClip(
  { session, fileStore }: SaveContext,
  clip: CapturedClip,
  activityId: string | null,
): Promise<NewMedia | null> {
  const { recording, viewOrientation, skaterId } = clip;
  const video = await readPlayableVideo(fileStore, recording.uri);
  if (!video) return null;

  const { durationMs, width, height, frameRate } = video;
  // On iOS 16, expo-camera adopts the interface's orientation without an event, so the reported one can be stale.
  const isReportedOrientationValid = isLandscape(recording.orientation) === width > height;
  const fileOrientation = isReportedOrientationValid ? recording.orientation : viewOrientation;
  const samples = createVideoSamples(clip, durationMs, viewOrientation, fileOrientation);
  const activity = session.log.getState().activities.get(activityId ?? '');
  return {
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
  };
}

/** Creates an unlabelled segment for each mark of a saved clip. */
export async function saveMarks({ session }: SaveContext, timeline: ClipTimeline, media: Media): Promise<void> {
  for (const range of createMarkRanges(timeline, media.durationMs ?? 0)) {
    await session.createRecord('segments', buildManualSegment(media.id, range));
  }
}
