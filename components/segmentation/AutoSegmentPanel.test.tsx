import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildActivity, buildSegment, buildVideo, TEST_ACTIVITY_ID, TEST_MEDIA_ID } from '@/dev/testing/factories';
import { renderScreen, type RenderOptions } from '@/dev/testing/renderScreen';
import { layOutViews, loadVideos, pauseVideoAt, pressButton } from '@/dev/testing/reviewActions';
import type { TestServices } from '@/dev/testing/testServices';
import { autoSegmentContract } from '@/domain/api/segmentation';
import { AppError } from '@/domain/errors';
import type { Media, Segment } from '@/domain/records/log';

const FAILURE_TEXT = "Couldn't split automatically. Add segments by hand.";
const JUMP = buildSegment({ startMs: 1000, endMs: 4500, source: 'auto', detectedKind: 'jump' });
const SPIN = buildSegment({ startMs: 8000, endMs: 15_000, source: 'auto', detectedKind: 'spin' });

interface PanelOptions extends RenderOptions {
  video?: Partial<Media>;
  segments?: Segment[];
}

function renderPanel({ video, segments = [], ...options }: PanelOptions = {}): Promise<TestServices> {
  const records = {
    activities: [buildActivity({ id: TEST_ACTIVITY_ID })],
    media: [buildVideo({ id: TEST_MEDIA_ID, ...video })],
    segments,
  };
  return renderScreen({ name: 'ActivityDetails', params: { activityId: TEST_ACTIVITY_ID } }, { ...options, records });
}

function stubSuccess({ cloud }: TestServices, segments: Segment[], detectedCount = segments.length): void {
  cloud.handleFunction(autoSegmentContract, () => {
    cloud.putRecords({ segments });
    return { segmentIds: segments.map(({ id }) => id), detectedCount };
  });
}

function stubFailure({ cloud }: TestServices, error: AppError): void {
  cloud.handleFunction(autoSegmentContract, () => Promise.reject(error));
}

describe('a run', () => {
  test('acceptance 4: shows an error and keeps the segment count at 0 when the service fails', async () => {
    const services = await renderPanel();
    stubFailure(services, new AppError('internal', 'The service is stubbed to fail'));

    await pressButton('Auto-segment');

    expect(await screen.findByText(FAILURE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('0 segments')).toBeOnTheScreen();
  });

  test('shows the same error after a timeout', async () => {
    stubFailure(await renderPanel(), new AppError('timeout', 'No response within timeoutMs'));

    await pressButton('Auto-segment');

    expect(await screen.findByText(FAILURE_TEXT)).toBeOnTheScreen();
  });

  test("shows the server's reason for a refusal", async () => {
    stubFailure(await renderPanel(), new AppError('rateLimited', 'Limit reached', { userMessage: 'Try again later.' }));

    await pressButton('Auto-segment');

    expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
  });

  test('shows progress in place of the button, also after the user leaves and returns', async () => {
    const { cloud } = await renderPanel();
    cloud.handleFunction(autoSegmentContract, () => new Promise(() => {}));
    await pressButton('Auto-segment');

    await pressButton('Back');
    layOutViews({ width: 390, height: 844 });
    await pressButton(/^Practice, /);

    expect(await screen.findByRole('progressbar', { name: 'Auto-segment progress' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Auto-segment' })).toBeNull();
  });

  test('counts what it found', async () => {
    stubSuccess(await renderPanel(), [JUMP, SPIN]);

    await pressButton('Auto-segment');

    expect(await screen.findByText('Found 1 jump and 1 spin')).toBeOnTheScreen();
    expect(screen.getByText('2 segments')).toBeOnTheScreen();
  });

  test('opens the first new segment for labelling', async () => {
    stubSuccess(await renderPanel(), [JUMP, SPIN]);

    await pressButton('Auto-segment');

    expect(await screen.findByRole('button', { name: /0:01.0 – 0:04.5/, selected: true })).toBeOnTheScreen();
  });

  test('explains a split at the pauses', async () => {
    stubSuccess(await renderPanel(), [
      { ...JUMP, detectedKind: 'other' },
      { ...SPIN, detectedKind: 'other' },
    ]);

    await pressButton('Auto-segment');

    expect(await screen.findByText('Split into 2 parts')).toBeOnTheScreen();
  });

  test('says that nothing was found, and offers to pick the skater', async () => {
    stubSuccess(await renderPanel(), []);

    await pressButton('Auto-segment');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pick the skater' })).toBeEnabled();
  });

  test('says that a rerun found nothing new', async () => {
    stubSuccess(await renderPanel({ segments: [JUMP] }), [], 1);

    await pressButton('Auto-segment');

    expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
  });
});

describe('availability', () => {
  test.each<[string, PanelOptions, RegExp]>([
    ['offline', { isOnline: false }, /^Auto-segment needs a connection/],
    ['for a clip that is not uploaded', { video: { uploadState: 'pending' } }, /^Not backed up yet$/],
    ['for a clip over the duration limit', { video: { durationMs: 400_000 } }, /up to 6 minutes/],
  ])('is disabled %s, with the reason', async (_, options, reason) => {
    await renderPanel(options);

    expect(screen.getByRole('button', { name: 'Auto-segment' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });
});

describe('the wrong skater', () => {
  async function openPicker(): Promise<TestServices> {
    const services = await renderPanel({ segments: [JUMP] });
    await loadVideos();
    await pauseVideoAt(2);
    await pressButton('Wrong skater?');
    await loadVideos();
    await act(async () => layOutViews({ width: 320, height: 180 }));
    return services;
  }

  test('needs a tap before the rerun', async () => {
    await openPicker();

    expect(screen.getByRole('button', { name: 'Follow this skater' })).toBeDisabled();
  });

  test('reruns with the tap on the paused frame', async () => {
    const services = await openPicker();
    stubSuccess(services, [SPIN]);

    await act(async () =>
      fireGestureHandler(getByGestureTestId('skaterTap'), [
        { state: State.BEGAN, x: 80, y: 90 },
        { state: State.ACTIVE, x: 80, y: 90 },
        { state: State.END },
      ]),
    );
    await pressButton('Follow this skater');

    await screen.findByText('Found 1 spin');
    expect(services.cloud.calls).toContainEqual({
      name: 'autoSegment',
      request: { mediaId: TEST_MEDIA_ID, tap: { timeMs: 2000, x: 0.25, y: 0.5 } },
    });
  });
});

describe('dismissal', () => {
  test('deletes only the automatic segments that the user has not touched', async () => {
    const keptSegments = [
      buildSegment({ source: 'auto', elementId: '1A' }),
      buildSegment({ source: 'auto', comment: 'Watch the free leg' }),
      buildSegment({ source: 'manual' }),
    ];
    const { cloud } = await renderPanel({ segments: [JUMP, SPIN, ...keptSegments] });

    await pressButton('Dismiss 2 unlabelled');

    await waitFor(() => expect(cloud.listRecords('segments')).toMatchObject(keptSegments));
  });

  test('can be undone', async () => {
    await renderPanel({ segments: [JUMP, SPIN] });
    await pressButton('Dismiss 2 unlabelled');
    await screen.findByText('0 segments');

    await pressButton('Undo');

    expect(await screen.findByText('2 segments')).toBeOnTheScreen();
  });
});
