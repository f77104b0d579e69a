import { getUserMessage } from '@/domain/errors';
import type { Media } from '@/domain/records/log';
import type { AccountSession } from '@/lib/session/accountSession';
import type { FileStore } from '@/lib/session/deviceServices';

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
}

export interface ImportResult {
  importedMedia: Media[];
  failures: ImportFailure[];
}

/** Imports each file on its own, so that one failure does not affect the others. */
export async function importMedia(
  session: AccountSession,
  fileStore: FileStore,
  { files, skaterId, activityId, onFileStart }: ImportRequest,
): Promise<ImportResult> {
  const result: ImportResult = { importedMedia: [], failures: [] };
  const activityIdsByDate = new Map<string, string>();

  async function importFile(file: PickedMedia): Promise<Media> {
    const { date, ...metadata } = await inspectPickedMedia(fileStore, file);
    const targetActivityId = activityId ?? activityIdsByDate.get(date);
    const media = await session.addMedia({
      ...metadata,
      sourceUri: file.uri,
      skaterId,
      activityId: targetActivityId,
      activityDate: date,
    });
    activityIdsByDate.set(date, media.activityId);
    return media;
  }

  for (const [fileIndex, file] of files.entries()) {
    onFileStart?.(fileIndex);
    try {
      result.importedMedia.push(await importFile(file));
    } catch (error) {
      result.failures.push({ fileName: file.fileName ?? `File ${fileIndex + 1}`, message: getUserMessage(error) });
      // The picker's copy is useless now. If it cannot be deleted, the system purges it with the cache.
      await Promise.allSettled([fileStore.deleteAtUri(file.uri)]);
    }
  }
  return result;
}
