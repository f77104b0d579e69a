import { MEDIA_FILE_EXTENSIONS, type Media } from '@/domain/records/log';

export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

export function getOriginalDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/originals`;
}

export function getThumbnailDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/thumbnails`;
}

export function getTrackingPathDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/trackingPaths`;
}

/** Every file name starts with a Media id and a dot. */
export function parseMediaId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}

export function buildOriginalFileName(media: Media): string {
  return `${media.id}.${MEDIA_FILE_EXTENSIONS[media.contentType]}`;
}

export function getOriginalPath(accountId: string, fileName: string): string {
  return `${getOriginalDirectory(accountId)}/${fileName}`;
}

export function getThumbnailPath(accountId: string, mediaId: string): string {
  return `${getThumbnailDirectory(accountId)}/${mediaId}.jpg`;
}

export function getTrackingPathFilePath(accountId: string, media: Media): string {
  return `${getTrackingPathDirectory(accountId)}/${media.id}.${media.trackingPathRevision}.txt`;
}
