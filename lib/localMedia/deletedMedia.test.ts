import { buildSegment, TEST_ACCOUNT_ID, TEST_ACTIVITY_ID, TEST_SKATER_ID } from '@/dev/testing/factories';
import { buildRecording, flushAsyncWork, openSmallLog, setOnline } from '@/dev/testing/memory/testSession';

import { RECOVERED_ACTIVITY_TITLE } from './deletedMedia';
import { getOriginalDirectory } from './mediaPaths';

const ORIGINAL_DIRECTORY = getOriginalDirectory(TEST_ACCOUNT_ID);

async function openWithUnsentClip() {
  const { session, device, cloud } = await openSmallLog({ isOnline: false });
  const recording = buildRecording(device, { activityId: TEST_ACTIVITY_ID, encodedTrackingPath: 'samples' });
  return { session, device, cloud, media: await session.addMedia(recording) };
}

describe('a clip that only this phone holds', () => {
  test('moves to a recovered activity when another phone deletes its activity', async () => {
    const { device, cloud, media } = await openWithUnsentClip();
    cloud.database.delete('activities', TEST_ACTIVITY_ID);

    await setOnline(device, true);

    const [activity] = cloud.listRecords('activities');
    expect(activity).toMatchObject({ title: RECOVERED_ACTIVITY_TITLE, skaterId: TEST_SKATER_ID });
    expect(cloud.listRecords('media')).toMatchObject([
      { activityId: activity?.id, bytes: media.bytes, uploadState: 'uploaded' },
    ]);
  });

  test('keeps its segments and tracking path through the recovery', async () => {
    const { session, device, cloud, media } = await openWithUnsentClip();
    await session.createRecord('segments', buildSegment({ mediaId: media.id, comment: 'First Axel' }));
    cloud.database.delete('activities', TEST_ACTIVITY_ID);

    await setOnline(device, true);

    expect(cloud.listRecords('segments')).toMatchObject([{ comment: 'First Axel' }]);
    expect(cloud.listRecords('trackingPaths')).toMatchObject([{ encodedSamples: 'samples' }]);
  });

  test('is recovered when another phone deletes the last skater', async () => {
    const { session, device, cloud, media } = await openWithUnsentClip();
    cloud.database.delete('skaterProfiles', TEST_SKATER_ID);

    await setOnline(device, true);

    expect([...session.log.getState().media.values()]).toMatchObject([{ bytes: media.bytes }]);
  });

  test('is recovered when another phone deletes its pending Media', async () => {
    const { session, device, cloud, media } = await openWithUnsentClip();
    await session.settings.update({ isWifiOnly: true });
    device.networkMonitor.setState({ isWifi: false });
    await setOnline(device, true);

    cloud.database.delete('media', media.id);
    await flushAsyncWork();

    expect(cloud.listRecords('media')).toContainEqual(expect.objectContaining({ bytes: media.bytes }));
  });

  test('is deleted, not recovered, when this phone deletes its activity', async () => {
    const { session, device, cloud } = await openWithUnsentClip();

    await session.deleteRecord('activities', TEST_ACTIVITY_ID);
    await setOnline(device, true);

    expect(cloud.listRecords('media')).toEqual([]);
    expect(await device.fileStore.listFileNames(ORIGINAL_DIRECTORY)).toEqual([]);
  });
});

test('an uploaded clip leaves this phone when another phone deletes it', async () => {
  const { device, cloud, media } = await openWithUnsentClip();
  await setOnline(device, true);

  cloud.database.delete('media', media.id);
  await flushAsyncWork();

  expect(await device.fileStore.listFileNames(ORIGINAL_DIRECTORY)).toEqual([]);
});
