import { randomUUID } from 'expo-crypto';

import { getServiceUrl, type StackAddresses } from '@/dev/stack/stackAddresses';
import type { LocalServices } from '@/lib/device/createDeviceServices';

import { createPreviewAudioPlayer } from './audioPlayer';
import { createPreviewCamera } from './camera';
import { CAMERA_CLIP_PATH } from './cameraClip';
import { createPreviewFileStore } from './fileStore';
import { createPreviewFrameExtractor } from './frameExtractor';
import { createPreviewKeyValueStorage } from './keyValueStorage';
import { previewMediaPicker } from './mediaPicker';
import { createPreviewNetworkMonitor } from './networkMonitor';
import { previewPhotoLibrary, previewShareSheet } from './sharing';
import { createPreviewThumbnail } from './thumbnails';

const resolveImmediately = (): Promise<void> => Promise.resolve();

/** Returns stand-ins for the device services that a browser lacks. */
export function createPreviewServices(addresses: StackAddresses): LocalServices {
  return {
    keyValueStorage: createPreviewKeyValueStorage(),
    fileStore: createPreviewFileStore(),
    networkMonitor: createPreviewNetworkMonitor(),
    keepAwake: { activate: resolveImmediately, deactivate: resolveImmediately },
    createThumbnail: createPreviewThumbnail,
    createId: randomUUID,
    camera: createPreviewCamera({ videoUrl: getServiceUrl(addresses, 'sampleMedia') + CAMERA_CLIP_PATH }),
    createAudioPlayer: createPreviewAudioPlayer,
    frameExtractor: createPreviewFrameExtractor(),
    mediaPicker: previewMediaPicker,
    photoLibrary: previewPhotoLibrary,
    shareSheet: previewShareSheet,
  };
}
