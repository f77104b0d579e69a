import { getFirestore } from 'firebase-admin/firestore';

import type { ResponseOf } from '@/domain/api/callables';
import type { getDownloadUrlsContract } from '@/domain/api/uploads';
import { HOUR_SECONDS } from '@/functions/src/callable/rateLimits';
import { getOwnerReference, OBJECT_OWNERS, requireObjectKey } from '@/functions/src/storage/objectOwners';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { toStoragePath } from '@/functions/src/storage/storagePaths';

/** Longer than a practice, because the player's cache is keyed by URL. */
const DOWNLOAD_URL_LIFETIME_SECONDS = 6 * HOUR_SECONDS;

export async function getDownloadUrls(
  objectStorage: ObjectStorage,
  accountId: string,
  keys: string[],
): Promise<ResponseOf<typeof getDownloadUrlsContract>> {
  const owners = await getFirestore().getAll(...keys.map((key) => getOwnerReference(accountId, key)));
  const storedKeys = keys.filter(
    (key, index) => owners[index]?.get(OBJECT_OWNERS[requireObjectKey(key).kind].keyField) === key,
  );

  const urlsByKey: Record<string, string> = {};
  for (const key of storedKeys) {
    urlsByKey[key] = await objectStorage.signDownloadUrl(toStoragePath(accountId, key), {
      expiresInSeconds: DOWNLOAD_URL_LIFETIME_SECONDS,
    });
  }
  return { urlsByKey, expiresInMs: DOWNLOAD_URL_LIFETIME_SECONDS * 1000 };
}
