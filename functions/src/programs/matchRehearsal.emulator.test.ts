import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestAccount, putRecord, removeRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { uploadObject } from '@/dev/testing/emulator/testUploads';
import { buildProgram, buildRehearsal, buildVideo, TEST_PROGRAM_ID } from '@/dev/testing/factories';
import { createTestDirectory } from '@/dev/testing/generatedMedia';
import { generateMelody, writeVideoWithSound, type MelodyOptions } from '@/dev/testing/generatedMusic';
import { waitUntil } from '@/dev/testing/waitUntil';
import { matchRehearsalContract } from '@/domain/api/programs';
import { buildObjectKey } from '@/domain/objectKeys';
import type { Rehearsal } from '@/domain/records/programs';
import { findRecord, withUpdatedAt } from '@/functions/src/database/records';
import { getRecordReference } from '@/functions/src/database/references';

import { getFingerprintReference } from './referenceMusic';

const REHEARSAL_ID = 'rehearsal-1';
const directory = createTestDirectory();
/** The keys are media ids. */
const videos = { reference: Buffer.of(), lateReference: Buffer.of(), run: Buffer.of(), damaged: Buffer.alloc(100) };
type VideoId = keyof typeof videos;

async function generateVideo(id: VideoId, options: MelodyOptions): Promise<void> {
  videos[id] = readFileSync(await writeVideoWithSound(join(directory, `${id}.mp4`), generateMelody(options)));
}

beforeAll(async () => {
  await generateVideo('reference', { durationSeconds: 12 });
  await generateVideo('lateReference', { startSeconds: -1, durationSeconds: 12 });
  await generateVideo('run', { startSeconds: -3, durationSeconds: 12 });
});

/** Creates a program on the reference video. No video is uploaded yet. */
async function createAccountWithProgram(): Promise<TestAccount> {
  const account = await createTestAccount();
  for (const [id, content] of Object.entries(videos)) {
    await putRecord(account, 'media', buildVideo({ id, bytes: content.length, uploadState: 'pending' }));
  }
  await putRecord(account, 'programs', buildProgram({ id: TEST_PROGRAM_ID, referenceMediaId: 'reference' }));
  return account;
}

async function uploadVideos(account: TestAccount, ...ids: VideoId[]): Promise<void> {
  for (const id of ids) await uploadObject(account, buildObjectKey('original', id), videos[id]);
}

function addRehearsal(account: TestAccount, overrides: Partial<Rehearsal> = {}): Promise<Rehearsal> {
  return putRecord(account, 'rehearsals', buildRehearsal({ id: REHEARSAL_ID, mediaId: 'run', ...overrides }));
}

function waitForRehearsal(
  account: TestAccount,
  isExpected = (rehearsal: Rehearsal) => rehearsal.state !== 'queued',
): Promise<Rehearsal> {
  return waitUntil(async () => {
    const rehearsal = await findRecord(account.id, 'rehearsals', REHEARSAL_ID);
    return rehearsal !== null && isExpected(rehearsal) && rehearsal;
  });
}

function waitForFingerprint(account: TestAccount) {
  return waitUntil(async () => (await getFingerprintReference(account.id, TEST_PROGRAM_ID).get()).updateTime);
}

const MATCHED_RUN = { state: 'matched', offsetMs: expect.closeTo(3_000, -2) };

test('matches a rehearsal that is added after both uploads', async () => {
  const account = await createAccountWithProgram();
  await uploadVideos(account, 'reference', 'run');

  await addRehearsal(account);

  expect(await waitForRehearsal(account)).toMatchObject(MATCHED_RUN);
});

test.each<[VideoId, VideoId]>([
  ['run', 'reference'],
  ['reference', 'run'],
])('matches a waiting rehearsal when the %s video is uploaded last', async (lastId, firstId) => {
  const account = await createAccountWithProgram();
  await addRehearsal(account);

  await uploadVideos(account, firstId, lastId);

  expect(await waitForRehearsal(account)).toMatchObject(MATCHED_RUN);
});

test('a late match keeps the offset that the user set', async () => {
  const account = await createAccountWithProgram();
  await addRehearsal(account, { manualOffsetMs: 1_234 });

  await uploadVideos(account, 'reference', 'run');

  expect(await waitForRehearsal(account)).toMatchObject({ ...MATCHED_RUN, manualOffsetMs: 1_234 });
});

test('replacing the reference matches the rehearsals again', async () => {
  const account = await createAccountWithProgram();
  await uploadVideos(account, 'lateReference');
  await addRehearsal(account, { state: 'matched', offsetMs: 3_000 });
  await uploadVideos(account, 'run');

  await getRecordReference(account.id, 'programs', TEST_PROGRAM_ID).update(
    withUpdatedAt({ referenceMediaId: 'lateReference' }),
  );

  const rehearsal = await waitForRehearsal(account, ({ offsetMs }) => offsetMs !== null && offsetMs !== 3_000);
  expect(rehearsal.offsetMs).toBeCloseTo(2_000, -2);
});

test('the stored fingerprint still matches after the reference video is deleted', async () => {
  const account = await createAccountWithProgram();
  await uploadVideos(account, 'reference', 'run');
  await waitForFingerprint(account);
  await removeRecord(account, 'media', 'reference');

  await addRehearsal(account);

  expect(await waitForRehearsal(account)).toMatchObject(MATCHED_RUN);
});

test('deleting the program deletes its fingerprint', async () => {
  const account = await createAccountWithProgram();
  await uploadVideos(account, 'reference');
  await waitForFingerprint(account);

  await removeRecord(account, 'programs', TEST_PROGRAM_ID);

  const fingerprintReference = getFingerprintReference(account.id, TEST_PROGRAM_ID);
  await expect(waitUntil(async () => !(await fingerprintReference.get()).exists)).resolves.toBe(true);
});

test('a damaged video leaves the rehearsal unmatched instead of queued', async () => {
  const account = await createAccountWithProgram();
  await uploadVideos(account, 'reference', 'damaged');

  await addRehearsal(account, { mediaId: 'damaged' });

  expect(await waitForRehearsal(account)).toMatchObject({ state: 'unmatched', unmatchedReason: 'analysisFailed' });
});

describe('the matchRehearsal callable', () => {
  const callMatch = (account: TestAccount) => account.call(matchRehearsalContract, { rehearsalId: REHEARSAL_ID });

  test('retries a failed match and stores the result', async () => {
    const account = await createAccountWithProgram();
    await uploadVideos(account, 'reference', 'run');
    await addRehearsal(account, { state: 'unmatched', unmatchedReason: 'analysisFailed' });

    await callMatch(account);

    expect(await findRecord(account.id, 'rehearsals', REHEARSAL_ID)).toMatchObject(MATCHED_RUN);
  });

  test('refuses while a video is not uploaded', async () => {
    const account = await createAccountWithProgram();
    await addRehearsal(account);

    await expect(callMatch(account)).rejects.toMatchObject({ code: 'mediaNotUploaded' });
  });

  test("does not find another account's rehearsal", async () => {
    await addRehearsal(await createAccountWithProgram());

    await expect(callMatch(await createTestAccount())).rejects.toMatchObject({ code: 'notFound' });
  });
});
