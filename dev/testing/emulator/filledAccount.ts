import { randomBytes } from 'node:crypto';

import { buildStudioExport } from '@/dev/testing/factories';
import { waitUntil } from '@/dev/testing/waitUntil';
import { type ArchiveStatus, exportDataContract, getArchiveStatusContract } from '@/domain/api/account';
import { requestCodeContract } from '@/domain/api/auth';
import { type CrashReport, reportCrashContract } from '@/domain/api/crashReports';
import { createUploadContract } from '@/domain/api/uploads';
import { buildObjectKey } from '@/domain/objectKeys';
import { queueArchive } from '@/functions/src/archive/archiveRecords';
import { buildArchive } from '@/functions/src/archive/buildArchive';
import { getRecordReference } from '@/functions/src/database/references';

import { putPendingVideo, putSampleRecords } from './sampleRecords';
import { createTestAccount, putRecord, removeRecord, type TestAccount } from './testAccount';
import { openStackObjectStorage, putObject } from './testServer';
import { uploadObject } from './testUploads';

export const FILE_CONTENTS = { video: randomBytes(200_000), music: randomBytes(3000), highlight: randomBytes(4000) };

export const SAMPLE_CRASH_REPORT: CrashReport = {
  errorName: 'TypeError',
  stackFrames: ['at renderRow (main.jsbundle:1:52310)'],
  isFatal: true,
  platform: 'ios',
  osVersion: '18.1',
  appVersion: '1.0.0',
  occurredAt: '2026-10-05T16:00:00.000Z',
};

/** Calls `exportData` and resolves to the status once the task has ended. */
export async function exportData(account: TestAccount): Promise<ArchiveStatus> {
  await account.call(exportDataContract, {});
  return waitUntil(async () => {
    const status = await account.call(getArchiveStatusContract, {});
    return status.state !== 'running' && status;
  });
}

/** Creates an account with a document in every collection, an object of every kind and an unfinished upload. */
export async function createFilledAccount(): Promise<TestAccount> {
  const account = await createTestAccount();
  const { media, musicFiles, programs, studioExports } = await putSampleRecords(account);

  await uploadObject(account, buildObjectKey('original', media.id), FILE_CONTENTS.video);
  await uploadObject(account, buildObjectKey('thumbnail', media.id), randomBytes(100));
  await uploadObject(account, musicFiles.objectKey, FILE_CONTENTS.music, musicFiles.name);
  await account.call(createUploadContract, { key: (await putPendingVideo(account)).key, bytes: 500 });

  const outputKey = buildObjectKey('studioOutput', studioExports.id);
  await putObject(account.id, outputKey, FILE_CONTENTS.highlight);
  await putRecord(account, 'studioExports', buildStudioExport({ ...studioExports, state: 'done', outputKey }));

  await getRecordReference(account.id, 'programFingerprints', programs.id).set({
    mediaId: media.id,
    musicFingerprint: randomBytes(100),
  });
  await removeRecord(account, 'segments', 'deleted-segment');
  await account.call(reportCrashContract, SAMPLE_CRASH_REPORT);
  await account.call(requestCodeContract, { email: account.email });
  const archiveId = await queueArchive(account.id);
  if (archiveId) await buildArchive(await openStackObjectStorage(), account.id, archiveId);
  return account;
}
