import { getNewestVideoPlayer, getVideoPlayers } from '@/dev/testing/fakeExpoVideo';

import { createDeviceFrameExtractor } from './frameExtractor';

function startExtraction() {
  const request = { uri: 'file:///clip.mp4', timesMs: [500, 1250], maxSize: 720 };
  return { extraction: createDeviceFrameExtractor().extractFrames(request), player: getNewestVideoPlayer() };
}

afterEach(() => jest.useRealTimers());

test('requests the frames in seconds once the video has loaded', async () => {
  const { extraction, player } = startExtraction();

  player.finishLoading();

  await expect(extraction).resolves.toEqual([{ requestedTime: 0.5 }, { requestedTime: 1.25 }]);
});

test('limits both sides of each frame to maxSize', async () => {
  const { extraction, player } = startExtraction();
  const generateThumbnails = jest.spyOn(player, 'generateThumbnailsAsync');

  player.finishLoading();
  await extraction;

  expect(generateThumbnails).toHaveBeenCalledWith(expect.anything(), { maxWidth: 720, maxHeight: 720 });
});

test('rejects with the error of a video that fails to load', async () => {
  const { extraction, player } = startExtraction();

  player.failLoading('Source error');

  await expect(extraction).rejects.toThrow('Source error');
});

test('rejects when the player returns fewer frames than requested', async () => {
  const { extraction, player } = startExtraction();
  jest.spyOn(player, 'generateThumbnailsAsync').mockResolvedValue([]);

  player.finishLoading();

  await expect(extraction).rejects.toThrow('Expected 2 frames, received 0');
});

test('rejects when the video never loads', async () => {
  jest.useFakeTimers();
  const { extraction } = startExtraction();

  jest.runOnlyPendingTimers();

  await expect(extraction).rejects.toThrow('did not load');
});

test.each(['finishLoading', 'failLoading'] as const)('releases the player after %s', async (method) => {
  const { extraction, player } = startExtraction();

  if (method === 'finishLoading') player.finishLoading();
  else player.failLoading('Source error');
  await Promise.allSettled([extraction]);

  expect(getVideoPlayers()).toEqual([]);
});
