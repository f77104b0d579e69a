import type { PhotoLibrary, ShareSheet } from '@/lib/sharing/sharingServices';

import { isSwitchOn } from './previewSwitches';

/** The browser appends the extension that matches the file's type to `fileName`. */
function startDownload(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const previewPhotoLibrary: PhotoLibrary = {
  async saveFile(fileUri) {
    if (isSwitchOn('isPhotosPermissionDenied')) return 'permissionDenied';
    startDownload(fileUri, 'saved-to-photos');
    return 'saved';
  },
};

export const previewShareSheet: ShareSheet = {
  shareFile: async (fileUri) => startDownload(fileUri, 'shared-file'),
  shareText: async (text) => startDownload(`data:text/plain,${encodeURIComponent(text)}`, 'shared-text'),
};
