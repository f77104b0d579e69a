import { act, screen, waitFor } from '@testing-library/react-native';

import { buildSegment, TEST_MEDIA_ID } from '@/dev/testing/factories';
import { getNewestVideoPlayer } from '@/dev/testing/fakeExpoVideo';
import { renderActivityDetails, TEST_VIDEO } from '@/dev/testing/renderActivityDetails';
import type { RenderOptions } from '@/dev/testing/renderScreen';
import { layOutViews, loadVideos, pauseVideoAt, pressButton, tapAt, typeText } from '@/dev/testing/reviewActions';
import type { TestServices } from '@/dev/testing/testServices';
import { autoSegmentContract, getAutoSegmentDeadlineContract } from '@/domain/api/segmentation';
import { AppError } from '@/domain/errors';
import type { Media, Segment } from '@/domain/records/log';

const FAILURE_TEXT = "Couldn't split automatically. Add segments by hand.";
const DEADLINE = '2026-10-01T10:00:56.000Z';
const JUMP = buildSegment({ startMs: 1000, endMs: 4500, source: 'auto', detectedKind: 'jump' });
const SPIN = buildSegment({ startMs: 8000, endMs: 15_000, source: 'auto', detectedKind: 'spin' });

interface PanelOptions extends RenderOptions {
  video?: Partial<Media>;
  segments?: Segment[];
}

async function renderPanel({ video, segments = [], ...options }: PanelOptions = {}): Promise<TestServices> {
  const services = await renderActivityDetails({ media: [{ ...TEST_VIDEO, ...video }], segments }, options);
  services.cloud.handleFunction(getAutoSegmentDeadlineContract, () => ({ deadline: DEADLINE }));
  return services;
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

  test("sends the server's deadline, so that a request which starts late writes nothing", async () => {
    const services = await renderPanel();
    stubSuccess(services, [JUMP]);

    await pressButton('Auto-segment');

    await screen.findByText('Found 1 jump');
    expect(services.cloud.calls).toContainEqual({
      name: 'autoSegment',
      request: expect.objectContaining({ deadline: DEADLINE }),
    });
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
    await layOutViews({ width: 390, height: 844 });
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

  test('opens the new segment instead of one that was selected before the run', async () => {
    stubSuccess(await renderPanel({ segments: [JUMP] }), [SPIN]);
    await pressButton(/^Unlabelled jump/);

    await pressButton('Auto-segment');

    expect(await screen.findByRole('heading', { name: 'Unlabelled spin' })).toBeOnTheScreen();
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

describe('a result that arrives later', () => {
  /** Returns the function that finishes the run. */
  async function startDeferredRun({ cloud }: TestServices): Promise<() => Promise<void>> {
    let sendResponse = () => {};
    cloud.handleFunction(autoSegmentContract, async () => {
      await new Promise<void>((resolve) => (sendResponse = resolve));
      cloud.putRecords({ segments: [SPIN] });
      return { segmentIds: [SPIN.id], detectedCount: 1 };
    });
    await pressButton('Auto-segment');
    return async () => {
      await act(async () => sendResponse());
      await screen.findByText('Found 1 spin', { includeHiddenElements: true });
    };
  }

  test('keeps a comment that is being typed', async () => {
    const finishRun = await startDeferredRun(await renderPanel({ segments: [JUMP] }));
    await pressButton(/^Unlabelled jump/);
    await pressButton('Add a comment');
    typeText('Comment', 'Late arms');

    await finishRun();

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Late arms');
  });

  test('does not start playback under another screen', async () => {
    const finishRun = await startDeferredRun(await renderPanel());
    await loadVideos();
    const coveredPlayer = getNewestVideoPlayer();
    await pressButton('Open full screen');

    await finishRun();

    expect(coveredPlayer.playing).toBe(false);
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
    await layOutViews({ width: 320, height: 180 });
    return services;
  }

  test('needs a tap before the rerun', async () => {
    await openPicker();

    expect(screen.getByRole('button', { name: 'Follow this skater' })).toBeDisabled();
  });

  test('reruns with the tap on the paused frame', async () => {
    const services = await openPicker();
    stubSuccess(services, [SPIN]);

    await tapAt('skaterTap', { x: 80, y: 90 });
    await pressButton('Follow this skater');

    await screen.findByText('Found 1 spin');
    expect(services.cloud.calls).toContainEqual({
      name: 'autoSegment',
      request: { mediaId: TEST_MEDIA_ID, tap: { timeMs: 2000, x: 0.25, y: 0.5 }, deadline: DEADLINE },
    });
  });
});

describe('dismissal', () => {
  test('deletes only the automatic segments that the user has not touched', async () => {
    const keptSegments = [
      buildSegment({ source: 'auto', elementId: '1A' }),
      buildSegment({ source: 'auto', comment: 'Watch the free leg' }),
      buildSegment({ source: 'auto', takeoffMs: 2000, landingMs: 2400, isAirTimeEstimated: false }),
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
