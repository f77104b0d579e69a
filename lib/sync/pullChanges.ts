import { AppError } from '@/domain/errors';

import type { PulledCollectionName, RemoteLog } from './remoteLog';
import { PULLED_COLLECTION_NAMES, type Replica } from './replica';

/** Server timestamps are not in commit order, so every pull starts this long before its cursor. */
export const PULL_OVERLAP_MS = 60_000;

function getPullStartMs(replica: Replica, name: PulledCollectionName): number {
  return Math.max(0, (replica.getCursorMs(name) ?? 0) - PULL_OVERLAP_MS);
}

export async function pullCollections(
  replica: Replica,
  remoteLog: RemoteLog,
  names: readonly PulledCollectionName[],
): Promise<void> {
  await Promise.all(
    names.map(async (name) => replica.applyChanges(name, await remoteLog.pull(name, getPullStartMs(replica, name)))),
  );
}

/**
 * Keeps `replica` current until `signal` aborts. Rejects, after unsubscribing, when a subscription or a write fails.
 * The first result of each subscription is that collection's pull, so a launch queries each collection once.
 */
export function watchChanges(replica: Replica, remoteLog: RemoteLog, signal: AbortSignal): Promise<void> {
  const unsubscribeFunctions: (() => void)[] = [];

  return new Promise<void>((resolve, reject) => {
    if (signal.aborted) return resolve();
    signal.addEventListener('abort', () => resolve());

    unsubscribeFunctions.push(
      remoteLog.watchAccount({
        onNext(document) {
          if (document === null) reject(new AppError('accountDeleted', 'The Account document does not exist'));
          else replica.applyAccount(document).catch(reject);
        },
        onError: reject,
      }),
    );
    for (const name of PULLED_COLLECTION_NAMES) {
      // After a failed write, a later batch must not move the cursor past the documents that were not stored.
      let earlierWrites = Promise.resolve();
      const unsubscribe = remoteLog.watch(name, getPullStartMs(replica, name), {
        onNext({ documents, cursorMs }) {
          const write = replica.applyChanges(name, { documents, cursorMs: null });
          earlierWrites = Promise.all([earlierWrites, write]).then(() =>
            replica.applyChanges(name, { documents: [], cursorMs }),
          );
          earlierWrites.catch(reject);
        },
        onError: reject,
      });
      unsubscribeFunctions.push(unsubscribe);
    }
  }).finally(() => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()));
}
