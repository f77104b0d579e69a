import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { collectOutcomes } from '@/dev/testing/emulator/callFunction';
import { isStorageEmpty, listStorage, readUsage } from '@/dev/testing/emulator/inspectAccount';
import { putPendingVideo } from '@/dev/testing/emulator/sampleRecords';
import { createTestAccount, removeRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { openStackObjectStorage } from '@/dev/testing/emulator/testServer';
import { putPart, uploadObject } from '@/dev/testing/emulator/testUploads';
import { waitUntil } from '@/dev/testing/waitUntil';
import { completeUploadContract, createUploadContract, deleteObjectContract } from '@/domain/api/uploads';
import { requireAccount } from '@/functions/src/database/records';
import { cascadeDeletion } from '@/functions/src/deletion/cascadeDeletion';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';

import { completeUpload } from './completeUpload';
import { createUpload } from './createUpload';
import { deleteObject } from './deleteObject';

const CONTENT = randomBytes(1000);
const bytes = CONTENT.length;

let objectStorage: ObjectStorage;

beforeAll(async () => {
  objectStorage = await openStackObjectStorage();
});

/** Runs the handler in this process, because the Functions emulator queues requests that should overlap. */
async function startUpload(accountId: string, key: string, uploadBytes = bytes) {
  const request = { accountId, key, bytes: uploadBytes, fileName: null };
  return createUpload(objectStorage, await requireAccount(accountId), request);
}

async function createAccountWithVideo(quotaBytes: number): Promise<{ account: TestAccount; id: string; key: string }> {
  const account = await createTestAccount({ quotaBytes });
  return { account, ...(await putPendingVideo(account)) };
}

describe('admission', () => {
  test('admits an upload that fills the quota exactly, and reserves its bytes', async () => {
    const { account, key } = await createAccountWithVideo(bytes);

    await account.call(createUploadContract, { key, bytes });

    expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: bytes });
  });

  test('refuses an upload of one byte more before it starts', async () => {
    const { account, key } = await createAccountWithVideo(bytes - 1);

    await expect(account.call(createUploadContract, { key, bytes })).rejects.toMatchObject({
      code: 'quotaExceeded',
      userMessage: 'Storage full, free space or send feedback.',
    });
    expect(await isStorageEmpty(account.id)).toBe(true);
  });

  test('admits exactly 5 of 20 concurrent uploads when the quota holds 5', async () => {
    const account = await createTestAccount({ quotaBytes: 5 * bytes });
    const videos = await Promise.all(Array.from({ length: 20 }, () => putPendingVideo(account)));

    const outcomes = await collectOutcomes(videos.map(({ key }) => startUpload(account.id, key)));

    expect(outcomes.sort()).toEqual([...Array(5).fill('ok'), ...Array(15).fill('quotaExceeded')]);
    expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: 5 * bytes });
    expect((await listStorage(account.id)).uploads).toHaveLength(5);
  });

  test('reserves once for concurrent duplicates of one request', async () => {
    const { account, key } = await createAccountWithVideo(bytes);

    const outcomes = await collectOutcomes(Array.from({ length: 3 }, () => startUpload(account.id, key)));

    expect(outcomes).toEqual(['ok', 'ok', 'ok']);
    expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: bytes });
    expect((await listStorage(account.id)).uploads).toHaveLength(1);
  });
});

describe('no storage beyond the reservation', () => {
  test('refuses more bytes than were declared', async () => {
    const { account, key } = await createAccountWithVideo(10);
    const [part] = (await account.call(createUploadContract, { key, bytes: 10 })).missingParts;

    expect(await putPart({ ...part!, bytes }, CONTENT)).toBe(403);
    await expect(account.call(completeUploadContract, { key })).rejects.toMatchObject({ code: 'uploadIncomplete' });
  });

  test('refuses the URL of an upload that was declared again with a smaller size', async () => {
    const { account, key } = await createAccountWithVideo(bytes);
    const [part] = (await account.call(createUploadContract, { key, bytes })).missingParts;

    await account.call(createUploadContract, { key, bytes: 10 });

    expect(await putPart(part!, CONTENT)).toBe(404);
    expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: 10 });
  });

  test('refuses the URL of a cancelled upload', async () => {
    const { account, key } = await createAccountWithVideo(bytes);
    const [part] = (await account.call(createUploadContract, { key, bytes })).missingParts;

    await account.call(deleteObjectContract, { key });

    expect(await putPart(part!, CONTENT)).toBe(404);
    expect(await isStorageEmpty(account.id)).toBe(true);
  });

  test('refuses the URL of a completed upload after its clip is deleted', async () => {
    const { account, id, key } = await createAccountWithVideo(bytes);
    const [part] = (await account.call(createUploadContract, { key, bytes })).missingParts;
    await uploadObject(account, key, CONTENT);

    await removeRecord(account, 'media', id);
    await waitUntil(() => isStorageEmpty(account.id));

    expect(await putPart(part!, CONTENT)).toBe(404);
    expect(await isStorageEmpty(account.id)).toBe(true);
  });
});

describe('usedBytes', () => {
  const SEQUENCE_COUNT = Number(process.env.QUOTA_SEQUENCE_COUNT ?? 8);
  const SEQUENCE_TIMEOUT_MS = 30_000;
  const EXPECTED_OUTCOMES = ['ok', 'quotaExceeded', 'uploadIncomplete', 'notFound'];

  async function sendParts(accountId: string, key: string, uploadBytes: number): Promise<void> {
    for (const part of (await startUpload(accountId, key, uploadBytes)).missingParts) await putPart(part, CONTENT);
  }

  type Video = { id: string; key: string };
  const ACTIONS: Record<string, (accountId: string, video: Video, uploadBytes: number) => Promise<unknown>> = {
    start: (accountId, { key }, uploadBytes) => startUpload(accountId, key, uploadBytes),
    send: (accountId, { key }, uploadBytes) => sendParts(accountId, key, uploadBytes),
    complete: (accountId, { key }) => completeUpload(objectStorage, accountId, key),
    upload: (accountId, { key }, uploadBytes) =>
      sendParts(accountId, key, uploadBytes).then(() => completeUpload(objectStorage, accountId, key)),
    cancel: (accountId, { key }) => deleteObject(objectStorage, accountId, key),
    deleteClip: (accountId, { id }) => cascadeDeletion(objectStorage, accountId, { id, collection: 'media' }),
  };
  const stepArbitrary = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'upload', 'upload'),
    videoIndex: fc.nat(3),
    uploadBytes: fc.constantFrom(400, bytes),
    repeatCount: fc.constantFrom(1, 1, 2),
  });

  test(
    'equals the stored bytes after every step of a random mix of retries, cancellations and deletions',
    async () => {
      const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 12, maxLength: 12 }), async (steps) => {
        const account = await createTestAccount({ quotaBytes: 2.5 * bytes });
        const videos = await Promise.all(Array.from({ length: 4 }, () => putPendingVideo(account)));

        for (const { action, videoIndex, uploadBytes, repeatCount } of steps) {
          for (let repeatIndex = 0; repeatIndex < repeatCount; repeatIndex += 1) {
            const [outcome] = await collectOutcomes([ACTIONS[action]!(account.id, videos[videoIndex]!, uploadBytes)]);
            expect(EXPECTED_OUTCOMES).toContain(outcome);
          }
          const { objects } = await listStorage(account.id);
          expect((await readUsage(account.id)).usedBytes).toBe(objects.reduce((sum, object) => sum + object.bytes, 0));
        }

        for (const { key } of videos) await deleteObject(objectStorage, account.id, key);
        expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: 0 });
        expect(await isStorageEmpty(account.id)).toBe(true);
      });

      await fc.assert(property, { seed: 1, numRuns: SEQUENCE_COUNT, endOnFailure: true });
    },
    SEQUENCE_COUNT * SEQUENCE_TIMEOUT_MS,
  );

  test('counts concurrent completions of one upload once', async () => {
    const { account, key } = await createAccountWithVideo(bytes);
    await sendParts(account.id, key, bytes);

    await Promise.all([1, 2, 3].map(() => completeUpload(objectStorage, account.id, key)));

    expect(await readUsage(account.id)).toEqual({ usedBytes: bytes, reservedBytes: 0 });
  });

  test('is zero when a deletion overlaps the completion', async () => {
    const { account, id, key } = await createAccountWithVideo(bytes);
    await sendParts(account.id, key, bytes);

    await collectOutcomes([
      completeUpload(objectStorage, account.id, key),
      cascadeDeletion(objectStorage, account.id, { id, collection: 'media' }),
    ]);

    expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: 0 });
  });
});
