import { computeAvailableBytes } from '@/domain/quota';
import type { Media } from '@/domain/records/log';
import type { AccountSession } from '@/lib/session/accountSession';
import { listFailedUploads } from '@/lib/session/unsentWork';

export interface QuotaShortage {
  /** The videos and photos whose upload the quota refused. */
  clipCount: number;
  /** What has to be freed for all of them to upload. */
  missingBytes: number;
}

export function sumBytes(mediaList: readonly Media[]): number {
  return mediaList.reduce((totalBytes, { bytes }) => totalBytes + bytes, 0);
}

export function listQuotaRefusedMedia(session: AccountSession): Media[] {
  const { transfers } = session.uploads.getState();
  return listFailedUploads(session).filter(({ id }) => {
    const transfer = transfers[id];
    return transfer?.state === 'failed' && transfer.code === 'quotaExceeded';
  });
}

/** Returns null when no upload is waiting for quota. */
export function computeQuotaShortage(session: AccountSession): QuotaShortage | null {
  const { account } = session.log.getState();
  const refusedMedia = listQuotaRefusedMedia(session);
  if (!account || refusedMedia.length === 0) return null;
  const missingBytes = Math.max(0, sumBytes(refusedMedia) - computeAvailableBytes(account));
  return { clipCount: refusedMedia.length, missingBytes };
}
