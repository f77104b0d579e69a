import { isStorageEmpty, listDocumentIds, readUsage } from '@/dev/testing/emulator/inspectAccount';
import { putPendingVideo, putSampleRecords, type SampleRecords } from '@/dev/testing/emulator/sampleRecords';
import { createTestAccount, removeRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { openStackObjectStorage, putObject } from '@/dev/testing/emulator/testServer';
import { downloadObject, uploadObject } from '@/dev/testing/emulator/testUploads';
import { waitUntil } from '@/dev/testing/waitUntil';
import { createUploadContract } from '@/domain/api/uploads';
import { buildObjectKey } from '@/domain/objectKeys';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/records/collections';
import { withUpdatedAt } from '@/functions/src/database/records';
import { getRecordReference } from '@/functions/src/database/references';

import { cascadeDeletion } from './cascadeDeletion';

const CONTENT = Buffer.from('video bytes');

let account: TestAccount;
let records: SampleRecords;
let originalKey: string;

beforeEach(async () => {
  account = await createTestAccount();
  records = await putSampleRecords(account);
  originalKey = buildObjectKey('original', records.media.id);
});

async function listEmptyCollections(): Promise<CollectionName[]> {
  const idLists = await Promise.all(COLLECTION_NAMES.map((name) => listDocumentIds(account.id, name)));
  return COLLECTION_NAMES.filter((_name, index) => idLists[index]!.length === 0);
}

test.each<[CollectionName, CollectionName[]]>([
  ['programs', ['programs', 'programItems', 'rehearsals']],
  ['media', ['media', 'trackingPaths', 'segments', 'rehearsals']],
  [
    'skaterProfiles',
    [
      'skaterProfiles',
      'activities',
      'media',
      'trackingPaths',
      'segments',
      'programs',
      'programItems',
      'rehearsals',
      'studioExports',
    ],
  ],
])('deleting from %s deletes exactly its descendants, each with a tombstone', async (name, expectedCollections) => {
  await removeRecord(account, name, records[name].id);
  await waitUntil(async () => (await listEmptyCollections()).length >= expectedCollections.length);

  const expectedIds = new Set(expectedCollections.map((collection) => records[collection].id));
  expect(await listEmptyCollections()).toEqual(expectedCollections);
  expect(new Set(await listDocumentIds(account.id, 'tombstones'))).toEqual(expectedIds);
});

test('deleting an activity deletes its objects, cancels its uploads and frees their bytes', async () => {
  await uploadObject(account, originalKey, CONTENT);
  await uploadObject(account, buildObjectKey('thumbnail', records.media.id), CONTENT);
  await account.call(createUploadContract, { key: (await putPendingVideo(account)).key, bytes: 500 });

  await removeRecord(account, 'activities', records.activities.id);
  await waitUntil(() => isStorageEmpty(account.id));

  expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: 0 });
});

test('deleting a music file frees its bytes', async () => {
  await uploadObject(account, buildObjectKey('music', 'music-1'), CONTENT);

  await removeRecord(account, 'musicFiles', 'music-1');
  await waitUntil(() => isStorageEmpty(account.id));

  expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: 0 });
});

test('deleting a Studio export deletes its video', async () => {
  await putObject(account.id, buildObjectKey('studioOutput', records.studioExports.id), CONTENT);

  await removeRecord(account, 'studioExports', records.studioExports.id);

  expect(await waitUntil(() => isStorageEmpty(account.id))).toBe(true);
});

test('deletes the record when the device stopped after writing the tombstone', async () => {
  const { id } = records.segments;

  await getRecordReference(account.id, 'tombstones', id).set(withUpdatedAt({ id, collection: 'segments' }));
  await waitUntil(async () => (await listEmptyCollections()).length > 0);

  expect(await listEmptyCollections()).toEqual(['segments']);
});

test('frees the bytes once, and keeps the other clips, when the trigger is delivered twice', async () => {
  const keptVideo = await putPendingVideo(account);
  await uploadObject(account, keptVideo.key, CONTENT);
  await uploadObject(account, originalKey, CONTENT);
  const objectStorage = await openStackObjectStorage();
  const deliverEvent = () => cascadeDeletion(objectStorage, account.id, { id: records.media.id, collection: 'media' });

  await Promise.all([deliverEvent(), deliverEvent()]);

  expect(await readUsage(account.id)).toEqual({ usedBytes: CONTENT.length, reservedBytes: 0 });
  expect(await downloadObject(account, keptVideo.key)).toEqual(CONTENT);
});

test('deletes the object at the retry after the storage failed', async () => {
  await uploadObject(account, originalKey, CONTENT);
  const objectStorage = await openStackObjectStorage();
  jest.spyOn(objectStorage, 'deleteObject').mockRejectedValueOnce(new Error('storage is unreachable'));
  const deliverEvent = () => cascadeDeletion(objectStorage, account.id, { id: records.media.id, collection: 'media' });

  await expect(deliverEvent()).rejects.toThrow('storage is unreachable');
  await deliverEvent();

  expect(await isStorageEmpty(account.id)).toBe(true);
});
