import { FieldValue, getFirestore, type Query, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { buildObjectKey } from '@/domain/objectKeys';
import { deleteArchive } from '@/functions/src/archive/archiveRecords';
import { iterateDocuments } from '@/functions/src/database/iterateDocuments';
import { withUpdatedAt } from '@/functions/src/database/records';
import { getOwnerAccountId, getRootCollection } from '@/functions/src/database/references';
import { purgeAccount } from '@/functions/src/deletion/purgeAccount';
import { logError } from '@/functions/src/logging';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { deleteObject } from '@/functions/src/uploads/deleteObject';
import { type LedgerEntry, removeEntry } from '@/functions/src/uploads/uploadLedger';

/** A document that fails is logged and left for the next run, so that it never blocks the others. */
async function sweepDocuments(
  query: Query,
  sweepDocument: (document: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  for await (const document of iterateDocuments(query)) {
    await sweepDocument(document).catch((error: unknown) =>
      logError('sweep', error, { documentPath: document.ref.path }),
    );
  }
}

function releaseAbandonedReservations(objectStorage: ObjectStorage, now: Date): Promise<void> {
  const isExpired = ({ expiresAt }: LedgerEntry): boolean => expiresAt !== null && expiresAt.toDate() <= now;

  return sweepDocuments(getFirestore().collectionGroup('uploads').where('expiresAt', '<=', now), async (document) => {
    const entry = await removeEntry(getOwnerAccountId(document.ref), document.get('key'), isExpired);
    if (entry) await objectStorage.abortMultipartUpload(entry);
  });
}

/** The record stays, so that the video can be rendered again. */
function deleteExpiredStudioOutput(objectStorage: ObjectStorage, now: Date): Promise<void> {
  const query = getFirestore().collectionGroup('studioExports').where('expiresAt', '<=', now.toISOString());
  return sweepDocuments(query, async ({ ref, updateTime }) => {
    // The precondition fails when a new render has started since the query.
    await ref.update(withUpdatedAt({ outputKey: null, expiresAt: null }), { lastUpdateTime: updateTime });
    await deleteObject(objectStorage, getOwnerAccountId(ref), buildObjectKey('studioOutput', ref.id));
  });
}

function deleteExpiredArchives(objectStorage: ObjectStorage, now: Date): Promise<void> {
  const query = getFirestore().collectionGroup('archives').where('expiresAt', '<=', now.toISOString());
  return sweepDocuments(query, (document) =>
    deleteArchive(objectStorage, getOwnerAccountId(document.ref), document.id),
  );
}

/** Finishes a purge that failed, and removes what a task that was still running wrote after the first purge. */
function finishAccountPurges(objectStorage: ObjectStorage, now: Date): Promise<void> {
  return sweepDocuments(getRootCollection('deletedAccounts').where('finalPurgeAt', '<=', now), async (marker) => {
    await purgeAccount(objectStorage, marker.id);
    await marker.ref.update({ finalPurgeAt: FieldValue.delete() });
  });
}

export async function sweepExpiredData(objectStorage: ObjectStorage, now: Date): Promise<void> {
  await finishAccountPurges(objectStorage, now);
  await releaseAbandonedReservations(objectStorage, now);
  await deleteExpiredStudioOutput(objectStorage, now);
  await deleteExpiredArchives(objectStorage, now);
}
