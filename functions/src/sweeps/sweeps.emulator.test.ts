import { addDays } from 'date-fns/addDays';

import { isStorageEmpty, listDocumentIds, listStorage, readUsage } from '@/dev/testing/emulator/inspectAccount';
import { putPendingVideo } from '@/dev/testing/emulator/sampleRecords';
import { createTestAccount, putRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { openStackObjectStorage, putObject } from '@/dev/testing/emulator/testServer';
import { uploadObject } from '@/dev/testing/emulator/testUploads';
import { buildStudioExport } from '@/dev/testing/factories';
import { createUploadContract } from '@/domain/api/uploads';
import { buildObjectKey } from '@/domain/objectKeys';
import { queueArchive } from '@/functions/src/archive/archiveRecords';
import { findRecord } from '@/functions/src/database/records';
import { getAccountCollection, getAccountReference, getRecordReference } from '@/functions/src/database/references';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { getAccountPrefixes } from '@/functions/src/storage/storagePaths';

import { sweepExpiredData } from './sweepExpiredData';
import { sweepOrphanedObjects } from './sweepOrphanedObjects';

jest.mock('firebase-functions/logger');

const CONTENT = Buffer.from('video bytes');
const PAST = new Date('2020-01-01T00:00:00Z');

let objectStorage: ObjectStorage;
let account: TestAccount;

beforeEach(async () => {
  objectStorage = await openStackObjectStorage();
  account = await createTestAccount();
});

// Other test files share the stack, so these tests backdate their own documents and sweep at the present time.
describe('sweepExpiredData', () => {
  async function reserveUpload(key: string): Promise<void> {
    await account.call(createUploadContract, { key, bytes: 500 });
  }

  async function backdateReservations(): Promise<void> {
    const { docs } = await getAccountCollection(account.id, 'uploads').get();
    await Promise.all(docs.map(({ ref }) => ref.update({ expiresAt: PAST })));
  }

  async function putStudioOutput(expiresAt: Date): Promise<void> {
    const outputKey = buildObjectKey('studioOutput', 'export-1');
    await putObject(account.id, outputKey, CONTENT);
    const studioExport = buildStudioExport({
      id: 'export-1',
      state: 'done',
      outputKey,
      expiresAt: expiresAt.toISOString(),
    });
    await putRecord(account, 'studioExports', studioExport);
  }

  test('releases an abandoned reservation and discards its parts', async () => {
    await reserveUpload((await putPendingVideo(account)).key);
    await backdateReservations();

    await sweepExpiredData(objectStorage, new Date());

    expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: 0 });
    expect(await isStorageEmpty(account.id)).toBe(true);
  });

  test('keeps a reservation that was resumed', async () => {
    const { key } = await putPendingVideo(account);
    await reserveUpload(key);
    await backdateReservations();
    await reserveUpload(key);

    await sweepExpiredData(objectStorage, new Date());

    expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: 500 });
  });

  test('deletes an expired Studio video and keeps its record', async () => {
    await putStudioOutput(PAST);

    await sweepExpiredData(objectStorage, new Date());

    expect(await findRecord(account.id, 'studioExports', 'export-1')).toMatchObject({ state: 'done', outputKey: null });
    expect(await isStorageEmpty(account.id)).toBe(true);
  });

  test('keeps a Studio video until it expires', async () => {
    await putStudioOutput(addDays(new Date(), 1));

    await sweepExpiredData(objectStorage, new Date());

    expect((await listStorage(account.id)).objects).toHaveLength(1);
  });

  test('deletes an expired archive', async () => {
    const archiveId = (await queueArchive(account.id))!;
    await putObject(account.id, buildObjectKey('archive', archiveId), CONTENT);
    await getRecordReference(account.id, 'archives', archiveId).update({ expiresAt: PAST.toISOString() });

    await sweepExpiredData(objectStorage, new Date());

    expect(await listDocumentIds(account.id, 'archives')).toEqual([]);
    expect(await isStorageEmpty(account.id)).toBe(true);
  });
});

describe('sweepOrphanedObjects', () => {
  async function sweepAndCountObjects({ now = addDays(new Date(), 1), maxObjectCount = 100 } = {}): Promise<number> {
    for (const prefix of getAccountPrefixes(account.id)) {
      await sweepOrphanedObjects(objectStorage, { now, maxObjectCount, prefix });
    }
    return (await listStorage(account.id)).objects.length;
  }

  test.each(['original', 'music', 'studioOutput', 'archive'] as const)(
    'deletes an object of kind %s that has no record',
    async (kind) => {
      await putObject(account.id, buildObjectKey(kind, 'unknown'), CONTENT);

      expect(await sweepAndCountObjects()).toBe(0);
    },
  );

  test('deletes an object that no upload accounts for', async () => {
    await putObject(account.id, (await putPendingVideo(account)).key, CONTENT);

    expect(await sweepAndCountObjects()).toBe(0);
  });

  test('deletes an object that is larger than its reservation', async () => {
    const { key } = await putPendingVideo(account);
    await account.call(createUploadContract, { key, bytes: 1 });
    await putObject(account.id, key, CONTENT);

    expect(await sweepAndCountObjects()).toBe(0);
  });

  test('frees the bytes of a deleted clip whose trigger never ran', async () => {
    const { id, key } = await putPendingVideo(account);
    await uploadObject(account, key, CONTENT);
    await getRecordReference(account.id, 'media', id).delete();

    expect(await sweepAndCountObjects()).toBe(0);
    expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: 0 });
  });

  test('keeps the objects that have a record', async () => {
    const { id, key } = await putPendingVideo(account);
    for (const uploadKey of [key, buildObjectKey('thumbnail', id), buildObjectKey('music', 'music-1')]) {
      await uploadObject(account, uploadKey, CONTENT);
    }
    await putObject(account.id, buildObjectKey('archive', (await queueArchive(account.id))!), CONTENT);

    expect(await sweepAndCountObjects()).toBe(4);
  });

  test('keeps the objects of an account that this database does not know', async () => {
    await putObject(account.id, buildObjectKey('original', 'clip'), CONTENT);
    await getAccountReference(account.id).delete();

    expect(await sweepAndCountObjects()).toBe(1);
  });

  test('keeps an orphan that was written a moment ago', async () => {
    await putObject(account.id, buildObjectKey('original', 'unknown'), CONTENT);

    expect(await sweepAndCountObjects({ now: new Date() })).toBe(1);
  });

  test('continues where the previous run ended', async () => {
    await uploadObject(account, (await putPendingVideo(account, { id: 'a-kept' })).key, CONTENT);
    await putObject(account.id, buildObjectKey('original', 'b-orphan'), CONTENT);

    expect([
      await sweepAndCountObjects({ maxObjectCount: 1 }),
      await sweepAndCountObjects({ maxObjectCount: 1 }),
    ]).toEqual([2, 1]);
  });
});
