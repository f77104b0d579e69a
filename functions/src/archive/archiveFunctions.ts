import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { z } from 'zod';

import { type ArchiveStatus, exportDataContract, getArchiveStatusContract } from '@/domain/api/account';
import { BRAND_NAME } from '@/domain/brand';
import { idSchema } from '@/domain/records/fields';
import { createSignedInCallable } from '@/functions/src/callable/createCallable';
import { DAY_SECONDS, MINUTE_SECONDS } from '@/functions/src/callable/rateLimits';
import type { FunctionDependencies } from '@/functions/src/dependencies';
import { withErrorLogging } from '@/functions/src/logging';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { toStoragePath } from '@/functions/src/storage/storagePaths';
import { enqueueTask, MAX_TASK_SECONDS } from '@/functions/src/tasks';

import { advanceArchive, isInProgress, listArchives, queueArchive } from './archiveRecords';

const LINK_LIFETIME_SECONDS = DAY_SECONDS;
const MAX_CONCURRENT_ARCHIVE_COUNT = 10;
const EXPORT_LIMIT = {
  maxCount: 5,
  windowSeconds: DAY_SECONDS,
  userMessage: 'You can prepare a download 5 times a day. Try again tomorrow.',
};

const taskPayloadSchema = z.object({ accountId: idSchema, archiveId: idSchema });

async function getArchiveStatus(objectStorage: ObjectStorage, accountId: string): Promise<ArchiveStatus> {
  const now = new Date();
  const [archive] = await listArchives(accountId);
  if (!archive || new Date(archive.expiresAt) <= now) return { state: 'none' };
  if (isInProgress(archive)) return { state: 'running', progressFraction: archive.progressFraction };
  if (archive.outputKey === null) return { state: 'failed' };

  const { bytes, createdAt, expiresAt } = archive;
  const url = await objectStorage.signDownloadUrl(toStoragePath(accountId, archive.outputKey), {
    expiresInSeconds: LINK_LIFETIME_SECONDS,
    fileName: `${BRAND_NAME}-${createdAt.split('T')[0]}.zip`,
  });
  const urlExpiresAt = min([addSeconds(now, LINK_LIFETIME_SECONDS), expiresAt]).toISOString();
  return { state: 'done', url, urlExpiresAt, bytes, createdAt, expiresAt };
}

async function startArchive(accountId: string): Promise<void> {
  const archiveId = await queueArchive(accountId);
  if (archiveId === null) return;
  try {
    await enqueueTask('buildArchive', { accountId, archiveId });
  } catch (error) {
    await advanceArchive(accountId, archiveId, 'queued', { state: 'failed' });
    throw error;
  }
}

export function createArchiveFunctions({ objectStorage }: FunctionDependencies): object {
  return {
    exportData: createSignedInCallable(exportDataContract, { rateLimit: EXPORT_LIMIT }, async (_request, account) => {
      await startArchive(account.id);
      return getArchiveStatus(objectStorage, account.id);
    }),

    getArchiveStatus: createSignedInCallable(
      getArchiveStatusContract,
      { rateLimit: { maxCount: 600, windowSeconds: 5 * MINUTE_SECONDS } },
      (_request, account) => getArchiveStatus(objectStorage, account.id),
    ),

    buildArchive: onTaskDispatched(
      {
        memory: '1GiB',
        cpu: 2,
        concurrency: 1,
        maxInstances: MAX_CONCURRENT_ARCHIVE_COUNT,
        timeoutSeconds: MAX_TASK_SECONDS,
        rateLimits: { maxConcurrentDispatches: MAX_CONCURRENT_ARCHIVE_COUNT },
        retryConfig: { maxAttempts: 3, minBackoffSeconds: 30 },
      },
      withErrorLogging('buildArchive', async ({ data }: { data: unknown }) => {
        const { accountId, archiveId } = taskPayloadSchema.parse(data);
        const { buildArchive } = await import('./buildArchive');
        await buildArchive(objectStorage, accountId, archiveId);
      }),
    ),
  };
}
