import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildSegment, buildVideo } from '@/dev/testing/factories';
import { getNewestVideoPlayer } from '@/dev/testing/fakeExpoVideo';
import {
  expectSegments,
  renderActivityDetails,
  renderSelectedSegment,
  TEST_VIDEO,
} from '@/dev/testing/renderActivityDetails';
import { layOutViews, loadVideos, pauseVideoAt, pressButton, tapAt, typeText } from '@/dev/testing/reviewActions';

describe('player', () => {
  test('says that a cloud video needs a connection while offline', async () => {
    await renderActivityDetails({}, { isOnline: false });

    expect(await screen.findByText('This clip is in the cloud and needs a connection.')).toBeOnTheScreen();
  });

  test('resumes on a new player at the same position when a stream fails', async () => {
    await renderActivityDetails();
    await loadVideos();
    await pauseVideoAt(6);

    await act(async () => getNewestVideoPlayer().failLoading('HTTP 403'));
    await loadVideos();

    expect(getNewestVideoPlayer().seekTimes).toEqual([expect.closeTo(6, 1)]);
  });

  test('opens a new player when a failed video is retried', async () => {
    await renderActivityDetails({}, { localMedia: [TEST_VIDEO] });
    await loadVideos();
    const failedPlayer = getNewestVideoPlayer();
    act(() => failedPlayer.failLoading('Decoder error'));

    await pressButton('Try again');

    await waitFor(() => expect(getNewestVideoPlayer()).toMatchObject({ status: 'loading' }));
    expect(screen.queryByText('Couldn’t play this video.')).toBeNull();
  });

  test('opens full screen at the playhead', async () => {
    await renderActivityDetails();
    await loadVideos();
    await pauseVideoAt(6);

    await pressButton('Open full screen');

    expect(screen.getByText('Frame 181 of 600')).toBeOnTheScreen();
  });
});

describe('timeline', () => {
  const segments = [
    buildSegment({ elementId: '1A' }),
    buildSegment({ startMs: 10_000, endMs: 10_300, elementId: '2S' }),
  ];

  test('moves the zoomed timeline and the playhead to a later part of the video', async () => {
    await renderActivityDetails();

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

  test('zooms out when the selection ends', async () => {
    await renderSelectedSegment();

    await pressButton('Done');

    expect(screen.getByText('0:00 – 0:20')).toBeOnTheScreen();
  });

  test('selects a narrow bar from a tap beside it', async () => {
    await renderActivityDetails({ segments });
    await layOutViews({ width: 400, height: 52 });

    await tapAt('laneTap', { x: 230, y: 2 });

    expect(screen.getByRole('heading', { name: 'Double Salchow' })).toBeOnTheScreen();
  });

  test('lets a screen reader step through the segments', async () => {
    await renderActivityDetails({ segments });
    const timeline = screen.getByLabelText('Timeline');

    await act(async () => fireEvent(timeline, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));

    expect(timeline).toHaveAccessibilityValue({ text: '1A at 0:01.0, 1 of 2' });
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
    await renderActivityDetails({}, { localMedia: [TEST_VIDEO], isOnline: false });

    await pressButton('Label whole clip');
    typeText('Search elements', 'double axle');
    await pressButton('Double Axel');

    expect(await screen.findByRole('button', { name: 'Double Axel, 0:00.0 – 0:20.0' })).toBeOnTheScreen();
  });

  test('goes on to the next clip after a whole clip is labelled', async () => {
    const segments = [buildSegment({ startMs: 0, endMs: TEST_VIDEO.durationMs, elementId: '1A' })];
    await renderActivityDetails({ media: [TEST_VIDEO, buildVideo()], segments });
    await pressButton(/^Single Axel, /);

    await pressButton('Next clip');

    expect(screen.getByLabelText('Video 2 of 2')).toBeSelected();
  });

  test('offers recent jumps before a more recent spin for a detected jump', async () => {
    const segments = [
      buildSegment({ detectedKind: 'jump' }),
      buildSegment({ startMs: 5000, endMs: 7000, elementId: '1A' }),
      buildSegment({ startMs: 9000, endMs: 12_000, elementId: 'SSp' }),
    ];
    await renderActivityDetails({ segments });

    await pressButton(/^Unlabelled jump/);

    expect(screen.getAllByLabelText(/^Label as /)[0]).toHaveAccessibleName('Label as Single Axel');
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

  test('adds one segment for a double tap', async () => {
    await renderActivityDetails();

    await pressButton('Add segment');
    await pressButton('Add segment');

    expect(screen.getByText('1 segment')).toBeOnTheScreen();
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
    await renderActivityDetails({ segments });
    await loadVideos();
    await pressButton(/, 0:01.0 – 0:04.0/);

    await pressButton('Next unlabelled segment');

    expect(getNewestVideoPlayer()).toMatchObject({ playing: true, currentTime: expect.closeTo(9, 1) });
  });
});
