import { millisecondsInHour } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode } from '@/domain/errors';
import type { Media } from '@/domain/records/log';
import { createRetryingWorker } from '@/lib/async/retryingWorker';
import { addMedia, type NewMedia } from '@/lib/localMedia/addMedia';
import { cleanUpLocalFiles, freePhoneSpace } from '@/lib/localMedia/cleanup';
import { deleteRecord, reconcileDeletedMedia } from '@/lib/localMedia/deletedMedia';
import { LocalFileIndex, type LocalFileState } from '@/lib/localMedia/localFileIndex';
import { MediaFiles } from '@/lib/localMedia/mediaFiles';
import { repairLocalFiles } from '@/lib/localMedia/repairLocalFiles';
import { createLogEditor, type LogEditor } from '@/lib/log/logEditor';
import type { LogCollectionName, LogState } from '@/lib/log/logState';
import { loadDrafts, type DraftStore } from '@/lib/settings/draftStore';
import { loadSettings, type SettingsStore } from '@/lib/settings/settingsStore';
import { AccountStorage } from '@/lib/sync/accountStorage';
import type { OutboxEntry } from '@/lib/sync/outbox';
import { discardRefusedEdit } from '@/lib/sync/refusedEdits';
import type { PulledCollectionName } from '@/lib/sync/remoteLog';
import { Replica, type UnreadableCounts } from '@/lib/sync/replica';
import { migrateStorage, MIGRATIONS } from '@/lib/sync/storageFormat';
import { SyncEngine, type SyncStatus } from '@/lib/sync/syncEngine';
import { UploadQueue } from '@/lib/uploads/uploadQueue';
import type { UploadQueueState } from '@/lib/uploads/uploadStatus';

import { eraseAccountData } from './eraseAccountData';
import type { SessionContext } from './sessionContext';
import type { SessionServices } from './sessionServices';

/** Everything that one signed-in account has on this device. Its functions may be destructured. */
export interface AccountSession extends LogEditor {
  accountId: string;
  log: StoreApi<LogState>;
  settings: SettingsStore;
  drafts: DraftStore;
  mediaFiles: MediaFiles;
  /** The thumbnails located so far, by Media id. With them, a recycled row shows its picture in its first render. */
  thumbnailUris: StoreApi<Readonly<Record<string, string | undefined>>>;
  localFiles: StoreApi<LocalFileState>;
  uploads: StoreApi<UploadQueueState>;
  outbox: StoreApi<{ entries: readonly OutboxEntry[] }>;
  syncStatus: StoreApi<SyncStatus>;
  unreadableCounts: StoreApi<UnreadableCounts>;

  /** Deletes a record with its descendants, and their files on this device. */
  deleteRecord(collection: LogCollectionName, id: string): Promise<void>;
  /** Saves a recorded or imported file, creates its records and queues its upload. It works offline. */
  addMedia(newMedia: NewMedia): Promise<Media>;
  /** Call it before a function that reads `recordIds`. Rejects when their edits cannot be sent now. */
  waitForOutbox(recordIds: readonly string[]): Promise<void>;
  /** Resolves once the log has the server's current records of `collections`, or of all. Rejects offline. */
  pull(collections?: readonly PulledCollectionName[]): Promise<void>;
  retryEdit(entry: OutboxEntry): Promise<void>;
  discardEdit(entry: OutboxEntry): Promise<void>;
  retryUpload(mediaId: string): void;
  /** Cancels the delay before the next attempt to sync. */
  reconnect(): void;
  /** Removes the uploaded originals that are not kept. Returns the bytes freed. */
  freePhoneSpace(): Promise<number>;
  /** Stops all work and keeps the data, unsent work included, for the account's next session. */
  close(): Promise<void>;
  /** Closes the session and deletes the account's data and files from this device. */
  erase(): Promise<void>;
}

/** Runs the cleanup now and every hour until the session closes. */
function startCleanup(context: SessionContext, index: LocalFileIndex): void {
  const { signal } = context;
  const worker = createRetryingWorker({ run: () => cleanUpLocalFiles(context, index, Date.now()), signal });
  const timer = setInterval(worker.schedule, millisecondsInHour);
  signal.addEventListener('abort', () => clearInterval(timer));
  worker.schedule();
}

/** Loads the account's data from the device, without waiting for the network, and starts sync and uploads. */
export async function openAccountSession(accountId: string, services: SessionServices): Promise<AccountSession> {
  const storage = new AccountStorage(services.keyValueStorage, accountId);
  await migrateStorage(storage, MIGRATIONS);

  const controller = new AbortController();
  const replica = new Replica(storage);
  const remoteLog = services.createRemoteLog(accountId);
  const context: SessionContext = { accountId, services, storage, replica, remoteLog, signal: controller.signal };
  const index = new LocalFileIndex(context);
  const [settings, drafts] = await Promise.all([
    loadSettings(storage),
    loadDrafts(storage),
    replica.load(),
    index.load(),
  ]);

  const mediaFiles = new MediaFiles(context, index);
  const syncEngine = new SyncEngine(context);
  const uploadQueue = new UploadQueue(context, index, mediaFiles, settings.store);
  replica.setBeforePurgeHandler(() => reconcileDeletedMedia(context, index));

  // On a full disk the repair fails and is repeated at the next launch. The log must open regardless.
  const repairErrorCode = await repairLocalFiles(context, index).then(() => null, getErrorCode);
  syncEngine.start();
  syncEngine.status.setState({ errorCode: repairErrorCode });
  uploadQueue.start();
  startCleanup(context, index);

  function closeSession(): Promise<void> {
    controller.abort();
    return storage.close();
  }

  return {
    ...createLogEditor(context),
    accountId,
    log: replica.log,
    settings,
    drafts,
    mediaFiles,
    thumbnailUris: createStore(() => ({})),
    localFiles: index.store,
    uploads: uploadQueue.store,
    outbox: replica.outbox.store,
    syncStatus: syncEngine.status,
    unreadableCounts: replica.unreadableCounts,
    deleteRecord: (collection, id) => deleteRecord(context, index, collection, id),
    addMedia: (newMedia) => addMedia(context, index, newMedia),
    waitForOutbox: (recordIds) => syncEngine.waitForOutbox(recordIds),
    pull: (collections) => syncEngine.pull(collections),
    retryEdit: (entry) => replica.outbox.update(entry, { refusalCode: null }),
    discardEdit: (entry) => discardRefusedEdit(replica, entry),
    retryUpload: (mediaId) => uploadQueue.retry(mediaId),
    reconnect: () => syncEngine.reconnect(),
    freePhoneSpace: () => freePhoneSpace(index),
    close: closeSession,
    async erase() {
      await closeSession();
      await eraseAccountData(accountId, services);
    },
  };
}
