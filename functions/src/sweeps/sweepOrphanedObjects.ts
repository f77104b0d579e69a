import { subHours } from 'date-fns/subHours';

import { AppError } from '@/domain/errors';
import { isAccountDeleted } from '@/functions/src/account/deleteAccount';
import { getAccountReference, getRootCollection } from '@/functions/src/database/references';
import { logError } from '@/functions/src/logging';
import { getOwnerReference, requireObjectKey } from '@/functions/src/storage/objectOwners';
import type { ObjectStorage, StoredObject } from '@/functions/src/storage/objectStorage';
import { type ObjectAddress, parseStoragePath } from '@/functions/src/storage/storagePaths';
import { deleteObject } from '@/functions/src/uploads/deleteObject';
import { findEntry } from '@/functions/src/uploads/uploadLedger';
import { isUploadedByApp } from '@/functions/src/uploads/uploadTargets';

/** A younger object may belong to an operation that has not committed yet. */
const MIN_ORPHAN_AGE_HOURS = 2;
const CONCURRENT_CHECK_COUNT = 50;

export interface OrphanSweepOptions {
  now: Date;
  /** Bounds the duration and the reads of one run. The next run continues where this one ended. */
  maxObjectCount: number;
  prefix?: string;
}

async function isOrphaned({ accountId, key }: ObjectAddress, storedBytes: number): Promise<boolean> {
  const hasOwner = (await getOwnerReference(accountId, key).get()).exists;
  const { kind } = requireObjectKey(key);
  if (!isUploadedByApp(kind)) return !hasOwner;

  const entry = await findEntry(accountId, key);
  if (entry?.state === 'reserved') return entry.bytes !== storedBytes;
  return !entry || !hasOwner;
}

/** To a project that is given another project's bucket, or whose database was emptied, every object looks orphaned. */
async function assertKnownAccount(accountId: string): Promise<void> {
  if ((await getAccountReference(accountId).get()).exists || (await isAccountDeleted(accountId))) return;
  throw new AppError('notFound', `S3_BUCKET holds objects of account ${accountId}, which this database does not know`);
}

async function deleteIfOrphaned(objectStorage: ObjectStorage, object: StoredObject, now: Date): Promise<void> {
  const address = parseStoragePath(object.path);
  if (!address || object.modifiedAt > subHours(now, MIN_ORPHAN_AGE_HOURS)) return;
  try {
    if (!(await isOrphaned(address, object.bytes))) return;
    await assertKnownAccount(address.accountId);
    await deleteObject(objectStorage, address.accountId, address.key);
  } catch (error) {
    logError('sweepOrphanedObjects', error, { objectPath: object.path });
  }
}

/** Deletes objects that no record or upload accounts for. It never touches a path that this server did not build. */
export async function sweepOrphanedObjects(
  objectStorage: ObjectStorage,
  { now, maxObjectCount, prefix = '' }: OrphanSweepOptions,
): Promise<void> {
  const cursorReference = getRootCollection('sweepCursors').doc(`objects-${encodeURIComponent(prefix)}`);
  const startAfterPath: string | undefined = (await cursorReference.get()).get('lastPath');

  let objectCount = 0;
  const pendingChecks: Promise<void>[] = [];
  for await (const object of objectStorage.listObjects(prefix, startAfterPath)) {
    pendingChecks.push(deleteIfOrphaned(objectStorage, object, now));
    objectCount += 1;
    const isLastOfRun = objectCount === maxObjectCount;
    if (pendingChecks.length === CONCURRENT_CHECK_COUNT || isLastOfRun) await Promise.all(pendingChecks.splice(0));
    if (isLastOfRun) {
      await cursorReference.set({ lastPath: object.path });
      return;
    }
  }
  await Promise.all(pendingChecks);
  await cursorReference.delete();
}
