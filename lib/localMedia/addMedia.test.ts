import { TEST_ACCOUNT_ID, TEST_ACTIVITY_ID, TEST_SKATER_ID } from '@/dev/testing/factories';
import { buildRecording, openSmallLog, restartSession, setOnline } from '@/dev/testing/memory/testSession';

import { getOriginalDirectory } from './mediaPaths';

test('moves the file out of the cache and plays it offline', async () => {
  const { session, device } = await openSmallLog({ isOnline: false });
  const recording = buildRecording(device);

  const media = await session.addMedia(recording);

  expect(await device.fileStore.getSizeBytesAtUri(recording.sourceUri)).toBeNull();
  expect(await session.mediaFiles.locateOriginal(media.id)).toMatchObject({ isLocal: true });
});

test('creates an activity on the local date of capture', async () => {
  const { session, device } = await openSmallLog();
  const capturedAt = new Date(2026, 2, 14, 23, 30).toISOString();

  const media = await session.addMedia(buildRecording(device, { capturedAt }));

  expect(session.log.getState().activities.get(media.activityId)?.date).toBe('2026-03-14');
});

test('adds to the given activity', async () => {
  const { session, device } = await openSmallLog();

  const media = await session.addMedia(buildRecording(device, { activityId: TEST_ACTIVITY_ID }));

  expect(media.activityId).toBe(TEST_ACTIVITY_ID);
});

test('saves a clip whose skater and activity were deleted during the recording', async () => {
  const { session, device } = await openSmallLog();
  await session.deleteRecord('skaterProfiles', TEST_SKATER_ID);

  const media = await session.addMedia(buildRecording(device, { activityId: TEST_ACTIVITY_ID }));

  expect(session.log.getState().media.has(media.id)).toBe(true);
});

test('leaves the file in the cache when the disk is full', async () => {
  const { session, device } = await openSmallLog();
  const recording = buildRecording(device);
  device.keyValueStorage.isFull = true;

  await expect(session.addMedia(recording)).rejects.toMatchObject({ code: 'diskFull' });

  expect(await device.fileStore.getSizeBytesAtUri(recording.sourceUri)).toBe(1_000);
});

test('rejects an empty file', async () => {
  const { session, device } = await openSmallLog();

  await expect(session.addMedia(buildRecording(device, { content: 0 }))).rejects.toMatchObject({
    code: 'unreadableMedia',
  });
});

describe('at the next launch', () => {
  test('a save that failed after the move is completed', async () => {
    const { session, device } = await openSmallLog({ isOnline: false });
    const moveIn = device.fileStore.moveIn.bind(device.fileStore);
    jest.spyOn(device.fileStore, 'moveIn').mockImplementationOnce(async (sourceUri, path) => {
      await moveIn(sourceUri, path);
      device.keyValueStorage.isFull = true;
    });
    await expect(session.addMedia(buildRecording(device))).rejects.toMatchObject({ code: 'diskFull' });
    device.keyValueStorage.isFull = false;

    expect((await restartSession(session, device)).log.getState().media.size).toBe(2);
  });

  test.each(['files', 'outbox'])(
    'a clip is uploaded although the keys of section "%s" are unreadable',
    async (section) => {
      const { session, device, cloud } = await openSmallLog({ isOnline: false });
      const media = await session.addMedia(buildRecording(device));
      const { values } = device.keyValueStorage;
      for (const key of values.keys()) if (key.includes(`/${section}/`)) values.set(key, '{');

      await restartSession(session, device);
      await setOnline(device, true);

      expect(cloud.database.get('media', media.id)?.uploadState).toBe('uploaded');
    },
  );

  test('an original that no record names is not deleted', async () => {
    const { session, device } = await openSmallLog();
    const path = `${getOriginalDirectory(TEST_ACCOUNT_ID)}/unknown.mp4`;
    await device.fileStore.moveIn(device.fileStore.addCacheFile(), path);

    await restartSession(session, device);

    expect(await device.fileStore.getSizeBytes(path)).toBe(1_000);
  });
});
