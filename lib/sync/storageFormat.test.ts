import { TEST_ACCOUNT_ID } from '@/dev/testing/factories';
import { MemoryCloud } from '@/dev/testing/memory/memoryCloud';
import { createMemoryDevice } from '@/dev/testing/memory/memoryDevice';
import { MemoryKeyValueStorage } from '@/dev/testing/memory/memoryKeyValueStorage';
import { openTestSession, setOnline, TEST_SEGMENT_ID } from '@/dev/testing/memory/testSession';

import { AccountStorage } from './accountStorage';
import formatVersion1 from './fixtures/formatVersion1.json';
import { migrateStorage } from './storageFormat';

const VERSION_KEY = `accounts/${TEST_ACCOUNT_ID}/format/version`;

function createStorageAtVersion(version: number) {
  const keyValueStorage = new MemoryKeyValueStorage();
  keyValueStorage.values.set(VERSION_KEY, String(version));
  return { values: keyValueStorage.values, storage: new AccountStorage(keyValueStorage, TEST_ACCOUNT_ID) };
}

// The fixture is what version 1 wrote. Never regenerate it: if this test fails, add a migration.
test('opens the data of format version 1 with nothing unreadable', async () => {
  const device = createMemoryDevice(new MemoryCloud());
  await setOnline(device, false);
  for (const [key, value] of Object.entries(formatVersion1.values)) {
    device.keyValueStorage.values.set(key, JSON.stringify(value));
  }
  await device.fileStore.moveIn(device.fileStore.addCacheFile(), formatVersion1.originalPath);

  const session = await openTestSession(device);

  const log = session.log.getState();
  expect(session.unreadableCounts.getState()).toEqual({ snapshotCount: 0, editCount: 0, documentCount: 0 });
  expect(log.segments.get(TEST_SEGMENT_ID)?.comment).toBe('Unsent comment');
  expect([log.media.size, log.programs.size, log.rehearsals.size, log.studioExports.size]).toEqual([2, 1, 1, 1]);
  expect(session.localFiles.getState().filesByMediaId.size).toBe(1);
  expect(session.settings.store.getState().isWifiOnly).toBe(true);
  expect(session.drafts.store.getState().feedback).toBe('Draft text');
});

test('runs only the migrations after the stored version', async () => {
  const { values, storage } = createStorageAtVersion(2);
  const migrations = [jest.fn(), jest.fn()];

  await migrateStorage(storage, migrations);

  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1]);
  expect(values.get(VERSION_KEY)).toBe('3');
});

test('keeps the version of the last migration that completed', async () => {
  const { values, storage } = createStorageAtVersion(1);

  await expect(migrateStorage(storage, [jest.fn(), () => Promise.reject(new Error('interrupted'))])).rejects.toThrow();

  expect(values.get(VERSION_KEY)).toBe('2');
});

test('refuses the data of a newer app', async () => {
  const { storage } = createStorageAtVersion(2);

  await expect(migrateStorage(storage, [])).rejects.toMatchObject({
    userMessage: expect.stringContaining('Update the app'),
  });
});
