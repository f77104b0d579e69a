import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError, getErrorCode, getUserMessage, type ErrorCode } from '@/domain/errors';
import { buildObjectKey } from '@/domain/objectKeys';
import { computeAvailableBytes } from '@/domain/quota';
import type { Account } from '@/domain/records/account';
import { createRetryingWorker, type RetryingWorker } from '@/lib/async/retryingWorker';
import type { LocalFile, LocalFileIndex } from '@/lib/localMedia/localFileIndex';
import type { MediaFiles } from '@/lib/localMedia/mediaFiles';
import type { SessionContext } from '@/lib/session/sessionContext';
import type { Settings } from '@/lib/settings/settingsStore';

import type { Transfer, UploadQueueState } from './uploadStatus';

const KEEP_AWAKE_TAG = 'uploads';

/** The errors that a repeated upload would meet again. Every other error is transient. */
const REFUSAL_CODES: readonly ErrorCode[] = [
  'quotaExceeded',
  'fileTooLarge',
  'fileMissing',
  'unreadableMedia',
  'invalidRequest',
  'limitExceeded',
];

interface UploadJob {
  kind: 'thumbnail' | 'original';
  key: string;
  file: LocalFile;
}

interface Refusal {
  code: ErrorCode;
  /** The Account when the refused attempt started. */
  account: Account | null;
}

/** Uploads one object at a time. The jobs are derived from the local file index, so they survive a restart. */
export class UploadQueue {
  readonly store = createStore<UploadQueueState>(() => ({ transfers: {}, pauseReason: null }));

  private readonly worker: RetryingWorker;
  private readonly refusalsByKey = new Map<string, Refusal>();
  private readonly failureCountsByKey = new Map<string, number>();
  private readonly sentThumbnailKeys = new Set<string>();
  private activeUpload: { mediaId: string; controller: AbortController } | undefined;

  constructor(
    private readonly context: SessionContext,
    private readonly index: LocalFileIndex,
    private readonly mediaFiles: MediaFiles,
    private readonly settings: StoreApi<Settings>,
  ) {
    this.worker = createRetryingWorker({ run: (resetBackoff) => this.runJobs(resetBackoff), signal: context.signal });
  }

  start(): void {
    const { replica, services, signal } = this.context;
    const unsubscribeFunctions = [
      services.networkMonitor,
      replica.log,
      replica.outbox.store,
      this.index.store,
      this.settings,
    ].map((source) => source.subscribe(() => this.handleChange()));
    signal.addEventListener('abort', () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.activeUpload?.controller.abort();
    });
    this.handleChange();
  }

  /** Tries a refused upload again, and cancels the backoff delay. */
  retry(mediaId: string): void {
    this.refusalsByKey.delete(buildObjectKey('original', mediaId));
    this.setTransfer(mediaId, undefined);
    this.worker.runNow();
  }

  private getPauseReason(): UploadQueueState['pauseReason'] {
    const { isOnline, isWifi } = this.context.services.networkMonitor.getState();
    if (!isOnline) return 'offline';
    return this.settings.getState().isWifiOnly && !isWifi ? 'wifi' : null;
  }

  private handleChange(): void {
    const pauseReason = this.getPauseReason();
    const isActiveMediaVisible = this.context.replica.log.getState().media.has(this.activeUpload?.mediaId ?? '');
    if (pauseReason !== null || !isActiveMediaVisible) this.activeUpload?.controller.abort();

    if (pauseReason === this.store.getState().pauseReason) return this.worker.schedule();
    this.store.setState({ pauseReason });
    this.worker.runNow();
  }

  /** A refusal for quota ends when the Account has changed and has room for the file. */
  private isRefused({ key, file }: UploadJob): boolean {
    const refusal = this.refusalsByKey.get(key);
    if (refusal?.code !== 'quotaExceeded') return refusal !== undefined;
    const { account } = this.context.replica.log.getState();
    return account === null || account === refusal.account || computeAvailableBytes(account) < file.media.bytes;
  }

  private listJobs(file: LocalFile): UploadJob[] {
    const { replica } = this.context;
    const mediaId = file.media.id;
    // The server accepts an upload only for a Media that it has.
    const storedMedia = replica.getSnapshotRecord('media', mediaId);
    if (!storedMedia || !replica.log.getState().media.has(mediaId)) return [];

    const jobs: UploadJob[] = [];
    const thumbnailKey = buildObjectKey('thumbnail', mediaId);
    if (storedMedia.thumbKey === null && !this.sentThumbnailKeys.has(thumbnailKey)) {
      jobs.push({ kind: 'thumbnail', key: thumbnailKey, file });
    }
    if (!file.isUploaded) jobs.push({ kind: 'original', key: buildObjectKey('original', mediaId), file });
    return jobs.filter((job) => !this.isRefused(job));
  }

  /** Returns the oldest of the jobs that have failed least often, so that one failing file does not block the rest. */
  private findNextJob(): UploadJob | undefined {
    if (this.getPauseReason() !== null || this.context.signal.aborted) return undefined;
    const countFailures = ({ key }: UploadJob): number => this.failureCountsByKey.get(key) ?? 0;
    return this.index
      .list()
      .flatMap((file) => this.listJobs(file))
      .sort(
        (first, second) =>
          countFailures(first) - countFailures(second) || first.file.lastUsedAtMs - second.file.lastUsedAtMs,
      )[0];
  }

  private async runJobs(resetBackoff: () => void): Promise<void> {
    if (!this.findNextJob()) return;
    const { keepAwake } = this.context.services;
    // Both calls reject on Android while the app has no foreground activity, which must not stop an upload.
    await Promise.allSettled([keepAwake.activate(KEEP_AWAKE_TAG)]);
    try {
      for (let job = this.findNextJob(); job; job = this.findNextJob()) {
        await this.runJob(job);
        resetBackoff();
      }
    } finally {
      await Promise.allSettled([keepAwake.deactivate(KEEP_AWAKE_TAG)]);
    }
  }

  /** Rejects on a transient error. */
  private async runJob(job: UploadJob): Promise<void> {
    const { kind, key, file } = job;
    const { account } = this.context.replica.log.getState();
    const controller = new AbortController();
    this.activeUpload = { mediaId: file.media.id, controller };
    this.refusalsByKey.delete(key);
    let finalTransfer: Transfer | undefined;
    try {
      if (kind === 'thumbnail') await this.uploadThumbnail(job, controller.signal);
      else await this.uploadOriginal(job, controller.signal);
    } catch (error) {
      if (controller.signal.aborted) return;
      const code = getErrorCode(error);
      if (!REFUSAL_CODES.includes(code)) {
        this.failureCountsByKey.set(key, (this.failureCountsByKey.get(key) ?? 0) + 1);
        throw error;
      }
      this.refusalsByKey.set(key, { code, account });
      finalTransfer = { state: 'failed', code, message: getUserMessage(error) };
    } finally {
      this.activeUpload = undefined;
      if (kind === 'original') this.setTransfer(file.media.id, finalTransfer);
    }
  }

  private async uploadThumbnail({ key, file }: UploadJob, signal: AbortSignal): Promise<void> {
    const { fileStore, mediaStore } = this.context.services;
    const uri = await this.mediaFiles.getThumbnailUri(file.media.id).catch((error: unknown) => {
      throw new AppError('unreadableMedia', `Creating the thumbnail of ${file.media.id} failed`, { cause: error });
    });
    const bytes = uri === null ? null : await fileStore.getSizeBytesAtUri(uri);
    if (uri === null || bytes === null) throw new AppError('fileMissing', `${file.media.id} has no thumbnail source`);
    await mediaStore.putObject(key, { uri, bytes }, () => undefined, signal);
    this.sentThumbnailKeys.add(key);
  }

  private async uploadOriginal({ key, file }: UploadJob, signal: AbortSignal): Promise<void> {
    const { id: mediaId, bytes } = file.media;
    if (this.context.replica.getSnapshotRecord('media', mediaId)?.uploadState !== 'uploaded') {
      const uri = await this.index.findUri(mediaId);
      if (uri === null) throw new AppError('fileMissing', `The file of ${mediaId} is missing`);
      const onProgress = (sentBytes: number): void =>
        this.setTransfer(mediaId, { state: 'uploading', sentBytes, totalBytes: bytes });
      await this.context.services.mediaStore.putObject(key, { uri, bytes }, onProgress, signal);
    }
    await this.index.update(mediaId, { isUploaded: true });
  }

  private setTransfer(mediaId: string, transfer: Transfer | undefined): void {
    this.store.setState(({ transfers }) => ({ transfers: { ...transfers, [mediaId]: transfer } }));
  }
}
