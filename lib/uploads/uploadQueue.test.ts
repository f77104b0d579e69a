import { TEST_ACCOUNT_ID } from '@/dev/testing/factories';
import type { SyncedDeviceOptions } from '@/dev/testing/memory/memoryDevice';
import {
  buildRecording,
  flushAsyncWork,
  openSmallLog,
  restartSession,
  setOnline,
  TEST_SEGMENT_ID,
} from '@/dev/testing/memory/testSession';
import { AppError } from '@/domain/errors';
import { FREE_QUOTA_BYTES } from '@/domain/limits';
import { buildObjectKey } from '@/domain/objectKeys';
import { BASE_RETRY_DELAY_MS } from '@/lib/async/retryingWorker';
import { getOriginalDirectory } from '@/lib/localMedia/mediaPaths';

import { getUploadStatus } from './uploadStatus';

const NEARLY_FULL_ACCOUNT = { usedBytes: FREE_QUOTA_BYTES - 999 };

afterEach(() => jest.useRealTimers());

/** Saves a clip of 1,000 bytes while offline. */
async function openWithPendingClip(options: SyncedDeviceOptions = {}) {
  const { session, device, cloud } = await openSmallLog({ ...options, isOnline: false });
  const media = await session.addMedia(buildRecording(device));
  return { session, device, cloud, media, getStatus: () => getUploadStatus(session, media.id) };
}

async function openWithHalfSentClip() {
  const context = await openWithPendingClip();
  context.cloud.mediaStore.uploadDelay = new Promise(() => undefined);
  await setOnline(context.device, true);
  return context;
}

test('a clip is pending while offline', async () => {
  const { getStatus } = await openWithPendingClip();

  expect(getStatus()).toEqual({ state: 'pending', reason: 'offline' });
});

test('a clip and its thumbnail upload when the connection returns', async () => {
  const { device, cloud, media } = await openWithPendingClip();

  await setOnline(device, true);

  expect(cloud.database.get('media', media.id)).toMatchObject({
    uploadState: 'uploaded',
    thumbKey: expect.any(String),
  });
});

describe('during an upload', () => {
  test('the status has the bytes sent', async () => {
    const { getStatus } = await openWithHalfSentClip();

    expect(getStatus()).toEqual({ state: 'uploading', sentBytes: 500, totalBytes: 1_000 });
  });

  test('the screen stays awake', async () => {
    const { device } = await openWithHalfSentClip();

    expect(device.keepAwakeTags.size).toBe(1);
  });

  test('an edit is not blocked', async () => {
    const { session, cloud } = await openWithHalfSentClip();

    await session.updateRecord('segments', TEST_SEGMENT_ID, { comment: 'Arms in' });
    await flushAsyncWork();

    expect(cloud.database.get('segments', TEST_SEGMENT_ID)?.comment).toBe('Arms in');
  });

  test('deleting the clip cancels the upload and releases the screen', async () => {
    const { session, device, cloud, media } = await openWithHalfSentClip();

    await session.deleteRecord('activities', media.activityId);
    await flushAsyncWork();

    expect(cloud.mediaStore.objects.has(buildObjectKey('original', media.id))).toBe(false);
    expect(device.keepAwakeTags.size).toBe(0);
  });

  test('a restart continues it', async () => {
    const { session, device, cloud, media } = await openWithHalfSentClip();
    cloud.mediaStore.uploadDelay = 0;

    const restartedSession = await restartSession(session, device);

    expect(getUploadStatus(restartedSession, media.id)).toEqual({ state: 'uploaded' });
  });
});

describe('Wi-Fi only', () => {
  test('is off by default', async () => {
    const { device, getStatus } = await openWithPendingClip();
    device.networkMonitor.setState({ isWifi: false });

    await setOnline(device, true);

    expect(getStatus()).toEqual({ state: 'uploaded' });
  });

  test('pauses an upload when Wi-Fi is lost', async () => {
    const { session, device, getStatus } = await openWithHalfSentClip();
    await session.settings.update({ isWifiOnly: true });

    device.networkMonitor.setState({ isWifi: false });
    await flushAsyncWork();

    expect(getStatus()).toEqual({ state: 'pending', reason: 'wifi' });
  });
});

describe('a clip that exceeds the quota', () => {
  async function openWithRefusedClip() {
    const context = await openWithPendingClip({ account: NEARLY_FULL_ACCOUNT });
    await setOnline(context.device, true);
    return context;
  }

  test('fails with the storage message and stays playable', async () => {
    const { session, media, getStatus } = await openWithRefusedClip();

    expect(getStatus()).toMatchObject({ state: 'failed', message: 'Storage full, free space or send feedback.' });
    expect(await session.mediaFiles.locateOriginal(media.id)).toMatchObject({ isLocal: true });
  });

  test('uploads once quota is available', async () => {
    const { cloud, getStatus } = await openWithRefusedClip();

    cloud.updateAccount({ usedBytes: FREE_QUOTA_BYTES - 1_000 });
    await flushAsyncWork();

    expect(getStatus()).toEqual({ state: 'uploaded' });
  });

  test('is not requested again while it still does not fit', async () => {
    const { cloud } = await openWithRefusedClip();
    const putObject = jest.spyOn(cloud.mediaStore, 'putObject');

    cloud.updateAccount({ usedBytes: FREE_QUOTA_BYTES - 500 });
    await flushAsyncWork();

    expect(putObject).not.toHaveBeenCalled();
  });

  test('does not block a smaller clip', async () => {
    const { session, device } = await openWithRefusedClip();

    const smallMedia = await session.addMedia(buildRecording(device, { content: 100 }));
    await flushAsyncWork();

    expect(getUploadStatus(session, smallMedia.id)).toEqual({ state: 'uploaded' });
  });
});

test('a transient error is retried after a delay', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const { device, cloud, getStatus } = await openWithPendingClip();
  cloud.mediaStore.failure = new AppError('internal', 'The storage is unavailable');
  await setOnline(device, true);
  cloud.mediaStore.failure = null;

  await jest.advanceTimersByTimeAsync(BASE_RETRY_DELAY_MS);

  expect(getStatus()).toEqual({ state: 'uploaded' });
});

test('a missing file fails with its own message', async () => {
  const { device, getStatus } = await openWithPendingClip();
  await device.fileStore.delete(getOriginalDirectory(TEST_ACCOUNT_ID));

  await setOnline(device, true);

  expect(getStatus()).toMatchObject({ state: 'failed', message: 'The file is no longer on this phone.' });
});

test('a thumbnail that cannot be created does not block the original', async () => {
  const { device, getStatus } = await openWithPendingClip();
  device.createThumbnail = () => Promise.reject(new Error('The codec is not supported'));

  await setOnline(device, true);

  expect(getStatus()).toEqual({ state: 'uploaded' });
});
