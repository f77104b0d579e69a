import { requireObjectKey } from '@/functions/src/storage/objectOwners';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { toStoragePath } from '@/functions/src/storage/storagePaths';

import { removeEntry } from './uploadLedger';
import { isUploadedByApp } from './uploadTargets';

/**
 * Deletes an object of any kind, cancels its upload and frees its bytes. It is idempotent. The ledger changes first,
 * so a failure can leave an orphaned object, which the sweep removes, but never a record that names a missing object.
 */
export async function deleteObject(objectStorage: ObjectStorage, accountId: string, key: string): Promise<void> {
  const entry = isUploadedByApp(requireObjectKey(key).kind) ? await removeEntry(accountId, key) : null;
  if (entry?.state === 'reserved') await objectStorage.abortMultipartUpload(entry);
  await objectStorage.deleteObject(toStoragePath(accountId, key));
}
