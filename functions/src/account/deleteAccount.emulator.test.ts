import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { readSignInCode } from '@/dev/stack/mailInbox';
import { getStackAddresses } from '@/dev/stack/stackAddresses';
import { createSeparateCaller } from '@/dev/testing/emulator/callFunction';
import { createFilledAccount, SAMPLE_CRASH_REPORT } from '@/dev/testing/emulator/filledAccount';
import { isStorageEmpty, listStorage } from '@/dev/testing/emulator/inspectAccount';
import { putSampleRecords } from '@/dev/testing/emulator/sampleRecords';
import { createTestAccount, putRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { openStackObjectStorage, putObject } from '@/dev/testing/emulator/testServer';
import { buildSegment } from '@/dev/testing/factories';
import { waitUntil } from '@/dev/testing/waitUntil';
import { deleteAccountContract, getAccountStatusContract } from '@/domain/api/account';
import { requestCodeContract, verifyCodeContract } from '@/domain/api/auth';
import { reportCrashContract } from '@/domain/api/crashReports';
import { getDownloadUrlsContract } from '@/domain/api/uploads';
import { buildObjectKey, OBJECT_KINDS, parseObjectKey } from '@/domain/objectKeys';
import { getEmailAddressReference, getSignInCodeReference } from '@/functions/src/auth/emailAddresses';
import {
  ACCOUNT_COLLECTION_NAMES,
  getAccountReference,
  getRootCollection,
  ROOT_COLLECTION_NAMES,
} from '@/functions/src/database/references';
import { parseStoragePath } from '@/functions/src/storage/storagePaths';
import { sweepExpiredData } from '@/functions/src/sweeps/sweepExpiredData';

jest.mock('firebase-functions/logger');

async function listCollectionNames(accountId: string): Promise<string[]> {
  return (await getAccountReference(accountId).listCollections()).map(({ id }) => id).sort();
}

/** Returns the root collections in which a document's id or content mentions the account. */
async function listRootCollectionsThatMention({ id, email }: TestAccount): Promise<string[]> {
  const identifiers = [id, email, getEmailAddressReference(email).id, getSignInCodeReference(email).id];
  const collectionNames: string[] = [];
  for (const collection of await getFirestore().listCollections()) {
    const text = JSON.stringify((await collection.get()).docs.map((document) => [document.id, document.data()]));
    if (identifiers.some((identifier) => text.includes(identifier))) collectionNames.push(collection.id);
  }
  return collectionNames.sort();
}

async function deleteAndWaitForPurge(account: TestAccount): Promise<void> {
  await account.call(deleteAccountContract, {});
  await waitUntil(async () => (await listCollectionNames(account.id)).length === 0);
}

async function runFinalPurge(account: TestAccount, objectStorage = openStackObjectStorage()): Promise<void> {
  await getRootCollection('deletedAccounts')
    .doc(account.id)
    .update({ finalPurgeAt: new Date(0) });
  await sweepExpiredData(await objectStorage, new Date());
}

describe('an account with every kind of data', () => {
  let keptAccount: TestAccount;
  let deletedAccount: TestAccount;

  beforeAll(async () => {
    keptAccount = await createFilledAccount();
    deletedAccount = await createFilledAccount();
    await deleteAndWaitForPurge(deletedAccount);
  });

  test('fills every subcollection, so that a new one fails here until it is covered', async () => {
    expect(await listCollectionNames(keptAccount.id)).toEqual([...ACCOUNT_COLLECTION_NAMES].sort());
  });

  test('holds an object of every kind and an unfinished upload', async () => {
    const { objects, uploads } = await listStorage(keptAccount.id);
    const kinds = objects.map(({ path }) => parseObjectKey(parseStoragePath(path)!.key)!.kind);

    expect(kinds.sort()).toEqual([...OBJECT_KINDS].sort());
    expect(uploads).toHaveLength(1);
  });

  test('appears in three root collections, and no undeclared root collection exists', async () => {
    const rootCollectionNames = (await getFirestore().listCollections()).map(({ id }) => id);

    expect(await listRootCollectionsThatMention(keptAccount)).toEqual(['accounts', 'emailAddresses', 'signInCodes']);
    expect(ROOT_COLLECTION_NAMES).toEqual(expect.arrayContaining(rootCollectionNames));
  });

  test('leaves no document but the deletion marker', async () => {
    expect(await listCollectionNames(deletedAccount.id)).toEqual([]);
    expect(await listRootCollectionsThatMention(deletedAccount)).toEqual(['deletedAccounts']);
  });

  test('leaves no object and no unfinished upload', async () => {
    expect(await listStorage(deletedAccount.id)).toEqual({ objects: [], uploads: [] });
  });

  test('leaves no Auth user', async () => {
    await expect(getAuth().getUser(deletedAccount.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('is reported as deleted to a signed-out device, unlike a live or an unknown account', async () => {
    const accountIds = [deletedAccount.id, keptAccount.id, randomUUID()];
    const call = createSeparateCaller();
    const statuses: boolean[] = [];
    for (const accountId of accountIds) statuses.push((await call(getAccountStatusContract, { accountId })).isDeleted);

    expect(statuses).toEqual([true, false, false]);
  });
});

describe('before the purge has run', () => {
  let account: TestAccount;

  // Removing only the Account document reproduces the moment between the transaction and its trigger.
  beforeEach(async () => {
    account = await createTestAccount();
    await getAccountReference(account.id).delete();
  });

  test('gives the old token no download URL', async () => {
    await expect(account.call(getDownloadUrlsContract, { keys: ['media/media-1/original'] })).rejects.toMatchObject({
      code: 'accountDeleted',
    });
  });

  test('stores no crash report for the old token', async () => {
    await expect(account.call(reportCrashContract, SAMPLE_CRASH_REPORT)).rejects.toMatchObject({
      code: 'accountDeleted',
    });
  });
});

test('acceptance 12: signing in again after the deletion starts an empty account', async () => {
  const account = await createTestAccount({ usedBytes: 1000 });
  await putSampleRecords(account);
  const call = createSeparateCaller();

  await account.call(deleteAccountContract, {});
  await call(requestCodeContract, { email: account.email });
  const code = await readSignInCode(getStackAddresses(), account.email);
  const { accountId, isNewAccount } = await call(verifyCodeContract, { email: account.email, code });

  expect(isNewAccount).toBe(true);
  expect(accountId).not.toBe(account.id);
  expect(await listCollectionNames(accountId)).toEqual([]);
});

describe('the final purge', () => {
  let account: TestAccount;

  beforeEach(async () => {
    account = await createTestAccount();
    await deleteAndWaitForPurge(account);
    await putObject(account.id, buildObjectKey('studioOutput', 'late-render'), Buffer.from('video'));
    await putRecord(account, 'segments', buildSegment());
  });

  test('removes what a running task wrote after the first purge', async () => {
    await runFinalPurge(account);

    expect(await listCollectionNames(account.id)).toEqual([]);
    expect(await isStorageEmpty(account.id)).toBe(true);
  });

  test('resumes at the next sweep after a failure', async () => {
    const failingStorage = await openStackObjectStorage();
    jest.spyOn(failingStorage, 'deleteObject').mockRejectedValue(new Error('storage is unreachable'));
    await runFinalPurge(account, Promise.resolve(failingStorage));

    await sweepExpiredData(await openStackObjectStorage(), new Date());

    expect(await isStorageEmpty(account.id)).toBe(true);
  });

  test('leaves a marker that holds only the id', async () => {
    await runFinalPurge(account);

    expect((await getRootCollection('deletedAccounts').doc(account.id).get()).data()).toEqual({});
  });
});
