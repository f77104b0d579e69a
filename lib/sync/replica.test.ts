import { buildSegment, TEST_ACCOUNT_ID, TEST_ACTIVITY_ID } from '@/dev/testing/factories';
import { createSyncedDevice } from '@/dev/testing/memory/memoryDevice';
import {
  buildSmallLog,
  flushAsyncWork,
  openSmallLog,
  openTestSession,
  restartSession,
  setOnline,
} from '@/dev/testing/memory/testSession';

import { MAX_CHUNK_LENGTH } from './chunkedCollection';

const KEY_PREFIX = `accounts/${TEST_ACCOUNT_ID}`;
const MAX_BYTES_PER_EDIT = 20_000;

function buildLogWithSegments(segmentCount: number) {
  const segments = Array.from({ length: segmentCount }, (_, index) => buildSegment({ id: `segment-${index}` }));
  return { ...buildSmallLog(), segments };
}

describe('a log of 3,000 segments', () => {
  test('persists at most 20 KB for one synced edit', async () => {
    const { session, device } = await openSmallLog({ records: buildLogWithSegments(3_000) });
    device.keyValueStorage.writtenBytes = 0;

    await session.updateRecord('segments', 'segment-1500', { comment: 'Arms in' });
    await flushAsyncWork();

    expect(session.outbox.getState().entries).toEqual([]);
    expect(device.keyValueStorage.writtenBytes).toBeLessThan(MAX_BYTES_PER_EDIT);
  });

  test('is stored in rows of at most one chunk', async () => {
    const device = await createSyncedDevice({ records: buildLogWithSegments(3_000) });

    const rowLengths = [...device.keyValueStorage.values.values()].map((value) => value.length);

    expect(Math.max(...rowLengths)).toBeLessThanOrEqual(MAX_CHUNK_LENGTH);
  });
});

test('a launch without changes writes nothing', async () => {
  const device = await createSyncedDevice({ records: buildSmallLog() });
  device.keyValueStorage.writtenBytes = 0;

  await openTestSession(device);

  expect(device.keyValueStorage.writtenBytes).toBe(0);
});

describe.each([
  ['malformed JSON', '[{"id":'],
  ['a record of the wrong shape', '[{"id":"segment-0"}]'],
])('a chunk with %s', (_description, storedText) => {
  async function openWithUnreadableChunk() {
    const device = await createSyncedDevice({ records: buildLogWithSegments(100), isOnline: false });
    device.keyValueStorage.values.set(`${KEY_PREFIX}/snapshot/segments/0`, storedText);
    return { device, session: await openTestSession(device) };
  }

  test('is reported, and leaves the other chunks readable', async () => {
    const { session } = await openWithUnreadableChunk();

    expect(session.unreadableCounts.getState().snapshotCount).toBe(1);
    expect(session.log.getState().segments.has('segment-99')).toBe(true);
  });

  test('does not make the log count as never downloaded', async () => {
    const { session } = await openWithUnreadableChunk();

    expect(session.log.getState().isDownloaded).toBe(true);
  });

  test('is restored by the next pull', async () => {
    const { session, device } = await openWithUnreadableChunk();

    await setOnline(device, true);

    expect(session.log.getState().segments.size).toBe(100);
  });
});

test('an unreadable outbox entry is reported, and the other entries are kept', async () => {
  const { session, device } = await openSmallLog({ isOnline: false });
  await session.updateRecord('activities', TEST_ACTIVITY_ID, { title: 'Axel day' });
  await session.updateRecord('activities', TEST_ACTIVITY_ID, { notes: 'Good ice' });
  device.keyValueStorage.values.set(`${KEY_PREFIX}/outbox/0`, '{');

  const restartedSession = await restartSession(session, device);

  expect(restartedSession.unreadableCounts.getState().editCount).toBe(1);
  expect(restartedSession.log.getState().activities.get(TEST_ACTIVITY_ID)?.notes).toBe('Good ice');
});

test('the log opens on a full disk', async () => {
  const device = await createSyncedDevice({ records: buildSmallLog() });
  device.keyValueStorage.isFull = true;
  device.cloud.putRecords({ segments: [buildSegment()] });

  const session = await openTestSession(device);

  expect(session.log.getState().activities.size).toBe(1);
  expect(session.syncStatus.getState().errorCode).toBe('diskFull');
});
