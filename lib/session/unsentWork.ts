import type { Media } from '@/domain/records/log';
import { listRefusedEntries } from '@/lib/sync/refusedEdits';

import type { AccountSession } from './accountSession';

export interface UnsentWork {
  /** The videos and photos that are not backed up. */
  clipCount: number;
  clipBytes: number;
  /** The edits in the outbox, refused ones included. */
  editCount: number;
  /** What the Sync issues screen asks the user to look at: refused edits, failed uploads and unreadable values. */
  issueCount: number;
}

export function listUnsentMedia({ log, localFiles }: AccountSession): Media[] {
  return [...localFiles.getState().filesByMediaId.values()].flatMap((file) => {
    const media = log.getState().media.get(file.media.id);
    return media?.uploadState === 'pending' && !file.isUploaded ? [media] : [];
  });
}

export function listFailedUploads(session: AccountSession): Media[] {
  const { transfers } = session.uploads.getState();
  return listUnsentMedia(session).filter(({ id }) => transfers[id]?.state === 'failed');
}

export function summarizeUnsentWork(session: AccountSession): UnsentWork {
  const unsentMedia = listUnsentMedia(session);
  const { entries } = session.outbox.getState();
  const unreadableKindCount = Object.values(session.unreadableCounts.getState()).filter((count) => count > 0).length;
  return {
    clipCount: unsentMedia.length,
    clipBytes: unsentMedia.reduce((totalBytes, { bytes }) => totalBytes + bytes, 0),
    editCount: entries.length,
    issueCount: listRefusedEntries(entries).length + listFailedUploads(session).length + unreadableKindCount,
  };
}
