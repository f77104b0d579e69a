import { buildVideo, TEST_ACCOUNT_ID, TEST_MEDIA_ID } from '@/dev/testing/factories';
import {
  buildRecording,
  buildSmallLog,
  createSecondDevice,
  flushAsyncWork,
  openSmallLog,
  openTestSession,
  restartSession,
  setOnline,
} from '@/dev/testing/memory/testSession';
import { AppError } from '@/domain/errors';

import { getOriginalDirectory } from './mediaPaths';

describe('an original', () => {
  test('that is only in the cloud needs a connection', async () => {
    const { session } = await openSmallLog({ isOnline: false });

    await expect(session.mediaFiles.locateOriginal(TEST_MEDIA_ID)).rejects.toMatchObject({
      userMessage: 'This clip is in the cloud and needs a connection.',
    });
  });

  test('that is only in the cloud needs a connection on Wi-Fi without internet', async () => {
    const { session, cloud } = await openSmallLog();
    cloud.mediaStore.failure = new AppError('offline', 'The request got no response');

    await expect(session.mediaFiles.locateOriginal(TEST_MEDIA_ID)).rejects.toMatchObject({
      userMessage: 'This clip is in the cloud and needs a connection.',
    });
  });

  test('that is kept on the phone plays offline after a restart', async () => {
    const { session, device } = await openSmallLog();
    await session.mediaFiles.setKeptOnPhone(TEST_MEDIA_ID, true);
    await setOnline(device, false);

    const { mediaFiles } = await restartSession(session, device);

    expect(await mediaFiles.locateOriginal(TEST_MEDIA_ID)).toMatchObject({ isLocal: true });
  });

  test('is not downloaded when the phone lacks the space', async () => {
    const { session, device } = await openSmallLog();
    device.fileStore.availableBytes = 10;

    await expect(session.mediaFiles.setKeptOnPhone(TEST_MEDIA_ID, true)).rejects.toMatchObject({ code: 'diskFull' });
  });

  test('streams when its local file is missing', async () => {
    const { session, device } = await openSmallLog();
    await session.mediaFiles.getLocalUri(TEST_MEDIA_ID);
    await device.fileStore.delete(getOriginalDirectory(TEST_ACCOUNT_ID));

    expect(await session.mediaFiles.locateOriginal(TEST_MEDIA_ID)).toMatchObject({ isLocal: false });
  });

  test('that another phone has not uploaded says so', async () => {
    const media = buildVideo({ uploadState: 'pending' });
    const { session } = await openSmallLog({ records: { ...buildSmallLog(), media: [media] } });

    await expect(session.mediaFiles.locateOriginal(media.id)).rejects.toMatchObject({ code: 'mediaNotUploaded' });
  });
});

test('a thumbnail that was shown once is available offline', async () => {
  const { session, device } = await openSmallLog();
  await session.mediaFiles.getThumbnailUri(TEST_MEDIA_ID);
  await setOnline(device, false);

  expect(await session.mediaFiles.getThumbnailUri(TEST_MEDIA_ID)).toMatch(/^file:/);
});

describe('a tracking path', () => {
  test('is available offline on the phone that recorded it', async () => {
    const { session, device } = await openSmallLog({ isOnline: false });

    const media = await session.addMedia(buildRecording(device, { encodedTrackingPath: 'samples' }));

    expect(await session.mediaFiles.loadTrackingPath(media.id)).toBe('samples');
  });

  test('reaches another phone', async () => {
    const { session, device } = await openSmallLog();
    const media = await session.addMedia(buildRecording(device, { encodedTrackingPath: 'samples' }));
    await flushAsyncWork();

    const { mediaFiles } = await openTestSession(await createSecondDevice(device));

    expect(await mediaFiles.loadTrackingPath(media.id)).toBe('samples');
  });

  test('is fetched again when the server replaces it', async () => {
    const { session, device, cloud } = await openSmallLog();
    const media = await session.addMedia(buildRecording(device, { encodedTrackingPath: 'samples' }));
    await flushAsyncWork();

    cloud.putRecords({
      trackingPaths: [{ id: media.id, createdAt: media.createdAt, source: 'auto', encodedSamples: 'replaced' }],
      media: [{ ...media, trackingPathRevision: 'revision-2' }],
    });
    await flushAsyncWork();

    expect(await session.mediaFiles.loadTrackingPath(media.id)).toBe('replaced');
  });
});
