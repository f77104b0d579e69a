import { type ObjectKind, parseObjectKey } from '@/domain/objectKeys';

import type { ObjectStorage } from './objectStorage';

const PERMANENT_PREFIX = 'accounts/';
/** A lifecycle rule of the bucket deletes the objects below this prefix. */
const EXPIRING_PREFIX = 'expiring/';
const EXPIRING_KINDS: readonly ObjectKind[] = ['studioOutput', 'archive'];
const SERVER_URL_LIFETIME_SECONDS = 3600;

export interface ObjectAddress {
  accountId: string;
  key: string;
}

export function toStoragePath(accountId: string, key: string): string {
  const parsedKey = parseObjectKey(key);
  if (!parsedKey) throw new RangeError('key must be a result of buildObjectKey');
  return `${EXPIRING_KINDS.includes(parsedKey.kind) ? EXPIRING_PREFIX : PERMANENT_PREFIX}${accountId}/${key}`;
}

/** Returns null unless `path` is a result of `toStoragePath`. */
export function parseStoragePath(path: string): ObjectAddress | null {
  const [, accountId, ...keySegments] = path.split('/');
  const key = keySegments.join('/');
  if (!accountId || !parseObjectKey(key)) return null;
  return toStoragePath(accountId, key) === path ? { accountId, key } : null;
}

export function getAccountPrefixes(accountId: string): string[] {
  return [PERMANENT_PREFIX, EXPIRING_PREFIX].map((prefix) => `${prefix}${accountId}/`);
}

/** Signs a URL through which the server itself, for example ffmpeg, reads ranges of an object. */
export function signSourceUrl(objectStorage: ObjectStorage, accountId: string, key: string): Promise<string> {
  return objectStorage.signDownloadUrl(toStoragePath(accountId, key), {
    expiresInSeconds: SERVER_URL_LIFETIME_SECONDS,
  });
}
