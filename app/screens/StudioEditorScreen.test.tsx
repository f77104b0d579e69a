import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildActivity,
  buildMusicFile,
  buildSegment,
  buildStudioExport,
  buildVideo,
  TEST_ACTIVITY_ID,
  TEST_MEDIA_ID,
} from '@/dev/testing/factories';
import { getNewestVideoPlayer } from '@/dev/testing/fakeExpoVideo';
import { renderScreen } from '@/dev/testing/renderScreen';
import type { TestServices } from '@/dev/testing/testServices';
import { createStudioExportContract } from '@/domain/api/studio';
import { MAX_MUSIC_BYTES } from '@/domain/api/uploads';
import { getToday } from '@/domain/calendarDates';
import { AppError } from '@/domain/errors';
import type { Media } from '@/domain/records/log';
import { encodeTrackingPath } from '@/domain/tracking/trackingPath';

const SESSION_DATE = '2020-10-05';
const MUSIC_FILE = buildMusicFile({ name: 'Bolero.mp3' });
/** Applies once the video has a `trackingPathRevision`. It ends before the Salchow. */
const AXEL_TRACKING_PATH = {
  id: TEST_MEDIA_ID,
  createdAt: '2020-10-05T12:00:00.000Z',
  source: 'tap',
  encodedSamples: encodeTrackingPath([{ timeMs: 2000, box: { x: 0.4, y: 0.3, width: 0.1, height: 0.4 } }]),
} as const;

const getButton = (name: string | RegExp): ReturnType<typeof screen.getByRole> => screen.getByRole('button', { name });
const pressButton = (name: string | RegExp): void => fireEvent.press(getButton(name));

/** Picks an Axel and then a Salchow, and opens the second step. */
async function openEditor(videoFields: Partial<Media> = {}): Promise<TestServices> {
  const services = await renderScreen(
    { name: 'StudioClips' },
    {
      records: {
        activities: [buildActivity({ id: TEST_ACTIVITY_ID, date: SESSION_DATE })],
        media: [buildVideo({ id: TEST_MEDIA_ID, ...videoFields })],
        segments: [
          buildSegment({ id: 'axel', elementId: '1A', startMs: 1000, endMs: 4000 }),
          buildSegment({ id: 'salchow', elementId: '2S', startMs: 8000, endMs: 9000 }),
        ],
        musicFiles: [MUSIC_FILE],
        trackingPaths: [AXEL_TRACKING_PATH],
      },
    },
  );
  services.cloud.handleFunction(createStudioExportContract, (request) => {
    const studioExport = buildStudioExport({ ...request, queuedAt: new Date().toISOString() });
    services.cloud.putRecords({ studioExports: [studioExport] });
    return { studioExport };
  });
  fireEvent.press(screen.getByRole('checkbox', { name: /Axel/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: /Salchow/ }));
  pressButton('Next');
  await screen.findByText('Finish your video');
  return services;
}

async function exportVideo(services: TestServices): Promise<unknown> {
  pressButton('Export video');
  await screen.findByRole('progressbar', { name: 'Export progress' });
  return services.cloud.listRecords('studioExports')[0];
}

async function finishLoadingVideo(): Promise<void> {
  await waitFor(() => expect(getNewestVideoPlayer().source).not.toBeNull());
  act(() => getNewestVideoPlayer().finishLoading());
}

function pickMusic(services: TestServices, bytes: number): void {
  const uri = services.fileStore.addCacheFile(bytes, 'mp3');
  services.mediaPicker.pickMusic.mockResolvedValue({ uri, fileName: 'Carmen.mp3' });
  pressButton('Add music');
}

test('exports with a suggested title and the rink sound, without any typing', async () => {
  const services = await openEditor();

  expect(await exportVideo(services)).toMatchObject({
    title: 'October highlights',
    segmentIds: ['axel', 'salchow'],
    format: 'vertical',
    musicKey: null,
  });
});

test('dates the video by its clips when the user chose no range', async () => {
  const services = await openEditor();

  expect(await exportVideo(services)).toMatchObject({ dateFrom: SESSION_DATE, dateTo: SESSION_DATE });
});

test('dates the video by the range that the user chose', async () => {
  const services = await openEditor();

  pressButton('Back');
  pressButton(/^Dates:/);
  pressButton('All time');
  pressButton('Done');
  pressButton('Next');

  expect(await exportVideo(services)).toMatchObject({ dateFrom: SESSION_DATE, dateTo: getToday() });
});

test.each([
  ['Vertical', true],
  ['Landscape', false],
])('in %s, the hint on wide clips without a tracking path is shown: %s', async (formatName, isShown) => {
  await openEditor({ width: 1920, height: 1080 });

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: formatName })));

  expect(screen.queryByText("Clips 1, 2 won't fill the screen") !== null).toBe(isShown);
});

test('the framing hint names only the clip that the tracking path does not cover', async () => {
  await openEditor({ width: 1920, height: 1080, trackingPathRevision: 'revision-1' });

  expect(await screen.findByText("Clip 2 won't fill the screen")).toBeOnTheScreen();
});

test('exports the chosen title, format and order', async () => {
  const services = await openEditor();

  fireEvent.changeText(screen.getByLabelText('Title'), ' Regionals ');
  fireEvent.press(screen.getByRole('radio', { name: 'Landscape' }));
  pressButton('Move clip 2 earlier');

  expect(await exportVideo(services)).toMatchObject({
    title: 'Regionals',
    format: 'landscape',
    segmentIds: ['salchow', 'axel'],
  });
});

test('exports earlier music from the chosen start point', async () => {
  const services = await openEditor();

  fireEvent.press(screen.getByRole('radio', { name: 'Bolero.mp3' }));
  pressButton('Start 1 second later');

  expect(await exportVideo(services)).toMatchObject({ musicKey: MUSIC_FILE.objectKey, musicStartMs: 1000 });
});

test('plays the music from its start point', async () => {
  await openEditor();
  fireEvent.press(screen.getByRole('radio', { name: 'Bolero.mp3' }));
  await finishLoadingVideo();
  pressButton('Start 1 second later');

  pressButton('Play music from the start point');

  expect(getNewestVideoPlayer()).toMatchObject({ playing: true, currentTime: 1 });
});

test('choosing the rink sound silences and releases the music', async () => {
  await openEditor();
  fireEvent.press(screen.getByRole('radio', { name: 'Bolero.mp3' }));
  await finishLoadingVideo();
  pressButton('Play music from the start point');
  const player = getNewestVideoPlayer();

  fireEvent.press(screen.getByRole('radio', { name: 'Rink sound' }));

  expect(player).toMatchObject({ playing: false, isReleased: true });
});

test('the music plays again after its URL is renewed', async () => {
  const { cloud, networkMonitor } = await openEditor();
  fireEvent.press(screen.getByRole('radio', { name: 'Bolero.mp3' }));
  await finishLoadingVideo();
  pressButton('Play music from the start point');

  jest.spyOn(cloud.mediaStore, 'getUrl').mockResolvedValue('https://objects.example/renewed');
  for (const isOnline of [false, true]) await act(async () => networkMonitor.setState({ isOnline }));
  await finishLoadingVideo();

  expect(getNewestVideoPlayer()).toMatchObject({ source: 'https://objects.example/renewed', playing: true });
});

test('says so when the phone cannot play the music', async () => {
  await openEditor();
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Bolero.mp3' })));

  act(() => getNewestVideoPlayer().failLoading('Unsupported format'));

  expect(screen.getByText(/You can still export with it/)).toBeOnTheScreen();
});

test('uploads picked music and selects it', async () => {
  pickMusic(await openEditor(), 1000);

  expect(await screen.findByRole('radio', { name: 'Carmen.mp3', checked: true })).toBeOnTheScreen();
});

test('refuses oversized music by name', async () => {
  pickMusic(await openEditor(), MAX_MUSIC_BYTES + 1);

  expect(await screen.findByText('“Carmen.mp3” is too large. Music can be up to 50 MB.')).toBeOnTheScreen();
});

test('deleting the selected music returns to the rink sound', async () => {
  await openEditor();
  fireEvent.press(screen.getByRole('radio', { name: 'Bolero.mp3' }));

  pressButton('Delete Bolero.mp3');
  pressButton('Delete music');

  expect(await screen.findByRole('radio', { name: 'Rink sound', checked: true })).toBeOnTheScreen();
});

test('the preview plays the next clip when one ends', async () => {
  await openEditor();
  pressButton('Play preview');
  await finishLoadingVideo();

  act(() => getNewestVideoPlayer().emitTimeUpdate(4));
  await finishLoadingVideo();

  expect(screen.getByLabelText('Playing clip 2 of 2')).toBeOnTheScreen();
  expect(getNewestVideoPlayer().currentTime).toBeCloseTo(8, 1);
});

test('an empty title is not exported', async () => {
  const services = await openEditor();

  fireEvent.changeText(screen.getByLabelText('Title'), '  ');
  await act(async () => pressButton('Export video'));

  expect(screen.getByText('Give your video a title.')).toBeOnTheScreen();
  expect(services.cloud.listRecords('studioExports')).toEqual([]);
});

test('names a character that the video cannot show as soon as it is typed', async () => {
  await openEditor();

  fireEvent.changeText(screen.getByLabelText('Title'), 'My ம');

  expect(await screen.findByText("Videos can't show “ம” yet. Use a title without it.")).toBeOnTheScreen();
});

test('offline, Export is disabled with a note', async () => {
  const services = await openEditor();

  await act(async () => services.networkMonitor.setState({ isOnline: false }));

  expect(getButton('Export video')).toBeDisabled();
  expect(screen.getByText(/Connect to export. Your draft is saved/)).toBeOnTheScreen();
});

test('says which clips are not uploaded', async () => {
  await openEditor({ uploadState: 'pending' });

  expect(getButton('Export video')).toBeDisabled();
  expect(screen.getByText("Clips 1, 2 aren't backed up yet")).toBeOnTheScreen();
});

test("shows the server's refusal, and repeats the same request on the next try", async () => {
  const { cloud } = await openEditor();
  cloud.handleFunction(createStudioExportContract, () => {
    throw new AppError('rateLimited', 'Refused by the test', { userMessage: 'Try again tomorrow.' });
  });

  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
    pressButton('Export video');
    await screen.findByText('Try again tomorrow.');
  }

  const [firstCall, secondCall] = cloud.calls.filter(({ name }) => name === createStudioExportContract.name);
  expect(secondCall).toEqual(firstCall);
});
