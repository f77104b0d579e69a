import { AppError } from '@/domain/errors';
import { parseObjectKey } from '@/domain/objectKeys';
import { idSchema } from '@/domain/records/fields';
import type { SkaterProfile } from '@/domain/records/log';
import type { ExportSettings, MusicFile } from '@/domain/records/studio';
import { assertTotalDurationWithinLimit } from '@/domain/studio/limits';
import { createStudioClip, type StudioClip } from '@/domain/studio/studioClip';
import { findRecord, requireRecord } from '@/functions/src/database/records';

export interface ExportSources {
  skater: SkaterProfile;
  clips: (StudioClip & { objectKey: string })[];
  musicFile: MusicFile | null;
}

async function loadClip(
  accountId: string,
  clipId: string,
  clipNumber: number,
): Promise<ExportSources['clips'][number]> {
  const segment = await findRecord(accountId, 'segments', clipId);
  const media = await findRecord(accountId, 'media', segment?.mediaId ?? clipId);
  const activity = media && (await findRecord(accountId, 'activities', media.activityId));
  if (!activity || media.kind !== 'video') {
    throw new AppError('notFound', `segmentIds names no video: ${clipId}`, {
      userMessage: `Clip ${clipNumber} is no longer in your log. Make the video without it.`,
    });
  }
  if (media.objectKey === null) {
    throw new AppError('mediaNotUploaded', `media/${media.id} is not uploaded`, {
      userMessage: `Clip ${clipNumber} isn't backed up yet. Try again once it has uploaded.`,
    });
  }
  // The id of a built-in element or a combination is not always a valid document id.
  const customElementId = idSchema.safeParse(segment?.elementId).data;
  const customElement = customElementId && (await findRecord(accountId, 'elements', customElementId));
  const clip = createStudioClip(activity, media, segment, customElement ? [customElement] : []);
  return { ...clip, objectKey: media.objectKey };
}

async function loadMusicFile(accountId: string, musicKey: string): Promise<MusicFile> {
  const parsedKey = parseObjectKey(musicKey);
  const musicFile = parsedKey?.kind === 'music' ? await findRecord(accountId, 'musicFiles', parsedKey.recordId) : null;
  if (musicFile) return musicFile;
  throw new AppError('notFound', 'musicKey names no music file', {
    userMessage: 'That music has been deleted. Make the video with other music.',
  });
}

/** Resolves the ids in `settings` within the account only, and rejects what cannot be rendered. */
export async function loadExportSources(accountId: string, settings: ExportSettings): Promise<ExportSources> {
  const [skater, clips, musicFile] = await Promise.all([
    requireRecord(accountId, 'skaterProfiles', settings.skaterId),
    Promise.all(settings.segmentIds.map((clipId, index) => loadClip(accountId, clipId, index + 1))),
    settings.musicKey === null ? null : loadMusicFile(accountId, settings.musicKey),
  ]);
  assertTotalDurationWithinLimit(clips);
  return { skater, clips, musicFile };
}
