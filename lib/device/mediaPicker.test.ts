import { getDocumentAsync } from 'expo-document-picker';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { deviceMediaPicker } from './mediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null } as const;
const PHOTO: ImagePickerAsset = {
  uri: 'file:///cache/a.heic',
  fileName: 'IMG_1.heic',
  type: 'image',
  width: 3024,
  height: 4032,
};

async function pickFromPhotos(asset: ImagePickerAsset) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const [pickedMedia] = await deviceMediaPicker.pickMedia({ source: 'photos', selection: 'multiple' });
  return pickedMedia;
}

test("returns a photo's size and capture time", async () => {
  expect(await pickFromPhotos({ ...PHOTO, exif: { DateTimeOriginal: '2026:10:05 16:20:00' } })).toEqual({
    uri: PHOTO.uri,
    fileName: 'IMG_1.heic',
    image: { width: 3024, height: 4032, exifDateTime: '2026:10:05 16:20:00' },
  });
});

test.each([0, -1])('returns no image properties for a photo of size %d', async (size) => {
  expect((await pickFromPhotos({ ...PHOTO, width: size, height: size }))?.image).toBeNull();
});

test('returns no image properties for a video', async () => {
  expect((await pickFromPhotos({ ...PHOTO, type: 'video' }))?.image).toBeNull();
});

test("rejects an Android asset whose URI is the user's original instead of a copy", async () => {
  await expect(pickFromPhotos({ ...PHOTO, type: null, uri: 'content://documents/1' })).rejects.toThrow('type is null');
});

test('asks for the original file, from iCloud if necessary', async () => {
  await pickFromPhotos(PHOTO);

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      quality: 1,
      preferredAssetRepresentationMode: 'current',
      shouldDownloadFromNetwork: true,
    }),
  );
});

test('offers one video and no photos for the selection singleVideo', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);

  await deviceMediaPicker.pickMedia({ source: 'photos', selection: 'singleVideo' });

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaTypes: ['videos'], allowsMultipleSelection: false }),
  );
});

test.each(['photos', 'files'] as const)('returns nothing when the %s picker is cancelled', async (source) => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);

  expect(await deviceMediaPicker.pickMedia({ source, selection: 'multiple' })).toEqual([]);
});

test('returns the picked music file', async () => {
  const asset = { uri: 'file:///cache/b.mp3', name: 'Waltz.mp3', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await deviceMediaPicker.pickMusic()).toEqual({ uri: asset.uri, fileName: 'Waltz.mp3' });
});
