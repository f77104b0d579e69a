import { AppError } from '@/domain/errors';
import { buildObjectKey } from '@/domain/objectKeys';
import { logError } from '@/functions/src/logging';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { toStoragePath } from '@/functions/src/storage/storagePaths';

import { generateArchiveEntries } from './archiveEntries';
import { listArchiveFiles } from './archiveFiles';
import { advanceArchive, deleteArchive, listArchives } from './archiveRecords';
import { storeZip } from './storeZip';

const PROGRESS_INTERVAL_MS = 2000;

/** A task that was dispatched after its deadline can have a successor, which must stay. */
async function deleteEarlierArchives(
  objectStorage: ObjectStorage,
  accountId: string,
  archiveId: string,
): Promise<void> {
  const archives = await listArchives(accountId);
  const currentArchive = archives.find(({ id }) => id === archiveId);
  for (const { id, createdAt } of archives) {
    if (currentArchive && createdAt < currentArchive.createdAt) await deleteArchive(objectStorage, accountId, id);
  }
}

async function writeArchive(objectStorage: ObjectStorage, accountId: string, archiveId: string): Promise<void> {
  const files = await listArchiveFiles(accountId);
  const expectedBytes = files.reduce((sum, file) => sum + file.bytes, 1);
  const outputKey = buildObjectKey('archive', archiveId);
  let reportedAtMs = performance.now();

  async function reportProgress(writtenBytes: number): Promise<void> {
    if (performance.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
    reportedAtMs = performance.now();
    const progressFraction = Math.min(1, writtenBytes / expectedBytes);
    const isRunning = await advanceArchive(accountId, archiveId, 'running', { progressFraction });
    if (!isRunning) throw new AppError('notFound', `archive ${archiveId} was deleted`);
  }

  const entries = generateArchiveEntries(objectStorage, accountId, files);
  const bytes = await storeZip(objectStorage, toStoragePath(accountId, outputKey), entries, reportProgress);

  const changes = { state: 'done', progressFraction: 1, outputKey, bytes } as const;
  const isCommitted = await advanceArchive(accountId, archiveId, 'running', changes);
  if (!isCommitted) return deleteArchive(objectStorage, accountId, archiveId);
  // A failure here leaves this archive done, and the sweeps remove the earlier ones.
  await deleteEarlierArchives(objectStorage, accountId, archiveId);
}

/** Builds a queued archive, which replaces the earlier ones once it is stored. A duplicate dispatch does nothing. */
export async function buildArchive(objectStorage: ObjectStorage, accountId: string, archiveId: string): Promise<void> {
  const isClaimed = await advanceArchive(accountId, archiveId, 'queued', { state: 'running' });
  if (!isClaimed) return;

  try {
    await writeArchive(objectStorage, accountId, archiveId);
  } catch (error) {
    logError('buildArchive', error, { accountId, archiveId });
    await advanceArchive(accountId, archiveId, 'running', { state: 'failed' });
  }
}
