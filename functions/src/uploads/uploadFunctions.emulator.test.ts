import { randomBytes } from 'node:crypto';

import { isStorageEmpty, listDocumentIds, readUsage } from '@/dev/testing/emulator/inspectAccount';
import { putPendingVideo } from '@/dev/testing/emulator/sampleRecords';
import { createTestAccount, removeRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { openStackObjectStorage } from '@/dev/testing/emulator/testServer';
import { downloadObject, putPart, uploadObject } from '@/dev/testing/emulator/testUploads';
import {
  completeUploadContract,
  createUploadContract,
  deleteObjectContract,
  MAX_MUSIC_BYTES,
  MAX_THUMBNAIL_BYTES,
} from '@/domain/api/uploads';
import { MEDIA_SIZE_LIMIT_BYTES, PLUS_QUOTA_BYTES, UPLOAD_PART_BYTES } from '@/domain/limits';
import { buildObjectKey } from '@/domain/objectKeys';
import { findRecord } from '@/functions/src/database/records';

import { findEntry } from './uploadLedger';

const CONTENT = randomBytes(1000);

let account: TestAccount;
let mediaId: string;
let key: string;

beforeEach(async () => {
  account = await createTestAccount({ quotaBytes: PLUS_QUOTA_BYTES });
  ({ id: mediaId, key } = await putPendingVideo(account));
});

function createUpload(bytes = CONTENT.length, uploadKey = key) {
  return account.call(createUploadContract, { key: uploadKey, bytes });
}

function completeUpload() {
  return account.call(completeUploadContract, { key });
}

describe('an original', () => {
  test('downloads byte for byte after an upload in several parts', async () => {
    const content = randomBytes(UPLOAD_PART_BYTES + 1000);
    await uploadObject(account, key, content);

    expect((await downloadObject(account, key))?.equals(content)).toBe(true);
  });

  test('marks its Media uploaded, with the verified size', async () => {
    await uploadObject(account, key, CONTENT);

    expect(await findRecord(account.id, 'media', mediaId)).toMatchObject({
      uploadState: 'uploaded',
      objectKey: key,
      bytes: CONTENT.length,
    });
  });

  test('has no download URL before it is complete', async () => {
    await putPart((await createUpload()).missingParts[0]!, CONTENT);

    expect(await downloadObject(account, key)).toBeNull();
  });

  test('cannot be replaced once it is stored', async () => {
    await uploadObject(account, key, CONTENT);

    expect(await createUpload(5)).toEqual({ isComplete: true, missingParts: [] });
  });

  test('returns to pending when its object is deleted', async () => {
    await uploadObject(account, key, CONTENT);

    await account.call(deleteObjectContract, { key });

    expect(await findRecord(account.id, 'media', mediaId)).toMatchObject({ uploadState: 'pending', objectKey: null });
    expect(await isStorageEmpty(account.id)).toBe(true);
  });
});

describe('resuming', () => {
  test('signs only the parts that the storage lacks', async () => {
    const content = randomBytes(UPLOAD_PART_BYTES + 1000);
    await putPart((await createUpload(content.length)).missingParts[0]!, content);

    const { missingParts } = await createUpload(content.length);

    expect(missingParts).toMatchObject([{ partNumber: 2, offsetBytes: UPLOAD_PART_BYTES, bytes: 1000 }]);
  });

  test('refuses completion while a part is missing', async () => {
    await createUpload();

    await expect(completeUpload()).rejects.toMatchObject({ code: 'uploadIncomplete' });
  });

  test('starts again when the storage has discarded the upload', async () => {
    await createUpload();
    await (await openStackObjectStorage()).abortMultipartUpload((await findEntry(account.id, key))!);

    await uploadObject(account, key, CONTENT);

    expect(await readUsage(account.id)).toEqual({ usedBytes: CONTENT.length, reservedBytes: 0 });
  });

  test('sends nothing again after a completion that was interrupted before its commit', async () => {
    await putPart((await createUpload()).missingParts[0]!, CONTENT);
    const objectStorage = await openStackObjectStorage();
    const entry = (await findEntry(account.id, key))!;
    await objectStorage.completeMultipartUpload(entry, (await objectStorage.listParts(entry))!);

    expect((await createUpload()).missingParts).toEqual([]);
    await completeUpload();

    expect(await downloadObject(account, key)).toEqual(CONTENT);
  });
});

describe('thumbnails and music', () => {
  test('stores a thumbnail without using quota', async () => {
    const thumbKey = buildObjectKey('thumbnail', mediaId);

    await uploadObject(account, thumbKey, CONTENT);

    expect(await findRecord(account.id, 'media', mediaId)).toMatchObject({ thumbKey, uploadState: 'pending' });
    expect(await readUsage(account.id)).toEqual({ usedBytes: 0, reservedBytes: 0 });
  });

  test('creates the record of a music file and counts its bytes', async () => {
    const objectKey = buildObjectKey('music', 'music-1');

    await uploadObject(account, objectKey, CONTENT, 'Bolero.mp3');

    expect(await findRecord(account.id, 'musicFiles', 'music-1')).toMatchObject({ name: 'Bolero.mp3', objectKey });
    expect(await readUsage(account.id)).toEqual({ usedBytes: CONTENT.length, reservedBytes: 0 });
  });

  test('deletes the record of a music file with its object', async () => {
    const objectKey = buildObjectKey('music', 'music-1');
    await uploadObject(account, objectKey, CONTENT);

    await account.call(deleteObjectContract, { key: objectKey });

    expect(await listDocumentIds(account.id, 'musicFiles')).toEqual([]);
    expect(await listDocumentIds(account.id, 'tombstones')).toEqual(['music-1']);
  });

  test('refuses music under a deleted id', async () => {
    await removeRecord(account, 'musicFiles', 'music-1');

    await expect(createUpload(1, buildObjectKey('music', 'music-1'))).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('refusals', () => {
  test.each([
    ['original', MEDIA_SIZE_LIMIT_BYTES - 1],
    ['thumbnail', MAX_THUMBNAIL_BYTES],
    ['music', MAX_MUSIC_BYTES],
  ] as const)('limits an object of kind %s to %i bytes', async (kind, maxBytes) => {
    const uploadKey = buildObjectKey(kind, mediaId);

    await expect(createUpload(maxBytes + 1, uploadKey)).rejects.toMatchObject({ code: 'fileTooLarge' });
    await expect(createUpload(maxBytes, uploadKey)).resolves.toMatchObject({ isComplete: false });
  });

  test.each(['studioOutput', 'archive'] as const)('refuses an upload of kind %s', async (kind) => {
    await expect(createUpload(1, buildObjectKey(kind, 'id'))).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  test('refuses a key that is a path', async () => {
    await expect(createUpload(1, `../${account.id}/${key}`)).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

describe("another account's key", () => {
  let otherAccount: TestAccount;

  beforeEach(async () => {
    otherAccount = await createTestAccount();
    await uploadObject(account, key, CONTENT);
  });

  test.each([createUploadContract, completeUploadContract])('is not found by $name', async (contract) => {
    await expect(otherAccount.call(contract, { key, bytes: 1 })).rejects.toMatchObject({ code: 'notFound' });
  });

  test('gets no download URL', async () => {
    expect(await downloadObject(otherAccount, key)).toBeNull();
  });

  test('is not deleted', async () => {
    await otherAccount.call(deleteObjectContract, { key });

    expect(await downloadObject(account, key)).toEqual(CONTENT);
  });
});
