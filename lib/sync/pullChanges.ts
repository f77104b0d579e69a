import { AppError } from '@/domain/errors';

import type { PulledCollectionName, RemoteLog } from './remoteLog';
import { PULLED_COLLECTION_NAMES, type Replica } from './replica';

/** Server timestamps are not in commit order, so every pull starts this long before its cursor. */
export const PULL_OVERLAP_MS = 60_000;

type ErrorHandler = (error: unknown) => void;

function getPullStartMs(replica: Replica, name: PulledCollectionName): number {
  return Math.max(0, (replica.getCursorMs(name) ?? 0) - PULL_OVERLAP_MS);
}

/** Applies the collection's latest changes without waiting for its subscription. */
export async function pullCollection(
  replica: Replica,
  remoteLog: RemoteLog,
  name: PulledCollectionName,
): Promise<void> {
  await replica.applyRead(name, async () => (await remoteLog.pull(name, getPullStartMs(replica, name))).documents);
}

/** A subscription keeps its results in memory, so the first download uses a pull. */
async function downloadCollection(replica: Replica, remoteLog: RemoteLog, name: PulledCollectionName): Promise<void> {
  const changes = await remoteLog.pull(name, 0);
  // A reconnection starts another download. If that one has finished first, `changes` may be stale.
  if (replica.getCursorMs(name) === null) await replica.applyChanges(name, changes);
}

function watchAccount(replica: Replica, remoteLog: RemoteLog, onError: ErrorHandler): () => void {
  return remoteLog.watchAccount({
    onNext(document) {
      if (document === null) onError(new AppError('accountDeleted', 'The Account document does not exist'));
      else replica.applyAccount(document).catch(onError);
    },
    onError,
  });
}

function watchCollection(
  replica: Replica,
  remoteLog: RemoteLog,
  name: PulledCollectionName,
  onError: ErrorHandler,
): () => void {
  let earlierWrites = Promise.resolve();
  return remoteLog.watch(name, getPullStartMs(replica, name), {
    onNext({ documents, cursorMs }) {
      // The cursor is stored separately: after one failed write, no later batch may move it past the lost documents.
      const write = replica.applyChanges(name, { documents, cursorMs: null });
      earlierWrites = Promise.all([earlierWrites, write]).then(() =>
        replica.applyChanges(name, { documents: [], cursorMs }),
      );
      earlierWrites.catch(onError);
    },
    onError,
  });
}

/**
 * Keeps `replica` current until `signal` aborts. Rejects, after unsubscribing, when a subscription or a write fails.
 * The first result of each subscription is that collection's pull, so a launch queries each collection once.
 */
export async function watchChanges(replica: Replica, remoteLog: RemoteLog, signal: AbortSignal): Promise<void> {
  const unsubscribeFunctions: (() => void)[] = [];
  let isWatching = true;

  async function startCollection(name: PulledCollectionName, onError: ErrorHandler): Promise<void> {
    if (replica.getCursorMs(name) === null) await downloadCollection(replica, remoteLog, name);
    if (isWatching) unsubscribeFunctions.push(watchCollection(replica, remoteLog, name, onError));
  }

  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      unsubscribeFunctions.push(watchAccount(replica, remoteLog, reject));
      for (const name of PULLED_COLLECTION_NAMES) startCollection(name, reject).catch(reject);
    });
  } finally {
    isWatching = false;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }
}
