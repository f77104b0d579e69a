import type { Media } from '@/domain/records/log';

import { isRemovable } from './cleanup';
import type { LocalFile } from './localFileIndex';

/** The bytes of the originals on this device, by what may happen to them. */
export interface PhoneUsage {
  notBackedUpBytes: number;
  keptBytes: number;
  removableBytes: number;
}

export function computePhoneUsage(files: Iterable<LocalFile>): PhoneUsage {
  const usage: PhoneUsage = { notBackedUpBytes: 0, keptBytes: 0, removableBytes: 0 };
  for (const file of files) {
    if (isRemovable(file)) usage.removableBytes += file.media.bytes;
    else if (file.isUploaded) usage.keptBytes += file.media.bytes;
    else usage.notBackedUpBytes += file.media.bytes;
  }
  return usage;
}

/** Returns the `count` largest uploaded Media, largest first. */
export function listLargestMedia(mediaById: ReadonlyMap<string, Media>, count: number): Media[] {
  return [...mediaById.values()]
    .filter(({ uploadState }) => uploadState === 'uploaded')
    .sort((first, second) => second.bytes - first.bytes)
    .slice(0, count);
}
