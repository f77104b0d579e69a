import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildActivity,
  buildCustomElement,
  buildPhoto,
  buildSegment,
  buildSkater,
  buildVideo,
  TEST_ACTIVITY_ID,
  TEST_MEDIA_ID,
  TEST_SKATER_ID,
} from '@/dev/testing/factories';
import { getNewestVideoPlayer } from '@/dev/testing/fakeExpoVideo';
import { renderScreen, type RenderOptions } from '@/dev/testing/renderScreen';
import { layOutViews, loadVideos, pauseVideoAt, pressButton, typeText } from '@/dev/testing/reviewActions';
import type { TestServices } from '@/dev/testing/testServices';
import type { Segment } from '@/domain/records/log';

const video = buildVideo({ id: TEST_MEDIA_ID });

function renderDetails(records: RenderOptions['records'] = {}, options: RenderOptions = {}) {
  return renderScreen(
    { name: 'ActivityDetails', params: { activityId: TEST_ACTIVITY_ID } },
    { ...options, records: { activities: [buildActivity({ id: TEST_ACTIVITY_ID })], media: [video], ...records } },
  );
}

/** Renders one segment from 1 s to 4 s, and selects it. */
async function renderSelectedSegment(overrides: Partial<Segment> = {}, records: RenderOptions['records'] = {}) {
  const services = await renderDetails({ ...records, segments: [buildSegment(overrides)] });
  await loadVideos();
  await pressButton(/, 0:01.0 – 0:04.0/);
  return services;
}

function expectSegments({ cloud }: TestServices, segments: Partial<Segment>[]) {
  const listSegments = () => cloud.listRecords('segments').sort((first, second) => first.startMs - second.startMs);
  return waitFor(() => expect(listSegments()).toMatchObject(segments));
}

describe('media', () => {
  test('acceptance 2: shows no Delete control on the only video', async () => {
    await renderDetails();

    expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  test('acceptance 3: deleting one of two videos keeps the activity with one video and hides Delete', async () => {
    const secondVideo = buildVideo();
    const { cloud } = await renderDetails({ media: [video, secondVideo] });

    await pressButton('Delete video');
    await pressButton('Delete');

    await waitFor(() => expect(cloud.listRecords('media')).toMatchObject([{ id: secondVideo.id }]));
    expect(cloud.listRecords('activities')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Video 1 of 1' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  test('says that a cloud video needs a connection while offline', async () => {
    await renderDetails({}, { isOnline: false });

    expect(await screen.findByText('This clip is in the cloud and needs a connection.')).toBeOnTheScreen();
  });

  test('resumes on a new player at the same position when a stream fails', async () => {
    await renderDetails();
    await loadVideos();
    await pauseVideoAt(6);

    await act(async () => getNewestVideoPlayer().failLoading('HTTP 403'));
    await loadVideos();

    expect(getNewestVideoPlayer().seekTimes).toEqual([expect.closeTo(6, 1)]);
  });

  test('opens a new player when a failed video is retried', async () => {
    await renderDetails({}, { localMedia: [video] });
    await loadVideos();
    const failedPlayer = getNewestVideoPlayer();
    act(() => failedPlayer.failLoading('Decoder error'));

    await pressButton('Try again');

    await waitFor(() => expect(getNewestVideoPlayer()).toMatchObject({ status: 'loading' }));
    expect(screen.queryByText('Couldn’t play this video.')).toBeNull();
  });

  test('saves a video that is on the phone to Photos while offline', async () => {
    const { photoLibrary } = await renderDetails({}, { localMedia: [video], isOnline: false });

    await pressButton('Save to Photos');

    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
    expect(photoLibrary.saveFile).toHaveBeenCalledWith(expect.stringMatching(/media-1\.mp4$/));
  });

  test('downloads a cloud video when Keep on phone is turned on', async () => {
    await renderDetails();

    await pressButton('Keep on phone');

    expect(await screen.findByRole('button', { name: 'Stop keeping on phone' })).toBeOnTheScreen();
  });

  test('shares a photo from its full-screen viewer', async () => {
    const { shareSheet } = await renderDetails({ media: [buildPhoto()] });

    await pressButton('Open full screen');
    await pressButton('Save or share');
    await pressButton('Share');

    await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalledWith(expect.any(String), 'image/jpeg'));
  });
});

describe('session', () => {
  test('saves the title and the notes without surrounding spaces', async () => {
    const { cloud } = await renderDetails();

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
    const { cloud } = await renderDetails({ skaterProfiles: [buildSkater({ id: TEST_SKATER_ID }), leo] });

    await pressButton('Edit session');
    await pressButton('Leo');
    await pressButton('Save');

    await waitFor(() => expect(cloud.listRecords('activities')).toMatchObject([{ skaterId: leo.id }]));
  });

  test('asks before it discards typed notes', async () => {
    await renderDetails();
    await pressButton('Edit notes');
    typeText('Notes', 'Knee drive');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Knee drive');
  });

  test('says when the session no longer exists', async () => {
    await renderDetails({ activities: [], media: [] });

    expect(screen.getByText('This session was deleted')).toBeOnTheScreen();
  });
});

describe('segments', () => {
  test('acceptance 5: start 5,000 and end 4,000 block Save with a validation message', async () => {
    const services = await renderSelectedSegment();

    await pressButton('Edit times and comment');
    typeText('Start', '5,000');
    typeText('End', '4,000');
    await pressButton('Save');

    expect(screen.getByText('The end must come after the start.')).toBeOnTheScreen();
    await expectSegments(services, [{ startMs: 1000, endMs: 4000 }]);
  });

  test('saves typed times and a comment', async () => {
    const services = await renderSelectedSegment();

    await pressButton('Edit times and comment');
    typeText('Start', '5');
    typeText('End', '0:07,25');
    typeText('Comment', 'Late arms');
    await pressButton('Save');

    await expectSegments(services, [{ startMs: 5000, endMs: 7250, comment: 'Late arms' }]);
  });

  test('labels the next attempt with a recent element and an outcome in three taps', async () => {
    const services = await renderSelectedSegment({ elementId: '2S' });
    await pauseVideoAt(10);

    await pressButton('Add segment');
    await pressButton('Label as Double Salchow');
    await pressButton('Two-footed');

    await expectSegments(services, [{}, { startMs: 7500, endMs: 11_500, elementId: '2S', outcome: 'twoFooted' }]);
  });

  test('labels a whole clip offline from a typed name', async () => {
    await renderDetails({}, { localMedia: [video], isOnline: false });

    await pressButton('Label whole clip');
    typeText('Search elements', 'double axle');
    await pressButton('Double Axel');

    expect(await screen.findByRole('button', { name: 'Double Axel, 0:00.0 – 0:20.0' })).toBeOnTheScreen();
  });

  test('offers clean and needs work for a spin', async () => {
    await renderSelectedSegment({ elementId: 'SSp' });

    expect(screen.getByRole('button', { name: 'Needs work' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Two-footed' })).toBeNull();
  });

  test('sets the end to the playhead', async () => {
    const services = await renderSelectedSegment();
    await pauseVideoAt(3);

    await pressButton('Set end to playhead');

    await expectSegments(services, [{ startMs: 1000, endMs: 3000 }]);
  });

  test('moves the zoomed timeline and the playhead to a later part of the video', async () => {
    await renderDetails();

    await pressButton('Zoom in');
    await pressButton('Show later');

    expect(screen.getByText('0:08 – 0:18')).toBeOnTheScreen();
    expect(screen.getByText('0:13.00')).toBeOnTheScreen();
  });

  test('saves the range when a handle is dragged', async () => {
    const services = await renderSelectedSegment();
    // The timeline zooms to 10 s around the segment, so 50 points are 1 s.
    await layOutViews({ width: 500, height: 52 });

    await act(async () =>
      fireGestureHandler(getByGestureTestId('endMs-handle'), [
        { state: State.ACTIVE, translationX: 10 },
        { state: State.END, translationX: 50 },
      ]),
    );

    await expectSegments(services, [{ startMs: 1000, endMs: 5000 }]);
  });

  test('restores a removed segment with its label on Undo', async () => {
    const services = await renderSelectedSegment({ elementId: '1A', outcome: 'clean', comment: 'High' });
    await pressButton('Remove segment');
    await expectSegments(services, []);

    await pressButton('Undo');

    await expectSegments(services, [{ startMs: 1000, elementId: '1A', outcome: 'clean', comment: 'High' }]);
  });

  test('plays the next unlabelled segment', async () => {
    const segments = [
      buildSegment(),
      buildSegment({ startMs: 5000, endMs: 7000, elementId: '1A' }),
      buildSegment({ startMs: 9000, endMs: 12_000 }),
    ];
    await renderDetails({ segments });
    await loadVideos();
    await pressButton(/, 0:01.0 – 0:04.0/);

    await pressButton('Next unlabelled segment');

    expect(getNewestVideoPlayer()).toMatchObject({ playing: true, currentTime: expect.closeTo(9, 1) });
  });
});

describe('element picker', () => {
  const backflip = buildCustomElement({ name: 'Backflip', code: '' });

  test('opens on the detected category', async () => {
    await renderSelectedSegment({ source: 'auto', detectedKind: 'spin' });

    await pressButton('Element');

    expect(screen.getByRole('button', { name: 'Spins', selected: true })).toBeOnTheScreen();
  });

  test('builds a combination with a waltz jump by tapping', async () => {
    const services = await renderSelectedSegment();

    for (const name of ['Element', 'Build a combination', 'Waltz jump', 'Single toe loop', 'Use combination']) {
      await pressButton(name);
    }

    await expectSegments(services, [{ elementId: 'waltz-jump+1T' }]);
  });

  test('adds the searched text as a custom element and labels with it', async () => {
    await renderSelectedSegment();
    await pressButton('Element');
    typeText('Search elements', 'Raspberry twist');

    await pressButton('Add as a custom element');
    await pressButton('Add element');

    expect(await screen.findByRole('button', { name: /^Raspberry twist, / })).toBeOnTheScreen();
  });

  test('asks before closing discards a typed custom element', async () => {
    await renderSelectedSegment();
    await pressButton('Element');
    await pressButton('Add a custom element');
    typeText('Name', 'Raspberry twist');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Raspberry twist');
  });

  test('refuses a custom element with the name of a built-in one', async () => {
    await renderSelectedSegment();
    await pressButton('Element');
    await pressButton('Add a custom element');
    typeText('Name', ' sit  SPIN');

    await pressButton('Add element');

    expect(screen.getByText('There is already an element with this name.')).toBeOnTheScreen();
  });

  test('shows the new name of a custom element on its attempts', async () => {
    await renderSelectedSegment({ elementId: backflip.id }, { elements: [backflip] });
    await pressButton('Element');
    await pressButton('Edit Backflip');
    typeText('Name', 'Somersault');

    await pressButton('Save element');

    expect(await screen.findByRole('button', { name: /^Somersault, / })).toBeOnTheScreen();
  });

  test('keeps the label of an attempt whose custom element is deleted', async () => {
    await renderSelectedSegment({ elementId: backflip.id }, { elements: [backflip] });
    await pressButton('Element');
    await pressButton('Edit Backflip');

    await pressButton('Delete element');

    await screen.findByLabelText('Search elements');
    expect(screen.queryByRole('button', { name: 'Edit Backflip' })).toBeNull();
    expect(screen.getByRole('button', { name: /^Backflip, / })).toBeOnTheScreen();
  });

  test('restores a deleted custom element that is added again', async () => {
    const services = await renderSelectedSegment({}, { elements: [{ ...backflip, isArchived: true }] });
    await pressButton('Element');
    await pressButton('Add a custom element');
    typeText('Name', 'back flip');

    await pressButton('Add element');

    await expectSegments(services, [{ elementId: backflip.id }]);
  });
});
