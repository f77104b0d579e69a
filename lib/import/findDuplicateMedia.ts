import type { Media } from '@/domain/records/log';
import type { AccountSession } from '@/lib/session/accountSession';

type FileProperties = Pick<Media, 'bytes' | 'durationMs' | 'width' | 'height' | 'capturedAt' | 'fileName'>;

function isSameFile(first: FileProperties, second: FileProperties): boolean {
  return (
    first.bytes === second.bytes &&
    first.durationMs === second.durationMs &&
    first.width === second.width &&
    first.height === second.height &&
    (first.capturedAt === second.capturedAt || (first.fileName !== null && first.fileName === second.fileName))
  );
}

/**
 * Returns the Media of `skaterId` that holds the same file. A Media whose file is neither in the cloud nor on this device
 * does not count, because importing it again is the way to restore it.
 */
export async function findDuplicateMedia(
  session: AccountSession,
  skaterId: string,
  file: FileProperties,
): Promise<Media | undefined> {
  const log = session.log.getState();
  for (const media of log.media.values()) {
    if (!isSameFile(media, file) || log.activities.get(media.activityId)?.skaterId !== skaterId) continue;
    if (media.uploadState === 'uploaded' || (await session.mediaFiles.hasLocalOriginal(media.id))) return media;
  }
  return undefined;
}
