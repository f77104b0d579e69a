import { createMemoryDevice } from '@/dev/testing/memory/memoryDevice';
import { MemoryCloud } from '@/dev/testing/memory/memoryCloud';

import { FrameThumbnails } from './frameThumbnails';

const mediaFiles = { locateOriginal: async () => ({ uri: 'file:///clip.mp4', isLocal: true }) };
const activeSignal = new AbortController().signal;

function createThumbnails() {
  const device = createMemoryDevice(new MemoryCloud());
  const createThumbnail = jest.spyOn(device, 'createThumbnail');
  return { device, createThumbnail, thumbnails: new FrameThumbnails('account-1', mediaFiles, device) };
}

test('decodes a frame once for two requests', async () => {
  const { thumbnails, createThumbnail } = createThumbnails();

  await Promise.all([
    thumbnails.loadThumbnail('media-1', 500, activeSignal),
    thumbnails.loadThumbnail('media-1', 500, activeSignal),
  ]);

  expect(createThumbnail).toHaveBeenCalledTimes(1);
  expect(thumbnails.findUri('media-1', 500)).toBeDefined();
});

test('skips a request that is aborted while it is queued', async () => {
  const { thumbnails, createThumbnail } = createThumbnails();
  const controller = new AbortController();

  const loading = thumbnails.loadThumbnail('media-1', 500, controller.signal);
  controller.abort();
  await loading;

  expect(createThumbnail).not.toHaveBeenCalled();
});

test('deletes the pictures of the previous session', async () => {
  const { device, thumbnails } = createThumbnails();
  await thumbnails.loadThumbnail('media-1', 500, activeSignal);

  await new FrameThumbnails('account-1', mediaFiles, device).loadThumbnail('media-1', 900, activeSignal);

  expect(await device.fileStore.listFileNames('accounts/account-1/frames')).toEqual(['media-1.900.jpg']);
});
