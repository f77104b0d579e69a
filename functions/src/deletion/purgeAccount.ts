import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getAccountReference } from '@/functions/src/database/references';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { getAccountPrefixes } from '@/functions/src/storage/storagePaths';

/** Removes the Auth user, objects, unfinished uploads and documents of a deleted account. Run it again to resume. */
export async function purgeAccount(objectStorage: ObjectStorage, accountId: string): Promise<void> {
  await getAuth()
    .deleteUser(accountId)
    .catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });

  for (const prefix of getAccountPrefixes(accountId)) {
    for await (const upload of objectStorage.listMultipartUploads(prefix)) {
      await objectStorage.abortMultipartUpload(upload);
    }
    for await (const { path } of objectStorage.listObjects(prefix)) await objectStorage.deleteObject(path);
  }

  await getFirestore().recursiveDelete(getAccountReference(accountId));
}
