import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '@/lib/sharing/sharingServices';

const IS_WRITE_ONLY = true;

export const devicePhotoLibrary: PhotoLibrary = {
  async saveFile(fileUri) {
    // The empty list requests none of Android's read permissions, which the manifest does not declare.
    const permission = await requestPermissionsAsync(IS_WRITE_ONLY, []);
    if (!permission.granted) return 'permissionDenied';
    await Asset.create(fileUri);
    return 'saved';
  },
};
