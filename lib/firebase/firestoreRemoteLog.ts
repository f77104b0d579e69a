import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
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

/** Bounds the size of one response, which the SDK buffers and indexes as a whole. */
export const PULL_PAGE_SIZE = 1_000;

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

/** A document that changes between two pages is in both, and only its later version is returned. */
async function readAllPages(changesQuery: Query): Promise<QueryDocumentSnapshot[]> {
  const firstPageQuery = query(changesQuery, orderBy('updatedAt'), limit(PULL_PAGE_SIZE));
  const snapshotsById = new Map<string, QueryDocumentSnapshot>();
  for (let pageQuery = firstPageQuery; ;) {
    const { docs } = await getDocsFromServer(pageQuery);
    for (const snapshot of docs) snapshotsById.set(snapshot.id, snapshot);
    if (docs.length < PULL_PAGE_SIZE) return [...snapshotsById.values()];
    pageQuery = query(firstPageQuery, startAfter(docs.findLast(({ metadata }) => !metadata.hasPendingWrites)));
  }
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
      convertRejection(`Pulling ${collectionName}`, async () =>
        readConfirmedChanges(await readAllPages(queryChanges(collectionName, sinceMs)), 0),
      ),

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
