import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildActivity, buildSegment, buildVideo, TEST_ACTIVITY_ID, TEST_MEDIA_ID } from '@/dev/testing/factories';
import { getNewestVideoPlayer } from '@/dev/testing/fakeExpoVideo';
import { renderScreen, type RenderOptions } from '@/dev/testing/renderScreen';
import { pressButton } from '@/dev/testing/reviewActions';
import type { Segment } from '@/domain/records/log';

// Like the iOS module, this returns a path without a scheme.
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/cache/sequence.jpg' }));

function renderSequence(segmentFields: Partial<Segment> = {}, options: RenderOptions = {}) {
  const segment = buildSegment(segmentFields);
  const activities = [buildActivity({ id: TEST_ACTIVITY_ID })];
  return renderScreen(
    { name: 'SequencePicture', params: { mediaId: TEST_MEDIA_ID, segmentId: segment.id } },
    { ...options, records: { activities, media: [buildVideo({ id: TEST_MEDIA_ID })], segments: [segment] } },
  );
}

const waitForPreview = (frameCount = 6) => screen.findByLabelText(`Preview of ${frameCount} frames`);

async function displayFrames() {
  await waitForPreview();
  screen.UNSAFE_getAllByType(Image).forEach((image) => fireEvent(image, 'display'));
}

test('requests evenly spaced frames around the marked jump', async () => {
  const { frameExtractor } = await renderSequence({ takeoffMs: 2100, landingMs: 2500 });

  await pressButton('More frames');
  await waitForPreview(7);

  const [{ timesMs }] = frameExtractor.extractFrames.mock.lastCall;
  expect(timesMs.map((timeMs) => Math.floor(timeMs * 0.03))).toEqual([60, 63, 66, 69, 72, 75, 78]);
});

test('disables saving until every frame is displayed', async () => {
  await renderSequence();

  await waitForPreview();

  expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeDisabled();
});

test('shares the captured picture as a file URI', async () => {
  const { shareSheet } = await renderSequence();
  await displayFrames();

  await pressButton('Share');

  await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalledWith('file:///cache/sequence.jpg', 'image/jpeg'));
});

test('offers Settings when the Photos permission is denied', async () => {
  const { photoLibrary } = await renderSequence();
  photoLibrary.saveFile.mockResolvedValue('permissionDenied');
  await displayFrames();

  await pressButton('Save to Photos');

  expect(await screen.findByText(/isn’t allowed to add to Photos/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('says when the range has fewer frames than requested', async () => {
  await renderSequence({ startMs: 1000, endMs: 1300 });

  for (let frameCount = 6; frameCount < 11; frameCount++) await pressButton('More frames');

  expect(screen.getByText('This range has only 10 frames')).toBeOnTheScreen();
});

test('extracts again after a failure', async () => {
  await renderSequence(
    {},
    { prepare: ({ frameExtractor }) => void frameExtractor.extractFrames.mockRejectedValueOnce(new Error('Decoder')) },
  );
  await screen.findByText('Couldn’t read the frames of this video.');

  await pressButton('Try again');

  expect(await waitForPreview()).toBeOnTheScreen();
});

test('shows the error of a range player that fails although the frames were read', async () => {
  await renderSequence({}, { localMedia: [buildVideo({ id: TEST_MEDIA_ID })] });
  await waitForPreview();

  act(() => getNewestVideoPlayer().failLoading('Decoder error'));

  expect(screen.getByText('Couldn’t play this video.')).toBeOnTheScreen();
});

test('says that a cloud video needs a connection while offline', async () => {
  await renderSequence({}, { isOnline: false });

  expect(await screen.findByText('This clip is in the cloud and needs a connection.')).toBeOnTheScreen();
});
