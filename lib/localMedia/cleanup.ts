import { millisecondsInDay } from 'date-fns/constants';

import type { SessionContext } from '@/lib/session/sessionContext';

import type { LocalFile, LocalFileIndex } from './localFileIndex';
import { getThumbnailDirectory, getTrackingPathDirectory, parseMediaId } from './mediaPaths';

export const LOCAL_RETENTION_DAYS = 7;

/** True for a file that the cloud also holds and that the user has not chosen to keep. */
export function isRemovable(file: LocalFile): boolean {
  return file.isUploaded && !file.isKept;
}

/** Removes every removable original. Returns the bytes freed. */
export function freePhoneSpace(index: LocalFileIndex): Promise<number> {
  return removeFiles(index, isRemovable);
}

async function removeFiles(index: LocalFileIndex, shouldRemove: (file: LocalFile) => boolean): Promise<number> {
  let freedBytes = 0;
  for (const { media } of index.list()) {
    // The entry is read again, because the user can open or keep a clip during the loop.
    const file = index.get(media.id);
    if (!file || !shouldRemove(file)) continue;
    await index.remove(media.id);
    freedBytes += media.bytes;
  }
  return freedBytes;
}

/** Removes the removable originals that were not used for 7 days, and the cached files of deleted Media. */
export async function cleanUpLocalFiles(context: SessionContext, index: LocalFileIndex, nowMs: number): Promise<void> {
  const { accountId, replica, services } = context;
  const cutoffMs = nowMs - LOCAL_RETENTION_DAYS * millisecondsInDay;
  await removeFiles(index, (file) => isRemovable(file) && file.lastUsedAtMs < cutoffMs);

  for (const directory of [getThumbnailDirectory(accountId), getTrackingPathDirectory(accountId)]) {
    for (const fileName of await services.fileStore.listFileNames(directory)) {
      const mediaId = parseMediaId(fileName);
      if (replica.hasTombstone(mediaId) && !index.get(mediaId))
        await services.fileStore.delete(`${directory}/${fileName}`);
    }
  }
}
