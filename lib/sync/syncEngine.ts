import { createStore } from 'zustand/vanilla';

import { getAccountStatusContract } from '@/domain/api/account';
import { AppError, getErrorCode, type ErrorCode } from '@/domain/errors';
import { createRetryingWorker, type RetryingWorker } from '@/lib/async/retryingWorker';
import type { SessionContext } from '@/lib/session/sessionContext';

import { listSendableEntries, type OutboxEntry } from './outbox';
import { pullCollection, watchChanges } from './pullChanges';
import type { PulledCollectionName } from './remoteLog';
import { PULLED_COLLECTION_NAMES } from './replica';
import { sendOutboxEntry } from './sendOutboxEntry';

export const OUTBOX_WAIT_TIMEOUT_MS = 30_000;

/** A deleted account and an expired token both cause these. */
const ACCESS_ERROR_CODES: readonly ErrorCode[] = ['unauthenticated', 'permissionDenied', 'accountDeleted'];

export interface SyncStatus {
  /** The transient error that is being retried, if any. */
  errorCode: ErrorCode | null;
  /** True only once `getAccountStatus` has said so. */
  isAccountDeleted: boolean;
}

/** While the device is online, replays the outbox and applies the server's changes. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({ errorCode: null, isAccountDeleted: false }));

  private readonly sender: RetryingWorker;
  private readonly receiver: RetryingWorker;
  private readonly accountChecker: RetryingWorker;
  private watchController = new AbortController();

  constructor(private readonly context: SessionContext) {
    const workerOptions = { signal: context.signal, onError: (error: unknown) => this.handleError(error) };
    this.sender = createRetryingWorker({ ...workerOptions, run: (resetBackoff) => this.sendEntries(resetBackoff) });
    this.receiver = createRetryingWorker({ ...workerOptions, run: () => this.receiveChanges() });
    this.accountChecker = createRetryingWorker({ ...workerOptions, run: () => this.checkAccountStatus() });
  }

  start(): void {
    const { replica, services, signal } = this.context;
    let wasOnline = this.isOnline();
    const unsubscribeFromOutbox = replica.outbox.store.subscribe(() => this.sender.schedule());
    const unsubscribeFromNetwork = services.networkMonitor.subscribe(() => {
      if (this.isOnline() === wasOnline) return;
      wasOnline = this.isOnline();
      this.reconnect();
    });
    signal.addEventListener('abort', () => {
      unsubscribeFromOutbox();
      unsubscribeFromNetwork();
      this.watchController.abort();
    });
    this.reconnect();
  }

  /** Cancels the backoff delays and subscribes again from the current cursors. */
  reconnect(): void {
    this.status.setState({ errorCode: null });
    this.watchController.abort();
    this.receiver.runNow();
    this.sender.runNow();
  }

  async pull(names: readonly PulledCollectionName[] = PULLED_COLLECTION_NAMES): Promise<void> {
    if (!this.isOnline()) throw new AppError('offline', 'Cannot pull while offline');
    this.sender.runNow();
    await Promise.all(names.map((name) => pullCollection(this.context.replica, this.context.remoteLog, name)));
  }

  /** Resolves once no edit of `recordIds` is queued. Rejects when one cannot be sent now. */
  waitForOutbox(recordIds: readonly string[]): Promise<void> {
    const { replica, services } = this.context;
    const cleanUpFunctions: (() => void)[] = [];

    return new Promise<void>((resolve, reject) => {
      const checkOutbox = (): void => {
        const awaitedEntries = replica.outbox.entries.filter(({ edit }) => recordIds.includes(edit.id));
        if (awaitedEntries.length === 0) return resolve();
        const error = this.findSendingError(awaitedEntries);
        if (error) reject(error);
      };
      const timer = setTimeout(
        () => reject(new AppError('timeout', `Edits were still queued after ${OUTBOX_WAIT_TIMEOUT_MS} ms`)),
        OUTBOX_WAIT_TIMEOUT_MS,
      );
      cleanUpFunctions.push(
        () => clearTimeout(timer),
        replica.outbox.store.subscribe(checkOutbox),
        services.networkMonitor.subscribe(checkOutbox),
      );
      checkOutbox();
      this.sender.runNow();
    }).finally(() => cleanUpFunctions.forEach((cleanUp) => cleanUp()));
  }

  private findSendingError(entries: readonly OutboxEntry[]): AppError | null {
    if (!this.isOnline()) return new AppError('offline', `${entries.length} edits are queued while offline`);
    const sendableEntries = new Set(listSendableEntries(this.context.replica.outbox.entries));
    if (entries.every((entry) => sendableEntries.has(entry))) return null;
    return new AppError('permissionDenied', 'An awaited edit was refused, or depends on one that was', {
      userMessage: "A change to this item couldn't be saved to the cloud. Review it in Sync issues.",
    });
  }

  private isOnline(): boolean {
    return this.context.services.networkMonitor.getState().isOnline;
  }

  private async sendEntries(resetBackoff: () => void): Promise<void> {
    const { replica, remoteLog, signal } = this.context;
    while (this.isOnline() && !signal.aborted) {
      const [entry] = listSendableEntries(replica.outbox.entries);
      if (!entry?.isPersisted) return;
      await sendOutboxEntry(replica, remoteLog, entry);
      resetBackoff();
      this.status.setState({ errorCode: null });
    }
  }

  private async receiveChanges(): Promise<void> {
    const { replica, remoteLog } = this.context;
    this.watchController = new AbortController();
    const { signal } = this.watchController;
    await remoteLog.setNetworkEnabled(this.isOnline());
    await replica.purgeDeletedRecords();
    if (!this.isOnline() || signal.aborted) return;

    if (replica.outbox.entries.length === 0) this.status.setState({ errorCode: null });
    await watchChanges(replica, remoteLog, signal);
  }

  private handleError(error: unknown): void {
    const errorCode = getErrorCode(error);
    this.status.setState({ errorCode });
    if (ACCESS_ERROR_CODES.includes(errorCode)) this.accountChecker.schedule();
  }

  private async checkAccountStatus(): Promise<void> {
    const { accountId, services } = this.context;
    const { isDeleted } = await services.callFunction(getAccountStatusContract, { accountId });
    this.status.setState({ isAccountDeleted: isDeleted });
  }
}
