import { getUserMessage } from '@/domain/errors';
import type { Media } from '@/domain/records/log';
import type { AccountSession } from '@/lib/session/accountSession';
import type { FileStore } from '@/lib/session/deviceServices';

import { findDuplicateMedia } from './findDuplicateMedia';
import { inspectPickedMedia } from './inspectPickedMedia';
import type { PickedMedia } from './mediaPicker';

export interface ImportRequest {
  files: readonly PickedMedia[];
  skaterId: string;
  /** With it, every file joins that Activity. Without it, each day of filming gets a new one. */
  activityId?: string;
  onFileStart?: (fileIndex: number) => void;
}

export interface ImportFailure {
  fileName: string;
  message: string;
  /** Set when the file was skipped because the skater's log already has it. */
  existingMedia?: Media;
}

export interface ImportResult {
  importedMedia: Media[];
  failures: ImportFailure[];
}

const DUPLICATE_MESSAGE = "It's already in this skater's log.";

/** Imports each file on its own, so that one failure does not affect the others. */
export async function importMedia(
  session: AccountSession,
  fileStore: FileStore,
  { files, skaterId, activityId, onFileStart }: ImportRequest,
): Promise<ImportResult> {
  const result: ImportResult = { importedMedia: [], failures: [] };
  const activityIdsByDate = new Map<string, string>();

  /** Resolves to whether the file was moved into the log. */
  async function importFile(file: PickedMedia, fileName: string): Promise<boolean> {
    const { date, ...metadata } = await inspectPickedMedia(fileStore, file);
    const log = session.log.getState();
    const ownerId = log.activities.get(activityId ?? '')?.skaterId ?? skaterId;
    const existingMedia = await findDuplicateMedia(session, ownerId, metadata);
    if (existingMedia) {
      result.failures.push({ fileName, message: DUPLICATE_MESSAGE, existingMedia });
      return false;
    }

    const media = await session.addMedia({
      ...metadata,
      sourceUri: file.uri,
      skaterId,
      activityId: activityId ?? activityIdsByDate.get(date),
      activityDate: date,
    });
    activityIdsByDate.set(date, media.activityId);
    result.importedMedia.push(media);
    return true;
  }

  for (const [fileIndex, file] of files.entries()) {
    onFileStart?.(fileIndex);
    const fileName = file.fileName ?? `File ${fileIndex + 1}`;
    const isImported = await importFile(file, fileName).catch((error: unknown) => {
      result.failures.push({ fileName, message: getUserMessage(error) });
      return false;
    });
    // If the picker's copy cannot be deleted, the system purges it with the cache.
    if (!isImported) await Promise.allSettled([fileStore.deleteAtUri(file.uri)]);
  }
  return result;
}
