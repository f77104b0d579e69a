import { act, fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { buildActivity, buildSegment, buildVideo, TEST_ACTIVITY_ID, TEST_MEDIA_ID } from '@/dev/testing/factories';
import { getNewestVideoPlayer, getVideoPlayers } from '@/dev/testing/fakeExpoVideo';
import { renderScreen, type RenderOptions } from '@/dev/testing/renderScreen';
import { loadVideos, pauseVideoAt, pressButton, typeText } from '@/dev/testing/reviewActions';
import type { Segment } from '@/domain/records/log';

/** Opens a 30 fps video, on a segment from 1 s to 4 s unless `segmentFields` is null. */
async function renderPlayer(segmentFields: Partial<Segment> | null = {}, options: RenderOptions = {}) {
  const segments = segmentFields ? [buildSegment({ elementId: '1A', ...segmentFields })] : [];
  const services = await renderScreen(
    { name: 'ClipPlayer', params: { mediaId: TEST_MEDIA_ID, segmentId: segments[0]?.id } },
    {
      ...options,
      records: {
        activities: [buildActivity({ id: TEST_ACTIVITY_ID })],
        media: [buildVideo({ id: TEST_MEDIA_ID })],
        segments,
      },
    },
  );
  if (options.isOnline !== false) await loadVideos();
  return services;
}

test('loops the opened segment', async () => {
  await renderPlayer();

  act(() => getNewestVideoPlayer().emitTimeUpdate(4.02));

  expect(getNewestVideoPlayer()).toMatchObject({ playing: true, currentTime: expect.closeTo(1, 1) });
});

test('stops at the end of the segment when Loop is off', async () => {
  await renderPlayer();
  await pressButton('Loop');

  act(() => getNewestVideoPlayer().emitTimeUpdate(4.02));

  expect(getNewestVideoPlayer().playing).toBe(false);
});

test('plays at a tenth of the speed', async () => {
  await renderPlayer();

  await pressButton('Speed: 1×');
  await pressButton('0.1× speed');

  expect(getNewestVideoPlayer().playbackRate).toBe(0.1);
});

test('seeks a step to the side of the frame boundary that the platform needs', async () => {
  await renderPlayer();
  await pauseVideoAt(2);

  await pressButton('Next frame');

  expect(screen.getByText('Frame 62 of 600')).toBeOnTheScreen();
  expect(getNewestVideoPlayer().currentTime * 30).toBeCloseTo(Platform.OS === 'android' ? 60.75 : 61.25);
});

test('shows air time and height with the uncertainty of one frame', async () => {
  await renderPlayer();
  await pressButton('Air time');

  await pauseVideoAt(2);
  await pressButton('Mark take-off');
  await pauseVideoAt(2.5);
  await pressButton('Mark landing');

  expect(screen.getByText('0.50 s · about 31 cm')).toBeOnTheScreen();
  expect(screen.getByText('±0.033 s and ±4 cm (one frame)')).toBeOnTheScreen();
});

test('questions an implausible air time and gives no height', async () => {
  await renderPlayer({ takeoffMs: 1500, landingMs: 3500 });

  await pressButton('Air time');

  expect(screen.getByText('2.00 s in the air?')).toBeOnTheScreen();
  expect(screen.queryByText(/cm/)).toBeNull();
});

test('says when the marks are estimates', async () => {
  await renderPlayer({ takeoffMs: 2000, landingMs: 2500, isAirTimeEstimated: true });

  await pressButton('Air time');

  expect(screen.getByText(/^Estimated automatically/)).toBeOnTheScreen();
});

test('creates one segment for both marks in a video without segments', async () => {
  const { cloud } = await renderPlayer(null);
  await pressButton('Air time');

  await pauseVideoAt(8);
  await pressButton('Mark take-off');
  await pauseVideoAt(8.4);
  await pressButton('Mark landing');

  await waitFor(() => expect(cloud.listRecords('segments')).toMatchObject([{ takeoffMs: 8000, landingMs: 8400 }]));
});

test('saves a comment and an outcome for the opened attempt', async () => {
  const { cloud } = await renderPlayer();

  await pressButton('Add a comment');
  typeText('Comment', 'Late arms ');
  await pressButton('Step-out');
  await pressButton('Save');

  await waitFor(() =>
    expect(cloud.listRecords('segments')).toMatchObject([{ comment: 'Late arms', outcome: 'stepOut' }]),
  );
});

test('holds portrait only while the attempt is edited', async () => {
  const canRotate = () => screen.UNSAFE_queryAllByProps({ screenOrientation: 'default' }).length > 0;
  await renderPlayer();

  await pressButton('Add a comment');
  const couldRotateDuringEdit = canRotate();
  await pressButton('Save');

  expect([couldRotateDuringEdit, canRotate()]).toEqual([false, true]);
});

test('opens the session of the attempt', async () => {
  await renderPlayer();

  await pressButton(/^Edit attempt/);
  await pressButton('Open session');

  expect(await screen.findByText('Session notes')).toBeOnTheScreen();
});

test('explains Follow skater for a video without a tracking path', async () => {
  await renderPlayer();

  await pressButton('Follow skater');

  expect(screen.getByText(/wasn’t tracked in this video/)).toBeOnTheScreen();
});

test('pauses when another screen opens above it', async () => {
  await renderPlayer();
  const player = getNewestVideoPlayer();

  await pressButton('Compare');

  expect(player.playing).toBe(false);
});

test('ignores a request to play while another screen covers it', async () => {
  await renderPlayer();
  await pressButton('Compare');

  await act(async () => fireEvent.press(screen.getByLabelText('Play', { includeHiddenElements: true })));

  expect(screen.queryByLabelText('Pause', { includeHiddenElements: true })).toBeNull();
  expect(getNewestVideoPlayer().playing).toBe(false);
});

test('pauses when the app goes to the background', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderPlayer();

  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

  expect(getNewestVideoPlayer().playing).toBe(false);
});

test('offers Play after the system has paused the player', async () => {
  await renderPlayer();

  act(() => getNewestVideoPlayer().pause());

  expect(await screen.findByLabelText('Play')).toBeOnTheScreen();
});

test('hides the controls during playback', async () => {
  await renderPlayer();

  await waitForElementToBeRemoved(() => screen.queryByLabelText('Close'));

  expect(screen.queryByLabelText('Pause')).toBeNull();
});

test('stays paused, and so keeps its controls, while the video needs a connection', async () => {
  await renderPlayer({}, { isOnline: false });

  await screen.findByText('This clip is in the cloud and needs a connection.');

  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
});

test('pauses when the export menu opens, so that the menu is not hidden with the controls', async () => {
  await renderPlayer();

  await pressButton('Save or share');

  expect(getNewestVideoPlayer().playing).toBe(false);
});

test('releases the decoder of a covered screen on Android only', async () => {
  await renderPlayer();
  const player = getNewestVideoPlayer();

  await pressButton('Compare');

  expect(player.isReleased).toBe(Platform.OS === 'android');
});

test('shows the same frame again after the screen above it closes', async () => {
  await renderPlayer();
  await pauseVideoAt(2);
  await pressButton('Compare');

  await pressButton('Back to the clip');
  await loadVideos();

  expect(getNewestVideoPlayer().currentTime).toBeCloseTo(2, 1);
});

test('releases the player when it closes', async () => {
  await renderPlayer();

  await pressButton('Close');

  expect(getVideoPlayers()).toEqual([]);
});
