import { millisecondsInDay } from 'date-fns/constants';

import { buildRecording, flushAsyncWork, openSmallLog } from '@/dev/testing/memory/testSession';
import type { AccountSession } from '@/lib/session/accountSession';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

async function advanceDays(dayCount: number) {
  await jest.advanceTimersByTimeAsync(dayCount * millisecondsInDay);
}

async function openWithClip({ isOnline }: { isOnline: boolean }) {
  const { session, device } = await openSmallLog({ isOnline });
  const { id: mediaId } = await session.addMedia(buildRecording(device));
  await flushAsyncWork();
  return { session, mediaId };
}

async function isOnPhone(session: AccountSession, mediaId: string) {
  return (await session.mediaFiles.locateOriginal(mediaId)).isLocal;
}

test('an uploaded clip stays for 7 days', async () => {
  const { session, mediaId } = await openWithClip({ isOnline: true });

  await advanceDays(6.9);

  expect(await isOnPhone(session, mediaId)).toBe(true);
});

test('an uploaded clip streams after 7 days without being opened', async () => {
  const { session, mediaId } = await openWithClip({ isOnline: true });

  await advanceDays(7.1);

  expect(await isOnPhone(session, mediaId)).toBe(false);
});

test('opening a clip restarts the 7 days', async () => {
  const { session, mediaId } = await openWithClip({ isOnline: true });
  await advanceDays(5);

  await session.mediaFiles.markOpened(mediaId);
  await advanceDays(5);

  expect(await isOnPhone(session, mediaId)).toBe(true);
});

test('a clip that is not uploaded is never removed', async () => {
  const { session, mediaId } = await openWithClip({ isOnline: false });

  await advanceDays(30);
  await session.freePhoneSpace();

  expect(await isOnPhone(session, mediaId)).toBe(true);
});

test('a kept clip is never removed', async () => {
  const { session, mediaId } = await openWithClip({ isOnline: true });
  await session.mediaFiles.setKeptOnPhone(mediaId, true);

  await advanceDays(30);
  await session.freePhoneSpace();

  expect(await isOnPhone(session, mediaId)).toBe(true);
});

test('freeing space removes an uploaded clip at once', async () => {
  const { session, mediaId } = await openWithClip({ isOnline: true });

  expect(await session.freePhoneSpace()).toBe(1_000);
  expect(await isOnPhone(session, mediaId)).toBe(false);
});

test('no file of a deleted clip remains', async () => {
  const { session, device } = await openSmallLog();
  const media = await session.addMedia(buildRecording(device, { encodedTrackingPath: 'samples' }));
  await flushAsyncWork();

  await session.deleteRecord('activities', media.activityId);
  await advanceDays(0.1);

  expect([...device.fileStore.contentsByUri.keys()]).toEqual([]);
});
