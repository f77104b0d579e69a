import type { RemoteLog, RemoteObserver } from '@/lib/sync/remoteLog';

import type { MemoryCollectionName, MemoryDatabase } from './memoryDatabase';

/** `assertAccess` throws when the device cannot reach the account. */
export function createMemoryRemoteLog(
  database: MemoryDatabase,
  accountId: string,
  assertAccess: () => void,
): RemoteLog {
  /** Calls `deliver` asynchronously: once at first, then after each burst of writes to the collection. */
  function subscribeToCollection(
    name: MemoryCollectionName,
    observer: RemoteObserver<never>,
    deliver: () => void,
  ): () => void {
    let isActive = true;
    let isScheduled = false;

    function scheduleDelivery(): void {
      if (isScheduled) return;
      isScheduled = true;
      void Promise.resolve().then(() => {
        isScheduled = false;
        if (!isActive) return;
        try {
          assertAccess();
          deliver();
        } catch (error) {
          isActive = false;
          observer.onError(error);
        }
      });
    }

    const unsubscribe = database.subscribe((changedName) => changedName === name && scheduleDelivery());
    scheduleDelivery();
    return () => {
      isActive = false;
      unsubscribe();
    };
  }

  return {
    async write(edit) {
      assertAccess();
      database.write(edit);
    },

    async readDocument(name, id) {
      assertAccess();
      return database.get(name, id) ?? null;
    },

    async pull(name, sinceMs) {
      assertAccess();
      return database.listChanges(name, sinceMs);
    },

    watch(name, sinceMs, observer) {
      const deliveredRecords = new Set<unknown>();
      return subscribeToCollection(name, observer, () => {
        const { documents, cursorMs } = database.listChanges(name, sinceMs);
        const newDocuments = documents.filter((document) => !deliveredRecords.has(document));
        newDocuments.forEach((document) => deliveredRecords.add(document));
        observer.onNext({ documents: newDocuments, cursorMs });
      });
    },

    watchAccount: (observer) =>
      subscribeToCollection('accounts', observer, () => observer.onNext(database.get('accounts', accountId) ?? null)),

    setNetworkEnabled: () => Promise.resolve(),
  };
}
