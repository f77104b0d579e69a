import { TEST_ACCOUNT_ID, TEST_ACTIVITY_ID } from '@/dev/testing/factories';
import { createSyncedDevice } from '@/dev/testing/memory/memoryDevice';
import {
  buildRecording,
  buildSmallLog,
  openSmallLog,
  openTestSession,
  openTrackedSession,
  restartSession,
  setOnline,
} from '@/dev/testing/memory/testSession';

import { eraseDeletedAccounts } from './eraseAccountData';
import { summarizeUnsentWork } from './unsentWork';

async function openWithUnsentClip() {
  const { session, device, cloud } = await openSmallLog({ isOnline: false });
  const media = await session.addMedia(buildRecording(device, { content: 2_000 }));
  return { session, device, cloud, media };
}

test('counts the clips and edits that are only on the phone', async () => {
  const { session } = await openWithUnsentClip();

  expect(summarizeUnsentWork(session)).toEqual({ clipCount: 1, clipBytes: 2_000, editCount: 2, issueCount: 0 });
});

test("unsent work is sent in the account's next session", async () => {
  const { session, device, cloud, media } = await openWithUnsentClip();
  await session.close();
  await setOnline(device, true);

  await openTestSession(device);

  expect(cloud.database.get('media', media.id)?.uploadState).toBe('uploaded');
});

test('another account on the phone sees none of the unsent work', async () => {
  const { session, device } = await openWithUnsentClip();
  await session.close();

  const otherSession = await openTrackedSession('account-2', device);

  expect(otherSession.log.getState().media.size).toBe(0);
  expect(otherSession.outbox.getState().entries).toEqual([]);
  expect(otherSession.localFiles.getState().filesByMediaId.size).toBe(0);
});

test('settings survive a restart', async () => {
  const { session, device } = await openSmallLog();
  await session.settings.update({ isWifiOnly: true });

  expect((await restartSession(session, device)).settings.store.getState().isWifiOnly).toBe(true);
});

test('a draft survives a restart', async () => {
  const { session, device } = await openSmallLog();
  await session.drafts.save('feedback', 'Half a sentence');

  expect((await restartSession(session, device)).drafts.store.getState().feedback).toBe('Half a sentence');
});

test('erase removes every key and file of the account, also during a write', async () => {
  const { session, device } = await openWithUnsentClip();
  const update = session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day' });

  await session.erase();
  await update;

  expect([...device.keyValueStorage.values.keys(), ...device.fileStore.contentsByUri.keys()]).toEqual([]);
});

test("erase keeps another account's data", async () => {
  const { session, device } = await openWithUnsentClip();
  const otherSession = await openTrackedSession(`${TEST_ACCOUNT_ID}0`, device);

  await otherSession.erase();

  expect(summarizeUnsentWork(await restartSession(session, device)).clipCount).toBe(1);
});

describe('the data of a signed-out account', () => {
  test('is erased when the server reports the account as deleted', async () => {
    const device = await createSyncedDevice({ records: buildSmallLog() });
    device.cloud.deleteAccount();

    await eraseDeletedAccounts(device, null);

    expect(device.keyValueStorage.values.size).toBe(0);
  });

  test('is kept while the account exists', async () => {
    const device = await createSyncedDevice({ records: buildSmallLog() });

    await eraseDeletedAccounts(device, null);

    expect(device.keyValueStorage.values.size).toBeGreaterThan(0);
  });
});
