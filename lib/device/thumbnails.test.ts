import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { createDeviceThumbnail } from './thumbnails';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

const PHOTO = { uri: 'file:///documents/photo.heic', kind: 'photo', timeMs: 0 } as const;
const VIDEO = { uri: 'file:///documents/clip.mp4', kind: 'video', timeMs: 1_033.3 } as const;

/** Makes the manipulator load an image of the given size. The URI of a saved image is its width. */
function arrangeImage(width: number, height: number): { unreleasedCount: number } {
  const state = { unreleasedCount: 1 };
  const release = () => (state.unreleasedCount -= 1);
  let currentWidth = width;
  const context = {
    release,
    resize: (size: { width: number }) => ((currentWidth = size.width), context),
    async renderAsync() {
      state.unreleasedCount += 1;
      return { width, height, release, saveAsync: async () => ({ uri: `width-${currentWidth}` }) };
    },
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as unknown as ImageManipulatorContext);
  return state;
}

function arrangeVideoFrame(): File {
  const frameFile = new File(Paths.cache, 'frame.jpg');
  frameFile.write('frame');
  jest.mocked(getThumbnailAsync).mockResolvedValue({ uri: frameFile.uri, width: 1920, height: 1080 });
  arrangeImage(1920, 1080);
  return frameFile;
}

test.each([
  [4032, 3024, 480],
  [3024, 4032, 360],
  [320, 240, 320],
])('scales a photo of %d × %d to a width of %d', async (width, height, expectedWidth) => {
  arrangeImage(width, height);

  expect(await createDeviceThumbnail(PHOTO)).toBe(`width-${expectedWidth}`);
});

test('releases every native image', async () => {
  const state = arrangeImage(4032, 3024);

  await createDeviceThumbnail(PHOTO);

  expect(state.unreleasedCount).toBe(0);
});

test('requests a video frame at a whole millisecond', async () => {
  arrangeVideoFrame();

  await createDeviceThumbnail(VIDEO);

  expect(getThumbnailAsync).toHaveBeenLastCalledWith(VIDEO.uri, expect.objectContaining({ time: 1_033 }));
});

test('deletes the full-size video frame', async () => {
  const frameFile = arrangeVideoFrame();

  await createDeviceThumbnail(VIDEO);

  expect(frameFile.exists).toBe(false);
});
