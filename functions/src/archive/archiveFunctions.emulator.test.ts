import { createFilledAccount, exportData, FILE_CONTENTS } from '@/dev/testing/emulator/filledAccount';
import { isStorageEmpty, listDocumentIds, listStorage } from '@/dev/testing/emulator/inspectAccount';
import { putPendingVideo } from '@/dev/testing/emulator/sampleRecords';
import { createTestAccount, putRecord, type TestAccount } from '@/dev/testing/emulator/testAccount';
import { openStackObjectStorage } from '@/dev/testing/emulator/testServer';
import { downloadUrl, uploadObject } from '@/dev/testing/emulator/testUploads';
import { buildActivity, buildSegment, buildSkater, buildVideo } from '@/dev/testing/factories';
import { readZip } from '@/dev/testing/readZip';
import { exportDataContract, getArchiveStatusContract } from '@/domain/api/account';
import { COLLECTION_NAMES, RECORD_SCHEMAS } from '@/domain/records/collections';
import { findRecord } from '@/functions/src/database/records';
import { ACCOUNT_COLLECTION_NAMES, getRecordReference } from '@/functions/src/database/references';

import { queueArchive } from './archiveRecords';
import { buildArchive } from './buildArchive';

jest.mock('firebase-functions/logger');

type Entries = Map<string, Buffer>;

async function downloadArchive(account: TestAccount): Promise<Entries> {
  const status = await exportData(account);
  if (status.state !== 'done') throw new Error(`state must be done, received ${status.state}`);
  return readZip(await downloadUrl(status.url));
}

function readJson(entries: Entries, name: string) {
  return JSON.parse(entries.get(`Data/${name}.json`)!.toString());
}

describe('the archive of an account with every kind of data', () => {
  const VIDEO_PATH = 'Skaters/Anna/2026-10-05 Session/Video.mp4';
  let account: TestAccount;
  let entries: Entries;

  beforeAll(async () => {
    account = await createFilledAccount();
    entries = await downloadArchive(account);
  });

  test.each(ACCOUNT_COLLECTION_NAMES)('holds documents of %s', (name) => {
    expect(readJson(entries, name)).not.toEqual([]);
  });

  test.each(COLLECTION_NAMES)('holds every field of every record of %s', async (name) => {
    const ids = await listDocumentIds(account.id, name);
    const expectedRecords = await Promise.all(ids.map((id) => findRecord(account.id, name, id)));

    expect(RECORD_SCHEMAS[name].array().parse(readJson(entries, name))).toEqual(expectedRecords);
  });

  test('holds the Account', () => {
    expect(readJson(entries, 'account')).toMatchObject({ id: account.id, email: account.email });
  });

  test.each([
    [VIDEO_PATH, 'video'],
    ['Music/Clair de Lune.mp3', 'music'],
    ['Skaters/Anna/Highlights/October highlights.mp4', 'highlight'],
  ] as const)('holds %s byte for byte', (path, kind) => {
    expect(entries.get(path)?.equals(FILE_CONTENTS[kind])).toBe(true);
  });

  test('links each file to its record', () => {
    expect(readJson(entries, 'files')).toContainEqual({ recordId: 'media-1', path: VIDEO_PATH });
  });

  test('is not offered to another account', async () => {
    expect(await (await createTestAccount()).call(getArchiveStatusContract, {})).toEqual({ state: 'none' });
  });
});

describe('contents', () => {
  test('gives files with equal and unsafe names distinct, safe paths', async () => {
    const account = await createTestAccount();
    const skater = await putRecord(account, 'skaterProfiles', buildSkater({ name: '../Zoë' }));
    const activity = await putRecord(account, 'activities', buildActivity({ skaterId: skater.id, title: '1A: yes?' }));
    for (const fileName of ['IMG.MP4', 'img.mp4']) {
      const { key } = await putPendingVideo(account, { activityId: activity.id, fileName });
      await uploadObject(account, key, Buffer.from(fileName));
    }

    const paths = [...(await downloadArchive(account)).keys()];

    expect(paths.filter((path) => path.startsWith('Skaters/'))).toEqual([
      'Skaters/Zoë/2026-10-05 1A yes/IMG.mp4',
      'Skaters/Zoë/2026-10-05 1A yes/img (2).mp4',
    ]);
  });

  test('holds a collection that spans several pages', async () => {
    const account = await createTestAccount();
    await Promise.all(Array.from({ length: 201 }, () => putRecord(account, 'segments', buildSegment())));

    expect(readJson(await downloadArchive(account), 'segments')).toHaveLength(201);
  });

  test('lists a clip whose object was deleted meanwhile, and still finishes', async () => {
    const account = await createTestAccount();
    const { id } = await putRecord(account, 'media', buildVideo());

    expect(readJson(await downloadArchive(account), 'files')).toEqual([{ recordId: id, path: null }]);
  });
});

describe('the task', () => {
  let account: TestAccount;
  let archiveId: string;

  beforeEach(async () => {
    account = await createTestAccount();
    archiveId = (await queueArchive(account.id))!;
  });

  test('is not started twice while one is in progress', async () => {
    expect(await account.call(exportDataContract, {})).toEqual({ state: 'running', progressFraction: 0 });
    expect(await listDocumentIds(account.id, 'archives')).toEqual([archiveId]);
  });

  test('reports its progress while it writes', async () => {
    await uploadObject(account, (await putPendingVideo(account)).key, FILE_CONTENTS.video);
    const objectStorage = await openStackObjectStorage();
    let statusBeforeCommit: unknown;
    jest.spyOn(objectStorage, 'putObject').mockImplementation(async (_path, body) => {
      await body.toArray();
      statusBeforeCommit = await account.call(getArchiveStatusContract, {});
    });
    let elapsedMs = performance.now();
    const clock = jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 10_000));

    await buildArchive(objectStorage, account.id, archiveId).finally(() => clock.mockRestore());

    expect(statusBeforeCommit).toEqual({ state: 'running', progressFraction: 1 });
  });

  test('builds once when it is dispatched twice', async () => {
    const objectStorage = await openStackObjectStorage();
    const putObject = jest.spyOn(objectStorage, 'putObject');

    await buildArchive(objectStorage, account.id, archiveId);
    await buildArchive(objectStorage, account.id, archiveId);

    expect(putObject).toHaveBeenCalledTimes(1);
  });

  test('ends as failed when the storage fails', async () => {
    const objectStorage = await openStackObjectStorage();
    jest.spyOn(objectStorage, 'putObject').mockRejectedValue(new Error('storage is unreachable'));

    await buildArchive(objectStorage, account.id, archiveId);

    expect(await account.call(getArchiveStatusContract, {})).toEqual({ state: 'failed' });
  });

  test('counts as failed once it misses its deadline, and can be started again', async () => {
    await getRecordReference(account.id, 'archives', archiveId).update({ deadlineAt: new Date(0).toISOString() });

    expect(await account.call(getArchiveStatusContract, {})).toEqual({ state: 'failed' });
    expect(await exportData(account)).toMatchObject({ state: 'done' });
  });

  test('replaces the earlier archive', async () => {
    const objectStorage = await openStackObjectStorage();
    await buildArchive(objectStorage, account.id, archiveId);
    const successorId = (await queueArchive(account.id))!;

    await buildArchive(objectStorage, account.id, successorId);

    expect((await listStorage(account.id)).objects).toMatchObject([{ path: expect.stringContaining(successorId) }]);
  });

  test('stays done when the earlier archive cannot be deleted', async () => {
    const objectStorage = await openStackObjectStorage();
    await buildArchive(objectStorage, account.id, archiveId);
    jest.spyOn(objectStorage, 'deleteObject').mockRejectedValue(new Error('storage is unreachable'));

    await buildArchive(objectStorage, account.id, (await queueArchive(account.id))!);

    expect(await account.call(getArchiveStatusContract, {})).toMatchObject({ state: 'done' });
  });

  test('keeps the earlier archive when it fails', async () => {
    const objectStorage = await openStackObjectStorage();
    await buildArchive(objectStorage, account.id, archiveId);
    jest.spyOn(objectStorage, 'putObject').mockRejectedValue(new Error('storage is unreachable'));

    await buildArchive(objectStorage, account.id, (await queueArchive(account.id))!);

    expect((await listStorage(account.id)).objects).toMatchObject([{ path: expect.stringContaining(archiveId) }]);
  });

  test('keeps its successor when it is dispatched after its deadline', async () => {
    await getRecordReference(account.id, 'archives', archiveId).update({ deadlineAt: new Date(0).toISOString() });
    const successorId = await queueArchive(account.id);

    await buildArchive(await openStackObjectStorage(), account.id, archiveId);

    expect(await listDocumentIds(account.id, 'archives')).toContain(successorId);
  });

  test('leaves no object when its document is purged while it runs', async () => {
    const objectStorage = await openStackObjectStorage();
    const putObject = objectStorage.putObject.bind(objectStorage);
    jest.spyOn(objectStorage, 'putObject').mockImplementation(async (...putArguments) => {
      await getRecordReference(account.id, 'archives', archiveId).delete();
      await putObject(...putArguments);
    });

    await buildArchive(objectStorage, account.id, archiveId);

    expect(await isStorageEmpty(account.id)).toBe(true);
  });
});
