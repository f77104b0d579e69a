import { screen, waitFor } from '@testing-library/react-native';

import {
  buildActivity,
  buildPhoto,
  buildProgram,
  buildSkater,
  buildVideo,
  TEST_ACTIVITY_ID,
  TEST_SKATER_ID,
} from '@/dev/testing/factories';
import { renderActivityDetails, TEST_VIDEO } from '@/dev/testing/renderActivityDetails';
import { pressButton, typeText } from '@/dev/testing/reviewActions';

describe('media', () => {
  test('acceptance 2: shows no Delete control on the only video', async () => {
    await renderActivityDetails();

    expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  test('acceptance 3: deleting one of two videos keeps the activity with one video and hides Delete', async () => {
    const secondVideo = buildVideo();
    const { cloud } = await renderActivityDetails({ media: [TEST_VIDEO, secondVideo] });

    await pressButton('Delete video');
    await pressButton('Delete');

    await waitFor(() => expect(cloud.listRecords('media')).toMatchObject([{ id: secondVideo.id }]));
    expect(cloud.listRecords('activities')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Video 1 of 1' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  test('saves a video that is on the phone to Photos while offline', async () => {
    const { photoLibrary } = await renderActivityDetails({}, { localMedia: [TEST_VIDEO], isOnline: false });

    await pressButton('Save to Photos');

    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
    expect(photoLibrary.saveFile).toHaveBeenCalledWith(expect.stringMatching(/media-1\.mp4$/));
  });

  test('downloads a cloud video when Keep on phone is turned on', async () => {
    await renderActivityDetails();

    await pressButton('Keep on phone');

    expect(await screen.findByRole('button', { name: 'Stop keeping on phone' })).toBeOnTheScreen();
  });

  test('shares a photo from its full-screen viewer', async () => {
    const { shareSheet } = await renderActivityDetails({ media: [buildPhoto()] });

    await pressButton('Open full screen');
    await pressButton('Save or share');
    await pressButton('Share');

    await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalledWith(expect.any(String), 'image/jpeg'));
  });
});

describe('moving one of two videos to another skater', () => {
  const leo = buildSkater({ name: 'Leo' });
  const activity = buildActivity({ id: TEST_ACTIVITY_ID });
  const records = { skaterProfiles: [buildSkater({ id: TEST_SKATER_ID }), leo], media: [TEST_VIDEO, buildVideo()] };

  async function moveVideoToLeo() {
    await pressButton('Move to another skater');
    await pressButton('Leo');
  }

  test('adds it to their session of the same date', async () => {
    const leosActivity = buildActivity({ skaterId: leo.id, date: activity.date });
    const { cloud } = await renderActivityDetails({ ...records, activities: [activity, leosActivity] });

    await moveVideoToLeo();

    const movedVideo = expect.objectContaining({ id: TEST_VIDEO.id, activityId: leosActivity.id });
    await waitFor(() => expect(cloud.listRecords('media')).toContainEqual(movedVideo));
  });

  test('creates a session on that date if they have none', async () => {
    const { cloud } = await renderActivityDetails(records);

    await moveVideoToLeo();

    await waitFor(() => {
      const { activityId } = cloud.listRecords('media').find(({ id }) => id === TEST_VIDEO.id);
      const targetActivity = cloud.listRecords('activities').find(({ id }) => id === activityId);
      expect(targetActivity).toMatchObject({ skaterId: leo.id, date: activity.date });
    });
  });

  test("is disabled for a program's video", async () => {
    await renderActivityDetails({ ...records, programs: [buildProgram({ referenceMediaId: TEST_VIDEO.id })] });

    expect(screen.getByLabelText('Move to another skater')).toBeDisabled();
  });
});

describe('session', () => {
  test('saves the title and the notes without surrounding spaces', async () => {
    const { cloud } = await renderActivityDetails();

    await pressButton('Edit session');
    typeText('Title', ' Axel lesson ');
    typeText('Notes', 'Knee drive\n');
    await pressButton('Save');

    await waitFor(() =>
      expect(cloud.listRecords('activities')).toMatchObject([{ title: 'Axel lesson', notes: 'Knee drive' }]),
    );
  });

  test('moves the session to another skater', async () => {
    const leo = buildSkater({ name: 'Leo' });
    const { cloud } = await renderActivityDetails({ skaterProfiles: [buildSkater({ id: TEST_SKATER_ID }), leo] });

    await pressButton('Edit session');
    await pressButton('Leo');
    await pressButton('Save');

    await waitFor(() => expect(cloud.listRecords('activities')).toMatchObject([{ skaterId: leo.id }]));
  });

  test('asks before it discards typed notes', async () => {
    await renderActivityDetails();
    await pressButton('Edit notes');
    typeText('Notes', 'Knee drive');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Knee drive');
  });

  test('says when the session no longer exists', async () => {
    await renderActivityDetails({ activities: [], media: [] });

    expect(screen.getByText('This session was deleted')).toBeOnTheScreen();
  });
});
