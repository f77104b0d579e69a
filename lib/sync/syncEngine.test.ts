import { buildActivity, buildSegment, buildSkater, TEST_ACTIVITY_ID, TEST_SKATER_ID } from '@/dev/testing/factories';
import { MemoryCloud } from '@/dev/testing/memory/memoryCloud';
import { createMemoryDevice, createSyncedDevice } from '@/dev/testing/memory/memoryDevice';
import {
  buildSmallLog,
  createSecondDevice,
  flushAsyncWork,
  openSmallLog,
  openTestSession,
  restartSession,
  setOnline,
  TEST_SEGMENT_ID,
} from '@/dev/testing/memory/testSession';
import { AppError } from '@/domain/errors';
import { BASE_RETRY_DELAY_MS } from '@/lib/async/retryingWorker';

import { PULL_OVERLAP_MS } from './pullChanges';

afterEach(() => jest.useRealTimers());

describe('offline', () => {
  test('a cold start shows the stored log with the unsent edits', async () => {
    const { session, device } = await openSmallLog({ isOnline: false });
    await session.updateRecord('segments', TEST_SEGMENT_ID, { comment: 'Arms in' });

    const restartedSession = await restartSession(session, device);

    expect(restartedSession.log.getState().segments.get(TEST_SEGMENT_ID)?.comment).toBe('Arms in');
  });

  test('edits replay in order when the connection returns', async () => {
    const { session, device, cloud } = await openSmallLog({ isOnline: false });
    const { id } = await session.createRecord('activities', buildActivity());
    for (let titleIndex = 0; titleIndex <= 11; titleIndex++) {
      await session.updateRecord('activities', id, { title: `Title ${titleIndex}` });
    }
    await restartSession(session, device);

    await setOnline(device, true);

    expect(cloud.database.get('activities', id)?.title).toBe('Title 11');
  });

  test('a new phone does not report the log as downloaded', async () => {
    const device = createMemoryDevice(new MemoryCloud());
    await setOnline(device, false);

    expect((await openTestSession(device)).log.getState().isDownloaded).toBe(false);
  });
});

describe('two phones', () => {
  async function openTwoOfflinePhones() {
    const first = await openSmallLog({ isOnline: false });
    const secondDevice = await createSecondDevice(first.device);
    await setOnline(secondDevice, false);
    const secondSession = await openTestSession(secondDevice);
    async function connectBoth() {
      await setOnline(first.device, true);
      await setOnline(secondDevice, true);
    }
    return { firstSession: first.session, secondSession, cloud: first.cloud, connectBoth };
  }

  test('edits to different fields both survive', async () => {
    const { firstSession, secondSession, connectBoth } = await openTwoOfflinePhones();
    await firstSession.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day' });
    await secondSession.updateRecord('activities', TEST_ACTIVITY_ID, { notes: 'Good ice' });

    await connectBoth();

    for (const { log } of [firstSession, secondSession]) {
      expect(log.getState().activities.get(TEST_ACTIVITY_ID)).toMatchObject({ title: 'Axel day', notes: 'Good ice' });
    }
  });

  test('an edit of a record that the other phone deleted is dropped', async () => {
    const { firstSession, secondSession, connectBoth } = await openTwoOfflinePhones();
    await firstSession.deleteRecord('activities', TEST_ACTIVITY_ID);
    await secondSession.updateRecord('segments', TEST_SEGMENT_ID, { comment: 'Late' });

    await connectBoth();

    expect(secondSession.log.getState().segments.size).toBe(0);
    expect(secondSession.outbox.getState().entries).toEqual([]);
  });

  test('a move to a deleted skater leaves the activity where it was', async () => {
    const { firstSession, secondSession, cloud, connectBoth } = await openTwoOfflinePhones();
    const skater = buildSkater({ name: 'Mia' });
    cloud.putRecords({ skaterProfiles: [skater] });
    await firstSession.deleteRecord('skaterProfiles', skater.id);
    await secondSession.updateRecord('activities', TEST_ACTIVITY_ID, { skaterId: skater.id });

    await connectBoth();

    expect(secondSession.log.getState().activities.get(TEST_ACTIVITY_ID)?.skaterId).toBe(TEST_SKATER_ID);
  });

  test('a wrong device clock loses no edit', async () => {
    const { firstSession, secondSession, connectBoth } = await openTwoOfflinePhones();
    jest.useFakeTimers({ now: new Date('2090-01-01'), doNotFake: ['setImmediate', 'nextTick'] });
    await firstSession.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Earlier edit' });
    await connectBoth();

    jest.setSystemTime(new Date('2001-01-01'));
    await secondSession.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Later edit' });
    await flushAsyncWork();

    expect(firstSession.log.getState().activities.get(TEST_ACTIVITY_ID)?.title).toBe('Later edit');
  });
});

describe('pulls', () => {
  test("a function's write appears without a request", async () => {
    const { session, cloud } = await openSmallLog();

    cloud.updateAccount({ usedBytes: 123 });
    await flushAsyncWork();

    expect(session.log.getState().account?.usedBytes).toBe(123);
  });

  test('a write that commits late with an older timestamp is not missed', async () => {
    const { session, device, cloud } = await openSmallLog({ isOnline: false });
    cloud.database.nowMs -= PULL_OVERLAP_MS / 2;
    cloud.putRecords({ segments: [buildSegment({ id: 'late-segment' })] });

    await setOnline(device, true);

    expect(session.log.getState().segments.has('late-segment')).toBe(true);
  });

  test('a change that a full disk refused is pulled again', async () => {
    const { session, device, cloud } = await openSmallLog();
    cloud.database.writeIntervalMs = 10 * PULL_OVERLAP_MS;
    jest.spyOn(device.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    cloud.putRecords({ segments: [buildSegment()] });
    await Promise.resolve();
    cloud.putRecords({ segments: [buildSegment()] });
    await flushAsyncWork();

    const restartedSession = await restartSession(session, device);

    expect(restartedSession.log.getState().segments.size).toBe(3);
  });

  test('a slow pull does not replace a newer version', async () => {
    const device = await createSyncedDevice({ records: buildSmallLog() });
    const remoteLog = device.createRemoteLog(device.cloud.accountId);
    const pullSlowly: typeof remoteLog.pull = async (...args) => {
      const staleChanges = await remoteLog.pull(...args);
      device.cloud.putRecords({ activities: [buildActivity({ id: TEST_ACTIVITY_ID, title: 'Newer' })] });
      await flushAsyncWork();
      return staleChanges;
    };
    const session = await openTestSession({ ...device, createRemoteLog: () => ({ ...remoteLog, pull: pullSlowly }) });

    await session.pull(['activities']);
    await flushAsyncWork();

    expect(session.log.getState().activities.get(TEST_ACTIVITY_ID)?.title).toBe('Newer');
  });

  test('a first download that finishes after a later one does not replace a newer version', async () => {
    const cloud = new MemoryCloud();
    cloud.putRecords(buildSmallLog());
    const device = createMemoryDevice(cloud);
    const remoteLog = device.createRemoteLog(cloud.accountId);
    const pendingResponses: (() => void)[] = [];
    const pull = jest.spyOn(remoteLog, 'pull').mockImplementation((name, sinceMs) => {
      const staleChanges = cloud.database.listChanges(name, sinceMs);
      return new Promise((resolve) => pendingResponses.push(() => resolve(staleChanges)));
    });
    const session = await openTestSession({ ...device, createRemoteLog: () => remoteLog });
    pull.mockRestore();
    cloud.putRecords({ activities: [buildActivity({ id: TEST_ACTIVITY_ID, title: 'Newer' })] });
    session.reconnect();
    await flushAsyncWork();

    pendingResponses.forEach((respond) => respond());
    await flushAsyncWork();

    expect(session.log.getState().activities.get(TEST_ACTIVITY_ID)?.title).toBe('Newer');
  });

  test('a pending deletion overrides a newer server version', async () => {
    const { session, cloud } = await openSmallLog();
    jest.spyOn(cloud.database, 'write').mockImplementation(() => {
      throw new AppError('offline', 'The request was lost');
    });
    await session.deleteRecord('skaterProfiles', TEST_SKATER_ID);

    cloud.putRecords({ skaterProfiles: [buildSkater({ id: TEST_SKATER_ID, name: 'Renamed' })] });
    await flushAsyncWork();

    expect(session.log.getState().skaterProfiles.size).toBe(0);
  });

  describe('a record that arrives before its parent', () => {
    async function openWithOrphanedActivity() {
      const { session, cloud } = await openSmallLog();
      cloud.putRecords({ activities: [buildActivity({ id: 'early-activity', skaterId: 'late-skater' })] });
      await flushAsyncWork();
      return { session, cloud };
    }

    test('is hidden', async () => {
      const { session } = await openWithOrphanedActivity();

      expect(session.log.getState().activities.has('early-activity')).toBe(false);
    });

    test('appears with its parent', async () => {
      const { session, cloud } = await openWithOrphanedActivity();

      cloud.putRecords({ skaterProfiles: [buildSkater({ id: 'late-skater' })] });
      await flushAsyncWork();

      expect(session.log.getState().activities.has('early-activity')).toBe(true);
    });
  });

  test('an invalid server document is counted and the others are applied', async () => {
    const { session, cloud } = await openSmallLog();

    cloud.database.put('segments', { id: 'invalid-segment' });
    cloud.putRecords({ segments: [buildSegment()] });
    await flushAsyncWork();

    expect(session.log.getState().segments.size).toBe(2);
    expect(session.unreadableCounts.getState().documentCount).toBe(1);
  });
});

test('a transient error is retried after a delay', async () => {
  const { session, cloud } = await openSmallLog();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  jest.spyOn(cloud.database, 'write').mockImplementationOnce(() => {
    throw new AppError('timeout', 'The request timed out');
  });
  await session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day' });
  await flushAsyncWork();

  await jest.advanceTimersByTimeAsync(BASE_RETRY_DELAY_MS);

  expect(cloud.database.get('activities', TEST_ACTIVITY_ID)?.title).toBe('Axel day');
});

describe('waitForOutbox', () => {
  test('resolves once the server has the record', async () => {
    const { session, cloud } = await openSmallLog();
    const { id } = await session.createRecord('segments', buildSegment());

    await session.waitForOutbox([id]);

    expect(cloud.database.get('segments', id)).toBeDefined();
  });

  test('rejects offline', async () => {
    const { session } = await openSmallLog({ isOnline: false });
    const { id } = await session.createRecord('segments', buildSegment());

    await expect(session.waitForOutbox([id])).rejects.toMatchObject({ code: 'offline' });
  });

  test('rejects when the server refuses the edit', async () => {
    const { session, cloud } = await openSmallLog();
    cloud.database.shouldRefuse = () => true;
    const { id } = await session.createRecord('segments', buildSegment());

    await expect(session.waitForOutbox([id])).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

describe('lost access', () => {
  test('a deleted account is reported', async () => {
    const { session, cloud } = await openSmallLog();

    cloud.deleteAccount();
    await flushAsyncWork();

    expect(session.syncStatus.getState().isAccountDeleted).toBe(true);
  });

  test('an expired sign-in keeps the edits queued and is not taken for a deletion', async () => {
    const { session, device, cloud } = await openSmallLog({ isOnline: false });
    await session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day' });
    jest.spyOn(cloud.database, 'get').mockImplementation(() => {
      throw new AppError('permissionDenied', 'The token has expired');
    });

    await setOnline(device, true);

    expect(session.outbox.getState().entries).toMatchObject([{ refusalCode: null }]);
    expect(session.syncStatus.getState().isAccountDeleted).toBe(false);
  });
});
