import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  updateDoc,
  where,
  writeBatch,
  type DocumentReference,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { Edit } from '@/lib/log/edits';
import type { RemoteChanges, RemoteLog } from '@/lib/sync/remoteLog';

import { convertFirebaseError } from './firebaseErrors';

async function convertRejection<Result>(operation: string, task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    throw convertFirebaseError(error, operation);
  }
}

/** Skips the SDK's local view of unconfirmed writes. The outbox reads each such document again after its write. */
function readConfirmedChanges(
  snapshots: readonly QueryDocumentSnapshot[],
  previousCursorMs: number,
): RemoteChanges & { cursorMs: number } {
  const documents = snapshots.filter(({ metadata }) => !metadata.hasPendingWrites).map((snapshot) => snapshot.data());
  const cursorMs = documents.reduce<number>(
    (newestMs, { updatedAt }) => Math.max(newestMs, (updatedAt as Timestamp).toMillis()),
    previousCursorMs,
  );
  return { documents, cursorMs };
}

export function createFirestoreRemoteLog(firestore: Firestore, accountId: string): RemoteLog {
  const accountReference = doc(firestore, 'accounts', accountId);

  function getReference(collectionName: string, id: string): DocumentReference {
    return doc(accountReference, collectionName, id);
  }

  function queryChanges(collectionName: string, sinceMs: number): Query {
    return query(collection(accountReference, collectionName), where('updatedAt', '>=', Timestamp.fromMillis(sinceMs)));
  }

  function writeEdit({ kind, collection: collectionName, id, fields }: Edit): Promise<void> {
    const reference = getReference(collectionName, id);
    const updatedAt = serverTimestamp();
    switch (kind) {
      case 'create':
        // The SDK resends a plain `setDoc` after a lost response, which would overwrite another device's later edits.
        return runTransaction(
          firestore,
          async (transaction) => {
            if (!(await transaction.get(reference)).exists()) transaction.set(reference, { ...fields, updatedAt });
          },
          { maxAttempts: 1 },
        );
      case 'update':
        return updateDoc(reference, { ...fields, updatedAt });
      case 'delete':
        return writeBatch(firestore)
          .set(getReference('tombstones', id), { id, collection: collectionName, updatedAt })
          .delete(reference)
          .commit();
    }
  }

  return {
    write: (edit) => convertRejection(`The ${edit.kind} of ${edit.collection}/${edit.id}`, () => writeEdit(edit)),

    readDocument: (collectionName, id) =>
      convertRejection(`Reading ${collectionName}/${id}`, async () => {
        const snapshot = await getDocFromServer(getReference(collectionName, id));
        return snapshot.data() ?? null;
      }),

    pull: (collectionName, sinceMs) =>
      convertRejection(`Pulling ${collectionName}`, async () => {
        const snapshot = await getDocsFromServer(queryChanges(collectionName, sinceMs));
        return readConfirmedChanges(snapshot.docs, 0);
      }),

    watch(collectionName, sinceMs, observer) {
      let newestMs = 0;
      return onSnapshot(
        queryChanges(collectionName, sinceMs),
        { includeMetadataChanges: true },
        (snapshot) => {
          const changes = snapshot
            .docChanges({ includeMetadataChanges: true })
            .filter(({ type }) => type !== 'removed');
          const { documents, cursorMs } = readConfirmedChanges(
            changes.map((change) => change.doc),
            newestMs,
          );
          newestMs = cursorMs;
          observer.onNext({ documents, cursorMs: snapshot.metadata.fromCache ? null : cursorMs });
        },
        (error) => observer.onError(convertFirebaseError(error, `Watching ${collectionName}`)),
      );
    },

    watchAccount: (observer) =>
      onSnapshot(
        accountReference,
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache) observer.onNext(snapshot.data() ?? null);
        },
        (error) => observer.onError(convertFirebaseError(error, 'Watching the account')),
      ),

    setNetworkEnabled: (isEnabled) => (isEnabled ? enableNetwork(firestore) : disableNetwork(firestore)),
  };
}
