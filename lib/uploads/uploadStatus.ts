import type { StoreApi } from 'zustand/vanilla';

import type { ErrorCode } from '@/domain/errors';
import type { LocalFileState } from '@/lib/localMedia/localFileIndex';
import type { LogState } from '@/lib/log/logState';

/** What an original that is not being sent is waiting for. */
export type PendingReason = 'offline' | 'wifi' | 'queued' | 'otherDevice';

export type Transfer =
  { state: 'uploading'; sentBytes: number; totalBytes: number } | { state: 'failed'; code: ErrorCode; message: string };

export type UploadStatus = Transfer | { state: 'uploaded' } | { state: 'pending'; reason: PendingReason };

export interface UploadQueueState {
  /** The originals that are being sent or were refused, by Media id. */
  transfers: Readonly<Record<string, Transfer | undefined>>;
  pauseReason: 'offline' | 'wifi' | null;
}

interface UploadStores {
  log: StoreApi<LogState>;
  localFiles: StoreApi<LocalFileState>;
  uploads: StoreApi<UploadQueueState>;
}

/** One instance, so that the many rows that show it compare it by identity. */
const UPLOADED: UploadStatus = { state: 'uploaded' };

const STATES_BY_PRIORITY: readonly UploadStatus['state'][] = ['uploading', 'failed', 'pending'];

export function getUploadStatus({ log, localFiles, uploads }: UploadStores, mediaId: string): UploadStatus {
  const file = localFiles.getState().filesByMediaId.get(mediaId);
  if (log.getState().media.get(mediaId)?.uploadState === 'uploaded' || file?.isUploaded) return UPLOADED;
  if (!file) return { state: 'pending', reason: 'otherDevice' };
  const { transfers, pauseReason } = uploads.getState();
  return transfers[mediaId] ?? { state: 'pending', reason: pauseReason ?? 'queued' };
}

/** Returns the status that most needs showing. It is `uploaded` only when all of `mediaIds` are. */
export function getCombinedUploadStatus(stores: UploadStores, mediaIds: readonly string[]): UploadStatus {
  const statuses = mediaIds.map((mediaId) => getUploadStatus(stores, mediaId));
  const [status] = STATES_BY_PRIORITY.flatMap((state) => statuses.filter((candidate) => candidate.state === state));
  return status ?? UPLOADED;
}
