import { toCalendarDate } from '@/domain/calendarDates';
import { AppError } from '@/domain/errors';
import { trackingPathSchema, type Activity, type Media } from '@/domain/records/log';
import { buildCreateEdit, type Edit } from '@/lib/log/edits';
import { buildRecord } from '@/lib/log/logEditor';
import { selectSkaters } from '@/lib/log/selectors';
import type { SessionContext } from '@/lib/session/sessionContext';
import { convertStorageError } from '@/lib/sync/storageErrors';

import type { LocalFile, LocalFileIndex } from './localFileIndex';
import { buildOriginalFileName, getTrackingPathFilePath } from './mediaPaths';

const FALLBACK_SKATER_NAME = 'Skater';

export type MediaMetadata = Pick<
  Media,
  'kind' | 'contentType' | 'fileName' | 'durationMs' | 'width' | 'height' | 'frameRate' | 'capturedAt'
>;

export interface NewMedia extends MediaMetadata {
  /** A camera or picker file. It is moved, and stays at this URI when the move fails. */
  sourceUri: string;
  skaterId: string;
  /** Without it, or when that Activity has been deleted, a new Activity is created. */
  activityId?: string | null;
  /** The date of a new Activity. Defaults to the date of `capturedAt` in the device's time zone. */
  activityDate?: string;
  encodedTrackingPath?: string | null;
}

export function getCaptureDate({ capturedAt }: Pick<Media, 'capturedAt'>): string {
  return toCalendarDate(new Date(capturedAt));
}

/** Returns a new Activity and the edits that create it. If `skaterId` was deleted, it belongs to another skater. */
export function planActivity(
  context: SessionContext,
  fields: { skaterId: string | null; date: string; title: string },
): { activity: Activity; edits: Edit[] } {
  const log = context.replica.log.getState();
  const existingSkater = log.skaterProfiles.get(fields.skaterId ?? '') ?? selectSkaters(log)[0];
  const skater =
    existingSkater ??
    buildRecord(context, 'skaterProfiles', { accountId: context.accountId, name: FALLBACK_SKATER_NAME });
  const activity = buildRecord(context, 'activities', { ...fields, skaterId: skater.id, notes: '' });
  const skaterEdits = existingSkater ? [] : [buildCreateEdit('skaterProfiles', skater)];
  return { activity, edits: [...skaterEdits, buildCreateEdit('activities', activity)] };
}

/** Returns a new pending Media and the edits that create it, after caching its tracking path. */
export async function planMedia(
  context: SessionContext,
  fields: MediaMetadata & Pick<Media, 'activityId' | 'bytes'>,
  encodedSamples: string | null,
): Promise<{ media: Media; edits: Edit[] }> {
  const { accountId, services } = context;
  const media = buildRecord(context, 'media', {
    ...fields,
    trackingPathRevision: encodedSamples === null ? null : services.createId(),
    uploadState: 'pending',
    objectKey: null,
    thumbKey: null,
  });
  const edits = [buildCreateEdit('media', media)];
  if (encodedSamples !== null) {
    const path = trackingPathSchema.parse({ id: media.id, createdAt: media.createdAt, source: 'tap', encodedSamples });
    await services.fileStore.writeText(getTrackingPathFilePath(accountId, media), encodedSamples);
    edits.push(buildCreateEdit('trackingPaths', path));
  }
  return { media, edits };
}

async function planLocalFile(context: SessionContext, newMedia: NewMedia): Promise<LocalFile> {
  const { sourceUri, skaterId, activityId, activityDate, encodedTrackingPath = null, ...metadata } = newMedia;
  const bytes = await context.services.fileStore.getSizeBytesAtUri(sourceUri);
  if (bytes === null) throw new AppError('fileMissing', 'No file exists at sourceUri');
  if (bytes === 0) throw new AppError('unreadableMedia', 'The file at sourceUri is empty');

  const existingActivity = context.replica.log.getState().activities.get(activityId ?? '');
  const { activity, edits: activityEdits } = existingActivity
    ? { activity: existingActivity, edits: [] }
    : planActivity(context, { skaterId, date: activityDate ?? getCaptureDate(metadata), title: '' });
  const { media, edits } = await planMedia(
    context,
    { ...metadata, activityId: activity.id, bytes },
    encodedTrackingPath,
  );

  return {
    fileName: buildOriginalFileName(media),
    media,
    skaterId: activity.skaterId,
    isUploaded: false,
    isKept: false,
    lastUsedAtMs: Date.now(),
    pendingEdits: [...activityEdits, ...edits],
  };
}

/** The file of each `addMedia` call that failed after the move. */
const movedFiles = new WeakMap<NewMedia, LocalFile>();

/**
 * Saves a clip in three steps: its index entry, the move out of the cache, then its records. After an interruption the
 * file is either still at `sourceUri`, or `repairLocalFiles` creates its records at the next launch. After a rejection,
 * a call with the same `newMedia` object continues the save.
 */
export async function addMedia(context: SessionContext, index: LocalFileIndex, newMedia: NewMedia): Promise<Media> {
  try {
    let file = movedFiles.get(newMedia);
    if (!file) {
      file = await planLocalFile(context, newMedia);
      await index.add(file);
      await context.services.fileStore.moveIn(newMedia.sourceUri, index.getPath(file));
      movedFiles.set(newMedia, file);
    }
    await index.submitPendingEdits(file.media.id);
    movedFiles.delete(newMedia);
    return file.media;
  } catch (error) {
    throw convertStorageError(error, 'Saving a media file');
  }
}
