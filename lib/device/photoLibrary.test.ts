import { Asset, type PermissionResponse, requestPermissionsAsync } from 'expo-media-library';

import { devicePhotoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

const FILE_URI = 'file:///cache/sequence.jpg';

function saveWithPermission(granted: boolean) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
  return devicePhotoLibrary.saveFile(FILE_URI);
}

beforeEach(() => jest.clearAllMocks());

test('adds the file to Photos when permission is granted', async () => {
  expect(await saveWithPermission(true)).toBe('saved');
  expect(Asset.create).toHaveBeenCalledWith(FILE_URI);
});

test('adds nothing when permission is denied', async () => {
  expect(await saveWithPermission(false)).toBe('permissionDenied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('requests permission to write and none to read', async () => {
  await saveWithPermission(true);

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});
